import { fileUnit } from '../../domain/importUnits.js';
import { decimalMarkOf, isInDoubt, isNumber } from './cellNumbers.js';
import { readClock, splitTime } from './cellTimes.js';
import { meantTable, sheetProblem, tablesWithReadings } from './chooseTable.js';
import { dateOrderOf } from './dateOrder.js';
import { fileGaugesOf, ownColumns } from './fileGauges.js';
import { namesTime, zoneIn } from './headings.js';
import { columnNamed } from './layout.js';
import { FileProblem, quoted, quotedList } from './problem.js';

const DECIMAL_MARKS = [
  { value: 'comma', label: 'A decimal comma (1,234 is just over 1)' },
  { value: 'point', label: 'A thousands comma (1,234 is over 1000)' },
];

/** Settles everything about how a file is to be read, or throws the FileProblem that asks for what is missing. */
export async function planReading(path, gauge, options) {
  const tables = await tablesWithReadings(path, [options.timeColumn, options.valueColumn]);
  const table = meantTable(tables, gauge, options);
  if (!table) throw sheetProblem(tables, 'The workbook has several sheets with readings.');

  const [time, value, temperature] = ['timeColumn', 'valueColumn', 'tempColumn'].map(
    (field) => options[field] && requireColumn(table.layout, field, options[field]),
  );
  if (value === time) throw new FileProblem('The time and the value cannot be the same column.', 'valueColumn');
  if (value === temperature) throw new FileProblem('The value and temperature cannot be one column.', 'tempColumn');
  requireTimes(table, time);
  requireScale(gauge, value, options);
  return {
    table,
    time,
    value,
    temperature,
    clockIndex: clockIndexOf(table, time, [value, temperature]),
    own: ownColumns(table.layout),
    timeZone: options.timeZone ?? zoneIn(time.name) ?? 'UTC',
    decimalMark: options.decimalMark ?? decimalMarkFor(table, value),
    dateOrder: await dateOrderOf(table, time.index, options.dateOrder),
    fileGauges: await fileGaugesOf(table, gauge, { valueIndex: value.index, fileGauge: options.fileGauge }),
  };
}

function requireColumn(layout, field, name) {
  const column = columnNamed(layout, name);
  if (column) return column;
  const names = quotedList(layout.columns.map((one) => one.name));
  throw new FileProblem(`There is no column ${quoted(name)}. The file has ${names}.`, field);
}

function requireTimes({ layout }, { name, index }) {
  if (layout.sample.some(({ cells }) => splitTime(cells[index]))) return;
  const example = quoted(layout.sample[0].cells[index] ?? '');
  throw new FileProblem(`${quoted(name)} holds no dates: it starts with ${example}.`, 'timeColumn');
}

function requireScale(gauge, { name, unit }, { scale }) {
  const stated = fileUnit(gauge.unit, unit);
  if (scale !== undefined || !stated || stated.scale === 1) return;
  const advice = `Give a scale of ${stated.scale} to convert it, or of 1 to take it as it is.`;
  throw new FileProblem(`${quoted(name)} is in ${stated.name.toLowerCase()}. ${advice}`, 'scale');
}

/** Where the dates have no time of day, the neighbouring column that holds it. */
function clockIndexOf({ layout: { sample, columns } }, time, taken) {
  if (sample.some(({ cells }) => splitTime(cells[time.index])?.clock > 0)) return undefined;
  const holdsClocks = ({ index, name }) => {
    const cells = sample.map((row) => row.cells[index] ?? '').filter((cell) => cell !== '');
    const clocks = cells.filter((cell) => readClock(cell) >= 0 && (typeof cell === 'string' || namesTime(name)));
    return clocks.length > cells.length / 2;
  };
  const neighbours = [columns[time.index + 1], columns[time.index - 1]];
  return neighbours.find((column) => column && !taken.includes(column) && holdsClocks(column))?.index;
}

function decimalMarkFor({ layout: { sample }, delimiter }, { index }) {
  const values = sample.map(({ cells }) => cells[index]);
  const shown = decimalMarkOf(values) ?? decimalMarkOf(sample.flatMap(({ cells }) => cells));
  if (shown) return shown;
  const row = sample.find(({ cells }) => isNumber(cells[index]) && isInDoubt(cells[index]) && /,/.test(cells[index]));
  if (!row) return 'point';
  if (delimiter === ';') return 'comma';
  const message = `${quoted(row.cells[index])} on line ${row.line} could have a decimal or a thousands comma. Say which.`;
  throw new FileProblem(message, 'decimalMark', DECIMAL_MARKS);
}
