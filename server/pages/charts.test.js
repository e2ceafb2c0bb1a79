import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { DAY, toIso } from '../../domain/time.js';
import { startTestServer } from '../testing/server.js';
import { succeeds, viewLink } from '../testing/sharing.js';

const server = await startTestServer();
after(() => server.close());
const owner = await server.signUp();

const dayAt = (day) => toIso(Date.UTC(2024, 0, 1) + day * DAY);
const pageOf = async (gauge) => succeeds(server.anonymous.get((await viewLink(owner, gauge.siteId)).url));
const linePath = (html) => /class="series"[^]*?<path d="([^"]+)" fill="none"/.exec(html)[1];

async function addReadings(gauge, days, valueOn) {
  const changes = days.map((day) =>
    owner.change('reading', randomUUID(), { gaugeId: gauge.id, takenAt: dayAt(day), value: valueOn(day) }),
  );
  await owner.sync(changes);
  return changes.map(({ recordId }) => recordId);
}

test('a link’s chart draws no line through a sensor’s silence', async () => {
  const gauge = await owner.createGauge({ kind: 'connected' });
  await addReadings(gauge, [0, 1, 2, 3, 63, 64], () => 1);
  assert.equal(linePath(await pageOf(gauge)).match(/M/g).length, 2);
});

test('a link’s chart is level across a replacement, also where a bucket would hold both instruments', async () => {
  const gauge = await owner.createGauge();
  const ids = await addReadings(gauge, [...Array(700).keys()], (day) => (day <= 349 ? 10 : 3));
  const step = { at: dayAt(350), closingId: ids[349], openingId: ids[350], closing: 10, opening: 3 };
  await owner.edit('gauge', gauge.id, { replacements: [step] });
  const html = await pageOf(gauge);
  assert.equal(new Set(linePath(html).match(/(?<=,)[\d.]+/g)).size, 1);
  assert.match(html, /Gauge replaced/);
  for (const points of [2, 3, 7]) {
    const { buckets } = await succeeds(owner.get(`/gauges/${gauge.id}/series?points=${points}`));
    assert.ok(buckets.length <= points && buckets.every(({ min, max }) => min === max));
  }
});

test('a link speaks in the site’s zone and units', async () => {
  const site = await owner.createSite({ timeZone: 'America/New_York', units: 'imperial' });
  const gauge = await owner.createGauge({ siteId: site.id });
  await addReadings(gauge, [0], () => 12.7);
  assert.match(await pageOf(gauge), /0\.50+ in[^]*31 Dec 2023, 19:00[^]*America\/New_York/);
});
