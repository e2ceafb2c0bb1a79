import { DAY } from '../time.js';
import { episodeBetween, isSpeedingUp, latestEpisode, stretchesOf } from './episodes.js';
import { CLEAR_OF_SCATTER, FULL_YEAR, isLongEnough, isOnTheMove } from './limits.js';
import { rangeOf } from './regression.js';
import { AIR, withTemperature } from './seasons.js';

/** A drift is too slow for a shorter pause to show. */
const SHORTEST_PAUSE = 120 * DAY;

// Shares of a swing that varies: a drift that cannot exceed the first is lost in it, one that measures under the second
// has come back to where it was, and one over the third is more than a dry year usually does.
const LOST_IN_SWING = 0.42;
const BACK_AGAIN = 0.05;
const BEYOND_SWING = 0.4;

/** Fewer may be one step and a flicker. */
const DIVISIONS_OF_DRIFT = 2.5;

/** A step's date is picked from many, so it fits a long record this much better than a drift by chance, in deviance. */
const STEP_LEAD = 6;

/** After one year, a very dry season may pass for a drift of this share of the swing. After these, for none. */
const DRY_SEASON = { share: 1.2, years: 2.2 };

/**
 * Reads a verdict from a model of model.js. With it come the `drift` that was measured, if a year allows one, and the
 * `episode` of movement that the verdict is about: `{from, to, size, settlesAt}`. A drift that has stopped of late has
 * its episode in `paused`.
 */
export function judge(days, model, scale) {
  const [first, latest] = [days[0].at, days.at(-1).at];
  const stretches = stretchesOf(model, first, latest, scale.limits);
  const episode = latestEpisode(stretches, model, scale.limits);
  const found = judgeEpisode(days, model, { stretches, episode }, scale);
  const isDrifting =
    episode &&
    found.drift &&
    !found.episode &&
    !found.paused &&
    ['progressive', 'inconclusive'].includes(found.verdict);
  if (isDrifting && hasFadedOut(model, found.drift, first, scale.limits)) {
    return { verdict: 'settled', episode: episodeBetween(model, episode.from, latest - FULL_YEAR) };
  }
  const movement = { from: episode?.from ?? first, lastStretch: stretches.at(-1), clear: scale.clear };
  return { ...found, speedingUp: isOnTheMove(found.verdict) && isSpeedingUp(days, model, movement) };
}

/**
 * Settlement dies away so gently that no date ends it. Whether the last year has been still, and either clearly slower
 * than this drift, or the drift is only the faint tail of a large movement.
 */
function hasFadedOut(model, { from, to, perYear, years }, first, limits) {
  if (years < 2) return false;
  const { value, margin } = model.movedSince(to - FULL_YEAR, from);
  const [pace, sign] = [Math.abs(perYear), Math.sign(perYear)];
  const isTail =
    pace < limits.doubtfulDrift &&
    sign * model.movedBetween(first, from).value >= Math.max(limits.sureMovement, 2 * pace * years);
  return (
    Math.abs(value) < limits.slowestDrift && (isTail || sign * value + margin < Math.min(pace, limits.doubtfulDrift))
  );
}

function judgeEpisode(days, model, { stretches, episode }, { limits, resolution, clear }) {
  const [first, latest] = [days[0].at, days.at(-1).at];
  const over = (from, to) => judgeDrift(model, model.driftBetween(from, to), { limits, resolution });

  if (episode && latest >= episode.settlesAt) {
    const since = latest - episode.to >= FULL_YEAR && isLongEnough(days) ? over(episode.to, latest) : {};
    return since.verdict === 'progressive' ? since : { ...since, episode, verdict: 'settled' };
  }
  if (!isLongEnough(days)) {
    return hasClearlyMoved(days, model, clear, limits) ? { verdict: 'moving', episode } : { verdict: 'too-early' };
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
    return {
      ...before,
      episode: isClear(recent) ? recent : null,
      paused: latest - episode.to > SHORTEST_PAUSE ? episode : null,
    };
  }
  if (before && !recent) return { ...before, verdict: 'inconclusive' };
  const moved = recent ?? episode;
  return { verdict: isClear(moved) ? 'moving' : 'inconclusive', episode: moved };
}

function mostThermalMovement(days, limits) {
  const temperatures = withTemperature(days).map(AIR);
  return temperatures.length > 1 ? limits.mostPerDegree * rangeOf(temperatures) : null;
}

export const hasSurelyMoved = (days, { limits, clear }) =>
  Math.abs(days.at(-1).value - days[0].value) - (mostThermalMovement(days, limits) ?? 0) >=
  Math.max(limits.sureMovement, clear);

/** Under a year: whether the gauge has moved by more than its temperatures and its scatter can account for. */
function hasClearlyMoved(days, { trendOn, scatter, seasons }, clear, limits) {
  if (hasSurelyMoved(days, { limits, clear })) return true;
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
  const standsClear = pace * years >= Math.max(CLEAR_OF_SCATTER * scatter, DIVISIONS_OF_DRIFT * resolution);
  // A drift moves every season. If one end of the swing has stayed put, it may be the swing that changed.
  // Once the season of rest is known and has been seen twice, the others need only lean the same way.
  const hasRestedTwice = years >= 2 && fit.cycle.kind !== null;
  const agrees = (other) => other.perYear * Math.sign(perYear) > (hasRestedTwice ? 0 : 0.9 * other.margin);
  const mayBeOneStep = () => drift.leadOfStep() >= (hasRestedTwice ? STEP_LEAD : 0);
  const drifts = pace > margin && pace >= limits.slowestDrift && standsClear;
  const outrunsSeasons =
    pace >= (DRY_SEASON.share * varyingSwing * (DRY_SEASON.years - years)) / (DRY_SEASON.years - 1);
  const found = (verdict) => ({ verdict, drift });

  if (drifts && outrunsSeasons && drift.others().every(agrees) && !mayBeOneStep()) return found('progressive');
  if (pace >= Math.max(limits.sureMovement, BEYOND_SWING * varyingSwing) && standsClear) return found('moving');
  const isBounded = pace + margin < Math.max(limits.doubtfulDrift, LOST_IN_SWING * varyingSwing);
  if (drifts || !(isBounded || pace < BACK_AGAIN * varyingSwing)) return found('inconclusive');
  return found(fit.cycle.swing >= limits.seasonalSwing ? 'seasonal' : 'stable');
}
