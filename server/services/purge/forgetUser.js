import { distinct, indexById } from '../../../domain/collections.js';
import { listTables, namesAUser, updateMatching } from '../../data/anyTable.js';
import { someRowsOfSite } from '../../data/feed.js';
import { FEED_TABLES, LOG_TABLES } from '../../data/feedTables.js';
import { gauges } from '../../data/gauges.js';
import { readings } from '../../data/readings.js';
import { recordReadings } from '../readings/record.js';
import { writeSites } from '../transaction.js';
import { RETENTION, schedulePurge } from './purge.js';

const ROWS_PER_STEP = 1000;
// An alert that names nobody at all would be open again.
const NOBODY = '00000000-0000-0000-0000-000000000000';

/** Sets `fields` on some of the rows that match `values`. Returns those rows as they now are. */
async function rewriteSome(transaction, table, values, fields) {
  const rows = await someRowsOfSite(transaction.db, table, values, ROWS_PER_STEP);
  const changes = rows.map((before) => ({ before, after: { ...before, ...fields } }));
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

/** Returns whether there may be more, as does the next. */
async function deleteSomeContributions(transaction, { siteId, userId }) {
  for (const table of LOG_TABLES) {
    // A reading is purged at once, so its deletion is dated back beyond the time in which the owner could restore it.
    const deletedAt = table === readings ? transaction.now - RETENTION : transaction.now;
    const rows = await rewriteSome(transaction, table, { siteId, authorId: userId }, { authorId: null, deletedAt });
    for (const row of rows) schedulePurge(transaction, table.entity, row, 0);
    if (rows.length === ROWS_PER_STEP) return true;
  }
  return false;
}

async function clearSomeMentions(transaction, { siteId, userId }) {
  for (const { name, columns } of await listTables(transaction.db)) {
    if (!columns.includes('siteId')) continue;
    const feedTable = Object.values(FEED_TABLES).find((table) => table.name === name);
    for (const column of columns.filter(namesAUser)) {
      const [values, cleared] = [
        { siteId, [column]: userId },
        { [column]: column === 'acknowledgedBy' ? NOBODY : null },
      ];
      if (!feedTable) await updateMatching(transaction.db, name, values, cleared);
      else if ((await rewriteSome(transaction, feedTable, values, cleared)).length === ROWS_PER_STEP) return true;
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
