import { calibrate, calibrationOf, isCalibrated } from '../../domain/calibration.js';
import { latinFigures, parseDecimal, tidy } from '../../domain/numbers.js';
import { valueError } from '../../domain/schemas/gauges.js';
import { batteryLevelErrors, settingsSchema } from '../../domain/schemas/sensors.js';
import { batteryUnitOf, proposeValueField, scaleToGauge } from '../../domain/sensorFields.js';

// The values of the forms that link a sensor and change its settings. One form may serve several gauges, so a gauge's
// own values are under names such as `offset <its id>`.

export const keyFor = (name, { id }) => `${name} ${id}`;

export const withKeysFor = (record, values) =>
  Object.fromEntries(Object.entries(values).map(([name, value]) => [keyFor(name, record), value]));

/** Whole minutes have no decimals, so "1,440", "1.440" and "1 440" all mean 1440. */
function minutesOf(typed) {
  const text = latinFigures(String(typed ?? '')).trim();
  return parseDecimal(/^\d{1,3}([,.'\s]\d{3})+$/.test(text) ? text.replace(/\D/g, '') : text);
}

export const intervalsOf = (values) => ({
  measureIntervalMin: minutesOf(values.measureIntervalMin),
  transmitIntervalMin: minutesOf(values.transmitIntervalMin),
});

export const fieldAt = (fields, path) => fields.find((field) => field.path === path);

/** The voltage that a battery field shows, or null if it is in per cent. */
export function voltsOf(field) {
  const unit = field && batteryUnitOf(field);
  return { V: field?.value, mV: field?.value / 1000 }[unit] ?? null;
}

/** Whether a field is in a unit, such as % of travel, that only its owner can turn into the gauge's. */
export const needsScale = (field, gauge) => Boolean(field?.unit) && !scaleToGauge(field, gauge.unit);

/** What a gauge's fields start as when it is to read `field`. A scale that must be given is left blank. */
export function channelValues(gauge, field) {
  const { zero, factor } = calibrationOf(gauge);
  const scale = needsScale(field, gauge) && !isCalibrated(gauge) ? null : factor;
  return withKeysFor(gauge, { valueField: field?.path ?? null, offset: zero, scale });
}

export const proposedChannel = (gauge, fields) =>
  channelValues(gauge, fieldAt(fields, proposeValueField(fields, gauge)));

/** What the field's present figure would give: `{figure, value, error}`. Null while that cannot be told. */
export function previewOf(values, gauge, fields) {
  const [path, zero, factor] = ['valueField', 'offset', 'scale'].map((name) => values[keyFor(name, gauge)]);
  const field = fieldAt(fields, path);
  if (!field || !Number.isFinite(zero) || !Number.isFinite(factor)) return null;
  const figure = tidy(field.value * (scaleToGauge(field, gauge.unit) ?? 1));
  const value = calibrate({ zero, factor }, figure);
  return { figure, value, error: valueError(gauge, value) };
}

/** One gauge's settings as `{fields}`, or `{errors}` under the form's names. */
export function checkSettings(values, gauge) {
  const own = Object.fromEntries(['valueField', 'offset', 'scale'].map((name) => [name, values[keyFor(name, gauge)]]));
  const { data, error } = settingsSchema.safeParse({ ...values, ...own });
  const named = ({ path: [name], message }) => [name in own ? keyFor(name, gauge) : name, message];
  const errors = error ? Object.fromEntries(error.issues.map(named)) : batteryLevelErrors(data);
  return errors ? { errors } : { fields: data };
}
