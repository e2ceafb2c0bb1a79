import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { PROTOCOL } from '../../domain/sync/versions.js';
import { saveMany } from '../../mobile/engine/queue/save.js';
import { deleteMatching, updateMatching } from '../../server/data/anyTable.js';
import { plainJpeg } from '../../server/testing/images.js';
import { startTestServer } from '../../server/testing/server.js';
import { jsonAnswer } from './support/network.js';
import { Phone } from './support/phone.js';
import { openScene } from './support/scene.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

const asItIs = (request, send) => send(request);

/** Makes the server look like one at protocol 1, which knows no later option or cursor and names no protocol. */
async function asProtocol1(request, send) {
  if (!request.url.endsWith('/sync')) return send(request);
  const { protocol, compact, limit, ...body } = JSON.parse(request.body);
  if (body.cursor?.includes(':')) return jsonAnswer({ error: { code: 'invalid', message: 'Unknown cursor' } }, 400);
  const reply = JSON.parse((await send({ ...request, body: JSON.stringify(body) })).body);
  return jsonAnswer({ ...reply, protocol: undefined });
}

async function phoneOnOlderServer(t) {
  const owner = await server.signUp();
  const gauge = await owner.createGauge();
  const phone = await Object.assign(new Phone(server), { intercept: asProtocol1 }).start();
  t.after(() => phone.kill());
  await phone.signIn(owner.user);
  await phone.sync();
  return { owner, phone, gaugeId: gauge.id, siteId: gauge.siteId };
}

test('the configuration and every sync reply name the protocol', async () => {
  assert.equal((await server.anonymous.get('/config')).body.protocol, PROTOCOL);
  assert.equal((await (await server.signUp()).sync()).protocol, PROTOCOL);
});

test('what an older server would drop waits for its upgrade, and the rest goes', async (t) => {
  const { owner, phone, gaugeId, siteId } = await phoneOnOlderServer(t);
  await phone.save('site', { name: 'First name', client: 'The parish' }, siteId);
  await phone.save('site', { name: 'Last name' }, siteId);
  await phone.save('site', { address: 'Mill lane', reference: null }, siteId);
  const plan = { entity: 'plan', fields: { siteId, name: 'Nave' }, file: phone.takePhoto(await plainJpeg()) };
  const [planId] = await saveMany(phone.account, [plan]);
  const readingId = await phone.save('reading', { gaugeId, value: 1 }, undefined, [phone.takePhoto(await plainJpeg())]);

  await (await phone.start()).sync();
  assert.deepEqual(
    phone.state.queue.map((entry) => [entry.state, Boolean(entry.needsNewerServer)]),
    [
      ['waiting', true],
      ['waiting', false],
      ['waiting', true],
    ],
  );
  const site = await owner.fresh(siteId);
  assert.deepEqual([site.name, site.client, site.address], ['Mill house', null, 'Mill lane']);
  assert.equal(owner.all('photo')[0].readingId, readingId);

  phone.intercept = asItIs;
  await phone.sync();
  const upgraded = await owner.fresh(siteId);
  assert.deepEqual(
    [upgraded.name, upgraded.client, owner.records.get(planId).name],
    ['Last name', 'The parish', 'Nave'],
  );
  assert.deepEqual(phone.state.queue, []);
});

test('records that came at protocol 1 come again at a later one', async (t) => {
  const { phone, siteId } = await phoneOnOlderServer(t);
  // As a migration would, which moves no record in the feed.
  await updateMatching(server.app.db, 'sites', { id: siteId }, { units: 'metric' });
  await phone.sync();
  assert.equal(phone.all('site')[0].units, null);
  phone.intercept = asItIs;
  await phone.sync();
  assert.equal(phone.all('site')[0].units, 'metric');
});

test('a server that is taken back to an older version gets no change that it would drop', async (t) => {
  const { phone, owner, siteId, gaugeId, onServer } = await openScene(server, t);
  await phone.save('site', { client: 'The parish' }, siteId);
  await phone.save('reading', { gaugeId, value: 1 });
  phone.intercept = asProtocol1;
  await phone.sync();
  assert.deepEqual([(await owner.fresh(siteId)).client, (await onServer()).length], [null, 1]);
  assert.equal(phone.all('site')[0].client, 'The parish');
});

test('a phone whose cursor the server has forgotten still learns what was deleted', async (t) => {
  const { phone, owner, gaugeId } = await openScene(server, t);
  for (let count = 0; count < 5; count++) await owner.createSite();
  await phone.sync();
  await deleteMatching(server.app.db, 'cursor_bases', { userId: owner.user.id });
  await server.restart();
  await owner.remove('gauge', gaugeId);
  await owner.remove('site', owner.all('site').at(-1).id);
  await phone.sync();
  assert.deepEqual([phone.all('site').length, phone.all('gauge').length], [5, 0]);
});
