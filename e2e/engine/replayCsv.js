// Usage: node e2e/engine/replayCsv.js FILE [VALUE_COLUMN] [TEMPERATURE_COLUMN]
// Takes a CSV with a `date` column through the app's queue offline, a restart, a sync, and onto a second device.
import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import Papa from 'papaparse';
import { bucketOfReading } from '../../domain/series.js';
import { startTestServer } from '../../server/testing/server.js';
import { openPhone } from './support/phone.js';

const [file, valueColumn = 'office_mm', tempColumn = 'indoor_c'] = process.argv.slice(2);
if (!file) throw new Error('Give the path of a CSV file');
const { data: rows } = Papa.parse(await fs.readFile(file, 'utf8'), {
  header: true,
  dynamicTyping: true,
  skipEmptyLines: true,
});

const server = await startTestServer();
try {
  const { user } = await server.signUp();
  const phone = await openPhone(server, user);
  phone.online = false;
  const gaugeId = await phone.addGauge({ label: valueColumn, indoor: true });
  for (const row of rows) {
    await phone.save('reading', {
      gaugeId,
      value: row[valueColumn],
      tempC: row[tempColumn],
      takenAt: `${row.date}T12:00:00Z`,
    });
  }
  await assert.rejects(phone.sync(), { code: 'offline' });

  await phone.start();
  const unsent = (await phone.readings(gaugeId)).filter(({ syncState }) => syncState === 'local');
  assert.equal(unsent.length, rows.length);
  console.log(`Offline, after a restart: ${unsent.length} readings not synced`);

  phone.online = true;
  await phone.sync();
  assert.deepEqual(phone.state.queue, []);

  const second = await openPhone(server, user);
  const readings = (await second.readings(gaugeId)).toReversed();
  assert.equal(readings.length, rows.length);
  const chart = readings.map((reading) => bucketOfReading(second.gauge(gaugeId), reading));
  rows.forEach(({ [valueColumn]: value, [tempColumn]: tempC }, index) => {
    const { mean, compensated } = chart[index];
    assert.equal(mean, value);
    if (tempC === null) assert.equal(compensated, null);
    else assert.ok(Math.abs(compensated.mean - (value - 1.2e-5 * 100 * (tempC - 20))) < 1e-9);
  });
  const gaps = chart.filter(({ compensated }) => compensated === null).length;
  console.log(
    `On a second device: ${readings.length} readings, ${readings.length - gaps} compensated by the formula, ${gaps} gaps`,
  );
} finally {
  await server.close();
}
