import { groupBy } from '../../domain/collections.js';
import { isNumber, readNumber } from './cellNumbers.js';
import { splitTime, wallTimeOf } from './cellTimes.js';
import { folded, namesComment, namesGauge } from './headings.js';
import { isFilled } from './rowKinds.js';

const MOST_TIMES = 2000;
const MOST_CELLS = 500_000;
const MOST_SERIES_COLUMNS = 3;

/**
 * The columns that say which gauge a row belongs to, among those whose role is `open`. Mixing two gauges is the worst that
 * an import can do, so the rows themselves are asked, whatever the header says. A column names gauges if it
 *
 * - tells apart rows that have one time (15 Jan TT1 2.0 / 15 Jan TT2 5.0),
 * - or makes smooth series out of values that jump from row to row (10:01 TT1 2.0 / 10:05 TT2 5.0),
 * - or changes exactly where the dates start again.
 */
export async function findSeriesColumns(table, open, { time, clock, labels }) {
  const values = table.columns.filter(({ role }) => ['value', 'humidity'].includes(role));
  const candidates = open.filter(
    (column) =>
      ['none', 'value', 'comment'].includes(column.role) &&
      !namesComment(column.heading) &&
      !column.unit &&
      values.some((other) => other !== column && other.cells.length > 0) &&
      column.cells.length > 0 &&
      column.cells.every((cell) => (isNumber(cell) ? /^\w+$/.test(cell) : !splitTime(cell))),
  );
  if (!time || candidates.length === 0) return [];

  const known = new Set(labels.map(folded));
  const isText = ({ cells }) => !cells.every(isNumber);
  const named = candidates.filter(
    (column) => namesGauge(column.heading) || (isText(column) && column.cells.some((cell) => known.has(folded(cell)))),
  );
  const { sharingTimes, restarting } = await scan(table, candidates, { time, clock });
  // Whole numbers in the last measured column are the measurement.
  const separating = separatorsOf(
    sharingTimes,
    candidates.filter((column) => column !== values.at(-1)),
    named.slice(0, 1),
  );
  if (separating.length > 0) return separating.sort((a, b) => a.index - b.index);
  return candidates.filter((column) => restarting.has(column) || smooths(table, column, values)).slice(0, 1);
}

/** Whether a column names a gauge on its first row only. */
export const namesOnce = ({ sample }, { index, cells }) =>
  cells.length <= sample.length / 2 && isFilled(sample[0].cells[index]);

/** The rows at each of the table's first times, and the columns that change wherever time turns round. */
async function scan(table, candidates, { time, clock }) {
  const byTime = new Map();
  const changes = new Map(candidates.map((column) => [column, { all: 0, rising: 0, falling: 0 }]));
  const steps = { rising: 0, falling: 0 };
  let [cellCount, date, previous] = [0, '', null];
  const carried = candidates.filter((column) => namesOnce(table, column));
  for await (const rows of table.batches()) {
    for (const { cells } of rows) {
      for (const { index } of carried) cells[index] ||= previous?.cells[index];
      if (isFilled(cells[time.index])) date = cells[time.index];
      const parts = date === previous?.date ? previous.parts : splitTime(date);
      if (!parts) continue;
      const key = clock ? `${date} ${cells[clock.index]}` : date;
      if (!byTime.has(key) && byTime.size < MOST_TIMES && cellCount < MOST_CELLS / 4) byTime.set(key, []);
      if (byTime.has(key) && (cellCount += cells.length) < MOST_CELLS) byTime.get(key).push(cells);

      const step = previous && stepBetween(previous.parts, parts);
      if (step) steps[step]++;
      for (const [{ index }, count] of changes) {
        if (!previous || cells[index] === previous.cells[index]) continue;
        count.all++;
        if (step) count[step]++;
      }
      previous = { cells, date, parts };
    }
  }
  const turn = steps.rising >= steps.falling ? 'falling' : 'rising';
  const restarting = candidates.filter((column) => changes.get(column)[turn] > changes.get(column).all / 2);
  return { sharingTimes: [...byTime.values()], restarting: new Set(restarting) };
}

function stepBetween(earlier, later) {
  const orders = 'any' in later.day ? ['dmy'] : ['dmy', 'mdy'];
  const gaps = orders
    .map((order) => wallTimeOf(later, order) - wallTimeOf(earlier, order))
    .filter((gap) => !Number.isNaN(gap));
  if (gaps.length === 0) return null;
  return gaps.every((gap) => gap > 0) ? 'rising' : gaps.every((gap) => gap < 0) ? 'falling' : null;
}

/** Adds, one at a time, the column that splits most of the groups. A reading taken twice on one day splits too few. */
function separatorsOf(groups, candidates, chosen) {
  const rowCount = groups.reduce((sum, rows) => sum + rows.length, 0);
  const partsBy = (columns) =>
    groups.reduce(
      (sum, rows) => sum + new Set(rows.map((cells) => columns.map(({ index }) => cells[index]).join('\n'))).size,
      0,
    );
  const repeats = ({ index }) =>
    new Set(groups.flat().map((cells) => cells[index])).size < rowCount || groups.length === 1;
  const usable = candidates.filter(repeats);
  while (chosen.length < MOST_SERIES_COLUMNS && partsBy(chosen) < rowCount) {
    const gains = usable.map((column) => partsBy([...chosen, column]) - partsBy(chosen));
    if (!(Math.max(...gains) >= rowCount / 8)) break;
    chosen.push(usable[gains.indexOf(Math.max(...gains))]);
  }
  return chosen;
}

function smooths({ sample }, column, values) {
  const value = values.find((other) => other !== column && other.cells.length > 0);
  const numbersOf = (rows) => rows.map(({ cells }) => readNumber(cells[value.index]).number).filter(Number.isFinite);
  const jumpsOf = (rows) =>
    numbersOf(rows).flatMap((number, at, all) => (at > 0 ? [Math.abs(number - all[at - 1])] : []));
  const mean = (numbers) => numbers.reduce((sum, number) => sum + number, 0) / numbers.length;
  const groups = [...groupBy(sample, ({ cells }) => cells[column.index]).values()];
  const changes = sample.filter(
    ({ cells }, at) => at > 0 && cells[column.index] !== sample[at - 1].cells[column.index],
  );
  const takesTurns = groups.length <= sample.length / 2 && changes.length > sample.length / 2;
  return takesTurns && column.role === 'none' && mean(groups.flatMap(jumpsOf)) < mean(jumpsOf(sample)) / 3;
}
