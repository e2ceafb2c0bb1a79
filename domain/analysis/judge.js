import { DAY, YEAR } from '../time.js';
import { CLEAR_OF_SCATTER, FULL_YEAR, isLongEnough } from './limits.js';
import { rangeOf } from './regression.js';
import { AIR, withTemperature } from './seasons.js';

/** No season keeps a crack still for this long. Movement that went on for over half a year needs a whole year of rest. */
const REST_TO_SETTLE = 270 * DAY;

/** A pace has risen when it is this many times what it was. */
const FASTER = 1.5;

// Shares of a swing that varies: a drift that cannot exceed the first is lost in it, one that measures under the second
// has come back to where it was, and one over the third is more than a dry year usually does.
const LOST_IN_SWING = 0.42;
const BACK_AGAIN = 0.05;
const BEYOND_SWING = 0.4;

/**
 * Reads a verdict from a model of model.js. With it come the `drift` that was measured, if a year allows one, and the
 * `episode` of movement that the verdict is about: `{from, to, size, settlesAt}`.
 */
export function judge(days, model, { limits, resolution }) {
  const [first, latest] = [days[0].at, days.at(-1).at];
  // A change of one division may be a hair's breadth, so it is not yet clear.
  const clear = Math.max(limits.clearMovement, 1.5 * resolution);
  const stretches = stretchesOf(model, first, latest, limits);
  const episode = latestEpisode(stretches, model, limits);
  const speedingUp = isSpeedingUp(stretches);
  const over = (from, to) => judgeDrift(model, model.driftBetween(from, to), { limits, resolution });

  if (episode && latest >= episode.settlesAt) {
    const since = latest - episode.to >= FULL_YEAR && isLongEnough(days) ? over(episode.to, latest) : {};
    return { ...since, episode, verdict: since.verdict === 'progressive' ? 'progressive' : 'settled' };
  }
  if (!isLongEnough(days)) {
    return hasClearlyMoved(days, model, clear, limits)
      ? { verdict: 'moving', episode, speedingUp }
      : { verdict: 'too-early' };
  }
  const dated = model.ramps.filter(({ dates }) => dates > 0);
  if (!episode || dated.length === 0) return over(first, latest);

  // What began within the last year has not met the same season twice. It is a departure from what went before.
  const departedAt = Math.min(latest, ...dated.map(({ from }) => from).filter((from) => latest - from < FULL_YEAR));
  const end = Math.min(departedAt, episode.to);
  const start = stretches.findLast(({ from }) => from >= episode.from && end - from >= FULL_YEAR)?.from;
  const before = start === undefined ? null : over(start, end);
  const recent = departedAt < episode.to ? episodeBetween(model, Math.max(departedAt, episode.from), episode.to) : null;
  const isClear = (moved) => moved && Math.abs(moved.size) >= clear;
  const hasTurned = isClear(recent) && recent.size * before?.drift.perYear < 0;
  if (before?.verdict === 'progressive' && !hasTurned) {
    return { ...before, speedingUp, episode: isClear(recent) ? recent : null };
  }
  if (before && !recent) return { ...before, verdict: 'inconclusive' };
  const moved = recent ?? episode;
  return { verdict: isClear(moved) ? 'moving' : 'inconclusive', episode: moved, speedingUp };
}

/** The trend cut wherever its pace changes. */
function stretchesOf({ ramps, movedBetween }, first, latest, limits) {
  const times = [...new Set([first, latest, ...ramps.flatMap(({ from, to }) => [from, to])])].sort((a, b) => a - b);
  return times.slice(1).map((to, index) => {
    const from = times[index];
    const { value, margin } = movedBetween(from, to);
    const pace = (value * YEAR) / (to - from);
    const moves = Math.abs(pace) >= limits.slowestDrift && Math.abs(value) > Math.max(margin, limits.slowestDrift);
    return { from, to, pace, moves };
  });
}

function episodeBetween({ movedBetween }, from, to) {
  const rest = to - from > YEAR / 2 ? FULL_YEAR : REST_TO_SETTLE;
  return { from, to, size: movedBetween(from, to).value, settlesAt: to + rest };
}

/** The latest movement, with any before it that went the same way after a pause of under a year. */
function latestEpisode(stretches, model, limits) {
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

function isSpeedingUp(stretches) {
  const [before, last] = [stretches.at(-2), stretches.at(-1)];
  return Boolean(before?.moves) && last.moves && last.pace / before.pace >= FASTER;
}

function mostThermalMovement(days, limits) {
  const temperatures = withTemperature(days).map(AIR);
  return temperatures.length > 1 ? limits.mostPerDegree * rangeOf(temperatures) : null;
}

export const hasSurelyMoved = (days, limits) =>
  Math.abs(days.at(-1).value - days[0].value) - (mostThermalMovement(days, limits) ?? 0) >= limits.sureMovement;

/** Under a year: whether the gauge has moved by more than its temperatures and its scatter can account for. */
function hasClearlyMoved(days, { trendOn, scatter, seasons }, clear, limits) {
  if (hasSurelyMoved(days, limits)) return true;
  // Temperatures that are too few to fit might still explain it, and so might those that nobody noted.
  const unfitted = mostThermalMovement(days, limits) ?? limits.clearMovement;
  const needed = clear + (seasons.thermal.length > 0 ? 0 : unfitted);
  const moved = Math.min(rangeOf(days.map(trendOn)), rangeOf(days.map(({ value }) => value)));
  return moved >= Math.max(needed, CLEAR_OF_SCATTER * scatter);
}

function judgeDrift({ varyingSwing, readingError }, drift, { limits, resolution }) {
  const { perYear, margin, years, fit } = drift;
  const pace = Math.abs(perYear);
  // Years that differ are in the margin already, and would count twice as scatter.
  const scatter = varyingSwing > 0 ? readingError : fit.scatter;
  const standsClear = pace * years >= Math.max(CLEAR_OF_SCATTER * scatter, 1.5 * resolution);
  // A drift moves every season. If one end of the swing has stayed put, it may be the swing that changed.
  const agrees = (other) =>
    other.perYear * Math.sign(perYear) > other.margin * (years < 2 || fit.cycle.kind === null ? 0.9 : 0.5);
  const drifts = pace > margin && pace >= limits.slowestDrift && standsClear;
  const found = (verdict) => ({ verdict, drift });

  if (drifts && drift.others().every(agrees) && !drift.mayBeOneStep()) return found('progressive');
  if (pace >= Math.max(limits.sureMovement, BEYOND_SWING * varyingSwing) && standsClear) return found('moving');
  const isBounded = pace + margin < Math.max(limits.doubtfulDrift, LOST_IN_SWING * varyingSwing);
  if (drifts || !(isBounded || pace < BACK_AGAIN * varyingSwing)) return found('inconclusive');
  return found(fit.cycle.swing >= limits.seasonalSwing ? 'seasonal' : 'stable');
}
