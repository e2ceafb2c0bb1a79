import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { DAY, MINUTE, toIso } from '../../../domain/time.js';
import { plainJpeg } from '../../testing/images.js';
import { startTestServer } from '../../testing/server.js';
import { allItems, succeeds } from '../../testing/sharing.js';

let server, owner;
before(async () => {
  server = await startTestServer();
  owner = await server.signUp();
});
after(() => server.close());

const historyOf = async (reading) => (await succeeds(owner.get(`/readings/${reading.id}/history`))).history;
const restore = ({ entity, siteId, id }) => owner.post(`/sites/${siteId}/${entity}s/${id}/restore`);
const deletedOn = (siteId) => allItems(owner, `/sites/${siteId}/deleted`, { limit: 1 });
const search = (siteId, q) => succeeds(owner.get(`/sites/${siteId}/search?${new URLSearchParams({ q })}`));

test('history keeps who, when and the old value, also of an edit that lost a conflict', async () => {
  const gauge = await owner.createGauge();
  const colleague = await server.addMember(gauge.siteId);
  const reading = await colleague.createReading(gauge, { value: 1 });
  const photo = await succeeds(colleague.uploadPhoto(reading, await plainJpeg()));
  server.skip(10 * MINUTE);
  const offlineAt = toIso(server.now() - MINUTE);
  await owner.edit('reading', reading.id, { value: 2 });
  server.skip(1000);
  await colleague.edit('reading', reading.id, { value: 3 }, { at: offlineAt });
  server.skip(1000);
  await owner.remove('photo', photo.id);

  const history = await historyOf(reading);
  assert.deepEqual(
    history.map(({ action, doneBy, changes }) => [action, doneBy, changes]),
    [
      ['edited', owner.user.id, { value: { from: 1, to: 2 } }],
      ['lost', colleague.user.id, { value: { from: 2, to: 3 } }],
      ['photo-removed', owner.user.id, {}],
    ],
  );
  assert.equal(history[1].at, offlineAt);
});

test('a restored reading counts again, and phones get back its replies and photos', async () => {
  const gauge = await owner.createGauge();
  const reading = await owner.createReading(gauge, { value: 1.5 });
  await owner.create('reply', { readingId: reading.id, text: 'Agreed' });
  await succeeds(owner.uploadPhoto(reading, await plainJpeg()));
  await owner.remove('reading', reading.id);
  const [listed] = await deletedOn(gauge.siteId);
  assert.deepEqual([listed.value, listed.deletedBy, listed.gaugeLabel], [1.5, owner.user.id, gauge.label]);

  server.skip(1000);
  await Promise.all([succeeds(restore(reading)), succeeds(restore(reading))]);

  const { records } = await owner.sync();
  assert.deepEqual(records.map(({ entity }) => entity).sort(), ['gauge', 'photo', 'reading', 'reply']);
  const { latest, readingCount } = owner.records.get(gauge.id);
  assert.deepEqual([latest.value, readingCount], [1.5, 1]);
  assert.deepEqual(
    (await historyOf(reading)).map(({ action }) => action),
    ['deleted', 'restored'],
  );
  assert.deepEqual(await deletedOn(gauge.siteId), []);
});

test('a restored gauge brings back what was on it, but not what was deleted before', async () => {
  const site = await owner.createSite();
  const zone = await owner.create('zone', { siteId: site.id, name: 'Cellar' });
  const gauge = await owner.createGauge({ siteId: site.id, zoneId: zone.id });
  const [kept, mistaken] = [await owner.createReading(gauge), await owner.createReading(gauge)];
  await owner.remove('reading', mistaken.id);
  await owner.remove('gauge', gauge.id);
  await owner.remove('zone', zone.id);
  assert.deepEqual(
    (await deletedOn(site.id)).map(({ entity }) => entity),
    ['gauge'],
  );
  assert.equal((await restore(mistaken)).status, 409);

  await succeeds(restore(gauge));

  const { records } = await owner.sync();
  assert.deepEqual(
    records.filter(({ deleted }) => !deleted).map(({ id }) => id),
    [gauge.id, kept.id],
  );
  assert.equal(owner.records.get(gauge.id).zoneId, null);
  assert.deepEqual(
    (await deletedOn(site.id)).map(({ readingId }) => readingId),
    [mistaken.id],
  );
});

