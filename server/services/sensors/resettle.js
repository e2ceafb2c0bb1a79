import { randomUUID } from 'node:crypto';
import { figureAsRead, fromInstrument } from '../../../domain/calibration.js';
import { groupBy } from '../../../domain/collections.js';
import { weatherCleared } from '../../../domain/conditions.js';
import { isMeasurementId } from '../../../domain/sync/ids.js';
import { readings, readingsPage } from '../../data/readings.js';
import { countMeasurements, measurementsAt, sensors } from '../../data/sensors.js';
import { loggedIdRange } from '../loggedIds.js';
import { recordReadings } from '../readings/record.js';
import { writeSites } from '../transaction.js';
import { loadGauges, placeAt, sitesOf } from './places.js';

const READINGS_PER_STEP = 5000;
// By a measurement's approval before and after.
const EFFECTS = { 'approved approved': 'moved', 'approved rejected': 'rejected', 'rejected approved': 'restored' };

function measuredBy(sensor) {
  const [lowest, highest] = loggedIdRange(sensor.id);
  return ({ id, source }) => source === 'sensor' && (!isMeasurementId(id) || (id >= lowest && id <= highest));
}

const boundariesOf = ({ formerPlaces }) => formerPlaces.flatMap(({ removedAt, until }) => [removedAt, until]);

/** The spans of time, `{from, until, was, is}`, for which two versions of a sensor name different places. */
function spansChanged(before, after) {
  const times = [...new Set([...boundariesOf(before), ...boundariesOf(after)])].sort((a, b) => a - b);
  return times
    .map((from, index) => ({ from, until: times[index + 1], was: placeAt(before, from), is: placeAt(after, from) }))
    .filter(({ was, is }) => was.gaugeId !== is.gaugeId || was.approval !== is.approval);
}

/** How many stored measurements a change to a sensor's moves takes to another gauge, stops counting, and counts again. */
export async function countResettled(db, before, after) {
  const counts = { moved: 0, rejected: 0, restored: 0 };
  for (const { was, is, ...span } of spansChanged(before, after)) {
    const effect = EFFECTS[`${was.approval} ${is.approval}`];
    if (effect) counts[effect] += await countMeasurements(db, was, span);
  }
  return counts;
}

function movedCopy(reading, place, gauge) {
  const { takenAt, tempC, tempOrigin, humidityPct, humidityOrigin, source } = reading;
  const measured = { takenAt, tempC, tempOrigin, humidityPct, humidityOrigin, source };
  const figures = fromInstrument(gauge, figureAsRead(reading), takenAt);
  const id = reading.seq === null ? reading.id : randomUUID();
  return readings.build({ id, ...measured, ...figures, ...weatherCleared(reading), ...place });
}

/** Leaves out those that a gauge has kept from an earlier move. They count again when that gauge has its turn. */
async function withoutTwins(db, sensor, copies) {
  const fresh = [];
  for (const [gaugeId, arriving] of groupBy(copies, (copy) => copy.gaugeId)) {
    const times = arriving.map(({ takenAt }) => takenAt);
    const twins = (await measurementsAt(db, gaugeId, times)).filter(measuredBy(sensor));
    const taken = new Set(twins.map(({ takenAt }) => takenAt));
    fresh.push(arriving.filter(({ takenAt }) => !taken.has(takenAt)));
  }
  return fresh.flat();
}

/**
 * Puts the measurements that a gauge got since `from` where the sensor really was. One that people have edited or
 * discussed also stays on that gauge, as rejected, with all that they added. The first are done now, and any more as due
 * work. The caller saves the sensor.
 */
async function resettleGauge(transaction, sensor, { gaugeId, siteId, from, after }) {
  const { db } = transaction;
  const page = await readingsPage(db, gaugeId, { from, after, limit: READINGS_PER_STEP, anyApproval: true });
  const formerPlaces = [...sensor.formerPlaces, { gaugeId, siteId: siteId ?? sensor.siteId }];
  const { gaugesById, gaugeFor } = await loadGauges(db, [{ ...sensor, moved: true, formerPlaces }]);
  const [staying, copies] = [[], []];
  for (const before of page.filter(measuredBy(sensor))) {
    const place = placeAt(sensor, before.takenAt);
    const destination = place.gaugeId !== gaugeId && gaugeFor(sensor, place.gaugeId);
    const approval = place.gaugeId === gaugeId ? place.approval : 'rejected';
    if (destination) copies.push(movedCopy(before, place, destination));
    if (destination && before.seq === null) staying.push({ before, after: null });
    else if (approval !== before.approval) staying.push({ before, after: { ...before, approval } });
  }
  await recordReadings(transaction, gaugesById, staying);
  const arrivals = (await withoutTwins(db, sensor, copies)).map((copy) => ({ before: null, after: copy }));
  await recordReadings(transaction, gaugesById, arrivals);

  if (page.length < READINGS_PER_STEP) {
    const present = { gaugeId: sensor.gaugeId, approval: 'approved' };
    sensor.receivedCount = await countMeasurements(db, present, { from: sensor.installedAt });
    return;
  }
  const { id, takenAt } = page.at(-1);
  transaction.schedule('resettleReadings', { sensorId: sensor.id, gaugeId, siteId, from, after: { id, takenAt } });
}

/** Makes stored measurements follow a change to a sensor's moves. The caller saves the sensor as it is `after`. */
export async function resettleReadings(transaction, before, after) {
  const siteIds = new Map([after, before, ...before.formerPlaces].map(({ gaugeId, siteId }) => [gaugeId, siteId]));
  const spans = spansChanged(before, after);
  // A gauge that only gains is gone over too, for measurements that it kept as rejected.
  for (const gaugeId of new Set(spans.flatMap(({ was, is }) => [was.gaugeId, is.gaugeId]))) {
    await resettleGauge(transaction, after, { gaugeId, siteId: siteIds.get(gaugeId), from: spans[0].from });
  }
}

export async function continueResettling(app, { sensorId, ...step }) {
  const known = await sensors.byId(app.db, sensorId);
  if (!known) return;
  await writeSites(app, [...sitesOf(known), step.siteId ?? known.siteId], async (transaction) => {
    const sensor = await sensors.byId(transaction.db, sensorId);
    await resettleGauge(transaction, sensor, step);
    await transaction.save(sensors, [sensor]);
  });
}
