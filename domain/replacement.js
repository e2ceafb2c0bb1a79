import { isBaselineChosen } from './baseline.js';
import { baselineReading, isAfterReplacement } from './movement.js';
import { byTakenAt, toMs } from './time.js';

// A gauge's `replacements` are the times at which its instrument changed, oldest first:
//   at                    readings from this time on were taken on the new instrument
//   closingId, openingId  the readings taken for the purpose on the old and the new one; either may be missing
//   closing, opening      the values on its two sides, whose difference is no movement; null while it makes no step
//   entered               the opening value as first entered
//   before                the calibration until then, if that changed too
//   converted             only the calibration changed, so there is never a step

export const replacementKey = ({ openingId, at }) => openingId ?? toMs(at);

const byTime = (a, b) => toMs(a.at) - toMs(b.at);
const isNearer = (value, one, other) => Math.abs(value - one) <= Math.abs(value - other);

/** A chosen baseline outlives its reading, so it stands in for one where its instrument has no other left. */
function withLoneBaseline(gauge, readings) {
  if (gauge.replacements.length === 0 || !isBaselineChosen(gauge)) return readings;
  const baseline = baselineReading(gauge);
  const sharesInstrument = (reading) =>
    gauge.replacements.every((step) => isAfterReplacement(step, reading) === isAfterReplacement(step, baseline));
  return readings.some(sharesInstrument) ? readings : [...readings, baseline].sort(byTakenAt);
}

/**
 * The gauge's replacements with their values taken from approved `readings`, oldest first, that include those named by
 * a replacement and the nearest on either side of each.
 *
 * Where a closing or opening reading is missing, its neighbour stands in: with 10.0, then 3.0 deleted, then 3.1, the
 * step is from 10.0 to 3.1. Once all its own readings are deleted, a replacement counts only if the next reading looks
 * like the new instrument's, so that 10.5 in place of that 3.1 is half a millimetre of movement.
 */
export function replacementsFrom(gauge, approved) {
  const { replacements } = gauge;
  const readings = withLoneBaseline(gauge, approved);
  const find = (wanted) => wanted && readings.find(({ id }) => id === wanted);
  return replacements.map((step, index) => {
    const following = replacements[index + 1];
    const isOnOld = (reading) => !isAfterReplacement(step, reading);
    const isOnNew = (reading) =>
      isAfterReplacement(step, reading) && !(following && isAfterReplacement(following, reading));
    const [ownClosing, ownOpening] = [find(step.closingId), find(step.openingId)];
    const closing = (ownClosing || readings.findLast(isOnOld))?.value;
    const opening = (ownOpening || readings.find(isOnNew))?.value;
    const entered = step.entered ?? step.opening ?? null;
    const isWithdrawn =
      step.openingId && !step.before && !ownClosing && !ownOpening && !isNearer(opening, entered, closing);
    const makesStep = closing !== undefined && opening !== undefined && !step.converted && !isWithdrawn;
    return { ...step, entered, closing: makesStep ? closing : null, opening: makesStep ? opening : null };
  });
}

export function addsReplacement(stored, written) {
  const known = new Set(stored.map(replacementKey));
  return written.some((step) => !known.has(replacementKey(step)));
}

/** Of two replacements entered without knowledge of each other, whether both go between the same two instruments. */
function repeats(later, earlier) {
  if (later.closing == null) return false;
  const isAbout = (value, other) => Math.abs(value - other) <= Math.abs(later.closing - later.opening) / 2;
  const fitted = earlier.opening ?? earlier.entered;
  return fitted != null && isAbout(fitted, later.opening) && isAbout(earlier.closing ?? later.closing, later.closing);
}

/**
 * A device writes the whole list as it knows it. A list that adds or re-dates a replacement never removes a
 * colleague's, and one replacement entered on two devices counts once, from the earlier time. Gives `{replacements,
 * repeated}`, where each of `repeated` is `{closingId, at}`: a reading of the old instrument that is dated after that
 * was taken off.
 */
export function mergeReplacements(stored, written) {
  const [storedByKey, writtenKeys] = [
    new Map(stored.map((step) => [replacementKey(step), step])),
    new Set(written.map(replacementKey)),
  ];
  const leftOut = stored.filter((step) => !writtenKeys.has(replacementKey(step)));
  if (!addsReplacement(stored, written)) {
    const kept = written.map((step) => ({ ...storedByKey.get(replacementKey(step)), at: step.at }));
    const redates = written.some((step) => byTime(step, storedByKey.get(replacementKey(step))) !== 0);
    return { replacements: [...kept, ...(redates ? leftOut : [])].sort(byTime), repeated: [] };
  }
  const added = written.filter((step) => !storedByKey.has(replacementKey(step)));
  const merged = new Set([...stored, ...added]);
  const repeated = [];
  for (const unseen of leftOut) {
    for (const step of added) {
      const [earlier, later] = [unseen, step].sort(byTime);
      if (!merged.has(earlier) || !repeats(later, earlier) || !merged.delete(later)) continue;
      if (later.closingId) repeated.push({ closingId: later.closingId, at: earlier.at });
    }
  }
  return { replacements: [...merged].sort(byTime), repeated };
}

/** A replacement counts from its opening reading, so the closing one is dated a second before. */
export const closingTimeOf = ({ at }) => toMs(at) - 1000;
