import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, afterEach, test } from 'node:test';
import { simulatedCrack } from '../domain/analysis/fixtures/simulatedCrack.js';
import { DAY, toIso } from '../domain/time.js';
import { eventually } from '../server/testing/process.js';
import { startApp } from './support/app.js';
import { attach, button, fill, goBack, goOffline, goOnline, press, screenshot, see, select } from './support/page.js';

const app = await startApp();
after(() => app.close());
afterEach(() => app.closePages());

const csvFile = (name, lines) => ({ name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\r\n')) });
const drifting = simulatedCrack({ movement: (years) => 0.5 * years });

test('a caliper’s history is imported with an offset, gives a verdict, and can be undone', async () => {
  const owner = await app.server.signUp();
  const gauge = await owner.createGauge();
  const comma = (number) => number.toFixed(2).replace('.', ',');
  const rows = drifting.map(
    ({ takenAt, value, tempC }) => `${toIso(takenAt).slice(0, 10)};${comma(value + 81.4)};${comma(tempC)}`,
  );
  const file = csvFile('wall.csv', ['Mill house survey', '', 'Date;Width (mm);Temp (°C)', ...rows, '2021-08-01;NAN;4']);
  const page = await app.open(owner, { path: `gauges/${gauge.id}` });

  await press(page, /Import history/);
  await attach(page, 'Choose a file', file);
  await see(page, 'Zero at 91');
  await press(page, /Zero at 91/);
  await fill(page, { Zero: '' });
  await press(page, 'Done');
  await press(page, 'Preview');
  await see(page, 'beyond this gauge’s range');
  await screenshot(page, 'import-offset');
  await press(page, 'Use a zero of 91');
  await see(page, '79 readings to import');
  await see(page, 'Line 83: “NAN” is not a number');
  await screenshot(page, 'import-preview');
  await press(page, 'Import');
  await see(page, '79 readings on 1 gauge');
  await screenshot(page, 'import-done');

  await attach(page, 'Choose a file', file);
  await press(page, 'Preview');
  await see(page, 'Nothing new to import');
  assert.ok(await button(page, 'Import').isDisabled());

  await goBack(page);
  await see(page, /Opening by 0\.\d\d ± 0\.\d\d mm a year after allowing for temperature/);
  await see(page, 'With the seasons taken out');
  await screenshot(page, 'verdict', { height: 1400 });
  await press(page, /See the analysis/);
  await page.getByRole('img', { name: /against temperature/ }).waitFor();
  await screenshot(page, 'analysis', { height: 1400 });
  await page.goto(app.urlOf(`sites/${gauge.siteId}`));
  await see(page, 'Progressive');

  await page.goto(app.urlOf(`gauges/${gauge.id}/import`));
  await press(page, 'Undo wall.csv');
  await press(page, 'Undo');
  await see(page, /^Undone$/);
  assert.equal((await owner.fresh(gauge.id)).readingCount, 0);
});

test('where day and month cannot be told apart the app asks, and a file with no readings says so', async () => {
  const owner = await app.server.signUp();
  const gauge = await owner.createGauge();
  const page = await app.open(owner, { path: `gauges/${gauge.id}/import`, timezoneId: 'Europe/Paris' });
  await attach(page, 'Choose a file', csvFile('notes.csv', ['Nothing but words']));
  await see(page, 'No readings were found');
  await press(page, 'OK');

  await attach(page, 'Choose a file', csvFile('monthly.csv', ['Date,Width (in)', '01/02/2024,0.5', '01/03/2024,0.6']));
  await press(page, 'Preview');
  await see(page, 'Day and month cannot be told apart');
  await screenshot(page, 'import-question');
  await select(page, 'Order of dates', 'Day first');
  await press(page, 'Preview');
  await see(page, '2 readings to import');
  await press(page, 'Import');
  await see(page, 'Imported 2 readings');
  const { latest } = await owner.fresh(gauge.id);
  assert.deepEqual([latest.takenAt, latest.value], ['2024-02-29T23:00:00.000Z', 15.24]);
});

test('offline, a gauge is replaced with no jump in its movement, its verdict or its rules', async () => {
  const owner = await app.server.signUp();
  const gauge = await owner.createGauge();
  const still = simulatedCrack({ perDegree: 0, noise: 0 });
  const shift = Date.now() - 7 * DAY - still.at(-1).takenAt;
  const fieldsOf = (reading) => ({ ...reading, gaugeId: gauge.id, takenAt: toIso(reading.takenAt + shift) });
  await owner.sync(still.map((reading) => owner.change('reading', randomUUID(), fieldsOf(reading))));
  for (const series of ['movement', 'rate']) {
    await owner.create('threshold', { gaugeId: gauge.id, series, op: 'absGt', value: 1, recipients: [] });
  }
  const page = await app.open(owner, { path: `gauges/${gauge.id}` });
  await goOffline(page);
  await page.reload();
  await see(page, 'Little movement');

  await press(page, /Replace gauge/);
  await fill(page, { 'Closing reading': '10,02', 'Opening reading': '3', Temperature: '12' });
  await screenshot(page, 'replace-gauge');
  await press(page, 'Save');
  await see(page, '+0.02 mm');
  await see(page, 'Little movement');

  await goOnline(page);
  const synced = await eventually(
    async () => (await owner.fresh(gauge.id)).replacements.length > 0 && owner.records.get(gauge.id),
  );
  assert.deepEqual([synced.latest.value, synced.latest.movement, synced.rate.change], [3, 0.02, 0.02]);

  await press(page, /Replace gauge/);
  await press(page, /Undo the replacement/);
  await press(page, 'Undo');
  await eventually(async () => (await owner.fresh(gauge.id)).replacements.length === 0);
  assert.deepEqual([owner.records.get(gauge.id).latest.value, owner.all('alert')], [10, []]);
});
