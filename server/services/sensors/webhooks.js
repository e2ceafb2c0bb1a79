import { z } from 'zod';
import { number, text } from '../../../domain/schemas/fields.js';
import { serial } from '../../../domain/schemas/sensors.js';
import { timeOf } from './measurements.js';
import { figuresIn } from './payload.js';

// The webhooks of LoRaWAN networks. `read` gives `{serial, uplink}`, where an uplink has `name`, `figures`,
// `gatewayTime` and `networkTimes`, and may have `signalDbm`, the network's own `batteryPct`, a `problem` that cost its
// measurements, or a `note`.
//
// Both networks write protocol buffers as JSON, which leaves out a field of their own that is zero or false. A decoded
// payload is free-form, keeps its zeros, and so lacks only what is missing.

const NOT_DECODED = 'The uplink was not decoded. Set a payload decoder for the device on its network.';

const decoded = z.record(z.string(), z.unknown()).nullish();
// A wrong clock or an odd name must not cost the measurement, so these are checked where they are used.
const anyTime = z.unknown().optional().describe('ISO 8601');
const nameOf = (given) => text(120).safeParse(given).data ?? null;

function strongest(gateways = []) {
  const levels = gateways.map(({ rssi }) => rssi).filter(Boolean);
  return levels.length > 0 ? levels.reduce((a, b) => Math.max(a, b)) : null;
}

/** An uplink with no port and no data carries only network commands. */
const contentOf = (payload, hasData) => ({
  figures: figuresIn(payload),
  problem: hasData && !payload ? NOT_DECODED : null,
});

// ChirpStack names the event in the address, and reports the battery in an event of its own.
const CHIRPSTACK_EVENTS = {
  up: ({ time, fPort, data, object, rxInfo = [] }) => ({
    ...contentOf(object, fPort || data),
    signalDbm: strongest(rxInfo),
    // The event's time is a gateway's, if any gave one.
    gatewayTime: timeOf(time),
    networkTimes: rxInfo.map(({ nsTime }) => timeOf(nsTime)),
  }),
  status: ({ batteryLevel = 0, batteryLevelUnavailable, externalPowerSource }) => ({
    batteryPct: batteryLevelUnavailable || externalPowerSource ? null : batteryLevel,
  }),
  log: ({ description = '' }) => ({ note: `ChirpStack could not decode an uplink: ${description.slice(0, 200)}` }),
};

export const chirpstack = {
  summary: "Events of ChirpStack v4's HTTP integration, as JSON",
  schema: z.object({
    deviceInfo: z.object(
      { devEui: serial, deviceName: z.unknown().optional() },
      'Required: is this a ChirpStack v4 event?',
    ),
    time: anyTime,
    fCnt: number.optional(),
    fPort: number.optional(),
    data: z.string().optional(),
    object: decoded,
    rxInfo: z.array(z.object({ rssi: number.optional(), nsTime: anyTime })).optional(),
    batteryLevel: number.optional(),
    batteryLevelUnavailable: z.boolean().optional(),
    externalPowerSource: z.boolean().optional(),
    code: z.unknown().optional(),
    description: z.string().optional(),
  }),
  read(body, { event = 'up' }) {
    if (!Object.hasOwn(CHIRPSTACK_EVENTS, event) || (event === 'log' && body.code !== 'UPLINK_CODEC')) return null;
    const { devEui, deviceName } = body.deviceInfo;
    const blank = { name: nameOf(deviceName), frame: body.fCnt, figures: [], networkTimes: [] };
    return { serial: devEui, uplink: { ...blank, ...CHIRPSTACK_EVENTS[event](body) } };
  },
};

export const thingsStack = {
  summary: 'Uplink messages of a webhook of The Things Stack v3, as JSON',
  schema: z.object({
    end_device_ids: z.object(
      { device_id: serial, dev_eui: serial.optional() },
      'Required: is this a message of The Things Stack v3?',
    ),
    received_at: anyTime,
    uplink_message: z
      .object({
        received_at: anyTime,
        f_cnt: number.optional(),
        f_port: number.optional(),
        frm_payload: z.string().optional(),
        decoded_payload: decoded,
        rx_metadata: z.array(z.object({ rssi: number.optional() })).optional(),
        last_battery_percentage: z.object({ value: number.nullish() }).optional(),
      })
      .optional(),
  }),
  read({ end_device_ids: ids, received_at: receivedAt, uplink_message: message }) {
    if (!message) return null;
    const battery = message.last_battery_percentage;
    const uplink = {
      name: ids.device_id,
      frame: message.f_cnt,
      ...contentOf(message.decoded_payload, message.f_port || message.frm_payload),
      signalDbm: strongest(message.rx_metadata),
      batteryPct: battery ? (battery.value ?? 0) : null,
      // Its network server's, and then its application server's.
      networkTimes: [message.received_at, receivedAt].map(timeOf),
    };
    // A device activated by personalisation may have no EUI.
    return { serial: ids.dev_eui ?? ids.device_id, uplink };
  },
};
