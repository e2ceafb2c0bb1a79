import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { datesIn } from '../dates.js';
import { bucketOfReading } from '../series.js';
import { DAY, HOUR, toIso } from '../time.js';
import { displayUnit } from '../units.js';
import { DEFAULT_SERIES, comparisonChart, gaugeChart } from './charts.js';
import { layOutChart, readChartAt } from './layout.js';
import { chartSvg } from './svg.js';

const GAUGE = {
  ...{ id: 'a', label: 'A', type: 'crack', unit: 'mm', baseLengthMm: 100, alphaPerC: 1.2e-5, refTempC: 20 },
  baseline: { value: 13, takenAt: toIso(0) },
  latest: { value: 13.2 },
};
const REPLACED = {
  ...GAUGE,
  replacements: [{ at: toIso(2 * DAY), closing: 13.5, opening: 2 }],
  latest: { value: 2.1 },
};
const AS_READ = { movement: false, raw: true, compensated: true };
const BOX = { width: 330, height: 220, dates: datesIn('UTC') };

const bucket = (day, value, tempC = null) => bucketOfReading(GAUGE, { takenAt: day * DAY, value, tempC });
const chartOf = (buckets, { gauge = GAUGE, series, ...more } = {}) =>
  gaugeChart(gauge, { buckets, unit: displayUnit, series: { ...DEFAULT_SERIES, ...series }, ...more });
const layOut = (...chart) => layOutChart(chartOf(...chart), BOX);
const heights = ({ points }) => points.map(({ y }) => y);
const texts = ({ labels }) => labels.map(({ text }) => text);
const rule = (level, value, more) => ({ series: 'movement', op: 'gt', enabled: true, level, value, ...more });

test('movement is the default series, and carries on across a replacement, which is marked', () => {
  const buckets = [bucket(0, 13), bucket(1, 13.5), bucket(2, 2), bucket(3, 2.1)];
  assert.deepEqual(chartOf(buckets, { gauge: REPLACED }).lines.map(heights), [[0, 0.5, 0.5, 0.6]]);
  assert.ok(texts(layOut(buckets, { gauge: REPLACED })).includes('Gauge replaced'));
  assert.deepEqual(heights(chartOf(buckets, { gauge: REPLACED, series: AS_READ }).lines[0]), [13, 13.5, null, 2, 2.1]);
});

test('a reading with no temperature is a gap in the compensated line only', () => {
  const { lines } = chartOf([bucket(0, 0.5, 30), bucket(1, 0.6), bucket(2, 0, 0)], { series: AS_READ });
  assert.deepEqual(lines.map(heights), [
    [0.5, 0.6, 0],
    [0.488, null, 0.024],
  ]);
});

test('raw values stand in for a series that cannot be drawn', () => {
  const keysOf = (options) => chartOf([bucket(0, 0.5, 30)], options).lines.map(({ key }) => key);
  assert.deepEqual(keysOf({ series: { ...AS_READ, raw: false, compensation: false } }), ['raw']);
  assert.deepEqual(keysOf({ gauge: { ...GAUGE, type: 'hygro', unit: 'pctRH' } }), ['raw']);
});

test('no line bridges a sensor’s silence', () => {
  const buckets = [0, 1, 2, 3, 63, 64].map((day) => bucket(day, 14));
  const { lines } = chartOf(buckets, { gauge: { ...GAUGE, kind: 'connected' } });
  assert.deepEqual(heights(lines[0]), [1, 1, 1, 1, null, 1, 1]);
});

test('the axis reaches a peak inside a bucket, and time is to scale', () => {
  const { axes, series, plot } = layOut([bucket(0, 13), { ...bucket(1, 13), max: 20.3 }, bucket(10, 13)]);
  assert.ok(axes[0].domain[1] >= 7.3);
  assert.ok(Math.abs(series[0].points[1].x / plot.width - 0.1) < 0.001);
});

test('each unit has its own axis, and a fixed range binds the gauge’s, fitted lines included', () => {
  const points = [0, 1].map((day) => ({ at: toIso(day * DAY), corrected: 20, trend: 20 }));
  const { axes } = layOut([bucket(0, 13, 30), bucket(1, 13, 30)], {
    series: { tempC: true, humidityPct: true },
    analysis: { points },
    yRange: [-2, 2],
  });
  assert.deepEqual(
    axes.map(({ symbol }) => symbol),
    ['mm', '°C', '%RH'],
  );
  assert.deepEqual(
    [axes[0].domain, axes[0].lines.map(({ key }) => key)],
    [
      [-2, 2],
      ['movement', 'corrected', 'trend'],
    ],
  );
  assert.ok(axes[1].domain[1] >= 30);
});

