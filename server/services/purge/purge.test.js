import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { DAY } from '../../../domain/time.js';
import { plainJpeg } from '../../testing/images.js';
import { startTestServer } from '../../testing/server.js';
import { everythingStored, storedPhotoFiles } from '../../testing/stored.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

async function record(device, gauge, comment) {
  const reading = await device.createReading(gauge, { comment });
  await device.edit('reading', reading.id, { value: 3 });
  await device.create('reply', { readingId: reading.id, text: `Reply to ${comment}` });
  const { body } = await device.uploadPhoto(reading, await plainJpeg());
  return { reading, storageKey: body.storageKey };
}

async function assertGone(...traces) {
  const everything = `${await everythingStored(server)} ${await storedPhotoFiles(server)}`;
  for (const trace of traces) assert.ok(!everything.includes(trace), `${trace} is still stored`);
}

const hasFiles = async ({ storageKey }) => (await storedPhotoFiles(server)).includes(`${storageKey}.jpg`);

async function leaverOnTwoSites(name) {
  const host = await server.signUp();
  const hostGauge = await host.createGauge();
  const leaver = await server.addMember(hostGauge.siteId, { displayName: name });
  const rule = { series: 'raw', op: 'gt', value: 1, recipients: [leaver.user.email] };
  await host.create('threshold', { gaugeId: hostGauge.id, ...rule });
  const ownGauge = await leaver.createGauge({ label: `Gauge of ${name}` });
  const visit = await record(leaver, hostGauge, `Visit ${leaver.deviceId}`);
  await leaver.edit('alert', leaver.all('alert')[0].id, { acknowledgedBy: leaver.user.id });
  return { host, leaver, ownGauge, visit, own: await record(leaver, ownGauge, `Note of ${name}`) };
}

test("deleting an account ends its access at once, and leaves only its readings on others' sites", async () => {
  const { host, leaver, ownGauge, visit, own } = await leaverOnTwoSites('Grace Leaver');
  const colleague = await server.addMember(ownGauge.siteId);
  await colleague.sync();
  const { body: link } = await leaver.post(`/sites/${ownGauge.siteId}/links`, { kind: 'view' });
  await leaver.post('/sensors', { serial: 'LEAVER-1', gaugeId: (await leaver.createGauge({ kind: 'connected' })).id });
  await host.post(`/sites/${visit.reading.siteId}/invites`, { email: leaver.user.email });

  assert.equal((await leaver.delete('/account')).status, 200);
  assert.equal((await leaver.get('/account')).status, 401);
  assert.equal((await server.anonymous.get(link.url)).status, 410);
  assert.equal((await colleague.fresh(ownGauge.siteId)).deleted, true);

  await server.advance(2 * DAY);
  await assertGone(
    leaver.user.id,
    leaver.user.email,
    'Grace Leaver',
    'LEAVER-1',
    ownGauge.id,
    ownGauge.siteId,
    own.storageKey,
  );
  const kept = await host.fresh(visit.reading.id);
  assert.deepEqual([kept.value, kept.authorId, await hasFiles(visit)], [3, null, true]);
  assert.ok(host.all('alert')[0].acknowledgedBy, 'the alert stays acknowledged');
});

test("the user may take their readings on others' sites with them", async () => {
  const { host, leaver, visit } = await leaverOnTwoSites('Alan Leaver');
  await leaver.delete('/account?readings=delete');
  await server.advance(2 * DAY);
  await assertGone(leaver.user.id, visit.reading.comment, visit.storageKey);
  assert.equal((await host.fresh(visit.reading.id)).deleted, true);
  assert.equal(host.records.get(visit.reading.gaugeId).latest, null);
});

test('a deleted reading or gauge is kept for 30 days, then purged, and stays deleted', async () => {
  const owner = await server.signUp();
  const [kept, deleted] = [await owner.createGauge(), await owner.createGauge({ label: 'Old tell-tale' })];
  const [first, second] = [await record(owner, kept, 'First note'), await record(owner, deleted, 'Second note')];
  await owner.remove('reading', first.reading.id);
  await owner.remove('gauge', deleted.id);
  await server.advance(29 * DAY);
  assert.deepEqual([await hasFiles(first), await hasFiles(second)], [true, true]);
  await server.advance(DAY);
  await assertGone('First note', 'Second note', 'Old tell-tale', first.storageKey, second.storageKey);
  assert.equal((await owner.another().edit('reading', first.reading.id, { value: 1 })).deleted, true);
});
