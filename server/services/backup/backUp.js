import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { lastMigration, requireDatabase, sqliteFile, withDatabase } from '../../data/connection.js';
import { checkIntegrity, copyDatabase, withSnapshot } from '../../data/copy.js';
import { OperatorError } from '../../errors.js';
import * as disk from '../../gateways/disk.js';
import { openPhotoStore } from '../../gateways/photoStore.js';
import { checksumOf, checksumOfFile, manifestFile, readChecksums, writeChecksums } from './layout.js';
import { copyPhotoFiles } from './photoFiles.js';

const DATED_NAME = /^\d{4}-\d\d-\d\dT\d{6}\.\d{3}Z$/;
// What a disk without hard links answers, such as a memory stick or some network shares.
const NO_LINKS = ['EPERM', 'ENOTSUP', 'ENOSYS', 'EMLINK'];

/** Returns `copy(name)`, which puts one file of `live` in the backup at `folder`, and notes it in `checksums`. */
async function createFileCopier(live, folder, checksums, earlierFolder) {
  const target = await openPhotoStore({ dataDir: folder });
  const earlier = earlierFolder && (await openPhotoStore({ dataDir: earlierFolder }));
  const earlierChecksums = earlier ? await readChecksums(earlierFolder) : new Map();

  async function soundEarlierCopy(name) {
    const bytes = earlierChecksums.has(name) && (await earlier.get(name));
    return bytes && checksumOf(bytes) === earlierChecksums.get(name) ? bytes : null;
  }

  async function write(name, bytes) {
    await target.put(name, bytes);
    if (!(await target.get(name))?.equals(bytes)) {
      throw new OperatorError(`The copy of ${name} does not read back as it was written. Check the backup's disk.`);
    }
    checksums.set(target.fileOf(name), checksumOf(bytes));
  }

  async function share(name, bytes) {
    try {
      await target.link(name, earlier);
      checksums.set(target.fileOf(name), earlierChecksums.get(name));
    } catch (error) {
      if (!NO_LINKS.includes(error.code)) throw error;
      await write(name, bytes);
    }
  }

  return async function copy(name) {
    const kept = await soundEarlierCopy(name);
    // A file that the server has lost is reported, and carried on, so that rotation never removes its last copy.
    if (kept) await share(name, kept);
    if (kept) return (await live.sizeOf(name)) === kept.length;
    const bytes = await live.get(name);
    if (bytes) await write(name, bytes);
    return bytes !== null;
  };
}

async function writeBackup(config, folder, { earlierFolder, onProgress }) {
  const takenAt = new Date().toISOString();
  const checksums = new Map();
  const copyFile = await createFileCopier(await openPhotoStore(config), folder, checksums, earlierFolder);

  // The server may be on the same disk, and must not be the one to find it full.
  async function afterStep(progress) {
    if ((await disk.freeBytes(folder)) < disk.RESERVED_BYTES) {
      throw new OperatorError('The disk has no room for this backup. Free some space, or name another disk.');
    }
    await onProgress?.(progress);
  }

  const manifest = await withDatabase(config, 'untouched', async (db) => {
    const schema = await lastMigration(db);
    return withDatabase({ dataDir: folder }, schema, async (copy) => {
      await withSnapshot(db, (source) =>
        copy.transaction().execute((target) => copyDatabase(source, target, afterStep)),
      );
      await checkIntegrity(copy);
      return { takenAt, schema, ...(await copyPhotoFiles(copy, copyFile, afterStep)) };
    });
  });
  checksums.set(sqliteFile(folder), await checksumOfFile(sqliteFile(folder)));
  await writeChecksums(folder, checksums);
  await disk.writeAtomically(manifestFile(folder), JSON.stringify(manifest, null, 2));
  return manifest;
}

/** Writes a backup of one moment into a new or empty folder, while the server goes on serving. Returns its manifest. */
export async function backUp(config, folder, onProgress) {
  requireDatabase(config);
  await disk.clearAbandonedScratch(folder);
  if ((await disk.namesIn(folder)).length > 0) {
    throw new OperatorError(`${folder} is not empty. Name a new folder, or add --keep to collect dated backups in it.`);
  }
  return disk.withScratchFolder(folder, async (scratch) => {
    const manifest = await writeBackup(config, scratch, { onProgress });
    for (const name of await disk.namesIn(scratch)) {
      const file = path.join(scratch, name);
      if (file !== manifestFile(scratch)) await fs.rename(file, path.join(folder, name));
    }
    await fs.rename(manifestFile(scratch), manifestFile(folder));
    await disk.syncFolder(folder);
    return { ...manifest, folder };
  });
}

/**
 * Adds a dated backup to those in `parent`, and then removes all but the newest `keep`. Files that the last one holds
 * are shared with it as hard links, so each backup is whole by itself while a photo takes room only once.
 */
export async function addRotatedBackup(config, parent, keep, onProgress) {
  requireDatabase(config);
  await disk.clearAbandonedScratch(parent);
  const newestFirst = (await disk.namesIn(parent))
    .filter((name) => DATED_NAME.test(name))
    .map((name) => path.join(parent, name))
    .filter((folder) => existsSync(manifestFile(folder)))
    .sort()
    .reverse();

  return disk.withScratchFolder(parent, async (scratch) => {
    const unfinished = path.join(scratch, 'new');
    const manifest = await writeBackup(config, unfinished, { earlierFolder: newestFirst[0], onProgress });
    const folder = path.join(parent, manifest.takenAt.replaceAll(':', ''));
    await fs.rename(unfinished, folder);
    await disk.syncFolder(parent);
    // They go with the scratch folder, so that a half-removed backup never keeps its name.
    for (const old of newestFirst.slice(keep - 1)) await fs.rename(old, path.join(scratch, path.basename(old)));
    return { ...manifest, folder };
  });
}
