import { YEAR } from '../time.js';
import { isLongEnough } from './limits.js';
import { LEVEL, least, median, regress } from './regression.js';
import { AIR, EVEN_CYCLE } from './seasons.js';

/** A slip is this many times the usual change between two readings. */
const SLIP_IN_CHANGES = 7;
/** And this many times the change between its own neighbours. */
const SLIP_OVER_NEIGHBOURS = 3;
const MOST_SLIPS = 10;
const READINGS_PER_TERM = 3;

/**
 * The days without the lone ones: single readings that lie far from both neighbours, once the seasons are allowed for.
 * In 1.0, 1.1, 9.9, 1.1 the third is lone. In 1.0, 1.1, 9.9, 9.9 none is, since two in a row are movement.
 */
export function withoutLoneDays(days, { usesTemperature, smallest }) {
  const years = ({ at }) => (at - days[0].at) / YEAR;
  const wanted = [LEVEL, ...(usesTemperature ? [AIR] : []), years, ...(isLongEnough(days) ? EVEN_CYCLE : [])];
  const terms = wanted.slice(0, Math.ceil(days.length / READINGS_PER_TERM));
  const residualsOf = (some, fitted) => {
    const { predict } = regress(fitted, terms, ({ value }) => value);
    return some.map((day) => day.value - predict(day));
  };

  // However well a few readings of a wide cycle happen to fit, the next may differ by as much as they do.
  const ordinary = 2 * median(changesOf(days.map(({ value }) => value)));
  let kept = days;
  const most = Math.min(MOST_SLIPS, Math.ceil(days.length / 8));
  while (days.length - kept.length < most && kept.length > 3) {
    const rough = residualsOf(kept, kept);
    const index = least([...kept.keys()], (i) => -loneliness(rough, i));
    const rest = kept.filter((day, i) => i !== index);
    // The suspect has bent the first fit toward itself.
    const residuals = residualsOf(kept, rest);
    const usualChange = median(changesOf(residuals.filter((residual, i) => i !== index)));
    const far = Math.max(smallest, ordinary, SLIP_IN_CHANGES * usualChange) * Math.sqrt(gapInUsualGaps(kept, index));
    if (loneliness(residuals, index) <= 0 || missOf(residuals, index) < far) break;
    kept = rest;
  }
  return kept;
}

const changesOf = (numbers) => numbers.slice(1).map((number, i) => Math.abs(number - numbers[i]));

/** At either end of the series, both lie on one side. */
function neighboursOf(list, i) {
  if (i === 0) return [list[1], list[2]];
  return [list[i - 1], list[i + 1] ?? list[i - 2]];
}

/** How far a residual lies outside the range of its neighbours. */
function missOf(residuals, i) {
  const [a, b] = neighboursOf(residuals, i);
  return Math.max(residuals[i] - Math.max(a, b), Math.min(a, b) - residuals[i]);
}

function loneliness(residuals, i) {
  const [a, b] = neighboursOf(residuals, i);
  return missOf(residuals, i) - SLIP_OVER_NEIGHBOURS * Math.abs(a - b);
}

/** A gauge has had longer to move after missed visits. */
function gapInUsualGaps(days, i) {
  const gaps = changesOf(days.map(({ at }) => at));
  return Math.max(1, Math.min(gaps[i - 1] ?? Infinity, gaps[i] ?? Infinity) / median(gaps));
}
