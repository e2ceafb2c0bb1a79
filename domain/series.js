import { compensate } from './compensation.js';
import { toIso, toMs } from './time.js';

/**
 * A chart bucket is `{at, count, min, max, mean, compensated, tempC, humidityPct}`. `at` is the mean time of its
 * readings, and `min`, `max` and `mean` are of the raw value. The other series are `{min, max, mean}`, or null where
 * no reading in the bucket has one, which a chart draws as a gap.
 */
export function bucketOfReading(gauge, reading) {
  return {
    at: toIso(toMs(reading.takenAt)),
    count: 1,
    ...spreadOf(reading.value),
    compensated: spreadOf(compensate(gauge, reading)),
    tempC: spreadOf(reading.tempC),
    humidityPct: spreadOf(reading.humidityPct),
  };
}

const spreadOf = (value) => (value == null ? null : { min: value, max: value, mean: value });
