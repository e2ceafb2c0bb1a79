import { distinct, indexById } from '../../../domain/collections.js';
import { entitiesUnder } from '../../../domain/sync/entities.js';
import { updateMatching } from '../../data/anyTable.js';
import { someRowsOfSite } from '../../data/feed.js';
import { FEED_TABLES, LOG_TABLES } from '../../data/feedTables.js';
import { gauges } from '../../data/gauges.js';
import { readingEdits } from '../../data/readingEdits.js';
import { readings } from '../../data/readings.js';
import { DEFINED_TABLES } from '../../data/table.js';
import { recordReadings } from '../readings/record.js';
import { noteEvent } from '../siteEvents.js';
import { writeSites } from '../transaction.js';
import { RETENTION, schedulePurge } from './purge.js';

const ROWS_PER_STEP = 1000;
// An alert that names nobody at all would be open again.
const NOBODY = '00000000-0000-0000-0000-000000000000';

/** Writes `change(row)` for each row. Returns the rows as they now are. */
async function rewrite(transaction, table, rows, change) {
  const changes = rows.map((before) => ({ before, after: change(before) }));
  const rewritten = changes.map(({ after }) => after);
  if (table !== readings) await transaction.save(table, rewritten);
  else
    await recordReadings(
      transaction,
      indexById(await gauges.byIds(transaction.db, distinct(rows, 'gaugeId'))),
      changes,
    );
  return rewritten;
}

/** Sets `fields` on some of the rows that match `values`. */
async function rewriteSome(transaction, table, values, fields) {
  const rows = await someRowsOfSite(transaction.db, table, values, ROWS_PER_STEP);
  return rewrite(transaction, table, rows, (row) => ({ ...row, ...fields }));
}

/** All that is left of a reading that carries other people's photos or replies: a place in time, which never counts. */
const emptied = ({ id, siteId, gaugeId, takenAt, changeId, deletedAt, deletedBy }) =>
  readings.build({
    id,
    siteId,
    gaugeId,
    takenAt,
    changeId,
    deletedAt,
    deletedBy,
    value: 0,
    source: 'erased',
    approval: 'rejected',
  });

async function readingsWithAttachments(db, readingIds) {
  const attached = [];
  for (const entity of entitiesUnder('reading'))
    attached.push(await FEED_TABLES[entity].whereAny(db, 'readingId', readingIds));
  return new Set(
    distinct(
      attached.flat().filter(({ deletedAt }) => deletedAt === null),
      'readingId',
    ),
  );
}

/** Returns whether there may be more, as do the next two. */
async function eraseSomeReadings(transaction, { siteId, userId }) {
  const { db, now } = transaction;
  const rows = await someRowsOfSite(db, readings, { siteId, authorId: userId }, ROWS_PER_STEP);
  if (rows.length === 0) return false;
  // The user's own photos and replies have gone by now, so what is still attached is other people's.
  const kept = await readingsWithAttachments(db, distinct(rows, 'id'));
  // The rest are purged at once, so their deletion is dated back beyond the time in which they could be restored.
  const erased = (row) => (kept.has(row.id) ? emptied(row) : { ...row, authorId: null, deletedAt: now - RETENTION });
  for (const row of await rewrite(transaction, readings, rows, erased)) {
    if (!kept.has(row.id)) schedulePurge(transaction, 'reading', row, 0);
  }
  await readingEdits.deleteWhere(db, 'readingId', [...kept]);
  await noteEvent(transaction, { siteId, action: 'readings-erased', count: rows.length });
  return rows.length === ROWS_PER_STEP;
}

async function deleteSomeContributions(transaction, { siteId, userId }) {
  for (const table of LOG_TABLES.filter((other) => other !== readings)) {
    const deletion = { authorId: null, deletedAt: transaction.now };
    const rows = await rewriteSome(transaction, table, { siteId, authorId: userId }, deletion);
    for (const row of rows) schedulePurge(transaction, table.entity, row, 0);
    if (rows.length === ROWS_PER_STEP) return true;
  }
  return eraseSomeReadings(transaction, { siteId, userId });
}

async function clearSomeMentions(transaction, { siteId, userId }) {
  for (const table of DEFINED_TABLES.filter(({ columns }) => columns.siteId)) {
    for (const column of table.userColumns) {
      const [values, cleared] = [
        { siteId, [column]: userId },
        { [column]: column === 'acknowledgedBy' ? NOBODY : null },
      ];
      if (!table.entity) await updateMatching(transaction.db, table.name, values, cleared);
      else if ((await rewriteSome(transaction, table, values, cleared)).length === ROWS_PER_STEP) return true;
    }
  }
  return false;
}

/** Takes a deleted account's id off all that it did on another owner's site, in short steps. */
export function forgetUserOnSite(app, target) {
  return writeSites(app, [target.siteId], async (transaction) => {
    const more =
      (target.withReadings && (await deleteSomeContributions(transaction, target))) ||
      (await clearSomeMentions(transaction, target));
    if (more) transaction.schedule('forgetUser', target);
  });
}
