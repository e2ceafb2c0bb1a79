import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { randomUUID } from 'node:crypto';
import { DAY, HOUR, MINUTE, toIso } from '../../../domain/time.js';
import { readingEdits } from '../../data/readingEdits.js';
import { startTestServer } from '../../testing/server.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

const ago = (ms) => toIso(server.now() - ms);

async function withReading(fields) {
  const owner = await server.signUp();
  const gauge = await owner.createGauge();
  return { owner, gauge, reading: await owner.createReading(gauge, fields) };
}

test('a site, zone, gauge and reading made offline arrive in one sync, compensated, and reach a second device', async () => {
  const phone = await server.signUp();
  const [siteId, zoneId, gaugeId, readingId] = Array.from({ length: 4 }, () => randomUUID());
  const gauge = {
    siteId,
    zoneId,
    type: 'crack',
    kind: 'mechanical',
    model: 'G1',
    label: 'A',
    unit: 'mm',
    baseLengthMm: 100,
  };
  const { results } = await phone.sync([
    phone.change('site', siteId, { name: 'Cellar', lat: 1, lng: 2 }),
    phone.change('zone', zoneId, { siteId, name: 'North façade' }),
    phone.change('gauge', gaugeId, gauge),
    phone.change('reading', readingId, { gaugeId, value: 0.5, tempC: 30, authorId: randomUUID(), compensatedValue: 9 }),
  ]);
  assert.deepEqual(new Set(results.map(({ status }) => status)), new Set(['applied']));
  const tablet = phone.another();
  await tablet.sync();
  assert.deepEqual(tablet.records, phone.records);
  const { compensatedValue, authorId, tempOrigin } = tablet.records.get(readingId);
  assert.deepEqual([compensatedValue, authorId, tempOrigin], [0.488, phone.user.id, 'typed']);
  assert.deepEqual((await tablet.sync()).records, []);
});

test('a change sent twenty times at once acts once, and a late repeat undoes nothing', async () => {
  const { owner, gauge } = await withReading();
  const change = owner.change('reading', randomUUID(), { gaugeId: gauge.id, value: 1 });
  const replies = await Promise.all(Array.from({ length: 20 }, () => owner.another().sync([change])));
  assert.ok(replies.every(({ results }) => results[0].status === 'applied'));
  await owner.edit('reading', change.recordId, { value: 1.1 });
  await owner.sync([change]);
  assert.equal(owner.records.get(change.recordId).value, 1.1);
  assert.equal(owner.records.get(gauge.id).readingCount, 2);
});

test('a refused change blocks only what depends on it, and can be sent again once corrected', async () => {
  const { owner, gauge } = await withReading();
  const bad = owner.change('reading', randomUUID(), { gaugeId: gauge.id, value: 51 });
  const { results } = await owner.sync([
    bad,
    owner.change('reply', randomUUID(), { readingId: bad.recordId, text: 'Check' }),
    { id: randomUUID(), entity: 'planet' },
    owner.change('reading', randomUUID(), { gaugeId: gauge.id, value: 1 }),
  ]);
  assert.deepEqual(
    results.map(({ error }) => error?.code),
    ['invalid', 'not_found', 'invalid', undefined],
  );
  assert.deepEqual(results[0].error.fields, { value: 'Must be between -50 and 50 mm' });
  const corrected = await owner.sync([{ ...bad, fields: { ...bad.fields, value: 5.1 } }]);
  assert.equal(corrected.results[0].status, 'applied');
});

test('the later edit wins per field whichever arrives first, and the loser is kept in the history', async () => {
  const { owner, gauge } = await withReading();
  const { id } = await owner.create('reading', { gaugeId: gauge.id, value: 1 }, { at: ago(HOUR) });
  await owner.another().edit('reading', id, { value: 3 }, { at: ago(10 * MINUTE) });
  const merged = await owner.another().edit('reading', id, { value: 2, comment: 'Damp' }, { at: ago(20 * MINUTE) });
  assert.deepEqual([merged.value, merged.comment, merged.edited], [3, 'Damp', true]);
  const history = await readingEdits.whereAny(server.app.db, 'readingId', [id]);
  assert.deepEqual(history.find(({ action }) => action === 'lost').changes, { value: { from: 3, to: 2 } });
});

test("one device's edits apply in their order, whatever its clock did", async () => {
  const { owner, reading } = await withReading();
  await owner.edit('reading', reading.id, { value: 1 });
  assert.equal((await owner.edit('reading', reading.id, { value: 2 }, { at: ago(DAY) })).value, 2);
});

test('a delete beats a later edit', async () => {
  const { owner, gauge, reading } = await withReading();
  await owner.edit('reading', reading.id, undefined, { deleted: true, at: ago(HOUR) });
  assert.equal((await owner.another().edit('reading', reading.id, { value: 2 })).deleted, true);
  assert.equal(owner.records.get(gauge.id).latest, null);
});

