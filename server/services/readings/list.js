import { readingsPage } from '../../data/readings.js';
import { presentReading } from '../feed/present.js';

export async function listReadings({ db }, gauge, { from, to, limit, after }) {
  const [takenAt, id] = after?.split('_') ?? [];
  const last = after && !(Number(takenAt) > to) ? { takenAt: Number(takenAt), id } : undefined;
  const page = { from, to, after: last, limit: limit + 1, newestFirst: true, anyApproval: true };
  const rows = await readingsPage(db, gauge.id, page);
  const shown = rows.slice(0, limit);
  return {
    readings: shown.map((reading) => presentReading(gauge, reading)),
    next: rows.length > limit ? `${shown.at(-1).takenAt}_${shown.at(-1).id}` : null,
  };
}
