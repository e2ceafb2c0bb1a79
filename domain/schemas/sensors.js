import { z } from 'zod';
import { SENSOR_PROTOCOLS } from '../sensors.js';
import { toMs } from '../time.js';
import { flag, id, number, numberBetween, oneOf, requiredText, scale, text, time } from './fields.js';
import { takenAtError } from './gauges.js';

export const DEFAULT_INTERVAL_MIN = 60;

const minutes = (max) => numberBetween(10, max, 'min').int('Must be whole minutes');
const intervals = { measureIntervalMin: minutes(1440), transmitIntervalMin: minutes(10_080) };

const withIntervalsInOrder = (schema) =>
  schema.refine(({ measureIntervalMin, transmitIntervalMin }) => transmitIntervalMin >= measureIntervalMin, {
    path: ['transmitIntervalMin'],
    error: 'Must be at least the measurement interval',
  });

export const intervalsSchema = withIntervalsInOrder(z.object(intervals));

// A serial stands in the path of calls to the sensor network, where dots alone would name another address.
export const serial = requiredText(80).regex(/[\p{L}\p{N}]/u, 'Must hold a letter or a digit');

export const serialSchema = z.object({ serial, siteId: id.optional().describe('Where it would be linked') });

const decodedField = text(120)
  .trim()
  .transform((name) => name || null)
  .nullable();

/** How a message becomes a reading: the calibration, and for a webhook the decoded fields to read. */
export const settingsSchema = z
  .object({
    offset: number,
    scale,
    valueField: requiredText(120),
    tempField: decodedField,
    batteryField: decodedField,
  })
  .partial();

export const settingsChangeSchema = settingsSchema.extend({
  recompute: flag
    .optional()
    .describe('True if the old offset or scale was a mistake, to recompute stored readings. Otherwise a step starts.'),
});

export const DEFAULT_SETTINGS = { offset: 0, scale: 1, valueField: 'value', tempField: null, batteryField: null };

export const linkSchema = withIntervalsInOrder(
  settingsSchema.extend({
    serial,
    gaugeId: id,
    protocol: oneOf(Object.keys(SENSOR_PROTOCOLS)).default('direct'),
    measureIntervalMin: intervals.measureIntervalMin.default(DEFAULT_INTERVAL_MIN),
    transmitIntervalMin: intervals.transmitIntervalMin.default(DEFAULT_INTERVAL_MIN),
  }),
);

/** A day, or a time on it. */
export const subscriptionEnd = z.union([z.iso.date(), time], 'Must be a date, such as 2027-06-30');

export const renewalSchema = z.object({ from: subscriptionEnd.optional() });

export const reassignmentSchema = z.object({ gaugeId: id, removedAt: time.nullish(), installedAt: time.nullish() });

/** Fills in the times of a reassignment, in milliseconds, or gives `errors` with a message per field. */
export function reassignmentTimes(sensor, given, now) {
  const [removedAt, installedAt] = [given.removedAt, given.installedAt].map((at) => Math.min(toMs(at) ?? now, now));
  const tooEarly = sensor.moved && removedAt < toMs(sensor.installedAt);
  const problems = Object.entries({
    removedAt: takenAtError(given.removedAt, now) ?? (tooEarly && 'Cannot be before it was installed on this gauge'),
    installedAt: takenAtError(given.installedAt, now) ?? (installedAt < removedAt && 'Cannot be before the removal'),
  }).filter(([, message]) => message);
  return problems.length > 0 ? { errors: Object.fromEntries(problems) } : { removedAt, installedAt };
}
