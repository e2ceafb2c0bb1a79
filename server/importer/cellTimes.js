import { Info } from 'luxon';
import { DAY, HOUR, MINUTE } from '../../domain/time.js';
import { parseDecimal } from '../../domain/numbers.js';

// Luxon's own parsers take some 20 µs a call and one format at a time, which is too slow for half a million rows.

const CLOCK = /(\d{1,2})[:h](\d{2})(?::(\d{2}(?:[.,]\d+)?))? ?(?:([ap])\.?m\.?)?/.source;
const ZONE = /(z|(?:utc|gmt)?(?:[+-]\d{1,2}(?::?\d{2})?)?)/.source;
const DATE_AND_TIME = new RegExp(
  `^(\\d{1,4}|\\p{L}{3,10})\\.?([-/. ]) ?(\\d{1,2}|\\p{L}{3,10})\\.?[-/., ] ?(\\d{1,4})(?:(?:t|_|,? +)${CLOCK} ?${ZONE})?$`,
  'iu',
);
const COMPACT = /^((?:19|20)\d\d)(\d\d)(\d\d)(?:[T _]?(\d\d)(\d\d)(\d\d)?(Z?))?$/;
const CLOCK_ONLY = new RegExp(`^${CLOCK}$`, 'i');
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /i;
const LONGEST_TIME = 60;

// Serial days from 1954 to 2064, and Unix seconds from 1990 on: no gauge shows such values.
const SERIAL_DAYS = [20_000, 60_000];
const UNIX_SECONDS = [6.3e8, 4e9];
const within = (number, [low, high]) => number >= low && number < high;

const MONTHS = new Map(
  ['nl', 'pt', 'it', 'es', 'de', 'fr', 'en'].flatMap((locale) =>
    Info.months('long', { locale }).flatMap((name, index) =>
      [3, 4, 10].map((length) => [name.toLowerCase().slice(0, length), index + 1]),
    ),
  ),
);
// French June and July share these letters.
MONTHS.delete('jui');

/**
 * Takes a cell apart, or gives null if it is no time. The result has `clock` (ms into the day), `offset` (ms, if the cell
 * names its zone) and either `date` as `[year, month, day]`, `unordered` as three numbers whose order is open, or
 * `midnight` (ms). `isNumeric` marks a bare number. A serial date also has `exactClock`, with its milliseconds.
 */
export function splitTime(cell = '', date1904 = false) {
  if (cell.length > LONGEST_TIME) return null;
  const text = String(cell);
  const match = DATE_AND_TIME.exec(text) ?? DATE_AND_TIME.exec(text.normalize('NFKC').replace(WEEKDAY, ''));
  if (match) return splitWritten(match);
  const compact = COMPACT.exec(text);
  if (!compact) return splitNumber(parseDecimal(text), date1904);
  const [, year, month, day, hour, minute, second, zone] = compact;
  const date = [year, month, day].map(Number);
  return { date, clock: clockOf(hour, minute, second), offset: offsetOf(zone), isNumeric: /^\d+$/.test(text) };
}

function splitWritten([, first, separator, second, third, hour, minute, seconds, half, zone]) {
  const time = { clock: clockOf(hour, minute, seconds, half), offset: offsetOf(zone) };
  const [a, b, c] = [Number(first), Number(second), Number(third)];
  const month = (name) => MONTHS.get(name.toLowerCase());
  if (first.length === 4 && a >= 0) time.date = [a, b || month(second), c];
  else if (third.length !== 2 && third.length !== 4) return null;
  else if (Number.isNaN(a)) time.date = [c, month(first), b];
  else if (Number.isNaN(b)) time.date = [c, month(second), a];
  else if (separator === ' ') return null;
  else Object.assign(time, { unordered: [a, b, c], mayStartWithYear: third.length === 2 && separator === '-' });
  return (time.date ?? time.unordered).every(Number.isInteger) ? time : null;
}

function splitNumber(number, date1904) {
  if (within(number, SERIAL_DAYS)) {
    const midnight = (date1904 ? Date.UTC(1904, 0, 1) : Date.UTC(1899, 11, 30)) + Math.floor(number) * DAY;
    return { midnight, clock: fractionOfDay(number % 1), exactClock: Math.round((number % 1) * DAY), isNumeric: true };
  }
  const ms = [number * 1000, number].find((candidate) => within(candidate / 1000, UNIX_SECONDS));
  return ms ? { midnight: 0, clock: Math.round(ms), offset: 0, isNumeric: true } : null;
}

// To the second, since a spreadsheet's 10:15 is a hair off.
const fractionOfDay = (fraction) => Math.round(fraction * 86_400) * 1000;

function clockOf(hour = '0', minute = '0', second = '0', half = undefined) {
  const seconds = Number(second.replace(',', '.'));
  // Campbell loggers end a day with 24:00.
  if (hour > (half ? 12 : 24) || minute > (hour === '24' ? 0 : 59) || seconds >= 60) return NaN;
  const hours = half ? (hour % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : hour;
  return hours * HOUR + minute * MINUTE + Math.round(seconds * 1000);
}

function offsetOf(zone) {
  if (!zone) return undefined;
  const [, sign, hours = 0, minutes = 0] = /([+-])(\d{1,2}?):?(\d{2})?$/.exec(zone) ?? [];
  return (sign === '-' ? -1 : 1) * (hours * HOUR + minutes * MINUTE);
}

/** A time of day that stands in a column of its own, in ms, or NaN. */
export function readClock(cell = '') {
  if (typeof cell === 'number') return cell >= 0 && cell <= 1 ? fractionOfDay(cell) : NaN;
  const match = CLOCK_ONLY.exec(cell);
  return match ? clockOf(...match.slice(1)) : NaN;
}

/** The start of the day as if it were in UTC, or NaN for a date that the calendar lacks. */
export function midnightOf({ midnight, date, unordered }, dateOrder) {
  if (midnight !== undefined) return midnight;
  const [shortYear, month, day] = date ?? ['y', 'm', 'd'].map((part) => unordered[dateOrder.indexOf(part)]);
  const year = shortYear < 100 ? shortYear + (shortYear < 70 ? 2000 : 1900) : shortYear;
  const ms = Date.UTC(year, month - 1, day);
  return month >= 1 && month <= 12 && new Date(ms).getUTCDate() === day ? ms : NaN;
}
