import { open } from 'node:fs/promises';
import { FileProblem } from './problem.js';
import { textTable } from './textTable.js';
import { workbookTables } from './workbookTables.js';

const ZIP = '504b0304';
const OLD_OR_LOCKED_WORKBOOK = 'd0cf11e0';

/**
 * The tables of a file, judged by its bytes and not by its name. A table is `{name, batches(), delimiter?, date1904?}`.
 * `batches()` streams arrays of `{line, cells}` without the blank rows; a cell is a number or a trimmed text.
 */
export async function tablesOf(path) {
  const file = await open(path);
  const { buffer, bytesRead } = await file.read({ buffer: Buffer.alloc(4) }).finally(() => file.close());
  if (bytesRead === 0) throw new FileProblem('The file is empty.');
  const signature = buffer.toString('hex');
  if (signature === OLD_OR_LOCKED_WORKBOOK) {
    throw new FileProblem('This is an old .xls workbook, or one with a password. Save it as plain .xlsx or .csv.');
  }
  return signature === ZIP ? workbookTables(path) : [await textTable(path)];
}

const HEAD_ROWS = 500;

/** The first rows of a table, from which its layout is judged. */
export async function headOf(table) {
  const head = [];
  for await (const rows of table.batches()) {
    head.push(...rows.slice(0, HEAD_ROWS - head.length));
    if (head.length === HEAD_ROWS) break;
  }
  return head;
}
