import { Info } from 'luxon';
import { DAY, MINUTE } from '../../domain/time.js';
import { FileProblem, quoted } from './problem.js';

/**
 * Returns a function from the wall-clock times of successive rows to true times. It gives NaN for a time that the
 * clocks skipped. In the hour that they repeat, the order of the rows tells the first pass from the second.
 */
export function wallClockOf(zoneName) {
  const zone = Info.normalizeZone(zoneName.replace(/^(?:GMT ?|UTC )?(?=[+-])/i, 'UTC'));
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
      time = possible.find((at) => (isNewestFirst ? at < previous : at > previous)) ?? possible[0] ?? NaN;
    }
    if (!Number.isNaN(time) && time !== previous) [isNewestFirst, previous] = [time < previous, time];
    return time;
  };
}
