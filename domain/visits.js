import { distinct } from './collections.js';
import { CLOCK_TOLERANCE, HOUR, toIso, toMs } from './time.js';

// A `visit` record is one person's part of a visit: when they came and left, what they skipped, and their note. Parts
// that overlap in time are one visit. So two people who each start one in a cellar share it once they have synced, and
// neither can overwrite the other's skips or note.

/** A part that was left open is over after this long, so that it does not swallow next month's visit. */
export const LONGEST_PART = 12 * HOUR;

const lapsesAt = ({ startedAt }) => toMs(startedAt) + LONGEST_PART;
const endOf = (part) => Math.max(toMs(part.startedAt), Math.min(toMs(part.endedAt) ?? Infinity, lapsesAt(part)));
const byStart = (a, b) => toMs(a.startedAt) - toMs(b.startedAt) || (a.id < b.id ? -1 : 1);

function visitOf(parts) {
  const [{ id, siteId, startedAt }] = parts;
  const skips = parts.flatMap(({ skipped }) => skipped).map((skip) => [skip.gaugeId, skip]);
  const ends = parts.map(({ endedAt }) => toMs(endedAt));
  return {
    id,
    siteId,
    startedAt: toIso(toMs(startedAt)),
    endedAt: ends.some((end) => end == null) ? null : toIso(Math.max(...ends)),
    authorIds: distinct(parts, 'authorId'),
    skipped: [...new Map(skips).values()],
    notes: parts.flatMap(({ note }) => note || []),
    parts,
  };
}

/**
 * The visits that one site's `visit` records make, newest first, each as
 * `{id, siteId, startedAt, endedAt, authorIds, skipped, notes, parts}`. It has ended once everybody has finished.
 */
export function joinVisits(records) {
  const groups = [];
  let end = -Infinity;
  for (const part of [...records].sort(byStart)) {
    if (toMs(part.startedAt) > end) groups.push([]);
    groups.at(-1).push(part);
    end = Math.max(end, endOf(part));
  }
  return groups.map(visitOf).reverse();
}

/** Whether this person is still on their round. */
export const isUnderWay = (part, now) => !part.endedAt && now < lapsesAt(part);

/** Whether a reading was taken on the visit: it says so, or somebody read the gauge by hand while it lasted. */
export function isOfVisit({ parts, startedAt }, { visitId, source, takenAt }) {
  if (visitId) return parts.some(({ id }) => id === visitId);
  if (source !== 'manual' && source !== 'camera') return false;
  return toMs(takenAt) >= toMs(startedAt) && parts.some((part) => toMs(takenAt) <= endOf(part));
}

/** Why a gauge was skipped on the visit, or undefined. A reading of it on that visit outranks this. */
export const whySkipped = ({ skipped }, gaugeId) => skipped.find((skip) => skip.gaugeId === gaugeId)?.reason;

/**
 * The times that a part is finished with, given the readings taken on it. One whose readings are all dated before it
 * began was typed up from paper, and takes their times. One that was left open ended with its last reading.
 */
export function timesAtFinish(part, readings, now) {
  const start = toMs(part.startedAt);
  const times = readings.map(({ takenAt }) => toMs(takenAt));
  const [first, last] = [Math.min(...times), Math.max(...times)];
  if (times.length > 0 && last < start - CLOCK_TOLERANCE) return { startedAt: toIso(first), endedAt: toIso(last) };
  return { endedAt: toIso(Math.max(start, isUnderWay(part, now) ? now : last)) };
}
