import { resolutionOf } from '../gauges.js';
import { continuousValue } from '../movement.js';
import { tidy } from '../numbers.js';
import { DAY, toMs } from '../time.js';
import { spanOf } from './limits.js';

/**
 * One `{at, value, tempC, count, min, max, last}` per UTC day, oldest first, on the scale of the gauge as first fitted. A
 * sample is a reading, or the mean of `count` readings on one side of every replacement, with their `min`, `max` and `last`.
 */
export function dailyMeans(gauge, samples) {
  const sums = new Map();
  for (const sample of samples) {
    const at = toMs(sample.takenAt);
    const day = Math.floor(at / DAY);
    if (!sums.has(day))
      sums.set(day, {
        count: 0,
        at: 0,
        value: 0,
        tempCount: 0,
        tempC: 0,
        min: Infinity,
        max: -Infinity,
        lastAt: -Infinity,
        last: 0,
      });
    const sum = sums.get(day);
    const count = sample.count ?? 1;
    sum.count += count;
    sum.at += at * count;
    const value = continuousValue(gauge, sample);
    const { min = sample.value, max = sample.value, last = sample.value } = sample;
    const shift = value - sample.value;
    sum.value += value * count;
    sum.min = Math.min(sum.min, min + shift);
    sum.max = Math.max(sum.max, max + shift);
    if (at > sum.lastAt) [sum.lastAt, sum.last] = [at, last + shift];
    if (sample.tempC == null) continue;
    sum.tempCount += count;
    sum.tempC += sample.tempC * count;
  }
  return [...sums.values()]
    .map(({ count, at, value, tempCount, tempC, min, max, last }) => ({
      at: Math.round(at / count),
      value: value / count,
      tempC: tempCount > 0 ? tempC / tempCount : null,
      count,
      min,
      max,
      last,
    }))
    .sort((a, b) => a.at - b.at);
}

const DAYS_FOR_USUAL_SPREAD = 30;
const spreadOf = ({ min, max }) => max - min;

/**
 * Where the latest day's readings disagree far more than usual, the last of them stands for it, and `count` is how many
 * agree with it. A mean would hide a jump in the last hour, and keep half of a slip that was put right at once.
 */
export function withLatestAsRead(days, { sureMovement }) {
  if (days.length < 2) return days;
  const latest = days.at(-1);
  const usual = Math.max(...days.slice(-1 - DAYS_FOR_USUAL_SPREAD, -1).map(spreadOf));
  if (spreadOf(latest) < Math.max(sureMovement / 2, 3 * usual)) return days;
  const { value, min, max, last } = latest;
  const share = (last - min > max - last ? value - min : max - value) / spreadOf(latest);
  return [...days.slice(0, -1), { ...latest, value: last, count: Math.round(share * latest.count) }];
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

/**
 * The gauge's resolution, or a coarser one if its readings are all whole steps of that apart. It is halved for someone
 * who reads between the marks.
 */
export function resolutionShown(gauge, days, { coarsestResolution }) {
  const changes = days.map(({ value }) => value - days[0].value);
  const tells = days.length >= FEWEST_TO_SHOW_RESOLUTION && changes.some((change) => tidy(change) !== 0);
  const divides = (step) => changes.every((change) => Math.abs(change / step - Math.round(change / step)) < 1e-6);
  const shown = tells && [1, 2, 5, 10].map((parts) => coarsestResolution / parts).find(divides);
  const stated = resolutionOf(gauge) || 0;
  return Math.max(shown || 0, divides(stated) ? stated : stated / 2);
}
