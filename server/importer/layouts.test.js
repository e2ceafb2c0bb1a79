import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import iconv from 'iconv-lite';
import { DateTime } from 'luxon';
import Papa from 'papaparse';
import { importAsProposed, readingsByLabel, workbook } from '../testing/imports.js';
import { startTestServer } from '../testing/server.js';

const server = await startTestServer();
after(() => server.close());
const owner = await server.signUp();

async function imported(file, pick, answers) {
  const site = await owner.createSite();
  const { body } = await importAsProposed(owner, site, file, { answers });
  assert.deepEqual([body.error, body.skipped], [undefined, []]);
  return readingsByLabel(owner, site, pick);
}

const DATES = ['2024-01-28', '2024-02-04', '2024-03-11', '2024-04-02'].map((day) => new Date(day));
const VALUES = { 'Façade nord': [1.25, 1.3, 1.35, 1.4], 'Mur extérieur': [5.5, 5.45, 5.6, 5.75] };
const LABELS = Object.keys(VALUES);
const EXPECTED = Object.fromEntries(
  LABELS.map((label) => [label, DATES.map((date, at) => [date.toISOString(), VALUES[label][at]])]),
);
const timeAndValue = ({ takenAt, value }) => [takenAt, value];
const rowsOf = (label) => DATES.map((date, at) => [date, VALUES[label][at]]);

const WIDE = [
  ['Relevés, église'],
  [],
  ['Date', ...LABELS],
  ...DATES.map((date, at) => [date, ...LABELS.map((label) => VALUES[label][at])]),
];
const LONG = [
  ['Jour', 'Repère', 'Mesure'],
  ...DATES.flatMap((date, at) => LABELS.map((label) => [date, label, VALUES[label][at]])),
];

const SPELLINGS = [
  [',', 'utf8', 'yyyy-MM-dd'],
  [';', 'windows-1252', 'dd.MM.yyyy', ','],
  ['\t', 'utf16', 'M/d/yy'],
  ['|', 'utf8', 'd-MMM-yy'],
  [',', 'utf8', 'cccc, MMMM d, yyyy', ','],
  [';', 'utf8', 'dd/MM/yy HH:mm'],
];

function saved(rows, [delimiter, encoding, dateFormat, decimalMark = '.'] = SPELLINGS[0]) {
  const written = (cell) =>
    cell instanceof Date
      ? DateTime.fromJSDate(cell, { zone: 'utc' }).setLocale('en').toFormat(dateFormat)
      : String(cell).replace('.', decimalMark);
  return iconv.encode(
    Papa.unparse(
      rows.map((row) => row.map(written)),
      { delimiter },
    ),
    encoding,
  );
}

for (const spelling of SPELLINGS) {
  test(`a wide and a long sheet give the same gauges, saved as ${JSON.stringify(spelling)}`, async () => {
    for (const rows of [WIDE, LONG]) assert.deepEqual(await imported(saved(rows, spelling), timeAndValue), EXPECTED);
  });
}

const LAYOUTS = {
  'rows sorted by gauge': [LONG[0], ...LABELS.flatMap((label) => LONG.filter((row) => row[1] === label))],
  'the date on the first row of each visit only': LONG.map(([date, ...rest]) => [
    rest[0] === LABELS[1] ? '' : date,
    ...rest,
  ]),
  'the gauge on its first row only': [
    ['Repère', 'Date', 'Mesure'],
    ...LABELS.flatMap((label) => rowsOf(label).map((row, at) => [at ? '' : label, ...row])),
  ],
  'stacked tables': LABELS.flatMap((label) => [[label], ['Date', 'Reading (mm)'], ...rowsOf(label), []]),
  'stacked tables under one header': [
    [LABELS[0]],
    ['Date', 'Reading'],
    ...rowsOf(LABELS[0]),
    [LABELS[1]],
    ...rowsOf(LABELS[1]),
  ],
  'tables side by side': [
    [LABELS[0], '', '', LABELS[1]],
    ['Date', 'Width', '', 'Date', 'Width'],
    ...DATES.map((date, at) => [...rowsOf(LABELS[0])[at], '', ...rowsOf(LABELS[1]).at(-1 - at)]),
  ],
  'dates across the top': [['Gauge', 'Unit', ...DATES], ...LABELS.map((label) => [label, 'mm', ...VALUES[label]])],
};

for (const [name, rows] of Object.entries(LAYOUTS)) {
  test(`the same gauges come from ${name}`, async () => {
    for (const file of [saved(rows), workbook({ Sheet1: rows })])
      assert.deepEqual(await imported(file, timeAndValue), EXPECTED);
  });
}

