// A photo has one date: when it was taken, by the camera or its EXIF, and otherwise its reading's time.

export const EXIF_TIME_TAGS = ['DateTimeOriginal', 'OffsetTimeOriginal'];

const EXIF_TIME = /^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d:\d\d)/;
const OFFSET = /^[+-]\d\d:\d\d$/;

// A camera whose clock was never set starts from 1970, 1980 or 2000.
const EARLIEST = Date.UTC(2001, 0, 1);

/**
 * When EXIF `tags` say that the photo was taken, or null if they do not, or cannot be right. Where they name no offset,
 * `fromWallClock('2026-06-03T10:15:00')` gives the true time.
 */
export function exifTime(tags, { now, fromWallClock }) {
  const [, year, month, day, clock] = EXIF_TIME.exec(tags?.DateTimeOriginal) ?? [];
  if (!year) return null;
  const wall = `${year}-${month}-${day}T${clock}`;
  const offset = tags.OffsetTimeOriginal;
  const time = OFFSET.test(offset) ? Date.parse(wall + offset) : fromWallClock(wall);
  return time >= EARLIEST && time <= now ? time : null;
}

/** The date fields of a reading's photo. One with no time of its own follows the reading if that is dated anew. */
export const photoDate = (ownTime, reading) => ({
  takenAt: ownTime ?? reading.takenAt,
  followsReading: ownTime == null,
});
