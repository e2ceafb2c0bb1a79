import { exportColumns } from '../../../domain/exportColumns.js';
import { sheetNamer } from './names.js';
import { rowXml, SHEET_END, sheetPart, sheetStart, workbookParts } from './workbookXml.js';

const LINES_IN_A_SHEET = 1_048_576;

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

async function* sheetText(columns, queue, lastLine) {
  yield sheetStart(columns);
  let line = 1;
  while (line < lastLine && (await queue.hasMore())) {
    const rows = queue.take(lastLine - line);
    yield rows.map((row) => rowXml(columns, row, ++line)).join('');
  }
  yield SHEET_END;
}

/** The zip entries of a workbook with a sheet per gauge. A gauge that fills its sheet continues on the next. */
export async function* workbookEntries(gauges, rows, linesInASheet = LINES_IN_A_SHEET) {
  const nameSheet = sheetNamer();
  const names = [];
  for (const gauge of gauges) {
    const queue = rowQueue(rows.pagesOf(gauge));
    do {
      names.push(nameSheet(gauge.label));
      yield { name: sheetPart(names.length), content: sheetText(exportColumns([gauge.unit]), queue, linesInASheet) };
    } while (await queue.hasMore());
  }
  yield* workbookParts(names);
}
