import { calibrate, calibrationAt, isSameCalibration, uncalibrate } from './calibration.js';
import { baselineReading } from './movement.js';
import { closingTimeOf, mergeReplacements, replacementKey } from './replacement.js';

/** A value that was worked out on one version of a gauge, as it comes out on another. */
export function restatedValue(from, to, reading) {
  const [was, is] = [calibrationAt(from, reading), calibrationAt(to, reading)];
  return isSameCalibration(was, is) ? reading.value : calibrate(is, uncalibrate(was, reading.value));
}

/** The fields of a gauge that follow from writing `fields` to it, and are set after them. Phone and server share this. */
export function impliedByGaugeEdit(current, fields) {
  const implied = {};
  if ('baseline' in fields) Object.assign(implied, { baselineReadingId: null, passedBaselineIds: [] });
  if (!['zero', 'factor', 'replacements'].some((name) => name in fields)) return implied;

  const { replacements } = mergeReplacements(current.replacements, fields.replacements ?? current.replacements);
  const restate = (reading) => restatedValue(current, { ...current, ...fields, replacements }, reading);
  const known = new Set(current.replacements.map(replacementKey));
  implied.replacements = replacements.map((step) => {
    if (step.opening == null || !known.has(replacementKey(step))) return step;
    const closing = restate({ value: step.closing, takenAt: closingTimeOf(step) });
    return { ...step, closing, opening: restate({ value: step.opening, takenAt: step.at }) };
  });
  if (current.baseline && !('baseline' in fields)) {
    implied.baseline = { ...current.baseline, value: restate(baselineReading(current)) };
  }
  return implied;
}
