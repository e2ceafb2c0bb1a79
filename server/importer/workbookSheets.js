import { posix } from 'node:path';
import { tidy } from '../../domain/numbers.js';
import { toIso } from '../../domain/time.js';
import { fractionOfDay } from './cellTimes.js';
import { isUnit } from './headings.js';
import { FileProblem } from './problem.js';
import { MOST_COLUMNS } from './rowKinds.js';
import { readPart, streamPart } from './workbookXml.js';

// exceljs's streaming reader depends on the order of a workbook's parts, which Excel and LibreOffice do not keep to,
// and its other reader holds the whole workbook in memory. Only cell values are needed here, so they are read directly.

const MEGABYTE = 1024 * 1024;
// Sheets of readings shrink up to about 30 times in a workbook. Only endless blank rows shrink much more.
const MOST_SHRINKAGE = 100;
const smallPart = (part) => ({ part, maxBytes: 8 * MEGABYTE });

/**
 * The visible sheets of an xlsx file. Dates stay serial numbers, and a formula gives its last result. A sheet's `merges`,
 * `hasDates` and `isCutOff` are known once its rows have been read.
 */
export async function workbookSheets(path, size) {
  const workbook = { path, bytesLeft: 16 * MEGABYTE + MOST_SHRINKAGE * size };
  const parts = new Map();
  await readPart(workbook, smallPart('xl/_rels/workbook.xml.rels'), {
    open(tag, { Id, Type, Target }) {
      if (tag !== 'Relationship') return;
      const part = posix.resolve('/xl', Target).slice(1);
      parts.set(/\/(sharedStrings|styles)$/.exec(Type)?.[1] ?? Id, part);
    },
  });

  const sheets = [];
  let date1904 = false;
  await readPart(workbook, smallPart('xl/workbook.xml'), {
    open(tag, attributes) {
      if (tag === 'workbookPr') date1904 ||= ['1', 'true'].includes(attributes.date1904);
      if (tag !== 'sheet' || /hidden/i.test(attributes.state ?? '')) return;
      const link = Object.keys(attributes).find((name) => name.endsWith(':id'));
      sheets.push({ name: attributes.name, part: parts.get(attributes[link]) });
    },
  });
  if (sheets.length === 0) {
    throw new FileProblem('This archive is not an .xlsx workbook. Unpack it and pick the .csv, or save it as .xlsx.');
  }

  const strings = await sharedStrings(workbook, parts.get('sharedStrings'));
  const formats = await numberFormats(workbook, parts.get('styles'));
  return sheets.map(({ name, part }) => {
    const sheet = { name, date1904, merges: [], batches: () => rowsOf(workbook, part, { strings, formats }, sheet) };
    return sheet;
  });
}

const unescaped = (text) =>
  text.replace(/_x([\dA-F]{4})_/g, (all, hex) => String.fromCharCode(parseInt(hex, 16))).trim();

async function sharedStrings(workbook, part) {
  const strings = [];
  let runs = '';
  let isPhonetic = false;
  await readPart(
    workbook,
    { part, maxBytes: 64 * MEGABYTE },
    {
      open(tag) {
        if (tag === 'si') [runs, isPhonetic] = ['', false];
        if (tag === 'rPh') isPhonetic = true;
      },
      close(tag, text) {
        if (tag === 't' && !isPhonetic) runs += text;
        if (tag === 'si') strings.push(unescaped(runs));
      },
    },
  );
  return strings;
}

const BUILT_IN_FORMATS = {
  9: '0%',
  10: '0.00%',
  14: 'm/d/y',
  15: 'd-mmm-y',
  16: 'd-mmm',
  17: 'mmm-y',
  22: 'm/d/y h:mm',
  18: 'h:mm AM/PM',
  19: 'h:mm:ss AM/PM',
  20: 'h:mm',
  21: 'h:mm:ss',
};

/** For each cell style, what a number in it means where that is not the number itself: 0.61 shown as 61%, 0.5 as 12:00. */
async function numberFormats(workbook, part) {
  const codes = new Map(Object.entries(BUILT_IN_FORMATS));
  const formats = [];
  let list;
  await readPart(
    workbook,
    { part, maxBytes: 64 * MEGABYTE },
    {
      open(tag, { numFmtId, formatCode }) {
        if (['numFmts', 'cellXfs', 'cellStyleXfs', 'dxfs'].includes(tag)) list = tag;
        if (tag === 'numFmt' && list === 'numFmts') codes.set(numFmtId, formatCode);
        if (tag === 'xf' && list === 'cellXfs') formats.push(formatOf(codes.get(numFmtId) ?? ''));
      },
    },
  );
  return formats;
}

const asDate = (serial) => serial;

function formatOf(code) {
  const symbols = code.replace(/"[^"]*"|\\.|\[[^\]]*\]/g, '');
  const unit = /0[\\ ]*"\s*([^"\d]+?)\s*"/.exec(code)?.[1];
  if (symbols.includes('%')) return (number) => `${tidy(number * 100)}%`;
  if (unit && isUnit(unit)) return (number) => `${number} ${unit}`;
  if (/[dy]/i.test(symbols)) return asDate;
  if (!/h+:m/i.test(symbols)) return null;
  return (number) => (number >= 0 && number < 1 ? toIso(fractionOfDay(number)).slice(11, 19) : number);
}

async function* rowsOf(workbook, part, lookUps, sheet) {
  const rows = [];
  let row = { line: 0 };
  let cell;
  const chunks = streamPart(
    workbook,
    { part, maxBytes: 2048 * MEGABYTE },
    {
      open(tag, { r, t, s, ref }) {
        if (tag === 'c')
          cell = { column: r ? columnIndex(r) : (cell?.column ?? -1) + 1, type: t ?? 'n', style: s, text: '' };
        else if (tag === 'row') [row, cell] = [{ line: r ? Number(r) : row.line + 1, cells: [] }, null];
        else if (tag === 'mergeCell' && ref?.includes(':')) sheet.merges.push(rangeOf(ref));
      },
      close(tag, text) {
        if (cell && (tag === 'v' || tag === 't')) cell.text += text;
        else if (tag === 'c' && cell.column >= MOST_COLUMNS) sheet.isCutOff ||= cell.text !== '';
        else if (tag === 'c' && cell.text !== '') putCell(row.cells, cell, lookUps, sheet);
        else if (tag === 'row' && row.cells.some((value) => value !== '')) rows.push(row);
      },
    },
  );
  try {
    while (!(await chunks.next()).done) yield rows.splice(0);
  } finally {
    await chunks.return();
  }
}

function columnIndex(reference) {
  let index = 0;
  for (let i = 0; reference[i] >= 'A'; i++) index = index * 26 + reference.charCodeAt(i) - 64;
  return index - 1;
}

function rangeOf(reference) {
  const [from, to] = reference.split(':');
  const lineOf = (corner) => Number(corner.replace(/\D/g, ''));
  return { top: lineOf(from), bottom: lineOf(to), left: columnIndex(from), right: columnIndex(to) };
}

function putCell(cells, { column, type, style, text }, { strings, formats }, sheet) {
  sheet.hasDates ||= formats[style] === asDate;
  while (cells.length < column) cells.push('');
  const number = type === 'n' ? Number(text) : NaN;
  if (Number.isFinite(number)) cells[column] = formats[style]?.(number) ?? number;
  else if (type === 's') cells[column] = strings[text] ?? '';
  else if (type === 'b') cells[column] = text === '1' ? 'TRUE' : 'FALSE';
  else cells[column] = unescaped(text);
}
