import { recalibrated } from '../../../domain/calibration.js';
import { lastChangeOf } from '../../../domain/movement.js';
import { MIN_RATE_SPAN, RATE_PERIOD, rateAt } from '../../../domain/rate.js';
import { isCounted, isLoggedSource, isLive } from '../../../domain/readings.js';
import { byTakenAt, toMs } from '../../../domain/time.js';
import { readingsAround, readingsPage } from '../../data/readings.js';
import { differ } from '../differ.js';
import { anchorsAfter } from './anchors.js';

/** The fields of a gauge that follow from its readings. */
export const SUMMARY_FIELDS = [
  ...[
    'baseline',
    'baselineReadingId',
    'passedBaselineIds',
    'replacements',
    'latest',
    'firstTakenAt',
    'rate',
    'lastChange',
  ],
  ...['readingCount', 'pendingCount', 'denseCount'],
];

function tally(gauge, reading, sign) {
  if (!isLive(reading)) return;
  if (reading.approval === 'approved') gauge.readingCount += sign;
  if (reading.approval === 'pending') gauge.pendingCount += sign;
  if (isLoggedSource(reading.source)) gauge.denseCount += sign;
}

const NOT_KEPT = new Set(['siteId', 'gaugeId', 'seq', 'clocks', 'changeId', 'createdAt']);

function copyForGauge(reading) {
  const copy = {};
  for (const name in reading) if (reading[name] != null && !NOT_KEPT.has(name)) copy[name] = reading[name];
  return copy;
}

/** The gauge's two latest readings, or null if the change between them stands. Readings that only add on cost no query. */
async function newestTwo(db, { gauge, was, changes, repair }) {
  const since = toMs(was?.lastChange?.since) ?? -Infinity;
  const bears = (reading) => isCounted(reading) && reading.takenAt >= since;
  const arrived = changes.map(({ after }) => after).filter(bears);
  const isRevised =
    changes.some(({ before }) => bears(before)) ||
    (was?.latest && differ(was, gauge, ['zero', 'factor', 'replacements']));
  // An arrival at the very time of the second latest may sort on either side of it.
  if (repair || isRevised || arrived.some(({ takenAt }) => takenAt === since)) {
    return readingsPage(db, gauge.id, { limit: 2, newestFirst: true });
  }
  return arrived.length > 0 ? [...arrived, was?.latest].filter(Boolean).sort(byTakenAt).slice(-2).reverse() : null;
}

async function summariseGauge(db, outcome) {
  const { gauge, changes } = outcome;
  let { latest, firstTakenAt } = gauge;
  let endMoved = outcome.repair;
  for (const { before, after } of changes) {
    tally(gauge, before, -1);
    tally(gauge, after, +1);
    if (isCounted(before) && (before.id === gauge.latest?.id || before.takenAt === gauge.firstTakenAt)) endMoved = true;
    if (!isCounted(after)) continue;
    if (!latest || byTakenAt(after, latest) > 0) latest = after;
    if (firstTakenAt === null || after.takenAt < firstTakenAt) firstTakenAt = after.takenAt;
  }
  if (endMoved) {
    [latest] = await readingsPage(db, gauge.id, { limit: 1, newestFirst: true });
    firstTakenAt = (await readingsPage(db, gauge.id, { limit: 1 }))[0]?.takenAt ?? null;
  }
  Object.assign(gauge, { latest: latest ? copyForGauge(recalibrated(gauge, latest)) : null, firstTakenAt });
  Object.assign(gauge, await anchorsAfter(db, outcome));
  const newest = await newestTwo(db, outcome);
  if (newest)
    gauge.lastChange = lastChangeOf(
      gauge,
      newest.map((reading) => recalibrated(gauge, reading)),
    );
}

/** Brings each gauge's counts, baseline, latest reading and rate up to date with changes that are already written. */
export async function summarise(db, outcomes) {
  for (const outcome of outcomes) await summariseGauge(db, outcome);

  const gauges = outcomes.map(({ gauge }) => gauge);
  const targets = gauges
    .filter(({ latest, firstTakenAt }) => latest && latest.takenAt - firstTakenAt >= MIN_RATE_SPAN)
    .map(({ id, latest }) => ({ gaugeId: id, at: latest.takenAt - RATE_PERIOD }));
  const candidates = await readingsAround(db, targets);
  for (const gauge of gauges) {
    // A long history is recomputed in steps, which may not have reached these yet.
    const references = (candidates.get(gauge.id) ?? []).map((reading) => recalibrated(gauge, reading));
    gauge.rate = gauge.latest && rateAt(gauge, gauge.latest, references);
  }
}
