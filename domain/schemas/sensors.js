import { z } from 'zod';
import { SENSOR_PROTOCOLS, usesWebhook } from '../sensors.js';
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

const volts = numberBetween(0, 60, 'V').nullable();

/** How a message becomes a reading: the fields to read, and the calibration. */
export const settingsSchema = z
  .object({
    offset: number,
    scale,
    valueField: requiredText(120),
    tempField: decodedField,
    humidityField: decodedField,
    batteryField: decodedField,
    batteryFullV: volts.describe('For a battery field in volts. Without both levels, the usual ones are taken.'),
    batteryEmptyV: volts,
  })
  .partial();

export const settingsChangeSchema = settingsSchema.extend({
  recompute: flag
    .optional()
    .describe('True if the old offset or scale was a mistake, to recompute stored readings. Otherwise a step starts.'),
});

/** A message per field if a battery's levels make no pair, else null. */
export function batteryLevelErrors({ batteryFullV = null, batteryEmptyV = null }) {
  if (batteryFullV === null) return batteryEmptyV === null ? null : { batteryFullV: 'Required with the empty level' };
  if (batteryEmptyV === null) return { batteryEmptyV: 'Required with the full level' };
  return batteryFullV > batteryEmptyV ? null : { batteryFullV: 'Must be above the empty level' };
}

export const linkSchema = withIntervalsInOrder(
  settingsSchema.extend({
    serial,
    gaugeId: id,
    valueField: requiredText(120).default('value'),
    protocol: oneOf(Object.keys(SENSOR_PROTOCOLS)).default('direct'),
    integrationId: id.nullish().describe('The integration that hears the device. It then needs no key of its own.'),
    ownKey: flag.optional().describe('True for a sensor that is not on the sensor network, and posts with its own key'),
    measureIntervalMin: intervals.measureIntervalMin.default(DEFAULT_INTERVAL_MIN),
    transmitIntervalMin: intervals.transmitIntervalMin.default(DEFAULT_INTERVAL_MIN),
  }),
);

/** A day, or a time on it. */
export const subscriptionEnd = z.union([z.iso.date(), time], 'Must be a date, such as 2027-06-30');

export const renewalSchema = z.object({ from: subscriptionEnd.optional() });

export const keptSchema = z.object({ from: time.nullish().describe('Leaves out what was measured before') });

export const moveTimesSchema = z.object({
  removedAt: time.nullish(),
  installedAt: time.nullish(),
  dryRun: flag.optional().describe('Changes nothing, and only counts the measurements concerned'),
});

export const undoSchema = moveTimesSchema.pick({ dryRun: true }).extend({
  gaugeId: id.describe('The gauge that it is to leave, so that a repeat takes back no second move'),
});

export const reassignmentSchema = moveTimesSchema.extend({
  gaugeId: id,
  newGauge: z
    .object({ siteId: id, label: requiredText(120) })
    .optional()
    .describe('Makes the gauge `gaugeId`, like the present one and with its thresholds'),
});

/**
 * Fills in the times of a move, in milliseconds, or gives `errors` with a message per field. `earliest` is when the
 * sensor came to the gauge that it leaves, if it came there from another.
 */
export function moveTimes(given, earliest, now) {
  const [removedAt, installedAt] = [given.removedAt, given.installedAt].map((at) => Math.min(toMs(at) ?? now, now));
  const tooEarly = earliest && removedAt < toMs(earliest);
  const problems = Object.entries({
    removedAt:
      takenAtError(given.removedAt, now) ??
      (tooEarly && 'Cannot be before it was installed on the gauge that it leaves'),
    installedAt: takenAtError(given.installedAt, now) ?? (installedAt < removedAt && 'Cannot be before the removal'),
  }).filter(([, message]) => message);
  return problems.length > 0 ? { errors: Object.fromEntries(problems) } : { removedAt, installedAt };
}

const webhookProtocols = Object.keys(SENSOR_PROTOCOLS).filter((protocol) => usesWebhook({ protocol }));

export const integrationSchema = z.object({
  id: id.optional().describe('Makes the call safe to repeat: a repeat gives the same integration a new key'),
  protocol: oneOf(webhookProtocols),
  name: requiredText(80),
  organisationId: id.nullish().describe("Whose it is; with none, the caller's own"),
});

export const integrationChangeSchema = integrationSchema.pick({ name: true, organisationId: true }).partial();
