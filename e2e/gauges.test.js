import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { startWeatherStandIn } from '../standins/weather.js';
import { startApp } from './support/app.js';
import { fill, goBack, press, see, seeNo, waitUntilSynced } from './support/page.js';

const weather = await startWeatherStandIn({ weatherAt: () => ({ tempC: 7.5, humidityPct: 81 }) });
const app = await startApp({ env: { WEATHER_URL: weather.url } });
after(() => Promise.all([app.close(), weather.close()]));
afterEach(() => app.closePages());

async function settle(page, owner) {
  await page.goto(app.urlOf());
  await waitUntilSynced(page);
  await owner.sync();
}

test('online, Add reading fills in the weather and the reading says where it came from', async () => {
  const owner = await app.server.signUp();
  const gauge = await owner.createGauge();
  const page = await app.open(owner, { path: `gauges/${gauge.id}` });
  await press(page, 'Add reading');
  await see(page, 'Temperature from the weather');
  await fill(page, { Value: '0.5', Humidity: '60' });
  await press(page, 'Save');
  await see(page, '7.5 °C from the weather');

  await settle(page, owner);
  const [{ tempC, tempOrigin, humidityPct, humidityOrigin }] = owner.all('reading');
  assert.deepEqual([tempC, tempOrigin, humidityPct, humidityOrigin], [7.5, 'weather', 60, 'typed']);
});

test('many gauges are made from one, with its thresholds, and can be searched', async () => {
  const owner = await app.server.signUp();
  const gauge = await owner.createGauge({ label: 'Pier 1', baseLengthMm: 250 });
  await owner.create('threshold', { gaugeId: gauge.id, series: 'movement', op: 'absGt', value: 1, recipients: [] });
  const page = await app.open(owner, { path: `gauges/${gauge.id}` });
  await press(page, /Add more gauges like this/);
  await fill(page, { 'How many': '40' });
  await see(page, 'Pier 2, Pier 3 … Pier 41');
  await press(page, 'Add gauges');
  await fill(page, { 'Search gauges': 'pier 41' });
  await see(page, /^Pier 41$/);
  await seeNo(page, /^Pier 2$/);

  await settle(page, owner);
  assert.equal(owner.all('gauge').filter(({ baseLengthMm }) => baseLengthMm === 250).length, 41);
  assert.equal(new Set(owner.all('threshold').map(({ gaugeId }) => gaugeId)).size, 41);
});

test('a site can be deleted only once its gauges are gone', async () => {
  const owner = await app.server.signUp();
  const gauge = await owner.createGauge();
  const page = await app.open(owner, { path: `sites/${gauge.siteId}` });
  await press(page, 'Edit site');
  await press(page, 'Delete site');
  await see(page, 'It still has 1 gauge');
  await press(page, 'OK');
  await goBack(page);

  await press(page, /^North crack/);
  await press(page, 'Edit gauge');
  await press(page, /Archive gauge/);
  await see(page, 'This gauge is archived');
  await press(page, 'Edit gauge');
  await press(page, /Delete gauge/);
  await press(page, 'Delete');
  await see(page, 'No gauges yet');

  await press(page, 'Edit site');
  await press(page, 'Delete site');
  await press(page, 'Delete');
  await see(page, 'Create your first site');
  await settle(page, owner);
  assert.deepEqual(owner.all('site'), []);
});

test('the browser’s back button follows the screens', async () => {
  const owner = await app.server.signUp();
  const gauge = await owner.createGauge();
  const page = await app.open(owner);
  await press(page, /^Mill house/);
  await press(page, /^North crack/);
  await page.waitForURL(app.urlOf(`gauges/${gauge.id}`));
  await page.goBack();
  await see(page, 'Add gauge');
  await page.goBack();
  await see(page, 'New site');
});
