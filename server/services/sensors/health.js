import {
  BATTERY_REARMS_ABOVE,
  batteryStage,
  SILENT_INTERVALS,
  subscriptionMilestones,
  subscriptionStage,
} from '../../../domain/sensors.js';
import { MINUTE } from '../../../domain/time.js';
import { raiseAlerts } from '../alerts/raise.js';

const allowedSilenceMin = ({ transmitIntervalMin, offeredIntervalMin }) =>
  SILENT_INTERVALS * Math.max(transmitIntervalMin, offeredIntervalMin ?? 0);

const silentAt = (sensor) => sensor.quietSince + allowedSilenceMin(sensor) * MINUTE;

const inWords = (minutes) => (minutes < 120 ? `${minutes} minutes` : `${Math.floor(minutes / 60)} hours`);

/** The next time at which the passing of time alone can raise an alert, or null. */
export function nextCheck(sensor) {
  const times = subscriptionMilestones(sensor).slice(sensor.subscriptionAlerted);
  if (!sensor.offline) times.push(silentAt(sensor));
  return times.length > 0 ? Math.min(...times) : null;
}

// Each check notes on the sensor what it has reported, and gives an alert if one is due.

export function checkBattery(sensor) {
  const { batteryPct, serial } = sensor;
  if (batteryPct > BATTERY_REARMS_ABOVE) sensor.batteryAlerted = 0;
  const stage = batteryStage(sensor);
  if (stage <= sensor.batteryAlerted) return null;
  sensor.batteryAlerted = stage;
  const state = stage === 1 ? 'low' : 'nearly empty';
  return { kind: 'battery', value: batteryPct, message: `The battery of sensor ${serial} is ${state}: ${batteryPct}%` };
}

function checkSubscription(sensor, now) {
  const stage = subscriptionStage(sensor, now);
  if (stage <= sensor.subscriptionAlerted) return null;
  sensor.subscriptionAlerted = stage;
  const ending = `${stage === 1 ? 'ends on' : 'has reached its end,'} ${sensor.subscriptionEnd.slice(0, 10)}`;
  return { kind: 'subscription', value: null, message: `The subscription of sensor ${sensor.serial} ${ending}` };
}

function checkSilence(sensor, now) {
  if (sensor.offline || now < silentAt(sensor)) return null;
  sensor.offline = true;
  const problem = sensor.refusing ? 'has sent only measurements that were refused' : 'has been silent';
  const message = `Sensor ${sensor.serial} ${problem} for ${inWords(allowedSilenceMin(sensor))}`;
  return { kind: 'offline', value: null, message };
}

/** Raises the alerts that time has made due for each `{sensor, gauge}`. The caller saves the sensors. */
export async function checkTimedHealth(transaction, linked) {
  const alerts = linked.flatMap(({ sensor, gauge }) => {
    const due = [checkSubscription(sensor, transaction.now), checkSilence(sensor, transaction.now)].filter(Boolean);
    sensor.checkAt = nextCheck(sensor);
    return due.map((alert) => ({ gauge, ...alert }));
  });
  await raiseAlerts(transaction, alerts);
}
