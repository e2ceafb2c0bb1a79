import { readings, readingsPage } from '../../data/readings.js';
import { presentReading } from '../feed/present.js';
import { cutPage, placeOfKey } from './paging.js';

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
