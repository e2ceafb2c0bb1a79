import { firstRowsInWindow } from '../../data/feed.js';
import { FEED_TABLES } from '../../data/feedTables.js';
import { writeSites } from '../work.js';

const ROWS_PER_STEP = 2000;

async function republishStep(work, step) {
  const table = FEED_TABLES[step.entity];
  const rows = await firstRowsInWindow(work.db, table, step, ROWS_PER_STEP);
  if (rows.length === ROWS_PER_STEP) work.schedule('republish', { ...step, after: rows.at(-1).seq });
  await work.save(table, rows);
}

/** Sends a gauge's records of one entity to phones again: the first now, and any more as due work. */
export function republish(work, { id: gaugeId, siteId }, entity) {
  return republishStep(work, { entity, siteId, gaugeId, after: 0, upTo: work.headOf(siteId) });
}

export const continueRepublishing = (app, step) => writeSites(app, [step.siteId], (work) => republishStep(work, step));
