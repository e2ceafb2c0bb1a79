import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { RETENTION_DAYS } from '../../domain/limits.js';
import { DAY, toIso } from '../../domain/time.js';
import { openDraft } from '../../mobile/engine/drafts.js';
import { discardChange, moveToGauge, moveToSite } from '../../mobile/engine/queue/repairs.js';
import { saveMany } from '../../mobile/engine/queue/save.js';
import { discardDraftsOn, moveDraft, restoreMissing, strandedDrafts } from '../../mobile/engine/stranded.js';
import { plainJpeg } from '../../server/testing/images.js';
import { startTestServer } from '../../server/testing/server.js';
import { openPhone } from './support/phone.js';
import { openScene } from './support/scene.js';

const server = await startTestServer();
after(() => server.close());
const jpeg = await plainJpeg();

async function fillIn(phone, key, values) {
  const draft = openDraft(phone.account, key);
  await draft.load();
  await draft.setValues(values);
  return draft;
}

async function syncedReading(t) {
  const scene = await openScene(server, t);
  const readingId = await scene.phone.save('reading', { gaugeId: scene.gaugeId, value: 0.5 });
  await scene.phone.sync();
  return { ...scene, readingId };
}

test('a correction waits while its site, its gauge and its reading are restored in turn', async (t) => {
  const { owner, phone, siteId, gaugeId, readingId, onServer } = await syncedReading(t);
  await phone.save('reading', { gaugeId, comment: 'Damp' }, readingId);
  for (const deleted of Object.entries({ reading: readingId, gauge: gaugeId, site: siteId }))
    await owner.remove(...deleted);

  for (const missing of ['site', 'gauge', 'reading']) {
    await (await phone.start()).sync();
    const [item] = phone.lists.refused;
    assert.deepEqual([item.missing, item.siteName, item.unchanged.value], [missing, 'Mill house', 0.5]);
    await restoreMissing(phone.account, item);
  }
  await phone.sync();
  assert.deepEqual([phone.state.queue, (await onServer())[0].comment], [[], 'Damp']);
});

test('a correction of something that its author then deletes is not held up', async (t) => {
  const { phone, gaugeId, readingId } = await syncedReading(t);
  await phone.save('reading', { gaugeId, comment: 'Damp' }, readingId);
  await phone.remove('gauge', phone.gauge(gaugeId));
  await phone.sync();
  assert.deepEqual(phone.state.queue, []);
});

test('a site that is closed meanwhile takes a correction, and nothing on it is called deleted', async (t) => {
  const { owner, phone, siteId, gaugeId, readingId, onServer } = await syncedReading(t);
  await phone.save('reading', { gaugeId, comment: 'Damp' }, readingId);
  await fillIn(phone, `reading:${gaugeId}:new`, { value: 1 });
  await owner.edit('site', siteId, { status: 'closed' });
  await phone.sync();
  assert.deepEqual([phone.state.queue, (await onServer())[0].comment], [[], 'Damp']);
  assert.equal((await strandedDrafts(phone.account))[0].missing, 'open site');
});

test('a refused reading is listed as it now stands, with its time and photo', async (t) => {
  const { owner, phone, gaugeId } = await openScene(server, t);
  const id = await phone.save('reading', { gaugeId, value: 7 }, undefined, [phone.takePhoto(jpeg)]);
  await phone.save('reading', { gaugeId, value: 0.7 }, id);
  await owner.remove('gauge', gaugeId);
  await phone.sync();
  const [{ fields, at, photos }, ...others] = phone.lists.refused;
  assert.deepEqual([fields.value, fields.takenAt, photos.length, others], [0.7, at, 1, []]);
});

test('a reading that is saved to another gauge keeps its figure as read, and takes that gauge’s zero', async (t) => {
  const { owner, phone, siteId, onServer } = await openScene(server, t);
  const [gone, other] = [await owner.createGauge({ siteId, zero: 91 }), await owner.createGauge({ siteId, zero: 90 })];
  await phone.sync();
  await phone.save('reading', { gaugeId: gone.id, asRead: 91.4, value: 0.4, unit: 'mm' });
  await owner.remove('gauge', gone.id);
  await phone.sync();
  await moveToGauge(phone.account, phone.lists.refused[0].id, other.id);
  const figures = ([{ asRead, value }]) => [asRead, value];
  assert.deepEqual(figures(await phone.readings(other.id)), [91.4, 1.4]);
  await phone.sync();
  assert.deepEqual(figures(await onServer(other.id)), [91.4, 1.4]);
});

