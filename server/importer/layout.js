import { isNumber } from './cellNumbers.js';
import { splitTime } from './cellTimes.js';
import { folded, isUnitCell, namesTime, unitOf } from './headings.js';

const LONGEST_NAME = 200;

/** Columns past this one cannot be chosen. */
export const MOST_COLUMNS = 1000;

/** The column of the time in a row that looks like a reading, with a time and a number; else −1. */
export function timeColumnOf(cells) {
  const times = cells.slice(0, MOST_COLUMNS).map((cell) => splitTime(cell));
  const written = times.findIndex((time) => time && !time.isNumeric);
  const column = written >= 0 ? written : times.findIndex(Boolean);
  return column >= 0 && cells.some((cell, index) => index !== column && isNumber(cell)) ? column : -1;
}

/**
 * Finds the table among the titles, calibration notes and unit rows of a file's first rows. Returns null if there is
 * none, or `{columns: [{index, name, unit}], timeIndex, headerLine, headerWidth, sample}`. `wanted` are names that the
 * header is known to hold.
 */
export function findLayout(head, wanted = []) {
  const timeColumns = head.map(({ cells }) => timeColumnOf(cells));
  const timeIndex = commonest(timeColumns.filter((column) => column >= 0));
  if (timeIndex === undefined) return null;
  const holdsTime = (row) => Boolean(row && splitTime(row.cells[timeIndex]));
  // A lone line such as "Started, 2024-01-01, 5" in the preamble is not yet the table.
  const start = timeColumns.findIndex((column, i) => column === timeIndex && holdsTime(head[i + 1]));
  const first = start >= 0 ? start : timeColumns.lastIndexOf(timeIndex);

  const sample = head.slice(first);
  const width = Math.min(MOST_COLUMNS, Math.max(...sample.map(({ cells }) => cells.length)));
  const above = head.slice(0, first);
  const header = above.reduce(
    (best, row) => {
      const score = headerScore(row.cells.slice(0, width), timeIndex, wanted);
      return score >= best.score ? { ...row, score } : best;
    },
    { score: 2, line: 0, cells: [] },
  );
  const unitRows = above.filter(({ line }) => header.line > 0 && line > header.line);
  const columns = namedColumns(header.cells, unitRows, Math.min(MOST_COLUMNS, Math.max(width, header.cells.length)));
  return { columns, timeIndex, headerLine: header.line, headerWidth: header.cells.length, sample };
}

function commonest(numbers) {
  const counts = new Map();
  for (const number of numbers) counts.set(number, (counts.get(number) ?? 0) + 1);
  return [...counts].sort((a, b) => b[1] - a[1])[0]?.[0];
}

function headerScore(cells, timeIndex, wanted) {
  const words = cells.filter((cell) => cell !== '' && !isNumber(cell) && !splitTime(cell) && !isUnitCell(cell));
  const names = new Set(cells.map(folded));
  const holdsWanted = wanted.length > 0 && wanted.every((name) => names.has(folded(name)));
  const namesTheTime = words.length > 1 && namesTime(cells[timeIndex] ?? '');
  return new Set(words).size + (namesTheTime ? MOST_COLUMNS : 0) + (holdsWanted ? 3 * MOST_COLUMNS : 0);
}

const letters = (index) =>
  (index >= 26 ? letters(Math.floor(index / 26) - 1) : '') + String.fromCharCode(65 + (index % 26));
const tidied = (cell = '') =>
  String(cell)
    .slice(0, LONGEST_NAME)
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

function namedColumns(headerCells, unitRows, width) {
  const taken = new Set();
  return Array.from({ length: width }, (unused, index) => {
    const heading = tidied(headerCells[index]);
    const before = tidied(headerCells[index - 1]);
    const unit = unitOf(
      heading,
      unitRows.map(({ cells }) => tidied(cells[index])),
    );
    // Loggers leave the temperature beside each channel unnamed.
    let name = heading || (before && unit ? `${before} (${unit})` : `Column ${letters(index)}`);
    if (taken.has(name)) name = `${name} (column ${letters(index)})`;
    taken.add(name);
    return { index, name, unit };
  });
}

/** The column with this header text. Case, accents and spacing count only between columns that are otherwise alike. */
export const columnNamed = ({ columns }, name) =>
  columns.find((column) => column.name === tidied(name)) ??
  columns.find((column) => folded(column.name) === folded(name));
