import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { lastMigration, sqliteFile, withDatabase } from '../../data/connection.js';
import { copyDatabase, withSnapshot } from '../../data/copy.js';
import { OperatorError } from '../../errors.js';
import { openPhotoStore } from '../../gateways/photoStore.js';
import { copyPhotoFiles } from './photoFiles.js';

// A backup is a folder laid out like a data folder, whatever database and photo store it came from.

/** Written last, so that a backup that was cut short is never taken for a whole one. */
export const manifestFile = (folder) => path.join(folder, 'backup.json');

/** Writes a backup of one moment into a new or empty folder, while the server goes on serving. Returns its manifest. */
export async function backUp(config, folder, onProgress = () => {}) {
  if (existsSync(folder) && (await fs.readdir(folder)).length > 0) {
    throw new OperatorError(`${folder} is not empty. Name a new folder.`);
  }
  if (!config.databaseUrl && !existsSync(sqliteFile(config.dataDir))) {
    throw new OperatorError(`There is no database in ${config.dataDir}. Use the server's DATA_DIR or DATABASE_URL.`);
  }
  const takenAt = new Date().toISOString();
  const stores = [await openPhotoStore(config), await openPhotoStore({ dataDir: folder })];

  const manifest = await withDatabase(config, 'untouched', async (db) => {
    const schema = await lastMigration(db);
    return withDatabase({ dataDir: folder }, schema, async (copy) => {
      await withSnapshot(db, (source) =>
        copy.transaction().execute((target) => copyDatabase(source, target, onProgress)),
      );
      return { takenAt, schema, ...(await copyPhotoFiles(copy, ...stores, onProgress)) };
    });
  });
  await fs.writeFile(manifestFile(folder), JSON.stringify(manifest, null, 2), { flush: true });
  return manifest;
}
