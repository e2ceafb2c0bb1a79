import { randomUUID } from 'node:crypto';
import { measurementsDue, usesWebhook } from '../../../domain/sensors.js';
import { toIso } from '../../../domain/time.js';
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

/** Applies to measurements that arrive from now on. */
export const changeSettings = (app, caller, settings) =>
  withOwnSensor(app, caller, async (transaction, sensor) => ({
    sensor: await saveSensor(transaction, { ...sensor, ...settings }),
  }));
