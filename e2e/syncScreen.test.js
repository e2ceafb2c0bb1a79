import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { DAY, MINUTE } from '../domain/time.js';
import { plainJpeg } from '../server/testing/images.js';
import { startApp } from './support/app.js';
import {
  attach,
  field,
  fill,
  goOffline,
  goOnline,
  openTab,
  photoFile,
  press,
  see,
  select,
  waitUntilSynced,
} from './support/page.js';

const app = await startApp();
after(() => app.close());
afterEach(() => app.closePages());

/** A device that holds an unsent reading, and shows the Sync screen. */
async function readOffline(value) {
  const owner = await app.server.signUp();
  const gauge = await owner.createGauge();
  const other = await owner.createGauge({ siteId: gauge.siteId, label: 'South crack' });
  const page = await app.open(owner);
  await goOffline(page);
  await page.goto(app.urlOf(`gauges/${gauge.id}/reading-form`));
  await fill(page, { Value: value, Comment: 'Wider at the top' });
  await press(page, 'Save');
  await openTab(page, 'Sync');
  await see(page, '1 item to send');
  return { owner, gauge, other, page };
}

test('a reading whose gauge was deleted meanwhile is shown whole, and can be saved to another gauge', async () => {
  const { owner, gauge, other, page } = await readOffline('0.7');
  await owner.remove('gauge', gauge.id);
  await goOnline(page);
  await see(page, 'Refused by the server');
  await see(page, 'Wider at the top');

  await press(page, 'Save to another gauge');
  await select(page, 'Gauge', 'South crack');
  await press(page, 'Save');
  await waitUntilSynced(page);
  const { latest } = await owner.fresh(other.id);
  assert.deepEqual([latest.value, latest.comment], [0.7, 'Wider at the top']);
});

test('millimetres saved while the gauge was made a tiltmeter are refused, and can be typed anew', async () => {
  const { owner, gauge, page } = await readOffline('12.5');
  await owner.edit('gauge', gauge.id, { type: 'tilt', unit: 'deg' });
  await goOnline(page);
  for (const words of ['has been made a tiltmeter', '12.50 mm']) await see(page, words);

  await press(page, 'Correct');
  await press(page, 'Send again');
  await see(page, 'Required');
  await fill(page, { Value: '0.4' });
  await press(page, 'Send again');
  await waitUntilSynced(page);
  assert.equal((await owner.fresh(gauge.id)).latest.value, 0.4);
});

test('a refused reading is discarded only after a question', async () => {
  const { owner, gauge, page } = await readOffline('0.7');
  await owner.remove('gauge', gauge.id);
  await goOnline(page);
  await press(page, 'Discard');
  await press(page, 'Cancel');
  await see(page, '1 item to look at');
  await press(page, 'Discard');
  await see(page, 'Discard this for good?');
  await press(page, 'Discard');
  await see(page, 'Everything is synced');
});

test('a site is kept offline on request', async () => {
  const owner = await app.server.signUp();
  await owner.createGauge();
  const page = await app.open(owner, { path: 'sync' });
  await press(page, /Keep sites offline/);
  await field(page, 'Mill house').click();
  await see(page, 'Downloaded just now');
});

test('a photo that the server refuses is shown with the reason, and can be sent again', async () => {
  const owner = await app.server.signUp();
  const gauge = await owner.createGauge();
  const page = await app.open(owner, { path: `gauges/${gauge.id}/reading-form` });
  // As a proxy in front of the server answers an upload that is over its limit.
  await page.route('**/photos', (route) => route.fulfill({ status: 413 }));
  await fill(page, { Value: '0.7' });
  await attach(page, 'Choose photo', await photoFile());
  await see(page, 'Photos (1 of 5)');
  await press(page, 'Save');
  await openTab(page, 'Sync');
  await see(page, 'This is too large for the server.');

  await page.unroute('**/photos');
  await press(page, 'Retry');
  await see(page, 'Everything is synced');
  await owner.sync();
  assert.equal(owner.all('photo').length, 1);
});

test('freeing space removes copies of photos, and keeps unsent work', async () => {
  const { owner, other, page } = await readOffline('0.7');
  await owner.uploadPhoto(await owner.createReading(other), await plainJpeg());
  await goOnline(page);
  await page.goto(app.urlOf(`gauges/${other.id}`));
  await page.getByRole('img', { name: 'Photo' }).first().waitFor();
  await goOffline(page);
  await press(page, 'Add reading');
  await fill(page, { Value: '0.6' });
  await press(page, 'Save');
  await see(page, 'not synced');

  await page.goto(app.urlOf('sync'));
  await press(page, 'Free up space');
  await see(page, /^Freed/);
  await see(page, /^Charts and thumbnails0 kB$/);
  await see(page, '1 item to send');
});

// Last, because it moves the server's clock for good.
test('when the clock has slipped across a restart, the user is asked for the right time', async () => {
  const { owner, gauge, page } = await readOffline('0.7');
  await page.reload();
  app.server.skip(DAY);
  await goOnline(page);
  await see(page, 'Times to confirm');

  const takenAt = new Date(Math.floor(Date.now() / MINUTE - 30) * MINUTE).toISOString();
  await press(page, 'Change the time');
  await fill(page, { 'The right time': takenAt.slice(0, 16) });
  await press(page, 'Save');
  await waitUntilSynced(page);
  assert.equal((await owner.fresh(gauge.id)).latest.takenAt, takenAt);
});
