import { DAY, MINUTE, toMs } from './time.js';

/** How a sensor's messages arrive. Those with a `webhook` come through a LoRaWAN network, which sets their intervals. */
export const SENSOR_PROTOCOLS = {
  direct: { name: 'Its own key', path: '/sensor/messages' },
  chirpstack: { name: 'ChirpStack', path: '/sensor/chirpstack', webhook: true },
  'things-stack': { name: 'The Things Stack', path: '/sensor/things-stack', webhook: true },
};

export const usesWebhook = ({ protocol }) => Boolean(SENSOR_PROTOCOLS[protocol].webhook);

export const SILENT_INTERVALS = 3;
const INTERVALS_TO_ACKNOWLEDGE = 2;
const BATTERY_LIMITS = [20, 5];
export const BATTERY_REARMS_ABOVE = 30;
export const SUBSCRIPTION_NOTICE = 30 * DAY;

/** How long, and how many of, a device's uplinks wait for a gauge; and how many devices one integration lists. */
export const KEPT = { days: 30, uplinks: 5000, devices: 2000 };

/** What serials are compared by: no case, and an EUI without the spaces, dashes or colons that labels print in it. */
export function serialKeyOf(serial) {
  const key = serial.toUpperCase();
  const eui = key.length > 16 && key.replace(/[\s:-]/g, '');
  return eui && /^[\dA-F]{16}$/.test(eui) ? eui : key;
}

// Each is taken for a battery first heard at `from` volts or more.
const BATTERY_KINDS = [
  { from: 10.5, batteryFullV: 12.7, batteryEmptyV: 11.5 }, // lead-acid
  { from: 7.5, batteryFullV: 9, batteryEmptyV: 6.6 }, // six alkaline cells
  { from: 6.6, batteryFullV: 7.2, batteryEmptyV: 5.6 }, // two lithium thionyl chloride cells
  { from: 4.9, batteryFullV: 6, batteryEmptyV: 4.4 }, // four alkaline cells
  { from: 3.75, batteryFullV: 4.2, batteryEmptyV: 3.3 }, // lithium-ion
  { from: 3.3, batteryFullV: 3.6, batteryEmptyV: 2.8 }, // lithium thionyl chloride
  { from: 1.8, batteryFullV: 3, batteryEmptyV: 2.3 }, // two alkaline cells, or lithium manganese
  { from: -Infinity, batteryFullV: 1.5, batteryEmptyV: 1.1 },
];

/** The full and empty levels of the usual battery with this voltage, for use until the owner gives their own. */
export function usualBatteryLevels(volts) {
  const { batteryFullV, batteryEmptyV } = BATTERY_KINDS.find(({ from }) => volts >= from);
  return { batteryFullV, batteryEmptyV };
}

export function batteryPctOf({ batteryVolts, batteryFullV, batteryEmptyV }) {
  const share = (batteryVolts - batteryEmptyV) / (batteryFullV - batteryEmptyV);
  return Math.round(100 * Math.min(1, Math.max(0, share)));
}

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

/** A sensor that has been handed a longer transmission interval may be using it without having said so. */
const longestIntervalMin = ({ transmitIntervalMin, offeredIntervalMin }) =>
  Math.max(transmitIntervalMin, offeredIntervalMin ?? 0);

export const allowedSilenceMin = (sensor) => SILENT_INTERVALS * longestIntervalMin(sensor);

/** For how long, at its last contact, a sensor had measured nothing. */
export function idleMinutes({ lastSeenAt, lastTakenAt, installedAt }) {
  const since = Math.max(toMs(lastTakenAt) ?? 0, toMs(installedAt));
  return lastSeenAt ? Math.floor((toMs(lastSeenAt) - since) / MINUTE) : 0;
}

export const isIdle = (sensor) => idleMinutes(sensor) > allowedSilenceMin(sensor);

/** `applied`, `pending` or `not-applied`. */
export function configState(sensor, now) {
  const { pendingConfig } = sensor;
  if (!pendingConfig) return 'applied';
  const deadline = toMs(pendingConfig.requestedAt) + INTERVALS_TO_ACKNOWLEDGE * longestIntervalMin(sensor) * MINUTE;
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
  // A record stored by an earlier release has no `lastTakenAt` until the sensor's next message.
  idle: (sensor) => sensor.lastTakenAt !== undefined && isIdle(sensor) && !sensor.offline && !sensor.refusing,
  batteryLow: (sensor) => batteryStage(sensor) === 1,
  expiring: (sensor, now) => subscriptionStage(sensor, now) === 1,
  notApplied: (sensor, now) => configState(sensor, now) === 'not-applied',
  unheard: (sensor) => !sensor.lastSeenAt && !sensor.offline,
};
const PROBLEM_NAMES = Object.keys(PROBLEMS);

/** What is wrong with any of a device's channels, worst first, and a `rank` that is lower the worse it is. */
export function deviceHealth(channels, now) {
  const problems = PROBLEM_NAMES.filter((name) => channels.some((sensor) => PROBLEMS[name](sensor, now)));
  return { problems, rank: problems.length > 0 ? PROBLEM_NAMES.indexOf(problems[0]) : PROBLEM_NAMES.length };
}
