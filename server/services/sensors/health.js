import { distinct, groupBy } from '../../../domain/collections.js';
import {
  allowedSilenceMin,
  BATTERY_REARMS_ABOVE,
  batteryStage,
  idleMinutes,
  isIdle,
  subscriptionMilestones,
  subscriptionStage,
} from '../../../domain/sensors.js';
import { DAY, HOUR, MINUTE } from '../../../domain/time.js';
import { alerts, sensorAlertsInForce } from '../../data/alerts.js';
import { queueMail } from '../alerts/outbox.js';
import { raiseAlerts } from '../alerts/raise.js';
import { sitesOf } from './places.js';

const silentAt = (sensor) => sensor.quietSince + allowedSilenceMin(sensor) * MINUTE;

/** The next time at which the passing of time alone can raise an alert, or null. */
export function nextCheck(sensor) {
  const times = subscriptionMilestones(sensor).slice(sensor.subscriptionAlerted);
  if (!sensor.offline) times.push(silentAt(sensor));
  return times.length > 0 ? Math.min(...times) : null;
}

// Each check notes on the sensor what it has reported, and gives an alert if one is due.

function checkBattery(sensor) {
  const { batteryPct, serial } = sensor;
  if (batteryPct === null || batteryPct > BATTERY_REARMS_ABOVE) sensor.batteryAlerted = 0;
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

/** The panel says so sooner. An alert waits a day, since a sensor may be switched on well before it is fitted. */
export const isLongIdle = (sensor) => isIdle(sensor) && idleMinutes(sensor) * MINUTE >= DAY;

function checkIdle(sensor) {
  const wasIdle = sensor.idle;
  sensor.idle = isLongIdle(sensor) && (wasIdle || !sensor.refusing);
  if (wasIdle || !sensor.idle) return null;
  return { kind: 'offline', code: 'sensor_idle', params: { serial: sensor.serial, minutes: idleMinutes(sensor) } };
}

const isWatched = (gauge) => gauge?.deletedAt === null && gauge.status === 'active';

/** A device has one alert of a kind, on the first of its gauges to have the trouble. */
function check(channels, gaugesById, checks, now) {
  const due = [];
  const watched = channels.filter(({ gaugeId }) => isWatched(gaugesById.get(gaugeId)));
  for (const sensor of watched) {
    for (const run of checks) {
      const alert = run(sensor, now);
      if (alert && !due.some(({ kind }) => kind === alert.kind))
        due.push({ gauge: gaugesById.get(sensor.gaugeId), ...alert });
    }
  }
  if (watched.length > 0 && watched.length < channels.length) {
    const [{ batteryAlerted, subscriptionAlerted }] = watched;
    for (const sensor of channels) Object.assign(sensor, { batteryAlerted, subscriptionAlerted });
  }
  return due;
}

const CONTACT_CHECKS = [checkBattery, checkIdle];

/** The alerts that a message has made due for a device. */
export const checkOnContact = (channels, gaugesById) => check(channels, gaugesById, CONTACT_CHECKS);

/** The alerts that time or a change of settings has made due for a device. Notes when to look again. */
export function checkOnTime(channels, gaugesById, now) {
  const due = check(channels, gaugesById, [checkBattery, checkSubscription, checkSilence], now);
  for (const sensor of channels) {
    if (isWatched(gaugesById.get(sensor.gaugeId))) sensor.checkAt = nextCheck(sensor);
    // Nobody wants alerts about a deleted or archived gauge, but it may be brought back.
    else Object.assign(sensor, { quietSince: now + HOUR, checkAt: now + HOUR });
  }
  return due;
}

const TROUBLES = {
  offline: (sensor) => sensor.offline || sensor.idle,
  battery: (sensor) => sensor.batteryAlerted > 0,
  subscription: (sensor) => sensor.subscriptionAlerted > 0,
};

/** Each kind of trouble that a channel had `before`, and that no channel of its device has `after`. */
function troublesOver(before, after) {
  const had = Object.keys(TROUBLES).flatMap((kind) =>
    before.filter(TROUBLES[kind]).map((sensor) => ({ kind, sensor })),
  );
  if (had.length === 0) return [];
  const devices = groupBy(after, ({ deviceId }) => deviceId);
  return had.filter(({ kind, sensor }) => !devices.get(sensor.deviceId)?.some(TROUBLES[kind]));
}

const isAbout = (alert, { kind, sensor }) =>
  alert.kind === kind &&
  (alert.params?.serial ?? sensor.serial) === sensor.serial &&
  [sensor, ...sensor.formerPlaces].some(({ gaugeId }) => gaugeId === alert.gaugeId);

/**
 * Raises the alerts that are `due`, and ends those whose trouble the channels had `before` and no longer have `after`.
 * One that was `mended` is mailed as such. That is false where the sensor was only taken off its gauge.
 */
export async function reportHealth(transaction, due, { before = [], after = [], mended = true } = {}) {
  const over = troublesOver(before, after);
  if (over.length > 0) {
    const inForce = await sensorAlertsInForce(transaction.db, distinct(over, 'sensor').flatMap(sitesOf));
    const ended = inForce
      .filter((alert) => over.some((trouble) => isAbout(alert, trouble)))
      .map((alert) => ({ ...alert, endedAt: transaction.now, params: { ...alert.params, mended } }));
    await transaction.save(alerts, ended);
    const notices = mended ? ended.map((alert) => ({ alert, emails: [] })) : [];
    if (notices.length > 0) await queueMail(transaction, notices);
  }
  await raiseAlerts(transaction, due);
}
