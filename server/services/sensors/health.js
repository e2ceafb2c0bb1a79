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
  return {
    kind: 'battery',
    code: stage === 1 ? 'battery_low' : 'battery_empty',
    params: { serial },
    value: batteryPct,
  };
}

function checkSubscription(sensor, now) {
  const stage = subscriptionStage(sensor, now);
  if (stage <= sensor.subscriptionAlerted) return null;
  sensor.subscriptionAlerted = stage;
  const params = { serial: sensor.serial, date: sensor.subscriptionEnd.slice(0, 10) };
  return { kind: 'subscription', code: stage === 1 ? 'subscription_ending' : 'subscription_ended', params };
}

function checkSilence(sensor, now) {
  if (sensor.offline || now < silentAt(sensor)) return null;
  sensor.offline = true;
  const params = { serial: sensor.serial, minutes: allowedSilenceMin(sensor) };
  return { kind: 'offline', code: sensor.refusing ? 'sensor_refused' : 'sensor_silent', params };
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
