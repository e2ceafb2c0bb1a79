import { hasVerdict } from '../analysis/limits.js';
import { groupBy } from '../collections.js';
import { expansionPerDegree } from '../compensation.js';
import { movementOf, stepsOf } from '../movement.js';
import { toMs } from '../time.js';
import { limitsOf } from './limits.js';
import { MEASURED_LINES, fittedLines } from './lines.js';

// The charts of the product, in the form that layout.js describes. `unit(storedUnit)` gives the reader's displayUnit.

export const DEFAULT_SERIES = {
  movement: true,
  raw: false,
  compensated: false,
  compensation: true,
  tempC: false,
  humidityPct: false,
  hiddenExtras: [],
};

/** The expected band takes no more of the chart than this share of what was measured. */
const LOOK_AHEAD = 0.3;

export const hasMovement = (gauge) => hasVerdict(gauge) && Boolean(gauge.baseline);

/** The names of the lines to draw. Raw values stand in for a series that this gauge cannot have. */
function linesWanted(gauge, series) {
  const movement = series.movement && hasMovement(gauge);
  const compensated = series.compensated && series.compensation && expansionPerDegree(gauge) !== null;
  const raw = series.raw || (!movement && !compensated && (series.movement || series.compensated));
  const wanted = { ...series, movement, compensated, raw };
  return Object.keys(MEASURED_LINES).filter((name) => wanted[name]);
}

const replacementsOf = (gauge, text) => stepsOf(gauge).map(({ at }) => ({ at, text }));

/**
 * One gauge over time. `series` is as DEFAULT_SERIES, `rules` are what judges the gauge, and `diary` holds the site's
 * entries that the reader may see. With an `analysis`, movement gets its fitted lines.
 */
export function gaugeChart(gauge, options) {
  const { buckets, unit, series = DEFAULT_SERIES, analysis, rules = [], diary = [], period, yRange } = options;
  const names = linesWanted(gauge, series);
  const measured = names.map((name) => MEASURED_LINES[name](gauge, buckets, unit));
  const isFitted = analysis && names[0] === 'movement' && buckets.length > 0;
  const hidden = [...(series.hiddenExtras ?? []), ...(series.compensation ? [] : ['corrected'])];
  const fitted = (isFitted ? fittedLines(gauge, analysis, unit) : [])
    .filter(({ key }) => !hidden.includes(key))
    .map((line) => ({ ...line, points: pointsNear(line.points, buckets, period) }))
    .filter(({ points }) => points.length > 1);
  const showsGauge = ['movement', 'raw', 'compensated'].includes(names[0]);
  return {
    title: names[0] === 'movement' ? 'Movement from the baseline' : 'Readings',
    lines: [...measured, ...fitted],
    events: [...replacementsOf(gauge, 'Gauge replaced'), ...diary],
    period,
    ...(showsGauge && { yRange, limits: limitsOf(gauge, rules, measured[0]) }),
  };
}

function pointsNear(points, buckets, period) {
  const [first, last] = [toMs(buckets[0].at), toMs(buckets.at(-1).at)];
  const end = toMs(period?.to) ?? last + LOOK_AHEAD * (last - first);
  return points.filter(({ x }) => x >= first && x <= end);
}

const COLORS = ['rawSeries', 'pinkSeries', 'compensatedSeries', 'fittedSeries', 'humiditySeries', 'oliveSeries', 'ink'];
const DASHES = [undefined, '8 3', '2 3', '8 3 2 3', '4 4'];

/** Beyond this many, two lines would look alike. */
export const MOST_COMPARED = COLORS.length * DASHES.length;

/**
 * The movement of several gauges together. Each of `compared` is `{gauge, buckets, rules}`. A limit that only some of
 * them have carries their labels. The temperature is that of the gauge that has the most.
 */
export function comparisonChart(given, { unit, withTemperature = false, diary = [], period }) {
  // The unit that most of them have takes the first axis, which is the one with the limits.
  const compared = [...groupBy(given, ({ gauge }) => gauge.unit).values()].sort((a, b) => b.length - a.length).flat();
  const lines = compared.map(({ gauge, buckets }, index) => ({
    ...MEASURED_LINES.movement(gauge, buckets, unit),
    key: gauge.id,
    label: gauge.label,
    color: COLORS[index % COLORS.length],
    dash: DASHES[Math.floor(index / COLORS.length) % DASHES.length],
  }));
  const temperatures = ({ buckets }) => buckets.filter(({ tempC }) => tempC).length;
  const [best] = [...compared].sort((a, b) => temperatures(b) - temperatures(a));
  if (withTemperature && best && temperatures(best) > 0) {
    lines.push({
      ...MEASURED_LINES.tempC(best.gauge, best.buckets, unit),
      label: `Temperature at ${best.gauge.label}`,
      // Its usual colour would be taken for an amber limit.
      color: 'placeholder',
    });
  }
  return {
    title: 'Movement from the baseline',
    lines,
    limits: sharedLimits(
      compared.filter(({ gauge }) => gauge.unit === compared[0].gauge.unit),
      lines[0],
    ),
    events: [...compared.flatMap(({ gauge }) => replacementsOf(gauge, `${gauge.label} replaced`)), ...diary],
    period,
  };
}

function sharedLimits(compared, line) {
  const all = compared.flatMap(({ gauge, rules = [] }) =>
    limitsOf(gauge, rules, line).map((limit) => ({ gauge, limit })),
  );
  return [...groupBy(all, ({ limit }) => `${limit.label} ${limit.y} ${limit.side}`).values()].map((same) => {
    const gauges = [...new Set(same.map(({ gauge }) => gauge))];
    const whose = gauges.length > 2 ? `${gauges.length} gauges` : gauges.map(({ label }) => label).join(', ');
    const { limit } = same[0];
    return {
      ...limit,
      label: gauges.length < compared.length ? `${limit.label} (${whose})` : limit.label,
      optional: same.every((one) => one.limit.optional),
    };
  });
}

/** A dot for each day of an analysis, or null with too few temperatures. The halves differ, so that a drift shows. */
export function temperatureChart(gauge, { analysis, unit }) {
  const points = analysis.points
    .filter(({ tempC }) => tempC !== null)
    .map(({ tempC, value }) => ({ x: tempC, y: movementOf(gauge, { value, takenAt: -Infinity }) }));
  if (points.length < 2) return null;
  const middle = points.length >> 1;
  const dots = { shape: 'dots', unit: unit(gauge.unit), change: true };
  return {
    title: 'Movement against temperature',
    against: { label: 'Temperature', unit: unit('C') },
    lines: [
      { ...dots, key: 'later', label: 'Later half', color: 'rawSeries', points: points.slice(middle) },
      { ...dots, key: 'earlier', label: 'Earlier half', color: 'border', points: points.slice(0, middle) },
    ],
  };
}
