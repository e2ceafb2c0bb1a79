import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import ExcelJS from 'exceljs';
import { DateTime } from 'luxon';
import { HOUR } from '../../../domain/time.js';
import { csvRows, unzip, workbookSheets } from '../../testing/archives.js';
import { plainJpeg } from '../../testing/images.js';
import { importAsProposed, readingsByLabel } from '../../testing/imports.js';
import { startTestServer } from '../../testing/server.js';

let server, owner;
before(async () => {
  server = await startTestServer();
  owner = await server.signUp();
});
after(() => server.close());

const request = (site, query) =>
  owner.get(`/sites/${site.id}/export?${new URLSearchParams({ local: true, ...query })}`);
const download = async (site, format, query) => (await request(site, { format, ...query })).body;
const linesOf = async (site, query) => (await download(site, 'csv', query)).slice(1).trimEnd().split('\r\n');

/** `readings` maps times to values. */
async function addGauge(site, fields, readings = {}) {
  const gauge = await owner.createGauge({ siteId: site.id, ...fields });
  for (const [takenAt, value] of Object.entries(readings)) await owner.createReading(gauge, { takenAt, value });
  return gauge;
}

test('a June sheet from Paris starts on 1 June, and so do its photos', async () => {
  const site = await owner.createSite();
  const gauge = await addGauge(site, {}, { '2026-05-31T21:59:59Z': 1, '2026-06-30T22:00:00Z': 3 });
  const takenAt = '2026-05-31T22:00:00Z';
  await owner.uploadPhoto(await owner.createReading(gauge, { takenAt }), await plainJpeg(), { takenAt });

  const files = await unzip(await download(site, 'zip', { from: '2026-06-01', to: '2026-06-30' }));
  const times = csvRows(files.get('readings.csv')).map((row) => row['Time (Europe/Paris)']);
  assert.deepEqual(times, ['2026-06-01T00:00:00.000+02:00']);
  assert.ok(files.has('North crack_20260601T000000+0200.jpg'));
});

test('in the hour that the clocks repeat, each time shows its own offset', async () => {
  const site = await owner.createSite({ timeZone: 'America/St_Johns' });
  await addGauge(site, {}, { '2026-11-01T04:00:00Z': 1, '2026-11-01T05:00:00Z': 2 });
  const times = csvRows(await download(site, 'csv')).map((row) => row['Time (America/St_Johns)']);
  assert.deepEqual(times, ['2026-11-01T01:30:00.000-02:30', '2026-11-01T01:30:00.000-03:30']);

  const [sheet] = (await new ExcelJS.Workbook().xlsx.load(await download(site, 'xlsx'))).worksheets;
  const shown = ({ value, numFmt }) => `${value.toISOString().slice(0, 16)} ${numFmt.split('"')[1]}`;
  assert.deepEqual(
    ['A2', 'A3'].map((place) => shown(sheet.getCell(place))),
    ['2026-11-01T01:30 -02:30', '2026-11-01T01:30 -03:30'],
  );
});

test('an imperial site exports inches and °F, and the files import back as they were', async () => {
  const site = await owner.createSite({ timeZone: 'America/Chicago', units: 'imperial' });
  const instruments = [
    [{ label: 'Caliper', zero: 76.2 }, [76.2, 88.9]],
    [{ label: 'Wire', zero: 4000, factor: 0.0025 }, [4000, 4508]],
  ];
  for (const [fields, [first, second]] of instruments) {
    const gauge = await addGauge(site, fields);
    await owner.createReading(gauge, { asRead: first, tempC: 20, takenAt: '2026-01-05T15:00:00Z' });
    await owner.createReading(gauge, { asRead: second, tempC: 0, takenAt: '2026-07-05T15:00:00Z' });
  }
  const figures = (row) =>
    ['Raw (in)', 'Movement (in)', 'Unit', 'Temperature (°F)', 'As read'].map((name) => row[name]);
  const rows = csvRows(await download(site, 'csv')).map(figures);
  assert.deepEqual(rows[1], ['0.5', '0.5', 'in', '32', '3.5']);
  assert.deepEqual(rows[3], ['0.05', '0.05', 'in', '32', '4508']);

  const kept = (one) => readingsByLabel(owner, one, (r) => [r.takenAt, r.value, r.asRead, r.tempC, r.compensatedValue]);
  for (const format of ['csv', 'xlsx']) {
    const copy = await owner.createSite();
    await importAsProposed(owner, copy, await download(site, format));
    assert.deepEqual(await kept(copy), await kept(site), format);
  }
});

test("a table has a row a day and a column a gauge, with each day's last reading", async () => {
  const site = await owner.createSite();
  await addGauge(
    site,
    { label: 'C10' },
    { '2026-05-31T22:30:00Z': 1, '2026-06-01T15:00:00Z': 1.25, '2026-06-08T09:00:00Z': 0 },
  );
  await addGauge(site, { label: '=C2', type: 'tilt', unit: 'deg' }, { '2026-06-03T09:00:00Z': -0.5 });
  await addGauge(site, { label: 'C9' });
  assert.deepEqual(await linesOf(site, { layout: 'table' }), [
    "Date (Europe/Paris),'=C2 (°),C9 (mm),C10 (mm)",
    '2026-06-01,,,1.25',
    '2026-06-03,-0.5,,',
    '2026-06-08,,,0',
  ]);
  assert.deepEqual(await linesOf(site, { layout: 'table', series: 'movement', from: '2026-06-04', local: false }), [
    "Date (UTC),'=C2 movement (°),C9 movement (mm),C10 movement (mm)",
    '2026-06-08,,,-1',
  ]);
  const files = await unzip(await download(site, 'zip', { layout: 'table' }));
  assert.deepEqual([...files.keys()], ['readings.csv', 'table.csv']);
});

test("a table of a logger's readings misses no day, and a workbook has columns past Z", async () => {
  const site = await owner.createSite();
  const start = Date.parse('2026-03-01T00:00:00Z');
  // Hourly for 60 days, across a change of the clocks, and then every other day.
  const times = Array.from({ length: 1500 }, (_, index) => start + (index + 47 * Math.max(0, index - 1440)) * HOUR);
  const lines = times.map((time, index) => `${new Date(time).toISOString()},${index / 100}`);
  await importAsProposed(owner, site, ['Time,Wall (mm)', ...lines].join('\n'));
  for (let count = 0; count < 27; count++) await addGauge(site, { label: 'Unread' });

  const dayOf = (time) => DateTime.fromMillis(time, { zone: 'Europe/Paris' }).toISODate();
  const [{ rows }] = await workbookSheets(await download(site, 'xlsx', { layout: 'table' }));
  assert.deepEqual(
    rows.map((row) => [row['Date (Europe/Paris)'].toISOString().slice(0, 10), row['Wall (mm)']]),
    [...new Map(times.map((time, index) => [dayOf(time), index / 100]))],
  );
  assert.deepEqual(Object.keys(rows[0]).slice(-2), ['Unread #27 (mm)', 'Wall (mm)']);
});

test('an export with nothing in it is refused only when that is asked for', async () => {
  const site = await owner.createSite();
  await addGauge(site, {}, { '2026-06-01T09:00:00Z': 1 });
  const july = { format: 'csv', from: '2026-07-01' };
  const { status, body } = await request(site, { ...july, refuseEmpty: true });
  assert.deepEqual([status, body.error.code], [409, 'empty']);
  assert.equal((await request(site, july)).status, 200);
  assert.equal((await request(site, { format: 'csv', refuseEmpty: true })).status, 200);
});