test('the same gauges come from a sheet for each gauge, and from a sheet for each year', async () => {
  const byGauge = Object.fromEntries(LABELS.map((label) => [label, [['Date', 'Width (mm)'], ...rowsOf(label)]]));
  const byYear = { 2023: WIDE.slice(0, 5), 2024: [WIDE[2], ...WIDE.slice(5)] };
  for (const sheets of [byGauge, byYear]) assert.deepEqual(await imported(workbook(sheets), timeAndValue), EXPECTED);
});

test('gauges that are read minutes apart, or that have numbers for names, are not mixed', async () => {
  const visits = (rowOf) => [14, 15, 16].flatMap((day) => [rowOf(day, 0), rowOf(day, 1)]).join('\n');
  const apart = visits((day, at) => `2024-05-${day} 10:0${at};${['Wand', 'Decke'][at]};${1 + 4 * at},${day}`);
  const numbered = visits((day, at) => `2024-05-${day};${7 + at};${1 + 4 * at},${day}`);
  const [one, other] = [
    [1.14, 1.15, 1.16],
    [5.14, 5.15, 5.16],
  ];
  assert.deepEqual(await imported(`Datum;Ort;Wert\n${apart}`), { Wand: one, Decke: other });
  assert.deepEqual(await imported(`Datum;Messstelle;Wert\n${numbered}`), { 7: one, 8: other });
});

test('the initials of whoever read a gauge do not split it in two', async () => {
  const rows = [1.1, 1.2, 1.2, 1.3, 1.4, 1.4].map((value, at) => `2024-05-1${at},${['JB', 'AK'][at % 2]},${value}`);
  assert.deepEqual(await imported(['Date,By,North', ...rows].join('\n')), { North: [1.1, 1.2, 1.2, 1.3, 1.4, 1.4] });
});

test('each crack takes its own temperature, and none that is named after another', async () => {
  const file = 'Date,Temp B (°F),Temp A,Crack A,Crack B,Crack C\n2024-05-14,50,3,1.5,2.5,3.5';
  assert.deepEqual(await imported(file, ({ tempC }) => tempC), { 'Crack A': [3], 'Crack B': [10], 'Crack C': [null] });
});

test('units are converted wherever they are stated', async () => {
  const files = [
    ['Date,Pier (µrad)\n2024-05-14,17453.292519943', { Pier: [1] }],
    ['All readings in inches\nDate,Wall\n2024-05-14,0.5', { Wall: [12.7] }],
    ['Date,Gauge,Value,Unit\n2024-05-14,A1,0.5,cm\n2024-05-14,B1,30,arcmin', { A1: [5], B1: [0.5] }],
  ];
  for (const [file, expected] of files) assert.deepEqual(await imported(file), expected);
});

test('a zone is taken from the clock column, a column of its own or the cell', async () => {
  const files = [
    'Date,Time (GMT-04:00),Wall\n2024-05-14,08:30,1.5',
    'Date,tz_cd,Wall\n2024-05-14 08:30,EDT,1.5',
    'Date,Wall\n14 May 2024 2:30 pm CEST,1.5',
    'WEST WALL\nDate,Time,Wall\n2024-05-14,1230,1.5',
  ];
  for (const file of files)
    assert.deepEqual(await imported(file, ({ takenAt }) => takenAt), { Wall: ['2024-05-14T12:30:00.000Z'] });
});

test("changes, water levels, raw digits and a logger's housekeeping are not proposed as gauges", async () => {
  const file = 'No,Date,Batt,Level (m),Wall (mm),Change (mm),Wall (digits)\n1,2024-05-14,12.5,3.2,1.5,0.1,3752';
  assert.deepEqual(await imported(file), { Wall: [1.5] });
});

test('notes become comments', async () => {
  const file = 'Date;Wall;Bemerkung\n2024-05-14;1,5;\n2024-05-15;1,6;neu verfugt';
  assert.deepEqual(await imported(file, ({ comment }) => comment), { Wall: [null, 'neu verfugt'] });
});

test('a note with an unquoted comma is kept whole', async () => {
  const file = 'Site,Mill\nDate,Wall,Notes\n2024-05-14,1.5,\n2024-05-15,1.6,damp, cold';
  assert.deepEqual(await imported(file, ({ comment }) => comment), { Wall: [null, 'damp · cold'] });
});

test('one accent among many digits is read right, with or without a byte-order mark', async () => {
  const text = `Date,Façade （mm）\n${[14, 15, 16, 17].map((day) => `2024-05-${day},1.25e+00`).join('\n')}`;
  for (const file of [text, `\ufeff${text}`]) assert.deepEqual(Object.keys(await imported(file)), ['Façade']);
});
