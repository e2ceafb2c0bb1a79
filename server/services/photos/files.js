import { randomUUID } from 'node:crypto';
import { DAY } from '../../../domain/time.js';
import { holdsFiles } from '../../data/files.js';
import { notFound } from '../../errors.js';
import { transact } from '../transaction.js';
import { normalisePhoto } from './normalise.js';

const fileName = (storageKey, size) => (size === 'thumb' ? `${storageKey}.thumb.jpg` : `${storageKey}.jpg`);

/** A picture is kept in two sizes. A report's key is the whole name of its one file. */
export const fileNamesOf = (storageKey) =>
  storageKey.endsWith('.pdf') ? [storageKey] : ['full', 'thumb'].map((size) => fileName(storageKey, size));

/**
 * Checks and stores an upload for the photo with this id, and returns `{storageKey, width, height}` for its row.
 * If that row is never written, the files are removed a day later.
 */
export async function storePhotoFiles(app, photoId, bytes) {
  const { width, height, ...sizes } = await normalisePhoto(app, bytes);
  const storageKey = randomUUID();
  await transact(app, (transaction) =>
    transaction.schedule('removePhotoFiles', { photoId, storageKey }, { delay: DAY }),
  );
  await Promise.all(Object.entries(sizes).map(([size, jpeg]) => app.photoStore.put(fileName(storageKey, size), jpeg)));
  return { storageKey, width, height };
}

/** Removes stored files, unless their photo's row names them. */
export async function removeUnusedFiles(app, { photoId, storageKey }) {
  if (await holdsFiles(app.db, photoId, storageKey)) return;
  for (const name of fileNamesOf(storageKey)) await app.photoStore.remove(name);
}

/** A photo's JPEG; `size` is `thumb` or `full`. */
export async function readPhoto(app, { storageKey }, size) {
  const jpeg = storageKey && (await app.photoStore.get(fileName(storageKey, size)));
  if (!jpeg) throw notFound('photo');
  return jpeg;
}
