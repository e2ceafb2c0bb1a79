import { isBarrier } from '../../../domain/runs.js';
import { pointsPage } from '../../data/readings.js';
import { loadPoints } from './points.js';

const LARGEST_PAGE = 5000;
// The reading next door is nearly always a barrier, so a walk starts small.
const FIRST_PAGE = 8;

/** A gauge's approved readings between two times, both included. */
export async function readingsBetween(db, gaugeId, from, to) {
  const readings = [];
  for (;;) {
    const page = await pointsPage(db, gaugeId, { from, to, after: readings.at(-1), limit: LARGEST_PAGE });
    readings.push(...page);
    if (page.length < LARGEST_PAGE) return readings;
  }
}

/** The points in one direction up to the first barrier, and whether the series ended before there was one. */
async function walk(db, { rule, gauge, runs }, range) {
  const points = [];
  for (let limit = FIRST_PAGE; ; limit = Math.min(limit * 8, LARGEST_PAGE)) {
    const page = await pointsPage(db, gauge.id, { ...range, after: points.at(-1), limit });
    for (const point of await loadPoints(db, rule, gauge, page)) {
      points.push(point);
      if (isBarrier(runs, point)) return { points, ended: false };
    }
    if (page.length < limit) return { points, ended: true };
  }
}

/** The window that `settleRuns` needs around these places. */
export async function loadWindow(db, ledger, places) {
  const { rule, gauge } = ledger;
  const times = places.map(({ takenAt }) => takenAt).sort((a, b) => a - b);
  const [from, to] = [times[0], times.at(-1)];
  const earlier = await walk(db, ledger, { to: from - 1, newestFirst: true });
  const middle = await loadPoints(db, rule, gauge, await readingsBetween(db, gauge.id, from, to));
  const later = gauge.latest?.takenAt > to ? await walk(db, ledger, { from: to + 1 }) : { points: [], ended: true };
  return {
    points: [...earlier.points.reverse(), ...middle, ...later.points].filter(({ state }) => state !== null),
    atStart: earlier.ended,
    atEnd: later.ended,
  };
}
