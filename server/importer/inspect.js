import { fileUnit } from '../../domain/importUnits.js';
import { isNumber } from './cellNumbers.js';
import { meantTable, tablesWithReadings } from './chooseTable.js';
import { ownColumns } from './fileGauges.js';
import { folded, namesTemperature, namesTime, zoneIn } from './headings.js';
import { splitTime } from './cellTimes.js';

const EXAMPLES = 3;
const MEASUREMENT = /crack|width|disp|open|gap|fissure|riss|tilt|value|reading|raw|channel|^ch\d|humid/;
const HOUSEKEEPING = /batt|volt|record|press|signal|rssi|^id$|^no$|^index$/;

/** What the import form needs: the file's sheets and columns, and a proposal for each option. */
export async function inspectFile(path, gauge, options) {
  const tables = await tablesWithReadings(path);
  const table = meantTable(tables, gauge, options) ?? tables[0];
  const { columns, sample, timeIndex } = table.layout;
  const filled = columns
    .map((column) => ({
      ...column,
      cells: sample.map(({ cells }) => cells[column.index] ?? '').filter((cell) => cell !== ''),
    }))
    .filter(({ cells }) => cells.length > 0);
  const time =
    filled.find(({ name, cells }) => namesTime(name) && splitTime(cells[0])) ??
    filled.find(({ index }) => index === timeIndex);
  const numeric = filled.filter((column) => column !== time && column.cells.some(isNumber));
  const value = best(numeric, (column) => valueScore(column, gauge, ownColumns(table.layout)));
  const temperature = best(
    numeric.filter((column) => column !== value && namesTemperature(column)),
    (column) => temperatureScore(column, value, gauge),
  );
  const firstTime = splitTime(time.cells[0], table.date1904);
  return {
    sheets: tables.map(({ name }) => name).filter((name) => name !== null),
    columns: filled.map(({ name, unit, cells, index }) => ({
      name,
      scale: fileUnit(gauge.unit, unit)?.scale ?? null,
      examples: cells.slice(0, EXAMPLES).map((cell) => exampleOf(cell, index === time.index && table)),
    })),
    proposal: {
      sheet: table.name,
      timeColumn: time.name,
      valueColumn: value?.name ?? null,
      tempColumn: temperature?.name ?? null,
      timeZone: zoneIn(time.name) ?? null,
    },
    timesHaveZone: firstTime?.offset !== undefined,
  };
}

const best = (columns, scoreOf) =>
  columns.map((column) => ({ column, score: scoreOf(column) })).sort((a, b) => b.score - a.score)[0]?.column;

function valueScore(column, gauge, own) {
  if (own) return column.index === own.gauge + 1 ? 1 : 0;
  const name = folded(column.name);
  const words = gauge.label.split(/[^\p{L}\p{N}]+/u).map(folded);
  return (
    4 * words.filter((word) => word.length > 2 && name.includes(word)).length +
    (fileUnit(gauge.unit, column.unit) ? 2 : 0) +
    (MEASUREMENT.test(name) ? 1 : 0) -
    (namesTemperature(column) || HOUSEKEEPING.test(name) ? 20 : 0)
  );
}

/** The thermometer on the gauge's side of the wall, else the nearest one: loggers put it beside its channel. */
function temperatureScore({ name, index }, value, gauge) {
  const [inside, outside] = [/indoor|inside|int/, /outdoor|outside|ext/].map((words) => words.test(folded(name)));
  const side = gauge.indoor ? inside - outside : outside - inside;
  const isOwn = folded(name).startsWith(folded(value.name));
  const suffix = /_(\w+)$/.exec(value.name)?.[1];
  const sharesSuffix = Boolean(suffix) && name.endsWith(`_${suffix}`);
  return 1000 * (side + isOwn + sharesSuffix) - Math.abs(index - value.index);
}

/** A spreadsheet's serial date means nothing to a reader, so it is shown as the date that it stands for. */
function exampleOf(cell, timeTable) {
  const time = timeTable && splitTime(cell, timeTable.date1904);
  if (time?.midnight === undefined)
    return String(typeof cell === 'number' ? Number(cell.toPrecision(10)) : cell).slice(0, 40);
  return new Date(time.midnight + time.clock)
    .toISOString()
    .slice(0, time.clock ? 16 : 10)
    .replace('T', ' ');
}
