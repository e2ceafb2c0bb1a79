import { randomUUID } from 'node:crypto';
import { constants, existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { deleteMatching, hasRows, updateMatching } from '../../data/anyTable.js';
import { sqliteFile, withDatabase } from '../../data/connection.js';
import { copyDatabase } from '../../data/copy.js';
import { writeFact } from '../../data/facts.js';
import { addJobs } from '../../data/jobs.js';
import { storedPhotos } from '../../data/photos.js';
import { OperatorError } from '../../errors.js';
import { openPhotoStore } from '../../gateways/photoStore.js';
import { manifestFile } from './backUp.js';
import { copyPhotoFiles } from './photoFiles.js';

/** An old backup must not bring back access that was revoked after it was taken. */
async function suspendAccess(db) {
  for (const table of ['sessions', 'proofs', 'invites']) await deleteMatching(db, table, {});
  await updateMatching(db, 'members', { role: 'member' }, { paused: 1 });
  await updateMatching(db, 'links', {}, { paused: 1 });
}

/** Due work that removes the files of the photos being replaced, unless the backup has them too. */
async function removalsOfPhotoFiles(db) {
  const jobs = [];
  for await (const page of storedPhotos(db)) {
    for (const { id: photoId, storageKey } of page) {
      jobs.push({
        id: randomUUID(),
        kind: 'removePhotoFiles',
        payload: { photoId, storageKey },
        version: '',
        dueAt: 0,
      });
    }
  }
  return jobs;
}

/** Opens a copy of the backup's database at today's schema. The backup itself is only read. */
async function withUpgradedCopy(config, folder, task) {
  const dataDir = await fs.mkdtemp(path.join(config.dataDir, 'restoring-'));
  try {
    await fs.copyFile(sqliteFile(folder), sqliteFile(dataDir), constants.COPYFILE_FICLONE);
    await fs.chmod(sqliteFile(dataDir), 0o600);
    return await withDatabase({ dataDir }, 'latest', task);
  } finally {
    await fs.rm(dataDir, { recursive: true, force: true });
  }
}

/**
 * Restores a backup into the database and photo store of `config`, all or nothing. `replace` allows it over existing
 * accounts. `current` says that nothing has changed since the backup, so that access carries on.
 */
export async function restore(config, folder, { replace = false, current = false, onProgress = () => {} } = {}) {
  if (!existsSync(manifestFile(folder)))
    throw new OperatorError(`${folder} is not a whole backup: it has no backup.json`);
  const stores = [await openPhotoStore({ dataDir: folder }), await openPhotoStore(config)];
  await fs.mkdir(config.dataDir, { recursive: true, mode: 0o700 });

  return withDatabase(config, 'latest', async (db) => {
    if (!replace && (await hasRows(db, 'users'))) {
      throw new OperatorError('This database already has accounts. Add --replace to overwrite all that it holds.');
    }
    return withUpgradedCopy(config, folder, async (source) => {
      const counts = await copyPhotoFiles(source, ...stores, onProgress);
      await db.transaction().execute(async (target) => {
        const removals = await removalsOfPhotoFiles(target);
        await copyDatabase(source, target, onProgress);
        await addJobs(target, removals);
        // A new epoch tells phones to send again what the backup lacks.
        await writeFact(target, 'epoch', randomUUID());
        if (!current) await suspendAccess(target);
      });
      return counts;
    });
  });
}
