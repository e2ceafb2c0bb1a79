import { z } from 'zod';
import { DEFAULT_ALPHA_PER_C, DEFAULT_REF_TEMP_C, GAUGE_KINDS, GAUGE_TYPES, UNIT_SYMBOLS } from '../gauges.js';
import { MAX_COMMENT_LENGTH, MAX_RECIPIENTS } from '../limits.js';
import { CLOCK_TOLERANCE, toMs } from '../time.js';
import * as field from './fields.js';

const { id, number, numberBetween, oneOf, requiredText, text, time } = field;
const origin = oneOf(['typed', 'sensor', 'weather']);
const gaugeValue = numberBetween(-100, 100);

function writable(required, optional = {}, defaults = {}) {
  const edit = z.object({ ...required, ...optional }).partial();
  return { create: edit.extend(required), edit, defaults };
}

/** The fields that a client may write for each entity. Any other field is ignored. */
export const RECORD_SCHEMAS = {
  site: writable(
    { name: requiredText(80), lat: field.latitude, lng: field.longitude },
    { address: text(300).nullable() },
  ),
  zone: writable({ siteId: id, name: requiredText(80) }),
  gauge: writable(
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
      status: oneOf(['active', 'archived']),
    },
    { alphaPerC: DEFAULT_ALPHA_PER_C, refTempC: DEFAULT_REF_TEMP_C, indoor: false, replacements: [], status: 'active' },
  ),
  reading: writable(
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
    },
    { source: 'manual', approval: 'approved' },
  ),
  reply: writable({ readingId: id, text: requiredText(MAX_COMMENT_LENGTH) }),
  photo: writable({}),
  threshold: writable(
    {
      gaugeId: id,
      series: oneOf(['raw', 'compensated', 'movement', 'rate']),
      op: oneOf(['gt', 'lt', 'absGt']),
      value: numberBetween(-10_000, 10_000),
      recipients: z.array(field.email, 'Must be a list').max(MAX_RECIPIENTS, `Maximum ${MAX_RECIPIENTS} recipients`),
    },
    { enabled: field.flag.nullable(), resetMargin: numberBetween(0, 10_000).nullable() },
    { enabled: true, resetMargin: 0 },
  ),
  alert: writable({}, { acknowledgedBy: id }),
};

/** The message for a value that this gauge cannot show, or null. */
export function valueError(gauge, value) {
  const { min, max, unit } = GAUGE_TYPES[gauge.type];
  return value >= min && value <= max ? null : `Must be between ${min} and ${max} ${UNIT_SYMBOLS[unit]}`;
}

export const takenAtError = (takenAt, now) =>
  toMs(takenAt) > now + CLOCK_TOLERANCE ? 'Cannot be in the future' : null;

// Checks that need more than the field itself. Each gives a message or nothing per field.
const CONTEXT_CHECKS = {
  reading: ({ value, takenAt }, { gauge, now }) => ({
    value: gauge && value !== undefined && valueError(gauge, value),
    takenAt: takenAt && takenAtError(takenAt, now),
  }),
  threshold(fields, { current }) {
    const { op, value, resetMargin } = { ...current, ...fields };
    // Either would leave a rule that fires once and can never re-arm.
    if (op !== 'absGt') return {};
    if (value < 0) return { value: 'A limit in both directions cannot be negative' };
    return { resetMargin: resetMargin > value && 'Cannot be more than the limit' };
  },
  gauge(fields, { current }) {
    const { type, unit } = { ...current, ...fields };
    const { name, unit: expected } = GAUGE_TYPES[type];
    const hasReadings = current?.readingCount > 0 || current?.pendingCount > 0;
    return {
      unit: unit !== expected && `${name}s read in ${expected}`,
      type: hasReadings && unit !== current.unit && 'A gauge with readings cannot change what it measures',
    };
  },
};

/**
 * Checks the fields of a change, for a form and for the server alike. `context` holds `current` (the record, when
 * editing) and, for a reading, `gauge` and `now`. Returns `{fields}`, or `{errors}` with a message per field.
 * A new record gets its defaults, and clearing a field that has a default puts the default back.
 */
export function checkFields(entity, given, context = {}) {
  const { create, edit, defaults } = RECORD_SCHEMAS[entity];
  const parsed = (context.current ? edit : create).safeParse(given);
  if (!parsed.success) return { errors: field.fieldErrors(parsed.error) };

  const fields = parsed.data;
  for (const name in defaults) {
    if (context.current ? fields[name] === null : fields[name] == null) fields[name] = defaults[name];
  }
  const errors = Object.entries(CONTEXT_CHECKS[entity]?.(fields, context) ?? {}).filter(([, message]) => message);
  return errors.length > 0 ? { errors: Object.fromEntries(errors) } : { fields };
}