test('new gauges move to another site with their new zones, and leave the old zones behind', async (t) => {
  const { owner, phone, siteId: otherId } = await openScene(server, t);
  const { id: siteId } = await owner.createSite();
  const oldZone = await owner.create('zone', { siteId, name: 'Attic' });
  await phone.sync();
  const zoneId = await phone.save('zone', { siteId, name: 'Cellar' });
  const gaugeIds = [await phone.addGauge({ siteId, zoneId }), await phone.addGauge({ siteId, zoneId: oldZone.id })];
  for (const gaugeId of gaugeIds) await phone.save('reading', { gaugeId, value: 2 });
  await owner.remove('site', siteId);
  await phone.sync();

  await moveToSite(phone.account, phone.lists.refused[0].id, otherId);
  await phone.sync();
  await owner.sync();
  const moved = gaugeIds
    .map((id) => owner.records.get(id))
    .map((gauge) => [gauge.siteId, gauge.zoneId, gauge.latest.value]);
  assert.deepEqual(moved, [
    [otherId, zoneId, 2],
    [otherId, null, 2],
  ]);
  assert.deepEqual(phone.state.queue, []);
});

test('changes that were saved as one are discarded as one', async (t) => {
  const { owner, phone, siteId, gaugeId, onServer } = await openScene(server, t);
  const doomed = await owner.createGauge({ siteId });
  await phone.sync();
  const writes = [gaugeId, doomed.id].map((id) => ({ entity: 'reading', fields: { gaugeId: id, value: 1 } }));
  await saveMany(phone.account, writes, { whole: true });
  await owner.remove('gauge', doomed.id);
  await phone.sync();
  await discardChange(phone.account, phone.lists.refused[0].id);
  await phone.sync();
  assert.deepEqual([phone.state.queue, await onServer()], [[], []]);
});

test('a half-written reply is stranded by a colleague’s deletion, and ends with its writer’s own', async (t) => {
  const { owner, phone, gaugeId, readingId } = await syncedReading(t);
  await fillIn(phone, `reply:${readingId}`, { text: 'Is this the lower one?' });
  assert.deepEqual(await strandedDrafts((await phone.start()).account), []);
  await owner.remove('reading', readingId);
  await phone.sync();
  const [{ missing, label, values }] = await strandedDrafts(phone.account);
  assert.deepEqual([missing, label, values.text], ['reading', 'North crack', 'Is this the lower one?']);
  await discardDraftsOn(phone.account, gaugeId);
  assert.deepEqual(await phone.account.db.drafts.keys(), []);
});

test('a stranded form is not moved over one that is half filled in', async (t) => {
  const { phone, siteId, gaugeId } = await openScene(server, t);
  const otherId = await phone.addGauge({ siteId });
  for (const id of [gaugeId, otherId]) await fillIn(phone, `reading:${id}:new`, { value: 1 });
  await assert.rejects(moveDraft(phone.account, `reading:${gaugeId}:new`, gaugeId, otherId), { code: 'conflict' });
  assert.equal((await phone.account.db.drafts.keys()).length, 2);
});

test('a photo that arrives after Cancel does not start the form again', async (t) => {
  const { phone } = await openScene(server, t);
  const draft = await fillIn(phone, 'reading', { value: 1 });
  await draft.discard();
  await draft.addPhoto(phone.takePhoto(jpeg));
  assert.deepEqual([await phone.account.db.drafts.keys(), [...phone.disk.files]], [[], []]);
});

test('a wrong clock is taken out of a camera’s time, and not out of a file’s', async (t) => {
  const { owner, phone, gaugeId } = await openScene(server, t);
  phone.clockOut = DAY;
  const june = '2025-06-03T10:00:00.000Z';
  await phone.save('reading', { gaugeId, value: 1 }, undefined, [
    { ...phone.takePhoto(jpeg), takenAt: june, fromExif: true },
    { ...phone.takePhoto(jpeg), takenAt: toIso(server.now() + DAY / 2) },
  ]);
  await phone.sync();
  await owner.sync();
  const [fromFile, fromCamera] = owner
    .all('photo')
    .map(({ takenAt }) => takenAt)
    .sort();
  assert.equal(fromFile, june);
  assert.equal(((server.now() - Date.parse(fromCamera)) / DAY).toFixed(1), '0.5');
});

// Last, because it moves the server's clock for good.
test('only its owner can restore a site, until it is past keeping, and its members get it back', async (t) => {
  const owner = await server.signUp();
  const { id } = await owner.createSite();
  const member = await server.addMember(id);
  const phone = await openPhone(server, member.user);
  t.after(() => phone.kill());
  const listed = async (device) => (await device.get('/sites/deleted')).body.sites.map((site) => site.id);
  const restoring = async (device) => (await device.post(`/sites/${id}/restore`)).status;

  await owner.remove('site', id);
  await phone.sync();
  assert.deepEqual([await listed(owner), await listed(member), phone.all('site')], [[id], [], []]);
  assert.deepEqual([await restoring(member), await restoring(owner)], [403, 200]);
  await phone.sync();
  assert.deepEqual([phone.all('site').length, phone.all('member').length], [1, 2]);

  await owner.remove('site', id);
  server.skip(RETENTION_DAYS * DAY);
  assert.deepEqual([await listed(owner), await restoring(owner)], [[], 410]);
});
