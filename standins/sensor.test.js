import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR } from '../domain/time.js';
import { alertsOn, linkTestSensor } from '../server/testing/sensors.js';
import { startTestServer } from '../server/testing/server.js';
import { createSimulatedSensor } from './sensor.js';

const server = await startTestServer();
after(() => server.close());

test('a simulated sensor lives a life: it obeys, goes silent, outlasts an outage, repeats itself and runs flat', async () => {
  const owner = await server.signUp();
  const { key, serial, gauge, id, path } = await linkTestSensor(server, owner);
  const sensor = createSimulatedSensor({ url: server.url, key, serial, startAt: server.now(), repeats: true });
  async function passHours(hours) {
    for (let hour = 0; hour < hours; hour++) {
      await server.advance(HOUR);
      await sensor.runUntil(server.now());
    }
    return (await owner.fresh(gauge.id)).readingCount;
  }

  await owner.put(`${path}/config`, { measureIntervalMin: 30, transmitIntervalMin: 60 });
  assert.equal(await passHours(2), 3);
  assert.deepEqual([owner.records.get(id).pendingConfig, owner.records.get(id).measureIntervalMin], [null, 30]);

  sensor.silent = true;
  assert.equal(await passHours(4), 3);
  sensor.silent = false;
  await server.restart({ whileDown: () => sensor.transmit() });
  assert.ok(sensor.lastError);
  assert.equal(await passHours(1), 13);

  Object.assign(sensor, { batteryPct: 36, drainPerMessage: 18 });
  assert.equal(await passHours(6), 17);
  assert.deepEqual(
    (await alertsOn(owner, gauge)).map(({ kind }) => kind),
    ['offline', 'battery', 'battery', 'offline'],
  );
});
