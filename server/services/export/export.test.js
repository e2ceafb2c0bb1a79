import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { after, before, test } from 'node:test';
import { gauges } from '../../data/gauges.js';
import { csvRows, unzip, workbookSheets } from '../../testing/archives.js';
import { formOf } from '../../testing/client.js';
import { addLoggedReadings } from '../../testing/loggedReadings.js';
import { plainJpeg } from '../../testing/images.js';
import { startTestServer } from '../../testing/server.js';
import { exportClock } from './clock.js';
import { exportRows } from './rows.js';
import { workbookEntries } from './workbook.js';
import { zipStream } from './zipStream.js';

let server, owner;
before(async () => {
  server = await startTestServer();
  owner = await server.signUp();
});
after(() => server.close());

const TAKEN_AT = '2026-01-06T09:30:00.000Z';
const request = (siteId, query, who = owner) => who.get(`/sites/${siteId}/export?${new URLSearchParams(query)}`);
async function download({ siteId }, format, query) {
  const { status, body } = await request(siteId, { format, ...query });
  assert.equal(status, 200, JSON.stringify(body.error));
  return body;
}
const valuesOf = async (gauge, query) => csvRows(await download(gauge, 'csv', query)).map((row) => row['Raw (mm)']);

test('a csv starts with a byte-order mark and gives each figure with its unit', async () => {
  const gauge = await owner.createGauge({ label: 'North façade' });
  await owner.createReading(gauge, { value: 0, takenAt: '2026-01-01T12:00:00+02:00' });
  const comment = `Wider, "much"\nwider ${'é'.repeat(1900)}`;
  await owner.createReading(gauge, { value: -0.5, tempC: 30, humidityPct: 0, takenAt: TAKEN_AT, comment });

  const text = await download(gauge, 'csv');
  assert.ok(text.startsWith('\ufeffTime (UTC),Gauge,Raw (mm),'));
  const [first, second] = csvRows(text);
  assert.deepEqual(
    [first['Time (UTC)'], first['Raw (mm)'], first['Compensated (mm)']],
    ['2026-01-01T10:00:00.000Z', '0', ''],
  );
  assert.deepEqual(second, {
    'Time (UTC)': TAKEN_AT,
    Gauge: 'North façade',
    'Raw (mm)': '-0.5',
    'As read': '-0.5',
    'Unit as read': 'mm',
    'Compensated (mm)': '-0.512',
    'Movement (mm)': '-0.5',
    Unit: 'mm',
    'Temperature (°C)': '30',
    'Temperature origin': 'typed',
    'Humidity (%RH)': '0',
    Source: 'manual',
    Comment: comment,
    Photos: '',
    'Gauge id': gauge.id,
  });
});

test('text that looks like a formula stays text, and negative numbers stay numbers', async () => {
  const gauge = await owner.createGauge({ label: '@gauge' });
  const comments = ['=1+1', '+1', '-2 mm', '@SUM(A1)', 'a <b> & "c"'];
  for (const [index, comment] of comments.entries()) {
    await owner.createReading(gauge, { value: -1.5, comment, takenAt: `2026-01-0${index + 1}T09:30:00Z` });
  }
  const csv = csvRows(await download(gauge, 'csv'));
  assert.deepEqual(
    csv.map((row) => row.Comment),
    ["'=1+1", "'+1", "'-2 mm", "'@SUM(A1)", 'a <b> & "c"'],
  );
  assert.deepEqual([csv[0].Gauge, csv[0]['Raw (mm)']], ["'@gauge", '-1.5']);

  const [{ rows }] = await workbookSheets(await download(gauge, 'xlsx'));
  assert.deepEqual(
    rows.map((row) => row.Comment),
    comments,
  );
  assert.equal(rows[0]['Raw (mm)'], -1.5);
  assert.deepEqual(rows[0]['Time (UTC)'], new Date('2026-01-01T09:30:00Z'));
});

test('only approved readings in the range are exported, both ends included', async () => {
  const gauge = await owner.createGauge();
  const day = (number) => `2026-03-0${number}T12:00:00Z`;
  const made = [];
  for (const value of [1, 2, 3, 4, 5]) made.push(await owner.createReading(gauge, { value, takenAt: day(value) }));
  await owner.remove('reading', made[2].id);
  await addLoggedReadings(server.app, gauge, 1, { approval: 'pending' });
  await addLoggedReadings(server.app, gauge, 1, { approval: 'rejected' });

  assert.deepEqual(await valuesOf(gauge), ['1', '2', '4', '5']);
  assert.deepEqual(await valuesOf(gauge, { from: day(2), to: day(4) }), ['2', '4']);
  assert.deepEqual(await valuesOf(gauge, { to: '2026-03-02' }), ['1', '2']);
});

test('a site with several units names none in its headers, and one gauge can be exported alone', async () => {
  const crack = await owner.createGauge({ label: 'Gauge 10' });
  const tilt = await owner.createGauge({ siteId: crack.siteId, label: 'Gauge 9', type: 'tilt', unit: 'deg' });
  const deleted = await owner.createGauge({ siteId: crack.siteId });
  for (const gauge of [crack, tilt, deleted]) await owner.createReading(gauge, { value: 2 });
  await owner.remove('gauge', deleted.id);

  const rows = csvRows(await download(crack, 'csv')).map((row) => `${row.Gauge}: ${row.Raw} ${row.Unit}`);
  assert.deepEqual(rows, ['Gauge 9: 2 °', 'Gauge 10: 2 mm']);
  assert.deepEqual(await valuesOf(crack, { gaugeId: crack.id }), ['2']);
});

