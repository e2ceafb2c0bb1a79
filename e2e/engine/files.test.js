import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import sharp from 'sharp';
import { fileIdOf } from '../../domain/sync/entities.js';
import { photoUri } from '../../mobile/engine/cache.js';
import { saveMany } from '../../mobile/engine/queue/save.js';
import { startTestServer } from '../../server/testing/server.js';
import { storedPhotoFiles } from '../../server/testing/stored.js';
import { noAnswer } from './support/network.js';
import { openPhone } from './support/phone.js';
import { backUp, openScene } from './support/scene.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

const picture = (width) =>
  sharp({ create: { width, height: 20, channels: 3, background: 'grey' } })
    .jpeg()
    .toBuffer();

const saveFile = async (phone, entity, fields, bytes, id) =>
  (await saveMany(phone.account, [{ entity, fields, id, file: phone.takePhoto(await bytes) }]))[0];

const pinOn = (planId) => ({ planId, x: 0.25, y: 0.5 });

test('a gauge pinned on a plan that is still uploading goes ahead with its readings, and its pin follows', async (t) => {
  const { phone, owner, siteId, onServer } = await openScene(server, t);
  const planId = await saveFile(phone, 'plan', { siteId, name: 'Cellar' }, picture(30));
  const gaugeId = await phone.addGauge({ siteId, pin: pinOn(planId) });
  await phone.save('plan', { name: 'Basement' }, planId);
  await phone.save('reading', { gaugeId, value: 1 });

  phone.intercept = (request, send) => (request.url.endsWith('/plans') ? noAnswer() : send(request));
  await assert.rejects(phone.sync(), { code: 'offline' });
  assert.equal((await onServer(gaugeId)).length, 1);
  assert.deepEqual([phone.gauge(gaugeId).pin, phone.lists.refused], [pinOn(planId), []]);

  phone.intercept = (request, send) => send(request);
  await (await phone.start()).sync();
  assert.deepEqual((await owner.fresh(gaugeId)).pin, pinOn(planId));
  assert.deepEqual([owner.records.get(planId).name, phone.state.queue], ['Basement', []]);
});

test('replacing a plan keeps its pins, reaches other phones, and outlasts a restore', async (t) => {
  const { phone, owner, siteId, gaugeId } = await openScene(server, t);
  const backup = await backUp(server);
  t.after(backup.remove);
  const planId = await saveFile(phone, 'plan', { siteId, name: 'Cellar' }, picture(30));
  await phone.save('gauge', { pin: pinOn(planId) }, gaugeId);
  await phone.sync();
  const other = await openPhone(server, owner.user);
  t.after(() => other.kill());
  const shown = () => photoUri(other.account, fileIdOf(other.all('plan')[0]), {});
  const [{ storageKey }, firstUri] = [other.all('plan')[0], await shown()];

  await saveFile(phone, 'plan', {}, picture(40), planId);
  await saveFile(phone, 'plan', {}, picture(50), planId);
  assert.equal(phone.state.queue.length, 1);
  await phone.sync();
  await other.sync();
  assert.notEqual(await shown(), firstUri);
  await server.runJobs();
  assert.ok(!(await storedPhotoFiles(server)).includes(`${storageKey}.jpg`));

  await backup.restore({ current: true });
  await phone.sync();
  assert.equal((await sharp((await owner.get(`/plans/${planId}`)).body).metadata()).width, 50);
  assert.deepEqual(phone.gauge(gaugeId).pin, pinOn(planId));
});

test('a refused plan can be given another file, or be deleted, and its gauges stay', async (t) => {
  const { phone, owner, siteId } = await openScene(server, t);
  const saveBroken = () => saveFile(phone, 'plan', { siteId, name: 'Scan' }, Buffer.from('not a picture'));
  const [mended, dropped] = [await saveBroken(), await saveBroken()];
  const pinned = (planId) => phone.addGauge({ siteId, pin: pinOn(planId) });
  const gaugeIds = [await pinned(mended), await pinned(dropped)];
  await phone.sync();
  assert.equal(phone.lists.photos.failed.length, 2);

  await saveFile(phone, 'plan', {}, picture(30), mended);
  await phone.remove('plan', { id: dropped, siteId });
  await phone.sync();
  await owner.sync();
  assert.deepEqual(phone.state.queue, []);
  assert.deepEqual(
    gaugeIds.map((id) => owner.records.get(id).pin),
    [pinOn(mended), null],
  );
});

test("a gauge's new location photo takes the place of the old one", async (t) => {
  const { phone, gaugeId } = await openScene(server, t);
  await saveFile(phone, 'locationPhoto', { gaugeId }, picture(30));
  const id = await saveFile(phone, 'locationPhoto', { gaugeId }, picture(40));
  await phone.sync();
  assert.deepEqual(
    phone.all('locationPhoto').map((photo) => [photo.id, photo.width]),
    [[id, 40]],
  );
});
