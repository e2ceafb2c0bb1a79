import { z } from 'zod';
import { DEFAULT_ALPHA_PER_C, DEFAULT_REF_TEMP_C, GAUGE_KINDS, GAUGE_TYPES, UNIT_SYMBOLS } from '../gauges.js';
import { MAX_COMMENT_LENGTH } from '../limits.js';
import { CLOCK_TOLERANCE, toMs } from '../time.js';
import { outOfRange } from './fieldError.js';
import * as field from './fields.js';

const { id, number, numberBetween, oneOf, requiredText, text, time, writable } = field;
const origin = oneOf(['typed', 'sensor', 'weather']);
const gaugeValue = numberBetween(-100, 100);

/** The error for a value that this gauge cannot show, or null. */
export function valueError(gauge, value) {
  const { min, max, unit } = GAUGE_TYPES[gauge.type];
  return value >= min && value <= max ? null : outOfRange(min, max, unit);
}

export const takenAtError = (takenAt, now) =>
  toMs(takenAt) > now + CLOCK_TOLERANCE ? 'Cannot be in the future' : null;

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
      baseLengthMm: number.positive('Must be more than 0').max(1_000_000, 'At most 1,000 m').nullable(),
      alphaPerC: numberBetween(-0.001, 0.001, 'per °C').nullable(),
      refTempC: field.temperature.nullable(),
      indoor: field.flag.nullable(),
      baseline: z.object({ value: gaugeValue, takenAt: time }).nullable(),
      replacements: z
        .array(z.object({ at: time, closingId: id, openingId: id, closing: gaugeValue, opening: gaugeValue }))
        .max(1000)
        .nullable(),
      lat: field.latitude.nullable(),
      lng: field.longitude.nullable(),
      pin: z.object({ planId: id, x: numberBetween(0, 1), y: numberBetween(0, 1) }).nullable(),
      status: oneOf(['active', 'archived']),
    },
    { alphaPerC: DEFAULT_ALPHA_PER_C, refTempC: DEFAULT_REF_TEMP_C, indoor: false, replacements: [], status: 'active' },
  ),
  check(fields, { current }) {
    const { type, unit } = { ...current, ...fields };
    const { name, unit: expected } = GAUGE_TYPES[type];
    const hasReadings = current?.readingCount > 0 || current?.pendingCount > 0;
    return {
      unit: unit !== expected && `${name}s read in ${expected}`,
      type: hasReadings && unit !== current.unit && 'A gauge with readings cannot change what it measures',
    };
  },
};

export const READING_SCHEMA = {
  ...writable(
    { gaugeId: id, value: number },
    {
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
    },
    { source: 'manual', approval: 'approved' },
  ),
  check: ({ value, takenAt }, { gauge, now }) => ({
    value: gauge && value !== undefined && valueError(gauge, value),
    takenAt: takenAt && takenAtError(takenAt, now),
  }),
};
