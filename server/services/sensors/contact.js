import { numberBetween } from '../../../domain/schemas/fields.js';
import { toIso } from '../../../domain/time.js';
import { intervalsApplied } from './configure.js';

// What a message does to its sensor's row, apart from storing measurements.

const REFUSALS_KEPT = 10;
const REASON_LENGTH = 300;
const STATUS_FIELDS = { batteryPct: numberBetween(0, 100), signalDbm: numberBetween(-200, 50) };

/** Keeps the reason for the panel. `count` is of measurements, and is null where the fault lies elsewhere. */
export function noteRefusal(sensor, now, message, count = null) {
  const reason = message.length > REASON_LENGTH ? `${message.slice(0, REASON_LENGTH)}…` : message;
  sensor.refusals = [{ at: toIso(now), reason, count }, ...sensor.refusals].slice(0, REFUSALS_KEPT);
}

function noteStatus(sensor, body, now) {
  for (const name in STATUS_FIELDS) {
    if (body[name] == null) continue;
    const { data, error } = STATUS_FIELDS[name].safeParse(body[name]);
    if (error) noteRefusal(sensor, now, `${name} was ignored: ${error.issues[0].message}`);
    else sensor[name] = Math.round(data);
  }
}

/** A sensor that sends nothing usable is as good as silent, from its first such message. */
function noteSilence(sensor, { stored, duplicates, refused }, now) {
  const accepted = stored + duplicates > 0;
  if (accepted || !sensor.refusing) Object.assign(sensor, { quietSince: now, offline: false });
  if (accepted || refused.length > 0) sensor.refusing = !accepted;
}

/** Gives the config that the sensor has yet to acknowledge, if any. */
function exchangeConfig(sensor, ack, now) {
  if (!sensor.pendingConfig) return undefined;
  const { id, measureIntervalMin, transmitIntervalMin } = sensor.pendingConfig;
  if (ack === id) {
    Object.assign(sensor, intervalsApplied(sensor, sensor.pendingConfig, now));
    return undefined;
  }
  sensor.offeredIntervalMin = Math.max(sensor.offeredIntervalMin ?? 0, transmitIntervalMin);
  return { id, measureIntervalMin, transmitIntervalMin };
}

/** Records a message whose measurements had this `outcome`, and gives the reply to it. */
export function noteContact(sensor, body, outcome, now) {
  sensor.lastSeenAt = now;
  noteStatus(sensor, body, now);
  noteSilence(sensor, outcome, now);
  const [first] = outcome.refused;
  if (first) noteRefusal(sensor, now, first.error.message, outcome.refused.length);
  return { ...outcome, config: exchangeConfig(sensor, body.ack, now) };
}
