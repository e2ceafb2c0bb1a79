import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { after, afterEach, test } from 'node:test';
import { PASSWORD } from '../server/testing/client.js';
import { eventually } from '../server/testing/process.js';
import { startApp } from './support/app.js';
import {
  attach,
  button,
  field,
  fill,
  goBack,
  goOffline,
  goOnline,
  openTab,
  photoFile,
  press,
  screenshot,
  see,
  seeNo,
  signIn,
  text,
  waitUntilSynced,
} from './support/page.js';

// To a browser, nas.lan is as insecure as any other plain HTTP host.
const app = await startApp({
  chromiumArgs: ['--host-resolver-rules=MAP nas.lan 127.0.0.1, MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
});
const ON_LAN = app.server.url.replace('127.0.0.1', 'nas.lan');
const TOUCH = { isMobile: true, hasTouch: true };
after(() => app.close());
afterEach(() => app.closePages());

async function signInAt(origin, options) {
  const owner = await app.server.signUp();
  const gauge = await owner.createGauge();
  const page = await app.open(null, options);
  await page.goto(origin);
  await signIn(page, owner.user.email, PASSWORD);
  const onServer = async () =>
    (await owner.get(`/gauges/${gauge.id}/readings`)).body.readings.map(({ value }) => value);
  return { owner, page, gaugeUrl: `${origin}/app/gauges/${gauge.id}`, onServer };
}

async function typeReading(page, value) {
  await press(page, 'Add reading');
  await fill(page, { Value: value });
}

test('every tab starts again offline, at the address that it shows', async () => {
  const { page } = await signInAt(app.server.url);
  await goOffline(page);
  for (const tab of ['Alerts', 'Sensors', 'Sync', 'Settings', 'Sites']) {
    await openTab(page, tab);
    await page.waitForURL(tab === 'Sites' ? /\/app\/?$/ : `**/${tab.toLowerCase()}`);
    await page.reload();
    await page.getByRole('tab', { name: tab, selected: true }).waitFor();
  }
  await page.reload();
  await see(page, 'Mill house');
});

test('a phone is offered installing until it declines, and Settings uses the browser’s own dialog', async () => {
  const { page } = await signInAt(app.server.url, TOUCH);
  await see(page, 'Add Hairline to your home screen');
  await screenshot(page, 'install-offer');
  await press(page, 'Install');
  await see(page, 'Open the browser’s menu');
  await press(page, 'OK');
  await press(page, 'Not now');
  await seeNo(page, 'Add Hairline to your home screen');

  await openTab(page, 'Settings');
  await page.evaluate(() => {
    const prompt = async () => window.dispatchEvent(new Event('appinstalled'));
    window.dispatchEvent(Object.assign(new Event('beforeinstallprompt'), { prompt }));
  });
  await press(page, 'Install on this device');
  await seeNo(page, 'Install on this device');
});

test('unsent work brings a warning unless the browser has promised to keep it', async () => {
  const { page, gaugeUrl } = await signInAt(app.server.url);
  await goOffline(page);
  await page.goto(gaugeUrl);
  await typeReading(page, '0.4');
  await press(page, 'Save');
  await see(page, 'not synced');
  await page.goto(app.urlOf('sync'));
  await see(page, 'This browser may clear unsent work');
  await screenshot(page, 'storage-warning');

  await page.addInitScript(() => (navigator.storage.persist = async () => true));
  await page.reload();
  await see(page, '1 item to send');
  await seeNo(page, 'This browser may clear unsent work');
});

test('an unsent photo that version 1.0 stored as a Blob still reaches the server', async () => {
  const { owner, page, gaugeUrl } = await signInAt(app.server.url);
  await goOffline(page);
  await page.goto(gaugeUrl);
  await typeReading(page, '0.4');
  await attach(page, 'Choose photo', await photoFile());
  await press(page, 'Save');
  await see(page, 'not synced');
  const converted = await page.evaluate(async () => {
    const resultOf = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const store = (await resultOf(indexedDB.open('hairline-files')))
      .transaction('files', 'readwrite')
      .objectStore('files');
    const keys = (await resultOf(store.getAllKeys())).filter((key) => /^bytes:.*\/photos\//.test(key));
    for (const key of keys) {
      store.put(new Blob([await resultOf(store.get(key))], { type: 'image/jpeg' }), key.replace('bytes:', ''));
      store.delete(key);
    }
    await new Promise((resolve) => (store.transaction.oncomplete = resolve));
    return keys.length;
  });
  assert.equal(converted, 1);
  await page.goto(app.urlOf());
  await goOnline(page);
  await waitUntilSynced(page);
  await owner.sync();
  assert.equal(owner.all('photo').length, 1);
});

test('a new version waits for an open form, and updating keeps what was typed', async (t) => {
  let release = '';
  const proxy = http.createServer(async (request, response) => {
    const { url, method, headers } = request;
    if (url.endsWith('/serviceWorker.js')) {
      const script = await (await fetch(app.server.url + url)).text();
      return response.setHeader('content-type', 'text/javascript').end(script.replace('"version":"', `$&${release}`));
    }
    const answer = (reply) => reply.pipe(response.writeHead(reply.statusCode, reply.headers));
    const onward = request.pipe(http.request(app.server.url + url, { method, headers }, answer));
    onward.on('error', () => response.destroy());
    response.on('close', () => response.writableEnded || onward.destroy());
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  t.after(() => proxy.close().closeAllConnections());
  const { page, gaugeUrl } = await signInAt(`http://127.0.0.1:${proxy.address().port}`);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  assert.equal(await text(page, 'A new version').count(), 0);
  await page.goto(gaugeUrl);
  await typeReading(page, '0.77');

  release = 'next';
  await page.evaluate(async () => {
    document.dispatchEvent(new Event('visibilitychange'));
    await new Promise((resolve) => navigator.serviceWorker.addEventListener('controllerchange', resolve));
  });
  assert.equal(await field(page, 'Value').inputValue(), '0.77');
  assert.equal(await text(page, 'A new version').count(), 0);

  await goBack(page);
  await page.waitForURL(gaugeUrl);
  await goBack(page);
  await see(page, 'A new version is ready');
  await Promise.all([page.waitForEvent('load'), press(page, 'Update')]);
  await see(page, 'Mill house');
  assert.equal(await text(page, 'A new version').count(), 0);
  await page.goto(`${gaugeUrl}/reading-form`);
  assert.equal(await field(page, 'Value').inputValue(), '0.77');
});

test('on plain HTTP the app signs in, shows its address as a code, and says what is missing', async () => {
  const { page, gaugeUrl } = await signInAt(ON_LAN);
  await screenshot(page, 'insecure');
  await press(page, 'Why HTTPS is needed');
  await see(page, 'working in several tabs');
  await press(page, 'OK');
  await openTab(page, 'Settings');
  await page.getByRole('img', { name: `QR code of ${ON_LAN}/app/` }).scrollIntoViewIfNeeded();
  await screenshot(page, 'settings-qr');

  await page.goto(`${gaugeUrl}/camera`);
  await see(page, 'Camera read needs HTTPS');
  await page.goto(`${ON_LAN}/app/site-form`);
  await press(page, 'Use my position');
  await see(page, 'only to an https:// address');
});

test('on plain HTTP only the newest tab runs, and the work of both arrives', async () => {
  const { page, gaugeUrl, onServer } = await signInAt(ON_LAN);
  await page.context().route('**/sync', (route) => route.abort());
  const tab = await page.context().newPage();
  for (const [each, value] of [
    [page, '0.61'],
    [tab, '0.62'],
  ]) {
    await each.goto(gaugeUrl);
    await typeReading(each, value);
    await press(each, 'Save');
    await see(each, 'not synced');
  }
  await see(page, 'Hairline is open in another tab');
  await screenshot(page, 'other-tab');
  await page.context().unrouteAll();
  await press(page, 'Use it here');
  await see(tab, 'Hairline is open in another tab');
  await eventually(async () => (await onServer()).length === 2);
  assert.deepEqual((await onServer()).sort(), [0.61, 0.62]);
});

test('on plain HTTP a tab that never heard of the newer one cannot write', async () => {
  const { page, gaugeUrl } = await signInAt(ON_LAN);
  await page.goto(gaugeUrl);
  await typeReading(page, '0.61');
  const tab = await page.context().newPage();
  await tab.addInitScript(() => (BroadcastChannel.prototype.postMessage = () => {}));
  await tab.goto(gaugeUrl);
  await see(tab, 'Add reading');
  await press(page, 'Save');
  await see(page, 'Hairline is open in a newer tab');
  assert.equal(await field(page, 'Value').inputValue(), '0.61');
});

test('the app tells other hosts its origin, which a restricted Mapbox token needs, and a link’s page tells nothing', async () => {
  const policyOf = async (path) => (await fetch(app.server.url + path)).headers.get('referrer-policy');
  assert.equal(await policyOf('/app/'), 'strict-origin');
  assert.equal(await policyOf('/app/sites/any'), 'strict-origin');
  assert.equal(await policyOf('/view/any'), 'no-referrer');
});

test('on a phone, a mailed link can be passed to the native app with its token and server', async () => {
  const page = await app.open(null, TOUCH);
  await button(page, 'Sign in').waitFor();
  assert.equal(await text(page, 'native app').count(), 0);

  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Page.enable');
  await page.goto(app.urlOf('magic#token=secret'));
  const asked = new Promise((resolve) => devTools.once('Page.frameRequestedNavigation', resolve));
  await see(page, 'native app');
  await screenshot(page, 'open-in-app');
  await press(page, /native app/);
  assert.equal((await asked).url, `hairline://app/magic#token=secret&server=${encodeURIComponent(app.server.url)}`);
});

test('"Use my position" asks for a new fix each time, and questions a rough one', async () => {
  const { page } = await signInAt(app.server.url, { permissions: ['geolocation'] });
  // Chromium's simulated position is never cached, as a real one is.
  await page.addInitScript(() => {
    const { geolocation } = navigator;
    const locate = geolocation.getCurrentPosition.bind(geolocation);
    let last;
    geolocation.getCurrentPosition = (found, failed, options) =>
      last && options.maximumAge > 0 ? found(last) : locate((fix) => found((last = fix)), failed, options);
  });
  await page.goto(app.urlOf('site-form'));
  async function locateAt(latitude, accuracy) {
    await page.context().setGeolocation({ latitude, longitude: 4.85, accuracy });
    await press(page, 'Use my position');
  }
  const shows = (latitude) => eventually(async () => (await field(page, 'Latitude').inputValue()) === latitude);

  for (const latitude of ['45.75', '46.25']) {
    await locateAt(Number(latitude), 8);
    await shows(latitude);
  }
  await locateAt(47.5, 3000);
  await see(page, 'Your position may be 3 km out');
  await press(page, 'Cancel');
  await shows('46.25');
  await locateAt(47.5, 3000);
  await press(page, 'Use it anyway');
  await shows('47.5');
});
