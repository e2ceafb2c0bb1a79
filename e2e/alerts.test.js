import assert from 'node:assert/strict';
import { after, afterEach, before, test } from 'node:test';
import { DAY, HOUR } from '../domain/time.js';
import { linkTestSensor, measurement } from '../server/testing/sensors.js';
import { startApp } from './support/app.js';
import * as on from './support/page.js';

let app;
before(async () => (app = await startApp()));
afterEach(() => app.closePages());
after(() => app.close());

const daysAgo = (days) => new Date(Date.now() - days * DAY).toISOString();
const addRule = (owner, gauge, fields) =>
  owner.create('threshold', { gaugeId: gauge.id, series: 'raw', op: 'absGt', value: 1, recipients: [], ...fields });

/** What the browser's own tray holds. */
const tray = (page) =>
  page.evaluate(async () => {
    const shown = await (await navigator.serviceWorker.ready).getNotifications();
    return shown.map(({ title, body }) => ({ title, body }));
  });

async function trayOnceFilled(page) {
  for (let tries = 0; tries < 300 && (await tray(page)).length === 0; tries++) await page.waitForTimeout(100);
  return tray(page);
}

async function addReading(page, value) {
  await on.press(page, 'Add reading');
  await on.fill(page, { Value: value });
  await on.press(page, 'Save');
  await on.button(page, 'Add reading').waitFor();
  await on.see(page, new RegExp(`^${value}`));
  await on.seeNo(page, 'not synced');
}

test('crossing a threshold gives one alert and a notification, and the next reading none', async () => {
  const owner = await app.server.signUp();
  const gauge = await owner.createGauge();
  const page = await app.open(owner, { path: `gauges/${gauge.id}`, permissions: ['notifications'] });
  await on.press(page, /^Thresholds/);
  await on.see(page, 'No mail goes out');
  await on.press(page, 'Add threshold');
  await on.choose(page, /^Raw value/);
  await on.fill(page, { Limit: '1,0' });
  await on.press(page, 'Save');
  await on.see(page, 'Raw value beyond ±1.00 mm');
  await on.goBack(page);

  await addReading(page, '1.2');
  await on.see(page, 'Raw value is 1.20 mm, beyond ±1.00 mm.');
  const notification = {
    title: '[Red] Threshold crossed: North crack',
    body: 'Raw value is 1.20 mm, beyond ±1.00 mm.\nMill house',
  };
  assert.deepEqual(await trayOnceFilled(page), [notification]);

  await addReading(page, '1.3');
  assert.equal((await owner.fresh(gauge.id)).readingCount, 2);
  assert.equal(owner.all('alert').length, 1);
  assert.deepEqual(await tray(page), [notification]);
  await on.goBack(page);
  await page.getByRole('tab', { name: '1 alerts open' }).waitFor();
});

test('a sixth recipient is blocked', async () => {
  const owner = await app.server.signUp();
  const gauge = await owner.createGauge();
  const colleague = await app.server.addMember(gauge.siteId, { displayName: 'Ines Duarte' });
  const recipients = [...'abcde'].map((name) => `${name}@example.org`);
  const rule = await addRule(owner, gauge, { recipients });
  const page = await app.open(owner, { path: `gauges/${gauge.id}/thresholds` });
  await on.press(page, /^Raw value beyond/);

  await on.press(page, 'Add Ines Duarte');
  await on.see(page, 'Maximum 5 recipients');
  await on.fill(page, { 'E-mail address': 'F@example.org' });
  await on.seeNo(page, 'Maximum 5 recipients');
  await on.press(page, 'Add recipient');
  await on.see(page, 'Maximum 5 recipients');
  await on.press(page, 'Save');
  await on.see(page, 'Check the fields marked in red.');
  assert.deepEqual((await owner.fresh(rule.id)).recipients, recipients);

  await on.press(page, 'Remove a@example.org');
  await on.press(page, 'Remove b@example.org');
  await on.press(page, 'Add Ines Duarte');
  await on.press(page, 'Save');
  await on.see(page, 'Mail to');
  await on.seeNo(page, 'not synced');
  const expected = [...recipients.slice(2), colleague.user.email, 'f@example.org'];
  assert.deepEqual((await owner.fresh(rule.id)).recipients, expected);
});

test('with notifications denied the inbox still fills, and a member acknowledges offline', async () => {
  const owner = await app.server.signUp();
  const gauge = await owner.createGauge();
  await addRule(owner, gauge);
  const member = await app.server.addMember(gauge.siteId, { displayName: 'Ines Duarte' });
  const page = await app.open(member, { path: 'alerts', permissions: [] });
  await on.see(page, 'No alerts');
  await owner.createReading(gauge, { value: 1.2 });
  await on.see(page, 'Threshold crossed: North crack');
  assert.deepEqual(await tray(page), []);

  await on.goOffline(page);
  await on.press(page, 'Acknowledge');
  await on.see(page, 'Acknowledged by Ines Duarte');
  await on.see(page, 'not synced');
  await on.goOnline(page);
  await on.seeNo(page, 'not synced');
  assert.equal((await owner.fresh(owner.all('alert')[0].id)).acknowledgedBy, member.user.id);
});

