import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { jpegTakenAt, plainJpeg } from '../server/testing/images.js';
import { eventually } from '../server/testing/process.js';
import { viewLink } from '../server/testing/sharing.js';
import { startApp } from './support/app.js';
import { attach, button, field, fill, photoFile, press, screenshot, see } from './support/page.js';

const app = await startApp();
after(() => app.close());
afterEach(() => app.closePages());

const photoCountReaches = (owner, count) =>
  eventually(async () => (await owner.sync()) && owner.all('photo').length === count);

/** A form whose chosen photo is still being prepared, as a large one is for seconds, until `finish()`. */
async function formWithSlowPhoto() {
  const owner = await app.server.signUp();
  const gauge = await owner.createGauge();
  const page = await app.open(owner, { path: `gauges/${gauge.id}` });
  await page.evaluate(() => {
    const { toBlob } = HTMLCanvasElement.prototype;
    const finished = new Promise((resolve) => (window.finishPhoto = resolve));
    HTMLCanvasElement.prototype.toBlob = function (...args) {
      finished.then(() => toBlob.apply(this, args));
    };
  });
  await press(page, 'Add reading');
  await fill(page, { Value: '0.7' });
  await attach(page, 'Choose photo', await photoFile());
  return { owner, gauge, page, finish: () => page.evaluate(() => window.finishPhoto()) };
}

test('Save waits for a photo that is being prepared, and the next form is empty', async () => {
  const { owner, gauge, page, finish } = await formWithSlowPhoto();
  await press(page, 'Save');
  await button(page, 'Save').and(page.locator('[aria-busy=true]')).waitFor();
  await finish();
  await see(page, 'Saved 0.70 mm');
  await photoCountReaches(owner, 1);
  assert.equal(owner.all('photo')[0].readingId, (await owner.fresh(gauge.id)).latest.id);
  await press(page, 'Add reading');
  await see(page, 'Photos (0 of 5)');
});

test('Save stays on the form if the photo that it waited for cannot be opened', async () => {
  const owner = await app.server.signUp();
  const page = await app.open(owner, { path: `gauges/${(await owner.createGauge()).id}/reading-form` });
  await fill(page, { Value: '0.7' });
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Choose photo')]);
  await press(page, 'Save');
  await chooser.setFiles({ name: 'crack.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('cut short') });
  await see(page, 'cannot be opened as a photo');
  await press(page, 'OK');
  assert.equal(await field(page, 'Value').inputValue(), '0.7');
});

test('photos added later have one date each in the viewer, the timeline, the client’s page and the ZIP', async () => {
  const owner = await app.server.signUp();
  const gauge = await owner.createGauge();
  const reading = await owner.createReading(gauge, { takenAt: '2025-06-03T10:00:00Z' });
  const page = await app.open(owner, { path: `gauges/${gauge.id}/readings/${reading.id}` });
  const dated = { ...(await photoFile()), buffer: await jpegTakenAt('2025:08:09 14:30:00', '+02:00') };
  await attach(page, 'Choose photo', [await photoFile(), dated]);
  await photoCountReaches(owner, 2);

  await press(page, 'Open photo 1');
  await see(page, /^1 of 2 · 3 Jun 2025/);
  await press(page, 'Next photo');
  await see(page, /^2 of 2 · 9 Aug 2025.*12:30/);

  await page.goto(app.urlOf(`gauges/${gauge.id}`));
  await press(page, /Photo timeline/);
  for (const date of ['3 Jun 2025', '9 Aug 2025']) await button(page, `Open the photo of ${date}`).waitFor();
  await screenshot(page, 'photo-dates');

  await page.goto((await viewLink(owner, gauge.siteId)).url);
  for (const date of ['3 Jun 2025', '9 Aug 2025']) await page.getByAltText(`North crack on ${date}`).first().waitFor();

  const { body: zip } = await owner.get(`/sites/${gauge.siteId}/export?format=zip`);
  for (const time of ['20250603T100000Z', '20250809T123000Z']) assert.ok(zip.includes(`North crack_${time}.jpg`), time);
});

test('a member adds a photo to a colleague’s reading, and is offered removing only their own', async () => {
  const owner = await app.server.signUp();
  const gauge = await owner.createGauge();
  const reading = await owner.createReading(gauge);
  const { body: theirs } = await owner.uploadPhoto(reading, await plainJpeg());
  const member = await app.server.addMember(gauge.siteId);
  const page = await app.open(member, { path: `gauges/${gauge.id}/readings/${reading.id}` });
  await attach(page, 'Choose photo', await photoFile());
  await see(page, 'Photos (2 of 5)');
  await photoCountReaches(owner, 2);

  assert.equal(await button(page, /^Remove photo/).count(), 1);
  await press(page, /^Remove photo/);
  await press(page, 'Remove');
  await photoCountReaches(owner, 1);
  assert.equal(owner.all('photo')[0].id, theirs.id);
});
