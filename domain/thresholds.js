import { compensate, expansionPerDegree } from './compensation.js';
import { GAUGE_TYPES } from './gauges.js';
import { movementOf } from './movement.js';
import { tidy } from './numbers.js';
import { isCounted } from './readings.js';

/** Over fewer days than this, scaling a change to a month would make an alarm of a small one. */
export const SHORT_SPAN_DAYS = 14;

/** What a rule can watch. A `change` is a difference between values, and is shown with its sign. */
export const RULE_SERIES = {
  movement: { name: 'Movement', change: true, valueOf: movementOf },
  raw: { name: 'Raw value', valueOf: (gauge, reading) => reading.value },
  compensated: { name: 'Compensated value', valueOf: compensate },
  rate: { name: 'Rate', change: true, per: ' per 30 days', valueOf: (gauge, reading, rate) => rate?.per30Days ?? null },
};

/** `excess` is how far a value is past the limit. */
export const COMPARISONS = {
  absGt: { name: 'Beyond ±', word: 'beyond', excess: (value, limit) => Math.abs(value) - limit },
  gt: { name: 'Above', word: 'above', excess: (value, limit) => value - limit },
  lt: { name: 'Below', word: 'below', excess: (value, limit) => limit - value },
};

/**
 * A reading's `{value, state}` under a rule, where `rate` is the rate at that reading. `outside` fires an armed rule,
 * `inside` re-arms it, and `near` does neither. Both are null when the reading has no value in the rule's series.
 */
export function judge(rule, gauge, reading, rate) {
  const value = RULE_SERIES[rule.series].valueOf(gauge, reading, rate);
  if (value === null) return { value, state: null };
  const excessOf = (figure) => tidy(COMPARISONS[rule.op].excess(figure, rule.value));
  if (excessOf(value) <= -(rule.resetMargin ?? 0)) return { value, state: 'inside' };
  const unproven = rule.series === 'rate' && rate.spanDays < SHORT_SPAN_DAYS && excessOf(rate.change) <= 0;
  return { value, state: excessOf(value) > 0 && !unproven ? 'outside' : 'near' };
}

export const judgeLatest = (rule, gauge) =>
  gauge.latest ? judge(rule, gauge, gauge.latest, gauge.rate) : { value: null, state: null };

export const currentValue = (series, gauge) =>
  gauge.latest ? RULE_SERIES[series].valueOf(gauge, gauge.latest, gauge.rate) : null;

export const seriesOfType = (type) =>
  Object.keys(RULE_SERIES).filter((series) => series !== 'compensated' || GAUGE_TYPES[type].compensated);

/** Why a rule on this series cannot judge the gauge's latest reading, or null if it can. */
export function whyUnjudged(series, gauge) {
  if (!seriesOfType(gauge.type).includes(series)) return 'this type of gauge is not compensated';
  if (series === 'compensated' && expansionPerDegree(gauge) === null) return 'the gauge has no base length';
  if (!gauge.latest) return 'there is no reading yet';
  if (currentValue(series, gauge) !== null) return null;
  return {
    compensated: 'the latest reading has no temperature',
    movement: 'the gauge has no baseline',
    rate: 'a rate needs two readings at least a day apart',
  }[series];
}

/** `unit` is a `displayUnit`. */
export function formatSeriesValue(series, value, unit) {
  const { change, per = '' } = RULE_SERIES[series];
  return (change ? unit.formatChange(value) : unit.format(value)) + per;
}

function describeLimit({ series, op, value }, unit) {
  if (op !== 'absGt') return `${COMPARISONS[op].word} ${formatSeriesValue(series, value, unit)}`;
  return `${COMPARISONS[op].word} ±${unit.format(value)}${RULE_SERIES[series].per ?? ''}`;
}

/** "Movement beyond ±1.00 mm" */
export const describeRule = (rule, unit) => `${RULE_SERIES[rule.series].name} ${describeLimit(rule, unit)}`;

/** "Movement is +1.20 mm, beyond ±1.00 mm." */
export const describeCrossing = (rule, value, unit) =>
  `${RULE_SERIES[rule.series].name} is ${formatSeriesValue(rule.series, value, unit)}, ${describeLimit(rule, unit)}.`;

const LEAST_FOR_NOISE = 12;

/**
 * A reset margin wide enough that a sensor's noise alone seldom re-arms the rule: six standard deviations, to two
 * digits. Noise is taken from the steps between successive measurements, which slow movement hardly touches, without the
 * largest 2%, which may be knocks. `readings` are in time order, either way. Null if they are too few, or do not vary.
 */
export function proposeResetMargin({ series, op, value }, gauge, readings) {
  const { valueOf } = RULE_SERIES[series === 'rate' ? 'raw' : series];
  const values = readings
    .filter((reading) => reading.source === 'sensor' && isCounted(reading))
    .flatMap((reading) => valueOf(gauge, reading) ?? []);
  if (values.length < LEAST_FOR_NOISE) return null;
  const squares = values.slice(1).map((next, index) => (next - values[index]) ** 2);
  const kept = squares.sort((a, b) => a - b).slice(0, Math.floor(0.98 * squares.length));
  const stepVariance = kept.reduce((sum, square) => sum + square) / kept.length;
  // A step has the noise of two measurements in it, and so has a rate.
  const margin = Number((6 * Math.sqrt(series === 'rate' ? stepVariance : stepVariance / 2)).toPrecision(2));
  // With a limit on both sides, a band must be left between them to come back to.
  return (op === 'absGt' && value > 0 ? Math.min(margin, value / 2) : margin) || null;
}
