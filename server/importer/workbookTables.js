import { posix } from 'node:path';
import { MOST_COLUMNS } from './layout.js';
import { FileProblem } from './problem.js';
import { readPart, streamPart } from './workbookXml.js';

// exceljs's streaming reader depends on the order of a workbook's parts, which Excel and LibreOffice do not keep to,
// and its other reader holds the whole workbook in memory. Only cell values are needed here, so they are read directly.

const MEGABYTE = 1024 * 1024;
const smallPart = (part) => ({ part, maxBytes: 8 * MEGABYTE });

/** The visible sheets of an xlsx file. Dates stay serial numbers, and a formula gives its last result. */
export async function workbookTables(path) {
  const parts = new Map();
  await readPart(path, smallPart('xl/_rels/workbook.xml.rels'), {
    open(tag, { Id, Type, Target }) {
      if (tag !== 'Relationship') return;
      const part = posix.resolve('/xl', Target).slice(1);
      parts.set(Type.endsWith('/sharedStrings') ? 'strings' : Id, part);
    },
  });

  const sheets = [];
  let date1904 = false;
  await readPart(path, smallPart('xl/workbook.xml'), {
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

  const strings = await sharedStrings(path, parts.get('strings'));
  return sheets.map(({ name, part }) => ({ name, date1904, batches: () => rowsOf(path, part, strings) }));
}

const unescaped = (text) =>
  text.replace(/_x([\dA-F]{4})_/g, (all, hex) => String.fromCharCode(parseInt(hex, 16))).trim();

async function sharedStrings(path, part) {
  const strings = [];
  let runs = '';
  let isPhonetic = false;
  await readPart(
    path,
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

async function* rowsOf(path, part, strings) {
  const rows = [];
  let row = { line: 0 };
  let cell;
  const chunks = streamPart(
    path,
    { part, maxBytes: 2048 * MEGABYTE },
    {
      open(tag, { r, t }) {
        if (tag === 'c') cell = { column: r ? columnIndex(r) : (cell?.column ?? -1) + 1, type: t ?? 'n', text: '' };
        else if (tag === 'row') [row, cell] = [{ line: r ? Number(r) : row.line + 1, cells: [] }, null];
      },
      close(tag, text) {
        if (cell && (tag === 'v' || tag === 't')) cell.text += text;
        else if (tag === 'c' && cell.text !== '') place(row.cells, cell, strings);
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

function place(cells, { column, type, text }, strings) {
  if (column >= MOST_COLUMNS) return;
  while (cells.length < column) cells.push('');
  if (type === 's') cells[column] = strings[text] ?? '';
  else if (type === 'b') cells[column] = text === '1' ? 'TRUE' : 'FALSE';
  else cells[column] = type === 'n' && Number.isFinite(Number(text)) ? Number(text) : unescaped(text);
}
