import { LRUCache } from 'lru-cache';
import { DateTime, Info } from 'luxon';
import { parseDecimal } from '../../domain/numbers.js';
import { DAY, HOUR, MINUTE } from '../../domain/time.js';
import { OFFSET_PATTERN, offsetOf } from './zones.js';

const HALF_DAY = String.raw`([ap])\.?\s?m\b\.?`;
const CLOCK = new RegExp(
  String.raw`(?<![\d:])(\d{1,2})(?:(?::| ?h ?)(\d{1,2})(?::(\d{1,2}(?:[.,]\d+)?))?|h\b|(?=\s*[ap]\.?\s?m\b))` +
    String.raw`\s*(?:${HALF_DAY})?\s*(${OFFSET_PATTERN})?(?!\d)`,
  'i',
);
const CLOCK_WITHOUT_COLONS = /(?<=\d[ _T]+\d{1,2})[.-](\d\d)(?:[.-](\d\d))?$/;
const COMPACT = /^((?:19|20)\d\d)([01]\d)([0-3]\d)(?:[T _]?(\d\d):?(\d\d):?(\d\d)?(Z?))?$/;
const LONGEST_TIME = 60;

// Serial days from 1954 to 2064, and Unix seconds from 1990 on: no gauge shows such values.
const SERIAL_DAYS = [20_000, 60_000];
const UNIX_SECONDS = [6.3e8, 4e9];
const within = (number, [low, high]) => number >= low && number < high;

const LOCALES = ['nl', 'pt', 'it', 'es', 'de', 'fr', 'en'];
const MONTHS = new Map(
  LOCALES.flatMap((locale) =>
    Info.months('long', { locale }).flatMap((name, index) =>
      [3, 4, 10].map((length) => [name.toLowerCase().slice(0, length), index + 1]),
    ),
  ),
);
// French June and July share these letters.
MONTHS.delete('jui');

const FILLER = new Set([
  ...'t st nd rd th er of at de à um uhr h hrs 年 月 日'.split(' '),
  ...[
    ...LOCALES.flatMap((locale) => Info.weekdays('long', { locale })),
    ...Info.weekdays('short', { locale: 'en' }),
  ].map((name) => name.toLowerCase()),
]);

const wordsOf = (text) => (text.toLowerCase().match(/\d+|\p{L}+/gu) ?? []).filter((word) => !FILLER.has(word));

const PARSERS = { 2: DateTime.buildFormatParser('yy M d'), 4: DateTime.buildFormatParser('yyyy M d') };

function midnight(year, month, day) {
  const parser = PARSERS[year.length];
  return parser ? DateTime.fromFormatParser(`${year} ${month} ${day}`, parser, { zone: 'utc' }).toMillis() : NaN;
}

function parseDay(text) {
  const words = wordsOf(text);
  if (words.length !== 3) return false;
  const named = words.findIndex((word) => MONTHS.has(word));
  const [a, b, c] = words.map((word, index) => (index === named ? String(MONTHS.get(word)) : word));
  if (!/^(\d{4} \d\d? \d\d?|\d\d? \d\d? (\d\d)?\d\d)$/.test(`${a} ${b} ${c}`)) return false;
  if (a.length === 4) return { any: midnight(a, b, c) };
  if (named >= 0) return { any: named === 0 ? midnight(c, a, b) : midnight(c, b, a) };
  if (!/\d([-/.]) ?\d+\1 ?\d/.test(text)) return false;
  return { dmy: midnight(c, b, a), mdy: midnight(c, a, b), ymd: midnight(a, b, c) };
}

// A logger writes the same day many times over, and parsing it is most of the cost of a row.
const days = new LRUCache({ max: 20_000, memoMethod: parseDay });

/**
 * Takes a cell apart, or gives null if it is no time. The result has `day` (see `midnightOf`), `clock` (ms into the day,
 * if the cell has one) and `offset` (ms, if the cell names its zone). `isNumeric` marks a bare number. A serial date also
 * has `exactClock`, with its milliseconds.
 */
