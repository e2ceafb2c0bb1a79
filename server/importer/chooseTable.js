import { folded } from './headings.js';
import { columnNamed, findLayout } from './layout.js';
import { FileProblem, quoted, quotedList } from './problem.js';
import { headOf, tablesOf } from './tables.js';

const NO_TABLE =
  'No readings were found. The file needs rows with a date, such as 2024-01-31 or 31/01/2024, and a number beside it.';

/** The file's tables that hold readings, each with its `layout`. */
export async function tablesWithReadings(path, wanted) {
  const found = [];
  for (const table of await tablesOf(path)) {
    const layout = findLayout(await headOf(table), wanted);
    if (layout) found.push({ ...table, layout });
  }
  if (found.length === 0) throw new FileProblem(NO_TABLE);
  return found;
}

/** The sheet that was asked for, else the only one that could be meant or the one named after the gauge; else null. */
export function meantTable(tables, gauge, { sheet, valueColumn }) {
  if (sheet !== undefined && tables[0].name !== null) {
    const named = tables.find(({ name }) => name.trim() === sheet);
    if (!named) throw sheetProblem(tables, `There is no sheet ${quoted(sheet)} with readings.`);
    return named;
  }
  const fitting = tables.filter(({ layout }) => !valueColumn || columnNamed(layout, valueColumn));
  if (fitting.length <= 1) return fitting[0] ?? tables[0];
  // A name that merely starts alike may be the same gauge continued, or a namesake: then it is for the user to say.
  const alike = fitting.filter(({ name }) => folded(name.replace(/ ?\(\d+\)$/, '')) === folded(gauge.label));
  return alike.length === 1 ? alike[0] : null;
}

export function sheetProblem(tables, message) {
  const names = tables.map(({ name }) => name);
  const choices = names.map((name) => ({ value: name, label: name }));
  return new FileProblem(`${message} Choose one of ${quotedList(names)}.`, 'sheet', choices);
}

/** The rows under the header, in batches. */
export async function* dataBatches({ batches, layout }) {
  for await (const rows of batches()) {
    yield rows[0]?.line > layout.headerLine ? rows : rows.filter(({ line }) => line > layout.headerLine);
  }
}
