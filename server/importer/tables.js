import { blocksOf } from './blocks.js';
import { isNumber } from './cellNumbers.js';
import { splitTime } from './cellTimes.js';
import { findHeader, namedColumns, tidied } from './columns.js';
import { isUnitCell, namesTime } from './headings.js';
import { ownColumns } from './ownExport.js';
import { FileProblem } from './problem.js';
import { isFilled, MOST_COLUMNS } from './rowKinds.js';
import { sheetsOf } from './sheets.js';

const SAMPLE_ROWS = 500;
const SAMPLE_CELLS = 1_000_000;

const NO_TABLE =
  'No readings were found. The file needs rows with a date, such as 2024-01-31 or 31/01/2024, and a number beside it.';

/**
 * Every table of readings in a file, with its dates running down, whichever way they run in the file. A table has its
 * `index`, `sheet`, `name`, `titles` (the texts above its header), `headerRows`, `columns` (each with its `cells` in the
 * `sample`), and `batches()` of all its rows. `settings[index].headerRows` are lines that the user chose as the header.
 */
export async function tablesOf(file, { settings = [], wanted } = {}) {
  const found = [];
  for (const sheet of await sheetsOf(file)) found.push(...(await blocksOf(sheet)).map((block) => ({ sheet, block })));
  const tables = [];
  for (const { sheet, block } of found) {
    const previous = tables.at(-1)?.sheet === sheet ? tables.at(-1) : undefined;
    const options = {
      chosenLines: settings[tables.length]?.headerRows,
      wanted,
      previous,
      sampleCells: SAMPLE_CELLS / found.length,
    };
    const table = await (block.dates ? turnedTable(sheet, block) : uprightTable(sheet, block, options));
    if (!table) continue;
    for (const column of table.columns)
      column.cells = table.sample.map(({ cells }) => cells[column.index]).filter(isFilled);
    if (!holdsDates(table, sheet)) continue;
    const isStacked = found.filter((other) => other.sheet === sheet).length > 1;
    const name = (isStacked ? (table.titles.at(-1) ?? `Table at line ${block.from}`) : sheet.name) ?? '';
    tables.push({ ...table, index: tables.length, sheet, name: tidied(name), own: ownColumns(table) });
  }
  if (tables.length === 0) throw new FileProblem(NO_TABLE);
  return tables;
}

/** 45293 may be a spreadsheet's date or a logger's digits. It takes a format, a header, or a first column in order. */
function holdsDates({ columns, timeIndex, isTurned }, sheet) {
  const { cells } = columns[timeIndex];
  const isNamed = !isTurned && columns.some((column) => namesTime(column.name) && splitTime(column.cells[0]));
  const isInOrder = !isTurned && timeIndex === 0 && cells.every((cell, at) => !(Number(cell) < Number(cells[at - 1])));
  return sheet.hasDates || isNamed || isInOrder || cells.some((cell) => splitTime(cell) && !splitTime(cell).isNumeric);
}

const titleOf = ({ cells }) => [...new Set(cells.filter(isFilled))].join(' ').slice(0, 300);

async function firstRows(batches, mostRows, mostCells = Infinity) {
  const rows = [];
  let cellCount = 0;
  for await (const batch of batches) {
    for (const row of batch) if (rows.push(row) >= mostRows || (cellCount += row.cells.length) > mostCells) return rows;
  }
  return rows;
}

async function uprightTable(sheet, { from, to, above, timeIndex }, { chosenLines, wanted, previous, sampleCells }) {
  const sample = await firstRows(sheet.batches(from, to), SAMPLE_ROWS, sampleCells);
  const widthOf = (rows) => Math.min(MOST_COLUMNS, Math.max(...rows.map(({ cells }) => cells.length)));
  const headed = widthOf(above);
  // A note with an unquoted comma runs on past the last heading, and is no column that lacks a name.
  const isColumn = (index) =>
    sample.some(({ cells }) => (index < headed ? isFilled(cells[index]) : isNumber(cells[index])));
  const filled = [...Array(widthOf(sample)).keys()].filter(isColumn);

  const candidates = [...(previous?.headerRows ?? []), ...above];
  const own = chosenLines
    ? candidates.filter(({ line }) => chosenLines.includes(line))
    : findHeader(above, { timeIndex, filled }, wanted);
  // Under one header, a line with only a gauge's name can start each table.
  const inherits = previous && !own.some((row) => above.includes(row)) && chosenLines?.length !== 0;
  const headerRows = inherits ? previous.headerRows : own;
  // R writes no heading over its column of row numbers.
  for (const { cells } of own)
    if (cells.length === widthOf(sample) - 1 && namesTime(cells[timeIndex - 1] ?? '') && !namesTime(cells[timeIndex]))
      cells.unshift('');
  const lastHeaderLine = (!inherits && own.at(-1)?.line) || Infinity;
  // A first row with a date and no value lies above the block, and is still a row of the table.
  const start = above.find(({ line, cells }) => line > lastHeaderLine && splitTime(cells[timeIndex]))?.line ?? from;
  const below = above.filter(({ line }) => line > lastHeaderLine && line < start);
  const unitRows = inherits ? previous.unitRows : below.filter(({ cells }) => cells.some(isUnitCell));
  const titleRows = above.filter((row) => row.line < start && !own.includes(row) && !unitRows.includes(row));
  return {
    above,
    titles: titleRows.map(titleOf),
    headerRows,
    unitRows,
    columns: namedColumns(headerRows, unitRows, widthOf([...headerRows, ...sample])),
    timeIndex,
    sample,
    batches: () => sheet.batches(start, to),
  };
}

/** A table with a row per gauge and its dates across the top. Each of its columns keeps the `line` that it was. */
async function turnedTable(sheet, { from, to, above, dates, start }) {
  const all = await firstRows(sheet.batches(from + 1, to), MOST_COLUMNS, SAMPLE_CELLS);
  if (sheet.isCutOff || (await firstRows(sheet.batches((all.at(-1)?.line ?? from) + 1, to), 1)).length > 0) {
    throw new FileProblem(
      `With its dates across the top, a table can have up to ${MOST_COLUMNS} rows and columns. Split it.`,
    );
  }
  const rows = all.filter(({ cells }) => dates.some((index) => isFilled(cells[index])));
  if (!rows.some(({ cells }) => dates.some((index) => isNumber(cells[index])))) return null;
  const turned = (index, top) => ({ line: start.line, cells: [top, ...rows.map(({ cells }) => cells[index] ?? '')] });
  const labels = [...Array(dates[0]).keys()].map((index) => turned(index, 'Date'));
  const isUnits = ({ cells }) =>
    cells
      .slice(1)
      .filter(isFilled)
      .every((cell) => isUnitCell(cell));
  const variety = ({ cells }) => new Set(cells.filter((cell) => isFilled(cell) && !isNumber(cell))).size;
  const names = labels.filter((row) => !isUnits(row));
  const best = names.toSorted((a, b) => variety(b) - variety(a)).slice(0, 1);
  const headerRows = best.every(({ cells }) => new Set(cells).size === cells.length) ? best : names;
  const sample = dates.map((index) => turned(index, start.cells[index]));
  const columns = namedColumns(headerRows, labels.filter(isUnits), rows.length + 1);
  return {
    above: headerRows,
    titles: above.map(titleOf),
    headerRows,
    unitRows: [],
    columns: columns.map((column) => ({ ...column, line: rows[column.index - 1]?.line })),
    timeIndex: 0,
    sample,
    isTurned: true,
    batches: () => [sample],
  };
}
