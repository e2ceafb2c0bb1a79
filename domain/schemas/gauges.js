import { z } from 'zod';
import { figuresOf, NO_CALIBRATION } from '../calibration.js';
import { impliedByGaugeEdit, restatedValue } from '../gaugeEdits.js';
import { DEFAULT_ALPHA_PER_C, DEFAULT_REF_TEMP_C, GAUGE_KINDS, GAUGE_TYPES, UNIT_SYMBOLS } from '../gauges.js';
import { MAX_COMMENT_LENGTH } from '../limits.js';
import { isDerived } from '../points.js';
import { CLOCK_TOLERANCE, toMs } from '../time.js';
import { outOfRange } from './fieldError.js';
import * as field from './fields.js';
import { axis } from './points.js';
import { verdictChoice } from './reports.js';

const { id, number, numberBetween, oneOf, requiredText, text, time, writable } = field;
const origin = oneOf(['typed', 'sensor', 'weather']);
const gaugeValue = numberBetween(-100, 100);
export const LARGEST_FIGURE = 1e9;
const figure = numberBetween(-LARGEST_FIGURE, LARGEST_FIGURE);

const replacement = z.object({
  at: time,
  closingId: id.nullish(),
  openingId: id.nullish(),
  closing: gaugeValue.nullish(),
  opening: gaugeValue.nullish(),
  before: z.object({ zero: figure, factor: field.scale }).optional(),
  converted: field.flag.optional(),
});

/** The error for a value that this gauge cannot show, or null. */
export function valueError(gauge, value) {
  if (isDerived(gauge)) return 'This gauge is worked out from its point’s studs, and takes no readings of its own';
  const { min, max, unit } = GAUGE_TYPES[gauge.type];
  return value >= min && value <= max ? null : outOfRange(min, max, unit);
}

export const takenAtError = (takenAt, now) =>
  toMs(takenAt) > now + CLOCK_TOLERANCE ? 'Cannot be in the future' : null;

function recomputedRangeError(current, edited) {
  const value = restatedValue(current, edited, current.latest);
  if (value === current.latest.value || !valueError(edited, value)) return null;
  return `This would make the latest reading ${value} ${UNIT_SYMBOLS[edited.unit]}, which is out of range`;
}

export const GAUGE_SCHEMA = {
  ...writable(
    {
      siteId: id,
      type: oneOf(Object.keys(GAUGE_TYPES)),
      kind: oneOf(Object.keys(GAUGE_KINDS)),
      model: requiredText(80),
      label: requiredText(120),
      unit: oneOf(Object.keys(UNIT_SYMBOLS)),
    },
    {
      zoneId: id.nullable(),
      pointId: id.nullable(),
      axis: axis.nullable(),
      baseLengthMm: number.positive('Must be more than 0').max(1_000_000, 'At most 1,000 m').nullable(),
      alphaPerC: numberBetween(-0.001, 0.001, 'per °C').nullable(),
      refTempC: field.temperature.nullable(),
      indoor: field.flag.nullable(),
      verdictChoice: verdictChoice.nullable(),
      baseline: z.object({ value: gaugeValue, takenAt: time, readingId: id.optional() }).nullable(),
      replacements: z.array(replacement).max(1000).nullable(),
      zero: figure.nullable(),
      factor: field.scale.nullable(),
      resolution: number.positive('Must be more than 0').max(10, 'At most 10').nullable(),
      lat: field.latitude.nullable(),
      lng: field.longitude.nullable(),
      pin: z.object({ planId: id, x: numberBetween(0, 1), y: numberBetween(0, 1) }).nullable(),
      directions: text(300).nullable(),
      // Its place in the walk round its site, lowest first.
      order: figure.nullable(),
      status: oneOf(['active', 'archived']),
    },
    {
      alphaPerC: DEFAULT_ALPHA_PER_C,
      refTempC: DEFAULT_REF_TEMP_C,
      indoor: false,
      replacements: [],
      status: 'active',
      ...NO_CALIBRATION,
    },
  ),
  implied: impliedByGaugeEdit,
  check(fields, { current }) {
    const { type, unit } = { ...current, ...fields };
    const { name, unit: expected } = GAUGE_TYPES[type];
    const hasReadings = current?.readingCount > 0 || current?.pendingCount > 0;
    return {
      unit: unit !== expected && `${name}s read in ${expected}`,
      type: hasReadings && unit !== current.unit && 'A gauge with readings cannot change what it measures',
      axis:
        current &&
        'axis' in fields &&
        isDerived(fields) !== isDerived(current) &&
        'A gauge that is read cannot become one that is worked out, nor the reverse',
      zero: current?.latest && recomputedRangeError(current, { ...current, ...fields }),
    };
  },
};

export const READING_SCHEMA = {
  ...writable(
    { gaugeId: id },
    {
      value: number,
      asRead: figure.nullable(),
      // What the gauge measured when the value was entered. It is checked, and not stored.
      unit: oneOf(Object.keys(UNIT_SYMBOLS)),
      takenAt: time,
      tempC: field.temperature.nullable(),
      tempOrigin: origin.nullable(),
      humidityPct: field.humidity.nullable(),
      humidityOrigin: origin.nullable(),
      comment: text(MAX_COMMENT_LENGTH).nullable(),
      source: oneOf(['manual', 'camera']),
      confidence: numberBetween(0, 1).nullable(),
      approval: oneOf(['approved', 'pending', 'rejected']),
      commentShared: field.flag.nullable(),
      visitId: id.nullable(),
    },
    { source: 'manual', approval: 'approved' },
  ),
  // A value written alone is no longer what the stored figure gives.
  implied: (current, fields) => ('value' in fields ? { asRead: fields.asRead ?? null } : {}),
  check(fields, { current, gauge, now }) {
    const { value, asRead, unit, takenAt } = fields;
    if (!current && value === undefined && asRead == null) return { value: 'Required' };
    if (gauge && unit && unit !== gauge.unit) return { unit: unitChangedError(gauge) };
    const written = gauge && figuresWritten(gauge, fields, current);
    return {
      [value === undefined && asRead != null ? 'asRead' : 'value']: written && valueError(gauge, written.value),
      takenAt: takenAt && takenAtError(takenAt, now),
    };
  },
};

export const unitChangedError = ({ label, type }) =>
  `${label} has been made a ${GAUGE_TYPES[type].name.toLowerCase()} since this was entered, so it is in the wrong unit`;

/** The `{value, asRead}` that writing these fields gives a reading, or null if they leave both as they are. */
export function figuresWritten(gauge, { value, asRead, takenAt }, current) {
  const [id, time] = [current?.id, takenAt ?? current?.takenAt];
  if (value !== undefined || asRead != null) return figuresOf(gauge, { id, takenAt: time, value, asRead });
  // Another date may mean another instrument.
  const isRedated = takenAt && current && gauge.replacements?.some(({ before }) => before);
  return isRedated ? figuresOf(gauge, { id, takenAt: time, asRead: current.asRead ?? current.value }) : null;
}
