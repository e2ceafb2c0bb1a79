import { datesIn } from '../../domain/dates.js';
import { KEPT, SENSOR_PROTOCOLS, SILENT_INTERVALS } from '../../domain/sensors.js';
import { toIso } from '../../domain/time.js';
import { formatAgo, plural } from './format.js';

const problem = (tone, icon, label, advice) => ({ tone, icon, label, advice });
const REFUSAL_ADVICE = `The reasons are under Refused messages. They are kept for ${KEPT.days} days, and offered again once the field or calibration is right.`;

/** For each problem of domain/sensors.js, its chip and what to do about it. */
export const SENSOR_PROBLEMS = {
  noGauge: problem(
    'danger',
    'unlink',
    'Gauge deleted',
    'Nothing is recorded. Restore the gauge, or reassign the sensor.',
  ),
  archived: problem(
    'neutral',
    'archive',
    'Gauge archived',
    'Measurements are still stored, but its health raises no alert.',
  ),
  refused: problem('danger', 'close-circle', 'All measurements refused', REFUSAL_ADVICE),
  offline: problem(
    'danger',
    'cloud-offline',
    'Offline',
    `Nothing has arrived for ${SILENT_INTERVALS} transmission intervals. Check its battery and its reception.`,
  ),
  expired: problem(
    'danger',
    'calendar',
    'Subscription expired',
    'Renew it, or the network will stop carrying its messages.',
  ),
  batteryEmpty: problem('danger', 'battery-dead', 'Battery nearly empty', 'Replace it now.'),
  refusing: problem('warning', 'close-circle', 'Last measurements refused', REFUSAL_ADVICE),
  idle: problem(
    'warning',
    'help-circle',
    'No measurements',
    'It makes contact, but sends no measurement. Check its probe and its cable.',
  ),
  batteryLow: problem('warning', 'battery-half', 'Battery low', 'Bring a new one on your next visit.'),
  expiring: problem('warning', 'calendar', 'Subscription ends soon', 'Renew it to keep measurements coming.'),
  notApplied: problem(
    'warning',
    'timer',
    'Intervals not applied',
    'The sensor has not acknowledged them. They are sent again each time it reports.',
  ),
  unheard: problem('accent', 'hourglass', 'Waiting for its first message', 'It appears here as soon as it arrives.'),
};

export function formatInterval(minutes) {
  if (minutes % 1440 === 0) return plural(minutes / 1440, 'day');
  return minutes % 60 === 0 ? `${minutes / 60} h` : `${minutes} min`;
}

export const formatContact = ({ lastSeenAt }, now) => (lastSeenAt ? formatAgo(lastSeenAt, now) : 'Never');

export function formatBattery({ batteryPct, batteryVolts }) {
  if (batteryPct == null) return 'Not reported';
  return batteryVolts == null ? `${batteryPct}%` : `${batteryPct}% · ${batteryVolts.toFixed(2)} V`;
}

/** A decoded field's value, as the device gave it but for needless decimals. */
export function formatField({ value, unit }) {
  const figure = String(Number.isInteger(value) ? value : Number(value.toPrecision(5))).replace('-', '−');
  return unit ? `${figure}${['°', '%'].includes(unit) ? '' : ' '}${unit}` : figure;
}

const RESETTLING = {
  rejected: 'taken between removal and installation will no longer be charted or judged',
  moved: 'will go to the other gauge',
  restored: 'will be charted and judged again',
};

/** What a move does to stored measurements, from the counts of each channel. Empty if nothing. */
export const describeResettling = (counts) =>
  Object.entries(RESETTLING)
    .map(([name, effect]) => [counts.reduce((sum, one) => sum + one[name], 0), effect])
    .flatMap(([count, effect]) => (count > 0 ? `${plural(count, 'measurement')} ${effect}.` : []))
    .join(' ');

export const formatSignal = ({ signalDbm }) =>
  signalDbm == null ? 'Not reported' : `${signalDbm} dBm`.replace('-', '−');

// A subscription ends on a calendar day, which must not shift with the device's zone.
export const formatSubscriptionEnd = datesIn('UTC').formatDate;

const forShell = (text) => `'${text.replaceAll("'", "'\\''")}'`;

export const messageAddress = (server, { protocol }) => server + SENSOR_PROTOCOLS[protocol].path;

/** A call to try a key with. It holds no measurement, because a made-up one would become the gauge's baseline. */
export const exampleCall = (server, sensor, key) =>
  [
    `curl ${forShell(messageAddress(server, sensor))}`,
    `-H 'Authorization: Bearer ${key}'`,
    "-H 'Content-Type: application/json'",
    `-d ${forShell(JSON.stringify({ serial: sensor.serial, measurements: [] }))}`,
  ].join(' \\\n  ');

/** A whole message, with a field for each of the device's channels. */
export function exampleMessage({ serial, installedAt }, valueFields) {
  const takenAt = toIso(Date.parse(installedAt)).replace(/\.\d+/, '');
  const values = Object.fromEntries(valueFields.map((name) => [name, 0.52]));
  const measurements = [{ takenAt, ...values, tempC: 14.1, humidityPct: 71 }];
  return JSON.stringify({ serial, batteryPct: 80, signalDbm: -97, ack: null, measurements }, null, 2);
}
