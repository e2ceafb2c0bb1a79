import { MAX_IMPORT_SERIES } from '../../domain/limits.js';
import { isNumber, readNumber } from './cellNumbers.js';
import { splitTime } from './cellTimes.js';
import { tidied } from './columns.js';
import { quantityOf, temperatureUnit, unitOf, unitsInTitle } from './headings.js';
import { ownText } from './ownExport.js';
import { FileProblem } from './problem.js';
import { withRole } from './roles.js';
import { isFilled } from './rowKinds.js';
import { namesOnce } from './seriesColumns.js';
import { zoneIn } from './zones.js';

/**
 * Returns the function from each row, in order, to the texts that name its gauge. Where most rows name none, a name holds
 * until the next one.
 */
export function keyReader(table) {
  const columns = withRole(table, 'series');
  const carries = columns.map((column) => namesOnce(table, column));
  let key = [];
  return (cells) => (key = columns.map(({ index }, at) => tidied(cells[index]) || (carries[at] && key[at]) || ''));
}

/** What a row calls its gauge. In our own exports that is not the key, since two gauges may share a label. */
export const namesOf = (table, key, cells) => (table.own ? [ownText(table, cells[table.own.gauge])] : key);

export const keyText = (key) => key.join('\n');

/**
 * Each series of a table that holds a number, as `{table, key, value, unit, quantity, first, names}`: `value` is its column,
 * `unit` any that the file states, `first` its first number, and `names` the texts of its rows that may be a gauge's label.
 */
export async function seriesOf(table, valueColumns = withRole(table, 'value')) {
  const keyOf = keyReader(table);
  const byKey = new Map();
  const found = [];
  const isKeyed = withRole(table, 'series').length > 0;
  const times = withRole(table, 'time');
  const isTotal = (cells) => times.every(({ index }) => isFilled(cells[index]) && !splitTime(cells[index]));
  for await (const rows of table.batches()) {
    for (const { cells } of rows) {
      const key = keyOf(cells);
      const unseen = byKey.get(keyText(key)) ?? valueColumns;
      const seen = unseen.filter(({ index }) => isNumber(cells[index]));
      if (seen.length === 0 || (isKeyed && !key.some(Boolean)) || isTotal(cells)) continue;
      byKey.set(
        keyText(key),
        unseen.filter((column) => !seen.includes(column)),
      );
      found.push(...seen.map((value) => describe(table, key, value, cells)));
      if (found.length > MAX_IMPORT_SERIES) throw tooManySeries();
    }
    if (!isKeyed && found.length === valueColumns.length) break;
  }
  return isKeyed ? found : found.sort((a, b) => a.value.index - b.value.index);
}

export const tooManySeries = () => new FileProblem(`The file has over ${MAX_IMPORT_SERIES} series. Split it.`);

const titleUnits = (table) => table.titles.flatMap(unitsInTitle);

function describe(table, key, value, cells) {
  const { number: first, unit: typed } = readNumber(cells[value.index]);
  const names = namesOf(table, key, cells);
  const unit = tidied(cells[unitColumnOf(table, value)?.index]) || typed || statedUnit(table, value, names);
  return {
    table,
    key,
    value,
    unit,
    quantity: quantityOf({ name: [...names, value.name].join(' '), unit }),
    first,
    names,
  };
}

/** The unit that a series' column, its `names` or the table's title states. */
export function statedUnit(table, value, names) {
  const quantity = quantityOf({ name: [...names, value.name].join(' ') });
  const suits = (unit) =>
    !temperatureUnit(unit) && (quantity ?? quantityOf({ name: '', unit })) === quantityOf({ name: '', unit });
  return value.unit ?? names.map((name) => unitOf(name)).find(Boolean) ?? titleUnits(table).find(suits);
}

/** The column of this role that serves a value column: the nearest to its left, as tables side by side have it. */
export function columnBefore(table, role, value) {
  const columns = withRole(table, role);
  return columns.findLast(({ index }) => index < value.index) ?? columns[0];
}

export function unitColumnOf(table, value) {
  const columns = withRole(table, 'unit');
  return columns.find(({ index }) => index > value.index) ?? columns.at(-1);
}

export const statedTemperatureUnit = (table, column) =>
  temperatureUnit(column.unit) ?? titleUnits(table).map(temperatureUnit).find(Boolean);

export const statedZone = (table) =>
  [...withRole(table, 'time'), ...withRole(table, 'clock')]
    .flatMap(({ name, index }) => [name, ...table.unitRows.map(({ cells }) => tidied(cells[index]))])
    .concat(table.titles.toReversed())
    .map(zoneIn)
    .find(Boolean);
