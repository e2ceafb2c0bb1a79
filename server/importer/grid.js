import { toIso } from '../../domain/time.js';
import { splitTime, wallTimeOf } from './cellTimes.js';
import { withRole } from './roles.js';

const ROWS_ABOVE = 4;
const ROWS_OF_READINGS = 5;

/** A table's first rows as its user would see them, to show with each column's role. */
export function gridOf(table) {
  const { name, above, headerRows, sample, sheet, isTurned = false } = table;
  const columns = table.columns.filter(({ cells, heading }) => cells.length > 0 || heading);
  const top = [...new Set([...headerRows, ...above.slice(-ROWS_ABOVE)])].sort((a, b) => a.line - b.line);
  const shown = ({ line, cells }) => ({
    line,
    cells: columns.map((column) => textOf(cells[column.index], column, sheet)),
  });
  const hasZone = ({ cells }) => splitTime(cells[0])?.offset !== undefined;
  return {
    name,
    isTurned,
    timesHaveZone: withRole(table, 'zone').length > 0 || withRole(table, 'time').every(hasZone),
    columns: columns.map((column) => column.name),
    top: top.map(shown),
    rows: sample.slice(0, ROWS_OF_READINGS).map(shown),
  };
}

/** A spreadsheet's serial date means nothing to a reader, so it is shown as the date that it stands for. */
function textOf(cell = '', { role }, { date1904 }) {
  if (typeof cell !== 'number') return cell.slice(0, 40).toWellFormed();
  const time = role === 'time' && splitTime(cell, date1904);
  if (!time || Number.isNaN(wallTimeOf(time))) return String(Number(cell.toPrecision(10)));
  return toIso(wallTimeOf(time))
    .slice(0, time.clock ? 16 : 10)
    .replace('T', ' ');
}
