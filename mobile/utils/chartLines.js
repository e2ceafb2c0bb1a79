import { expansionPerDegree } from '../../domain/compensation.js';
import { movementOf } from '../../domain/movement.js';
import { toMs } from '../../domain/time.js';

/** A sensor that skips this many of its usual steps was silent, and no line should bridge that. */
const SILENT_STEPS = 5;

function pointsOf(buckets, spreadOf) {
  return buckets.map((bucket) => {
    const spread = spreadOf(bucket);
    const point = { x: toMs(bucket.at), y: spread?.mean ?? null };
    return spread && spread.min !== spread.max ? { ...point, low: spread.min, high: spread.max } : point;
  });
}

function withSilences(points) {
  const steps = points.slice(1).map(({ x }, index) => x - points[index].x);
  const usual = [...steps].sort((a, b) => a - b)[steps.length >> 1];
  return points.flatMap((point, index) =>
    steps[index] > SILENT_STEPS * usual ? [point, { x: point.x + steps[index] / 2, y: null, silence: true }] : point,
  );
}

/** The lines of a gauge's chart. With compensation off or impossible, the raw values stand in for the compensated. */
export function gaugeLines(gauge, buckets, settings, unit) {
  const compensated = settings.compensated && settings.compensation && expansionPerDegree(gauge) !== null;
  const raw = settings.raw || (settings.compensated && !compensated);
  const series = [
    raw && { key: 'raw', label: 'Raw', color: 'rawSeries', unit: unit(gauge.unit) },
    compensated && { key: 'compensated', label: 'Compensated', color: 'compensatedSeries', unit: unit(gauge.unit) },
    settings.tempC && { key: 'tempC', label: 'Temperature', color: 'temperatureSeries', unit: unit('C'), dashed: true },
    settings.humidityPct && {
      key: 'humidityPct',
      label: 'Humidity',
      color: 'humiditySeries',
      unit: unit('pctRH'),
      dashed: true,
    },
  ];
  return series.filter(Boolean).map((line) => {
    const points = pointsOf(buckets, (bucket) => (line.key === 'raw' ? bucket : bucket[line.key]));
    return { ...line, points: gauge.kind === 'connected' ? withSilences(points) : points };
  });
}

const LIMIT_NAMES = { raw: 'Limit', compensated: 'Compensated limit', movement: 'Movement limit' };

/**
 * The enabled thresholds as heights on the gauge's present scale; a rate has none. Of the two sides of an absolute
 * limit, the one further from the latest value is `optional`: it does not stretch the axis.
 */
export function limitLines(gauge, thresholds, unit) {
  const movementAtZero = movementOf(gauge, { value: 0, takenAt: Infinity });
  return thresholds
    .filter(({ enabled, series }) => enabled && series in LIMIT_NAMES && (series !== 'movement' || gauge.baseline))
    .flatMap(({ series, op, value }) => {
      const sides = (op === 'absGt' ? [value, -value] : [value]).map((limit) => ({
        y: series === 'movement' ? limit - movementAtZero : limit,
        label: `${LIMIT_NAMES[series]} ${series === 'movement' ? unit.formatChange(limit) : unit.format(limit)}`,
      }));
      const distance = ({ y }) => Math.abs(y - gauge.latest.value);
      return sides.sort((a, b) => distance(a) - distance(b)).map((side, index) => ({ ...side, optional: index > 0 }));
    });
}
