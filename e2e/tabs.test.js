import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { plainJpeg } from '../server/testing/images.js';
import { startApp } from './support/app.js';
import { field, fill, goOffline, goOnline, press, see, seeNo } from './support/page.js';

const app = await startApp();
after(() => app.close());
afterEach(() => app.closePages());

async function openGauge() {
  const owner = await app.server.signUp();
  const gauge = await owner.createGauge();
  const page = await app.open(owner, { path: `gauges/${gauge.id}` });
  const onServer = async () =>
    (await owner.get(`/gauges/${gauge.id}/readings`)).body.readings.map(({ value }) => value);
  return { owner, gauge, page, onServer };
}

async function typeReading(page, value) {
  await press(page, 'Add reading');
  await fill(page, { Value: value });
}

test('two tabs that each save a reading offline show both, and both reach the server', async () => {
  const { page, onServer } = await openGauge();
  const tab = await page.context().newPage();
  await tab.goto(page.url());
  await goOffline(page);

  // Both forms are open at once, and so start from the same stored draft.
  await typeReading(page, '0.61');
  await typeReading(tab, '0.62');
  await Promise.all([page, tab].map((each) => press(each, 'Save')));
  for (const each of [page, tab]) for (const value of ['0.61 mm', '0.62 mm']) await see(each, value);

  await goOnline(page);
  for (const each of [page, tab]) await seeNo(each, 'not synced');
  assert.deepEqual((await onServer()).sort(), [0.61, 0.62]);
});

test('a colleague’s reading appears by itself, and its thumbnail is still there offline', async () => {
  const { owner, gauge, page } = await openGauge();
  await see(page, 'Add reading');
  await owner.uploadPhoto(await owner.createReading(gauge, { value: 0.73 }), await plainJpeg());
  const thumbnail = () =>
    page.waitForFunction(() =>
      [...document.images].some((image) => image.src.startsWith('blob:') && image.naturalWidth),
    );
  await see(page, '0.73 mm');
  await thumbnail();

  await goOffline(page);
  await page.reload();
  await thumbnail();
});

test('when the browser’s storage is full, the form stays with the cause, and saves once there is room', async () => {
  const { page, onServer } = await openGauge();
  await typeReading(page, '0.84');
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    window.makeRoom = () => void (IDBObjectStore.prototype.put = put);
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The quota has been exceeded.', 'QuotaExceededError');
    };
  });
  await press(page, 'Save');
  await see(page, 'Could not save on this device: The quota has been exceeded.');
  assert.equal(await field(page, 'Value').inputValue(), '0.84');

  await page.evaluate(() => window.makeRoom());
  await press(page, 'Save');
  await see(page, 'Latest reading');
  await seeNo(page, 'not synced');
  assert.deepEqual(await onServer(), [0.84]);
});
