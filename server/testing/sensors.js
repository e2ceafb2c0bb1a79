import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { toIso } from '../../domain/time.js';
import { createCaller } from './client.js';

export const measurement = (takenAt, value, fields) => ({ takenAt: toIso(takenAt), value, ...fields });

export const newSerial = () => `R1-${randomUUID().slice(0, 8)}`;

/**
 * Links a sensor to `gauge`, or to a new connected one. `post(body)` sends a message as the sensor and gives the
 * response, and `send(body)` gives the reply to one that must be accepted.
 */
export async function linkTestSensor(server, owner, { gauge: given, serial = newSerial(), ...fields } = {}) {
  const gauge = given ?? (await owner.createGauge({ kind: 'connected', model: 'R1' }));
  const { status, body } = await owner.post('/sensors', { serial, gaugeId: gauge.id, ...fields });
  assert.equal(status, 200, JSON.stringify(body));
  const caller = createCaller(server.url, body.key);
  const post = (message) => caller.post('/sensor/messages', { serial, ...message });
  async function send(message) {
    const response = await post(message);
    assert.equal(response.status, 200, JSON.stringify(response.body));
    return response.body;
  }
  return { ...body, id: body.sensor.id, path: `/sensors/${body.sensor.id}`, serial, gauge, caller, post, send };
}

export const newEui = () => randomBytes(8).toString('hex').toUpperCase();

/**
 * An uplink as each network posts it, after ChirpStack's integration.proto and The Things Stack's messages.proto. `at` is
 * the network's time, and `gatewayAt` the gateway's.
 */
export const UPLINKS = {
  chirpstack: (eui, payload, { at, gatewayAt = at, name = 'north' }) => ({
    deduplicationId: randomUUID(),
    time: toIso(gatewayAt),
    deviceInfo: { applicationName: 'Cracks', deviceName: name, devEui: eui.toLowerCase() },
    ...{ fPort: 1, data: 'qg==', object: payload },
    rxInfo: [-112, -97].map((rssi) => ({ rssi, gwTime: toIso(gatewayAt), nsTime: toIso(at) ?? undefined })),
  }),
  'things-stack': (eui, payload, { at, gatewayAt = at, name = 'north' }) => ({
    end_device_ids: { device_id: name, application_ids: { application_id: 'cracks' }, dev_eui: eui },
    received_at: toIso(at + 200),
    uplink_message: {
      ...{ f_port: 1, frm_payload: 'qg==', decoded_payload: payload, received_at: toIso(at) },
      rx_metadata: [-112, -97].map((rssi) => ({ rssi, time: toIso(gatewayAt) })),
    },
  }),
};

export async function addIntegration(owner, fields) {
  const { status, body } = await owner.post('/integrations', { protocol: 'chirpstack', name: 'Bridges', ...fields });
  assert.equal(status, 200, JSON.stringify(body));
  return body;
}

/** Gives `uplink(eui, payload, options)`, which posts as a network with this key, and gives the reply of its 200. */
export function webhookOf(server, { protocol, key }) {
  return async (eui, payload, options) => {
    const uplink = UPLINKS[protocol](eui, payload, { at: server.now(), ...options });
    const { status, body } = await createCaller(server.url, key).post(`/sensor/${protocol}?event=up`, uplink);
    assert.equal(status, 200, JSON.stringify(body));
    return body;
  };
}

/** All of a gauge's readings, oldest first. */
export async function allReadings(device, gauge) {
  const readings = [];
  for (let after = ''; after !== null;) {
    const { body } = await device.get(`/gauges/${gauge.id}/readings?limit=1000${after && `&after=${after}`}`);
    readings.push(...body.readings);
    after = body.next;
  }
  return readings.reverse();
}

/** The alerts of a gauge, oldest first, optionally of one kind. */
export async function alertsOn(device, gauge, kind) {
  await device.sync();
  return device
    .all('alert')
    .filter((alert) => alert.gaugeId === gauge.id && (!kind || alert.kind === kind))
    .sort((a, b) => a.createdAt.localeCompare(b.createdAt));
}