test('nothing is restored through another site, or after 30 days', async () => {
  const reading = await owner.createReading(await owner.createGauge());
  await owner.remove('reading', reading.id);
  assert.equal((await restore({ ...reading, siteId: (await owner.createSite()).id })).status, 404);
  server.skip(30 * DAY);
  assert.deepEqual(await deletedOn(reading.siteId), []);
  assert.equal((await restore(reading)).status, 410);
});

test('activity lists all that people did, each once, at any page size', async () => {
  const site = await owner.createSite();
  const colleague = await server.addMember(site.id);
  const gauge = await owner.createGauge({ siteId: site.id });
  const changes = [1, 2, 3, 4, 5].map((value) =>
    colleague.change('reading', randomUUID(), { gaugeId: gauge.id, value }),
  );
  await colleague.sync(changes);
  await owner.edit('reading', changes[0].recordId, { value: 1.1 });
  await owner.create('reply', { readingId: changes[0].recordId, text: 'Corrected' });
  await owner.remove('gauge', gauge.id);
  await succeeds(restore(gauge));
  server.skip(1000);
  await succeeds(owner.delete(`/sites/${site.id}/members/${colleague.user.id}`));

  const items = await allItems(owner, `/sites/${site.id}/activity`);
  assert.deepEqual(items.map(({ action }) => action).sort(), [
    ...['edited', 'gauge-added', 'gauge-deleted', 'gauge-restored'],
    ...Array(5).fill('read'),
    ...['removed', 'replied'],
  ]);
  assert.deepEqual([items[0].action, items[0].userId], ['removed', colleague.user.id]);
  for (const limit of [1, 2, 3])
    assert.deepEqual(await allItems(owner, `/sites/${site.id}/activity`, { limit }), items);
});

test('search finds labels, zones, comments and replies whatever the case or the accents', async () => {
  const site = await owner.createSite();
  const zone = await owner.create('zone', { siteId: site.id, name: 'FAÇADE nord' });
  const gauge = await owner.createGauge({ siteId: site.id, zoneId: zone.id, label: 'Трещина 1' });
  const reading = await owner.createReading(gauge, { comment: 'Crépi ÉCLATÉ\nsous la fenêtre, ρωγμής' });
  await owner.create('reply', { readingId: reading.id, text: 'Éclaté aussi à droite' });
  await owner.createReading(await owner.createGauge(), { comment: 'éclaté on another site' });
  await owner.remove('reading', (await owner.createReading(gauge, { comment: 'éclaté, deleted' })).id);

  for (const q of ['трещина', 'façade', 'facade ТРЕЩ']) {
    assert.deepEqual(
      (await search(site.id, q)).gauges.map(({ id }) => id),
      [gauge.id],
      q,
    );
  }
  const kinds = async (q) => (await search(site.id, q)).items.map(({ kind }) => kind).sort();
  assert.deepEqual(await kinds('éclaté'), ['comment', 'reply']);
  assert.deepEqual(await kinds('FENETRE crepi ΡΩΓΜΉΣ'), ['comment']);
  assert.deepEqual(await kinds('fenêtre droite'), []);
});

test('search takes punctuation literally, and pages through every match', async () => {
  const gauge = await owner.createGauge();
  const marks = ['50%', 'a_b', '[x]', 'why?', '2*3', 'c:\\d', '(1.5)', "o'clock", '^$', '😀'];
  for (const mark of marks) await owner.createReading(gauge, { comment: `note ${mark}` });
  for (const mark of marks) {
    assert.deepEqual(
      (await search(gauge.siteId, mark)).items.map(({ text }) => text),
      [`note ${mark}`],
    );
  }
  for (const q of ['%', '*', '?', '.', '[']) assert.equal((await search(gauge.siteId, q)).items.length, 1, q);
  assert.equal((await allItems(owner, `/sites/${gauge.siteId}/search`, { q: 'NOTE', limit: 3 })).length, marks.length);
  assert.equal((await owner.get(`/sites/${gauge.siteId}/search?q=%20`)).status, 400);
});
