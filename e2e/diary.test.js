import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { buildingReadings } from '../domain/analysis/fixtures/buildings.js';
import { driftOf, lateStart } from '../domain/analysis/fixtures/families.js';
import { DAY, toIso } from '../domain/time.js';
import { sharedDiary } from '../server/data/diaryEntries.js';
import { eventually } from '../server/testing/process.js';
import { startApp } from './support/app.js';
import { field, fill, goOffline, goOnline, press, screenshot, see, seeNo, select } from './support/page.js';

const app = await startApp();
after(() => app.close());

const daysAgo = (days) => toIso(Date.now() - days * DAY).slice(0, 10);
const owner = await app.server.signUp();

async function gaugeWithHistory(fields, traits) {
  const gauge = await owner.createGauge({ model: 'E1', ...fields });
  const readings = buildingReadings({ seed: 3, months: 30, everyDays: 28, perDegree: -0.02, ...traits });
  const shift = Date.now() - 7 * DAY - readings.at(-1).takenAt;
  const fieldsOf = (reading) => ({ ...reading, gaugeId: gauge.id, takenAt: toIso(reading.takenAt + shift) });
  await owner.sync(readings.map((reading) => owner.change('reading', randomUUID(), fieldsOf(reading))));
  return owner.fresh(gauge.id);
}

const porch = await gaugeWithHistory({ label: 'Porch' });
const { siteId } = porch;
const { id: zoneId } = await owner.create('zone', { siteId, name: 'Party wall' });
const gable = await gaugeWithHistory({ siteId, zoneId, label: 'Gable' }, { lasting: lateStart });
await gaugeWithHistory({ siteId, zoneId, label: 'Bay' }, { cycle: 'clay', swing: 2, lasting: driftOf(1) });
await owner.create('trigger', {
  siteId,
  level: 'amber',
  type: 'crack',
  series: 'movement',
  op: 'gt',
  value: 3,
  recipients: [],
});

const page = await app.open(owner);
await goOffline(page);

test('offline, the diary is drawn on a comparison, and only what is shared leaves the team', async () => {
  await page.goto(app.urlOf(`sites/${siteId}/diary`));
  await press(page, 'Add entry');
  await fill(page, { 'What happened': 'Piling', Day: daysAgo(100), 'Last day': daysAgo(110) });
  await field(page, 'Shared').click();
  await press(page, 'Save');
  await see(page, 'Is before the first day');
  await screenshot(page, 'diary-entry');
  await fill(page, { 'Last day': daysAgo(40) });
  await press(page, 'Save');
  await press(page, 'Add entry');
  await fill(page, { 'What happened': 'Drain leak', Day: daysAgo(800) });
  await press(page, 'Save');
  await see(page, /^Team only$/);
  await screenshot(page, 'diary');

  await page.goto(app.urlOf(`sites/${siteId}/compare`));
  for (const words of ['Porch', 'Piling', 'Drain leak', 'Amber limit +3.00 mm']) await see(page, words);
  await select(page, 'Show', 'Party wall');
  await seeNo(page, 'Porch');
  await field(page, 'Temperature').click();
  await see(page, 'Temperature at Bay');
  await screenshot(page, 'compare');
  await press(page, 'Picture');
  const picture = await page.getByRole('img', { name: /^Picture/ }).textContent();
  assert.deepEqual([picture.includes('Piling'), picture.includes('Drain')], [true, false]);
  await press(page, 'Close');

  await press(page, 'Choose gauges');
  for (const label of ['Bay', 'Porch']) await field(page, label).click();
  await screenshot(page, 'compare-choose');
  await press(page, 'Compare 2 gauges');
  await see(page, '2 chosen gauges');
  await seeNo(page, 'Bay');
});

test('offline, a late start is moving, and a reading outside the expected band gets a second look', async () => {
  await page.goto(app.urlOf(`gauges/${gable.id}`));
  for (const words of ['The seasons do not explain this', 'Piling', 'Amber limit']) await see(page, words);
  await screenshot(page, 'verdict-moving', { height: 1400 });

  await page.goto(app.urlOf(`gauges/${porch.id}`));
  await see(page, 'Expected next');
  await press(page, 'Add reading');
  await fill(page, { Value: (porch.latest.value + 1.2).toFixed(2) });
  await press(page, 'Save');
  await see(page, /Porch is expected to read [\d.]+ mm to [\d.]+ mm/);
  await screenshot(page, 'second-look');
  await press(page, 'Save anyway');
  await see(page, 'Take a second reading to confirm it');
});

test('once online, the server has both entries and shares one', async () => {
  await goOnline(page);
  await eventually(async () => (await owner.sync()) && owner.all('diaryEntry').length === 2);
  const shared = await sharedDiary(app.server.app.db, siteId);
  assert.deepEqual(
    shared.map(({ text, until }) => [text, toIso(until).slice(0, 10)]),
    [['Piling', daysAgo(40)]],
  );
});
