import { continuousValue } from './movement.js';
import { tidy } from './numbers.js';
import { DAY, toMs } from './time.js';

export const RATE_PERIOD = 30 * DAY;

/** Two readings closer than this would turn noise into a huge monthly rate. */
export const MIN_RATE_SPAN = DAY;

/**
 * The one of `candidates` (approved readings, in any order) that is closest to 30 days before `reading`. Null when none
 * is at least a day older.
 */
export function rateReference(reading, candidates) {
  let reference = null;
  let span = Infinity;
  const takenAt = toMs(reading.takenAt);
  for (const candidate of candidates) {
    const age = takenAt - toMs(candidate.takenAt);
    const closerBy = Math.abs(span - RATE_PERIOD) - Math.abs(age - RATE_PERIOD);
    const winsTie = closerBy === 0 && (age > span || (age === span && candidate.id > reference.id));
    if (age >= MIN_RATE_SPAN && (closerBy > 0 || winsTie)) [reference, span] = [candidate, age];
  }
  return reference;
}

/** The change per 30 days up to `reading`, against its `rateReference`, or null if it has none. */
export function rateAt(gauge, reading, candidates) {
  const reference = rateReference(reading, candidates);
  if (!reference) return null;
  const span = toMs(reading.takenAt) - toMs(reference.takenAt);
  const change = continuousValue(gauge, reading) - continuousValue(gauge, reference);
  return { per30Days: tidy((change * RATE_PERIOD) / span), change: tidy(change), spanDays: tidy(span / DAY) };
}
