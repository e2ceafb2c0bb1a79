import { isCalibrated } from '../../../domain/calibration.js';
import { reassignmentTimes } from '../../../domain/schemas/sensors.js';
import { gauges } from '../../data/gauges.js';
import { sensors } from '../../data/sensors.js';
import { accountOf, sites } from '../../data/sites.js';
import { invalidFields } from '../../errors.js';
import { requireRecord, requireRole } from '../access.js';
import { calibrateGauge } from './configure.js';
import { releaseGauge, requireFreeGauge, saveSensor, withOwnSensor } from './ownSensor.js';
import { installedOn, removedFrom, sitesOf, withSensor } from './places.js';
import { resettleReadings } from './resettle.js';

async function move(transaction, userId, sensor, given) {
  // A retry after a lost reply finds the work done.
  if (sensor.gaugeId === given.gaugeId && sensor.moved) return sensors.toWire(sensor);
  const gauge = await requireFreeGauge(transaction.db, userId, given.gaugeId);
  const accounts = new Set((await sites.byIds(transaction.db, [sensor.siteId, gauge.siteId])).map(accountOf));
  // An engineer looks after a sensor, but cannot give it away.
  if (accounts.size > 1) await requireRole(transaction.db, userId, sensor.siteId, 'owner');
  const { unit } = await gauges.byId(transaction.db, sensor.gaugeId);
  if (gauge.unit !== unit) throw invalidFields({ gaugeId: 'Must measure in the same unit as the present gauge' });
  const { errors, removedAt, installedAt } = reassignmentTimes(sensor, given, transaction.now);
  if (errors) throw invalidFields(errors);

  const moved = {
    ...sensor,
    ...(await calibrateGauge(transaction, gauge, isCalibrated(gauge) ? {} : sensor, 'converted')),
    ...removedFrom(sensor, removedAt, installedAt),
    ...installedOn(gauge, installedAt, transaction.now),
  };
  await releaseGauge(transaction, sensor, { status: 'archived' });
  await transaction.save(gauges, [withSensor(gauge, sensor)]);
  await resettleReadings(transaction, moved, { gaugeId: sensor.gaugeId, from: removedAt });
  return saveSensor(transaction, moved);
}

/** Moves a sensor to another of the user's gauges, on any of their sites, and archives the one that it leaves. */
export async function reassignSensor(app, caller, given) {
  const { record: target } = await requireRecord(app.db, caller.userId, 'gauge', given.gaugeId, 'engineer');
  const task = (transaction, sensor) => move(transaction, caller.userId, sensor, given);
  return { sensor: await withOwnSensor(app, caller, task, [target.siteId, ...sitesOf(caller.record)]) };
}
