import { toMs } from './time.js';

const DATE = { day: 'numeric', month: 'short', year: 'numeric' };
const CLOCK = { hour: 'numeric', minute: '2-digit' };
const WALL_CLOCK = { ...DATE, ...CLOCK, month: 'numeric', second: 'numeric', hourCycle: 'h23' };

/** Making a format is slow, so it waits for its first use. */
function lazyFormat(locale, options) {
  let format;
  return () => (format ??= new Intl.DateTimeFormat(locale, options));
}

function createDates(timeZone, locale) {
  function writer(parts) {
    const format = lazyFormat(locale, { ...parts, timeZone });
    return (time) => format().format(toMs(time));
  }
  const wallClock = lazyFormat('en-US', { ...WALL_CLOCK, timeZone });
  return {
    timeZone,
    formatDate: writer(DATE),
    formatDateTime: writer({ ...DATE, ...CLOCK }),
    formatClock: writer(CLOCK),
    formatDay: writer({ day: 'numeric', month: 'short' }),
    formatMonth: writer({ month: 'long', year: 'numeric' }),
    formatShortMonth: writer({ month: 'short', year: 'numeric' }),
    formatMonthName: writer({ month: 'long' }),
    formatYear: writer({ year: 'numeric' }),
    /** Milliseconds by which the zone's clocks are ahead of UTC at that time. */
    offsetAt(time) {
      const [month, day, year, ...clock] = wallClock().format(toMs(time)).match(/\d+/g).map(Number);
      return Date.UTC(year, month - 1, day, ...clock) - Math.floor(toMs(time) / 1000) * 1000;
    },
  };
}

/** Writes times as the device does, in its own locale and zone. */
export const DEVICE_DATES = createDates();

const byZone = new Map();

/** Writes times in an IANA zone, for what leaves the app: `datesIn('Europe/Paris').formatDate(at)` is "1 Jun 2026". */
export function datesIn(timeZone) {
  if (!byZone.has(timeZone)) byZone.set(timeZone, createDates(timeZone, 'en-GB'));
  return byZone.get(timeZone);
}

/** One date, or the first and last of a period. */
export function formatPeriod({ formatDate }, from, to) {
  const [first, last] = [formatDate(from), formatDate(to ?? from)];
  return first === last ? first : `${first} to ${last}`;
}
