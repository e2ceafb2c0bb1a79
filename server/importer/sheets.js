import { randomUUID } from 'node:crypto';
import { open, readFile, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { groupBy } from '../../domain/collections.js';
import { FileProblem } from './problem.js';
import { MOST_COLUMNS } from './rowKinds.js';
import { textSheet } from './textSheet.js';
import { workbookSheets } from './workbookSheets.js';

const ZIP = '504b0304';
const OLD_OR_LOCKED_WORKBOOK = 'd0cf11e0';
const CELLS_PER_PAGE = 20_000;
const MOST_CELLS = 50_000_000;

/**
 * The sheets of a file, judged by its bytes and not by its name. A sheet is `{name, batches(from, to), delimiter?,
 * date1904?}`. `batches` streams arrays of `{line, cells}` between two lines, without the blank rows; a cell is a number
 * or a trimmed text. Understanding a sheet takes several passes, so it is parsed once, into pages in `folder`.
 */
export async function sheetsOf({ path, folder }) {
  const budget = { cells: MOST_CELLS };
  const sheets = [];
  for (const sheet of await parsedSheets(path)) {
    let batches = await paged(sheet.batches(), folder, budget);
    if (sheet.merges?.length > 0) batches = await paged(unmerged(batches(), sheet.merges), folder, budget);
    sheets.push({ ...sheet, batches });
  }
  return sheets;
}

async function parsedSheets(path) {
  const { size } = await stat(path);
  if (size === 0) throw new FileProblem('The file is empty.');
  const file = await open(path);
  const { buffer } = await file.read({ buffer: Buffer.alloc(4) }).finally(() => file.close());
  const signature = buffer.toString('hex');
  if (signature === OLD_OR_LOCKED_WORKBOOK) {
    throw new FileProblem('This is an old .xls workbook, or one with a password. Save it as plain .xlsx or .csv.');
  }
  return signature === ZIP ? workbookSheets(path, size) : [await textSheet(path)];
}

async function paged(source, folder, budget) {
  const pages = [];
  let [waiting, cellCount] = [[], 0];
  async function flush() {
    pages.push({ path: join(folder, randomUUID()), first: waiting[0].line, last: waiting.at(-1).line });
    await writeFile(pages.at(-1).path, JSON.stringify(waiting));
    if ((budget.cells -= cellCount) < 0) throw new FileProblem('The file has too many cells. Split it.');
    [waiting, cellCount] = [[], 0];
  }
  for await (const rows of source) {
    for (const row of rows) {
      waiting.push(row);
      if ((cellCount += row.cells.length) >= CELLS_PER_PAGE) await flush();
    }
  }
  if (waiting.length > 0) await flush();

  return async function* batches(from = 1, to = Infinity) {
    for (const { path, first, last } of pages) {
      if (last < from || first > to) continue;
      yield JSON.parse(await readFile(path, 'utf8')).filter(({ line }) => line >= from && line <= to);
    }
  };
}

/** Gives every cell of a merged range its value, as a reader of the sheet does. A number counts in its own column only. */
async function* unmerged(batches, merges) {
  const startingAt = groupBy(merges, ({ top }) => top);
  let open = [];
  for await (const rows of batches) {
    for (const { line, cells } of rows) {
      const starting = (startingAt.get(line) ?? []).map((range) => ({ ...range, value: cells[range.left] ?? '' }));
      open = [...open.filter(({ bottom }) => bottom >= line), ...starting].slice(-MOST_COLUMNS);
      for (const { left, right, value } of open) {
        const end = Math.min(MOST_COLUMNS, 1 + (typeof value === 'number' ? left : right));
        while (cells.length < end) cells.push('');
        cells.fill(value, left, end);
      }
    }
    yield rows;
  }
}
