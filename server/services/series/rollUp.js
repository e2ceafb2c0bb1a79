import { createSlots } from '../../../domain/totals.js';
import { gauges, setStale } from '../../data/gauges.js';
import { isImporting } from '../../data/imports.js';
import { pointsPage } from '../../data/readings.js';
import { replaceRollups, rollupsIn } from '../../data/rollups.js';
import { writeSites } from '../transaction.js';
import { alignSpan, subtractSpans } from './spans.js';
import { ROLLUP_WIDTHS } from './stale.js';
import { addReadingsIn } from './totals.js';

const READINGS_PER_STEP = 4000;
const [FINEST, ...COARSER] = ROLLUP_WIDTHS;

/** Totals for the start of a span, as far as one step's readings reach. Returns them with the span that they cover. */
async function readFinest(db, gauge, [from, to]) {
  const slots = createSlots(FINEST);
  const points = await pointsPage(db, gauge.id, { from, to, limit: READINGS_PER_STEP });
  for (const point of points) slots.addReading(gauge, point);
  if (points.length < READINGS_PER_STEP) return { slots, span: [from, to] };
  const span = alignSpan([from, points.at(-1).takenAt], FINEST);
  await addReadingsIn(db, gauge, span, slots, points.at(-1));
  return { slots, span };
}

async function rollUpStep(transaction, { gaugeId, siteId }) {
  const { db } = transaction;
  const gauge = await gauges.byId(db, gaugeId);
  if (!gauge?.stale) return;
  const [first, ...others] = gauge.stale.spans;
  const { slots, span } = await readFinest(db, gauge, first);
  await replaceRollups(db, gaugeId, FINEST, span, slots.list());

  for (const [index, width] of COARSER.entries()) {
    const wider = alignSpan(span, width);
    const coarse = createSlots(width);
    for (const finer of await rollupsIn(db, gaugeId, ROLLUP_WIDTHS[index], wider)) coarse.addTotals(finer);
    await replaceRollups(db, gaugeId, width, wider, coarse.list());
  }

  const spans = [...subtractSpans(first, [span]), ...others];
  await setStale(db, gaugeId, spans.length > 0 ? { ...gauge.stale, spans } : null);
  if (spans.length > 0) transaction.schedule('rollUp', { gaugeId, siteId }, { key: gaugeId });
}

const IMPORT_PAUSE = 3000;

/** Someone is waiting for an import, so due work that shares its thread gives this `{againAt}` until it is over. */
export async function afterImport({ db, now }, siteId) {
  return (await isImporting(db, siteId, now() - IMPORT_PAUSE)) ? { againAt: now() + IMPORT_PAUSE } : null;
}

/** Rebuilds a gauge's stale rollups, one short transaction at a time. */
export const rollUp = async (app, target) =>
  (await afterImport(app, target.siteId)) ??
  writeSites(app, [target.siteId], (transaction) => rollUpStep(transaction, target));
