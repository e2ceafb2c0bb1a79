import { continuousValue } from '../movement.js';
import { DAY, toMs } from '../time.js';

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
