import { resolutionOf } from '../gauges.js';
import { continuousValue } from '../movement.js';
import { tidy } from '../numbers.js';
import { DAY, toMs } from '../time.js';
import { spanOf } from './limits.js';

/**
 * One `{at, value, tempC}` per UTC day, oldest first, on the scale of the gauge as first fitted. A sample is a reading,
 * or the mean of `count` readings that lie on one side of every replacement.
 */
export function dailyMeans(gauge, samples) {
  const sums = new Map();
  for (const sample of samples) {
    const at = toMs(sample.takenAt);
    const day = Math.floor(at / DAY);
    if (!sums.has(day)) sums.set(day, { count: 0, at: 0, value: 0, tempCount: 0, tempC: 0 });
    const sum = sums.get(day);
    const count = sample.count ?? 1;
    sum.count += count;
    sum.at += at * count;
    sum.value += continuousValue(gauge, sample) * count;
    if (sample.tempC == null) continue;
    sum.tempCount += count;
    sum.tempC += sample.tempC * count;
  }
  return [...sums.values()]
    .map(({ count, at, value, tempCount, tempC }) => ({
      at: Math.round(at / count),
      value: value / count,
      tempC: tempCount > 0 ? tempC / tempCount : null,
    }))
    .sort((a, b) => a.at - b.at);
}

const MOST_FITTED_DAYS = 300;
const LATEST_DAYS = 21;

/** Enough of the days to fit a long record, in which neighbours say much the same. The latest ones all stay. */
export function thinned(days) {
  if (days.length <= MOST_FITTED_DAYS) return days;
  const spacing = spanOf(days) / MOST_FITTED_DAYS;
  const kept = [days[0]];
  for (const day of days.slice(1, -LATEST_DAYS)) if (day.at - kept.at(-1).at >= spacing) kept.push(day);
  return [...kept, ...days.slice(-LATEST_DAYS)];
}

const FEWEST_TO_SHOW_RESOLUTION = 6;

/** The gauge's resolution, or a coarser one if its readings are all whole steps of that apart. */
export function resolutionShown(gauge, days, { coarsestResolution }) {
  const changes = days.map(({ value }) => value - days[0].value);
  const tells = days.length >= FEWEST_TO_SHOW_RESOLUTION && changes.some((change) => tidy(change) !== 0);
  const divides = (step) => changes.every((change) => Math.abs(change / step - Math.round(change / step)) < 1e-6);
  const shown = tells && [1, 2, 5, 10].map((parts) => coarsestResolution / parts).find(divides);
  return Math.max(shown || 0, resolutionOf(gauge) ?? 0);
}
