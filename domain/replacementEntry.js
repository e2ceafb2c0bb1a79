import { calibrationOf, figuresOf, isSameCalibration } from './calibration.js';
import { isAfterReplacement } from './movement.js';
import { isSurprising } from './plausibility.js';
import { closingTimeOf, replacementKey } from './replacement.js';
import { toIso, toMs } from './time.js';

// The writes, as `{entity, id, fields}`, that record, re-date and undo a replacement. `readings` are the gauge's
// approved ones, newest first.

export const lastBefore = (readings, time) => readings.find(({ takenAt }) => toMs(takenAt) < toMs(time));

/**
 * Finds a new instrument that was read before its replacement was entered. With 10.0, 3.0 and 3.1 on record and an
 * opening value of 3.1, it gives `{from, to}` as the 10.0 and the 3.0.
 */
export function unexplainedJump(gauge, readings, opening) {
  const earlier = readings.filter(({ takenAt }) => toMs(takenAt) < toMs(opening.takenAt));
  const index = earlier.findIndex((reading) => isSurprising(gauge, opening, reading));
  const [from, to] = [earlier[index], earlier[index - 1]];
  return index > 0 && isSurprising(gauge, to, from) ? { from, to } : null;
}

/**
 * `closing` and `opening` are figures as read at `takenAt`, and `closing` is null if the old instrument cannot be read.
 * `calibration` is the new instrument's. `fittedAt` is given if that has been read before.
 */
export function replacementWrites(gauge, readings, entry, [closingId, openingId]) {
  const { closing, opening, calibration, tempC, comment, takenAt, fittedAt } = entry;
  const recalibrates = !isSameCalibration(gauge, calibration);
  const step = {
    at: fittedAt ?? takenAt,
    closingId: closing === null ? null : closingId,
    openingId: fittedAt ? null : openingId,
    ...(recalibrates && { before: calibrationOf(gauge) }),
  };
  function reading(id, on, asRead, at, note) {
    const fields = { ...figuresOf(on, { asRead, takenAt: at }), takenAt: toIso(at), comment: note };
    return {
      entity: 'reading',
      id,
      fields: { ...fields, gaugeId: gauge.id, unit: gauge.unit, ...(tempC != null && { tempC }) },
    };
  }
  const last =
    closing !== null &&
    reading(closingId, gauge, closing, closingTimeOf(step), 'Last reading before the gauge was replaced.');
  const note = comment?.trim() || (fittedAt ? null : 'First reading after the gauge was replaced.');
  const first = reading(openingId, { ...gauge, ...calibration }, opening, toMs(takenAt), note);
  step.closing = (last ? last.fields : lastBefore(readings, step.at))?.value ?? null;
  step.opening = first.fields.value;

  // The edit may date the closing reading back, if it repeats a colleague's, and gives the opening one its calibration.
  const edit = { ...(recalibrates && calibration), replacements: [...gauge.replacements, step] };
  return [last, { entity: 'gauge', id: gauge.id, fields: edit }, first].filter(Boolean);
}

export const replacementOf = (gauge, { id }) =>
  gauge.replacements.find(({ closingId, openingId }) => id === closingId || id === openingId);

/**
 * Re-dating one reading of a replacement moves all of it. Gives `{writes}` for its readings and the gauge, and as
 * `crossed` any further reading that this would put on the other instrument.
 */
export function redatedReplacement(gauge, readings, { id, takenAt }) {
  const step = replacementOf(gauge, { id });
  if (!step) return { writes: [] };
  const lead = toMs(step.at) - closingTimeOf(step);
  const moved = { ...step, at: toIso(toMs(takenAt) + (id === step.closingId ? lead : 0)) };
  const [otherId, otherAt] =
    id === step.closingId ? [step.openingId, moved.at] : [step.closingId, toIso(closingTimeOf(moved))];
  const replacements = gauge.replacements.map((other) => (other === step ? moved : other));
  const writes = [{ entity: 'reading', id, fields: { gaugeId: gauge.id, takenAt } }];
  if (readings.some((reading) => reading.id === otherId)) {
    writes.push({ entity: 'reading', id: otherId, fields: { gaugeId: gauge.id, takenAt: otherAt } });
  }
  // Last, since it dates the closing reading back if this turns out to repeat a colleague's replacement.
  writes.push({ entity: 'gauge', id: gauge.id, fields: { replacements } });
  return {
    writes,
    crossed: readings.find((reading) => isAfterReplacement(step, reading) !== isAfterReplacement(moved, reading)),
  };
}

/** The edit of the gauge that takes a replacement back, with the calibration that it brought if that still stands. */
export function withoutReplacement({ replacements }, step) {
  const isStep = (other) => replacementKey(other) === replacementKey(step);
  const lastRecalibration = replacements.findLast(({ before }) => before);
  return {
    ...(lastRecalibration && isStep(lastRecalibration) && step.before),
    replacements: replacements.filter((other) => !isStep(other)),
  };
}
