import { z } from 'zod';
import { parseDecimal } from '../../../domain/numbers.js';
import { number, time } from '../../../domain/schemas/fields.js';
import { serial } from '../../../domain/schemas/sensors.js';

// The webhooks of LoRaWAN networks, as sensor messages. Both write protocol buffers as JSON, which leaves out a field
// of their own that is zero or false. A decoded payload is free-form, keeps its zeros, and so lacks only what is missing.

const decoded = z.record(z.string(), z.unknown()).nullish();
const receptions = z.array(z.object({ rssi: number.optional() })).optional();

function strongest(gateways = []) {
  const levels = gateways.map(({ rssi }) => rssi).filter(Boolean);
  return levels.length > 0 ? levels.reduce((a, b) => Math.max(a, b)) : null;
}

/** A field by its name, or by a path such as `channels.0.width`. Decoders often give numbers as text. */
function numberAt(payload, field) {
  if (!field) return null;
  const found = payload[field] ?? field.split('.').reduce((part, name) => part?.[name], payload);
  const value = typeof found === 'string' ? parseDecimal(found) : found;
  return Number.isFinite(value) ? value : null;
}

function fromPayload(sensor, payload, takenAt) {
  if (!payload) return { problem: 'The uplink was not decoded. Set a payload decoder for the device on its network.' };
  const batteryPct = numberAt(payload, sensor.batteryField);
  const value = numberAt(payload, sensor.valueField);
  if (value === null) {
    const fields = Object.keys(payload).join(', ') || 'none';
    return {
      batteryPct,
      problem: `The decoded payload has no number in "${sensor.valueField}". Its fields: ${fields}`,
    };
  }
  return { batteryPct, measurements: [{ takenAt, value, tempC: numberAt(payload, sensor.tempField) }] };
}

// ChirpStack names the event in the address, and reports the battery in an event of its own.
const CHIRPSTACK_EVENTS = {
  up: (sensor, { time, fPort, data, object, rxInfo }) => ({
    signalDbm: strongest(rxInfo),
    // An uplink with no port and no data carries only network commands.
    ...((object || fPort || data) && fromPayload(sensor, object, time)),
  }),
  status(sensor, { batteryLevel = 0, batteryLevelUnavailable, externalPowerSource }) {
    const known = !batteryLevelUnavailable && !externalPowerSource && !sensor.batteryField;
    return { batteryPct: known ? batteryLevel : null };
  },
  log: (sensor, { description = '' }) => ({ note: `ChirpStack could not decode an uplink: ${description}` }),
};

export const chirpstack = {
  summary: "Events of ChirpStack v4's HTTP integration, as JSON",
  schema: z.object({
    deviceInfo: z.object({ devEui: serial }, 'Required: is this a ChirpStack v4 event?'),
    time: time.optional(),
    fPort: number.optional(),
    data: z.string().optional(),
    object: decoded,
    rxInfo: receptions,
    batteryLevel: number.optional(),
    batteryLevelUnavailable: z.boolean().optional(),
    externalPowerSource: z.boolean().optional(),
    code: z.unknown().optional(),
    description: z.string().optional(),
  }),
  read(body, { event = 'up' }) {
    const wanted = Object.hasOwn(CHIRPSTACK_EVENTS, event) && (event !== 'log' || body.code === 'UPLINK_CODEC');
    return wanted && { serial: body.deviceInfo.devEui, bodyFor: (sensor) => CHIRPSTACK_EVENTS[event](sensor, body) };
  },
};

function fromThingsStack(sensor, { uplink_message: uplink, received_at: receivedAt }) {
  const hasPayload = uplink.decoded_payload || uplink.f_port || uplink.frm_payload;
  const body = hasPayload ? fromPayload(sensor, uplink.decoded_payload, uplink.received_at ?? receivedAt) : {};
  const reported = uplink.last_battery_percentage;
  if (reported && !sensor.batteryField) body.batteryPct = reported.value ?? 0;
  return { ...body, signalDbm: strongest(uplink.rx_metadata) };
}

export const thingsStack = {
  summary: 'Uplink messages of a webhook of The Things Stack v3, as JSON',
  schema: z.object({
    end_device_ids: z.object(
      { device_id: serial, dev_eui: serial.optional() },
      'Required: is this a message of The Things Stack v3?',
    ),
    received_at: time.optional(),
    uplink_message: z
      .object({
        received_at: time.optional(),
        f_port: number.optional(),
        frm_payload: z.string().optional(),
        decoded_payload: decoded,
        rx_metadata: receptions,
        last_battery_percentage: z.object({ value: number.nullish() }).optional(),
      })
      .optional(),
  }),
  read(body) {
    // A device activated by personalisation may have no EUI.
    const { dev_eui: eui, device_id: name } = body.end_device_ids;
    return body.uplink_message && { serial: eui ?? name, bodyFor: (sensor) => fromThingsStack(sensor, body) };
  },
};
