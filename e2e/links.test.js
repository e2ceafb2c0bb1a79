import assert from 'node:assert/strict';
import { after, afterEach, before, test } from 'node:test';
import { MAX_PHOTO_BYTES } from '../domain/limits.js';
import { plainJpeg } from '../server/testing/images.js';
import { contributionLink, succeeds } from '../server/testing/sharing.js';
import { PHONE, startApp } from './support/app.js';
import { button, choose, press, screenshot, see, seeNo } from './support/page.js';

let app;
before(async () => (app = await startApp()));
afterEach(() => app.closePages());
after(() => app.close());

const CLIPBOARD = { permissions: ['clipboard-read', 'clipboard-write'] };

/** A browser with no account and no scripts. */
async function visit(url) {
  const context = await app.browser.newContext({ viewport: PHONE, javaScriptEnabled: false });
  const page = await context.newPage();
  await page.goto(url);
  return page;
}

async function createAndCopyLink(page, kind) {
  await press(page, 'Create share link');
  await choose(page, kind);
  await screenshot(page, 'link-form');
  await press(page, 'Create');
  await press(page, 'Copy link');
  await see(page, 'Link copied');
  return page.evaluate(() => navigator.clipboard.readText());
}

async function sendReading(guest, entries, buffer) {
  for (const [label, value] of Object.entries(entries)) await guest.getByLabel(label).fill(value);
  await guest.getByLabel('Photo of the gauge').setInputFiles({ name: 'crack.jpg', mimeType: 'image/jpeg', buffer });
  await press(guest, 'Send reading');
}

test("acceptance check 8: a guest's reading waits in the owner's queue, and is charted once approved", async () => {
  const owner = await app.server.signUp();
  const gauge = await owner.createGauge();
  const page = await app.open(owner, { path: `sites/${gauge.siteId}?part=people`, ...CLIPBOARD });
  const guest = await visit(await createAndCopyLink(page, 'Guest link'));
  await page.goto(app.urlOf(`gauges/${gauge.id}`));

  await see(guest, 'North crack');
  await screenshot(guest, 'guest-form');
  await sendReading(guest, { Value: '1,35', 'Your name': 'Tess Tenant', Comment: 'By the door' }, await plainJpeg());
  await see(guest, 'Sent for approval');

  const chart = page.getByRole('img', { name: 'Chart of North crack' });
  await see(page, '1 guest reading waits for you');
  assert.equal(await chart.count(), 0);
  await press(page, 'Review');
  for (const words of ['Tess Tenant', '1.35 mm', 'By the door']) await see(page, words);
  await button(page, 'Open photo 1').locator('img').waitFor();
  await screenshot(page, 'approval-queue');
  await press(page, 'Approve');
  await press(page, 'Back to the gauge');

  await chart.waitFor();
  await see(page, /^synced$/);
  const { buckets } = await succeeds(owner.get(`/gauges/${gauge.id}/series`));
  assert.deepEqual(
    buckets.map(({ mean }) => mean),
    [1.35],
  );
});

test('acceptance check 12: a view link shows a new reading on reload, until it is revoked', async () => {
  const owner = await app.server.signUp();
  const gauge = await owner.createGauge();
  await succeeds(owner.uploadPhoto(await owner.createReading(gauge, { value: 0.5 }), await plainJpeg()));
  const page = await app.open(owner, { path: `sites/${gauge.siteId}?part=people`, ...CLIPBOARD });
  const viewer = await visit(await createAndCopyLink(page, 'View link'));
  await screenshot(page, 'link');
  await see(viewer, '0.50 mm');
  assert.ok(await viewer.locator('img').evaluate((image) => image.naturalWidth > 0), 'the policy lets photos load');

  await owner.createReading(gauge, { value: 0.85, comment: 'After the storm' });
  await viewer.reload();
  await see(viewer, '0.85 mm');
  await see(viewer, 'After the storm');

  await press(page, 'Revoke link');
  await press(page, 'Revoke');
  await see(page, '1 ended link');
  assert.equal((await viewer.reload()).status(), 410);
  await see(viewer, 'Link no longer valid');
  await seeNo(viewer, '0.85');
});

test('a guest whose photo is too large keeps what they typed, and can send another', async () => {
  const owner = await app.server.signUp();
  const guest = await visit((await contributionLink(owner, await owner.createGauge())).url);
  await sendReading(guest, { Value: '-0.4', Comment: 'Two\nlines' }, Buffer.alloc(MAX_PHOTO_BYTES + 10_000_000));
  await see(guest, 'larger than 25 MB');
  await screenshot(guest, 'guest-form-refused');
  assert.equal(await guest.getByLabel('Comment').inputValue(), 'Two\nlines');
  await sendReading(guest, {}, await plainJpeg());
  await see(guest, '−0.40 mm');
});
