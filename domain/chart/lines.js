import { spreadOut } from '../collections.js';
import { movementOf, stepsOf } from '../movement.js';
import { toMs } from '../time.js';

// The lines that charts are made of, from a gauge's buckets (series.js) or its analysis. `unit(storedUnit)` gives the
// reader's displayUnit.

/** A sensor that skips this many of its usual steps was silent, and no line should bridge that. */
const SILENT_STEPS = 5;
const MOST_FITTED_POINTS = 400;
const DASH = '5 3';

const gapBetween = (point, next) => ({ x: (point.x + next.x) / 2, y: null, gap: true });

const withGaps = (points, isBroken) =>
  points.flatMap((point, index) => {
    const next = points[index + 1];
    return next && isBroken(point.x, next.x) ? [point, gapBetween(point, next)] : point;
  });

function withSilences(gauge, points) {
  if (gauge.kind !== 'connected') return points;
  const steps = points.slice(1).map(({ x }, index) => x - points[index].x);
  const usual = steps.sort((a, b) => a - b)[steps.length >> 1];
  return withGaps(points, (from, to) => to - from > SILENT_STEPS * usual);
}

function bucketPoints(gauge, buckets, spreadOf, convert = (value) => value) {
  const points = buckets.map((bucket) => {
    const [x, spread] = [toMs(bucket.at), spreadOf(bucket)];
    if (!spread) return { x, y: null };
    const [y, low, high] = [spread.mean, spread.min, spread.max].map((value) => convert(value, x));
    return low === high ? { x, y } : { x, y, low, high };
  });
  return withSilences(gauge, points);
}

/** Values as read belong to one instrument, so their line ends where it was replaced. */
const asReadPoints = (gauge, buckets, spreadOf) =>
  withGaps(bucketPoints(gauge, buckets, spreadOf), (from, to) =>
    stepsOf(gauge).some(({ at }) => toMs(at) > from && toMs(at) <= to),
  );

/** Each takes `(gauge, buckets, unit)`. */
export const MEASURED_LINES = {
  movement: (gauge, buckets, unit) => ({
    key: 'movement',
    label: 'Movement',
    color: 'rawSeries',
    unit: unit(gauge.unit),
    change: true,
    points: bucketPoints(
      gauge,
      buckets,
      (bucket) => bucket,
      (value, takenAt) => movementOf(gauge, { value, takenAt }),
    ),
  }),
  raw: (gauge, buckets, unit) => ({
    key: 'raw',
    label: 'Raw',
    color: 'pinkSeries',
    unit: unit(gauge.unit),
    points: asReadPoints(gauge, buckets, (bucket) => bucket),
  }),
  compensated: (gauge, buckets, unit) => ({
    key: 'compensated',
    label: 'Compensated',
    color: 'compensatedSeries',
    unit: unit(gauge.unit),
    points: asReadPoints(gauge, buckets, ({ compensated }) => compensated),
  }),
  tempC: (gauge, buckets, unit) => ({
    key: 'tempC',
    label: 'Temperature',
    color: 'temperatureSeries',
    unit: unit('C'),
    dash: DASH,
    points: bucketPoints(gauge, buckets, ({ tempC }) => tempC),
  }),
  humidityPct: (gauge, buckets, unit) => ({
    key: 'humidityPct',
    label: 'Humidity',
    color: 'humiditySeries',
    unit: unit('pctRH'),
    dash: DASH,
    points: bucketPoints(gauge, buckets, ({ humidityPct }) => humidityPct),
  }),
};

export const FITTED_LINES = {
  corrected: { label: 'With the seasons taken out', color: 'fittedSeries', shape: 'curve' },
  trend: { label: 'Underlying trend', color: 'ink', shape: 'curve', dash: DASH },
  expected: { label: 'Expected next', color: 'fittedSeries', shape: 'band' },
};

/** What a verdict adds to a chart of movement. It leaves out the lines that the analysis cannot support. */
export function fittedLines(gauge, analysis, unit) {
  // An analysis is on the scale of the gauge as first fitted, which is that of any time before a replacement.
  const moved = (value) => movementOf(gauge, { value, takenAt: -Infinity });
  function daily(name) {
    const known = analysis.points.filter((day) => day[name] !== null);
    const points = spreadOut(known, MOST_FITTED_POINTS).map((day) => ({ x: toMs(day.at), y: moved(day[name]) }));
    return withSilences(gauge, points);
  }
  const points = {
    corrected: daily('corrected'),
    trend: daily('trend'),
    expected: (analysis.expected ?? []).map(({ at, low, high }) => ({
      x: toMs(at),
      y: moved((low + high) / 2),
      low: moved(low),
      high: moved(high),
    })),
  };
  return Object.entries(FITTED_LINES)
    .map(([key, look]) => ({ key, ...look, unit: unit(gauge.unit), change: true, points: points[key] }))
    .filter((line) => line.points.length > 1);
}
