import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { DAY, HOUR, MINUTE, toIso } from '../../../domain/time.js';
import { simulatedWeather, startWeatherStandIn } from '../../../standins/weather.js';
import { startTestServer } from '../../testing/server.js';

let source, server, owner;
before(async () => {
  source = await startWeatherStandIn();
  server = await startTestServer({ env: { WEATHER_URL: source.url } });
  owner = await server.signUp();
});
after(() => Promise.all([server.close(), source.close()]));

// Each test has days of its own, so that none is answered from another's look-ups.
let day = Date.UTC(2025, 5, 1, 9, 10);
const newTime = () => (day += DAY);

async function settled(reading, device = owner) {
  await server.runJobs();
  const { tempC, tempOrigin, humidityPct } = await device.fresh(reading.id);
  return { tempC, tempOrigin, humidityPct };
}
const fromWeather = (time) => ({ ...simulatedWeather(time), tempOrigin: 'weather' });
const BLANK = { tempC: null, tempOrigin: null, humidityPct: null };

test('a reading takes the weather of its time, asked for once and only to about a kilometre', async () => {
  const time = newTime();
  const gauge = await owner.createGauge();
  const neighbour = await owner.createGauge({ siteId: gauge.siteId });
  source.requests.length = 0;
  const reading = await owner.createReading(gauge, { takenAt: toIso(time) });
  await owner.createReading(neighbour, { takenAt: toIso(time) });
  assert.deepEqual(await settled(reading), fromWeather(time));
  assert.notEqual(owner.records.get(gauge.id).latest.compensatedValue, null);
  assert.deepEqual(source.requests, [{ lat: '48.86', lng: '2.35', time: toIso(time) }]);
});

test('a typed temperature, even 0, is never overwritten', async () => {
  const reading = await owner.createReading(await owner.createGauge(), { tempC: 0, takenAt: toIso(newTime()) });
  await settled(reading);
  await owner.edit('reading', reading.id, { takenAt: toIso(newTime()) });
  assert.deepEqual(await settled(reading), { ...fromWeather(day), tempC: 0, tempOrigin: 'typed' });
});

test('an indoor gauge takes no weather, and changing that or the time redoes the look-up', async () => {
  const gauge = await owner.createGauge({ indoor: true });
  const reading = await owner.createReading(gauge, { takenAt: toIso(newTime()) });
  assert.deepEqual(await settled(reading), BLANK);
  assert.equal((await owner.get(`/gauges/${gauge.id}/conditions`)).body.tempC, null);
  await owner.edit('gauge', gauge.id, { indoor: false });
  assert.deepEqual(await settled(reading), fromWeather(day));
  await owner.edit('reading', reading.id, { takenAt: toIso(day + 6 * HOUR) });
  assert.deepEqual(await settled(reading), fromWeather(day + 6 * HOUR));
  await owner.edit('gauge', gauge.id, { indoor: true });
  assert.deepEqual(await settled(reading), BLANK);
});

test('a nudged pin keeps the weather, which the source may no longer have, and a real move asks again', async () => {
  const gauge = await owner.createGauge();
  const reading = await owner.createReading(gauge, { takenAt: toIso(newTime()) });
  await settled(reading);
  const askedAfter = async (entity, id, position) => {
    source.requests.length = 0;
    await owner.edit(entity, id, position);
    assert.deepEqual(await settled(reading), fromWeather(day));
    return source.requests.map(({ lat }) => lat);
  };
  assert.deepEqual(await askedAfter('site', gauge.siteId, { lat: 48.8549 }), []);
  assert.deepEqual(await askedAfter('site', gauge.siteId, { lat: 45 }), ['45']);
  assert.deepEqual(await askedAfter('gauge', gauge.id, { lat: 44.994, lng: 2.3523 }), []);
  assert.deepEqual(await askedAfter('gauge', gauge.id, { lat: 46 }), ['46']);
});

test('a failed look-up is retried three times over an hour, across a restart, and invents nothing', async () => {
  Object.assign(source, { failWith: 503, requests: [] });
  const reading = await owner.createReading(await owner.createGauge(), { takenAt: toIso(newTime()) });
  assert.deepEqual(await settled(reading), BLANK);
  await server.restart();
  for (let minute = 0; minute < 60; minute += 5) await server.advance(5 * MINUTE);
  assert.equal(source.requests.length, 4);
  await server.advance(DAY);
  assert.equal(source.requests.length, 4);
  source.failWith = null;
});

test('the form is given the conditions and their origin', async () => {
  const { body } = await owner.get(`/gauges/${(await owner.createGauge()).id}/conditions?time=${toIso(newTime())}`);
  assert.deepEqual(body, { ...simulatedWeather(day), origin: 'weather' });
});

test('setting a source later fills the blanks, here from Open-Meteo at the nearest hour', async () => {
  await server.restart({ env: { WEATHER_URL: '' } });
  const midnight = Date.UTC(2025, 0, 10);
  const reading = await owner.createReading(await owner.createGauge(), { takenAt: toIso(midnight - 10 * MINUTE) });
  assert.deepEqual(await settled(reading), BLANK);
  await server.restart({ env: { WEATHER_URL: source.url, WEATHER_FORMAT: 'open-meteo' } });
  assert.deepEqual(await settled(reading), fromWeather(midnight));
});

test('a null from the source stays a blank', async () => {
  source.weatherAt = () => ({ tempC: null, humidityPct: null });
  assert.deepEqual(
    await settled(await owner.createReading(await owner.createGauge(), { takenAt: toIso(newTime()) })),
    BLANK,
  );
});
