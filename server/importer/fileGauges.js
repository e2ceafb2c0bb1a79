import { exportColumns, unguardText } from '../../domain/exportColumns.js';
import { isNumber } from './cellNumbers.js';
import { dataBatches } from './chooseTable.js';
import { folded, namesGauge } from './headings.js';
import { columnNamed } from './layout.js';
import { FileProblem, quotedList } from './problem.js';

const MOST_GAUGES = 10_000;

/** In one of our own exports, the index of each column by its key; else null. */
export function ownColumns(layout) {
  const found = Object.fromEntries(
    exportColumns([]).map(({ key, header }) => [key, columnNamed(layout, header)?.index]),
  );
  return ['takenAt', 'gauge', 'tempOrigin'].every((key) => found[key] !== undefined) ? found : null;
}

/** Our csv puts an apostrophe before text that a spreadsheet would run. */
export const ownText = (table, cell = '') => (table.delimiter ? unguardText(cell) : String(cell));

function gaugeColumns({ layout }, valueIndex) {
  const own = ownColumns(layout);
  if (own) return { key: own.gaugeId ?? own.gauge, label: own.gauge };
  const isMeasured = (index) => layout.sample.some(({ cells }) => isNumber(cells[index]) && /[.,]/.test(cells[index]));
  const column = layout.columns.find(
    ({ name, index }) => index !== valueIndex && namesGauge(name) && !isMeasured(index),
  );
  return column ? { key: column.index, label: column.index } : null;
}

/**
 * A file with a column for the gauge may hold several, which must not be mixed. Returns null if it holds one, or else
 * `{choices, chosen, otherGauge(cells)}`, which names the gauge of a row that is not the chosen one's.
 */
export async function fileGaugesOf(table, gauge, { valueIndex, fileGauge }) {
  const columns = gaugeColumns(table, valueIndex);
  if (!columns) return null;
  const keyOf = (cells) => String(cells[columns.key] ?? '');
  const labels = new Map();
  for await (const rows of dataBatches(table)) {
    for (const { cells } of rows) {
      if (labels.has(keyOf(cells)) || !isNumber(cells[valueIndex])) continue;
      if (keyOf(cells) !== '') labels.set(keyOf(cells), ownText(table, cells[columns.label]));
      if (labels.size > MOST_GAUGES) throw new FileProblem(`The file names over ${MOST_GAUGES} gauges. Split it.`);
    }
  }
  if (labels.size <= 1) return null;

  const choices = [...labels].map(([value, label]) => ({ value, label }));
  const namesakes = choices.filter(({ label }) => folded(label) === folded(fileGauge ?? gauge.label));
  const chosen = labels.has(fileGauge ?? gauge.id)
    ? (fileGauge ?? gauge.id)
    : namesakes.length === 1 && namesakes[0].value;
  if (!chosen) {
    const names = quotedList([...labels.values()]);
    throw new FileProblem(`The file holds several gauges: ${names}. Choose the one to import.`, 'fileGauge', choices);
  }
  const otherGauge = (cells) => (keyOf(cells) === chosen ? null : (labels.get(keyOf(cells)) ?? keyOf(cells)));
  return { choices, chosen, otherGauge };
}
