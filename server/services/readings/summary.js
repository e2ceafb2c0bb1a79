import { anchorsAfter } from '../../../domain/movement.js';
import { MIN_RATE_SPAN, RATE_PERIOD, rateAt } from '../../../domain/rate.js';
import { isCounted, isLoggedSource, isLive } from '../../../domain/readings.js';
import { byTakenAt } from '../../../domain/time.js';
import { readingsAround, readingsPage } from '../../data/readings.js';

/** The fields of a gauge that follow from its readings. */
export const SUMMARY_FIELDS = [
  ...['baseline', 'baselineReadingId', 'replacements', 'latest', 'firstTakenAt', 'rate'],
  ...['readingCount', 'pendingCount', 'denseCount'],
];

function tally(gauge, reading, sign) {
  if (!isLive(reading)) return;
  if (reading.approval === 'approved') gauge.readingCount += sign;
  if (reading.approval === 'pending') gauge.pendingCount += sign;
  if (isLoggedSource(reading.source)) gauge.denseCount += sign;
}

const NOT_KEPT = new Set(['siteId', 'gaugeId', 'seq', 'clocks', 'changeId', 'createdAt']);
const copyForGauge = (reading) =>
  Object.fromEntries(Object.entries(reading).filter(([name, value]) => value != null && !NOT_KEPT.has(name)));

async function summariseGauge(db, { gauge, changes }) {
  let { latest, firstTakenAt } = gauge;
  let endMoved = false;
  for (const { before, after } of changes) {
    tally(gauge, before, -1);
    tally(gauge, after, +1);
    if (isCounted(before) && (before.id === gauge.latest?.id || before.takenAt === gauge.firstTakenAt)) endMoved = true;
    if (!isCounted(after)) continue;
    Object.assign(gauge, anchorsAfter(gauge, after));
    if (!latest || byTakenAt(after, latest) > 0) latest = after;
    if (firstTakenAt === null || after.takenAt < firstTakenAt) firstTakenAt = after.takenAt;
  }
  if (endMoved) {
    [latest] = await readingsPage(db, gauge.id, { limit: 1, newestFirst: true });
    firstTakenAt = (await readingsPage(db, gauge.id, { limit: 1 }))[0]?.takenAt ?? null;
  }
  Object.assign(gauge, { latest: latest ? copyForGauge(latest) : null, firstTakenAt });
}

/** Brings each gauge's counts, baseline, latest reading and rate up to date with changes that are already written. */
export async function summarise(db, outcomes) {
  for (const outcome of outcomes) await summariseGauge(db, outcome);

  const gauges = outcomes.map(({ gauge }) => gauge);
  const targets = gauges
    .filter(({ latest, firstTakenAt }) => latest && latest.takenAt - firstTakenAt >= MIN_RATE_SPAN)
    .map(({ id, latest }) => ({ gaugeId: id, at: latest.takenAt - RATE_PERIOD }));
  const candidates = await readingsAround(db, targets);
  for (const gauge of gauges) gauge.rate = gauge.latest && rateAt(gauge, gauge.latest, candidates.get(gauge.id) ?? []);
}

/** The gauge's fields with its earliest reading as the baseline, optionally of those up to `to`; or with none. */
export async function earliestAsBaseline(db, gauge, to) {
  const [earliest] = await readingsPage(db, gauge.id, { to, limit: 1 });
  const cleared = { baseline: null, baselineReadingId: null };
  return { ...cleared, ...(earliest && anchorsAfter({ ...gauge, ...cleared }, earliest)) };
}
