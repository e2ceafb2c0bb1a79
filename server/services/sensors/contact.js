import { numberBetween } from '../../../domain/schemas/fields.js';
import { batteryUnitOf } from '../../../domain/sensorFields.js';
import { toIso } from '../../../domain/time.js';
import { batteryInVolts, intervalsApplied } from './configure.js';
import { figuresAt } from './fields.js';
import { isLongIdle } from './health.js';

// What a message does to the row of each of its channels, apart from storing measurements.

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

/** A battery field outranks the network's own figure. */
export function noteUplinkStatus(sensor, { figures, batteryPct, signalDbm, note }, now) {
  if (note) noteRefusal(sensor, now, note);
  noteStatus(sensor, { signalDbm, batteryPct: sensor.batteryField ? null : batteryPct }, now);
  const [battery] = figuresAt(figures, sensor.batteryField).sort((a, b) => b.takenAt - a.takenAt);
  if (!battery) return;
  const unit = batteryUnitOf(battery, sensor.batteryUnit ?? (sensor.batteryFullV ? 'V' : undefined));
  sensor.batteryUnit = unit ?? null;
  const volts = { V: battery.value, mV: battery.value / 1000 }[unit];
  if (volts === undefined)
    noteStatus(Object.assign(sensor, { batteryVolts: null }), { batteryPct: battery.value }, now);
  // A device that has just transmitted is not at 0 V: it is on mains, or did not measure.
  else if (volts > 0) Object.assign(sensor, batteryInVolts(sensor, volts));
}

/** A sensor that sends nothing usable is as good as silent, from its first such message. */
function noteSilence(sensor, { taken, refused }, now) {
  const accepted = taken.length > 0;
  // After a long silence, mere contact neither ends its alert nor raises a second.
  if (sensor.offline && isLongIdle(sensor)) sensor.idle = true;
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

/** Records a message on the channel of a delivery, and gives any config for the reply. */
export function noteContact(delivery, { body, uplink }, now) {
  const { sensor, refused } = delivery;
  sensor.lastSeenAt = now;
  if (uplink) noteUplinkStatus(sensor, uplink, now);
  else noteStatus(sensor, body, now);
  noteSilence(sensor, delivery, now);
  if (refused.length > 0) {
    noteRefusal(sensor, now, refused[0].error.message, refused.length);
    sensor.missedSince ??= now;
  }
  return exchangeConfig(sensor, body?.ack, now);
}
