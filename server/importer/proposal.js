import { GAUGE_TYPES } from '../../domain/gauges.js';
import { fileUnit } from '../../domain/importUnits.js';
import { MAX_IMPORT_SERIES } from '../../domain/limits.js';
import { dateEvidence, dateOrderOf } from './dateOrder.js';
import { destinations, earlierSeries, onlyInto, typeOf } from './destinations.js';
import { gridOf } from './grid.js';
import { FileProblem } from './problem.js';
import { assignRoles } from './roles.js';
import { seriesOf, statedZone, tooManySeries } from './series.js';
import { columnsFor, looksLikeDigits, zeroFor } from './seriesFields.js';
import { labelsFor } from './seriesNames.js';
import { tablesOf } from './tables.js';

const rolesOf = ({ columns }) => Object.fromEntries(columns.map(({ name, role }) => [name, role]));

/**
 * How to import a whole file, as `{proposal, tables, series, questions}`. `proposal` is a mapping, and the rest is for
 * showing it. `mapping` holds what the user has already changed, `earlier` the site's last mappings, newest first, `target`
 * the one gauge that is wanted, if so, and `preferred` the user's zone and units.
 */
export async function proposeMapping(file, { gauges, mapping, earlier = [], target, preferred = {}, now }) {
  const settings = mapping?.tables ?? [];
  const tables = await tablesOf(file, { settings });
  const found = [];
  for (const table of tables) {
    table.remembered = rememberedFor(table, earlier);
    const chosen = settings[table.index]?.roles ?? table.remembered[0]?.roles;
    await assignRoles(table, { chosen, labels: gauges.map(({ label }) => label) });
    if (found.push(...(await seriesOf(table))) > MAX_IMPORT_SERIES) throw tooManySeries();
  }

  const labels = labelsFor(found, file.name);
  const destinationOf = target ? onlyInto(target, found) : await destinations(found, gauges, now);
  const series = found.map((one, index) => {
    const { gauge, ...destination } = destinationOf(one, labels[index]);
    const place = { table: one.table.index, key: one.key, name: labels[index] };
    return { ...place, ...readingOf(one, gauge ?? { type: typeOf(one) }, preferred), ...destination };
  });

  const last = tables.find(({ remembered }) => remembered.length > 0)?.remembered[0].mapping;
  const dates = proposeDateOrder(await dateEvidence(tables, now), [mapping?.dateOrder, undefined, last?.dateOrder]);
  return {
    proposal: {
      timeZone: mapping?.timeZone ?? last?.timeZone ?? preferred.timeZone ?? 'UTC',
      dateOrder: dates.order,
      decimalMark: mapping?.decimalMark,
      tables: tables.map((table) => ({
        headerRows: table.isTurned ? undefined : table.headerRows.map(({ line }) => line),
        roles: rolesOf(table),
        timeZone: settings[table.index]?.timeZone ?? statedZone(table),
      })),
      series,
    },
    tables: tables.map(gridOf),
    series: found.map((one) => ({ first: one.first, statedUnit: one.unit ?? null, type: typeOf(one) })),
    questions: dates.question ? { dateOrder: dates.question } : {},
  };
}

function proposeDateOrder(evidence, attempts) {
  let question;
  for (const given of evidence ? attempts : []) {
    try {
      return { order: dateOrderOf(evidence, given) };
    } catch (error) {
      if (!(error instanceof FileProblem)) throw error;
      question ??= { message: error.message, choices: error.choices };
    }
  }
  return { question };
}

/** The tables of earlier files that had these columns, or some of them, since a sheet gains one with each new gauge. */
function rememberedFor({ columns }, earlier) {
  const names = new Set(columns.map(({ name }) => name));
  return earlier.flatMap((mapping) =>
    mapping.tables.flatMap(({ roles }, index) =>
      roles && Object.keys(roles).every((name) => names.has(name))
        ? [{ mapping, roles, series: mapping.series.filter(({ table }) => table === index) }]
        : [],
    ),
  );
}

/** The columns and units of a series: as the file states them, or else as last time, or else the user's own. */
function readingOf(series, gauge, preferred) {
  const gaugeUnit = GAUGE_TYPES[gauge.type].unit;
  const before = earlierSeries(series).find(({ gaugeId }) => gaugeId && gaugeId === gauge.id);
  const stated = columnsFor(series, { ...gauge, unit: gaugeUnit });
  const own = [preferred.unit, preferred.tiltUnit, gaugeUnit, '%'].map((id) => fileUnit(gaugeUnit, id)).find(Boolean);
  const unstated = before ? before.unit : looksLikeDigits(series.first) ? undefined : own.id;
  const unit = series.unit ? stated.unit : unstated;
  const { tempColumn, humidityColumn } = before ?? stated;
  const tempUnit =
    (tempColumn === stated.tempColumn && stated.tempUnit) || before?.tempUnit || preferred.tempUnit || 'C';
  const fields = { ...stated, tempColumn, humidityColumn, unit, tempUnit };
  if (before) return { ...fields, offset: before.offset, scale: before.scale };
  return { ...fields, offset: zeroFor(series, gauge, fileUnit(gaugeUnit, unit)?.scale) };
}
