import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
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
