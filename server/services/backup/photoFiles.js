import pLimit from 'p-limit';
import { countStoredPhotos, storedPhotos } from '../../data/photos.js';
import { fileNamesOf } from '../photos/files.js';

const AT_ONCE = 8;

/** Copies the files of the photos that `db` names. Returns how many photos were copied, and how many were missing. */
export async function copyPhotoFiles(db, source, target, onProgress) {
  const total = await countStoredPhotos(db);
  const inTurn = pLimit(AT_ONCE);
  const counts = { photos: 0, missingPhotos: 0 };

  async function copy({ storageKey }) {
    let whole = true;
    for (const name of fileNamesOf(storageKey)) {
      const bytes = await source.get(name);
      if (bytes) await target.put(name, bytes);
      else whole = false;
    }
    counts[whole ? 'photos' : 'missingPhotos']++;
    onProgress({ what: 'photo files', done: counts.photos + counts.missingPhotos, total });
  }

  for await (const page of storedPhotos(db)) await Promise.all(page.map((photo) => inTurn(copy, photo)));
  return counts;
}
