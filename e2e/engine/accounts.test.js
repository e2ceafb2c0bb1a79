import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY } from '../../domain/time.js';
import { photoUri } from '../../mobile/engine/cache.js';
import { plainJpeg } from '../../server/testing/images.js';
import { startTestServer } from '../../server/testing/server.js';
import { join, leave, openScene } from './support/scene.js';
import { openPhone } from './support/phone.js';

const server = await startTestServer();
after(() => server.close());

test('joining a site brings its history, and leaving removes all of it but the unsent work', async (t) => {
  const { owner, gaugeId, siteId, onServer } = await openScene(server, t);
  const reading = await owner.createReading({ id: gaugeId }, { comment: 'Behind the boiler' });
  const { body: photo } = await owner.uploadPhoto(reading, await plainJpeg());
  const site = owner.records.get(siteId);
  const { user } = await server.signUp();
  const phone = await openPhone(server, user);

  await join(server, site, user);
  await phone.sync();
  assert.equal((await phone.readings(gaugeId))[0].comment, 'Behind the boiler');
  await photoUri(phone.account, photo.id, { thumb: true });
  assert.equal(phone.disk.files.size, 1);

  await phone.save('reading', { gaugeId, value: 2 });
  await leave(server, site, user);
  await phone.sync();
  assert.deepEqual([phone.all('site'), phone.all('gauge'), phone.disk.files.size], [[], [], 0]);
  // The unsent reading keeps the site's name, to say where it was taken, and not its position.
  assert.doesNotMatch([...phone.disk.values.values()].join(), /boiler|"lat"/);
  assert.deepEqual(
    phone.lists.refused.map(({ fields }) => fields.value),
    [2],
  );

  await join(server, site, user);
  await phone.sync();
  assert.deepEqual([(await onServer()).length, phone.state.queue], [2, []]);
});

test('an expired session keeps the queue, which only the same account can see or send', async (t) => {
  const { phone, owner, gaugeId } = await openScene(server, t);
  await phone.save('reading', { gaugeId, value: 1 });
  server.skip(201 * DAY);
  await assert.rejects(phone.sync(), { code: 'expired' });
  assert.equal((await phone.start()).state.session.status, 'expired');
  await phone.save('reading', { gaugeId, value: 2 });

  await phone.signIn((await server.signUp()).user);
  assert.deepEqual([phone.state.queue, phone.all('site')], [[], []]);
  await phone.sync();

  await phone.signIn(owner.user);
  assert.equal(phone.lists.waiting.length, 2);
  await phone.sync();
  assert.deepEqual(
    (await phone.readings(gaugeId)).map(({ syncState }) => syncState),
    ['synced', 'synced'],
  );
});

test('signing out keeps unsent work and removes the rest, and another server never gets the token', async (t) => {
  const { phone, owner, gaugeId, onServer } = await openScene(server, t);
  const elsewhere = await startTestServer();
  t.after(() => elsewhere.close());
  await phone.save('reading', { gaugeId, value: 1 });
  const { token } = phone.account;
  const { session } = phone.engine;
  await assert.rejects(session.setServer(elsewhere.url), /Sign out/);
  await session.signOut();
  assert.doesNotMatch([...phone.disk.values.values(), phone.disk.secret].join(), new RegExp(`"lat"|${token}`));

  const sent = [];
  phone.intercept = (request, send) => sent.push(request) && send(request);
  await assert.rejects(session.setServer('http://gauges.example.com'), /Use https/);
  await session.setServer(elsewhere.url);
  await phone.signIn((await elsewhere.signUp({ email: owner.user.email })).user);
  await phone.sync();
  assert.deepEqual(phone.state.queue, []);
  assert.doesNotMatch(
    JSON.stringify(sent.filter(({ url }) => url.startsWith(elsewhere.url))),
    new RegExp(`${token}|${gaugeId}`),
  );

  await session.signOut();
  await session.setServer(server.url);
  await phone.signIn(owner.user);
  await phone.sync();
  assert.equal((await onServer()).length, 1);
});

test('a forgotten account leaves nothing on the phone', async (t) => {
  const { phone, owner, gaugeId } = await openScene(server, t);
  await phone.save('reading', { gaugeId, value: 1 }, undefined, [phone.takePhoto(await plainJpeg())]);
  await phone.engine.session.forgetAccount();
  const { values, files, secret } = phone.disk;
  assert.deepEqual([[...values.keys()], files.size, secret], [['device:format', 'device:session'], 0, null]);
  assert.ok(!values.get('device:session').includes(owner.user.email));
});
