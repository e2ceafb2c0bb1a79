import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { csvRows, unzip, workbookSheets } from '../server/testing/archives.js';
import { plainJpeg } from '../server/testing/images.js';
import { startApp } from './support/app.js';
import { button, choose, download, fill, goOffline, press, screenshot, see, seeNo } from './support/page.js';

const app = await startApp();
after(() => app.close());
afterEach(() => app.closePages());

async function openExport(options) {
  const owner = await app.server.signUp();
  const gauge = await owner.createGauge();
  await owner.createReading(gauge, { value: 1, takenAt: '2026-01-06T09:30:00Z' });
  const page = await app.open(owner, { path: `sites/${gauge.siteId}/export`, ...options });
  await see(page, 'Mill house, 1 gauge');
  return { owner, gauge, page };
}

test('acceptance check 11: a ZIP export holds readings.csv and photos with timestamped names', async () => {
  const owner = await app.server.signUp();
  const gauge = await owner.createGauge();
  const takenAt = '2026-01-06T09:30:00Z';
  const reading = await owner.createReading(gauge, { takenAt, comment: 'By the façade' });
  for (const width of [40, 50]) await owner.uploadPhoto(reading, await plainJpeg(width), { takenAt });

  const page = await app.open(owner, { path: `sites/${gauge.siteId}` });
  await choose(page, 'Tools');
  await press(page, /Export/);
  await choose(page, 'ZIP with photos');
  const { name, bytes } = await download(page, 'Export');
  await see(page, 'Exported Mill house.zip');
  await screenshot(page, 'export');

  const files = await unzip(bytes);
  assert.equal(name, 'Mill house.zip');
  assert.deepEqual(
    [...files.keys()],
    ['readings.csv', 'North crack_20260106T103000+0100.jpg', 'North crack_20260106T103000+0100_2.jpg'],
  );
  assert.equal(csvRows(files.get('readings.csv'))[0].Comment, 'By the façade');
});

test('a gauge is exported alone from its own screen, once it has a reading', async () => {
  const owner = await app.server.signUp();
  const gauge = await owner.createGauge();
  await owner.createReading(await owner.createGauge({ siteId: gauge.siteId, label: 'Another' }));
  const page = await app.open(owner, { path: `gauges/${gauge.id}` });
  await press(page, /Export/);
  await press(page, 'Export');
  await see(page, 'There is no approved reading yet');
  await seeNo(page, 'Exported');

  await owner.createReading(gauge, { takenAt: '2026-06-01T00:00:00+02:00' });
  await choose(page, 'Dates by gauges');
  const { name, bytes } = await download(page, 'Export');
  assert.equal(name, 'Mill house - North crack.xlsx');
  assert.deepEqual(await workbookSheets(bytes), [
    { name: 'Raw', rows: [{ 'Date (Europe/Paris)': new Date('2026-06-01'), 'North crack (mm)': 0.5 }] },
  ]);
  await screenshot(page, 'export-table');
});

test("the range is whole days in the site's time zone, on a day of 25 hours too", async () => {
  const { owner, gauge, page } = await openExport({ timezoneId: 'Asia/Tokyo' });
  await owner.edit('site', gauge.siteId, { timeZone: 'America/New_York' });
  const times = {
    2: '2026-10-31T23:59:59-04:00',
    3: '2026-11-01T00:00:00-04:00',
    4: '2026-11-01T23:59:59.999-05:00',
    5: '2026-11-02T00:00:00-05:00',
  };
  for (const [value, takenAt] of Object.entries(times)) await owner.createReading(gauge, { value: +value, takenAt });

  await choose(page, 'CSV');
  await fill(page, { 'First day': '2026-11-01', 'Last day': '2026-10-31' });
  await press(page, 'Export');
  await see(page, 'Must not be before the first day');
  await fill(page, { 'Last day': '2026-11-01' });
  const values = csvRows((await download(page, 'Export')).bytes).map((row) => row['Raw (mm)']);
  assert.deepEqual(values, ['3', '4']);
});

test('offline, the screen says so before anything is tried', async () => {
  const { page } = await openExport();
  await goOffline(page);
  await see(page, 'Exporting needs a connection');
  assert.ok(await button(page, 'Export').isDisabled());
});

test('with work that is not synced, it asks before exporting without it', async () => {
  const { gauge, page } = await openExport({ serviceWorkers: 'block' });
  // Calls succeed, but the one that would send the reading never comes back.
  await page.route('**/sync', () => {});
  await page.goto(app.urlOf(`gauges/${gauge.id}`));
  await press(page, 'Add reading');
  await fill(page, { Value: '1.1' });
  await press(page, 'Save');
  await press(page, /Export/);
  await see(page, '1 change not synced');
  await choose(page, 'CSV');
  await screenshot(page, 'export-unsynced');
  await press(page, 'Export');
  assert.equal(csvRows((await download(page, 'Export anyway')).bytes).length, 1);
});

test('an export can be cancelled, and one that breaks is never saved', async () => {
  const { page } = await openExport({ serviceWorkers: 'block' });
  const downloads = [];
  page.on('download', (file) => downloads.push(file));

  await page.route(/export\?/, () => {}, { times: 1 });
  await press(page, 'Export');
  await see(page, '0 kB received');
  await press(page, 'Cancel');
  await seeNo(page, '0 kB received');

  await page.route(/export\?/, (route) => route.abort('connectionreset'));
  await press(page, 'Export');
  await page.getByRole('alert').waitFor();
  assert.deepEqual(downloads, []);
});
