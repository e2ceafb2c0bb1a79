import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { DAY, HOUR, MINUTE, toIso } from '../../../domain/time.js';
import { simulatedWeather, startWeatherStandIn } from '../../../standins/weather.js';
import { readingsPage } from '../../data/readings.js';
import { formOf } from '../../testing/client.js';
import { startTestServer } from '../../testing/server.js';
import { succeeds } from '../../testing/sharing.js';

const START = Date.UTC(2023, 0, 1);

let source, server, owner;
before(async () => {
  source = await startWeatherStandIn();
  server = await startTestServer({ env: { WEATHER_URL: source.forecastUrl, WEATHER_FORMAT: 'open-meteo' } });
  owner = await server.signUp();
});
beforeEach(() => Object.assign(source, { requests: [], failWith: null, weatherAt: simulatedWeather }));
after(() => Promise.all([server.close(), source.close()]));

// Each gauge has a position of its own, so that none is answered from another's look-ups.
let lat = 10;
const newGauge = (device = owner) => device.createGauge({ lat: lat++, lng: 2 });

async function importedGauge(count, every) {
  const gauge = await newGauge();
  const rows = Array.from({ length: count }, (_, index) => `${toIso(START + index * every)},1`);
  const file = Buffer.from(['time,mm', ...rows].join('\n'));
  await succeeds(owner.post(`/gauges/${gauge.id}/import`, formOf({ timeColumn: 'time', valueColumn: 'mm', file })));
  return gauge;
}

async function assertFilled(gauge, count) {
  const rows = await readingsPage(server.app.db, gauge.id, { limit: count });
  const right = ({ takenAt, tempC }) => tempC === simulatedWeather(Math.round(takenAt / HOUR) * HOUR).tempC;
  assert.equal(rows.filter(right).length, count);
}

test('a year without temperatures is filled from the archive in a call a fortnight', async () => {
  const gauge = await importedGauge(10_512, 50 * MINUTE);
  await server.runJobs();
  await assertFilled(gauge, 10_512);
  assert.equal(source.requests.length, 27);
});

test("after a 429 nothing is asked until the time given, another user's new reading goes first, and none is lost", async () => {
  Object.assign(source, { failWith: 429, retryAfter: '7200' });
  const gauge = await importedGauge(10, 14 * DAY);
  const other = await server.signUp();
  const reading = await other.createReading(await newGauge(other));
  await server.runJobs();
  await server.advance(HOUR);
  assert.equal(source.requests.length, 2, 'one call each to the forecast and the archive');
  for (let refusals = 0; refusals < 5; refusals++) await server.advance(3 * HOUR);

  Object.assign(source, { failWith: null, requests: [] });
  await server.advance(3 * HOUR);
  assert.ok(source.requests.findIndex(({ start_date }) => start_date > '2024') < 2);
  assert.equal((await other.fresh(reading.id)).tempOrigin, 'weather');
  await assertFilled(gauge, 10);
});

test("history takes at most half of the source's calls in a minute", async () => {
  server.skip(MINUTE);
  const gauge = await importedGauge(310, -14 * DAY);
  const startedAt = server.now();
  await server.runJobs();
  assert.ok(source.requests.length <= 300 * Math.ceil((server.now() - startedAt) / MINUTE));
  await server.advance(2 * MINUTE);
  await assertFilled(gauge, 310);
});

test("moving a site keeps an old reading's temperature until the source gives the new one", async () => {
  const gauge = await owner.createGauge();
  const { id } = await owner.createReading(gauge, { takenAt: toIso(START) });
  await server.runJobs();
  async function afterMovingTo(newLat) {
    await owner.edit('site', gauge.siteId, { lat: newLat });
    for (let tries = 0; tries < 5; tries++) await server.advance(HOUR);
    return (await owner.fresh(id)).tempC;
  }
  source.failWith = 400;
  assert.equal(await afterMovingTo(-30), simulatedWeather(START).tempC);
  Object.assign(source, { failWith: null, weatherAt: () => ({ tempC: 28, humidityPct: 40 }) });
  assert.equal(await afterMovingTo(-31), 28);
});
