import { randomUUID } from 'node:crypto';
import { measurementsDue, usesWebhook } from '../../../domain/sensors.js';
import { toIso } from '../../../domain/time.js';
import { gauges } from '../../data/gauges.js';
import { setCalibration } from '../readings/calibration.js';
import { saveSensor, withOwnSensor } from './ownSensor.js';

/** The fields of a sensor that works at these intervals from `now` on. */
export const intervalsApplied = (sensor, { measureIntervalMin, transmitIntervalMin }, now) => ({
  measureIntervalMin,
  transmitIntervalMin,
  expected: { count: measurementsDue(sensor, now), at: toIso(now) },
  pendingConfig: null,
  offeredIntervalMin: null,
});

/** New intervals wait for the sensor's acknowledgement. Those of a LoRaWAN sensor are only declared, and hold at once. */
export const setIntervals = (app, caller, intervals) =>
  withOwnSensor(app, caller, async (transaction, sensor) => {
    const fields = usesWebhook(sensor)
      ? intervalsApplied(sensor, intervals, transaction.now)
      : { pendingConfig: { id: randomUUID(), ...intervals, requestedAt: toIso(transaction.now) } };
    return { sensor: await saveSensor(transaction, { ...sensor, ...fields }) };
  });

/** Makes a sensor's `offset` and `scale` its gauge's calibration, and gives both. One that is not given stays the gauge's. */
export async function calibrateGauge(transaction, gauge, { offset = gauge.zero, scale = gauge.factor }, reason) {
  await setCalibration(transaction, gauge, { zero: offset, factor: scale }, reason);
  return { offset, scale };
}

/** A new calibration starts a step after the latest reading, unless the history is to be recomputed. */
export const changeSettings = (app, caller, { recompute, ...settings }) =>
  withOwnSensor(app, caller, async (transaction, sensor) => {
    const gauge = await gauges.byId(transaction.db, sensor.gaugeId);
    const calibration = await calibrateGauge(transaction, gauge, settings, recompute ? 'mistake' : 'instrument');
    return { sensor: await saveSensor(transaction, { ...sensor, ...settings, ...calibration }) };
  });
