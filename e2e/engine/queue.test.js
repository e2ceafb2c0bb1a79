import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { correctChange, discardChange, moveToGauge, retryPhotos } from '../../mobile/engine/queue/repairs.js';
import { plainJpeg } from '../../server/testing/images.js';
import { eventually } from '../../server/testing/process.js';
import { startTestServer } from '../../server/testing/server.js';
import { answer, jsonAnswer, noAnswer, portalPage } from './support/network.js';
import { openScene } from './support/scene.js';

const server = await startTestServer();
after(() => server.close());
const jpeg = await plainJpeg();

const passOn = (request, send) => send(request);
const valuesOf = (readings) => readings.map(({ value }) => value).sort();

test('a change whose reply is lost, and which is then sent twenty times at once, acts once', async (t) => {
  const { phone, gaugeId, onServer } = await openScene(server, t);
  await phone.save('reading', { gaugeId, value: 1 });
  phone.intercept = (request, send) => send(request).then(noAnswer);
  await assert.rejects(phone.sync(), { code: 'offline' });
  assert.equal((await phone.readings(gaugeId))[0].syncState, 'local');

  phone.intercept = async (request, send) => (await Promise.all(Array.from({ length: 20 }, () => send(request))))[0];
  await phone.sync();
  assert.equal((await onServer()).length, 1);
  assert.deepEqual(
    (await phone.readings(gaugeId)).map(({ syncState }) => syncState),
    ['synced'],
  );
});

test('a captive portal’s answers, and a reply that does not name the change, leave it unsent', async (t) => {
  const { phone, gaugeId } = await openScene(server, t);
  await phone.save('reading', { gaugeId, value: 1 });
  const withoutChanges = (request, send) =>
    send({ ...request, body: JSON.stringify({ ...JSON.parse(request.body), changes: [] }) });
  const logInPage = () => answer(401, 'text/html', 'Log in to the Wi-Fi');

  for (const intercept of [portalPage, logInPage, () => jsonAnswer({ ok: true }), withoutChanges]) {
    phone.intercept = intercept;
    await assert.rejects(phone.sync(), { code: 'offline' });
    assert.equal(phone.lists.waiting.length, 1);
    assert.equal(phone.state.session.status, 'signedIn');
  }
});

/** A reading with a photo and a reply on a gauge that was deleted meanwhile, and one on a gauge that stays. */
async function refusedScene(t) {
  const scene = await openScene(server, t);
  const { phone, owner, gaugeId, siteId } = scene;
  const otherId = await phone.addGauge({ siteId, label: 'South crack' });
  const readingId = await phone.save('reading', { gaugeId, value: 1 }, undefined, [phone.takePhoto(jpeg)]);
  await phone.save('reply', { gaugeId, readingId, text: 'Wider than last time' });
  await phone.save('reading', { gaugeId: otherId, value: 2 });
  await owner.remove('gauge', gaugeId);
  await phone.sync();
  await phone.start();
  return { ...scene, otherId, refused: phone.lists.refused };
}

test('a refused reading stays with the server’s message, and holds back only its own photo and reply', async (t) => {
  const { phone, refused, otherId, onServer } = await refusedScene(t);
  assert.deepEqual(
    refused.map(({ title, error }) => [title, error.code]),
    [['Reading on North crack', 'not_found']],
  );
  assert.match(refused[0].error.message, /gauge/);
  assert.deepEqual(
    phone.lists.waiting.map(({ entity, blocked }) => [entity, blocked]),
    [['reply', true]],
  );
  assert.equal(phone.lists.photos.waiting.length, 1);
  assert.deepEqual(valuesOf(await onServer(otherId)), [2]);
});

test('a refused reading is saved to another gauge with its photo and reply', async (t) => {
  const { phone, refused, otherId } = await refusedScene(t);
  await moveToGauge(phone.account, refused[0].id, otherId);
  await phone.sync();
  const moved = (await phone.readings(otherId)).find(({ value }) => value === 1);
  assert.deepEqual([moved.photos.length, moved.replies.length, phone.state.queue], [1, 1, []]);
});

