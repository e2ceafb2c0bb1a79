import { sql } from 'kysely';
import { isAnyOf, isSqlite } from './dialect.js';
import { readings } from './readings.js';
import { defineTable } from './table.js';

/** What one uploaded file brought into one gauge. */
export const imports = defineTable('imports', {
  id: 'plain',
  siteId: 'plain',
  gaugeId: 'plain',
  uploadId: 'plain',
  fileName: 'plain',
  options: 'json',
  status: 'plain',
  total: 'plain',
  processed: 'plain',
  imported: 'plain',
  corrected: 'plain',
  skippedCount: 'plain',
  createdAt: 'time',
  updatedAt: 'time',
});

/** How an upload was read, for the next file like it. Its id is the upload's. */
export const importMappings = defineTable('import_mappings', {
  id: 'plain',
  siteId: 'plain',
  mapping: 'json',
  createdAt: 'time',
});

/** What a reading held before an import corrected it. Its id is the reading's. */
export const importCorrections = defineTable('import_corrections', {
  id: 'plain',
  importId: 'plain',
  gaugeId: 'plain',
  siteId: 'plain',
  value: 'plain',
  asRead: 'plain',
});

export const lastMappings = (db, siteId, limit) =>
  importMappings.all(importMappings.select(db).where('siteId', '=', siteId).orderBy('createdAt', 'desc').limit(limit));

/** Removes up to `limit` of an import's corrections, and returns them. */
export async function takeCorrections(db, { id, gaugeId }, limit) {
  const ofImport = (query) => query.where('gaugeId', '=', gaugeId).where('importId', '=', id);
  const rows = await importCorrections.all(ofImport(importCorrections.select(db)).orderBy('id').limit(limit));
  if (rows.length > 0) await ofImport(db.deleteFrom('import_corrections')).where('id', '<=', rows.at(-1).id).execute();
  return rows;
}

export function importsOfSite(db, siteId, uploadId) {
  const query = imports.select(db).where('siteId', '=', siteId).orderBy('createdAt', 'desc');
  return imports.all(uploadId ? query.where('uploadId', '=', uploadId) : query);
}

/** Whether an import into the site has yet to finish, and any has moved on since that time. */
export async function isImporting(db, siteId, since) {
  const any = (...condition) =>
    imports.first(
      imports
        .select(db)
        .where('siteId', '=', siteId)
        .where(...condition),
    );
  return Boolean((await any('status', '=', 'running')) && (await any('updatedAt', '>', since)));
}

export const importsOf = (db, gaugeId) =>
  imports.all(imports.select(db).where('gaugeId', '=', gaugeId).orderBy('createdAt', 'desc'));

/** The gauge's readings at any of `times`, which are in order. Deleted ones come too. */
export const readingsAt = (db, gaugeId, times) =>
  readings.all(
    readings
      .select(db)
      .where('gaugeId', '=', gaugeId)
      // Without these bounds PostgreSQL reads all of the gauge's readings.
      .where('takenAt', '>=', times[0])
      .where('takenAt', '<=', times.at(-1))
      .where(isAnyOf(db, 'takenAt', times)),
  );

export function liveReadingsBetweenIds(db, [lowest, highest], limit) {
  const query = readings.select(db).where('id', '>=', lowest).where('id', '<=', highest);
  return readings.all(query.where('deletedAt', 'is', null).orderBy('id').limit(limit));
}

/** PostgreSQL plans by statistics that an import outgrows in seconds, and would then scan the gauge for every batch. */
export async function refreshReadingStatistics(db) {
  if (!isSqlite(db)) await sql`analyze (skip_locked) readings`.execute(db);
}