export function splitTime(cell = '', date1904 = false) {
  if (cell.length > LONGEST_TIME) return null;
  const text = String(cell);
  if (text.length < 5) return null;
  const compact = COMPACT.exec(text);
  if (compact) {
    const [, year, month, day, hour, minute, second, zone] = compact;
    const time = { clock: hour && clockOf(hour, minute, second), offset: offsetOf(zone) };
    return { day: days.memo(`${year}-${month}-${day}`), ...time, isNumeric: /^\d+$/.test(text) };
  }
  const number = typeof cell === 'number' ? cell : parseDecimal(text);
  return Number.isNaN(number) ? splitWritten(text.normalize('NFKC')) : splitNumber(number, date1904);
}

function splitWritten(cell) {
  const text = cell.includes(':') ? cell : cell.replace(CLOCK_WITHOUT_COLONS, (all, m, s = '00') => `:${m}:${s}`);
  const [written = '', hour, minute, second, half, zone] = CLOCK.exec(text) ?? [];
  const day = days.memo(text.replace(written, ' '));
  return day ? { day, clock: hour && clockOf(hour, minute, second, half), offset: offsetOf(zone) } : null;
}

function splitNumber(number, date1904) {
  if (within(number, SERIAL_DAYS)) {
    const any = (date1904 ? Date.UTC(1904, 0, 1) : Date.UTC(1899, 11, 30)) + Math.floor(number) * DAY;
    return {
      day: { any },
      clock: fractionOfDay(number % 1),
      exactClock: Math.round((number % 1) * DAY),
      isNumeric: true,
    };
  }
  const ms = [1000, 1, 1e-3, 1e-6].map((scale) => number * scale).find((one) => within(one / 1000, UNIX_SECONDS));
  return ms ? { day: { any: 0 }, clock: Math.round(ms), offset: 0, isNumeric: true } : null;
}

// To the second, since a spreadsheet's 10:15 is a hair off.
export const fractionOfDay = (fraction) => Math.round(fraction * 86_400) * 1000;

function clockOf(hour, minute = '0', second = '0', half = undefined) {
  const seconds = Number(second.replace(',', '.'));
  // Campbell loggers end a day with 24:00.
  if (hour > (half ? 12 : 24) || minute > (hour === '24' ? 0 : 59) || seconds >= 60) return NaN;
  const hours = half ? (hour % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : hour;
  return hours * HOUR + minute * MINUTE + Math.round(seconds * 1000);
}

/** A cell that holds a time of day and nothing else, as `{clock, offset}`; else null. */
export function writtenClock(cell) {
  if (typeof cell !== 'string' || cell.length > LONGEST_TIME) return null;
  const [written, hour, minute, second, half, zone] = CLOCK.exec(cell) ?? [];
  if (!written || (written !== cell && wordsOf(cell.replace(written, '')).length > 0)) return null;
  return { clock: clockOf(hour, minute, second, half), offset: offsetOf(zone) };
}

const clockLike = (pattern) => (cell) => {
  const [, hour, minute] = pattern.exec(cell) ?? [];
  return hour ? clockOf(hour, minute) : NaN;
};

const NUMERIC_CLOCKS = [
  (cell) => (typeof cell === 'number' && cell >= 0 && cell < 1 ? fractionOfDay(cell) : NaN),
  clockLike(/^(\d\d?)$/),
  (cell) => clockLike(/^(\d\d)(\d\d)$/)(String(cell).padStart(4, '0')),
  (cell) => clockLike(/^(\d\d?)[.,](\d\d)$/)(typeof cell === 'number' ? '' : cell),
];

/** The reader of a column of times of day. Only all of its `cells` together say whether 15 is 15:00 or 00:15. */
export function clockReader(cells) {
  const bare = cells.filter((cell) => /\d/.test(cell) && !writtenClock(cell));
  const readBare = bare.length > 0 && NUMERIC_CLOCKS.find((read) => bare.every((cell) => read(cell) >= 0));
  return (cell) => writtenClock(cell) ?? { clock: readBare ? readBare(cell) : NaN };
}

/** The start of the day as if it were in UTC, or NaN for a date that the calendar lacks. */
export const midnightOf = ({ day }, dateOrder) => day.any ?? day[dateOrder] ?? NaN;

/** The time on the wall, as if that were in UTC. */
export const wallTimeOf = (time, dateOrder) => midnightOf(time, dateOrder) + (time.clock ?? 0);
