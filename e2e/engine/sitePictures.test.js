import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { photoUri } from '../../mobile/engine/cache.js';
import { keepSiteOffline } from '../../mobile/engine/offline.js';
import { fetchLastPhotos, fetchPicturesAhead } from '../../mobile/engine/sitePictures.js';
import { freeSpace } from '../../mobile/engine/space.js';
import { formOf } from '../../server/testing/client.js';
import { plainJpeg } from '../../server/testing/images.js';
import { startTestServer } from '../../server/testing/server.js';
import { noAnswer } from './support/network.js';
import { openScene } from './support/scene.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

async function addPictures(owner, { id, siteId }) {
  const upload = async (path, fields) =>
    (await owner.post(path, formOf({ ...fields, file: await plainJpeg() }))).body.id;
  return [await upload(`/sites/${siteId}/plans`, { name: 'Cellar' }), await upload(`/gauges/${id}/location-photo`)];
}

/** Which of these pictures the phone can show with no signal. */
async function shownOffline(phone, ids) {
  phone.online = false;
  const outcomes = await Promise.allSettled(ids.map((id) => photoUri(phone.account, id, {})));
  phone.online = true;
  return outcomes.map(({ status }) => status === 'fulfilled');
}

test('plans and location photos come unasked, for the site last worked on first, and Keep offline brings the rest', async (t) => {
  const { owner, phone, siteId, gaugeId } = await openScene(server, t);
  const older = await addPictures(owner, { id: gaugeId, siteId });
  const newer = await addPictures(owner, await owner.createGauge());
  await phone.sync();
  const sizeOf = async (path) => (await owner.get(path)).body.length;
  const room = (await sizeOf(`/plans/${newer[0]}`)) + (await sizeOf(`/location-photos/${newer[1]}?size=thumb`));

  await fetchPicturesAhead(phone.account, room);
  await freeSpace(phone.account);
  assert.deepEqual(await shownOffline(phone, [...newer, ...older]), [true, true, false, false]);

  await keepSiteOffline(phone.account, siteId);
  assert.deepEqual(await shownOffline(phone, older), [true, true]);
  assert.equal((await phone.account.db.cachedPhotos.list()).length, 5);
});

test('a visit brings each gauge’s last photo, and no earlier one', async (t) => {
  const { owner, phone, gaugeId } = await openScene(server, t);
  const ids = [];
  for (const takenAt of ['2024-03-01T09:00:00Z', '2024-04-01T09:00:00Z']) {
    const reading = await owner.createReading({ id: gaugeId }, { takenAt });
    ids.push((await owner.uploadPhoto(reading, await plainJpeg())).body.id);
  }
  await phone.sync();
  await phone.readings(gaugeId);

  await fetchLastPhotos(phone.account, [gaugeId]);
  assert.deepEqual(await shownOffline(phone, ids), [false, true]);
});

test('a download that was cut off carries on at the next sync, and nothing is fetched twice', async (t) => {
  const { owner, phone, siteId, gaugeId } = await openScene(server, t);
  const ids = await addPictures(owner, { id: gaugeId, siteId });
  await phone.sync();
  const asked = [];
  phone.sabotage = ({ network }) => {
    const { fetch } = network;
    network.fetch = (url, options) => (asked.push(url.split('/').at(-2)) === 2 ? noAnswer() : fetch(url, options));
  };
  await phone.start();

  await assert.rejects(fetchPicturesAhead(phone.account), { code: 'offline' });
  await fetchPicturesAhead(phone.account);
  await fetchPicturesAhead(phone.account);
  assert.deepEqual(asked, ['plans', 'location-photos', 'location-photos']);
  assert.deepEqual(await shownOffline(phone, ids), [true, true]);
});
