import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import sharp from 'sharp';
import { eventually } from '../server/testing/process.js';
import { DESKTOP, startApp } from './support/app.js';
import { button, field, fill, goBack, goOffline, goOnline, press, screenshot, see } from './support/page.js';

// The browser can reach no other host. Mapbox's requests are answered here, with a style that has no tiles.
// Its ground is a shape, which only shows if the library's worker runs under the app's content security policy.
const GROUND = [200, 225, 190];
const EUROPE = {
  type: 'Polygon',
  coordinates: [
    [
      [-10, 35],
      [20, 35],
      [20, 60],
      [-10, 60],
      [-10, 35],
    ],
  ],
};
const BLANK_STYLE = {
  version: 8,
  sources: { land: { type: 'geojson', data: EUROPE } },
  layers: [{ id: 'ground', type: 'fill', source: 'land', paint: { 'fill-color': `rgb(${GROUND})` } }],
};
const MAPBOX_TOKEN = `pk.${btoa('{"u":"test","a":"test"}')}.test`;

const app = await startApp({ env: { MAPBOX_TOKEN }, chromiumArgs: ['--enable-unsafe-swiftshader'] });
after(() => app.close());
afterEach(() => app.closePages());

async function open(owner, options) {
  const page = await app.open(owner, { serviceWorkers: 'block', ...options });
  const mapbox = { status: 200, requests: [] };
  await page.context().route(/^https:\/\/\w+\.mapbox\.com\//, (route) => {
    const url = route.request().url();
    mapbox.requests.push(url + (route.request().postData() ?? ''));
    const json = url.includes('/styles/') && mapbox.status === 200 ? BLANK_STYLE : {};
    return route.fulfill({ status: mapbox.status, json, headers: { 'access-control-allow-origin': '*' } });
  });
  return { page, mapbox };
}

async function ownerWithSite() {
  const owner = await app.server.signUp();
  return { owner, site: await owner.createSite() };
}

test('pins show their state, and a tap opens the site or the gauge', async () => {
  const { owner, site } = await ownerWithSite();
  await owner.createSite({ name: 'Old bridge over the canal', lat: 48.8576, lng: 2.3512 });
  const gauge = await owner.createGauge({ siteId: site.id, lat: 48.8556, lng: 2.3532 });
  await owner.create('threshold', { gaugeId: gauge.id, series: 'raw', op: 'gt', value: 1, recipients: [] });
  await owner.createReading(gauge, { value: 1.2 });

  const { page, mapbox } = await open(owner);
  await press(page, 'Map');
  await button(page, 'Mill house, red').waitFor();
  await button(page, 'Old bridge over the canal').waitFor();
  await eventually(async () => {
    const pixel = await page.screenshot({ clip: { x: 20, y: 400, width: 1, height: 1 } });
    return (await sharp(pixel).removeAlpha().raw().toBuffer()).equals(Buffer.from(GROUND));
  });
  await screenshot(page, 'map');

  await press(page, 'North crack, red');
  await page.waitForURL(app.urlOf(`gauges/${gauge.id}`));
  await goBack(page);
  await press(page, 'Mill house, red');
  await page.waitForURL(app.urlOf(`sites/${site.id}`));
  assert.ok(mapbox.requests.some((request) => request.includes('/styles/')));
  assert.doesNotMatch(mapbox.requests.join('\n'), /gljs\.performance|Mill house|48\.85/);
});

test('pins that would hide each other are grouped, and each can still be reached', async () => {
  const { owner, site } = await ownerWithSite();
  await owner.createSite({ name: 'Next door', lat: 48.857, lng: 2.353 });
  await owner.createSite({ name: 'Quay wall', lat: 43.3, lng: 5.37 });
  const gauge = await owner.createGauge({ siteId: site.id, lat: site.lat, lng: site.lng });

  const { page } = await open(owner, { viewport: DESKTOP });
  await press(page, 'Map');
  await button(page, 'Quay wall').waitFor();
  await screenshot(page, 'map-desktop');
  await press(page, '2: Mill house and 1 more');
  await button(page, 'Next door').waitFor();
  await press(page, '2: Mill house and 1 more');
  await see(page, 'At this spot');
  await press(page, /North crack/);
  await page.waitForURL(app.urlOf(`gauges/${gauge.id}`));
});

test("the locate button moves the map to the device's position", async () => {
  const { owner } = await ownerWithSite();
  await owner.createSite({ name: 'Quay wall', lat: 43.3, lng: 5.37 });
  const { page } = await open(owner, {
    geolocation: { latitude: 43.3, longitude: 5.37 },
    permissions: ['geolocation'],
  });
  await press(page, 'Map');
  await button(page, 'Mill house').waitFor();
  await press(page, 'Show my position');
  await button(page, 'Mill house').waitFor({ state: 'detached' });
  assert.ok(await button(page, 'Quay wall').isVisible());
});

test('with location denied, a site is placed by a tap on the map', async () => {
  const { owner, site } = await ownerWithSite();
  const { page } = await open(owner, { permissions: [] });
  await press(page, 'New site');
  await fill(page, { Name: 'Barn' });
  await page
    .getByTestId('map')
    .locator('canvas')
    .click({ position: { x: 250, y: 60 } });
  await field(page, 'Chosen position').waitFor();
  await screenshot(page, 'map-picker');
  const sent = page.waitForResponse((response) => response.request().postData()?.includes('Barn'));
  await press(page, 'Save');
  await sent;

  await owner.sync();
  const barn = owner.all('site').find(({ name }) => name === 'Barn');
  const [north, east] = [barn.lat - site.lat, barn.lng - site.lng];
  assert.ok(north > 0 && north < 0.001 && east > 0 && east < 0.001, `${north}, ${east}`);
});

test('offline it shows the list, and the map comes back with the connection', async () => {
  const { page } = await open((await ownerWithSite()).owner, { serviceWorkers: 'allow' });
  await goOffline(page);
  await press(page, 'Map');
  await see(page, /map unavailable offline/);
  await see(page, '0 gauges');
  await screenshot(page, 'map-offline');
  await goOnline(page);
  await button(page, 'Mill house').waitFor();
});

test('when Mapbox refuses the token it shows the list, and can try again', async () => {
  const { page, mapbox } = await open((await ownerWithSite()).owner);
  mapbox.status = 401;
  await press(page, 'Map');
  await see(page, 'refused the server’s token');
  await see(page, '0 gauges');
  mapbox.status = 200;
  await press(page, 'Try again');
  await button(page, 'Mill house').waitFor();
});

test('a browser without WebGL shows the list', async () => {
  const { page } = await open((await ownerWithSite()).owner);
  await page.evaluate(() => void (HTMLCanvasElement.prototype.getContext = () => null));
  await press(page, 'Map');
  await see(page, 'this device could not draw it');
  await see(page, '0 gauges');
});

test('with no token Mapbox is never called, and a site is placed by pasted coordinates', async (context) => {
  await app.server.restart({ env: { MAPBOX_TOKEN: '' } });
  context.after(() => app.server.restart({ env: { MAPBOX_TOKEN } }));
  const { page, mapbox } = await open((await ownerWithSite()).owner);
  await press(page, 'Map');
  await see(page, 'this server has no Mapbox token');
  await see(page, '0 gauges');

  await press(page, 'New site');
  await fill(page, { Name: 'Barn', Latitude: '-33.8568, 151.2153' });
  assert.equal(await field(page, 'Longitude').inputValue(), '151.2153');
  await screenshot(page, 'map-picker-no-token');
  await press(page, 'Save');
  await see(page, 'No gauges yet');
  assert.deepEqual(mapbox.requests, []);
});
