import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { DAY, toIso } from '../domain/time.js';
import { formOf } from '../server/testing/client.js';
import { plainJpeg } from '../server/testing/images.js';
import { addLoggedReadings } from '../server/testing/loggedReadings.js';
import { foundPractice } from '../server/testing/organisations.js';
import { eventually } from '../server/testing/process.js';
import { linkTestSensor } from '../server/testing/sensors.js';
import { contributionLink, succeeds, viewLink } from '../server/testing/sharing.js';
import { axeViolations } from './support/accessibility.js';
import { startApp } from './support/app.js';
import * as on from './support/page.js';

const app = await startApp();
after(() => app.close());
afterEach(() => app.closePages());

const AT_A_DESK = { viewport: { width: 1440, height: 900 }, bypassCSP: true };
const daysAgo = (days) => toIso(Date.now() - days * DAY);

const { admin, hire, siteIds } = await foundPractice(app.server, { sites: 60, account: { displayName: 'Ada' } });
const engineer = await hire('engineer', { displayName: 'Ben' });

/** A gauge that read 10 a year ago, and `value` some days ago. */
async function addGauge(siteId, label, value, days, fields) {
  const gauge = await admin.createGauge({ siteId, label, ...fields });
  await admin.createReading(gauge, { value: 10, takenAt: daysAgo(365) });
  await admin.createReading(gauge, { value, takenAt: daysAgo(days) });
  return gauge;
}

const [crypt, dock, mill, barn] = siteIds;
const monthly = { visitEveryDays: 28, timeZone: 'UTC', assigneeId: admin.user.id };
await admin.edit('site', crypt, { name: 'Crypt', reference: 'J-10', client: 'Diocese', ...monthly });
await admin.edit('site', dock, { name: 'Dock', reference: 'J-9', ...monthly, assigneeId: engineer.user.id });
await admin.edit('site', mill, { name: 'Mill', ...monthly });
const planForm = formOf({ id: crypto.randomUUID(), name: 'Vault', file: await plainJpeg() });
const plan = await succeeds(admin.post(`/sites/${crypt}/plans`, planForm));
const piers = [];
for (const [index, value] of [10.1, 11.5, 10.3].entries()) {
  piers.push(
    await addGauge(crypt, `Pier ${index + 1}`, value, 25, { pin: { planId: plan.id, x: 0.1 + 0.4 * index, y: 0.5 } }),
  );
}
await addGauge(dock, 'Quay façade', 7, 240);
const wheel = await addGauge(mill, 'Wheel pit', 10.2, 2);
const rule = { level: 'red', type: 'crack', series: 'movement', op: 'absGt', value: 1, recipients: [] };
await admin.create('trigger', { siteId: crypt, ...rule });

const rowsOf = (page, name) => page.getByRole('table', { name }).getByRole('row');
const wordsOf = async (row) => (await row.innerText()).replace(/[\s\p{Co}]+/gu, ' ').trim();
const firstSite = (page, name) => rowsOf(page, 'Sites').nth(1).getByText(name, { exact: true }).waitFor();

const isInView = (locator) =>
  locator.evaluate(
    (node) =>
      new Promise((resolve) =>
        new IntersectionObserver(([entry]) => resolve(entry.intersectionRatio > 0.99)).observe(node),
      ),
  );

test('at a desk, sites are sorted, filtered and opened by keyboard, and one search finds any gauge', async () => {
  const page = await app.open(admin, AT_A_DESK);
  await firstSite(page, 'Crypt');
  const rows = rowsOf(page, 'Sites');
  assert.equal(await wordsOf(rows.nth(1)), 'Red J-10 Crypt Diocese 25 days ago Due in 3 days Ada +1.50 mm');
  assert.ok(await isInView(rows.nth(20)));
  assert.deepEqual(await axeViolations(page), []);

  const firstBy = [
    ['Reference', 'Dock'],
    ['Reference', 'Crypt'],
    ['Next due', 'Dock'],
    ['Next due', 'Mill'],
    ['Worst movement', 'Dock'],
    ['Site', 'Crypt'],
  ];
  for (const [column, name] of firstBy) {
    await on.button(page, column).press('Enter');
    await firstSite(page, name);
  }
  await on.fill(page, { 'Filter by site, client, assignee or level': 'ada' });
  await on.seeNo(page, 'Dock');
  await on.button(page, 'Mill').press('ArrowUp');
  await page.keyboard.press('Enter');

  const chartOf = (label) => page.getByRole('img', { name: `Chart of ${label}` });
  const parts = [
    on.button(page, /^Pier 2, red/),
    page.getByRole('img', { name: 'Trend of Pier 3' }),
    chartOf('Pier 2'),
  ];
  for (const part of [...parts, on.text(page, 'Is it moving?')]) assert.ok(await isInView(part), String(part));
  await rowsOf(page, 'Gauges').getByRole('button', { name: 'Pier 2' }).press('ArrowDown');
  await chartOf('Pier 3').waitFor();
  assert.deepEqual(await axeViolations(page), []);

  await page.keyboard.press('Control+k');
  await on.field(page, 'Site or gauge').pressSequentially('j-9 facade\n');
  await chartOf('Quay façade').waitFor();
  await page.getByRole('tab', { name: 'Settings' }).press('Enter');
  await on.field(page, 'Weekly mail').press('Space');
  assert.deepEqual(await axeViolations(page), []);
  await eventually(async () => (await admin.get('/account')).body.user.weeklyMail);
});

