import { isAnyOf } from './dialect.js';
import { readings } from './readings.js';
import { defineTable } from './table.js';

export const imports = defineTable('imports', {
  id: 'plain',
  siteId: 'plain',
  gaugeId: 'plain',
  fileName: 'plain',
  options: 'json',
  status: 'plain',
  total: 'plain',
  processed: 'plain',
  imported: 'plain',
  skippedCount: 'plain',
  createdAt: 'time',
  updatedAt: 'time',
});

export const importsOf = (db, gaugeId) =>
  imports.all(imports.select(db).where('gaugeId', '=', gaugeId).orderBy('createdAt', 'desc'));

/** Those of `times` at which the gauge already has a reading. */
export async function timesTaken(db, gaugeId, times) {
  const rows = await db
    .selectFrom('readings')
    .select('takenAt')
    .where('gaugeId', '=', gaugeId)
    .where(isAnyOf(db, 'takenAt', times))
    .where('deletedAt', 'is', null)
    .execute();
  return new Set(rows.map(({ takenAt }) => takenAt));
}

export function liveReadingsBetweenIds(db, [lowest, highest], limit) {
  const query = readings.select(db).where('id', '>=', lowest).where('id', '<=', highest);
  return readings.all(query.where('deletedAt', 'is', null).orderBy('id').limit(limit));
}
