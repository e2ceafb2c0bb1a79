import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { after, afterEach, test } from 'node:test';
import { temporaryFolder } from '../server/testing/server.js';
import { contributionLink, sendAsGuest } from '../server/testing/sharing.js';
import { startApp } from './support/app.js';
import { doubleTap } from './support/pace.js';
import { button, field, fill, press, see, waitUntilSynced } from './support/page.js';

const folder = await temporaryFolder();
const feed = path.join(folder, 'camera.mjpeg');
await fs.copyFile(new URL('../server/vision/fixtures/clear-13.47mm.jpg', import.meta.url), feed);
const app = await startApp({
  chromiumArgs: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${feed}`],
});
afterEach(() => app.closePages());
after(async () => {
  await app.close();
  await fs.rm(folder, { recursive: true });
});

async function openGauge(prepare) {
  const owner = await app.server.signUp();
  const gauge = await owner.createGauge();
  await prepare?.(owner, gauge);
  return { owner, gauge, page: await app.open(owner, { path: `gauges/${gauge.id}`, permissions: ['camera'] }) };
}

test('a double tap on Save does not open an empty form', async () => {
  const { page } = await openGauge();
  await press(page, 'Add reading');
  await fill(page, { Value: '0.5' });
  await doubleTap(button(page, 'Save'), () => button(page, 'Add reading').hover());
  await press(page, 'Edit gauge');
  assert.equal(await field(page, 'Label').inputValue(), 'North crack');
});

test('a double tap on the camera’s Confirm does not save the reading unseen', async () => {
  const { page } = await openGauge();
  await press(page, 'Camera read');
  await press(page, 'Read the gauge');
  await doubleTap(button(page, 'Confirm'), () => see(page, 'Photos (1 of 5)'));
  assert.match(await field(page, 'Value').inputValue(), /^13\.4/);
  await press(page, 'Cancel');
  await press(page, 'Discard');
  await see(page, 'No readings yet');
});

test('a double tap on Approve leaves the next guest’s reading pending', async () => {
  const { owner, gauge, page } = await openGauge(async (owner, gauge) => {
    const link = await contributionLink(owner, gauge);
    for (const value of ['0.4', '0.9']) await sendAsGuest(owner, link, { value });
  });
  await press(page, 'Review');
  const approve = button(page, 'Approve');
  await approve.nth(1).waitFor();
  await doubleTap(approve.first(), () => approve.nth(1).waitFor({ state: 'hidden' }));
  await page.goto(app.urlOf());
  await waitUntilSynced(page);
  assert.equal((await owner.fresh(gauge.id)).pendingCount, 1);
});

test('Enter saves straight after a tap, and Persian digits are read', async () => {
  const { page } = await openGauge();
  await press(page, 'Add reading');
  await fill(page, { Value: '۰٫۵' });
  await page.keyboard.press('Enter');
  await see(page, 'Saved 0.50 mm');
});

test('a dropdown opens from each corner of its box', async () => {
  const { page } = await openGauge();
  await press(page, 'Edit gauge');
  const box = field(page, 'Material').locator('..');
  const { width, height } = await box.boundingBox();
  for (const position of [
    { x: 5, y: 5 },
    { x: width - 7, y: height - 7 },
  ]) {
    await box.click({ position });
    await field(page, 'Aluminium').click();
  }
  assert.ok(height >= 48);
});
