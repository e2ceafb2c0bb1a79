import { z } from 'zod';
import { EARLIEST_TIME } from '../time.js';
import { outOfRange } from './fieldError.js';

// The building blocks of every schema, with messages that can stand beside a form field.

const requiredOr = (message) => ({ error: ({ input }) => (input == null ? 'Required' : message) });

export const id = z.guid(requiredOr('Must be a UUID')).toLowerCase();

const ISO_MESSAGE = 'Must be an ISO 8601 time with a zone, such as 2027-01-06T09:30:00Z';
export const time = z.iso
  .datetime({ offset: true, ...requiredOr(ISO_MESSAGE) })
  .refine((text) => Date.parse(text) >= EARLIEST_TIME, 'Must be after 1900');

export const number = z.number(requiredOr('Enter a number, such as 1.5'));

export function numberBetween(min, max, unit = '') {
  const message = `Must be between ${min} and ${max} ${unit}`.trim();
  return number.min(min, message).max(max, message);
}

/** A quantity in a stored `unit`, which the user may type in another. */
export function measureBetween(min, max, unit) {
  const error = outOfRange(min, max, unit);
  const message = String(error);
  // Only a refinement can carry data. The bounds after it are what OpenAPI shows.
  return number
    .refine((value) => value >= min && value <= max, { message, params: { error }, abort: true })
    .min(min)
    .max(max);
}

/** PostgreSQL cannot store a NUL or half of a surrogate pair, so neither database is given one. */
export const text = (maxLength) =>
  z
    .string(requiredOr('Must be text'))
    .max(maxLength, `At most ${maxLength} characters`)
    .refine((value) => !value.includes('\0') && !/\p{Surrogate}/u.test(value), 'Holds a character that is not text');

export const requiredText = (maxLength) => text(maxLength).trim().min(1, 'Required');

export const oneOf = (options) => z.enum(options, requiredOr(`Must be one of ${options.join(', ')}`));

export const flag = z.boolean(requiredOr('Must be true or false'));

export const email = text(254).trim().toLowerCase().regex(z.regexes.html5Email, 'Enter an e-mail address');

export const latitude = numberBetween(-90, 90);
export const longitude = numberBetween(-180, 180);
export const temperature = measureBetween(-60, 100, 'C');
export const humidity = numberBetween(0, 100, '%');

// Millions of measurements pass through these, so they take a schema's limits and do not run it.
function keptIfWithin({ minValue, maxValue }) {
  return (input) => (typeof input === 'number' && input >= minValue && input <= maxValue ? input : null);
}

/** The figure, or null if it cannot be true. A broken thermistor must not cost the measurement. */
export const plausibleTemperature = keptIfWithin(temperature);
export const plausibleHumidity = keptIfWithin(humidity);

export const scale = number.refine((factor) => factor !== 0, 'Cannot be 0');

/**
 * A record's schema. Add `check(fields, context)` to it for what needs more than the field itself: that gives a message
 * or nothing per field.
 */
export function writable(required, optional = {}, defaults = {}) {
  const edit = z.object({ ...required, ...optional }).partial();
  return { create: edit.extend(required), edit, defaults };
}

/** The first error, a message or a `FieldError`, for each field of a failed parse. */
export function fieldErrors(zodError) {
  const errors = {};
  for (const { path, message, params } of zodError.issues) errors[path[0] ?? 'form'] ??= params?.error ?? message;
  return errors;
}
