import pLimit from 'p-limit';
import { countStoredPhotos, storedPhotos } from '../../data/files.js';
import { fileNamesOf } from '../photos/files.js';

const AT_ONCE = 8;

/**
 * Calls `copy(name)` for each stored file that `db` names. It answers whether the file was found whole. Returns how many
 * records had all their files, and how many did not.
 */
export async function copyPhotoFiles(db, copy, onProgress) {
  const total = await countStoredPhotos(db);
  const inTurn = pLimit(AT_ONCE);
  const counts = { photos: 0, missingPhotos: 0 };
  let failure;

  async function copyFilesOf({ storageKey }) {
    let whole = true;
    for (const name of fileNamesOf(storageKey)) whole = (await copy(name)) && whole;
    counts[whole ? 'photos' : 'missingPhotos']++;
    await onProgress({ what: 'photo files', done: counts.photos + counts.missingPhotos, total });
  }

  // Copies under way are waited for, so that none is still writing while the caller clears up.
  const attempt = (record) => failure ?? copyFilesOf(record).catch((error) => (failure ??= error));
  for await (const page of storedPhotos(db)) {
    await Promise.all(page.map((record) => inTurn(attempt, record)));
    if (failure) throw failure;
  }
  return counts;
}
