import { isBarrier, runFinder } from '../../../domain/runs.js';
import { pointsPage } from '../../data/readings.js';
import { loadPoints } from './points.js';

// The reading next door is nearly always a barrier, so a walk starts small.
const FIRST_PAGE = 8;
const LARGEST_PAGE = 4096;
// Reading this many costs about as much as the queries that would skip them.
const WORTH_SKIPPING = 100;

/**
 * Walks away from `from`, or back from `to`, in growing pages. Each is `{points, barriers, page, isLast}`, where the
 * points are those readings of the page that the rule can judge. The runs that they touch are added to the ledger.
 */
async function* walk(db, ledger, knownRuns, { from, to }) {
  const { rule, gauge } = ledger;
  const newestFirst = from === undefined;
  let after;
  for (let limit = FIRST_PAGE; ; limit = Math.min(limit * 8, LARGEST_PAGE)) {
    const page = await pointsPage(db, gauge.id, { from, to, newestFirst, after, limit });
    const isLast = page.length < limit;
    const [near, far] = [after?.takenAt ?? from ?? to, isLast ? undefined : page.at(-1).takenAt];
    const stored = await ledger.load(db, newestFirst ? { from: far, to: near } : { from: near, to: far });
    const runAt = runFinder([...knownRuns, ...stored]);
    const points = (await loadPoints(db, rule, gauge, page)).filter(({ state }) => state !== null);
    yield { points, barriers: points.filter((point) => isBarrier(point, runAt)), page, isLast };
    if (isLast) return;
    after = page.at(-1);
  }
}

/** The points before a time, oldest first, from the nearest barrier or the start of the series. */
async function pointsBefore(pages) {
  const found = [];
  for await (const { points, barriers } of pages) {
    const [barrier] = barriers;
    found.push(...(barrier ? points.slice(0, points.indexOf(barrier)) : points));
    if (barrier) return [{ ...barrier, gapBefore: true }, ...found.reverse()];
  }
  return found.reverse();
}

/**
 * The points from the earliest of the `waiting` times, which are latest first, to a barrier after which no change comes
 * soon, or to the end of the series. The times that it passes are taken off the list.
 */
async function pointsThrough(pages, waiting) {
  const found = [];
  let lastChange = waiting.at(-1);
  for await (const { points, barriers, page, isLast } of pages) {
    const reached = isLast ? Infinity : page.at(-1).takenAt;
    while (waiting.at(-1) <= reached) lastChange = waiting.pop();
    const goesOn = isLast || waiting.at(-1) - reached < (WORTH_SKIPPING * (reached - page[0].takenAt)) / page.length;
    const barrier = !goesOn && barriers.find(({ takenAt }) => takenAt > lastChange);
    found.push(...(barrier ? points.slice(0, points.indexOf(barrier)) : points));
    if (barrier) return [...found, { ...barrier, gapAfter: true }];
  }
  return found;
}

/**
 * The points that `followChanges` needs around these changed readings. A change reaches no further than the nearest
 * barrier on each side, so correcting the first and the last reading of five years reads a handful at each end.
 */
export async function loadWindow(db, ledger, changed) {
  const waiting = changed.map(({ takenAt }) => takenAt).sort((a, b) => b - a);
  const knownRuns = [...ledger.runs];
  const window = [];
  while (waiting.length > 0) {
    const from = waiting.at(-1);
    const earlier = await pointsBefore(walk(db, ledger, knownRuns, { to: from - 1 }));
    // Two parts that end and start at one barrier have no gap between them.
    if (window.length > 0 && earlier[0].id === window.at(-1).id) earlier[0] = { ...window.pop(), gapAfter: false };
    const later = await pointsThrough(walk(db, ledger, knownRuns, { from }), waiting);
    for (const point of [...earlier, ...later]) window.push(point);
  }
  return window;
}
