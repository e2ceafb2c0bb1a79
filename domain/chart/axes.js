import { scaleLinear, scaleUtc } from 'd3-scale';
import { DAY, YEAR } from '../time.js';

const VALUE_TICKS = 4;
const TIME_LABEL_WIDTH = 76;

/** The range of these numbers, widened to `leastSpan` so that a flat series sits in the middle. */
export function extent(numbers, leastSpan) {
  const low = numbers.reduce((a, b) => Math.min(a, b), numbers[0] ?? 0);
  const high = numbers.reduce((a, b) => Math.max(a, b), numbers[0] ?? 0);
  const margin = Math.max(0, leastSpan - (high - low)) / 2;
  return [low - margin, high + margin];
}

/** `{domain, ticks: [{value, text}]}`. Unless it is `fixed`, the domain grows to round numbers. */
export function numberAxis(domain, { fixed = false } = {}) {
  const scale = scaleLinear().domain(domain);
  if (!fixed) scale.nice(VALUE_TICKS);
  const format = scale.tickFormat(VALUE_TICKS);
  return { domain: scale.domain(), ticks: scale.ticks(VALUE_TICKS).map((value) => ({ value, text: format(value) })) };
}

/** The same for time, with as many ticks as `width` has room for, on the round hours and dates of the zone of `dates`. */
export function timeAxis(domain, width, dates) {
  const room = Math.max(2, Math.floor(width / TIME_LABEL_WIDTH)) + 1;
  // d3 finds round times only in UTC and the machine's zone, so it is handed the zone's clock as if that were UTC.
  const offered = scaleUtc()
    .domain(domain.map((time) => time + dates.offsetAt(time)))
    .ticks(room)
    .map(Number);
  const onClock = offered.filter((_, index) => index % Math.ceil(offered.length / room) === 0);
  const step = offered.length > 1 ? offered[1] - offered[0] : 0;
  function formatFor(clock) {
    if (step > 0.9 * YEAR) return dates.formatYear;
    if (step > 27 * DAY) return dates.formatShortMonth;
    return clock % DAY === 0 ? dates.formatDay : dates.formatClock;
  }
  const ticks = onClock.map((clock) => {
    const value = clock - dates.offsetAt(clock - dates.offsetAt(clock));
    return { value, text: formatFor(clock)(value) };
  });
  return { domain, ticks };
}
