import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import Papa from 'papaparse';
import { indexById } from '../../domain/collections.js';
import { exportColumns, guardText } from '../../domain/exportColumns.js';
import { toIso } from '../../domain/time.js';
import { workbook } from '../testing/imports.js';
import { inspectForGauge, mappingForGauge } from './oneGauge.js';
import { readFile } from './readFile.js';

const folder = await mkdtemp(join(tmpdir(), 'hairline-importer-'));
after(() => rm(folder, { recursive: true }));

const gauge = { id: 'north', label: 'North crack', type: 'crack', unit: 'mm' };
const COLUMNS = { timeColumn: 'Date', valueColumn: 'Width', tempColumn: 'Temp' };
let files = 0;

async function saved(content) {
  const path = join(folder, String(files++));
  await writeFile(path, await content);
  return { path, folder };
}

async function read(content, options = {}) {
  const readings = [];
  const mapped = await mappingForGauge(await saved(content), gauge, { ...COLUMNS, ...options });
  const context = { gauges: indexById([gauge]), now: Date.UTC(2026, 0, 1) };
  const report = await readFile(mapped, context, (unused, { row, asRead, ...reading }) => readings.push(reading));
  return {
    ...report,
    ...report.gauges[0],
    readings,
    rows: readings.map(({ takenAt, value, tempC }) => [toIso(takenAt), value, tempC]),
  };
}

const EXPECTED = [
  ['2024-01-02T10:30:00.000Z', 1.25, -3.5],
  ['2024-01-31T00:00:00.000Z', 1.5, 0],
];
const HEADER = ['Date', 'Width', 'Temp'];
const CELLS = EXPECTED.map(([time, ...numbers]) => [new Date(time), ...numbers]);
const PLAIN = 'Date,Width,Temp\n2024-01-02 10:30,1.25,-3.5\n2024-01-31,1.5,0\n';

const SAME_TABLE = {
  'a plain csv': PLAIN,
  'mixed line ends and blank lines': 'Date,Width,Temp\r\n2024-01-02 10:30,1.25,-3.5\r \n,,\n2024-01-31,1.5,0',
  'UTF-16 with tabs': Buffer.from(`\ufeff${PLAIN.replaceAll(',', '\t')}`, 'utf16le'),
  'semicolons and decimal commas': 'sep=;\nDate;Width;Temp\n02.01.2024 10:30;1,250;−3,5\n31.01.2024;1,5;0\n',
  'a title and a unit row':
    'Survey, north wall\n\nDATE ,width,Temp\n,mm,°C\n2 Jan 2024 10:30,1.25,-3.5\n"Jan 31, 2024",1.5,0',
  'American dates and Fahrenheit': 'Date,Width,Temp\n,,°F\n1/2/24 10:30 AM,1.25,25.7\n1/31/24 12:00 AM,1.5,32\n',
  'zones in the times': 'Date,Width,Temp\n2024-01-02T16:00:00+05:30,1.25,-3.5\n2024-01-30T19:00-0500,1.5,0\n',
  'date and time apart, with spaces':
    'Date  Time  Width Temp\n2024/01/02 10:30  1.25 -3.5\n2024/01/30 24:00  1.5   0\n',
  'serial dates and typed units': 'Date,Width,Temp\n45293.4375,1.25 mm,(3.5)\n45322,1.5mm,0 °C\n',
  'Unix times': 'Date,Width,Temp\n1704191400,1.25,-3.5\n1706659200000,15e-1,0\n',
  'a Campbell logger': `"TOA5","Wall","CR6","10183"\n${PLAIN.replace('\n', '\n"TS","mm","Deg C"\n"","Smp","Smp"\n')}`,
  'a workbook with a notes sheet first': workbook({
    Notes: [['Read weekly']],
    Data: [['Survey'], [], HEADER, ...CELLS],
  }),
  'a workbook from an old Mac': workbook({ Data: [HEADER, ...CELLS] }, { date1904: true }),
  'a workbook with formulas': workbook({
    Data: [HEADER, CELLS[0], [CELLS[1][0], { formula: 'B2+0.25', result: 1.5 }, 0]],
  }),
};

for (const [name, content] of Object.entries(SAME_TABLE)) {
  test(`the same readings come from ${name}`, async () => {
    const { rows, skipped } = await read(content);
    assert.deepEqual({ rows, skipped }, { rows: EXPECTED, skipped: [] });
  });
}

test('a Windows file keeps its accents', async () => {
  const content = Buffer.from('Date;Mur extérieur;Température\n2024-01-31;1,5;0\n', 'latin1');
  const { rows } = await read(content, { valueColumn: 'Mur extérieur', tempColumn: 'Température' });
  assert.deepEqual(rows, [EXPECTED[1]]);
});

test("each skipped row is named by the file's line, with its reason", async () => {
  const lines = ['2024-01-01,1,5,"two\nlines"', '2024-01-02,NAN', '2024-02-30,1', '2030-01-01,1', '2024-01-03,91.4'];
  const content = ['Date,Width,Temp,Note', ...lines, '2024-01-04,', '2024-01-05,1,5,3,5', '2024-01-06,2 kg', 'Total,9'];
  const { skipped, outOfRange } = await read(content.join('\n'));
  const reasons = [
    /not a number/,
    /not a real date/,
    /future/,
    /offset/,
    /No value/,
    /more cells/,
    /“kg”/,
    /not a date/,
  ];
  assert.deepEqual(
    skipped.map(({ row }) => row),
    [4, 5, 6, 7, 8, 9, 10, 11],
  );
  skipped.forEach(({ reason }, index) => assert.match(reason, reasons[index]));
  assert.deepEqual(outOfRange, { count: 1, firstValue: 91.4 });
});

