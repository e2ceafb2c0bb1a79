import { takenAtError } from '../../domain/schemas/gauges.js';
import { EARLIEST_TIME } from '../../domain/time.js';
import { clockReader, midnightOf, splitTime } from './cellTimes.js';
import { FileProblem, quoted } from './problem.js';
import { withRole } from './roles.js';
import { isFilled } from './rowKinds.js';
import { offsetOf, isZoneCell, wallClockOf } from './zones.js';

const nearest = (columns, { index }) =>
  columns.sort((a, b) => Math.abs(a.index - index - 0.25) - Math.abs(b.index - index - 0.25))[0];

function checkedClockReader({ name, cells }) {
  const read = clockReader(cells);
  const unread = cells.filter((cell) => Number.isNaN(read(cell).clock));
  if (unread.length <= cells.length / 2) return read;
  const advice = 'Write them as 14:30, or leave the column out.';
  throw new FileProblem(
    `The times of day in ${quoted(name)}, such as ${quoted(unread[0])}, cannot be read. ${advice}`,
    'clockColumn',
  );
}

/** Returns the function from each row, in order, to its time by the column `time`, or to the reason why it has none. */
export function timeReader(table, time, { dateOrder, timeZone, now }) {
  if (!time) throw new FileProblem('Choose the column that holds the dates.', 'timeColumn');
  const [clockColumn, zoneColumn] = ['clock', 'zone'].map((role) => nearest(withRole(table, role), time));
  const readClock = clockColumn && checkedClockReader(clockColumn);
  const fromWallClock = wallClockOf(timeZone);
  const isExact = Boolean(table.own);
  // Where a day has several rows, people write its date on the first only.
  const carriesDate = clockColumn || withRole(table, 'series').length > 0;
  let [cell, parts] = ['', null];

  return (cells) => {
    const written = cells[time.index] ?? '';
    if (written !== cell && (written !== '' || !carriesDate))
      [cell, parts] = [written, splitTime(written, table.sheet.date1904)];
    if (!parts) return written === '' ? 'No time' : `${quoted(cell)} is not a date`;

    const [clockCell = '', zoneCell] = [cells[clockColumn?.index], cells[zoneColumn?.index]];
    if (isFilled(zoneCell) && !isZoneCell(zoneCell)) return `${quoted(zoneCell)} is not a known time zone`;
    const apart = clockCell === '' ? {} : readClock(clockCell);
    const wall = midnightOf(parts, dateOrder) + (apart.clock ?? ((isExact && parts.exactClock) || parts.clock) ?? 0);
    if (Number.isNaN(wall)) return `${quoted(`${cell} ${clockCell}`.trim())} is not a real date and time`;
    if (wall < EARLIEST_TIME) return `${quoted(cell)} is before 1900`;

    const offset = parts.offset ?? apart.offset ?? offsetOf(zoneCell);
    const takenAt = offset === undefined ? fromWallClock(wall) : wall - offset;
    if (Number.isNaN(takenAt)) return `${quoted(cell)} was skipped by the clocks in ${timeZone}; try a fixed offset`;
    return takenAtError(takenAt, now) ? `${quoted(cell)} is in the future` : takenAt;
  };
}
