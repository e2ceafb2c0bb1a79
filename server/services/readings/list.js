import { readings, readingsPage } from '../../data/readings.js';
import { presentReading } from '../feed/present.js';

export async function listReadings({ db }, gauge, { from, to, limit, after, readingId }) {
  if (readingId) {
    const reading = await readings.byId(db, readingId);
    const isListed = reading?.gaugeId === gauge.id && reading.deletedAt === null;
    return { readings: isListed ? [presentReading(gauge, reading)] : [], next: null };
  }
  const last = placeOfKey(after);
  const page = { from, to, after: last?.takenAt > to ? undefined : last, newestFirst: true, anyApproval: true };
  const { shown, next } = cutPage(await readingsPage(db, gauge.id, { ...page, limit: limit + 1 }), limit);
  return { readings: shown.map((reading) => presentReading(gauge, reading)), next };
}

/** The place, as `{takenAt, id}`, that the `next` of an earlier page names. */
export function placeOfKey(key) {
  if (!key) return undefined;
  const [takenAt, id] = key.split('_');
  return { takenAt: Number(takenAt), id };
}

/** `rows` were read with one to spare, which tells whether another page follows. */
export function cutPage(rows, limit) {
  const shown = rows.slice(0, limit);
  return { shown, next: rows.length > limit ? `${shown.at(-1).takenAt}_${shown.at(-1).id}` : null };
}