test('a zip holds readings.csv and each photo under the name that its row gives', async () => {
  const gauge = await owner.createGauge({ label: '../A/B: [east]?' });
  const reading = await owner.createReading(gauge, { takenAt: TAKEN_AT });
  const outOfRange = await owner.createReading(gauge, { takenAt: '2025-01-01T00:00:00Z' });
  const upload = async (to, width) => (await owner.uploadPhoto(to, await plainJpeg(width), { takenAt: TAKEN_AT })).body;
  const kept = [await upload(reading, 40), await upload(reading, 50)].sort((a, b) => a.id.localeCompare(b.id));
  await owner.remove('photo', (await upload(reading)).id);
  await upload(outOfRange);

  const files = await unzip(await download(gauge, 'zip', { from: '2026-01-01' }));
  const names = ['__A_B_ [east]__20260106T093000Z.jpg', '__A_B_ [east]__20260106T093000Z_2.jpg'];
  assert.deepEqual([...files.keys()], ['readings.csv', ...names]);
  assert.equal(csvRows(files.get('readings.csv'))[0].Photos, names.join('; '));
  for (const [index, { id }] of kept.entries()) {
    assert.deepEqual(files.get(names[index]), (await owner.get(`/photos/${id}`)).body);
  }

  await server.app.photoStore.remove(`${kept[0].storageKey}.jpg`);
  const damaged = await unzip(await download(gauge, 'zip', { from: '2026-01-01' }));
  assert.deepEqual([...damaged.keys()], ['readings.csv', names[1], 'missing-photos.txt']);
  assert.ok(damaged.get('missing-photos.txt').includes(names[0]));
});

test('a workbook has one sheet per gauge, even an empty one, and no other', async () => {
  const { id: siteId } = await owner.createSite();
  for (const label of ['history', 'A/B & "C"', 'wall', 'WALL']) await owner.createGauge({ siteId, label });
  const sheets = await workbookSheets(await download({ siteId }, 'xlsx'));
  assert.deepEqual(
    sheets.map(({ name }) => name),
    ['A_B & "C"', 'history (2)', 'wall', 'WALL (2)'],
  );
});

test('a gauge with more rows than a sheet holds continues on another, and loses none', async () => {
  const gauge = await owner.createGauge();
  await addLoggedReadings(server.app, gauge, 2400);
  async function sheetsOf(lines) {
    const clock = exportClock('UTC');
    const table = exportRows(server.app.db, { clock }).tableOf(await gauges.byIds(server.app.db, [gauge.id]));
    const entries = workbookEntries([{ name: gauge.label, ...table }], clock, lines);
    return workbookSheets(await buffer(zipStream(entries)));
  }
  const sizes = (sheets) => sheets.map(({ name, rows }) => `${name}: ${rows.length}`);

  assert.deepEqual(sizes(await sheetsOf(1201)), ['North crack: 1200', 'North crack (2): 1200']);
  const sheets = await sheetsOf(1001);
  assert.deepEqual(sizes(sheets), ['North crack: 1000', 'North crack (2): 1000', 'North crack (3): 400']);
  assert.deepEqual(
    sheets.flatMap(({ rows }) => rows.map((row) => String(row['Raw (mm)']))),
    await valuesOf(gauge),
  );
});

for (const format of ['csv', 'xlsx']) {
  test(`an exported ${format} imports unchanged`, async () => {
    const gauge = await owner.createGauge();
    await owner.createReading(gauge, { value: -1.25, tempC: 0, comment: '=1+1 _x0041_ \u0007', takenAt: TAKEN_AT });
    await owner.createReading(gauge, { value: 2, comment: 'Two\nlines', takenAt: '2026-02-01T23:59:59.123Z' });
    const copy = await owner.createGauge();
    const file = Buffer.from(await download(gauge, format));
    const columns = { timeColumn: 'Time (UTC)', valueColumn: 'Raw (mm)', tempColumn: 'Temperature (°C)' };
    const { body } = await owner.post(`/gauges/${copy.id}/import`, formOf({ ...columns, file }));
    assert.equal(body.imported, 2, JSON.stringify(body));

    async function content({ id }) {
      const { readings } = (await owner.get(`/gauges/${id}/readings`)).body;
      return readings.map(({ takenAt, value, tempC, comment }) => ({ takenAt, value, tempC, comment }));
    }
    assert.deepEqual(await content(copy), await content(gauge));
  });
}

test('a member gets the file, named after the site and gauge', async () => {
  const site = await owner.createSite({ name: 'Église "St Jean"\r\n(nef)' });
  const gauge = await owner.createGauge({ siteId: site.id });
  const { headers } = await request(site.id, { format: 'zip', gaugeId: gauge.id }, await server.addMember(site.id));
  assert.equal(headers.get('content-type'), 'application/zip');
  const [, name] = headers.get('content-disposition').split("filename*=UTF-8''");
  assert.equal(decodeURIComponent(name), 'Église _St Jean___(nef) - North crack.zip');
});

test('a bad request is refused before any file starts', async () => {
  const { id } = await owner.createSite();
  const statusOf = async (...call) => (await request(id, ...call)).status;
  assert.equal(await statusOf({}), 400);
  assert.equal(await statusOf({ format: 'pdf' }), 400);
  assert.equal(await statusOf({ format: 'csv', from: '2026-02-01', to: '2026-01-01' }), 400);
  assert.equal(await statusOf({ format: 'xlsx' }), 400);
  assert.equal(await statusOf({ format: 'csv', gaugeId: randomUUID() }), 404);
  assert.equal(await statusOf({ format: 'csv', gaugeId: (await owner.createGauge()).id }), 404);
  assert.equal(await statusOf({ format: 'csv' }, await server.signUp()), 404);
});
