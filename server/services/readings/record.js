import { isDeepStrictEqual } from 'node:util';
import { calibrationDiffersFrom, isCalibrated, recalibrated } from '../../../domain/calibration.js';
import { distinct, groupBy, indexById } from '../../../domain/collections.js';
import { stepsOf } from '../../../domain/movement.js';
import { toMs } from '../../../domain/time.js';
import { gauges as gaugeTable, gaugesAfter } from '../../data/gauges.js';
import { readings, readingsPage } from '../../data/readings.js';
import { sensors } from '../../data/sensors.js';
import { judgeReadings } from '../alerts/judge.js';
import { scheduleVerdict } from '../analysis.js';
import { borrowFromSensors } from '../conditions/nearbySensors.js';
import { scheduleWeather } from '../conditions/weather.js';
import { differ } from '../differ.js';
import { republish, republishDerived } from '../feed/republish.js';
import { markAllStale, markStale } from '../series/stale.js';
import { isLoggedSource } from '../../../domain/readings.js';
import { writeSites } from '../transaction.js';
import { derivedChanges } from './points.js';
import { summarise, SUMMARY_FIELDS } from './summary.js';

const COMPENSATION_FIELDS = ['type', 'baseLengthMm', 'alphaPerC', 'refTempC'];
const MOVEMENT_FIELDS = ['baseline', 'replacements', 'zero', 'factor'];
const RECOMPUTED_PER_STEP = 2000;
const SUMMARISED_PER_STEP = 200;

async function writeReadings(transaction, gauges, changes, publish) {
  const [added, edited, erased] = [[], [], []];
  for (const { before, after } of changes) {
    if (!after) {
      erased.push(before.id);
      continue;
    }
    const inFeed = publish || after.seq != null || !isLoggedSource(after.source);
    after.siteId = inFeed ? gauges.get(after.gaugeId).siteId : null;
    if (inFeed) transaction.publish(readings, after);
    (before ? edited : added).push(after);
  }
  await readings.insert(transaction.db, added);
  await readings.upsert(transaction.db, edited);
  if (erased.length > 0) await readings.deleteWhere(transaction.db, 'id', erased);
}

async function saveGauges(transaction, outcomes, edits) {
  const [added, edited, summarised] = [[], [], []];
  for (const { gauge, was } of outcomes) (!was ? added : edits.has(gauge.id) ? edited : summarised).push(gauge);
  await transaction.insert(gaugeTable, added);
  await transaction.save(gaugeTable, edited);
  await transaction.update(gaugeTable, summarised, [...SUMMARY_FIELDS, 'stale']);
}

/** Readings written along with a new calibration, or restored since one, take it at once. */
function recalibrateWritten({ gauge, changes }, isEdited) {
  for (const { before, after } of changes)
    if (after && (before || isEdited)) Object.assign(after, recalibrated(gauge, after));
}

/**
 * Whether movement that was shown before was wrong, as opposed to measured from a baseline that has since been chosen
 * anew. `baseline` is the gauge's after any such choice, and before its readings had their say.
 */
function correctsThePast({ gauge, was, recalibratedFrom }, baseline) {
  if (!was?.latest) return false;
  const { takenAt: until } = was.latest;
  const pastSteps = (version) =>
    stepsOf(version).flatMap(({ at, closing, opening }) => (toMs(at) <= until ? [toMs(at), closing, opening] : []));
  return (
    recalibratedFrom <= until ||
    (baseline !== null && baseline.value !== gauge.baseline?.value) ||
    !isDeepStrictEqual(pastSteps(was), pastSteps(gauge))
  );
}

/**
 * The one way in which readings are written. It keeps their gauges' summaries and rollups right, looks up missing
 * conditions and judges thresholds, all in the caller's transaction.
 *
 * `gauges` maps ids to rows read under the site's lock; those concerned are updated in place and saved. `changes` are
 * `{before, after}` of whole rows: `before` is null for a new reading, and `after` is null to erase one that is not in
 * the feed. Options: `gaugeChanges`, as `{before, after}`, are edits of gauges to save in the same step; `publish` puts
 * sensor and imported readings in the feed; `latestOnly` has thresholds judge only each gauge's latest reading, and
 * `judge: false` leaves them for the last step of a bulk write. `ruleChanges` are a sync's changes to thresholds.
 * `repair` works the summary of each edited gauge out anew.
 */
