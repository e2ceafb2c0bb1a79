import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { after, afterEach, test } from 'node:test';
import sharp from 'sharp';
import { eventually } from '../server/testing/process.js';
import { temporaryFolder } from '../server/testing/server.js';
import { startApp } from './support/app.js';
import { button, field, fill, goOffline, goOnline, press, screenshot, see, waitUntilSynced } from './support/page.js';

const fixture = (name) => fs.readFile(new URL(`../server/vision/fixtures/${name}`, import.meta.url));
const CLEAR = await fixture('clear-13.47mm.jpg');

// Chromium plays this file as its camera, and opens it anew each time the camera starts.
const folder = await temporaryFolder();
const feed = path.join(folder, 'camera.mjpeg');
async function pointCameraAt(jpeg) {
  await fs.writeFile(`${feed}.next`, jpeg);
  await fs.rename(`${feed}.next`, feed);
}

await pointCameraAt(CLEAR);
const app = await startApp({
  chromiumArgs: [
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${feed}`,
    '--deny-permission-prompts',
  ],
});
afterEach(() => app.closePages());
after(async () => {
  await app.close();
  await fs.rm(folder, { recursive: true });
});

async function openGauge({ frame = CLEAR, permissions = ['camera'], model = 'G1' } = {}) {
  await pointCameraAt(frame);
  const owner = await app.server.signUp();
  const gauge = await owner.createGauge({ model });
  return { owner, page: await app.open(owner, { path: `gauges/${gauge.id}`, permissions }) };
}

/** Saves the form, and gives the one reading and the photos that the server then holds. */
async function save(page, owner, { thenGoOnline } = {}) {
  await press(page, 'Save');
  await see(page, 'Saved');
  if (thenGoOnline) await goOnline(page);
  await page.goto(app.urlOf());
  await waitUntilSynced(page);
  await owner.sync();
  assert.equal(owner.all('reading').length, 1);
  return { reading: owner.all('reading')[0], photos: owner.all('photo') };
}

test('acceptance check 6: a clear gauge gives a proposed value, and confirming saves a camera reading', async () => {
  const { page, owner } = await openGauge();
  await press(page, 'Camera read');
  await press(page, 'Turn torch on');
  await button(page, 'Read the gauge').click({ trial: true });
  await screenshot(page, 'camera-live');
  await press(page, 'Read the gauge');
  await see(page, /^13\.4[5-9] mm$/);
  await screenshot(page, 'camera-proposed');
  await press(page, 'Confirm');
  await page.getByRole('button', { name: /^Remove photo/ }).waitFor();
  assert.match(await field(page, 'Value').inputValue(), /^13\.4/);
  await screenshot(page, 'camera-form');

  const { reading, photos } = await save(page, owner);
  assert.equal(reading.source, 'camera');
  assert.ok(Math.abs(reading.value - 13.47) <= 0.02 && reading.confidence >= 0.8);
  assert.deepEqual(
    photos.map(({ readingId, width }) => [readingId, width]),
    [[reading.id, 1920]],
  );
});

test('acceptance check 7: with the camera denied, it explains and offers manual entry', async () => {
  const { page, owner } = await openGauge({ permissions: [] });
  await press(page, 'Camera read');
  await see(page, 'Camera access is off');
  await see(page, 'it needs the camera');
  await screenshot(page, 'camera-denied');
  await press(page, 'Enter manually');
  await fill(page, { Value: '4.2' });
  const { reading, photos } = await save(page, owner);
  assert.deepEqual([reading.value, reading.source, photos], [4.2, 'manual', []]);
});

test('a blurred frame proposes nothing and says why, and a retake from Add reading keeps what was typed', async () => {
  const { page, owner } = await openGauge({ frame: await sharp(CLEAR).blur(12).toBuffer() });
  await press(page, 'Add reading');
  await fill(page, { Comment: 'Damp below the sill' });
  await press(page, 'Camera read');
  await press(page, 'Read the gauge');
  await see(page, 'The picture is blurred');
  assert.equal(await button(page, 'Confirm').count(), 0);
  await screenshot(page, 'camera-refused');

  await pointCameraAt(await fixture('field-2.63mm.jpg'));
  await press(page, 'Retake');
  await press(page, 'Read the gauge');
  await see(page, /^2\.6\d mm$/);
  await screenshot(page, 'camera-upside-down');
  await press(page, 'Confirm');
  await page.getByRole('button', { name: /^Remove photo/ }).waitFor();
  const { reading, photos } = await save(page, owner);
  assert.deepEqual([reading.comment, reading.source, photos.length], ['Damp below the sill', 'camera', 1]);
});

test("offline, the frame becomes the reading's photo and the value is typed", async () => {
  const { page, owner } = await openGauge();
  await goOffline(page);
  await press(page, 'Camera read');
  await press(page, 'Read the gauge');
  await see(page, 'this photo stays with the reading');
  await screenshot(page, 'camera-offline');
  await press(page, 'Enter manually');
  await page.getByRole('button', { name: /^Remove photo/ }).waitFor();
  await fill(page, { Value: '13.5' });
  const { reading, photos } = await save(page, owner, { thenGoOnline: true });
  assert.deepEqual([reading.value, reading.source, reading.confidence, photos.length], [13.5, 'manual', null, 1]);
});

test('after a dropped upload, a retake is sent at once', async () => {
  const { page } = await openGauge();
  await page.context().route('**/recognize', (route) => route.abort(), { times: 1 });
  await press(page, 'Camera read');
  await press(page, 'Read the gauge');
  await see(page, 'No connection');
  await press(page, 'Retake');
  await press(page, 'Read the gauge');
  await see(page, 'Proposed value');
});

test('an upload that hangs is given up, and the frame is kept', async () => {
  const { page } = await openGauge();
  await page.clock.install();
  await page.context().route('**/recognize', () => {});
  await press(page, 'Camera read');
  await Promise.all([page.waitForRequest('**/recognize'), press(page, 'Read the gauge')]);
  await page.clock.fastForward(31_000);
  await see(page, 'No connection');
  await see(page, 'this photo stays with the reading');
});

test('a second camera read replaces the first one’s frame, with its value', async () => {
  const { page, owner } = await openGauge();
  async function readAt(frame, outcome, choice) {
    await pointCameraAt(frame);
    await press(page, 'Camera read');
    await press(page, 'Read the gauge');
    await see(page, outcome);
    await press(page, choice);
    await see(page, 'Photos (1 of');
  }
  const valueIs = (pattern) => eventually(async () => pattern.test(await field(page, 'Value').inputValue()));

  await readAt(CLEAR, 'Proposed value', 'Confirm');
  await valueIs(/^13\.4/);
  await readAt(await fixture('slanted.jpg'), 'The view is slanted', 'Enter manually');
  await valueIs(/^$/);
  await readAt(
    await sharp(await fixture('field-2.63mm.jpg'))
      .resize(1600)
      .toBuffer(),
    'Proposed value',
    'Confirm',
  );
  await valueIs(/^2\.6/);
  const { reading, photos } = await save(page, owner);
  assert.deepEqual([reading.source, photos.map(({ width }) => width)], ['camera', [1600]]);
});

test('other models are not offered a camera read', async () => {
  const { page } = await openGauge({ model: 'G1+' });
  await button(page, 'Add reading').first().waitFor();
  assert.equal(await button(page, 'Camera read').count(), 0);
});