test('an impossible temperature is dropped and the measurement kept', async () => {
  const { rows, droppedTemperatures } = await read('Date,Width,Temp\n2024-01-31,1.5,-185\n');
  assert.deepEqual([rows, droppedTemperatures], [[[EXPECTED[1][0], 1.5, null]], 1]);
});

test('the offset is subtracted, and then the scale applied', async () => {
  const { rows } = await read('Date,Width,Temp\n2024-01-31,"3,752.5",0\n', { offset: 3750, scale: 0.6 });
  assert.deepEqual(rows, [EXPECTED[1]]);
});

test('the order of day and month comes from the whole file, or is asked for', async () => {
  const doubtful = `Date,Width,Temp\n${'01/02/2024,1,5\n'.repeat(20_000)}`;
  assert.equal((await read(`${doubtful}13/02/2024,1,5`)).rows[0][0], '2024-02-01T00:00:00.000Z');
  await assert.rejects(read(doubtful), { field: 'dateOrder', message: /“01\/02\/2024” on line 2/ });
  assert.equal((await read(doubtful, { dateOrder: 'mdy' })).rows[0][0], '2024-01-02T00:00:00.000Z');
});

test('local times are followed through both changes of the clocks', async () => {
  const times = ['03-31 02:30', '07-01 12:00', '10-27 02:00', '10-27 02:30', '10-27 02:00', '10-27 02:30'];
  const content = ['Date,Width,Temp', ...times.map((time) => `2024-${time},1,`)].join('\n');
  const { rows, skipped } = await read(content, { timeZone: 'Europe/Paris' });
  assert.deepEqual(
    rows.map(([time]) => time.slice(11, 16)),
    ['10:00', '00:00', '00:30', '01:00', '01:30'],
  );
  assert.match(skipped[0].reason, /skipped by the clocks/);
});

const swappedDates = [new Date('2024-01-03'), new Date('2024-08-03'), '15/03/2024'].map((date) => [date, 1, 5]);
const NEEDS_A_WORD = [
  ['an empty file', '', {}, /empty/],
  ['a picture', Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex'), {}, /No readings|not text/],
  ['a cut-off workbook', workbook({ Data: [HEADER] }).then((bytes) => bytes.subarray(0, 900)), {}, /damaged/],
  ['a missing column', PLAIN, { valueColumn: 'Depth' }, /no column “Depth”.*“Width”/],
  ['an unknown zone', PLAIN, { timeZone: 'Mars/Olympus' }, /not a time zone/],
  ['an unclosed quotation mark', `${PLAIN}"2024-02-01,1,5\n2024-02-02,1,5\n`, {}, /Line 4/],
  ['the wrong date order', 'Date,Width,Temp\n01/02/2024,1,5\n13/02/2024,1,5', { dateOrder: 'mdy' }, /line 3/],
  ['mixed date orders', 'Date,Width,Temp\n01/13/2024,1,5\n13/02/2024,1,5', {}, /mix day first/],
  ['a year that may come first', 'Date,Width,Temp\n24-01-15,1,5', {}, /cannot be told apart/],
  ['dates that a spreadsheet swapped', workbook({ Data: [HEADER, ...swappedDates] }), {}, /swapped/],
  ['a doubtful comma', 'Date,Width,Temp\n2024-01-31,"1,234",5', {}, /decimal or a thousands/],
  ['digits with no scale', 'Date,Width,Temp\n,digits,\n2024-01-31,15,5', {}, /in “digits”.*scale/],
  ['several sheets', workbook({ A: [HEADER, ...CELLS], B: [HEADER, ...CELLS] }), {}, /several sheets.*“A”, “B”/],
  ['several gauges', 'Date,Sensor,Width,Temp\n2024-01-01,A,1,5\n2024-01-02,B,2,5', {}, /several gauges: “A”, “B”/],
];

for (const [name, content, options, message] of NEEDS_A_WORD) {
  test(`${name} gets a message that names the cause`, () => assert.rejects(read(content, options), { message }));
}

test('from our own export of a site, only the gauge that is meant is read, with its comments', async () => {
  const columns = exportColumns(['mm']);
  const comment = '=1+1, said "the tenant"\nof the façade';
  const reading = {
    takenAt: EXPECTED[0][0],
    value: -1.25,
    unit: 'mm',
    tempC: 4,
    tempOrigin: 'weather',
    humidityPct: 70,
  };
  const rows = [
    { ...reading, gauge: 'South crack', gaugeId: 'south' },
    { ...reading, gauge: 'North crack', gaugeId: 'on another server', comment: guardText(comment) },
  ];
  const content = `\ufeff${Papa.unparse([columns.map(({ header }) => header), ...rows.map((row) => columns.map(({ key }) => row[key]))])}`;
  const { proposal } = await inspectForGauge(await saved(content), gauge, {});
  const { readings, skipped } = await read(content, { ...proposal, sheet: undefined });
  const takenAt = Date.parse(reading.takenAt);
  assert.deepEqual(readings, [{ takenAt, value: -1.25, tempC: 4, tempOrigin: 'weather', humidityPct: 70, comment }]);
  assert.deepEqual(skipped, [{ row: 2, reason: 'Belongs to “South crack”' }]);
});

test('the proposed columns suit the gauge', async () => {
  const file = await saved('record,when,batt,south_mm,north_mm,indoor_c,outdoor_c\n1,2024-01-31,12.5,1.5,2.5,20,3\n');
  const outdoors = await inspectForGauge(file, gauge, {});
  const { timeColumn, valueColumn, tempColumn } = outdoors.proposal;
  assert.deepEqual([timeColumn, valueColumn, tempColumn], ['when', 'north_mm', 'outdoor_c']);
  assert.equal((await inspectForGauge(file, { ...gauge, indoor: true }, {})).proposal.tempColumn, 'indoor_c');
});