test('a phone a day ahead gets correct times, and does not win over a later edit', async () => {
  const { owner, gauge } = await withReading();
  const { id } = await owner.create('reading', { gaugeId: gauge.id, value: 1 }, { at: ago(2 * HOUR) });
  await owner.edit('reading', id, { value: 3 }, { at: ago(10 * MINUTE) });
  const fast = owner.another();
  const at = ago(HOUR - DAY);
  const added = fast.change('reading', randomUUID(), { gaugeId: gauge.id, value: 1 }, { at });
  await fast.sync([fast.change('reading', id, { value: 2 }, { at }), added], { sentAt: ago(-DAY) });
  assert.equal(fast.records.get(id).value, 3);
  assert.ok(Math.abs(Date.parse(fast.records.get(added.recordId).takenAt) - (server.now() - HOUR)) < MINUTE);
});

test('a takenAt a little ahead becomes now, and one far ahead is refused', async () => {
  const { owner, gauge, reading } = await withReading({ takenAt: ago(-4 * MINUTE) });
  assert.ok(Date.parse(reading.takenAt) <= server.now());
  const result = await owner.attempt('reading', randomUUID(), { gaugeId: gauge.id, value: 1, takenAt: ago(-HOUR) });
  assert.match(result.error.message, /future/);
});

test('the first reading sets the baseline, and only its correction or the owner moves it', async () => {
  const { owner, gauge, reading } = await withReading({ value: 13.4, takenAt: ago(30 * DAY) });
  await owner.createReading(gauge, { value: 13, takenAt: ago(90 * DAY) });
  const later = await owner.createReading(gauge, { value: 13.9 });
  assert.deepEqual(owner.records.get(gauge.id).baseline, { value: 13.4, takenAt: reading.takenAt });
  assert.equal(later.movement, 0.5);
  assert.equal(owner.records.get(gauge.id).rate.change, 0.5);

  await owner.edit('reading', reading.id, { value: 13.5 });
  assert.equal(owner.records.get(later.id).movement, 0.4);
  await owner.edit('gauge', gauge.id, { baseline: { value: 13, takenAt: ago(90 * DAY) } });
  await owner.edit('reading', reading.id, { value: 13.6 });
  assert.equal(owner.records.get(later.id).movement, 0.9);
});

test('a change of base length sends every reading again, recomputed, however many there are', async () => {
  const { owner, gauge } = await withReading({ tempC: 30 });
  for (let batch = 0; batch < 3; batch++) {
    const fields = { gaugeId: gauge.id, value: 0.5, tempC: 30 };
    await owner.sync(Array.from({ length: 1000 }, () => owner.change('reading', randomUUID(), fields)));
  }
  await owner.edit('gauge', gauge.id, { baseLengthMm: 200 });
  await server.runJobs();
  await owner.sync();
  assert.equal(owner.all('reading').filter(({ compensatedValue }) => compensatedValue === 0.476).length, 3001);
});

test('a record stays on its own site and gauge, and its id is its own', async () => {
  const { owner, gauge, reading } = await withReading();
  const other = await owner.createGauge();
  const zone = await owner.create('zone', { siteId: other.siteId, name: 'Elsewhere' });
  for (const change of [
    ['reading', reading.id, { gaugeId: other.id }],
    ['gauge', gauge.id, { siteId: other.siteId }],
    ['gauge', gauge.id, { zoneId: zone.id }],
    ['gauge', gauge.id, { type: 'tilt', unit: 'deg' }],
    ['reading', zone.id, { gaugeId: gauge.id, value: 1 }],
  ]) {
    assert.equal((await owner.attempt(...change)).status, 'refused', JSON.stringify(change));
  }
});

test('a site is deleted only once it has no gauges, and a deleted gauge refuses new readings', async () => {
  const { owner, gauge } = await withReading();
  const refused = await owner.attempt('site', gauge.siteId, undefined, { deleted: true });
  assert.match(refused.error.message, /still has gauges/);
  await owner.remove('gauge', gauge.id);
  assert.equal((await owner.attempt('reading', randomUUID(), { gaugeId: gauge.id, value: 1 })).error.code, 'not_found');
  assert.deepEqual(await owner.remove('site', gauge.siteId), { entity: 'site', id: gauge.siteId, deleted: true });
});

test('a gauge outlives its zone', async () => {
  const { owner, gauge } = await withReading();
  const zone = await owner.create('zone', { siteId: gauge.siteId, name: 'Attic' });
  await owner.edit('gauge', gauge.id, { zoneId: zone.id });
  await owner.remove('zone', zone.id);
  assert.equal(owner.records.get(gauge.id).zoneId, null);
  assert.equal((await owner.createGauge({ siteId: gauge.siteId, zoneId: zone.id })).zoneId, null);
});

test('more than 1,000 changes, or a made-up cursor, is refused whole', async () => {
  const owner = await server.signUp();
  const changes = Array.from({ length: 1001 }, () => owner.change('site', randomUUID(), {}));
  assert.equal((await owner.post('/sync', { deviceId: owner.deviceId, changes })).status, 413);
  assert.equal((await owner.post('/sync', { deviceId: owner.deviceId, cursor: 'anything' })).status, 400);
});

test('a reading whose visit never reached the server is kept, without it', async () => {
  const owner = await server.signUp();
  const reading = await owner.createReading(await owner.createGauge(), { value: 1.5, visitId: randomUUID() });
  assert.deepEqual([reading.value, reading.visitId], [1.5, null]);
});
