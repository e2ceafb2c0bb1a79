import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { PASSWORD } from '../server/testing/client.js';
import { eventually } from '../server/testing/process.js';
import { startApp } from './support/app.js';
import * as user from './support/page.js';

const { button, choose, field, fill, openTab, press, screenshot, see } = user;

const app = await startApp();
after(() => app.close());
afterEach(() => app.closePages());

const logIn = ({ user: { email } }, password) => app.server.anonymous.post('/auth/login', { email, password });

async function openGauge(page, label) {
  await openTab(page, 'Sites');
  await press(page, /Mill house/);
  await press(page, new RegExp(label));
}

async function addReading(page, entries) {
  await press(page, 'Add reading');
  await fill(page, entries);
  await press(page, 'Save');
  await see(page, 'Latest reading');
}

async function syncedLatest(page, owner, gauge) {
  await page.goto(app.urlOf());
  await user.waitUntilSynced(page);
  return (await owner.fresh(gauge.id)).latest;
}

test('inches and °F apply to what is shown and typed, and storage stays metric', async () => {
  const owner = await app.server.signUp();
  const gauge = await owner.createGauge({ baseLengthMm: 254 });
  await owner.createReading(gauge, { value: 12.7, tempC: 20, takenAt: '2026-01-06T09:30:00Z' });
  const page = await app.open(owner, { path: 'settings' });
  await choose(page, 'Inches');
  await choose(page, '°F');
  await screenshot(page, 'settings', { height: 1400 });

  await openGauge(page, 'North crack');
  await see(page, '0.50 in');
  await see(page, '68.0 °F');
  await press(page, 'Add reading');
  await fill(page, { Value: '2.5' });
  await press(page, 'Save');
  await see(page, 'Must be between -1.9685 and 1.9685 in');
  await fill(page, { Value: '0.51', Temperature: '86' });
  await press(page, 'Save');
  await see(page, 'Latest reading');
  await see(page, '+0.01 in');
  assert.equal(await user.text(page, /\d (mm|°C)/).count(), 0);
  await press(page, 'Edit gauge');
  assert.equal(await field(page, 'Base length').inputValue(), '10');

  const { value, tempC } = await syncedLatest(page, owner, gauge);
  assert.deepEqual([value, tempC], [12.954, 30]);
});

test('a tilt is shown and typed in mm/m, and stored in degrees', async () => {
  const owner = await app.server.signUp();
  const gauge = await owner.createGauge({ label: 'Tower', type: 'tilt', unit: 'deg', baseLengthMm: null });
  const page = await app.open(owner, { path: 'settings' });
  await choose(page, 'mm/m');
  await openGauge(page, 'Tower');
  await addReading(page, { Value: '10' });
  await see(page, '10.00 mm/m');
  assert.equal((await syncedLatest(page, owner, gauge)).value.toFixed(4), '0.5729');
});

test('the name and the notification choices are kept', async () => {
  const owner = await app.server.signUp();
  const page = await app.open(owner, { path: 'settings' });
  await field(page, 'Sensor battery low').uncheck();
  await press(page, /Name/);
  await fill(page, { Name: ' ' });
  await press(page, 'Save');
  await see(page, 'Required');
  await fill(page, { Name: 'Ada Byron' });
  await press(page, 'Save');
  await see(page, 'Ada Byron');

  await page.reload();
  assert.equal(await field(page, 'Sensor battery low').isChecked(), false);
  assert.equal(await field(page, 'Threshold crossed').isChecked(), true);
  assert.equal((await owner.get('/account')).body.user.displayName, 'Ada Byron');
});

test('changing the password needs the current one, and ends the other sessions', async () => {
  const owner = await app.server.signUp();
  const page = await app.open(owner, { path: 'settings' });
  await press(page, /Change password/);
  await fill(page, { 'Current password': 'not the password', 'New password': 'a brand new password' });
  await press(page, 'Save');
  await see(page, 'Wrong password');
  await screenshot(page, 'password');
  await fill(page, { 'Current password': PASSWORD });
  await press(page, 'Save');
  await see(page, 'Password saved');

  assert.equal((await owner.get('/account')).status, 401);
  assert.equal((await logIn(owner, PASSWORD)).status, 401);
  assert.equal((await logIn(owner, 'a brand new password')).status, 200);
});

test('a forgotten password is replaced after signing in by an e-mailed link', async () => {
  const owner = await app.server.signUp();
  const { email } = owner.user;
  const linkTo = (screen) =>
    eventually(async () =>
      (await app.server.mails(email)).map(({ text }) => text.match(`${screen}#token=([\\w-]+)`)).find(Boolean),
    );
  await owner.post('/account/confirm', { token: (await linkTo('confirm'))[1] });
  await app.server.anonymous.post('/auth/magic', { email });

  const page = await app.open(null, { path: (await linkTo('magic'))[0] });
  await press(page, 'Sign in on this device');
  await openTab(page, 'Settings');
  await press(page, /Change password/);
  await fill(page, { 'New password': 'one that I will remember' });
  await press(page, 'Save');
  await see(page, 'Password saved');
  assert.equal((await logIn(owner, 'one that I will remember')).status, 200);
});

test('another device can be signed out', async () => {
  const owner = await app.server.signUp();
  const page = await app.open(owner, { path: 'settings' });
  await press(page, /Signed-in devices/);
  await see(page, 'This device');
  await screenshot(page, 'devices');
  await press(page, /^Sign out .+/);
  await press(page, 'Sign out');
  await button(page, /^Sign out .+/).waitFor({ state: 'detached' });
  assert.equal((await owner.get('/account')).status, 401);
});

test('signing out with unsent work warns, and the work is sent after the next sign-in', async () => {
  const owner = await app.server.signUp();
  const gauge = await owner.createGauge();
  const page = await app.open(owner);
  await user.goOffline(page);
  await openGauge(page, 'North crack');
  await addReading(page, { Value: '1.25' });
  await page.goto(app.urlOf('settings'));
  await press(page, /Sign out/);
  await see(page, '1 change not synced');
  await screenshot(page, 'sign-out');
  await press(page, 'Sign out anyway');
  await field(page, 'Password').waitFor();

  await user.goOnline(page);
  await user.signIn(page, owner.user.email, PASSWORD);
  assert.equal((await owner.fresh(gauge.id)).latest.value, 1.25);
});

for (const withReadings of [false, true]) {
  test(`deleting the account ${withReadings ? 'can delete' : 'leaves'} its readings on another's site`, async () => {
    const owner = await app.server.signUp();
    const gauge = await owner.createGauge();
    const leaver = await app.server.addMember(gauge.siteId);
    const reading = await leaver.createReading(gauge);
    await leaver.createSite({ name: 'My own barn' });

    const page = await app.open(leaver, { path: 'settings' });
    await press(page, /Delete account/);
    for (const words of ['links stop working', 'within 30 days', 'with no author', 'edit history', 'My own barn']) {
      await see(page, words);
    }
    await field(page, 'Delete those readings too').setChecked(withReadings);
    await screenshot(page, 'delete-account');
    await press(page, 'Delete my account');
    await press(page, 'Delete for good');
    await field(page, 'Password').waitFor();
    assert.equal((await logIn(leaver, PASSWORD)).status, 401);

    await eventually(async () => !(await owner.fresh(reading.id)).authorId);
    assert.equal(Boolean(owner.records.get(reading.id).deleted), withReadings);
  });
}
