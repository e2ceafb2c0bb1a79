import { DateTime } from 'luxon';
import { datesIn } from '../../../domain/dates.js';
import { DAY, MINUTE, toIso } from '../../../domain/time.js';

/** `Z`, or as `+05:30`. */
export const offsetText = (offset) =>
  offset ? `${offset < 0 ? '-' : '+'}${toIso(Math.abs(offset)).slice(11, 16)}` : 'Z';

function remembering(compute) {
  const known = new Map();
  return (key) => known.get(key) ?? known.set(key, compute(key)).get(key);
}

/**
 * The times of one export, in a zone. A `day` is counted from 1 January 1970. Asking a zone for its offset takes longer
 * than writing a whole row, so it is asked once a day, except on the days when the clocks change.
 */
export function exportClock(timeZone) {
  // Before about 1920 an offset may have seconds, which ISO 8601 cannot write.
  const ask = (time) => Math.round(datesIn(timeZone).offsetAt(time) / MINUTE) * MINUTE;
  const atUtcMidnight = remembering((day) => ask(day * DAY));
  const textOf = remembering(offsetText);

  function offsetAt(time) {
    const day = Math.floor(time / DAY);
    return atUtcMidnight(day) === atUtcMidnight(day + 1) ? atUtcMidnight(day) : ask(time);
  }

  function isoTime(time) {
    const offset = offsetAt(time);
    return toIso(time + offset).slice(0, -1) + textOf(offset);
  }

  const isoDate = (day) => toIso(day * DAY).slice(0, 10);
  const startOf = remembering((day) => DateTime.fromISO(isoDate(day), { zone: timeZone }).toMillis());
  const isDate = (text) => !text.includes('T');
  return {
    timeZone,
    offsetAt,
    isoTime,
    isoDate,
    startOf,
    dayOf: (time) => Math.floor((time + offsetAt(time)) / DAY),
    /** The first and last time of a range given in ISO 8601, where a date alone is its whole day. */
    range: ({ from, to }) => ({
      from: from && (isDate(from) ? startOf(Date.parse(from) / DAY) : Date.parse(from)),
      to: to && (isDate(to) ? startOf(Date.parse(to) / DAY + 1) - 1 : Date.parse(to)),
    }),
  };
}
