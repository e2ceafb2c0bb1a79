import { clockShift } from '../../domain/sync/merge.js';
import { CLOCK_TOLERANCE, MINUTE } from '../../domain/time.js';

// A moment is `{wall, mono, run}`: the device's clock, which anyone can set, and a monotonic one, which starts anew
// with each run of the app and may stand still while the phone sleeps. An anchor is a moment at which the server's
// clock was seen, with the `skew` to add to the device's.

export const anchorAt = (moment, serverTime) => ({ ...moment, skew: clockShift(moment.wall, serverTime) });

export const serverTimeOf = (anchor) => anchor.wall + anchor.skew;

/** At least this long passed between two moments. */
const elapsed = (from, to) => (from.run === to.run ? to.mono - from.mono : 0);

/** Whether the two clocks kept pace, so that the device's cannot have been set in between. */
export const keptPace = (from, to) =>
  from.run === to.run && Math.abs(to.wall - from.wall - elapsed(from, to)) <= MINUTE;

const earliestTime = ({ moment, anchor }) => serverTimeOf(anchor) + elapsed(anchor, moment);

/** The time to show for an edit while the server cannot be asked. Its stamp is `{moment, anchor}`, the last one seen. */
export function presumedTime(stamp) {
  if (!stamp.anchor) return stamp.moment.wall;
  const asBefore = stamp.moment.wall + stamp.anchor.skew;
  return asBefore < earliestTime(stamp) - CLOCK_TOLERANCE ? earliestTime(stamp) : asBefore;
}

/**
 * When an edit was made by the server's clock, given a present anchor. Returns `{at, sure}`. If the device's clock
 * was set and the evidence leaves doubt, `at` is the earlier possibility, which cannot beat a colleague's later edit.
 */
export function trueTime(stamp, now) {
  const { moment, anchor } = stamp;
  const asNow = moment.wall + now.skew;
  if (keptPace(moment, now)) return { at: asNow, sure: true };

  const asBefore = anchor ? moment.wall + anchor.skew : asNow;
  if (anchor && keptPace(anchor, moment)) return { at: asBefore, sure: true };

  const latest = serverTimeOf(now) - elapsed(moment, now);
  const earliest = anchor ? earliestTime(stamp) : -Infinity;
  const possible = [asNow, asBefore].filter((at) => at >= earliest - CLOCK_TOLERANCE && at <= latest + CLOCK_TOLERANCE);
  if (possible.length === 0) {
    return latest - earliest <= CLOCK_TOLERANCE
      ? { at: latest, sure: true }
      : { at: anchor ? earliest : latest, sure: false };
  }
  const at = Math.min(...possible);
  return { at, sure: Math.max(...possible) - at <= CLOCK_TOLERANCE };
}
