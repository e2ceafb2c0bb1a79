import { DAY, YEAR } from '../time.js';
import { thinned } from './days.js';
import { CLEAR_OF_SCATTER, FULL_YEAR } from './limits.js';
import { LEVEL, regress } from './regression.js';

// Reads from a model of model.js when it moved. An episode is `{from, to, size, settlesAt}`.

/** No season keeps a crack still for this long. Movement that went on for over half a year needs a whole year of rest. */
const REST_TO_SETTLE = 270 * DAY;

/** A pace has risen when it is this many times what it was. */
const FASTER = 1.35;

/** The trend cut wherever its pace changes. */
export function stretchesOf({ ramps, movedBetween }, first, latest, limits) {
  const times = [...new Set([first, latest, ...ramps.flatMap(({ from, to }) => [from, to])])].sort((a, b) => a - b);
  return times.slice(1).map((to, index) => {
    const from = times[index];
    const { value, margin } = movedBetween(from, to);
    const pace = (value * YEAR) / (to - from);
    const moves = Math.abs(pace) >= limits.slowestDrift && Math.abs(value) > Math.max(margin, limits.slowestDrift);
    return { from, to, pace, moves };
  });
}

export function episodeBetween({ movedBetween }, from, to) {
  const rest = to - from > YEAR / 2 ? FULL_YEAR : REST_TO_SETTLE;
  return { from, to, size: movedBetween(from, to).value, settlesAt: to + rest };
}

/** The latest movement, with any before it that went the same way after a pause of under a year. */
export function latestEpisode(stretches, model, limits) {
  const [last, ...earlier] = stretches.filter(({ moves }) => moves).reverse();
  if (!last) return null;
  let { from } = last;
  for (const stretch of earlier) {
    if (from - stretch.to >= FULL_YEAR || stretch.pace * last.pace < 0) break;
    from = stretch.from;
  }
  const episode = episodeBetween(model, from, last.to);
  if (Math.abs(episode.size) >= limits.clearMovement) return episode;
  return latestEpisode(
    stretches.filter(({ to }) => to <= from),
    model,
    limits,
  );
}

/**
 * Whether the movement since `from` has been clearly faster of late: in its later half, or since its pace last changed.
 * This describes the readings, with the seasons taken out, so a plain fit of two lines is enough.
 */
export function isSpeedingUp(allDays, model, { from, lastStretch, clear }) {
  const days = thinned(allDays.filter(({ at }) => at >= from));
  const { to } = lastStretch;
  function isFasterSince(bend) {
    const terms = [LEVEL, ({ at }) => (at - from) / (to - bend), ({ at }) => Math.max(at - bend, 0) / (to - bend)];
    const { coefficients, squaredError, freedom } = regress(days, terms, (day) => day.value - model.seasonOn(day));
    const [, atOldPace, extra] = coefficients.map((size) => size * Math.sign(lastStretch.pace));
    const noise = Math.max(Math.sqrt(squaredError / freedom), model.variationOn(days.at(-1)));
    return (
      freedom > 0 && atOldPace > -clear && extra >= Math.max(clear, CLEAR_OF_SCATTER * noise, (FASTER - 1) * atOldPace)
    );
  }
  return (
    Math.abs(lastStretch.pace) > clear &&
    [(from + to) / 2, lastStretch.from].some((bend) => bend > from && isFasterSince(bend))
  );
}
