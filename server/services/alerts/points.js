import { RATE_PERIOD, rateAt } from '../../../domain/rate.js';
import { judge } from '../../../domain/thresholds.js';
import { readingsAround } from '../../data/readings.js';

/** The two of these readings, which are in time order, on either side of a time. */
export function bracket(readings, time) {
  let [low, high] = [0, readings.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (readings[middle].takenAt <= time) low = middle + 1;
    else high = middle;
  }
  return readings.slice(Math.max(low - 1, 0), low + 1);
}

/** Where to look for what these readings' rates are taken against. A gauge already has its latest reading's rate. */
export const referenceTargets = (gauge, readings) =>
  readings
    .filter(({ id }) => id !== gauge.latest?.id)
    .map(({ takenAt }) => ({ gaugeId: gauge.id, at: takenAt - RATE_PERIOD }));

/** Readings as the points of domain/runs.js. For a rate rule, `references` are those found at `referenceTargets`. */
export function toPoints(rule, gauge, readings, references = []) {
  const rateOf = (reading) =>
    reading.id === gauge.latest?.id
      ? gauge.rate
      : rateAt(gauge, reading, bracket(references, reading.takenAt - RATE_PERIOD));
  return readings.map((reading) => ({
    id: reading.id,
    takenAt: reading.takenAt,
    ...judge(rule, gauge, reading, rule.series === 'rate' ? rateOf(reading) : null),
  }));
}

/** As `toPoints`, looking up whatever the rule needs. */
export async function loadPoints(db, rule, gauge, readings) {
  const references = await readingsAround(db, rule.series === 'rate' ? referenceTargets(gauge, readings) : []);
  return toPoints(rule, gauge, readings, references.get(gauge.id));
}
