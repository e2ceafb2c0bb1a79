import { sheetNamer } from './names.js';
import { rowWriter, SHEET_END, sheetPart, sheetStart, workbookParts } from './workbookXml.js';

const LINES_IN_A_SHEET = 1_048_576;
export const COLUMNS_IN_A_SHEET = 16_384;

/** Hands out rows in batches of a limited size, and can tell whether any remain. */
function rowQueue(pages) {
  let waiting = [];
  return {
    async hasMore() {
      if (waiting.length === 0) waiting = (await pages.next()).value ?? [];
      return waiting.length > 0;
    },
    take: (most) => waiting.splice(0, most),
  };
}

async function* sheetText(columns, queue, lastLine, rowXml) {
  yield sheetStart(columns);
  let line = 1;
  while (line < lastLine && (await queue.hasMore())) {
    const rows = queue.take(lastLine - line);
    yield rows.map((row) => rowXml(columns, row, ++line)).join('');
  }
  yield SHEET_END;
}

/** The zip entries of a workbook with a sheet for each `{name, columns, pages}`. A full sheet continues on the next. */
export async function* workbookEntries(tables, clock, linesInASheet = LINES_IN_A_SHEET) {
  const nameSheet = sheetNamer();
  const { rowXml, offsets } = rowWriter(clock);
  const names = [];
  for (const { name, columns, pages } of tables) {
    const queue = rowQueue(pages);
    do {
      names.push(nameSheet(name));
      yield { name: sheetPart(names.length), content: sheetText(columns, queue, linesInASheet, rowXml) };
    } while (await queue.hasMore());
  }
  yield* workbookParts(names, offsets);
}
