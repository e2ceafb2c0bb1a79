import { randomUUID } from 'node:crypto';
import { constants, existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { deleteMatching, hasRows, updateMatching } from '../../data/anyTable.js';
import { sqliteFile, withDatabase } from '../../data/connection.js';
import { checkIntegrity, copyDatabase } from '../../data/copy.js';
import { writeFact } from '../../data/facts.js';
import { addJobs } from '../../data/jobs.js';
import { storedPhotos } from '../../data/files.js';
import { OperatorError } from '../../errors.js';
import { withScratchFolder } from '../../gateways/disk.js';
import { clearDebris, openPhotoStore } from '../../gateways/photoStore.js';
import { checksumOf, checksumOfFile, manifestFile, readChecksums } from './layout.js';
import { copyPhotoFiles } from './photoFiles.js';

const matches = (checksums, name, checksum) => (checksums.get(name) ?? checksum) === checksum;

/** An old backup must not bring back access that was revoked after it was taken. */
async function suspendAccess(db) {
  for (const table of ['sessions', 'proofs', 'invites']) await deleteMatching(db, table, {});
  for (const table of ['members', 'staff']) {
    for (const role of ['member', 'engineer']) await updateMatching(db, table, { role }, { paused: 1 });
  }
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

/** Opens a checked copy of the backup's database at today's schema. The backup itself is only read. */
function withUpgradedCopy(config, folder, checksums, task) {
  return withScratchFolder(config.dataDir, async (dataDir) => {
    const file = sqliteFile(dataDir);
    await fs.copyFile(sqliteFile(folder), file, constants.COPYFILE_FICLONE);
    await fs.chmod(file, 0o600);
    if (!matches(checksums, path.basename(file), await checksumOfFile(file))) {
      throw new OperatorError(`${sqliteFile(folder)} was damaged or changed after the backup. Use another backup.`);
    }
    return withDatabase({ dataDir }, 'latest', (copy) => checkIntegrity(copy).then(() => task(copy)));
  });
}

/** Gives `task` a `copy(name)` from the backup to the live store. If the task fails, the files that it added go. */
async function withFileCopier(config, folder, checksums, task) {
  const [backup, live] = [await openPhotoStore({ dataDir: folder }), await openPhotoStore(config)];
  const added = [];
  async function copy(name) {
    const bytes = await backup.get(name);
    if (!bytes || !matches(checksums, name, checksumOf(bytes))) return false;
    if ((await live.sizeOf(name)) === null) added.push(name);
    await live.put(name, bytes);
    return true;
  }
  try {
    return await task(copy);
  } catch (error) {
    for (const name of added) await live.remove(name);
    throw error;
  }
}

async function replaceRows(source, target, { current, onProgress }) {
  const removals = await removalsOfPhotoFiles(target);
  await copyDatabase(source, target, onProgress);
  await addJobs(target, removals);
  // A new epoch tells phones to send again what the backup lacks.
  await writeFact(target, 'epoch', randomUUID());
  if (!current) await suspendAccess(target);
}

/**
 * Restores a backup into the database and photo store of `config`, all or nothing. `replace` allows it over existing
 * accounts. `current` says that nothing has changed since the backup, so that access carries on.
 */
export async function restore(config, folder, { replace = false, current = false, onProgress = () => {} } = {}) {
  if (!existsSync(manifestFile(folder))) {
    throw new OperatorError(
      `${folder} is not a whole backup: it has no backup.json. If it holds dated backups, name one.`,
    );
  }
  const checksums = await readChecksums(folder);
  await clearDebris(config.dataDir);

  return withDatabase(config, 'latest', async (db) => {
    if (!replace && (await hasRows(db, 'users'))) {
      throw new OperatorError('This database already has accounts. Add --replace to overwrite all that it holds.');
    }
    return withUpgradedCopy(config, folder, checksums, (source) =>
      withFileCopier(config, folder, checksums, async (copyFile) => {
        const counts = await copyPhotoFiles(source, copyFile, onProgress);
        await db.transaction().execute((target) => replaceRows(source, target, { current, onProgress }));
        return counts;
      }),
    );
  });
}
