import { EMPTY_TOTALS } from '../../domain/totals.js';
import { writeRows } from './dialect.js';

const COLUMNS = Object.keys(EMPTY_TOTALS);

const inSpan = (query, gaugeId, width, [from, to]) =>
  query.where('gaugeId', '=', gaugeId).where('width', '=', width).where('start', '>=', from).where('start', '<=', to);

export const rollupsIn = (db, gaugeId, width, span) =>
  inSpan(db.selectFrom('rollups').select(COLUMNS), gaugeId, width, span).execute();

export async function replaceRollups(db, gaugeId, width, span, totals) {
  await inSpan(db.deleteFrom('rollups'), gaugeId, width, span).execute();
  const rows = totals.map((slot) => [gaugeId, width, ...COLUMNS.map((column) => slot[column])]);
  await writeRows(db, 'rollups', ['gaugeId', 'width', ...COLUMNS], rows);
}
