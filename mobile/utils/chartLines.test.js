import { bucketOfReading } from '../../domain/series.js';
import { DAY, HOUR, toIso } from '../../domain/time.js';
import { displayUnit } from '../../domain/units.js';
import { layOutChart } from './chartLayout.js';
import { gaugeLines, limitLines } from './chartLines.js';
import { DEFAULT_CHART_SETTINGS, periodOf } from './chartSettings.js';

const GAUGE = { type: 'crack', unit: 'mm', baseLengthMm: 100, alphaPerC: 1.2e-5, refTempC: 20 };
const bucket = (takenAt, value, tempC = null) => bucketOfReading(GAUGE, { takenAt, value, tempC });
const linesOf = (buckets, settings, gauge = GAUGE) =>
  gaugeLines(gauge, buckets, { ...DEFAULT_CHART_SETTINGS, ...settings }, displayUnit);
const layOut = (lines, more) => layOutChart({ lines, limits: [], width: 330, height: 220, ...more });

test('a reading with no temperature is a gap in the compensated line only', () => {
  const [raw, compensated] = linesOf([bucket(0, 0.5, 30), bucket(DAY, 0.6), bucket(2 * DAY, 0, 0)]);
  expect(raw.points.map(({ y }) => y)).toEqual([0.5, 0.6, 0]);
  expect(compensated.points.map(({ y }) => y)).toEqual([0.488, null, 0.024]);
});

test('with compensation off, the raw line stands in', () => {
  expect(linesOf([bucket(0, 0.5, 30)], { raw: false, compensation: false }).map(({ key }) => key)).toEqual(['raw']);
});

test('no line bridges a sensor’s silence', () => {
  const buckets = [0, 1, 2, 3, 40, 41].map((hour) => bucket(hour * HOUR, 1));
  const [raw] = linesOf(buckets, {}, { ...GAUGE, kind: 'connected' });
  expect(raw.points.map(({ y }) => y)).toEqual([1, 1, 1, 1, null, 1, 1]);
});

test('the axis reaches a peak inside a bucket, and time is to scale', () => {
  const layout = layOut(linesOf([bucket(0, 1), { ...bucket(DAY, 1), max: 7.3 }, bucket(10 * DAY, 1)]));
  expect(layout.axes[0].domain[1]).toBeGreaterThanOrEqual(7.3);
  expect((layout.x(DAY) - layout.x(0)) / (layout.x(10 * DAY) - layout.x(0))).toBeCloseTo(0.1);
});

test('each unit has its own axis, and a fixed range binds only the gauge’s', () => {
  const { axes } = layOut(linesOf([bucket(0, 1, 30)], { tempC: true, humidityPct: true }), { yRange: [-2, 2] });
  expect(axes.map(({ symbol }) => symbol)).toEqual(['mm', '°C', '%RH']);
  expect(axes[0].domain).toEqual([-2, 2]);
  expect(axes[1].domain[1]).toBeGreaterThanOrEqual(30);
});

test('a movement limit is drawn on the scale of the gauge now fitted', () => {
  const gauge = {
    baseline: { value: 13, takenAt: toIso(0) },
    replacements: [{ at: toIso(DAY), closing: 13.5, opening: 2 }],
    latest: { value: 2.1 },
  };
  const rule = { series: 'movement', op: 'absGt', value: 1, enabled: true };
  expect(
    limitLines(gauge, [rule, { ...rule, enabled: false }, { ...rule, series: 'rate' }], displayUnit('mm')),
  ).toEqual([
    { y: 2.5, label: 'Movement limit +1.00 mm', optional: false },
    { y: 0.5, label: 'Movement limit −1.00 mm', optional: true },
  ]);
});

test('a range of dates includes its last day', () => {
  const { to } = periodOf({ range: 'dates', from: null, to: new Date(2026, 2, 29).toISOString() });
  expect(Date.parse(to)).toBe(new Date(2026, 2, 30).getTime() - 1);
});
