import { setImmediate as letRequestsIn } from 'node:timers/promises';
import { createSlots } from '../../../domain/totals.js';
import { pointsPage } from '../../data/readings.js';
import { rollupsIn } from '../../data/rollups.js';
import { alignSpan, mergeSpans, subtractSpans } from './spans.js';

const READINGS_PER_PAGE = 5000;

/** Adds a span's approved readings to `slots`, a page at a time, optionally only those after one reading. */
export async function addReadingsIn(db, gauge, [from, to], slots, after) {
  const points = await pointsPage(db, gauge.id, { from, to, after, limit: READINGS_PER_PAGE });
  for (const point of points) slots.addReading(gauge, point);
  if (points.length < READINGS_PER_PAGE) return;
  await letRequestsIn();
  await addReadingsIn(db, gauge, [from, to], slots, points.at(-1));
}

/** The spans that rollups of this width cannot answer: the stale ones, and a slot that the range cuts. */
function holesIn(gauge, [from, to], width) {
  const holes = (gauge.stale?.spans ?? []).map((span) => alignSpan(span, width));
  if (from > gauge.firstTakenAt && from % width !== 0) holes.push(alignSpan([from, from], width));
  if (to < gauge.latest.takenAt && (to + 1) % width !== 0) holes.push(alignSpan([to, to], width));
  return mergeSpans(holes);
}

/**
 * Exact totals of a gauge's approved readings in `span`, in slots of `width` from `origin`. With a `rollupWidth`, which
 * must divide both, it reads rollups wherever they are current. The gauge must have a reading.
 */
export async function totalsIn(db, gauge, span, { width, origin = 0, rollupWidth }) {
  const slots = createSlots(width, origin);
  const rolledUp = rollupWidth ? subtractSpans(alignSpan(span, rollupWidth), holesIn(gauge, span, rollupWidth)) : [];
  for (const part of rolledUp) {
    for (const totals of await rollupsIn(db, gauge.id, rollupWidth, part)) slots.addTotals(totals);
  }
  for (const part of subtractSpans(span, rolledUp)) await addReadingsIn(db, gauge, part, slots);
  return slots.list();
}
