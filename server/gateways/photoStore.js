import path from 'node:path';
import { clearAbandonedScratch } from './disk.js';
import { openFolderStore } from './folderStore.js';

const ENDINGS = { '.jpg': '\xff\xd9', '.png': 'IEND', '.pdf': '%%EOF' };

const photoFolder = (dataDir) => path.join(dataDir, 'photos');

const isWhole = (key, bytes) =>
  bytes?.length > 0 && bytes.subarray(-8).includes(ENDINGS[path.extname(key)] ?? '', 'latin1');

/**
 * A store has `put(key, bytes)`, `remove(key)`, `sizeOf(key)`, which is null for a missing file, and `get(key)`, which
 * is null too for one that was cut short. Never give a key other bytes later: backups take a known key as unchanged.
 */
export async function openPhotoStore({ s3, dataDir }) {
  // Loaded only when used: the client takes more memory than the rest of the server.
  const store = s3 ? await (await import('./s3Store.js')).openS3Store(s3) : openFolderStore(photoFolder(dataDir));
  return {
    ...store,
    async get(key) {
      const bytes = await store.get(key);
      return isWhole(key, bytes) ? bytes : null;
    },
  };
}

/** Removes the half-written files that a killed process left in a data folder. */
export async function clearDebris(dataDir) {
  for (const folder of [dataDir, photoFolder(dataDir)]) await clearAbandonedScratch(folder);
}