test('the time axis spans the chosen dates, with ticks on the zone’s own midnights', () => {
  const chart = chartOf([bucket(14, 13), bucket(15, 13)], { period: { from: toIso(10 * DAY), to: toIso(40 * DAY) } });
  const { x, labels } = layOutChart(chart, { ...BOX, dates: datesIn('Asia/Tokyo') });
  assert.deepEqual(x.domain(), [10 * DAY, 40 * DAY]);
  assert.ok(Math.abs(labels.find(({ text }) => text === '18 Jan').x - x(17 * DAY - 9 * HOUR)) < 0.01);
});

test('a chart with nothing to show says why', () => {
  const buckets = [bucket(0, 13), bucket(1, 13.2)];
  assert.equal(layOut(buckets).note, null);
  assert.equal(layOut([], { period: { from: toIso(DAY), to: toIso(9 * DAY) } }).note, 'No readings in this period.');
  assert.equal(layOut(buckets, { yRange: [5, 6] }).note, 'Every value lies outside the fixed axis.');
  assert.match(layOut(buckets, { series: { movement: false, tempC: true } }).note, /no value for: Temperature/);
});

test('limits stand on the scale of the series shown, and of the instrument now fitted', () => {
  const rules = [
    rule('amber', 1, { op: 'absGt' }),
    rule(undefined, 4, { series: 'raw' }),
    rule('red', 1, { enabled: false }),
    rule('red', 1, { series: 'rate' }),
  ];
  const limits = (series) =>
    chartOf([], { gauge: REPLACED, rules, series }).limits.map(({ y, label, optional }) => [y, label, optional]);
  assert.deepEqual(limits(), [
    [1, 'Amber limit +1.00 mm', false],
    [-1, 'Amber limit −1.00 mm', true],
    [2.5, 'Red limit raw 4.00 mm', false],
  ]);
  assert.deepEqual(
    limits(AS_READ).map(([y]) => y),
    [2.5, 0.5, 4],
  );
});

test('the amber band ends where the red one begins', () => {
  const { marks, plot } = layOut([bucket(0, 13)], { rules: [rule('amber', 1), rule('red', 2)], yRange: [0, 4] });
  assert.deepEqual(
    marks.filter(({ shade }) => shade).map(({ color, d }) => [color, d]),
    [
      ['warning', `M0 ${plot.height * 0.75}H${plot.width}V${plot.height / 2}H0Z`],
      ['danger', `M0 ${plot.height / 2}H${plot.width}V0H0Z`],
    ],
  );
});

test('diary entries in the period are named above the plot, or below it where they find no room', () => {
  const diary = [
    { at: toIso(-5 * DAY), until: toIso(3 * DAY), text: 'Piling' },
    { at: toIso(5 * DAY), text: 'Props taken out of the basement along the whole party wall' },
    { at: toIso(30 * DAY), text: 'Handover' },
  ];
  const layout = layOut([bucket(0, 13), bucket(10, 13)], { diary });
  assert.ok(texts(layout).includes('Piling') && !texts(layout).includes('Handover'));
  assert.deepEqual(layout.footnotes, [`6 Jan 1970: ${diary[1].text}`]);
});

test('compared gauges share an axis and their common limits, and a touch reads a whole round', () => {
  const other = { ...GAUGE, id: 'b', label: 'B', baseline: { value: 2, takenAt: toIso(0) } };
  const chart = comparisonChart(
    [
      { gauge: GAUGE, buckets: [bucket(0, 13), bucket(30, 13.4)], rules: [rule('red', 2)] },
      { gauge: other, buckets: [bucket(0, 2, 8), bucket(30.01, 3, 9)], rules: [rule('red', 2), rule('amber', 1)] },
    ],
    { unit: displayUnit, withTemperature: true },
  );
  assert.deepEqual(
    chart.limits.map(({ label }) => label),
    ['Red limit +2.00 mm', 'Amber limit +1.00 mm (B)'],
  );
  const { points } = readChartAt(chart, layOutChart(chart, BOX), 29 * DAY);
  assert.deepEqual([points.a.y, points.b.y, points.tempC.y], [0.4, 1, 9]);
});

test('a chart’s SVG can be drawn whatever its texts hold', async () => {
  const text = '</text><b>&"\u0007';
  const chart = chartOf([bucket(0, 13), bucket(9, 14)], { diary: [{ at: toIso(DAY), text }] });
  const { svg, width, height } = chartSvg(chart, { ...BOX, headings: [text] });
  assert.doesNotMatch(svg, /<b>|NaN|undefined/);
  const { info } = await sharp(Buffer.from(svg)).png().toBuffer({ resolveWithObject: true });
  assert.deepEqual([info.width, info.height], [width, height]);
});
