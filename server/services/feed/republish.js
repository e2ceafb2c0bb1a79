import { firstRowsInWindow } from '../../data/feed.js';
import { FEED_TABLES } from '../../data/feedTables.js';
import { writeSites } from '../transaction.js';

const ROWS_PER_STEP = 2000;

async function republishStep(transaction, step) {
  const table = FEED_TABLES[step.entity];
  const rows = await firstRowsInWindow(transaction.db, table, step, ROWS_PER_STEP);
  if (rows.length === ROWS_PER_STEP) transaction.schedule('republish', { ...step, after: rows.at(-1).seq });
  await transaction.save(table, rows);
}

/** Sends a gauge's records of one entity to phones again: the first now, and any more as due work. */
export function republish(transaction, { id: gaugeId, siteId }, entity) {
  return republishStep(transaction, { entity, siteId, gaugeId, after: 0, upTo: transaction.headOf(siteId) });
}

export const continueRepublishing = (app, step) =>
  writeSites(app, [step.siteId], (transaction) => republishStep(transaction, step));
