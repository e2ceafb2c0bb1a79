import { randomUUID } from 'node:crypto';
import { batteryLevelErrors } from '../../../domain/schemas/sensors.js';
import { batteryPctOf, measurementsDue, usesWebhook, usualBatteryLevels } from '../../../domain/sensors.js';
import { toIso } from '../../../domain/time.js';
import { gauges } from '../../data/gauges.js';
import { invalidFields } from '../../errors.js';
import { differ } from '../differ.js';
import { setCalibration } from '../readings/calibration.js';
import { saveSensor, withOwnSensor } from './ownSensor.js';

const INTERVALS = ['measureIntervalMin', 'transmitIntervalMin'];
const UNKNOWN_BATTERY = { batteryPct: null, batteryVolts: null, batteryUnit: null };

/** The fields of a sensor that works at these intervals from `now` on. */
export const intervalsApplied = (sensor, { measureIntervalMin, transmitIntervalMin }, now) => ({
  measureIntervalMin,
  transmitIntervalMin,
  expected: { count: measurementsDue(sensor, now), at: toIso(now) },
  pendingConfig: null,
  offeredIntervalMin: null,
});

function configToSend(sensor, intervals, now) {
  const { pendingConfig, offeredIntervalMin } = sensor;
  if (pendingConfig && !differ(pendingConfig, intervals, INTERVALS)) return pendingConfig;
  // A sensor that was handed other intervals must be told to go back.
  if (!differ(sensor, intervals, INTERVALS) && offeredIntervalMin === null) return null;
  return { id: randomUUID(), ...intervals, requestedAt: toIso(now) };
}

/** New intervals wait for the sensor's acknowledgement. Those of a LoRaWAN sensor are only declared, and hold at once. */
export const setIntervals = (app, caller, intervals) =>
  withOwnSensor(app, caller, async (transaction, sensor) => {
    const { now } = transaction;
    const pendingConfig = configToSend(sensor, intervals, now);
    const change = (channel) => (usesWebhook(sensor) ? intervalsApplied(channel, intervals, now) : { pendingConfig });
    return { sensor: await saveSensor(transaction, { ...sensor, ...change(sensor) }, change) };
  });

/** The fields of a sensor whose battery stands at this voltage. */
export function batteryInVolts({ batteryFullV, batteryEmptyV }, batteryVolts) {
  const levels = batteryFullV === null ? usualBatteryLevels(batteryVolts) : { batteryFullV, batteryEmptyV };
  return { ...levels, batteryVolts, batteryPct: batteryPctOf({ ...levels, batteryVolts }) };
}

/** A sensor with new settings, less what it knew through fields that it no longer reads. */
export function withSettings(sensor, settings) {
  const changed = { ...sensor, ...settings };
  const errors = batteryLevelErrors(changed);
  if (errors) throw invalidFields(errors);
  if (changed.valueField !== sensor.valueField) changed.lastFigure = null;
  if (changed.batteryField !== sensor.batteryField) Object.assign(changed, UNKNOWN_BATTERY);
  return changed.batteryVolts === null ? changed : { ...changed, ...batteryInVolts(changed, changed.batteryVolts) };
}

/** Makes a sensor's `offset` and `scale` its gauge's calibration, and gives both. One that is not given stays the gauge's. */
export async function calibrateGauge(transaction, gauge, { offset = gauge.zero, scale = gauge.factor }, reason) {
  await setCalibration(transaction, gauge, { zero: offset, factor: scale }, reason);
  return { offset, scale };
}

/** A new calibration starts a step after the latest reading, unless the history is to be recomputed. */
export const changeSettings = (app, caller, { recompute, ...settings }) =>
  withOwnSensor(app, caller, async (transaction, sensor) => {
    const gauge = await gauges.byId(transaction.db, sensor.gaugeId);
    // Figures from a wrong field are not worth recomputing. Kept uplinks replace them.
    const mistake = (settings.valueField ?? sensor.valueField) === sensor.valueField ? 'mistake' : 'converted';
    const calibration = await calibrateGauge(transaction, gauge, settings, recompute ? mistake : 'instrument');
    const changed = withSettings(sensor, { ...settings, ...calibration });
    // Every kept uplink now reads differently.
    if (differ(sensor, changed, ['valueField', 'tempField'])) changed.missedSince = 0;
    return { sensor: await saveSensor(transaction, changed) };
  });
