import { randomUUID } from 'node:crypto';
import { groupBy } from '../../domain/collections.js';
import { newGaugeFields } from '../../domain/schemas/imports.js';
import { namesHousekeeping, namesMeasurement } from './headings.js';
import { bestSeriesFor } from './oneGauge.js';
import { createSettingsFinder } from './ownExport.js';
import { readTable } from './readTable.js';
import { keyText } from './series.js';
import { isDerived, looksLikeDigits } from './seriesFields.js';
import { labelKey, possibleLabels } from './seriesNames.js';

// Which gauge each series of a file is proposed for.

/** What earlier files of this shape did with the series, newest first. */
export const earlierSeries = ({ table, key, value }) =>
  table.remembered
    .flatMap(({ series }) => series)
    .filter((old) => old.valueColumn === value.name && keyText(old.key) === keyText(key));

export function typeOf({ quantity, names, value }) {
  if (/extens/i.test([...names, value.name].join())) return 'extenso';
  return { deg: 'tilt', pctRH: 'hygro' }[quantity] ?? 'crack';
}

export function onlyInto(gauge, found) {
  const again = found.filter((one) => earlierSeries(one).some(({ gaugeId }) => gaugeId === gauge.id));
  const { best, isClear } = again.length === 1 ? { best: again[0], isClear: true } : bestSeriesFor(gauge, found);
  return (series) => (isClear && series === best ? { gauge, gaugeId: gauge.id } : {});
}

/** Returns the function from a series to where it goes: where it went before, the gauge of its label, or a new one. */
export async function destinations(found, gauges, now) {
  const byLabel = groupBy(gauges, ({ label }) => labelKey(label));
  const finders = await exportedSettings(found, now);
  const [made, taken] = [new Map(), new Set()];
  const isMeasured = (one) => ['mm', 'deg'].includes(one.quantity) && one.unit !== 'm' && !isDerived(one);
  const tablesWithMeasurements = new Set(found.filter(isMeasured).map(({ table }) => table));

  function isWorthAGauge(series) {
    const { quantity, first, names, value, table } = series;
    if (table.own) return true;
    if (['other', 'temperature'].includes(quantity) || (!quantity && looksLikeDigits(first))) return false;
    if (!quantity && names.length > 1 && names.some(namesHousekeeping)) return false;
    const isLikely =
      isMeasured(series) || quantity === 'pctRH' || (!quantity && namesMeasurement(value.name) && !isDerived(series));
    return isLikely || !tablesWithMeasurements.has(table);
  }

  return (series, label) => {
    const { table, key, quantity } = series;
    const ownId = table.own && key[0];
    const before = earlierSeries(series).find(({ name }) => name === label);
    if (before && !before.gaugeId) return {};
    // Two columns of one table are never one gauge.
    const suits = (gauge) =>
      gauge && (quantity ?? gauge.unit) === gauge.unit && !taken.has(`${table.index} ${gauge.id}`);
    const namesakes = [label, ...(ownId ? [] : possibleLabels(series))].map((text) =>
      byLabel.get(labelKey(text))?.filter(suits),
    );
    const gauge =
      gauges.find((one) => [ownId, before?.gaugeId].includes(one.id) && (before || suits(one))) ??
      namesakes.find((alike, at) => alike?.length === 1 && (at === 0 || isWorthAGauge(series)))?.[0];
    if (gauge) return taken.add(`${table.index} ${gauge.id}`) && { gauge, gaugeId: gauge.id };
    if (!isWorthAGauge(series)) return {};
    const identity = ownId || `${typeOf(series)} ${label}`;
    if (!made.has(identity) || taken.has(`${table.index} ${identity}`)) {
      made.set(identity, { id: randomUUID(), label, type: typeOf(series), ...finders.get(ownId)?.settings() });
    }
    taken.add(`${table.index} ${identity}`);
    return { gauge: made.get(identity), newGauge: made.get(identity) };
  };
}

/** For our own exports, the finder of each gauge's settings, by its id in the file. */
async function exportedSettings(found, now) {
  const finders = new Map();
  for (const [table, series] of groupBy(
    found.filter((one) => one.table.own),
    (one) => one.table,
  )) {
    for (const { key } of series) if (!finders.has(key[0])) finders.set(key[0], createSettingsFinder());
    const wanted = series.map((one) => ({
      key: one.key,
      valueColumn: one.value.name,
      tempColumn: table.columns[table.own.tempC]?.name,
      gauge: newGaugeFields({ type: typeOf(one) }),
    }));
    const take = ({ key }, line, reading) => finders.get(key[0]).add(reading);
    await readTable(table, wanted, { mapping: { tables: [] }, now }, { take, skip() {} });
  }
  return finders;
}