test('on a phone with no signal, Sites says what is due, and finds a gauge', async () => {
  const page = await app.open(admin);
  await on.goOffline(page);
  await page.reload();
  await on.choose(page, 'Overdue (1)');
  await on.see(page, '212 days overdue');
  await on.choose(page, 'Mine this week (1)');
  await on.button(page, /Crypt.*Visited 25 days ago.*Due in 3 days/).waitFor();
  await on.choose(page, 'All');
  await on.fill(page, { 'Search sites': 'wheel' });
  await on.press(page, /^Wheel pit/);
  await on.see(page, 'Latest reading');
});

test('a paper sheet is typed by keyboard with the form’s checks, and survives a restart', async () => {
  const page = await app.open(engineer, { ...AT_A_DESK, path: `sites/${crypt}/sheet` });
  await on.field(page, 'Pier 1').focus();
  for (const typed of ['10,2\n\n103', '4', 'Damp']) {
    await page.keyboard.type(typed);
    await page.keyboard.press('Tab');
  }
  await on.press(page, 'Save');
  await on.see(page, 'Must be between');
  await on.see(page, 'Required');
  assert.deepEqual(await axeViolations(page), []);

  const readOn = daysAgo(3).slice(0, 16);
  await on.fill(page, { 'Read on': readOn, 'Temperature outdoors': '9', 'Pier 3': '13' });
  await on.press(page, 'Save');
  await on.press(page, 'Check again');
  await page.reload();
  await on.press(page, 'Save');
  await on.see(page, 'Is 13.00 mm right?');
  await on.press(page, 'Save anyway');
  await on.see(page, 'Due in 25 days');

  await eventually(async () => (await admin.fresh(piers[2].id)).latest.value === 13);
  const [visit] = admin.all('visit');
  const typed = admin.all('reading').filter(({ visitId }) => visitId === visit.id);
  assert.deepEqual(
    typed.map(({ value, tempC, comment, takenAt }) => [value, tempC, comment, takenAt.slice(0, 16)]).sort(),
    [
      [10.2, 9, null, readOn],
      [13, 4, 'Damp', readOn],
    ],
  );

  await on.press(page, 'Type up a sheet');
  await on.fill(page, { 'Read on': readOn, 'Pier 1': '10.2' });
  await on.press(page, 'Save');
  await on.see(page, '1 gauge was already read on');
});

test('several gauges change at once, and that can be undone', async () => {
  const page = await app.open(engineer, { ...AT_A_DESK, path: `sites/${crypt}/gauges` });
  const settingIs = (name, ...expected) =>
    eventually(
      async () =>
        (await admin.sync()) && piers.every(({ id }, index) => admin.records.get(id)[name] === expected[index]),
    );
  await page.getByRole('checkbox', { name: 'Pier 1' }).focus();
  for (const key of ['Space', 'ArrowDown', 'Space']) await page.keyboard.press(key);
  await on.press(page, 'Change 2 gauges');
  await on.fill(page, { Zone: 'Nave' });
  await on.press(page, 'Save');
  const zone = await eventually(async () => (await admin.sync()) && admin.all('zone')[0]);
  await settingIs('zoneId', zone.id, zone.id, null);

  await on.press(page, 'Change 2 gauges');
  await on.choose(page, 'Base length');
  await on.fill(page, { 'Base length': '250' });
  await on.press(page, 'Save');
  await on.see(page, /of \d readings will be worked out again/);
  await on.press(page, 'Change them');
  await on.see(page, '250.00 mm');
  await on.press(page, 'Undo');
  await on.seeNo(page, '250.00 mm');
  await on.waitUntilSynced(page);
  await settingIs('baseLengthMm', 100, 100, 100);
});

test('a sensor’s readings open at a date without the pages in between', async () => {
  const gauge = await admin.createGauge({ siteId: barn, kind: 'connected' });
  await addLoggedReadings(app.server.app, gauge, 3000);
  const page = await app.open(admin, { path: `gauges/${gauge.id}/readings` });
  const day = new Date(daysAgo(15));
  await on.fill(page, { 'Go to date': toIso(day).slice(0, 10) });
  await on.see(page, `${day.toLocaleDateString('en-GB', { dateStyle: 'medium', timeZone: 'UTC' })}, 23:5`);
  await on.fill(page, { 'Go to date': '2001-01-01' });
  await on.see(page, 'No readings that early');
});

test('closing a site asks about its sensors and links, and reopening brings it back', async () => {
  await linkTestSensor(app.server, admin, { gauge: await admin.createGauge({ siteId: mill, kind: 'connected' }) });
  const links = [await viewLink(admin, mill), await contributionLink(admin, wheel)];
  const page = await app.open(admin, { path: `sites/${mill}?part=tools` });
  await on.press(page, /Close this site/);
  await on.press(page, 'Unlink sensors');
  await on.see(page, '2 links are still live');
  await on.press(page, 'Keep links');
  await on.press(page, 'Close site');
  await eventually(async () => (await admin.fresh(mill)).status === 'closed');
  assert.deepEqual(admin.all('sensor'), []);
  assert.deepEqual(await Promise.all(links.map(async ({ url }) => (await fetch(url)).status)), [200, 410]);

  await on.waitUntilSynced(page);
  await on.openTab(page, 'Sites');
  await on.choose(page, 'Closed');
  await on.press(page, /^Mill/);
  await on.press(page, /^Export/);
  await on.choose(page, 'CSV');
  assert.match((await on.download(page, 'Export')).bytes.toString(), /Wheel pit/);
  await on.goBack(page);
  await on.press(page, 'Reopen');
  await on.see(page, 'Wheel pit');
});
