// A new user's whole job, through the screens alone. Each stop on the way is checked and pictured in screenshots/.
import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { csvRows, unzip } from '../server/testing/archives.js';
import { PASSWORD } from '../server/testing/client.js';
import { eventually } from '../server/testing/process.js';
import { newSerial } from '../server/testing/sensors.js';
import { createSimulatedSensor } from '../standins/sensor.js';
import { axeViolations, largeTextFaults, untilDrawn } from './support/accessibility.js';
import { DESKTOP, PHONE, startApp } from './support/app.js';
import * as on from './support/page.js';

const GAUGES = 12;
const PHOTO = await on.photoFile(400, 300, '#c9b79c');

const app = await startApp();
afterEach(() => app.closePages());
after(() => app.close());

async function signUp(page, name, email) {
  await on.choose(page, 'I am new here');
  await on.fill(page, { 'Your name': name, 'E-mail': email, Password: PASSWORD });
  await on.press(page, 'Create account');
}

/** A chip on a phone, and an icon with that name in a table. */
const seeState = (page, words) => page.getByText(words).or(page.getByLabel(words)).visible().first().waitFor();

/** At a desk, a row only chooses the gauge that is shown beside the table. */
async function openFirstPier(page) {
  await on.press(page, /^Pier 1(\D|$)/);
  if (page.viewportSize().width === DESKTOP.width) await on.press(page, 'Open Pier 1');
}

async function setUpSite({ page, look, emailOf }) {
  await look('sign-in');
  await signUp(page, 'Ada Engineer', emailOf('ada'));
  await on.see(page, 'Create your first site');
  await look('no-sites');
  await on.press(page, 'New site');
  await on.fill(page, { Name: 'St Mary’s church', Address: '4 Church Lane, Rye' });
  await on.press(page, 'Use my position');
  await page.locator('input[value="50.95"]').waitFor();
  await look('site-form');
  await on.press(page, 'Save');
  await on.see(page, 'No gauges yet');
  await look('no-gauges');

  await on.press(page, 'Add gauge');
  await on.select(page, 'Instrument', /^G1$/);
  await on.press(page, 'More settings');
  await on.fill(page, { Label: 'Pier 1', Zone: 'Crypt', 'Base length': '100' });
  await look('gauge-form');
  await on.press(page, 'Save');
  await on.press(page, /^Thresholds/);
  await on.press(page, 'Add threshold');
  await on.fill(page, { Limit: '0.5' });
  await look('threshold-form');
  await on.press(page, 'Save');
  await on.see(page, 'Movement beyond');
  await look('thresholds');
  await on.goBack(page);
  await look('new-gauge');
  await on.press(page, /Add more gauges like this/);
  await on.fill(page, { 'How many': String(GAUGES - 1) });
  await look('more-gauges');
  await on.press(page, 'Add gauges');
  await on.see(page, 'Pier 2');
  await look('site');
}

async function readOffline({ page, look }) {
  await on.goOffline(page);
  await on.press(page, 'Start a visit');
  for (let number = 1; number <= GAUGES; number++) {
    await on.see(page, new RegExp(`^${number} of ${GAUGES}$`));
    await on.fill(page, { Value: `1.${number + 10}`, Temperature: '9' });
    await on.attach(page, 'Choose photo', PHOTO);
    await on.see(page, 'Photos (1 of 5)');
    if (number === 2) await look('round');
    await on.press(page, 'Save and next');
  }
  await on.press(page, 'Finish visit');
  await on.press(page, 'Done');
  await on.see(page, 'Start a visit');
  await page.reload();
  await seeState(page, 'not synced');
  await look('site-offline');
  await on.goBack(page);
  await seeState(page, 'not synced');
  await look('sites-offline');
  await on.openTab(page, 'Sync');
  await look('sync-offline');
  await on.goOnline(page);
  await on.see(page, 'Everything is synced');
  await on.see(page, /^Unsent work0 kB$/);
  await look('sync');
  await on.openTab(page, 'Sites');
  await on.press(page, /^St Mary’s church/);
}

async function inviteColleague({ page, look, open, emailOf }) {
  await on.choose(page, 'People and links');
  await on.press(page, 'Invite member');
  await look('invite');
  await on.press(page, 'Make a link');
  const url = await on.text(page, '/app/invite#token=').textContent();
  await look('invite-made');
  await on.press(page, 'Done');

  const colleague = await open(url);
  await look('invitation', colleague);
  await signUp(colleague, 'Max Colleague', emailOf('max'));
  await on.press(colleague, 'Join this site');
  await openFirstPier(colleague);
  await on.press(colleague, /compensated 1\.123 mm/);
  await on.fill(colleague, { 'Your reply': 'The mortar is soft here.' });
  await on.press(colleague, 'Send reply');
  await on.button(colleague, 'Delete reply').waitFor();
  await look('reading', colleague);
  await on.press(colleague, 'Open photo 1');
  await look('photo', colleague);
  await on.see(page, 'Max Colleague');
}

