import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { after, afterEach, test } from 'node:test';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import sharp from 'sharp';
import { LABEL_SHEETS } from '../domain/labels.js';
import { temporaryFolder } from '../server/testing/server.js';
import { startApp } from './support/app.js';
import * as on from './support/page.js';

const folder = await temporaryFolder();
const feed = path.join(folder, 'camera.mjpeg');
const app = await startApp({
  chromiumArgs: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${feed}`],
});
afterEach(() => app.closePages());
after(async () => {
  await app.close();
  await fs.rm(folder, { recursive: true });
});

/** Shows the camera one label of the first row of a sheet, peeled off along the sheet's own cuts and held askew. */
async function holdUp(sheet, column) {
  const scale = 3;
  const { data, ...size } = await sheet.render({ scale, render: 'bitmap' });
  const { left, top, width, height, gap } = LABEL_SHEETS.a4;
  const cuts = Object.entries({ left: left + column * (width + gap), top, width, height });
  const label = await sharp(data, { raw: { width: size.width, height: size.height, channels: 4 } })
    .extract(Object.fromEntries(cuts.map(([name, points]) => [name, Math.round(points * scale)])))
    .png()
    .toBuffer();
  await sharp(label).rotate(14, { background: '#a89888' }).resize(640, 480).jpeg().toFile(`${feed}.next`);
  await fs.rename(`${feed}.next`, feed);
}

test('a printed label opens Add reading offline, or its stop on a visit, and shows a stranger nothing', async () => {
  const [owner, stranger] = [await app.server.signUp(), await app.server.signUp()];
  const { siteId } = await owner.createGauge({ label: 'Cellar', order: 30 });
  for (let order = 1; order <= 21; order++) await owner.createGauge({ siteId, label: `Pier ${order}`, order });
  const point = await owner.create('point', { siteId, label: 'Bay', layout: 'two-axis' });
  for (const axis of ['x', 'y']) await owner.createGauge({ siteId, label: axis, pointId: point.id, axis });
  await owner.createGauge({ siteId, label: 'Archived', status: 'archived', order: 0 });

  const page = await app.open(owner, { path: `sites/${siteId}/labels`, permissions: ['camera'] });
  const { name, bytes } = await on.download(page, 'Get the PDF');
  assert.match(name, / labels\.pdf$/);
  const pdf = await (await PDFiumLibrary.init()).loadDocument(bytes);
  assert.equal(pdf.getPageCount(), 2);

  await holdUp(pdf.getPage(1), 0);
  await on.goOffline(page);
  await page.goto(app.urlOf());
  await on.press(page, 'Scan a label');
  await on.fill(page, { Value: '1.5' });
  await on.press(page, 'Save');
  await on.see(page, 'Saved 1.50 mm on Cellar');

  await holdUp(pdf.getPage(1), 1);
  await page.goto(app.urlOf(`sites/${siteId}`));
  await on.press(page, 'Start a visit');
  await on.see(page, /^1 of 23$/);
  await on.press(page, 'Scan a label');
  await on.see(page, '23 of 23');
  await on.field(page, 'Y').waitFor();

  for (const label of ['Own', 'Other']) await stranger.createGauge({ label });
  await on.see(await app.open(stranger, { path: 'scan', permissions: ['camera'] }), 'That gauge is not on this device');
});

test('a camera read on a visit comes back to its stop', async () => {
  await fs.copyFile(new URL('../server/vision/fixtures/clear-13.47mm.jpg', import.meta.url), feed);
  const owner = await app.server.signUp();
  const { siteId } = await owner.createGauge({ label: 'Arch' });
  await owner.createGauge({ siteId, label: 'Bay' });
  const page = await app.open(owner, { path: `sites/${siteId}`, permissions: ['camera'] });
  for (const name of ['Start a visit', 'Camera read', 'Read the gauge', 'Confirm']) await on.press(page, name);
  await on.see(page, 'Photos (1 of 5)');
  await on.press(page, 'Save and next');
  await on.see(page, /^Saved 13\.4\d mm on Arch$/);
  await on.see(page, 'Photos (0 of 5)');
});
