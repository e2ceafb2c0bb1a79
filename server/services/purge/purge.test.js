import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { DAY } from '../../../domain/time.js';
import { formOf } from '../../testing/client.js';
import { plainJpeg } from '../../testing/images.js';
import { startTestServer } from '../../testing/server.js';
import { allItems } from '../../testing/sharing.js';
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

test('readings that left with an account are not offered for restoring, and cannot be', async () => {
  const { host, leaver, visit } = await leaverOnTwoSites('Edsger Leaver');
  const { id, siteId } = visit.reading;
  await leaver.delete('/account?readings=delete');
  await server.runJobs();
  assert.equal((await host.post(`/sites/${siteId}/readings/${id}/restore`)).status, 410);
  assert.deepEqual(await allItems(host, `/sites/${siteId}/deleted`), []);
});

test('deleting an account ends the invitations that it made before handing a site over', async () => {
  const leaver = await server.signUp();
  const { id: siteId } = await leaver.createSite();
  const heir = await server.addMember(siteId);
  const { token } = (await leaver.post(`/sites/${siteId}/invites`, {})).body;
  await leaver.put(`/sites/${siteId}/owner`, { userId: heir.user.id });
  await leaver.delete('/account');
  assert.equal((await server.anonymous.get(`/invites/${token}`)).status, 410);
});

test('purged readings leave the activity, and hide no others', async () => {
  const owner = await server.signUp();
  const gauge = await owner.createGauge();
  const kept = await owner.createReading(gauge);
  for (const value of [1, 2, 3, 4]) await owner.remove('reading', (await owner.createReading(gauge, { value })).id);
  await server.advance(30 * DAY);
  for (const limit of [1, 50]) {
    const items = await allItems(owner, `/sites/${gauge.siteId}/activity`, { limit });
    assert.deepEqual(
      items.map(({ action, readingId }) => readingId ?? action),
      [kept.id, 'gauge-added'],
    );
  }
});

test("a member's late edit of their purged reading is applied, and stores nothing", async () => {
  const gauge = await (await server.signUp()).createGauge();
  const member = await server.addMember(gauge.siteId);
  const { id } = await member.createReading(gauge);
  await member.remove('reading', id);
  await server.advance(30 * DAY);
  assert.equal((await member.another().edit('reading', id, { comment: 'Late note' })).deleted, true);
  await assertGone('Late note');
});

test('what an undone import leaves to be restored is purged after 30 days too', async () => {
  const owner = await server.signUp();
  const gauge = await owner.createGauge();
  const file = Buffer.from('Date,Width\n2024-01-02,0.4\n');
  const form = formOf({ timeColumn: 'Date', valueColumn: 'Width', file });
  const { body: entry } = await owner.post(`/gauges/${gauge.id}/import`, form);
  const { latest } = await owner.fresh(gauge.id);
  await owner.edit('reading', latest.id, { comment: 'Imported note' });
  const { body: photo } = await owner.uploadPhoto(latest, await plainJpeg());
  await owner.delete(`/gauges/${gauge.id}/imports/${entry.id}`);
  await server.advance(30 * DAY);
  await assertGone('Imported note', photo.storageKey);
});
