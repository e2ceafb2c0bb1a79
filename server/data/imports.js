import { sql } from 'kysely';
import { isAnyOf, isSqlite } from './dialect.js';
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
  if (times.length === 0) return new Set();
  const rows = await db
    .selectFrom('readings')
    .select('takenAt')
    .where('gaugeId', '=', gaugeId)
    // Without these bounds PostgreSQL reads all of the gauge's readings.
    .where('takenAt', '>=', Math.min(...times))
    .where('takenAt', '<=', Math.max(...times))
    .where(isAnyOf(db, 'takenAt', times))
    .where('deletedAt', 'is', null)
    .execute();
  return new Set(rows.map(({ takenAt }) => takenAt));
}

export function liveReadingsBetweenIds(db, [lowest, highest], limit) {
  const query = readings.select(db).where('id', '>=', lowest).where('id', '<=', highest);
  return readings.all(query.where('deletedAt', 'is', null).orderBy('id').limit(limit));
}

/** PostgreSQL plans by statistics that an import outgrows in seconds, and would then scan the gauge for every batch. */
export async function refreshReadingStatistics(db) {
  if (!isSqlite(db)) await sql`analyze (skip_locked) readings`.execute(db);
}
