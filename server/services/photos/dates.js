import { DateTime } from 'luxon';
import { EXIF_TIME_TAGS, exifTime } from '../../../domain/photos.js';
import { siteZone } from '../../../domain/sites.js';
import { photos } from '../../data/photos.js';
import { sites } from '../../data/sites.js';

const EXIF_HEADER = 'Exif\0\0';

/** When an uploaded photo says that it was taken, or null. A time with no offset is taken to be the site's. */
export async function timeInFile(app, file, siteId) {
  // Loaded on first use, to keep an idle server small.
  const [{ default: sharp }, { default: exifr }] = await Promise.all([import('sharp'), import('exifr')]);
  const { exif } = await sharp(file.path, { limitInputPixels: false }).metadata();
  if (!exif) return null;
  const block = exif.subarray(exif.indexOf(EXIF_HEADER) === 0 ? EXIF_HEADER.length : 0);
  // Damaged EXIF does not harm the picture.
  const tags = await exifr.parse(block, { pick: EXIF_TIME_TAGS, reviveValues: false }).catch(() => null);
  if (!tags) return null;
  const zone = siteZone(await sites.byId(app.db, siteId));
  return exifTime(tags, { now: app.now(), fromWallClock: (wall) => DateTime.fromISO(wall, { zone }).toMillis() });
}

/** Gives the photos that have no time of their own the new time of their readings, given as `{before, after}`. */
export async function redatePhotos(transaction, readingChanges) {
  const moved = readingChanges.filter(({ before, after }) => before && before.takenAt !== after.takenAt);
  if (moved.length === 0) return;
  const times = new Map(moved.map(({ after }) => [after.id, after.takenAt]));
  const attached = await photos.whereAny(transaction.db, 'readingId', [...times.keys()]);
  const following = attached.filter(({ followsReading }) => followsReading);
  await transaction.save(
    photos,
    following.map((photo) => ({ ...photo, takenAt: times.get(photo.readingId) })),
  );
}
