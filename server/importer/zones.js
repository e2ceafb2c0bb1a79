import { IANAZone, Info } from 'luxon';
import { DAY, HOUR, MINUTE } from '../../domain/time.js';
import { FileProblem, quoted } from './problem.js';

// Hours from UTC. CST and IST are left out, as each stands for several zones.
// prettier-ignore
const ABBREVIATIONS = {
  WET: 0, WEST: 1, BST: 1, CET: 1, CEST: 2, MEZ: 1, MESZ: 2, EET: 2, EEST: 3, JST: 9, AEST: 10, AEDT: 11, NZST: 12, NZDT: 13,
  EDT: -4, EST: -5, CDT: -5, MDT: -6, MST: -7, PDT: -7, PST: -8, HST: -10,
};
const SHIFT = String.raw`[+-]\d{1,2}(?::?\d{2})?`;
const NAMED_OFFSET = String.raw`(?:UTC|GMT)(?: ?${SHIFT})?|${Object.keys(ABBREVIATIONS).join('|')}`;

/** A fixed zone as it is written after a time: `Z`, `+05:30`, `UTC+1`, `CEST`. */
export const OFFSET_PATTERN = String.raw`(?:Z|${SHIFT}|${NAMED_OFFSET})\b`;
const ZONE_ALONE = new RegExp(String.raw`^(?:${NAMED_OFFSET}|[+-]\d\d:\d\d)$`);
const ZONE_IN_TEXT = new RegExp(String.raw`(?<![A-Za-z])(?!WES?T|EST\b[^)\]])(?:${NAMED_OFFSET}|utc|gmt)(?![A-Za-z])`);

/** In ms, for a text that fits OFFSET_PATTERN. */
export function offsetOf(zone) {
  if (!zone) return undefined;
  const [, sign, hours, minutes = 0] = /([+-])(\d{1,2}?):?(\d{2})?$/.exec(zone) ?? [];
  if (!sign) return (ABBREVIATIONS[zone.toUpperCase()] ?? 0) * HOUR;
  return (sign === '-' ? -1 : 1) * (hours * HOUR + minutes * MINUTE);
}

export const isZoneCell = (cell) => ZONE_ALONE.test(cell);

/** A zone that a header or a title states, as in "Date Time, GMT+01:00". "WEST WALL" and "FACADE EST" state none. */
export function zoneIn(text) {
  const named = text.match(/[A-Z][a-z]+(?:\/[A-Z][\w+-]+)+/g)?.find((name) => IANAZone.isValidZone(name));
  const fixed = ZONE_IN_TEXT.exec(`${text.replace('−', '-').replace(/(?<=(?:[Tt]ime|zone)\W+)EST\b/, '(EST)')} `)?.[0];
  const hours = ABBREVIATIONS[fixed];
  return named ?? (hours === undefined ? fixed?.toUpperCase() : `UTC${hours < 0 ? '' : '+'}${hours}`);
}

/**
 * Returns a function from the wall-clock times of successive rows to true times. It gives NaN for a time that the
 * clocks skipped. In the hour that they repeat, the order of the rows tells the first pass from the second.
 */
export function wallClockOf(zoneName) {
  const zone = Info.normalizeZone(
    zoneName.replace(/^(?:GMT ?|UTC )?(?=[+-])/i, 'UTC').replace(/(?<=[+-]\d\d)(?=\d\d$)/, ':'),
  );
  if (!zone.isValid || zone.type === 'system') {
    throw new FileProblem(`${quoted(zoneName)} is not a time zone. Use one like Europe/Paris or UTC+1.`, 'timeZone');
  }
  const offsetAt = (ms) => Math.round(zone.offset(ms) * MINUTE);
  const offsetsByDay = new Map();
  let previous = NaN;
  let isNewestFirst = false;

  return (wall) => {
    const day = Math.floor(wall / DAY);
    if (!offsetsByDay.has(day)) offsetsByDay.set(day, [offsetAt((day - 1) * DAY), offsetAt((day + 2) * DAY)]);
    const offsets = offsetsByDay.get(day);
    let time = wall - offsets[0];
    if (offsets[0] !== offsets[1]) {
      const possible = offsets.map((offset) => wall - offset).filter((at) => at + offsetAt(at) === wall);
      if (isNewestFirst) possible.reverse();
      time = possible.find((at) => (isNewestFirst ? at < previous : at > previous)) ?? possible[0];
      // Where clocks go forward at midnight, the day still starts: at the moment that they do.
      time ??= wall === day * DAY ? wall - offsets[0] : NaN;
    }
    if (!Number.isNaN(time) && time !== previous) [isNewestFirst, previous] = [time < previous, time];
    return time;
  };
}
