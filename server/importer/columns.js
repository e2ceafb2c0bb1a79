import { folded, isUnitCell, namesTime, unitOf } from './headings.js';
import { FileProblem, quoted, quotedList } from './problem.js';
import { isFilled, isWord, MOST_COLUMNS } from './rowKinds.js';

const LONGEST_NAME = 120;

export const tidied = (cell = '') =>
  String(cell)
    .slice(0, LONGEST_NAME)
    .toWellFormed()
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

const headingsOf = (cells) => cells.filter((cell) => isWord(cell) && !isUnitCell(cell));

/**
 * The rows that name the columns, from among the titles, calibration notes and unit rows `above` a table. There are two
 * where one alone leaves columns nameless or alike:
 *
 *            North crack          South crack
 *     Date   Width    Temp        Width    Temp
 *
 * `wanted` are names that the header is known to hold.
 */
export function findHeader(above, { timeIndex, filled }, wanted = []) {
  const scores = above.map(({ cells }) => headerScore(cells, { timeIndex, filled }, wanted));
  const best = scores.lastIndexOf(Math.max(2, ...scores));
  if (best < 0) return [];
  const names = filled
    .map((index) => tidied(above[best].cells[index]))
    .filter((name, at) => name || filled[at] > timeIndex);
  const isUnclear = names.includes('') || new Set(names).size < names.length;
  const helps = (row) => row && headingsOf(row.cells.slice(timeIndex + 1)).some((cell) => cell !== row.cells[0]);
  const partner =
    isUnclear &&
    [above[best + 1], above[best - 1]].find((row) => helps(row) && Math.abs(row.line - above[best].line) === 1);
  return above.filter((row) => row === above[best] || row === partner);
}

function headerScore(cells, { timeIndex, filled }, wanted) {
  const words = new Set(headingsOf(filled.map((index) => cells[index])));
  const names = new Set(cells.map(folded));
  const holdsWanted = wanted.length > 0 && wanted.every((name) => names.has(folded(name)));
  const covered = filled.filter((index) => isFilled(cells[index])).length;
  const namesTheTime =
    covered > Math.max(1, filled.length / 3) && namesTime(cells[timeIndex] ?? '') && new Set(cells).size > 1;
  // `Time, 1, 2` is the header only if no row gives those columns names.
  const timeBonus = words.size > 1 ? MOST_COLUMNS : 1;
  return words.size + (namesTheTime ? timeBonus : 0) + (holdsWanted ? 3 * MOST_COLUMNS : 0);
}

export const columnLetters = (index) =>
  (index >= 26 ? columnLetters(Math.floor(index / 26) - 1) : '') + String.fromCharCode(65 + (index % 26));

/** Each column as `{index, name, heading, group, unit}`. `group` is the upper of two header rows, and `name` is unique. */
export function namedColumns(headerRows, unitRows, width) {
  const taken = new Set();
  let group = '';
  let before = '';
  return Array.from({ length: width }, (unused, index) => {
    const texts = headerRows.map(({ cells }) => tidied(cells[index]));
    const heading = texts.at(-1) ?? '';
    // A group's name stands over its first column only, unless its cells are merged.
    const over = texts.slice(0, -1).filter(Boolean).join(' ');
    const repeats = headerRows.at(-1)?.cells.filter((cell) => tidied(cell) === heading).length > 1;
    group = over || (repeats ? group : '');
    const full = [...new Set([group, heading])].filter(Boolean).join(' ');
    const below = unitRows.map(({ cells }) => tidied(cells[index]));
    const unit =
      unitOf(heading, isUnitCell(heading) && heading.length > 1 ? [...below, heading] : below) ?? unitOf(group);
    // Loggers leave the temperature beside each channel unnamed.
    let name = full || (before && unit ? `${before} (${unit})` : `Column ${columnLetters(index)}`);
    if (taken.has(name)) name = `${name} (column ${columnLetters(index)})`;
    taken.add(name);
    before = full;
    return { index, name, heading, group: group === heading ? '' : group, unit };
  });
}

/** The column with this header text. Case, accents and spacing count only between columns that are otherwise alike. */
export const columnNamed = ({ columns }, name) =>
  columns.find((column) => column.name === name) ??
  columns.find((column) => folded(column.name) === folded(name)) ??
  columns.find((column) => folded(column.heading) === folded(tidied(name)));

export function requireColumn(table, field, name) {
  const column = columnNamed(table, name);
  if (column) return column;
  const names = quotedList(table.columns.map((one) => one.name));
  throw new FileProblem(`There is no column ${quoted(name)}. The file has ${names}.`, field);
}
