import { gauges } from '../../data/gauges.js';
import { sensors } from '../../data/sensors.js';
import { conflict } from '../../errors.js';
import { requireRecord } from '../access.js';
import { writeSites } from '../transaction.js';
import { checkTimedHealth } from './health.js';

/** Runs `task(transaction, sensor)` with the sensor's site and `otherSiteIds` locked, if the user still manages the sensor. */
export function withOwnSensor(app, { userId, record }, task, otherSiteIds = []) {
  return writeSites(app, [record.siteId, ...otherSiteIds], async (transaction) => {
    const { record: sensor } = await requireRecord(transaction.db, userId, 'sensor', record.id, 'engineer');
    if (sensor.siteId !== record.siteId) throw conflict('This sensor has just been moved. Try again.');
    return task(transaction, sensor);
  });
}

/** Saves a sensor that someone changed, with any alert that the change makes due, and gives its record. */
export async function saveSensor(transaction, sensor) {
  const gauge = await gauges.byId(transaction.db, sensor.gaugeId);
  if (gauge.deletedAt === null) await checkTimedHealth(transaction, [{ sensor, gauge }]);
  await transaction.save(sensors, [sensor]);
  return sensors.toWire(sensor);
}

/** The gauge, if the user manages it and it has no sensor. */
export async function requireFreeGauge(db, userId, gaugeId) {
  const { record: gauge } = await requireRecord(db, userId, 'gauge', gaugeId, 'engineer');
  if (gauge.sensorId) throw conflict(`${gauge.label} already has a sensor. Unlink or reassign that one first.`);
  return gauge;
}

/** Takes a sensor off the gauge that it is on. */
export async function releaseGauge(transaction, sensor, fields) {
  const gauge = await gauges.byId(transaction.db, sensor.gaugeId);
  if (gauge.sensorId === sensor.id) await transaction.save(gauges, [{ ...gauge, sensorId: null, ...fields }]);
}
