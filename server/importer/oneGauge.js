import { fileUnit } from '../../domain/importUnits.js';
import { valueError } from '../../domain/schemas/gauges.js';
import { splitTime } from './cellTimes.js';
import { columnNamed, requireColumn } from './columns.js';
import { gridOf } from './grid.js';
import { namesHousekeeping, namesMeasurement, wordsIn } from './headings.js';
import { FileProblem, quoted, quotedList } from './problem.js';
import { assignRoles, withRole } from './roles.js';
import { columnBefore, seriesOf, statedZone } from './series.js';
import { columnsFor, isDerived, zeroFor } from './seriesFields.js';
import { labelKey, possibleLabels } from './seriesNames.js';
import { tablesOf } from './tables.js';

// Importing into one gauge: finding its series among all that a file holds.

/** Where in the file a series lies, apart from its column. It is what the option `fileGauge` names. */
const partOf = ({ table, key }) => key.join(' · ') || table.name;
const partLabel = ({ table, names }) => names.join(' · ') || table.name;

const isCalled = (series, label) => possibleLabels(series).some((text) => labelKey(text) === labelKey(label));

function scoreFor(gauge, series) {
  const { value, names, key, quantity, unit, first } = series;
  const words = wordsIn([...names, value.name].join(' '));
  const isOutOfRange = valueError(gauge, first * (fileUnit(gauge.unit, unit)?.scale ?? 1) - (gauge.zero ?? 0));
  return (
    1000 * key.includes(gauge.id) +
    100 * isCalled(series, gauge.label) +
    8 * wordsIn(gauge.label).filter((word) => words.includes(word)).length +
    (quantity === gauge.unit ? 4 : quantity ? -20 : 0) +
    2 * namesMeasurement(value.name) -
    10 * (isDerived(series) || names.some(namesHousekeeping)) -
    Boolean(isOutOfRange)
  );
}

/**
 * The series that suits a gauge best. It `isClear` unless the file has other parts (sheets, blocks or named rows) and
 * nothing says which is meant. A column can be proposed and checked by eye; a part that was merely likely cannot.
 */
export function bestSeriesFor(gauge, found) {
  const scores = found.map((series) => scoreFor(gauge, series));
  const top = found.filter((series, index) => scores[index] === Math.max(...scores));
  const [best] = top;
  const isElsewhere = (series) => series.table !== best.table || partOf(series) !== partOf(best);
  const isNamed = best && (best.key.includes(gauge.id) || isCalled(best, gauge.label));
  const couldBe = ({ quantity }) => best.quantity !== gauge.unit || (quantity ?? gauge.unit) === gauge.unit;
  return { best, isClear: Boolean(best) && !(isNamed ? top : found.filter(couldBe)).some(isElsewhere) };
}

const sheetNames = (tables) => [...new Set(tables.map(({ sheet }) => sheet.name))].filter((name) => name !== null);

function sheetProblem(tables, message) {
  const choices = sheetNames(tables).map((name) => ({ value: name, label: name }));
  return new FileProblem(`${message} Choose one of ${quotedList(sheetNames(tables))}.`, 'sheet', choices);
}

function onSheet(tables, name) {
  const chosen = tables.filter(({ sheet }) => name === undefined || (sheet.name?.trim() ?? name) === name);
  if (chosen.length === 0) throw sheetProblem(tables, `There is no sheet ${quoted(name)} with readings.`);
  return chosen;
}

/** The file's sheets and columns, and a proposal for each option of an import into this gauge. */
export async function inspectForGauge(file, gauge, options) {
  const tables = await tablesOf(file);
  const found = [];
  for (const table of onSheet(tables, options.sheet)) {
    await assignRoles(table, { labels: [gauge.label] });
    found.push(...(await seriesOf(table, [...withRole(table, 'value'), ...withRole(table, 'humidity')])));
  }
  const { best, isClear } = bestSeriesFor(gauge, found);
  const table = best?.table ?? onSheet(tables, options.sheet)[0];
  const fields = best ? columnsFor(best, gauge) : {};
  const grid = gridOf(table);
  const hasParts = found.some((other) => other.table.sheet === table.sheet && partOf(other) !== partOf(best));
  return {
    sheets: sheetNames(tables),
    columns: grid.columns.map((name, at) => ({
      name,
      scale: fileUnit(gauge.unit, columnNamed(table, name).unit)?.scale ?? null,
      examples: grid.rows
        .map(({ cells }) => cells[at])
        .filter(Boolean)
        .slice(0, 3),
    })),
    proposal: {
      ...fields,
      sheet: isClear || options.sheet || sheetNames(tables).length === 1 ? table.sheet.name : null,
      fileGauge: isClear && hasParts ? partOf(best) : undefined,
      timeColumn: columnBefore(table, 'time', best?.value ?? table.columns[0]).name,
      valueColumn: fields.valueColumn ?? null,
      tempColumn: fields.tempColumn ?? null,
      timeZone: statedZone(table) ?? null,
      offset: best && zeroFor(best, gauge, best.unit ? fileUnit(gauge.unit, best.unit)?.scale : 1),
    },
    timesHaveZone: grid.timesHaveZone,
  };
}

