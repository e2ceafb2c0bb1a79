import { calibrationOf, NO_CALIBRATION } from '../../domain/calibration.js';
import { figureError, mayBecomeZero } from '../../domain/figures.js';
import { DEFAULT_ALPHA_PER_C, DEFAULT_REF_TEMP_C, GAUGE_TYPES } from '../../domain/gauges.js';
import { instrumentOf } from '../../domain/instruments.js';
import { axisLabel, derivedGaugeFields, isDerived, LAYOUTS } from '../../domain/points.js';
import { checkFields } from '../../domain/schemas/records.js';
import { refusing, typedFigures } from './readingEntry.js';
import { blankToNull } from './records.js';

// The gauge form's values, their check, and the records that a new gauge or point is saved as.

export const NEW_ZONE = 'new';

/** The choices of instrument that leave type and model to the user. */
export const CONNECTED = 'connected';
export const OTHER = 'other';

const NO_COMPENSATION = { baseLengthMm: null, alphaPerC: DEFAULT_ALPHA_PER_C, refTempC: DEFAULT_REF_TEMP_C };

/** The fields for first readings: one for a gauge, and one an axis for a point. */
export const firstFields = ({ layout }) => (layout ? LAYOUTS[layout].axes : ['firstValue']);
export const ALL_FIRST_FIELDS = [
  ...new Set([null, ...Object.keys(LAYOUTS)].flatMap((layout) => firstFields({ layout }))),
];

export const BLANK_GAUGE = {
  label: '',
  instrument: null,
  type: 'crack',
  kind: 'mechanical',
  model: '',
  serial: '',
  layout: null,
  ...Object.fromEntries(ALL_FIRST_FIELDS.map((name) => [name, null])),
  firstTempC: null,
  zoneId: null,
  zoneName: '',
  directions: null,
  indoor: false,
  lat: null,
  lng: null,
  resolution: null,
  ...NO_CALIBRATION,
  ...NO_COMPENSATION,
  baselineFigure: null,
};

export const instrumentChoiceOf = (gauge) =>
  gauge.kind === 'connected' ? CONNECTED : (instrumentOf(gauge)?.model ?? OTHER);

/** What choosing an instrument fills in, over the form's `values`. A base length that someone gave stays. */
export function valuesOfInstrument(instrument, values, isEdit) {
  const known = instrumentOf({ model: instrument });
  const kind = known?.kind ?? (instrument === CONNECTED ? 'connected' : 'mechanical');
  if (!known && isEdit) return { instrument, kind };
  const { model = '', type = 'crack', resolution = null, layout = null, baseLengthMm = null } = known ?? {};
  const isGiven =
    values.baseLengthMm !== null && (isEdit || values.baseLengthMm !== instrumentOf(values)?.baseLengthMm);
  return { instrument, kind, model, type, resolution, ...(!isEdit && { layout }), ...(!isGiven && { baseLengthMm }) };
}

function firstReadingErrors(values, gauge) {
  const names = firstFields(values);
  if (values.firstTempC === null && names.every((name) => values[name] === null)) return {};
  const errorOf = (asRead) => !mayBecomeZero(gauge, asRead) && figureError(gauge, { asRead });
  return {
    ...Object.fromEntries(names.map((name) => [name, errorOf(values[name])])),
    firstTempC: checkFields('reading', { tempC: values.firstTempC }, { current: {} }).errors?.tempC,
  };
}

/** The form fills in several records at once: the gauge or point, a new zone for it, and its first readings. */
export function checkGaugeForm(values, siteId, current) {
  const { instrument, label, layout, zoneId, zoneName, type, baselineFigure, lat, lng } = values;
  const { unit, compensated } = GAUGE_TYPES[type];
  const given = {
    ...values,
    ...(!compensated && NO_COMPENSATION),
    siteId,
    unit,
    directions: blankToNull(values.directions),
    zoneId: zoneId === NEW_ZONE ? null : zoneId,
  };
  // What a new calibration does to the history is asked when saving.
  const gauge = checkFields('gauge', given, { current: current && { ...current, latest: null } });
  const calibration = checkFields('gauge', calibrationOf(values), { current: { type, unit } }).fields;
  const zone = zoneId === NEW_ZONE && zoneName.trim() !== '' ? checkFields('zone', { siteId, name: zoneName }) : {};
  const refusal = refusing({
    lat: lat === null && lng !== null && 'Required',
    lng: lng === null && lat !== null && 'Required',
    ...gauge.errors,
    ...(!instrument && !values.model && { instrument: 'Required', model: null }),
    ...(layout && checkFields('point', { siteId, label, layout }).errors),
    ...(layout === 'three-stud' && unit !== 'mm' && { layout: 'The distances between studs are lengths' }),
    zoneName: zone.errors?.name,
    ...firstReadingErrors(values, { type, unit, ...calibration }),
    baselineFigure: hasOwnBaseline(current) && figureError(current, { ...current.baseline, asRead: baselineFigure }),
  });
  const serial = values.kind === 'connected' && !layout ? values.serial.trim() : '';
  return refusal ?? { fields: { gauge: gauge.fields, zone: zone.fields, serial, values } };
}

export const hasOwnBaseline = (gauge) => Boolean(gauge?.baseline) && !isDerived(gauge);

/** The writes that give three studs their opening and shear. They go before the studs', or the server adds its own. */
export const derivedWrites = (point, stud, idOf) =>
  LAYOUTS[point.layout].results
    .filter((axis) => isDerived({ axis }))
    .map((axis) => ({ entity: 'gauge', id: idOf(axis), fields: derivedGaugeFields(point, stud, axis) }));

/** The writes for a new gauge or point, whose id is `idOf()`. A first figure that is out of range becomes the zero. */
export function newGaugeWrites(fields, values, { idOf, stamp }) {
  const { layout, firstTempC: tempC } = values;
  const point = layout && { id: idOf(), siteId: fields.siteId, label: fields.label, layout };
  const gaugeWrites = firstFields(values).flatMap((name) => {
    const [id, asRead] = [point ? idOf(name) : idOf(), values[name]];
    const gauge = {
      ...fields,
      ...(point && { pointId: point.id, axis: name, label: axisLabel(point, name) }),
      ...((mayBecomeZero(fields, asRead) || (layout === 'three-stud' && asRead !== null)) && { zero: asRead }),
    };
    const write = { entity: 'gauge', id, fields: gauge };
    if (asRead === null) return [write];
    const reading = { ...typedFigures(gauge, { asRead }), tempC, gaugeId: id };
    return [write, { entity: 'reading', id: idOf(`${name} reading`), fields: reading, stamp }];
  });
  return point
    ? [{ entity: 'point', id: point.id, fields: point }, ...derivedWrites(point, fields, idOf), ...gaugeWrites]
    : gaugeWrites;
}
