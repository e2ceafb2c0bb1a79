import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, afterEach, test } from 'node:test';
import sharp from 'sharp';
import { DAY, toIso } from '../domain/time.js';
import { viewLink } from '../server/testing/sharing.js';
import { startApp } from './support/app.js';
import { choose, download, field, fill, press, screenshot, see, seeNo } from './support/page.js';

const app = await startApp();
after(() => app.close());
afterEach(() => app.closePages());

/** `values` maps days ago to what was read then. */
async function gaugeRead(owner, values, fields) {
  const gauge = await owner.createGauge(fields);
  const readings = Object.entries(values).map(([daysAgo, value]) => ({
    gaugeId: gauge.id,
    value,
    tempC: 20 + daysAgo / 10,
    takenAt: toIso(Date.now() - daysAgo * DAY),
  }));
  await owner.sync(readings.reverse().map((reading) => owner.change('reading', randomUUID(), reading)));
  return gauge;
}

const touch = (page, label, x) => field(page, label).click({ position: { x, y: 100 } });

test('a chart reads the nearest value at a touch, and remembers its settings per gauge', async () => {
  const owner = await app.server.signUp();
  const gauge = await gaugeRead(owner, { 100: 0.31, 10: 0.42, 1: 0.53 }, { model: 'E1' });
  await owner.create('threshold', { gaugeId: gauge.id, series: 'raw', op: 'gt', value: 0.8, recipients: [] });
  const page = await app.open(owner, { path: `gauges/${gauge.id}` });
  await see(page, 'Red limit raw 0.80 mm');
  await touch(page, 'Chart of North crack', 320);
  await see(page, 'Movement +0.22 mm');

  await press(page, 'Chart settings');
  for (const series of ['Movement', 'Raw', 'Compensated', 'Temperature']) await field(page, series).click();
  await choose(page, 'Month');
  await choose(page, 'Fixed');
  await fill(page, { Minimum: '4', Maximum: '-4' });
  await press(page, 'Save');
  await see(page, 'Must be above the minimum');
  await fill(page, { Minimum: '-4', Maximum: '-2' });
  await press(page, 'Save');
  await see(page, 'Every value lies outside the fixed axis.');

  await page.reload();
  await see(page, /^−4.0$/);
  await touch(page, 'Chart of North crack', 60);
  await see(page, 'Raw 0.42 mm');
  await see(page, 'Compensated 0.419 mm');
  await see(page, 'Temperature 21.0 °C');
});

test('a drag zooms a chart, and it can be saved as a picture', async () => {
  const owner = await app.server.signUp();
  const gauge = await gaugeRead(owner, { 100: 1, 90: 1.2, 1: 2 }, { label: 'Bay <A> & "B"' });
  const page = await app.open(owner, { path: `gauges/${gauge.id}` });
  const chart = field(page, `Chart of ${gauge.label}`);
  await see(page, /^1\.0$/);
  await chart.dragTo(chart, { sourcePosition: { x: 150, y: 100 }, targetPosition: { x: 250, y: 110 } });
  await see(page, 'No readings in this period.');
  await press(page, 'Zoom out');
  await seeNo(page, 'No readings in this period.');

  await press(page, 'Picture');
  await see(page, 'Bay <A> & "B": movement from the baseline');
  const { name, bytes } = await download(page, 'Save picture');
  assert.equal(name, 'Chart of Bay _A_ & _B_.png');
  assert.equal((await sharp(bytes).metadata()).width, 1520);
  const [red] = (await sharp(bytes).stats()).channels;
  assert.ok(red.min < 20 && red.mean > 230, 'a blue line on white');
});

test('at 320 points a long label leaves the values of a link’s table in view', async () => {
  const owner = await app.server.signUp();
  const { siteId } = await gaugeRead(
    owner,
    { 9: 10, 1: 12.5 },
    { label: 'NorthElevationPartyWallJunction_0123456789_L2' },
  );
  await gaugeRead(owner, { 1: 1 }, { siteId });
  const page = await app.browser.newPage({ viewport: { width: 320, height: 700 } });
  await page.goto((await viewLink(owner, siteId)).url);
  await screenshot(page, 'link-narrow');
  const table = page.locator('.table-responsive').first();
  assert.equal(await table.evaluate((box) => box.scrollWidth - box.clientWidth), 0);
});
