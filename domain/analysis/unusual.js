import { DAY } from '../time.js';
import { mean } from './regression.js';
import { isSteady } from './trend.js';

/** Movement that has only just begun is looked for against the days before these. */
const LATELY = 100 * DAY;
const UNUSUAL_IN_SCATTERS = 2.5;
const FEWEST_EARLIER = 3;

/**
 * How far the latest reading is from the gauge's pattern if that is unusual for it, and else null. One or two readings
 * are too few for the model to date a movement by, but enough that the gauge must not be called calm.
 */
export function unusualLatest(days, { trendOn, seasonOn, variationOn, ramps }, limits) {
  const latest = days.at(-1);
  const earlier = days.filter(({ at }) => at < latest.at - LATELY);
  if (earlier.length < FEWEST_EARLIER) return null;

  function departureBy(valueOf) {
    const values = earlier.map(valueOf);
    const centre = mean(values);
    const size = valueOf(latest) - centre;
    return {
      size,
      scatter: Math.sqrt(mean(values.map((value) => (value - centre) ** 2))),
      beyondAll: values.reduce((gap, value) => Math.min(gap, (size + centre - value) * Math.sign(size)), Infinity),
    };
  }
  // A slight drift in a calm gauge may be the very movement that is looked for.
  const lastingOn = ramps.every(isSteady) ? () => 0 : trendOn;
  const { size, scatter, beyondAll } = departureBy((day) => day.value - seasonOn(day) - lastingOn(day));
  const needed = Math.max(limits.doubtfulDrift, UNUSUAL_IN_SCATTERS * variationOn(latest));
  const isRare = beyondAll >= limits.clearMovement || Math.abs(size) >= UNUSUAL_IN_SCATTERS * scatter;
  if (isRare && Math.abs(size) >= needed) return size;
  // The fit of the seasons has bent toward the latest reading, so a value that was never read before counts too.
  const asRead = departureBy(({ value }) => value);
  return asRead.beyondAll >= needed ? asRead.beyondAll * Math.sign(asRead.size) : null;
}
