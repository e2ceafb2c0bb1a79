import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY, toIso } from '../domain/time.js';
import { selectSchedule, selectSiteIdsToVisit } from '../mobile/context/store/selectors/schedule.js';
import { selectSite } from '../mobile/context/store/selectors/sites.js';
import { photoUri } from '../mobile/engine/cache.js';
import { refreshKeptSites, selectKeptAt } from '../mobile/engine/offline.js';
import { plainJpeg } from '../server/testing/images.js';
import { startTestServer } from '../server/testing/server.js';
import { openPhone } from './engine/support/phone.js';
import { openScene } from './engine/support/scene.js';

const server = await startTestServer();
after(() => server.close());

const holds = ({ disk }, text) => [...disk.values.values()].some((value) => value.includes(text));

test('a closed site leaves a device but for its outline, takes unsent work, and comes back whole', async (t) => {
  const { owner, phone, gaugeId, siteId, onServer } = await openScene(server, t);
  await owner.createReading({ id: gaugeId }, { comment: 'Before closing' });
  await phone.sync();
  assert.ok(holds(phone, 'Before closing'));
  await phone.save('reading', { gaugeId, value: 2 }, undefined, [phone.takePhoto(await plainJpeg())]);

  await owner.edit('site', siteId, { status: 'closed' });
  await phone.sync();
  const newcomer = await openPhone(server, owner.user);
  t.after(() => newcomer.kill());
  for (const device of [await phone.start(), newcomer]) {
    const { closed, mayOwn } = selectSite(device.state, siteId);
    assert.deepEqual([closed, mayOwn, device.all('gauge'), device.state.queue], [true, true, [], []]);
    assert.ok(!holds(device, 'Before closing'));
  }
  assert.equal((await onServer()).length, 2);
  assert.match((await owner.get(`/sites/${siteId}/export?format=csv`)).body, /Before closing/);
  const firstRelease = owner.another();
  await firstRelease.sync();
  assert.equal(firstRelease.all('reading').length, 2);

  await phone.save('site', { status: 'active' }, siteId);
  assert.equal(selectSite(phone.state, siteId).closed, true);
  for (const device of [phone, newcomer]) {
    await device.sync();
    assert.equal(selectSite(device.state, siteId).closed, false);
    const readings = await device.readings(gaugeId);
    assert.deepEqual(
      readings.map(({ value, photos }) => [value, photos.length]),
      [
        [2, 1],
        [0.5, 0],
      ],
    );
  }
});

test('a site that is reopened while a device is half way through closing it loses nothing', async (t) => {
  const { owner, phone, gaugeId, siteId } = await openScene(server, t);
  await owner.createReading({ id: gaugeId });
  await phone.sync();
  await owner.edit('site', siteId, { status: 'closed' });
  phone.intercept = async (request, send) => {
    const reply = await send(request);
    await owner.edit('site', siteId, { status: 'active' });
    return reply;
  };
  await phone.sync();
  assert.equal((await phone.readings(gaugeId)).length, 1);
});

test('a reading with no signal takes a site off the week’s visits', async (t) => {
  const { owner, phone, gaugeId, siteId } = await openScene(server, t);
  await owner.createReading({ id: gaugeId }, { takenAt: toIso(server.now() - 240 * DAY) });
  await owner.edit('site', siteId, { visitEveryDays: 30, timeZone: 'UTC' });
  await phone.sync();
  const seen = (now) => [
    selectSchedule(phone.state, siteId, now).nextVisit.inDays,
    selectSiteIdsToVisit(phone.state, now),
  ];
  assert.deepEqual(seen(server.now()), [-210, [siteId]]);
  await phone.save('reading', { gaugeId, value: 1 });
  assert.deepEqual(seen(server.now()), [30, []]);
});

test('a site that is due is kept offline on its assignee’s device, and on no other', async (t) => {
  const { owner, phone, gaugeId, siteId } = await openScene(server, t);
  const { user } = await server.addMember(siteId);
  const { body: photo } = await owner.uploadPhoto(await owner.createReading({ id: gaugeId }), await plainJpeg());
  await owner.edit('site', siteId, { visitEveryDays: 3, assigneeId: user.id });
  const theirs = await openPhone(server, user);
  t.after(() => theirs.kill());
  for (const device of [phone, theirs]) {
    await device.sync();
    await refreshKeptSites(device.account);
    device.online = false;
  }
  const thumbnailOn = ({ account }) => photoUri(account, photo.id, { thumb: true, siteId });
  assert.ok(await thumbnailOn(theirs));
  await assert.rejects(thumbnailOn(phone), { code: 'offline' });
  assert.equal(selectKeptAt(theirs.state, siteId), null);
});