const ROLE_OPTIONS = {
  commentColumn: 'comment',
  humidityColumn: 'humidity',
  tempColumn: 'temperature',
  valueColumn: 'value',
  clockColumn: 'clock',
  timeColumn: 'time',
};

function chosenRoles(table, options) {
  const given = Object.keys(ROLE_OPTIONS)
    .filter((field) => options[field])
    .reverse();
  const columns = given.map((field) => requireColumn(table, field, options[field]));
  const twice = given.find((field, at) => columns.indexOf(columns[at]) < at);
  if (twice) throw new FileProblem(`${quoted(options[twice])} cannot be the column for two things.`, twice);
  if (!columns[0].cells.some((cell) => splitTime(cell))) {
    throw new FileProblem(
      `${quoted(columns[0].name)} holds no dates: it starts with ${quoted(columns[0].cells[0] ?? '')}.`,
      'timeColumn',
    );
  }
  return Object.fromEntries(given.map((field, at) => [columns[at].name, ROLE_OPTIONS[field]]));
}

/** The file's `tables` and the `mapping` that the options stand for, or the FileProblem that asks for what is missing. */
export async function mappingForGauge(file, gauge, options) {
  const tables = await tablesOf(file, { wanted: [options.timeColumn, options.valueColumn] });
  const candidates = onSheet(tables, options.sheet);
  const fitting = candidates.filter((table) =>
    [options.timeColumn, options.valueColumn].every((name) => columnNamed(table, name)),
  );
  const found = [];
  for (const table of fitting.length > 0 ? fitting : candidates.slice(0, 1)) {
    const present = Object.entries(options).filter(
      ([field, name]) => fitting.length < 2 || !ROLE_OPTIONS[field] || (name && columnNamed(table, name)),
    );
    await assignRoles(table, { chosen: chosenRoles(table, Object.fromEntries(present)), labels: [gauge.label] });
    found.push(...(await seriesOf(table, [columnNamed(table, options.valueColumn)])));
  }
  const meant = found.length > 0 ? meantSeries(found, gauge, options) : [{ table: fitting[0], key: [] }];
  const [{ table }] = meant;
  const { humidityColumn = table.columns[table.own?.humidityPct]?.name } = options;
  const { valueColumn, tempColumn, unit, tempUnit, offset, scale, dateOrder, decimalMark } = options;
  const fields = { valueColumn, tempColumn, humidityColumn, unit, tempUnit, offset, scale, gaugeId: gauge.id };
  const choices = found.map((series) => ({ value: partOf(series), label: partLabel(series) }));
  const isOneOfSeveral = found.some((series) => !meant.includes(series) && series.table.sheet === meant[0].table.sheet);
  return {
    tables,
    mapping: {
      dateOrder,
      decimalMark,
      tables: tables.map(() => ({ timeZone: options.timeZone })),
      series: meant.map(({ table, key }) => ({ table: table.index, key, ...fields })),
    },
    fileGauge: isOneOfSeveral ? choices[found.indexOf(meant[0])] : null,
    fileGauges: isOneOfSeveral ? choices : [],
  };
}

function meantSeries(found, gauge, { fileGauge }) {
  if (found.length === 1) return found;
  const wanted = fileGauge ?? gauge.id;
  const exact = found.filter((series) => partOf(series) === wanted);
  if (exact.length > 0) return exact;
  const named = found.filter((series) => isCalled(series, fileGauge ?? gauge.label));
  // A long gauge goes on in another sheet, under the same name.
  if (new Set(named.map(partOf)).size === 1) return named;

  const tables = found.map(({ table }) => table);
  if (sheetNames(tables).length > 1) throw sheetProblem(tables, 'The workbook has several sheets with readings.');
  const choices = found.map((series) => ({ value: partOf(series), label: partLabel(series) }));
  const names = quotedList(choices.map(({ label }) => label));
  throw new FileProblem(`The file holds several gauges: ${names}. Choose the one to import.`, 'fileGauge', choices);
}
