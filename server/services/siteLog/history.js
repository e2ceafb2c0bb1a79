import { toIso } from '../../../domain/time.js';
import { photos } from '../../data/photos.js';
import { readingEdits } from '../../data/readingEdits.js';

/** All that was done to a reading after it was taken, oldest first. */
export async function readingHistory({ db }, reading) {
  const edits = await readingEdits.whereAny(db, 'readingId', [reading.id]);
  const removedPhotos = (await photos.whereAny(db, 'readingId', [reading.id]))
    .filter(({ deletedAt }) => deletedAt !== null)
    .map(({ id, deletedBy, deletedAt: at }) => ({
      id,
      userId: deletedBy,
      action: 'photo-removed',
      at,
      receivedAt: at,
    }));
  const history = [...edits, ...removedPhotos]
    .sort((a, b) => a.receivedAt - b.receivedAt || a.at - b.at)
    .map(({ id, userId, action, changes = {}, at, receivedAt }) => ({
      id,
      action,
      doneBy: userId,
      changes,
      at: toIso(at),
      receivedAt: toIso(receivedAt),
    }));
  return { history };
}
