import { firstRowsOfGauge, setDerivedSeqs } from '../../data/feed.js';
import { FEED_TABLES } from '../../data/feedTables.js';
import { writeSites } from '../transaction.js';

const ROWS_PER_STEP = 2000;

async function republishStep(transaction, step) {
  const table = FEED_TABLES[step.entity];
  const rows = await firstRowsOfGauge(transaction.db, table, step, ROWS_PER_STEP);
  if (rows.length === ROWS_PER_STEP) transaction.schedule('republish', { ...step, after: rows.at(-1).seq });
  if (!step.derivedOnly) return transaction.save(table, rows);
  const counts = rows.map(({ id }) => [transaction.nextSeq(step.siteId), id]);
  return setDerivedSeqs(transaction.db, counts);
}

const startRepublishing = (transaction, { id: gaugeId, siteId }, what) =>
  republishStep(transaction, { ...what, siteId, gaugeId, after: 0, upTo: transaction.headOf(siteId) });

/** Sends a gauge's records of one entity to phones again: the first now, and any more as due work. */
export const republish = (transaction, gauge, entity) => startRepublishing(transaction, gauge, { entity });

/** As `republish`, when only what derives from a gauge's readings has changed. The app works that out for itself. */
export const republishDerived = (transaction, gauge) =>
  startRepublishing(transaction, gauge, { entity: 'reading', derivedOnly: true });

export const continueRepublishing = (app, step) =>
  writeSites(app, [step.siteId], (transaction) => republishStep(transaction, step));
