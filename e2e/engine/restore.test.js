import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY, HOUR } from '../../domain/time.js';
import { serverCalls } from '../../mobile/engine/server.js';
import { freeSpace, measureSpace } from '../../mobile/engine/space.js';
import { plainJpeg } from '../../server/testing/images.js';
import { startTestServer } from '../../server/testing/server.js';
import { openPhone } from './support/phone.js';
import { backUp, openScene } from './support/scene.js';

const server = await startTestServer();
after(() => server.close());
const jpeg = await plainJpeg();

test('after a restore the phones send again what it lost, whichever returns first', async (t) => {
  const { phone, owner, siteId, gaugeId: oldGaugeId, onServer } = await openScene(server, t);
  const tablet = await openPhone(server, owner.user);
  const backup = await backUp(server);
  t.after(backup.remove);

  await owner.createReading({ id: oldGaugeId }, { comment: 'From a device that never returns' });
  const gaugeId = await phone.addGauge({ siteId });
  await phone.sync();
  await tablet.sync();
  const id = await tablet.save('reading', { gaugeId, value: 1 }, undefined, [tablet.takePhoto(jpeg)]);
  await tablet.save('reading', { gaugeId, value: 2 }, id);
  await tablet.sync();
  const [{ takenAt, photos }] = await tablet.readings(gaugeId);
  server.skip(29 * DAY);
  await tablet.sync();
  await freeSpace(tablet.account);
  await tablet.save('reading', { gaugeId, value: 3 }, id);

  await backup.restore({ current: true });
  await tablet.sync();
  assert.equal(tablet.lists.refused.length, 1);
  for (const device of [phone, tablet, phone]) await device.sync();

  assert.deepEqual(
    (await onServer(gaugeId)).map((found) => [found.value, found.takenAt]),
    [[3, takenAt]],
  );
  assert.equal((await owner.get(`/photos/${photos[0].id}`)).status, 200);
  assert.deepEqual([tablet.state.queue, await phone.readings(oldGaugeId)], [[], []]);
});

test('a member whom a restore paused sends their readings again once the owner confirms them', async (t) => {
  const { phone, owner, siteId, gaugeId } = await openScene(server, t);
  const { user } = await server.addMember(siteId);
  const colleague = await openPhone(server, user);
  const backup = await backUp(server);
  t.after(backup.remove);
  await colleague.save('reading', { gaugeId, value: 1 }, undefined, [colleague.takePhoto(jpeg)]);
  await colleague.sync();

  await backup.restore({ current: false });
  await assert.rejects(colleague.sync(), { code: 'expired' });
  await colleague.signIn(user);
  await colleague.sync();
  assert.deepEqual([colleague.all('site'), colleague.lists.refused.length], [[], 1]);

  await phone.signIn(owner.user);
  await serverCalls(phone.account).call('POST', `/sites/${siteId}/members/${user.id}/confirm`);
  for (const device of [colleague, phone]) await device.sync();
  assert.deepEqual(
    (await phone.readings(gaugeId)).map(({ value, photos }) => [value, photos.length]),
    [[1, 1]],
  );
});

test('confirmed photos are freed after 30 days by the server’s clock, and unsent ones never', async (t) => {
  const { phone, gaugeId } = await openScene(server, t);
  const addPhoto = (bytes) => phone.save('reading', { gaugeId, value: 1 }, undefined, [phone.takePhoto(bytes)]);
  await addPhoto(jpeg);
  await addPhoto(Buffer.from('not a picture'));
  async function photosAfter(time) {
    server.skip(time);
    await phone.sync();
    await freeSpace(phone.account);
    return (await measureSpace(phone.account)).photos;
  }

  assert.equal(await photosAfter(0), jpeg.length);
  phone.clockOut = 400 * DAY;
  assert.equal(await photosAfter(30 * DAY - HOUR), jpeg.length);
  assert.equal(await photosAfter(2 * HOUR), 0);
  assert.deepEqual([phone.lists.photos.failed.length, phone.disk.files.size], [1, 1]);
});
