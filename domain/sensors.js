import { tidy } from './numbers.js';
import { DAY, MINUTE, toMs } from './time.js';

/** How a sensor's messages arrive. Those with a `webhook` come through a LoRaWAN network, which sets their intervals. */
export const SENSOR_PROTOCOLS = {
  direct: { name: 'Its own key, or the sensor network', path: '/sensor/messages' },
  chirpstack: { name: 'ChirpStack', path: '/sensor/chirpstack', webhook: true },
  'things-stack': { name: 'The Things Stack', path: '/sensor/things-stack', webhook: true },
};

export const usesWebhook = ({ protocol }) => Boolean(SENSOR_PROTOCOLS[protocol].webhook);

export const SILENT_INTERVALS = 3;
const INTERVALS_TO_ACKNOWLEDGE = 2;
const BATTERY_LIMITS = [20, 5];
export const BATTERY_REARMS_ABOVE = 30;
const SUBSCRIPTION_NOTICE = 30 * DAY;

export const calibrate = ({ offset, scale }, value) => tidy((value - offset) * scale);

/** 0 for a good or unknown battery, 1 for a low one, 2 for one that is nearly empty. */
export const batteryStage = ({ batteryPct }) =>
  batteryPct == null ? 0 : BATTERY_LIMITS.filter((limit) => batteryPct <= limit).length;

/** When a subscription's notice begins, and when its last day does. */
export function subscriptionMilestones({ subscriptionEnd }) {
  if (!subscriptionEnd) return [];
  const lastDay = Math.floor(toMs(subscriptionEnd) / DAY) * DAY;
  return [lastDay - SUBSCRIPTION_NOTICE, lastDay];
}

/** 0 for a subscription with time left or none at all, 1 in its last 30 days, 2 from the day it expires. */
export const subscriptionStage = (sensor, now) => subscriptionMilestones(sensor).filter((at) => at <= now).length;

/** `applied`, `pending` or `not-applied`. */
export function configState({ pendingConfig, transmitIntervalMin }, now) {
  if (!pendingConfig) return 'applied';
  const deadline = toMs(pendingConfig.requestedAt) + INTERVALS_TO_ACKNOWLEDGE * transmitIntervalMin * MINUTE;
  return now > deadline ? 'not-applied' : 'pending';
}

/** How many measurements were due from installation until `time`. `expected` is that figure at the last change of pace. */
export const measurementsDue = ({ expected, measureIntervalMin }, time) =>
  expected.count + (time - toMs(expected.at)) / (measureIntervalMin * MINUTE);

/** As `measurementsDue`, without those that a healthy sensor may still hold for its next transmission. */
export function expectedMeasurements(sensor, now) {
  const sentUntil = Math.max(now - sensor.transmitIntervalMin * MINUTE, toMs(sensor.lastSeenAt) ?? 0);
  return Math.max(0, Math.floor(measurementsDue(sensor, sentUntil)));
}

// Worst first.
const PROBLEMS = {
  refused: (sensor) => sensor.offline && sensor.refusing,
  offline: (sensor) => sensor.offline && !sensor.refusing,
  expired: (sensor, now) => subscriptionStage(sensor, now) === 2,
  batteryEmpty: (sensor) => batteryStage(sensor) === 2,
  refusing: (sensor) => sensor.refusing && !sensor.offline,
  batteryLow: (sensor) => batteryStage(sensor) === 1,
  expiring: (sensor, now) => subscriptionStage(sensor, now) === 1,
  notApplied: (sensor, now) => configState(sensor, now) === 'not-applied',
  unheard: (sensor) => !sensor.lastSeenAt && !sensor.offline,
};
const PROBLEM_NAMES = Object.keys(PROBLEMS);

/** What is wrong with a sensor, worst first, and a `rank` that is lower the worse it is. */
export function sensorHealth(sensor, now) {
  const problems = PROBLEM_NAMES.filter((name) => PROBLEMS[name](sensor, now));
  return { problems, rank: problems.length > 0 ? PROBLEM_NAMES.indexOf(problems[0]) : PROBLEM_NAMES.length };
}