test('a discarded reading takes its photo and reply with it', async (t) => {
  const { phone, refused } = await refusedScene(t);
  await discardChange(phone.account, refused[0].id);
  assert.deepEqual((await phone.start()).state.queue, []);
});

test('a refused reading is corrected on the Sync screen or in its own form', async (t) => {
  const { phone, owner, gaugeId, onServer } = await openScene(server, t);
  await owner.edit('gauge', gaugeId, { type: 'hygro', unit: 'pctRH' });
  await phone.save('reading', { gaugeId, value: -1 });
  await phone.save('reading', { gaugeId, value: -2 });
  await phone.sync();
  const [first, second] = phone.lists.refused;
  assert.equal(first.error.fields.value, 'Must be between 0 and 100 %RH');
  assert.equal(phone.gauge(gaugeId).latest, null);

  await assert.rejects(correctChange(phone.account, first.id, { value: 101 }), { code: 'invalid' });
  await correctChange(phone.account, first.id, { value: 61 });
  await phone.save('reading', { gaugeId, value: 62 }, second.recordId);
  await phone.sync();
  assert.deepEqual([valuesOf(await onServer()), phone.state.queue], [[61, 62], []]);
});

test('a photo fails after three tries, stays on the phone, and goes when retried', async (t) => {
  const { phone, owner, gaugeId } = await openScene(server, t);
  await phone.save('reading', { gaugeId, value: 1 }, undefined, [phone.takePhoto(jpeg)]);
  phone.disk.camera.clear();
  phone.intercept = (request, send) => (request.url.endsWith('/photos') ? portalPage() : send(request));
  await assert.rejects(phone.sync());
  await assert.rejects(phone.sync());
  await phone.sync();
  const [reading] = await (await phone.start()).readings(gaugeId);
  assert.deepEqual([reading.syncState, reading.photos[0].uploadState], ['synced', 'failed']);

  const [photo] = reading.photos;
  phone.intercept = passOn;
  await retryPhotos(phone.account, photo.id);
  await phone.sync();
  assert.equal((await phone.readings(gaugeId))[0].photos[0].uploadState, 'uploaded');
  assert.equal((await owner.get(`/photos/${photo.id}`)).status, 200);
});

test('deleting a photo or a reading before it is sent leaves nothing behind', async (t) => {
  const { phone, gaugeId } = await openScene(server, t);
  for (const value of [1, 2]) await phone.save('reading', { gaugeId, value }, undefined, [phone.takePhoto(jpeg)]);
  const [first, second] = await phone.readings(gaugeId);
  await phone.remove('photo', first.photos[0]);
  await phone.remove('reading', second);
  await phone.sync();
  assert.deepEqual(
    (await phone.readings(gaugeId)).map(({ id, photos }) => [id, photos]),
    [[first.id, []]],
  );
  assert.deepEqual(phone.state.queue, []);
});

test('left to itself the app syncs after a save, on an event, and on reconnection, failed photos too', async (t) => {
  const { phone, owner, gaugeId, onServer } = await openScene(server, t);
  phone.engine.goLive({ connected: true, foreground: true });
  await phone.save('reading', { gaugeId, value: 1 });
  await eventually(async () => (await onServer()).length === 1);

  await owner.createReading({ id: gaugeId }, { value: 2 });
  await eventually(async () => (await phone.readings(gaugeId)).length === 2);

  const tooLarge = answer(413, 'text/html', 'Too large for this proxy');
  phone.intercept = (request, send) => (request.url.endsWith('/photos') ? tooLarge : send(request));
  await phone.save('reading', { gaugeId, value: 3 }, undefined, [phone.takePhoto(jpeg)]);
  await eventually(() => phone.lists.photos.failed.length === 1);

  // The event stream finds the server again by itself.
  phone.intercept = passOn;
  await server.restart();
  await eventually(() => phone.state.queue.length === 0);
  assert.deepEqual(phone.reported, []);
});
