import { compensate } from './compensation.js';
import { tidy } from './numbers.js';
import { toIso } from './time.js';

// Totals summarise the readings in a slot of time. They add up, so coarse slots are made from fine ones.

const SERIES_NAMES = ['value', 'compensated', 'tempC', 'humidityPct'];

export const EMPTY_TOTALS = {
  start: 0,
  timeSum: 0,
  ...Object.fromEntries(
    SERIES_NAMES.flatMap((series) => [
      [`${series}Count`, 0],
      [`${series}Min`, null],
      [`${series}Max`, null],
      [`${series}Sum`, 0],
    ]),
  ),
};

function totalsOfSeries(series) {
  const [count, min, max, sum] = ['Count', 'Min', 'Max', 'Sum'].map((part) => series + part);
  function add(totals, addedCount, addedMin, addedMax, addedSum) {
    if (totals[count] === 0 || addedMin < totals[min]) totals[min] = addedMin;
    if (totals[count] === 0 || addedMax > totals[max]) totals[max] = addedMax;
    totals[count] += addedCount;
    totals[sum] += addedSum;
  }
  return {
    addValue: (totals, value) => value != null && add(totals, 1, value, value, value),
    addTotals: (totals, other) => other[count] > 0 && add(totals, other[count], other[min], other[max], other[sum]),
    spread(totals) {
      if (totals[count] === 0) return null;
      return { min: totals[min], max: totals[max], mean: tidy(totals[sum] / totals[count]) };
    },
  };
}

const SERIES = SERIES_NAMES.map(totalsOfSeries);
const [raw, compensated, temperature, humidity] = SERIES;

/** Gathers readings, or the totals of finer slots, into slots of `width` counted from `origin`. */
export function createSlots(width, origin = 0) {
  const slots = new Map();
  function slotAt(time) {
    const index = Math.floor((time - origin) / width);
    if (!slots.has(index)) slots.set(index, { ...EMPTY_TOTALS, start: origin + index * width });
    return slots.get(index);
  }
  return {
    addReading(gauge, reading) {
      const totals = slotAt(reading.takenAt);
      totals.timeSum += reading.takenAt;
      raw.addValue(totals, reading.value);
      compensated.addValue(totals, compensate(gauge, reading));
      temperature.addValue(totals, reading.tempC);
      humidity.addValue(totals, reading.humidityPct);
    },
    addTotals(finer) {
      const totals = slotAt(finer.start);
      totals.timeSum += finer.timeSum;
      for (const series of SERIES) series.addTotals(totals, finer);
    },
    list: () => [...slots.values()].sort((a, b) => a.start - b.start),
  };
}

/** The chart bucket of a slot, in the shape that series.js describes. */
export function bucketOfTotals(totals) {
  const { min, max, mean } = raw.spread(totals);
  return {
    at: toIso(Math.round(totals.timeSum / totals.valueCount)),
    count: totals.valueCount,
    min,
    max,
    mean,
    compensated: compensated.spread(totals),
    tempC: temperature.spread(totals),
    humidityPct: humidity.spread(totals),
  };
}
