import { tidy } from './numbers.js';
import { toIso, toMs } from './time.js';

/**
 * Whether a reading was taken on the instrument that a replacement brought in. Its own two readings stay on their
 * sides whatever their dates. The shape of a replacement is written down in replacement.js.
 */
export function isAfterReplacement({ at, closingId, openingId }, { id, takenAt }) {
  if (id && (id === openingId || id === closingId)) return id === openingId;
  return toMs(at) <= toMs(takenAt);
}

/** Whether a new reading would be the first of an instrument whose change, after the `last` reading, awaits one. */
export function opensReplacement({ replacements = [] }, reading, last) {
  const awaiting = replacements.filter((step) => step.opening == null && !step.openingId && !step.converted);
  return awaiting.some((step) => isAfterReplacement(step, reading) && !isAfterReplacement(step, last));
}

/** The replacements that make a step in the gauge's values, oldest first. */
export const stepsOf = (gauge) => (gauge.replacements ?? []).filter(({ opening }) => opening != null);

/** The value on the scale of the gauge as first fitted: each replacement up to then is taken out as a step. */
export function continuousValue(gauge, reading) {
  let continuous = reading.value;
  for (const step of gauge.replacements ?? []) {
    if (step.opening != null && isAfterReplacement(step, reading)) continuous += step.closing - step.opening;
  }
  return continuous;
}

export const changeBetween = (gauge, earlier, later) =>
  tidy(continuousValue(gauge, later) - continuousValue(gauge, earlier));

/** The baseline as `{id, value, takenAt}`. It has no id if its value was typed in. */
export const baselineReading = ({ baseline, baselineReadingId }) =>
  baseline && { id: baselineReadingId ?? baseline.readingId, value: baseline.value, takenAt: baseline.takenAt };

export const movementOf = (gauge, reading) =>
  gauge.baseline && reading.value !== null ? changeBetween(gauge, baselineReading(gauge), reading) : null;

/** `{change, since}` from the reading before the latest, given approved readings newest first; null with only one. */
export const lastChangeOf = (gauge, [latest, previous]) =>
  previous ? { change: changeBetween(gauge, previous, latest), since: toIso(toMs(previous.takenAt)) } : null;
