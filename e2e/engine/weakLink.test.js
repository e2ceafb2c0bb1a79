import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { MINUTE } from '../../domain/time.js';
import { createClient } from '../../mobile/api/client.js';
import { refreshLogged } from '../../mobile/engine/loggedReadings.js';
import { createLink } from '../../mobile/engine/sync/link.js';
import { deferRoutineNews } from '../../mobile/engine/sync/loop.js';
import { plainJpeg } from '../../server/testing/images.js';
import { eventually } from '../../server/testing/process.js';
import { linkTestSensor, measurement } from '../../server/testing/sensors.js';
import { startTestServer } from '../../server/testing/server.js';
import { openScene } from './support/scene.js';
import { startSlowProxy } from './support/slowProxy.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

const never = () => new Promise(() => {});

const addReadings = (device, gaugeId, count) =>
  device.sync(
    Array.from({ length: count }, () => device.change('reading', randomUUID(), { gaugeId, value: 1, tempC: 30 })),
  );

/** Collects the phone's calls from now on, as `{url, body, reply}`. */
function watchCalls(phone) {
  const calls = [];
  phone.intercept = async (request, send) => {
    const answer = await send(request);
    calls.push({ url: request.url, body: request.body && JSON.parse(request.body), reply: answer.body.toString() });
    return answer;
  };
  return calls;
}

test('after a restart, unsent work goes before anything long comes down', async (t) => {
  const { phone, owner, gaugeId } = await openScene(server, t);
  await phone.save('reading', { gaugeId, value: 2 });
  await addReadings(owner, gaugeId, 600);
  const calls = watchCalls(await phone.start());
  await phone.sync();
  const recordsIn = ({ reply }) => JSON.parse(reply).tables.reduce((sum, { count }) => sum + count, 0);
  assert.deepEqual([recordsIn(calls[0]), calls[1].body.changes.length], [0, 1]);
  assert.ok(recordsIn(calls[1]) < 30);
  assert.equal((await phone.readings(gaugeId)).length, 601);
});

for (const [what, isStuck] of [
  ['a download', ({ url, body }) => url.endsWith('/sync') && JSON.parse(body).changes.length === 0],
  ["a photo's upload", ({ url }) => url.endsWith('/photos')],
]) {
  test(`a saved reading does not wait for ${what}`, async (t) => {
    const { phone, gaugeId, onServer } = await openScene(server, t);
    phone.account.link.silenceLimit = () => 10 * MINUTE;
    let stuck = false;
    phone.intercept = (request, send) => (isStuck(request) ? never((stuck = true)) : send(request));
    await phone.save('reading', { gaugeId, value: 1 }, undefined, [phone.takePhoto(await plainJpeg())]);
    phone.engine.goLive({ connected: true, foreground: false });
    await eventually(() => stuck);
    await phone.save('reading', { gaugeId, value: 2 });
    await eventually(async () => (await onServer()).length === 2);
  });
}

test('a call may outlast its time-out while bytes arrive, and fails once they stop', async (t) => {
  const owner = await server.signUp();
  await addReadings(owner, (await owner.createGauge()).id, 1000);
  const link = await startSlowProxy(server.url, { kbitPerSecond: 30, roundTrip: 20 });
  t.after(link.close);
  const client = createClient({ server: link.url, token: owner.token, network: { fetch } });
  const pull = (timeout) => client.call('POST', '/sync', { deviceId: 'slow' }, { timeout });

  const startedAt = performance.now();
  assert.equal((await pull(4000)).more, false);
  assert.ok(performance.now() - startedAt > 4000);
  link.hang();
  await assert.rejects(pull(100), { code: 'offline', fellSilent: true });
});

test('pages grow on a quick link, and shrink on a slow or failing one', () => {
  const link = createLink();
  const pullAt = (recordsPerSecond) => {
    for (let page = 0; page < 3; page++)
      link.succeeded({ changes: 0, records: link.pageSize(), elapsed: (1000 * link.pageSize()) / recordsPerSecond });
    return link.pageSize();
  };
  assert.deepEqual([pullAt(50_000), pullAt(300)], [5000, 1200]);
  link.failed({ changes: 0 });
  assert.equal(link.pageSize(), 300);
});

test("a gauge's new base length brings the app no readings, and a client at protocol 1 all of them", async (t) => {
  const { phone, owner, gaugeId } = await openScene(server, t);
  await addReadings(owner, gaugeId, 30);
  await phone.sync();
  await owner.edit('gauge', gaugeId, { baseLengthMm: 1000 });
  const calls = watchCalls(phone);
  await phone.sync();
  assert.deepEqual(
    JSON.parse(calls[0].reply).tables.map(({ same }) => same.entity),
    ['gauge'],
  );
  for (const readings of [await phone.readings(gaugeId), owner.all('reading')]) {
    assert.deepEqual(
      readings.map(({ compensatedValue }) => compensatedValue),
      Array(30).fill(0.88),
    );
  }
});

test('a reply does not repeat what the phone sent', async (t) => {
  const { phone, gaugeId } = await openScene(server, t);
  const id = await phone.save('reading', {
    gaugeId,
    value: 1,
    comment: 'Fresh dust',
    takenAt: '2024-01-01T00:00:00.000Z',
  });
  await phone.save('reading', { gaugeId, value: 2, comment: 'The latest' });
  const calls = watchCalls(phone);
  await phone.sync();
  assert.doesNotMatch(calls[0].reply, /Fresh dust/);
  assert.equal((await (await phone.start()).readings(gaugeId)).find((one) => one.id === id).comment, 'Fresh dust');
});

test("a sensor's message costs an open gauge its new readings, and a late one its history too", async (t) => {
  const { phone, owner } = await openScene(server, t);
  const { send, gauge } = await linkTestSensor(server, owner);
  const start = server.now() - 500 * MINUTE;
  async function report(minutes) {
    await send({ measurements: minutes.map((minute) => measurement(start + minute * MINUTE, minute / 100)) });
    await phone.sync();
    const calls = watchCalls(phone);
    await Promise.all([refreshLogged(phone.account, gauge.id), refreshLogged(phone.account, gauge.id)]);
    const shown = (await phone.readings(gauge.id)).slice(0, 4).map(({ value }) => value);
    const limits = calls.map(({ url }) => new URL(url).searchParams.get('limit'));
    return { limits, shown, revision: phone.state.records.histories[gauge.id].revision };
  }
  const { revision } = await report([...Array(400).keys()]);
  assert.deepEqual(await report([410, 420]), { limits: ['3'], shown: [4.2, 4.1, 3.99, 3.98], revision });
  const late = await report([405]);
  assert.deepEqual([late.shown, late.revision], [[4.2, 4.1, 4.05, 3.99], revision + 1]);
});

test("while sensors are out of sight their routine messages start no sync, and an alert's does", async (t) => {
  const { phone, owner } = await openScene(server, t);
  const { gauge, send } = await linkTestSensor(server, owner);
  await owner.create('threshold', { gaugeId: gauge.id, series: 'raw', op: 'gt', value: 5, recipients: [] });
  const report = (value, minutesAgo) =>
    send({ measurements: [measurement(server.now() - minutesAgo * MINUTE, value)] });
  const shows = (value) =>
    eventually(() => phone.gauge(gauge.id)?.latest?.value === value && !phone.state.sync.syncing);
  phone.engine.goLive({ connected: true, foreground: true });
  await report(1, 4);
  await shows(1);

  const catchUp = deferRoutineNews(phone.account);
  await report(6, 3);
  await shows(6);
  await report(7, 2);
  await eventually(() => phone.account.routineNews.waiting);
  catchUp();
  await shows(7);
});
