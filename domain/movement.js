import { tidy } from './numbers.js';
import { toIso, toMs } from './time.js';

/** The value on the scale of the gauge as first fitted: each replacement up to then is taken out as a step. */
export function continuousValue(gauge, { value, takenAt }) {
  let continuous = value;
  for (const { at, closing, opening } of gauge.replacements ?? []) {
    if (toMs(at) <= toMs(takenAt)) continuous += closing - opening;
  }
  return continuous;
}

export function movementOf(gauge, reading) {
  if (!gauge.baseline || reading.value === null) return null;
  return tidy(continuousValue(gauge, reading) - continuousValue(gauge, gauge.baseline));
}

/**
 * The gauge fields that change when this approved reading is added or corrected, or null if none does. The first
 * reading sets the baseline, and the baseline and replacements follow the readings that they came from.
 */
export function anchorsAfter(gauge, { id, value, takenAt }) {
  const at = () => toIso(toMs(takenAt));
  const changed = {};
  if (!gauge.baseline || gauge.baselineReadingId === id) {
    Object.assign(changed, { baseline: { value, takenAt: at() }, baselineReadingId: id });
  }
  if (gauge.replacements?.some(({ closingId, openingId }) => id === closingId || id === openingId)) {
    changed.replacements = gauge.replacements.map((step) => {
      if (step.openingId === id) return { ...step, opening: value, at: at() };
      return step.closingId === id ? { ...step, closing: value } : step;
    });
  }
  return Object.keys(changed).length > 0 ? changed : null;
}
