import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { configState, expectedMeasurements } from '../../../domain/sensors.js';
import { HOUR, MINUTE } from '../../../domain/time.js';
import { createSimulatedSensor } from '../../../standins/sensor.js';
import { linkTestSensor, measurement } from '../../testing/sensors.js';
import { startTestServer } from '../../testing/server.js';

let server, owner;
const configure = ({ path }, measureIntervalMin, transmitIntervalMin) =>
  owner.put(`${path}/config`, { measureIntervalMin, transmitIntervalMin });

before(async () => {
  server = await startTestServer();
  owner = await server.signUp();
});
after(() => server.close());

test('intervals keep to their limits', async () => {
  const linked = await linkTestSensor(server, owner);
  const statusOf = async (pair) => (await configure(linked, ...pair)).status;
  for (const pair of [[60, 30], [9, 60], [1441, 2000], [60, 10_081], [10.5, 60], [60]])
    assert.equal(await statusOf(pair), 400);
  for (const pair of [
    [10, 10],
    [1440, 10_080],
  ])
    assert.equal(await statusOf(pair), 200);
});

test('an edit is pending, then not applied after two transmission intervals, until it is acknowledged', async () => {
  const linked = await linkTestSensor(server, owner);
  const { sensor } = (await configure(linked, 60, 120)).body;
  assert.equal(sensor.transmitIntervalMin, 60);
  assert.equal(configState(sensor, server.now() + 119 * MINUTE), 'pending');
  assert.equal(configState(sensor, server.now() + 121 * MINUTE), 'not-applied');

  const { config } = await linked.send({});
  assert.deepEqual(config, { id: sensor.pendingConfig.id, measureIntervalMin: 60, transmitIntervalMin: 120 });
  assert.equal((await linked.send({ ack: config.id })).config, undefined);
  const applied = await owner.fresh(linked.id);
  assert.deepEqual([configState(applied, server.now()), applied.transmitIntervalMin], ['applied', 120]);
});

test('an acknowledgement of an older edit does not confirm a newer one', async () => {
  const linked = await linkTestSensor(server, owner);
  await configure(linked, 60, 120);
  const older = (await linked.send({})).config;
  await configure(linked, 30, 30);
  assert.equal((await linked.send({ ack: older.id })).config.transmitIntervalMin, 30);
  assert.equal((await owner.fresh(linked.id)).pendingConfig.transmitIntervalMin, 30);
});

test("a LoRaWAN sensor's intervals are declared, and hold at once", async () => {
  const { sensor } = (await configure(await linkTestSensor(server, owner, { protocol: 'chirpstack' }), 20, 20)).body;
  assert.deepEqual([sensor.measureIntervalMin, sensor.pendingConfig], [20, null]);
});

test('measurements received stand against those expected, across a change of interval', async () => {
  const linked = await linkTestSensor(server, owner);
  const start = server.now();
  server.skip(4 * HOUR + MINUTE);
  await configure(linked, 30, 30);
  const measurements = [-1, 1, 2, 2, 4].map((hours) => measurement(start + hours * HOUR, 1));
  await linked.send({ ack: (await linked.send({ measurements })).config.id });
  const sensor = await owner.fresh(linked.id);
  assert.deepEqual([sensor.receivedCount, expectedMeasurements(sensor, server.now())], [3, 4]);
  // The last half hour may still be in the sensor's buffer.
  assert.equal(expectedMeasurements(sensor, server.now() + 2 * HOUR), 7);
});

test('a healthy sensor that is handed a longer interval never shows it as not applied', async () => {
  const linked = await linkTestSensor(server, owner);
  const standIn = createSimulatedSensor({
    url: server.url,
    key: linked.key,
    serial: linked.serial,
    startAt: server.now(),
  });
  await configure(linked, 60, 120);
  const states = new Set();
  for (let minute = 0; minute < 200; minute += 20) {
    server.skip(20 * MINUTE);
    await standIn.runUntil(server.now());
    states.add(configState(await owner.fresh(linked.id), server.now()));
  }
  assert.deepEqual([...states], ['pending', 'applied']);
});

test('unchanged intervals are not sent, unless the sensor has been handed others', async () => {
  const linked = await linkTestSensor(server, owner);
  const pendingAfter = async (...pair) => (await configure(linked, ...pair)).body.sensor.pendingConfig;
  assert.equal(await pendingAfter(60, 60), null);
  assert.deepEqual(await pendingAfter(60, 120), await pendingAfter(60, 120));
  assert.equal(await pendingAfter(60, 60), null);
  await pendingAfter(60, 120);
  await linked.send({});
  assert.equal((await pendingAfter(60, 60)).transmitIntervalMin, 60);
});
