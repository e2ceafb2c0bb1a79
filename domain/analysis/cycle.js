import { DAY, YEAR } from '../time.js';
import { spanOf } from './limits.js';
import { LEVEL, least, rangeOf, regress, sumOf } from './regression.js';
import { AIR, EVEN_CYCLE, SKEWED_CYCLE } from './seasons.js';

/** A cycle follows the temperature if it turns within this long of it. */
const LONGEST_THERMAL_LAG = 40 * DAY;

/** By how much one year's swing differs from the usual one, as a standard deviation: as a rule, and in a fickle climate. */
const SWING_VARIATIONS = [0.25, 0.5];
/** A long record may show that its years are more alike than that. */
const PROVEN_VARIATIONS = [0.1, 0.04, ...SWING_VARIATIONS];
export const SPAN_TO_PROVE = 4 * YEAR;

/** Ground is wettest, and a crack on it at rest, about this long after the coldest day. */
const REST_AFTER_COLDEST = 50 * DAY;

const STEPS_IN_A_YEAR = 73;
/** A turn that is nearer than this is the one that the latest reading has seen. */
const SOONEST_TURN = 31 * DAY;

/** How much later in the year the first time is than the second, within half a year either way. */
const laterInYear = (time, other) => time - other - YEAR * Math.round((time - other) / YEAR);

/** The usual year of a quantity: its value `on` a day, and when it is next lowest and highest. */
function usualYear(days, waves, valueOf) {
  const on = regress(days, [LEVEL, ...waves], valueOf).predict;
  const year = Array.from({ length: STEPS_IN_A_YEAR }, (_, step) => ({
    at: days.at(-1).at + SOONEST_TURN + Math.round((step * YEAR) / STEPS_IN_A_YEAR),
  }));
  return { on, low: least(year, on), high: least(year, (day) => -on(day)), swing: rangeOf(days.map(on)) };
}

/**
 * What the seasons do in a model of a year or more: the `swing`, the next days on which the gauge is `low`, `high` and
 * at `rest`, and a `kind`, which is null with no temperatures:
 *
 *   thermal      it follows the temperature; a crack closes as the wall on either side grows
 *   opens-warm   a crack that keeps time with the temperature, but the other way
 *   lagging      it turns months after the temperature does
 */
export function describeCycle(gauge, days, model, usesTemperature) {
  const { calendar, thermal } = model.seasons;
  const year = usualYear(days, calendar.length > 0 ? calendar : EVEN_CYCLE, model.seasonOn);
  // A crack cannot close beyond shut, so with nothing else to go by it rests at its narrowest.
  if (!usesTemperature) return { ...year, kind: null, lag: null, highSeason: null, rest: year.low, varying: year };

  const air = usualYear(days, EVEN_CYCLE, AIR);
  const even = usualYear(days, EVEN_CYCLE, model.seasonOn);
  const [openLag, closeLag] = [even.high, even.low].map(({ at }) => laterInYear(at, air.high.at));
  const lag = least([openLag, closeLag], (one) => (one < -LONGEST_THERMAL_LAG ? Infinity : one));
  const inTime = lag === openLag && gauge.type === 'crack' ? 'opens-warm' : 'thermal';
  const kind = lag > LONGEST_THERMAL_LAG ? 'lagging' : inTime;

  // A hot summer is in the thermometer, so only what the thermometer does not explain may vary unseen.
  const byCalendar = sumOf(calendar, model.seasonCoefficients.slice(thermal.length));
  // A temperature with little weather in it is much like the calendar, and the two may cancel each other.
  const parts = kind === 'thermal' ? [usualYear(days, SKEWED_CYCLE, byCalendar), year] : [year];
  const varying = least(parts, ({ swing }) => swing);
  const wettest = air.low.at + REST_AFTER_COLDEST;
  const rest = least([varying.low, varying.high], ({ at }) => Math.abs(laterInYear(at, wettest)));
  const highSeason = Math.abs(laterInYear(even.high.at, air.high.at + YEAR / 12)) < YEAR / 4 ? 'summer' : 'winter';
  return { ...year, kind, lag, highSeason, rest, varying };
}

/**
 * A dry summer opens a crack further than a wet one, yet both leave it in the same place at rest. So the further a day's
 * usual value is from a `pivot`, the less it says about drift. Gives the `variations` of noise.js for each pivot: the
 * season of rest, which is the likeliest, then the middle of the swing, then its far end.
 */
export function variationsByPivot(days, { varying: { on, low, high }, rest }) {
  const shares = spanOf(days) >= SPAN_TO_PROVE ? PROVEN_VARIATIONS : SWING_VARIATIONS;
  const ends = on(low) + on(high);
  return [on(rest), ends / 2, ends - on(rest)].map((pivot) =>
    shares.map((share) => (day) => share * Math.abs(on(day) - pivot)),
  );
}
