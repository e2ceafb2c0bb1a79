import { GAUGE_TYPES } from '../../domain/gauges.js';
import { FILE_UNITS, fileUnit, TEMPERATURE_UNITS } from '../../domain/importUnits.js';

// Reading and editing the mapping of an import, whose shape is in domain/schemas/imports.js.

export const replaceAt = (list, index, patch) => list.map((one, at) => (at === index ? { ...one, ...patch } : one));

/** The gauge that a series goes to, existing or new, or undefined if it is left out. */
export const destinationOf = ({ gaugeId, newGauge }, gauges) =>
  gauges.find(({ id }) => id === gaugeId) ?? newGauge ?? undefined;

export const unitsFor = ({ type }) => FILE_UNITS[GAUGE_TYPES[type].unit];

/** The unit that a series keeps when it is given to this gauge. One that the file states is never swapped for another. */
export const unitAfterMove = (gauge, series, statedUnit) =>
  fileUnit(GAUGE_TYPES[gauge.type].unit, statedUnit ?? series.unit)?.id ?? (statedUnit ? null : unitsFor(gauge)[0].id);

export function describeSeries(series, gauge) {
  if (!gauge) return 'Not imported';
  const { newGauge, unit, scale, offset, tempColumn, tempUnit } = series;
  return [
    newGauge ? `New ${GAUGE_TYPES[gauge.type].name.toLowerCase()} “${gauge.label}”` : `Into ${gauge.label}`,
    unitsFor(gauge).find(({ id }) => id === unit)?.name ??
      (scale || (gauge.factor ?? 1) !== 1 ? `Scale ${scale ?? gauge.factor}` : 'Needs a scale'),
    offset != null && `Zero at ${offset}`,
    tempColumn ? `${TEMPERATURE_UNITS[tempUnit].name} from “${tempColumn}”` : 'No temperature',
  ]
    .filter(Boolean)
    .join(' · ');
}

/** A fresh proposal in which each series that was there before keeps the gauge and the conversion that the user gave it. */
export function keepingChoices(proposal, mapping) {
  const identity = ({ table, key, valueColumn }) => JSON.stringify([table, key, valueColumn]);
  const before = new Map(mapping.series.map((series) => [identity(series), series]));
  const series = proposal.series.map((one) => {
    if (!before.has(identity(one))) return one;
    const { gaugeId, newGauge, unit, scale, offset } = before.get(identity(one));
    return { ...one, gaugeId, newGauge, unit, scale, offset };
  });
  return { ...proposal, series };
}

/** The list with one series edited. With `forAll`, the others that had its units get its new ones. */
export function withSeries(list, index, edited, forAll) {
  const follow = (other, name) => (forAll && other[name] === list[index][name] ? edited[name] : other[name]);
  return list.map((other, at) =>
    at === index ? edited : { ...other, unit: follow(other, 'unit'), tempUnit: follow(other, 'tempUnit') },
  );
}