export async function recordReadings(
  transaction,
  gauges,
  changes,
  { gaugeChanges = [], ruleChanges, publish, latestOnly, judge = true, repair = false } = {},
) {
  const byGauge = groupBy(changes, ({ before, after }) => (after ?? before).gaugeId);
  const edits = indexById(gaugeChanges.map(({ before, after }) => ({ id: after.id, before })));
  const outcomes = [...new Set([...edits.keys(), ...byGauge.keys()])].map((id) => ({
    gauge: gauges.get(id),
    was: edits.has(id) ? edits.get(id).before : { ...gauges.get(id) },
    changes: byGauge.get(id) ?? [],
    // A deleted gauge is passed over by `summariseGauges`.
    repair: repair || edits.get(id)?.before?.deletedAt != null,
  }));
  if (outcomes.length === 0) return;

  for (const outcome of outcomes) {
    const isEdited = edits.has(outcome.gauge.id);
    if (isEdited && outcome.was) outcome.recalibratedFrom = calibrationDiffersFrom(outcome.was, outcome.gauge);
    recalibrateWritten(outcome, isEdited);
  }
  const baselines = outcomes.map(({ gauge }) => gauge.baseline);
  await borrowFromSensors(transaction, gauges, changes);
  await writeReadings(transaction, gauges, changes, publish);
  await summarise(transaction.db, outcomes);

  for (const [index, outcome] of outcomes.entries()) {
    const { gauge, was } = outcome;
    const hadReadings = was !== null && was.readingCount + was.pendingCount > 0;
    outcome.recomputed = hadReadings && differ(was, gauge, [...COMPENSATION_FIELDS, ...MOVEMENT_FIELDS]);
    outcome.corrected = outcome.recomputed && correctsThePast(outcome, baselines[index]);
    if (hadReadings && differ(was, gauge, COMPENSATION_FIELDS)) markAllStale(transaction, gauge);
    markStale(transaction, gauge, outcome.changes);
    const written = outcome.changes.map(({ after }) => after);
    scheduleWeather(transaction, gauge, written);
    scheduleVerdict(transaction, outcome);
    if (outcome.recomputed) await republishDerived(transaction, gauge);
  }
  await saveGauges(transaction, outcomes, edits);
  for (const { gauge, recalibratedFrom: from } of outcomes) {
    if (from === undefined) continue;
    await recomputeHistory(transaction, gauge, { from });
    await showCalibrationOnSensor(transaction, gauge);
  }

  if (judge) await judgeReadings(transaction, outcomes, { latestOnly, ruleChanges });

  for (const derived of await derivedChanges(transaction, gauges, outcomes)) {
    const options = { gaugeChanges: derived.gaugeChanges, latestOnly: latestOnly || derived.latestOnly, judge };
    await recordReadings(transaction, gauges, derived.changes, options);
  }
}

/** Gives stored readings the values of the gauge's present calibration: the newest now, and any more as due work. */
async function recomputeHistory(transaction, gauge, { from, after }) {
  const page = { from, after, limit: RECOMPUTED_PER_STEP, newestFirst: true, anyApproval: true };
  const rows = await readingsPage(transaction.db, gauge.id, page);
  const changes = rows.map((before) => ({ before, after: recalibrated(gauge, before) }));
  const changed = changes.filter((change) => change.before !== change.after);
  await recordReadings(transaction, indexById([gauge]), changed, { judge: false });
  if (rows.length < RECOMPUTED_PER_STEP) return;
  const { id, takenAt } = rows.at(-1);
  transaction.schedule('recalibrate', { gaugeId: gauge.id, siteId: gauge.siteId, from, after: { id, takenAt } });
}

/** A sensor's record repeats its gauge's calibration as `offset` and `scale`, and takes it along to a gauge with none. */
async function showCalibrationOnSensor(transaction, { sensorId, zero, factor }) {
  const sensor = sensorId && (await sensors.byId(transaction.db, sensorId));
  if (sensor) await transaction.save(sensors, [{ ...sensor, offset: zero, scale: factor }]);
}

export const continueRecalibrating = (app, { gaugeId, siteId, ...page }) =>
  writeSites(app, [siteId], async (transaction) => {
    const gauge = await gaugeTable.byId(transaction.db, gaugeId);
    if (gauge) await recomputeHistory(transaction, gauge, page);
  });

/** Works out every gauge's summary anew, a page at a time. A migration asks for this when the rules have changed. */
export async function summariseGauges(app, { afterId }) {
  const page = await gaugesAfter(app.db, afterId, SUMMARISED_PER_STEP);
  if (page.length === 0) return;
  await writeSites(app, distinct(page, 'siteId'), async (transaction) => {
    const rows = await gaugeTable.byIds(transaction.db, distinct(page, 'id'));
    const gaugeChanges = rows.map((after) => ({ before: { ...after }, after }));
    await recordReadings(transaction, indexById(rows), [], { gaugeChanges, repair: true });
    // Their readings have gained figures as read.
    for (const gauge of rows.filter(isCalibrated)) await republish(transaction, gauge, 'reading');
    transaction.schedule('summariseGauges', { afterId: page.at(-1).id });
  });
}
