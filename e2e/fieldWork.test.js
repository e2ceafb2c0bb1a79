import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import sharp from 'sharp';
import { PASSWORD } from '../server/testing/client.js';
import { eventually } from '../server/testing/process.js';
import { startApp } from './support/app.js';
import {
  attach,
  button,
  choose,
  field,
  fill,
  goOffline,
  goOnline,
  photoFile,
  press,
  see,
  select,
  seeNo,
  waitUntilSynced,
} from './support/page.js';

const app = await startApp();
after(() => app.close());
afterEach(() => app.closePages());

async function syncedReadings(page, owner) {
  await page.goto(app.urlOf());
  await waitUntilSynced(page);
  await owner.sync();
  return owner.all('reading');
}

test('acceptance check 1: a new account is asked to create its first site', async () => {
  const page = await app.open(null);
  await choose(page, 'I am new here');
  await fill(page, { 'Your name': 'Ada', 'E-mail': 'ada@example.org', Password: PASSWORD });
  await press(page, 'Create account');
  await see(page, 'Create your first site');
});

test('acceptance check 2: 0.50 mm at 30 °C on a 100 mm gauge is compensated to 0.488', async () => {
  const owner = await app.server.signUp();
  const page = await app.open(owner, {
    geolocation: { latitude: 45.75, longitude: 4.85 },
    permissions: ['geolocation'],
  });
  await press(page, 'New site');
  await fill(page, { Name: 'Mill house' });
  await press(page, 'Use my position');
  await page.locator('input[value="45.75"]').waitFor();
  await press(page, 'Save');

  await press(page, 'Add gauge');
  await select(page, 'Instrument', /^G1$/);
  await press(page, 'More settings');
  await fill(page, { Label: 'North crack', Zone: 'North façade', 'Base length': '100' });
  await press(page, 'Save');

  await press(page, 'Add reading');
  await fill(page, { Value: '0,50', Temperature: '30' });
  await see(page, '0.488 mm');
  await press(page, 'Save');
  await see(page, 'Latest reading');
  await see(page, 'compensated 0.488 mm');

  const [reading] = await syncedReadings(page, owner);
  assert.deepEqual([reading.value, reading.compensatedValue, reading.tempOrigin], [0.5, 0.488, 'typed']);
  assert.equal(owner.all('gauge')[0].zoneId, owner.all('zone')[0].id);
});

test('acceptance check 3: a reading with a photo, made offline, survives a reload and syncs on reconnection', async () => {
  const owner = await app.server.signUp();
  const gauge = await owner.createGauge();
  const page = await app.open(owner, { path: `gauges/${gauge.id}` });
  await goOffline(page);

  await press(page, 'Add reading');
  await fill(page, { Value: '1.2' });
  await attach(page, 'Choose photo', await photoFile(4000, 3000));
  await see(page, 'Photos (1 of 5)');
  await press(page, 'Save');
  await see(page, 'not synced');

  await page.reload();
  await see(page, 'not synced');
  await see(page, 'photo waiting');
  await owner.sync();
  assert.deepEqual(owner.all('reading'), []);

  await goOnline(page);
  await seeNo(page, 'not synced');
  await seeNo(page, 'photo waiting');
  await owner.sync();
  assert.equal(owner.all('reading')[0].value, 1.2);
  const { width, height } = await sharp((await owner.get(`/photos/${owner.all('photo')[0].id}`)).body).metadata();
  assert.deepEqual([width, height], [2560, 1920]);
});

test('two devices edit different fields of one reading offline, and both edits survive', async () => {
  const owner = await app.server.signUp();
  const gauge = await owner.createGauge();
  const reading = await owner.createReading(gauge, { value: 0.5, comment: 'Dry' });
  const edit = async (entries) => {
    const page = await app.open(owner, { path: `gauges/${gauge.id}/reading-form?readingId=${reading.id}` });
    await goOffline(page);
    await fill(page, entries);
    await press(page, 'Save');
    await see(page, 'Saved');
    return page;
  };
  const pages = [await edit({ Value: '0.6' }), await edit({ Comment: 'Damp after rain' })];

  for (const page of pages) {
    await goOnline(page);
    await syncedReadings(page, owner);
  }
  for (const page of pages) {
    await page.goto(app.urlOf(`gauges/${gauge.id}`));
    await see(page, '0.60 mm');
    await see(page, 'Damp after rain');
  }
});

test('a half-filled reading, photo included, survives the app being closed', async () => {
  const owner = await app.server.signUp();
  const gauge = await owner.createGauge();
  const page = await app.open(owner, { path: `gauges/${gauge.id}/reading-form` });
  await fill(page, { Value: '1,2.3', Comment: 'Plaster has fallen' });
  await attach(page, 'Choose photo', await photoFile());
  await see(page, 'Photos (1 of 5)');

  await page.reload();
  await see(page, 'Your unsaved entries were kept');
  await see(page, 'Photos (1 of 5)');
  assert.equal(await field(page, 'Value').inputValue(), '1,2.3');
  assert.equal(await field(page, 'Comment').inputValue(), 'Plaster has fallen');
});

test('a finger saves once as it lifts, and not at all if it has slid off the button', async () => {
  const owner = await app.server.signUp();
  const { siteId } = await owner.createGauge({ label: 'Pier 1' });
  await owner.createGauge({ siteId, label: 'Pier 2' });
  const page = await app.open(owner, { path: `sites/${siteId}`, hasTouch: true, isMobile: true });
  await button(page, 'Start a visit').tap();
  await fill(page, { Value: '9.9' });

  const { x, y } = await button(page, 'Save and next').boundingBox();
  const devtools = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) => devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', { x: x + 20, y: y + 20 });
  await touch('touchMove', { x: x + 20, y: y - 200 });
  await touch('touchEnd');

  await fill(page, { Value: '1.1' });
  await button(page, 'Save and next').tap();
  await see(page, '2 of 2');
  await fill(page, { Value: '2.2' });
  await button(page, 'Save and next').tap();
  await see(page, 'Finish visit');

  const readings = await syncedReadings(page, owner);
  assert.deepEqual(readings.map(({ value }) => value).sort(), [1.1, 2.2]);
});

test('the gauge behind the reading form takes no focus until the form is left', async () => {
  const owner = await app.server.signUp();
  const { id } = await owner.createGauge();
  const page = await app.open(owner, { path: `gauges/${id}` });
  const takesFocus = () =>
    page.locator('[aria-label="Add reading"]').evaluate((add) => (add.focus(), document.activeElement === add));
  await press(page, 'Add reading');
  await field(page, 'Value').waitFor();
  assert.equal(await takesFocus(), false);
  await press(page, 'Cancel');
  await eventually(takesFocus);
});
