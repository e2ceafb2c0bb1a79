import { toIso, toMs } from './time.js';

// A gauge's `baseline` is `{value, takenAt}`. An automatic one comes from the reading `baselineReadingId`, and
// `passedBaselineIds` are the readings that held it before that one and were deleted or rejected. A chosen one has no
// `baselineReadingId`; if it was chosen from among the readings, it names its own as `readingId`.

const MOST_REMEMBERED = 50;

const baselineAt = ({ value, takenAt }) => ({ value, takenAt: toIso(toMs(takenAt)) });

export const isBaselineChosen = (gauge) => Boolean(gauge.baseline) && !gauge.baselineReadingId;

/** What to write as a gauge's `baseline` to measure from this reading. Null goes back to the earliest. */
export const chosenBaseline = (reading) => ({ ...baselineAt(reading), readingId: reading.id });

/** The readings whose correction, deletion or return can move the baseline. */
export const baselineIds = (gauge) =>
  [...(gauge.passedBaselineIds ?? []), gauge.baselineReadingId, gauge.baseline?.readingId].filter(Boolean);

/**
 * The gauge's baseline fields, given approved `readings`, oldest first, that include its earliest and any of its
 * `baselineIds`. `firstId` is the first reading to reach a gauge that had none.
 *
 * With 1.00, 1.10 and 1.20, deleting 1.00 passes the baseline to 1.10, and restoring it takes it back.
 */
export function baselineFrom(gauge, readings, firstId) {
  const find = (wanted) => readings.find(({ id }) => id === wanted);
  if (isBaselineChosen(gauge)) {
    const own = gauge.baseline.readingId && find(gauge.baseline.readingId);
    return own ? { baseline: chosenBaseline(own) } : {};
  }
  const holders = [...new Set([...baselineIds(gauge), firstId])].filter(Boolean);
  const standing = holders.findIndex(find);
  const reading = standing < 0 ? readings[0] : find(holders[standing]);
  return {
    baseline: reading ? baselineAt(reading) : null,
    baselineReadingId: reading?.id ?? null,
    passedBaselineIds: standing < 0 ? holders.slice(-MOST_REMEMBERED) : holders.slice(0, standing),
  };
}
