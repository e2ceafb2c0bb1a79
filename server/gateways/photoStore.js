import path from 'node:path';
import { openFolderStore } from './folderStore.js';

/** A store has `put(key, bytes)`, `get(key)`, which gives the bytes or null, and `remove(key)`. */
export async function openPhotoStore({ s3, dataDir }) {
  if (!s3) return openFolderStore(path.join(dataDir, 'photos'));
  // Loaded only when used: the client takes more memory than the rest of the server.
  const { openS3Store } = await import('./s3Store.js');
  return openS3Store(s3);
}
