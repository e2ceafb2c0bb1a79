import { isAfterReplacement } from './movement.js';
import { tidy } from './numbers.js';
import { EARLIEST_TIME, toMs } from './time.js';

// A calibration is `{zero, factor}`, and turns what an instrument shows into a value: a caliper's 91.42 with a zero of
// 91 is 0.42 mm. A reading keeps that figure as `asRead`. One that has none was read as its value.

export const NO_CALIBRATION = { zero: 0, factor: 1 };

export const calibrationOf = ({ zero, factor }) => ({ zero: zero ?? 0, factor: factor ?? 1 });

export const isSameCalibration = (a, b) => (a.zero ?? 0) === (b.zero ?? 0) && (a.factor ?? 1) === (b.factor ?? 1);

export const isCalibrated = (calibration) => !isSameCalibration(calibration, NO_CALIBRATION);

export const calibrate = ({ zero, factor }, asRead) => tidy((asRead - zero) * factor);

export const uncalibrate = ({ zero, factor }, value) => tidy(value / factor + zero);

export const figureAsRead = ({ asRead, value }) => asRead ?? value;

/** The calibration of the instrument that a reading was taken on. With no time, that is the present one. */
export function calibrationAt(gauge, { id, takenAt }, counts = () => true) {
  const reading = { id, takenAt: takenAt ?? Infinity };
  const next = gauge.replacements?.find((step) => step.before && counts(step) && !isAfterReplacement(step, reading));
  return next?.before ?? calibrationOf(gauge);
}

/** `{value, asRead}` for a reading that is written with either. Given both, the figure as read decides. */
export function figuresOf(gauge, reading) {
  const { value, asRead } = reading;
  const calibration = calibrationAt(gauge, reading);
  if (!isCalibrated(calibration)) return { value: asRead ?? value, asRead: asRead ?? null };
  if (asRead == null) return { value, asRead: uncalibrate(calibration, value) };
  return { value: calibrate(calibration, asRead), asRead };
}

/**
 * `{value, asRead}` for a number from a sensor or a file. The calibration that came with such a source also holds for
 * its older numbers, although the gauge's other readings of that time were written without it.
 */
export function fromInstrument(gauge, number, takenAt) {
  const calibration = calibrationAt(gauge, { takenAt }, (step) => !step.converted);
  const value = calibrate(calibration, number);
  const isOwn = isCalibrated(calibration) && isSameCalibration(calibration, calibrationAt(gauge, { takenAt }));
  return isOwn ? { value, asRead: number } : figuresOf(gauge, { value, takenAt });
}

// What going from a value to its figure and back may lose.
const ROUNDING = 1e-7;

/** A stored reading under the gauge's calibration as it is now: the same object, unless that changes its value. */
export function recalibrated(gauge, reading) {
  if (reading.source === 'erased') return reading;
  const asRead = figureAsRead(reading);
  const value = calibrate(calibrationAt(gauge, reading), asRead);
  return Math.abs(value - reading.value) < ROUNDING ? reading : { ...reading, value, asRead };
}

/** The earliest time for which two versions of a gauge have different calibrations, or undefined. */
export function calibrationDiffersFrom(one, other) {
  const steps = [...one.replacements, ...other.replacements].filter(({ before }) => before);
  return [EARLIEST_TIME, ...steps.map(({ at }) => toMs(at))]
    .sort((a, b) => a - b)
    .find((takenAt) => !isSameCalibration(calibrationAt(one, { takenAt }), calibrationAt(other, { takenAt })));
}

/**
 * The edit that gives a gauge a new calibration. `reason` says what becomes of the readings before `at`, an ISO time:
 * - `mistake`: they are recomputed from their figures as read.
 * - `instrument`: they stay, and the step from the last of them to the next reading is no movement.
 * - `converted`: they stay, since they already had the zero taken off, and there is no step.
 */
export function calibrationEdit(gauge, { zero, factor }, reason, at) {
  if (reason === 'mistake' || !gauge.latest) return { zero, factor };
  const step = { at, before: calibrationOf(gauge), ...(reason === 'converted' && { converted: true }) };
  return { zero, factor, replacements: [...gauge.replacements, step] };
}
