import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { randomUUID } from 'node:crypto';
import { SAMPLE_GAUGE } from '../../../domain/fixtures/samples.js';
import { listenToEvents } from '../../testing/events.js';
import { eventually } from '../../testing/process.js';
import { startTestServer } from '../../testing/server.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

const newReadings = (device, gauge, count) =>
  Array.from({ length: count }, () => device.change('reading', randomUUID(), { gaugeId: gauge.id, value: 1 }));

test('a reader misses nothing while colleagues write at once', async () => {
  const owner = await server.signUp();
  const gauge = await owner.createGauge();
  const writers = await Promise.all([1, 2, 3, 4].map(() => server.addMember(gauge.siteId)));
  let writing = true;
  const written = Promise.all(
    writers.map(async (writer) => {
      for (let round = 0; round < 15; round++) await writer.sync(newReadings(writer, gauge, 3));
    }),
  ).finally(() => (writing = false));
  while (writing) await owner.sync();
  await written;
  await owner.sync();
  assert.equal(owner.all('reading').length, 180);
  assert.equal(owner.records.get(gauge.id).readingCount, 180);
});

test('joining a site brings its whole history in pages, gauges first, whatever the cursor', async () => {
  const owner = await server.signUp();
  const gauge = await owner.createGauge();
  for (let batch = 0; batch < 7; batch++) await owner.sync(newReadings(owner, gauge, 1000));
  const colleague = await server.addMember(gauge.siteId);
  const { body } = await colleague.post('/sync', { deviceId: colleague.deviceId });
  assert.equal(body.more, true);
  assert.ok(body.records.some(({ id }) => id === gauge.id));

  const { records } = await colleague.sync();
  assert.equal(records.filter(({ entity }) => entity === 'reading').length, 7000);
  assert.equal(colleague.all('reading').length, 7000);
});

test("the reply to a push holds the same records as a colleague's pull", async () => {
  const owner = await server.signUp();
  const gauge = await owner.createGauge();
  const colleague = await server.addMember(gauge.siteId);
  const [first, second] = newReadings(owner, gauge, 2);
  const copy = { ...SAMPLE_GAUGE, siteId: gauge.siteId };
  const pushes = [
    [first, second, owner.change('gauge', randomUUID(), copy)],
    [owner.change('reading', first.recordId, { tempC: 30, comment: 'Damp' }), ...newReadings(owner, gauge, 1)],
    // Sends every reading again, one of which this push has already written.
    [...newReadings(owner, gauge, 1), owner.change('gauge', gauge.id, { baseLengthMm: 250, indoor: true })],
    [{ ...owner.change('reading', second.recordId), deleted: true }],
    [...newReadings(owner, gauge, 1), { ...owner.change('gauge', gauge.id), deleted: true }],
  ];
  const inOrder = ({ records }) => records.toSorted((a, b) => a.id.localeCompare(b.id));
  await Promise.all([owner.sync(), colleague.sync()]);
  for (const changes of pushes) {
    const reply = await owner.sync(changes);
    assert.ok(reply.results.every(({ status }) => status === 'applied'));
    assert.deepEqual(inOrder(reply), inOrder(await colleague.sync()));
  }
});

test("live events name a site to its members only, and end with the user's session", async () => {
  const [owner, stranger] = [await server.signUp(), await server.signUp()];
  const gauge = await owner.createGauge();
  const [heard, overheard] = [await listenToEvents(server.url, owner), await listenToEvents(server.url, stranger)];
  await owner.createReading(gauge);
  await eventually(() => heard.siteIds().includes(gauge.siteId));
  await stranger.post('/auth/logout');
  await eventually(() => overheard.ended);
  assert.deepEqual(overheard.siteIds(), []);
  heard.close();
});