async function createLink({ page, look }, kind, gauge) {
  await on.press(page, 'Create share link');
  await on.choose(page, kind);
  if (gauge) await on.select(page, 'Gauge', gauge);
  await look('link-form');
  await on.press(page, 'Create');
  const url = await on.text(page, app.server.url).textContent();
  await look('link-made');
  await on.press(page, 'Close');
  return url;
}

async function approveTenant(job) {
  const { page, look, open } = job;
  const tenant = await open(await createLink(job, 'Guest link', /^Pier 1$/));
  await tenant.getByLabel('Value').fill('1,8');
  await tenant.getByLabel('Your name').fill('Tess Tenant');
  await tenant.getByLabel('Photo of the gauge').setInputFiles(PHOTO);
  await look('guest-form', tenant);
  await on.press(tenant, 'Send reading');
  await on.see(tenant, 'Sent for approval');
  await look('guest-sent', tenant);

  await on.choose(page, 'Gauges');
  await seeState(page, '1 to approve');
  await openFirstPier(page);
  await look('gauge-pending');
  await on.press(page, 'Review');
  await on.see(page, 'Tess Tenant');
  await look('approval');
  await on.press(page, 'Approve');
  await on.press(page, 'Back to the gauge');
  await on.see(page, 'Movement is +0.69 mm');
  await look('gauge-alert');
  await on.goBack(page);
}

async function linkSensor({ page, look }) {
  const serial = newSerial();
  await on.press(page, 'Add gauge');
  await on.select(page, 'Instrument', 'Connected sensor');
  await on.fill(page, { Label: 'Tower', Model: 'R1', 'Sensor serial': serial });
  await on.press(page, 'Save');
  const key = await on.text(page, /^[\w-]{32}$/).textContent();
  await look('sensor-key');
  await on.press(page, 'Done');
  await on.press(page, 'Open the sensor panel');
  await look('sensor-waiting');

  const sensor = createSimulatedSensor({ url: app.server.url, key, serial, batteryPct: 19 });
  sensor.buffer.push({ takenAt: new Date().toISOString(), value: 2.345, tempC: 11 });
  await sensor.transmit();
  await on.see(page, '2.345 mm');
  await look('sensor');
  await page.goto(app.urlOf('sensors'));
  await look('sensors');
}

async function handleAlerts({ page, look, emailOf }) {
  await on.openTab(page, 'Alerts');
  for (const title of ['Threshold crossed: Pier 1', 'Battery low: Tower']) await on.see(page, title);
  await look('alerts');
  await eventually(async () => (await app.server.mails(emailOf('ada'))).some(({ subject }) => /Pier 1/.test(subject)));
  await on.press(page, 'Acknowledge all');
  await look('dialog');
  await on.press(page, 'Acknowledge');
  await on.see(page, 'Acknowledged by Ada Engineer');
  await on.openTab(page, 'Settings');
  await look('settings');
  await on.openTab(page, 'Sites');
  await on.press(page, /^St Mary’s church/);
}

async function shareAndExport(job) {
  const { page, look, open } = job;
  await on.choose(page, 'People and links');
  const client = await open(await createLink(job, 'View link'));
  await look('people-and-links');
  for (const value of ['1.8 mm', '1.22 mm', '2.345 mm']) await on.see(client, value);
  const rows = await client.getByRole('table').first().getByRole('link').allTextContents();
  assert.deepEqual(rows, [...Array.from({ length: GAUGES }, (_, index) => `Pier ${index + 1}`), 'Tower']);
  await look('share-page', client);

  await on.choose(page, 'Tools');
  await look('site-tools');
  await on.press(page, /Export/);
  await on.choose(page, 'ZIP with photos');
  const files = await unzip((await on.download(page, 'Export')).bytes);
  await look('export');
  // The round, the tenant's reading and the sensor's. All but the last have a photo.
  assert.equal(csvRows(files.get('readings.csv')).length, GAUGES + 2);
  assert.equal([...files.keys()].filter((name) => name.endsWith('.jpg')).length, GAUGES + 1);
}

const STEPS = [setUpSite, readOffline, inviteColleague, approveTenant, linkSensor, handleAlerts, shareAndExport];

for (const [size, viewport] of Object.entries({ phone: PHONE, desktop: DESKTOP })) {
  test(`a new user does a whole job at ${size} size`, async () => {
    const options = { viewport, bypassCSP: true };
    const geolocation = { latitude: 50.95, longitude: 0.73 };
    const page = await app.open(null, { ...options, geolocation, permissions: ['geolocation'] });
    const faults = [];
    let stops = 0;

    async function look(name, shown = page) {
      await untilDrawn(shown);
      const picture = `job-${size}/${String(++stops).padStart(2, '0')}-${name}`;
      await on.screenshot(shown, picture);
      const found = [await axeViolations(shown), size === 'phone' ? await largeTextFaults(shown, picture) : []];
      faults.push(...found.flat().map((fault) => `${name}: ${fault}`));
    }

    async function open(url) {
      const visitor = await app.open(null, options);
      await visitor.goto(url);
      return visitor;
    }

    for (const step of STEPS) await step({ page, look, open, emailOf: (name) => `${name}@${size}.example.org` });
    assert.deepEqual(faults, []);
  });
}
