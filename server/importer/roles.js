import { isNumber, readNumber } from './cellNumbers.js';
import { splitTime, writtenClock } from './cellTimes.js';
import { isUnitCell, namesClock, namesComment, namesHousekeeping, namesTime, quantityOf } from './headings.js';
import { ownRoles } from './ownExport.js';
import { isWord } from './rowKinds.js';
import { findSeriesColumns } from './seriesColumns.js';
import { isZoneCell } from './zones.js';

const mostly = (cells, test) => cells.filter((cell) => test(cell)).length > cells.length / 2;
const variety = ({ cells }) => new Set(cells).size;

export const withRole = ({ columns }, role) => columns.filter((column) => column.role === role);

/** Gives each column its `role`: the one that is `chosen` for its name, or else a guess. `labels` are the site's gauges. */
export async function assignRoles(table, { chosen = {}, labels = [] }) {
  const given = new Map(Object.entries({ ...ownRoles(table), ...chosen }));
  const open = table.columns.filter(({ name }) => !given.has(name));
  for (const column of table.columns) column.role = given.get(column.name);
  const guess = (role, columns) => columns.forEach((column) => (column.role ??= role));

  if (withRole(table, 'time').length === 0) guess('time', timeColumns(table, open));
  const hasClock = withRole(table, 'time').some(({ cells }) => cells.some((cell) => splitTime(cell)?.clock > 0));
  if (!hasClock && withRole(table, 'clock').length === 0) guess('clock', open.filter(holdsClocks));
  for (const column of open) column.role ??= roleByItself(column, table);

  if (withRole(table, 'series').length === 0 && !table.isTurned) {
    const [time, clock] = [withRole(table, 'time')[0], withRole(table, 'clock')[0]];
    for (const column of await findSeriesColumns(table, open, { time, clock, labels })) column.role = 'series';
  }
  // Humidity goes with a measurement where there is one, and is otherwise the measurement.
  if (withRole(table, 'value').every((column) => quantityOf(column) === 'other')) {
    for (const column of open) if (column.role === 'humidity') column.role = 'value';
  }
}

/** Of several columns of dates, the readings' is the one that varies. Tables side by side have one each. */
function timeColumns({ columns, timeIndex }, open) {
  const isWritten = (cell) => splitTime(cell) && !splitTime(cell).isNumeric;
  const candidates = open.filter(
    ({ index, name, cells }) => index === timeIndex || mostly(cells, namesTime(name) ? splitTime : isWritten),
  );
  const looksRight = ({ name, cells }) => Number(namesTime(name) || mostly(cells, isWritten));
  const [best] = candidates.toSorted((a, b) => looksRight(b) - looksRight(a) || variety(b) - variety(a));
  const startsTable = ({ index }) => !columns[index - 1]?.cells.length;
  const beside = (column) =>
    (column.heading && column.heading === best.heading) || (startsTable(column) && startsTable(best));
  return candidates.filter((column) => column === best || beside(column));
}

// One that is named as a clock and cannot be read as one is asked about, not dropped.
const holdsClocks = ({ heading, cells }) =>
  mostly(cells, (cell) => writtenClock(cell) || /^\d\d?:\d\d\D{0,12}(\d\d\D{0,12})?$/.test(cell)) ||
  (namesClock(heading) && cells.length > 0 && !mostly(cells, splitTime));

function countsRows({ cells, unit, heading, index }, { columns }) {
  const numbers = cells.map((cell) => readNumber(cell).number);
  const counts = cells.every((cell, at) => /^\d+$/.test(cell) && (at === 0 || numbers[at] === numbers[at - 1] + 1));
  const isAlone = columns.filter((other) => other.role !== 'time' && other.cells.some(isNumber)).length === 1;
  return counts && !unit && !isAlone && (cells.length > (index === 0 ? 2 : 10) || !/\p{L}/u.test(heading));
}

const isOnOrOff = ({ cells }) =>
  cells.length > 50 && cells.every((cell) => /^[01]$/.test(cell)) && variety({ cells }) === 2;

function roleByItself(column, table) {
  const { heading, name, cells, index } = column;
  const runsOn = !heading && cells.some(isWord) && table.columns[index - 1]?.role === 'comment';
  if (namesComment(heading) || runsOn) return 'comment';
  if (cells.length > 0 && cells.every(isZoneCell) && variety(column) <= 2 && cells[0] !== 'WEST') return 'zone';
  if (mostly(cells, (cell) => isUnitCell(cell) && !/^[A-Z]$/.test(cell)) && /unit|einheit|^$/i.test(heading))
    return 'unit';
  const quantity = quantityOf(column);
  if (cells.length === 0 && !heading) return 'none';
  if (cells.length > 0 && !cells.some(isNumber)) {
    const isProse = mostly(cells, (cell) => isWord(cell) && / /.test(cell)) && variety(column) > cells.length / 2;
    return isProse && !quantity && cells.length < table.sample.length ? 'comment' : 'none';
  }
  const isLength = ['mm', 'deg'].includes(quantity) && !/rain|precip|wind/i.test(name);
  if ((namesHousekeeping(heading) && !isLength) || (!quantity && (countsRows(column, table) || isOnOrOff(column))))
    return 'none';
  return { temperature: 'temperature', pctRH: 'humidity' }[quantity] ?? 'value';
}
