import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { csvRows } from '../server/testing/archives.js';
import { workbook } from '../server/testing/imports.js';
import { eventually } from '../server/testing/process.js';
import { contributionLink, sendAsGuest } from '../server/testing/sharing.js';
import { startApp } from './support/app.js';
import {
  attach,
  choose,
  download,
  fill,
  goOffline,
  goOnline,
  press,
  screenshot,
  see,
  seeNo,
  select,
} from './support/page.js';

const app = await startApp();
after(() => app.close());
afterEach(() => app.closePages());

const SMALL_PHONE = { width: 320, height: 640 };

test('a caliper’s history is imported, continued offline and by a guest, and exported as read', async () => {
  const owner = await app.server.signUp();
  const site = await owner.createSite();
  const rows = [
    ['Date', 'Mur extérieur\n(mm)'],
    [new Date('2024-03-03'), 91.3],
    [new Date('2024-09-15'), 89.8],
  ];
  const buffer = await workbook({ Feuil1: rows });
  const page = await app.open(owner, { path: `sites/${site.id}/import`, viewport: SMALL_PHONE });
  await attach(page, 'Choose a file', { name: 'house.xlsx', mimeType: 'application/octet-stream', buffer });
  await press(page, 'Preview');
  await press(page, 'Import');
  await see(page, /^Imported/);
  await owner.sync();
  const wall = owner.all('gauge').find(({ label }) => label === 'Mur extérieur');

  await page.goto(app.urlOf(`gauges/${wall.id}`));
  await see(page, '89.80 mm');
  await goOffline(page);
  await press(page, 'Add reading');
  await fill(page, { Value: '89.9' });
  for (const words of ['89.80 mm', 'Shown on share links']) await see(page, words);
  await screenshot(page, 'caliper-form');
  await press(page, 'Save');
  for (const words of ['Saved 89.90 mm', '+0.10 mm', 'not synced']) await see(page, words);
  await page.locator('[role=img] svg').first().waitFor();
  await screenshot(page, 'caliper-gauge', { height: 1100 });
  await goOnline(page);
  await seeNo(page, 'not synced');

  const { body: receipt } = await sendAsGuest(owner, await contributionLink(owner, wall), { value: '89,95' });
  assert.match(receipt, /89\.95 mm/);

  await page.goto(app.urlOf(`sites/${site.id}/export?gaugeId=${wall.id}`));
  await choose(page, 'CSV');
  const exported = csvRows((await download(page, 'Export')).bytes);
  const asRead = Object.keys(exported[0]).find((heading) => heading.startsWith('As read'));
  assert.deepEqual(
    exported.slice(-2).map((row) => row[asRead]),
    ['89.8', '89.9'],
  );
});

test('three studs that are set up and read offline give the same opening and shear on phone and server', async () => {
  const owner = await app.server.signUp();
  const site = await owner.createSite();
  const page = await app.open(owner, { path: `sites/${site.id}`, viewport: SMALL_PHONE });
  await goOffline(page);
  await press(page, 'Add gauge');
  await select(page, 'Instrument', 'Caliper over three studs');
  await fill(page, { Label: 'Gable', AB: '60', AC: '80', BC: '100' });
  await screenshot(page, 'studs-new', { height: 1100 });
  await press(page, 'Save');
  await press(page, 'Add reading');
  await fill(page, { AB: '60', AC: '81.002', BC: '100.505' });
  await screenshot(page, 'studs-form', { height: 1100 });
  await press(page, 'Save');
  for (const words of ['Saved Gable', '+1.00 mm', '+0.50 mm']) await see(page, words);
  await screenshot(page, 'studs-point', { height: 1700 });

  await goOnline(page);
  const latest = async () => {
    await owner.sync();
    const [point] = owner.all('point');
    return point && (await owner.get(`/points/${point.id}/movement`)).body.movements[1];
  };
  await eventually(latest);
  const { opening, shear } = await latest();
  assert.deepEqual([opening.toFixed(2), shear.toFixed(2)], ['1.00', '0.50']);
});
