import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { DAY } from '../../domain/time.js';
import { acquire, release } from '../data/writeLock.js';
import { Refusal } from '../errors.js';
import { POSTGRES_URL } from '../testing/databases.js';
import { linkTestSensor, measurement } from '../testing/sensors.js';
import { startTestServer } from '../testing/server.js';

const noLock = POSTGRES_URL && 'Only SQLite needs the write lock';

let server, owner, gauge;
before(async () => {
  server = await startTestServer();
  owner = await server.signUp();
  gauge = await owner.createGauge();
});
after(() => server.close());

const newReadings = (length) =>
  Array.from({ length }, () => owner.change('reading', randomUUID(), { gaugeId: gauge.id, value: 1, tempC: 20 }));

const push = (userId, changes) =>
  server.app.writer.run('pushAndPull', userId, { protocol: 2, limit: 0, deviceId: owner.deviceId, changes });

test('the request thread opens no transaction for a push, a sensor message or the due work after them', async (t) => {
  const sensor = await linkTestSensor(server, owner);
  await server.runJobs();
  const { mock } = t.mock.method(server.app.db, 'transaction');
  await owner.sync(newReadings(1000));
  assert.equal((await sensor.send({ measurements: [measurement(Date.now(), 1)] })).stored, 1);
  await server.advance(3000);
  assert.equal((await owner.fresh(gauge.id)).verdict, 'too-early');
  assert.equal(mock.callCount(), 0);
});

test('while one thread writes, reads are answered and writes of both threads wait', { skip: noLock }, async () => {
  const { writeLock } = server.app.config;
  await acquire(writeLock);
  let finished = 0;
  const writes = [owner.another().createReading(gauge), owner.post(`/sites/${gauge.siteId}/links`, { kind: 'view' })];
  for (const write of writes) write.then(() => finished++);
  for (let count = 0; count < 10; count++) assert.equal((await owner.get(`/gauges/${gauge.id}/readings`)).status, 200);
  assert.equal(finished, 0);

  release(writeLock);
  const [reading, link] = await Promise.all(writes);
  assert.ok((await owner.fresh(reading.id)) && (await owner.fresh(link.body.id)));
});

test('a refusal and a fault come back from the writer as they were thrown, and it goes on', async () => {
  const isUnauthorized = (error) => error instanceof Refusal && error.status === 401 && error.code === 'unauthorized';
  await assert.rejects(push(randomUUID(), newReadings(1)), isUnauthorized);
  await assert.rejects(push(owner.user.id, null), { name: 'TypeError', stack: /synchronise\.js/ });
  assert.equal((await owner.createReading(gauge, { value: 2 })).value, 2);
});

test('the deepest JSON that is let in reaches the writer, and a deeper one is refused', async () => {
  const send = (depth) => {
    const [change] = newReadings(1);
    change.fields.comment = JSON.parse(`${'{"a":'.repeat(depth)}1${'}'.repeat(depth)}`);
    return owner.post('/sync', { deviceId: owner.deviceId, limit: 0, changes: [change] });
  };
  assert.equal((await send(596)).body.results[0].status, 'refused');
  assert.equal((await send(597)).status, 413);
});

test("the writer keeps the request thread's time", async () => {
  server.skip(3 * DAY);
  const { takenAt } = await owner.createReading(gauge);
  assert.ok(Date.parse(takenAt) > Date.now() + 2 * DAY);
});
