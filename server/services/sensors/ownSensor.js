import { distinct, indexById } from '../../../domain/collections.js';
import { isDerived } from '../../../domain/points.js';
import { gauges } from '../../data/gauges.js';
import { channelsOf, deviceFieldsOf, sensors } from '../../data/sensors.js';
import { conflict } from '../../errors.js';
import { requireRecord } from '../access.js';
import { writeSites } from '../transaction.js';
import { checkOnTime, reportHealth } from './health.js';
import { sitesOf } from './places.js';

/** Runs `task(transaction, sensor)` with the sensor's site and `otherSiteIds` locked, if the user still manages the sensor. */
export function withOwnSensor(app, { userId, record }, task, otherSiteIds = []) {
  return writeSites(app, [...sitesOf(record), ...otherSiteIds], async (transaction) => {
    const { record: sensor } = await requireRecord(transaction.db, userId, 'sensor', record.id, 'engineer');
    if (sensor.siteId !== record.siteId) throw conflict('This sensor has just been moved. Try again.');
    return task(transaction, sensor);
  });
}

/** Locks every site that these devices are or were on, and gives their channels. */
export async function lockChannels(transaction, deviceIds) {
  await transaction.lockSites((await channelsOf(transaction.db, deviceIds)).flatMap(sitesOf));
  return channelsOf(transaction.db, deviceIds);
}

/**
 * Saves a sensor that someone changed or unlinked, and gives its record. What belongs to its device goes to the other
 * channels too, with `alsoOnOthers(channel)`. Alerts that the change makes due are raised, and those that it ends, ended.
 */
export async function saveSensor(transaction, sensor, alsoOnOthers) {
  const before = await lockChannels(transaction, [sensor.deviceId]);
  const isLinked = sensor.deletedAt === null;
  const others = before
    .filter(({ id }) => id !== sensor.id)
    .map((other) => ({ ...other, ...(isLinked && deviceFieldsOf(sensor)), ...alsoOnOthers?.(other) }));
  const after = isLinked ? [sensor, ...others] : others;
  const gaugesById = indexById(await gauges.byIds(transaction.db, distinct(after, 'gaugeId')));
  const mended = isLinked && before.some(({ id, gaugeId }) => id === sensor.id && gaugeId === sensor.gaugeId);
  await reportHealth(transaction, checkOnTime(after, gaugesById, transaction.now), { before, after, mended });
  await transaction.save(sensors, [sensor, ...others]);
  return sensors.toWire(sensor);
}

/** The gauge, if the user manages it and it has no sensor. */
export async function requireFreeGauge(db, userId, gaugeId) {
  const { record: gauge } = await requireRecord(db, userId, 'gauge', gaugeId, 'engineer');
  if (gauge.sensorId) throw conflict(`${gauge.label} already has a sensor. Unlink or reassign that one first.`);
  if (isDerived(gauge)) throw conflict(`${gauge.label} is worked out from its point’s studs. Link those.`);
  return gauge;
}

/** Takes a sensor off the gauge that it is on. */
export async function releaseGauge(transaction, sensor, fields) {
  const gauge = await gauges.byId(transaction.db, sensor.gaugeId);
  if (gauge.sensorId === sensor.id) await transaction.save(gauges, [{ ...gauge, sensorId: null, ...fields }]);
}