test('a first sync notifies no old alert', async () => {
  const owner = await app.server.signUp();
  const gauge = await owner.createGauge();
  await addRule(owner, gauge);
  await owner.createReading(gauge, { value: 1.2, takenAt: daysAgo(2) });
  await owner.createReading(gauge, { value: 0, takenAt: daysAgo(1) });
  const page = await app.open(owner, { permissions: ['notifications'] });
  await owner.createReading(gauge, { value: 2 });
  const bodies = (await trayOnceFilled(page)).map(({ body }) => body.split(',')[0]);
  assert.deepEqual(bodies, ['Raw value is 2.00 mm']);
});

test('the form proposes movement and shows each series, and a rule that cannot judge says so', async () => {
  const owner = await app.server.signUp();
  const gauge = await owner.createGauge();
  await owner.createReading(gauge, { value: 13.4, takenAt: daysAgo(60) });
  await owner.createReading(gauge, { value: 13.8 });
  await addRule(owner, gauge, { series: 'compensated', value: 15 });
  const page = await app.open(owner, { path: `gauges/${gauge.id}` });
  await on.see(page, 'Compensated value beyond ±15.00 mm: the latest reading has no temperature.');
  await on.press(page, /^Thresholds/);
  await on.press(page, 'Add threshold');
  await page.getByRole('radio', { name: 'Movement +0.40 mm', checked: true }).waitFor();
  for (const name of ['Raw value 13.80 mm', 'Compensated value no value', 'Rate +0.20 mm per 30 days']) {
    await page.getByRole('radio', { name, checked: false }).waitFor();
  }
});

test('a recipient opts out with the button behind the link in the mail, and the owner sees it', async () => {
  const owner = await app.server.signUp();
  const gauge = await owner.createGauge();
  await addRule(owner, gauge, { recipients: ['tenant@example.org'] });
  await owner.createReading(gauge, { value: 1.2 });
  const page = await app.open(owner, { path: `gauges/${gauge.id}/thresholds` });
  const [mail] = await app.server.mails('tenant@example.org');

  const visitor = await app.browser.newPage({ javaScriptEnabled: false });
  await visitor.goto(mail.text.match(/\S+\/stop\/\S+/)[0]);
  await on.press(visitor, 'Stop alert mail');
  await on.see(visitor, 'Alert mail is stopped');
  await on.see(page, 'Opted out');
});

test("a site's trigger levels are set once, and a breach stays on the lists after it is acknowledged", async () => {
  const owner = await app.server.signUp();
  const sensor = await linkTestSensor(app.server, owner);
  const { siteId } = sensor.gauge;
  const noisy = (_, hours) => measurement(Date.now() - hours * HOUR, hours % 2 ? 0.51 : 0.5);
  await sensor.send({ measurements: Array.from({ length: 30 }, noisy) });
  const wall = await owner.createGauge({ siteId, label: 'Party wall' });
  await owner.createReading(wall, { value: 10, takenAt: daysAgo(9) });
  await owner.createReading(wall, { value: 13.2 });

  const page = await app.open(owner, { path: `sites/${siteId}/triggers` });
  await on.press(page, 'Add trigger level');
  await on.fill(page, { Limit: '2', 'Action agreed': 'Read twice a week' });
  await on.see(page, /^The noise of the sensor/);
  await on.screenshot(page, 'trigger-form', { height: 1700 });
  await on.press(page, 'Use a margin of 0.042 mm');
  await on.press(page, 'Save');
  await on.press(page, 'Add trigger level');
  await on.fill(page, { Limit: '3', 'Action agreed': 'Stop work and call the engineer' });
  await on.press(page, 'Save');
  await on.see(page, 'Red limit');
  await on.seeNo(page, 'not synced');
  await on.screenshot(page, 'triggers');

  await page.goto(app.urlOf('alerts'));
  await on.button(page, 'Acknowledge all').waitFor();
  await on.screenshot(page, 'alerts-open');
  await on.press(page, 'Acknowledge all');
  await on.fill(page, { Note: 'Work stopped at 10:00' });
  await on.screenshot(page, 'acknowledge');
  await on.press(page, 'Acknowledge');
  await on.see(page, 'Note: Work stopped at 10:00');
  await on.seeNo(page, 'not synced');
  await on.screenshot(page, 'alerts-acknowledged');
  for (const [name, path, words] of [
    ['sites', '', /^Red$/],
    ['site', `sites/${siteId}`, /^Red$/],
    ['gauge', `gauges/${wall.id}`, 'Action agreed: Stop work and call the engineer'],
    ['thresholds', `gauges/${wall.id}/thresholds`, 'The whole site'],
  ]) {
    await page.goto(app.urlOf(path));
    await on.see(page, words);
    await on.screenshot(page, `level-${name}`);
  }
});
