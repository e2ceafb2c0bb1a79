import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { byTakenAt, DAY, HOUR, MINUTE, toIso } from '../../../domain/time.js';
import { gauges } from '../../data/gauges.js';
import { startTestServer } from '../../testing/server.js';

const START = Date.UTC(2024, 0, 1, 0, 7);
const STEP = 100 * MINUTE;
const COUNT = 6000;

let server, owner, gauge;
before(async () => {
  server = await startTestServer();
  owner = await server.signUp();
  gauge = await owner.createGauge();
  const changes = Array.from({ length: COUNT }, (_, index) =>
    owner.change('reading', randomUUID(), {
      gaugeId: gauge.id,
      takenAt: toIso(START + index * STEP),
      value: Math.round(Math.sin(index / 50) * 300 + (index % 7)) / 100,
      tempC: index % 500 < 100 ? null : index % 30,
    }),
  );
  while (changes.length > 0) await owner.sync(changes.splice(-1000));
});
after(() => server.close());

const seriesOf = async (query) =>
  (await owner.get(`/gauges/${gauge.id}/series?${new URLSearchParams(query)}`)).body.buckets;
const inOrder = () => owner.all('reading').sort(byTakenAt);

function assertSpread(spread, values) {
  if (values.length === 0) return assert.equal(spread, null);
  assert.deepEqual([spread.min, spread.max], [Math.min(...values), Math.max(...values)]);
  assert.ok(Math.abs(spread.mean - values.reduce((sum, value) => sum + value) / values.length) < 1e-8);
}

/** Each bucket must describe exactly the next `count` readings of the range. */
async function assertExact({ from, to, points }) {
  const buckets = await seriesOf({ from: toIso(from), to: toIso(to), points });
  const left = inOrder().filter(({ takenAt }) => Date.parse(takenAt) >= from && Date.parse(takenAt) <= to);
  assert.ok(buckets.length <= points);
  for (const bucket of buckets) {
    const readings = left.splice(0, bucket.count);
    const valuesOf = (field) => readings.map((reading) => reading[field]).filter((value) => value !== null);
    assertSpread(bucket, valuesOf('value'));
    assertSpread(bucket.compensated, valuesOf('compensatedValue'));
    assertSpread(bucket.tempC, valuesOf('tempC'));
  }
  assert.equal(left.length, 0);
}

function assertExactOnAnyRange() {
  const time = fc.integer({ min: START - 20 * DAY, max: START + COUNT * STEP + 20 * DAY });
  const points = fc.oneof(fc.integer({ min: 1, max: 30 }), fc.integer({ min: 30, max: 1000 }));
  const exact = (a, b, count) => assertExact({ from: Math.min(a, b), to: Math.max(a, b), points: count });
  return fc.assert(fc.asyncProperty(time, time, points, exact), { seed: 7, numRuns: 30 });
}

async function rollUp() {
  await server.advance(HOUR);
  await owner.sync();
  assert.equal((await gauges.byId(server.app.db, gauge.id)).stale, null);
}

test('charts are exact before and after the rollups are built', async () => {
  await assertExactOnAnyRange();
  await rollUp();
  await assertExactOnAnyRange();
});

test('charts stay exact when readings are late, moved, deleted or recomputed', async () => {
  const readings = inOrder();
  await owner.createReading(gauge, { value: 40, takenAt: toIso(START + 100 * DAY) });
  await owner.edit('reading', readings[3000].id, { takenAt: toIso(START + 5 * DAY + 1) });
  for (const index of [0, 4000, COUNT - 1]) await owner.remove('reading', readings[index].id);
  await assertExactOnAnyRange();
  await owner.edit('gauge', gauge.id, { alphaPerC: 7e-5 });
  await server.runJobs();
  await owner.sync();
  await assertExactOnAnyRange();
  await rollUp();
  await assertExactOnAnyRange();
  assert.equal((await seriesOf({ points: 1 }))[0].max, 40);
});

test('readings that fit are each a bucket at their own time', async () => {
  const readings = inOrder().slice(10, 20);
  const buckets = await seriesOf({ from: readings[0].takenAt, to: readings[9].takenAt });
  assert.deepEqual(
    buckets.map(({ at }) => at),
    readings.map(({ takenAt }) => takenAt),
  );
});

test('pages of readings run newest first to the very end', async () => {
  const listed = [];
  for (let next = ''; next !== null;) {
    const { body } = await owner.get(`/gauges/${gauge.id}/readings?limit=1000${next && `&after=${next}`}`);
    listed.push(...body.readings);
    next = body.next;
  }
  assert.deepEqual(listed, inOrder().reverse());
});

test('a bad range or limit is refused with its cause', async () => {
  for (const query of [
    'readings?limit=1001',
    'readings?after=x',
    'series?from=yesterday',
    'series?from=2025-01-02&to=2025-01-01',
  ]) {
    const { status, body } = await owner.get(`/gauges/${gauge.id}/${query}`);
    assert.deepEqual([status, body.error.code], [400, 'invalid']);
  }
});
