import { isCalibrated } from '../../../domain/calibration.js';
import { moveTimes } from '../../../domain/schemas/sensors.js';
import { toIso } from '../../../domain/time.js';
import { gauges } from '../../data/gauges.js';
import { sensors } from '../../data/sensors.js';
import { accountOf, sites } from '../../data/sites.js';
import { conflict, invalidFields } from '../../errors.js';
import { requireRecord, requireRole } from '../access.js';
import { calibrateGauge } from './configure.js';
import { releaseGauge, requireFreeGauge, saveSensor, withOwnSensor } from './ownSensor.js';
import { installedOn, removedFrom, withSensor } from './places.js';
import { countResettled, resettleReadings } from './resettle.js';
import { addSuccessor, successorOf } from './successor.js';

// Each of these gives `{sensor, measurements}`, where `measurements` counts the stored ones that it concerns. With
// `dryRun` it only counts.

function checkedTimes(given, earliest, now) {
  const { errors, ...times } = moveTimes(given, earliest, now);
  if (errors) throw invalidFields(errors);
  return times;
}

/** `changeGauges()` runs if the change is for real, and may give more fields for the sensor. */
async function carryOut(transaction, before, after, { dryRun, changeGauges }) {
  const measurements = await countResettled(transaction.db, before, after);
  if (dryRun) return { sensor: sensors.toWire(before), measurements };
  Object.assign(after, await changeGauges?.());
  await resettleReadings(transaction, before, after);
  return { sensor: await saveSensor(transaction, after), measurements };
}

const alreadyDone = (transaction, sensor) => carryOut(transaction, sensor, sensor, { dryRun: true });

/** An engineer looks after a sensor, but cannot give it away. */
async function requireRightToMove(db, userId, sensor, gauge) {
  await requireRole(db, userId, gauge.siteId, 'engineer');
  const accounts = new Set((await sites.byIds(db, [sensor.siteId, gauge.siteId])).map(accountOf));
  if (accounts.size > 1) await requireRole(db, userId, sensor.siteId, 'owner');
}

async function move(transaction, userId, sensor, { gaugeId, newGauge, dryRun, ...given }) {
  const { db, now } = transaction;
  // A retry after a lost reply finds the work done.
  if (sensor.gaugeId === gaugeId && sensor.moved) return alreadyDone(transaction, sensor);
  const present = await gauges.byId(db, sensor.gaugeId);
  const gauge = newGauge
    ? successorOf(present, { id: gaugeId, ...newGauge }, now)
    : await requireFreeGauge(db, userId, gaugeId);
  await requireRightToMove(db, userId, sensor, gauge);
  if (gauge.unit !== present.unit)
    throw invalidFields({ gaugeId: 'Must measure in the same unit as the present gauge' });
  const { removedAt, installedAt } = checkedTimes(given, sensor.moved && sensor.installedAt, now);

  const moved = { ...sensor, ...removedFrom(sensor, removedAt, installedAt), ...installedOn(gauge, installedAt, now) };
  async function changeGauges() {
    if (newGauge) await addSuccessor(transaction, gauge, present);
    await releaseGauge(transaction, sensor, { status: 'archived' });
    const calibration = await calibrateGauge(transaction, gauge, isCalibrated(gauge) ? {} : sensor, 'converted');
    await transaction.save(gauges, [withSensor(gauge, sensor)]);
    return calibration;
  }
  return carryOut(transaction, sensor, moved, { dryRun, changeGauges });
}

/** Moves a sensor to another of the user's gauges, on any of their sites, and archives the one that it leaves. */
export async function reassignSensor(app, caller, given) {
  const { userId } = caller;
  const { siteId } = given.newGauge ?? (await requireRecord(app.db, userId, 'gauge', given.gaugeId, 'engineer')).record;
  await requireRole(app.db, userId, siteId, 'engineer');
  return withOwnSensor(app, caller, (transaction, sensor) => move(transaction, userId, sensor, given), [siteId]);
}

function lastMoveOf({ formerPlaces }) {
  if (formerPlaces.length === 0) throw conflict('This sensor has not been moved');
  return { last: formerPlaces.at(-1), earlier: formerPlaces.slice(0, -1) };
}

export function describeMove(app, { record }) {
  const { gaugeId, removedAt, until } = lastMoveOf(record).last;
  return { fromGaugeId: gaugeId, removedAt: toIso(removedAt), installedAt: toIso(until) };
}

/** A time that is not given stays as it is. */
export const correctMove = (app, caller, given) =>
  withOwnSensor(app, caller, async (transaction, sensor) => {
    const { last, earlier } = lastMoveOf(sensor);
    await requireRightToMove(transaction.db, caller.userId, sensor, last);
    const times = { removedAt: given.removedAt ?? last.removedAt, installedAt: given.installedAt ?? last.until };
    const { removedAt, installedAt } = checkedTimes(times, earlier.at(-1)?.until, transaction.now);
    const formerPlaces = [...earlier, { ...last, removedAt, until: installedAt }];
    const corrected = { ...sensor, formerPlaces, installedAt, expected: { count: 0, at: toIso(installedAt) } };
    return carryOut(transaction, sensor, corrected, given);
  });

/** Puts the sensor back on the gauge that it left, with all that it has measured since. */
export const undoMove = (app, caller, { gaugeId, dryRun }) =>
  withOwnSensor(app, caller, async (transaction, sensor) => {
    if (sensor.gaugeId !== gaugeId) return alreadyDone(transaction, sensor);
    const { last, earlier } = lastMoveOf(sensor);
    const gauge = await requireFreeGauge(transaction.db, caller.userId, last.gaugeId);
    await requireRightToMove(transaction.db, caller.userId, sensor, gauge);
    const back = {
      ...sensor,
      ...installedOn(gauge, earlier.at(-1)?.until ?? sensor.createdAt, transaction.now),
      ...{ formerPlaces: earlier, moved: earlier.length > 0, offset: gauge.zero, scale: gauge.factor },
    };
    async function changeGauges() {
      await releaseGauge(transaction, sensor);
      await transaction.save(gauges, [withSensor(gauge, sensor)]);
    }
    return carryOut(transaction, sensor, back, { dryRun, changeGauges });
  });
