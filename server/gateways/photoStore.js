import path from 'node:path';
import { clearAbandonedScratch } from './disk.js';
import { openFolderStore } from './folderStore.js';

const photoFolder = (dataDir) => path.join(dataDir, 'photos');

/**
 * A store has `put(key, bytes)`, `get(key)`, which gives the bytes or null, and `remove(key)`. Never give a key other
 * bytes later: a backup takes a key that it has seen before as unchanged.
 */
export async function openPhotoStore({ s3, dataDir }) {
  if (!s3) return openFolderStore(photoFolder(dataDir));
  // Loaded only when used: the client takes more memory than the rest of the server.
  const { openS3Store } = await import('./s3Store.js');
  return openS3Store(s3);
}

/** Removes the half-written files that a killed process left in a data folder. */
export async function clearDebris(dataDir) {
  for (const folder of [dataDir, photoFolder(dataDir)]) await clearAbandonedScratch(folder);
}
