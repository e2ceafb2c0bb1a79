import { tidy } from '../numbers.js';
import { DAY, toIso } from '../time.js';
import { expectedBand } from './expected.js';
import { ENOUGH_READINGS, FULL_YEAR, isLongEnough, spanOf } from './limits.js';
import { LEVEL, least, mean, regress } from './regression.js';
import { AIR } from './seasons.js';

/** A shorter pause is not worth a mention. */
const SHORTEST_REST = 33 * DAY;

const figure = (number) => (number == null ? null : tidy(number));

/** What was `found` in these days, as plain data. docs/verdict.md lists the fields. */
export function resultOf(days, found, { limits, resolution }) {
  const { verdict, model, drift, kept, slips, jump } = found;
  const fit = drift?.fit ?? model;
  const cycle = fit?.cycle?.swing >= limits.seasonalSwing ? fit.cycle : null;
  const lastMoved = found.episode ?? found.paused;
  const isResting = lastMoved && lastMoved.to < kept.at(-1).at - SHORTEST_REST;
  const isFitted = isLongEnough(kept);
  const { thermal = [], calendar = [], lagDays = 0 } = fit?.seasons ?? {};
  // Movement per °C would mislead where the movement only keeps time with the temperature.
  const isThermal = isFitted ? !cycle || cycle.kind === 'thermal' : verdict === 'too-early';
  const perDegree = thermal.length > 0 && isThermal ? perDegreeOf(fit, kept) : null;
  return {
    verdict,
    observed: observedIn(found, isFitted || isResting, cycle),
    rest: isResting ? { since: toIso(lastMoved.to), settlesAt: toIso(lastMoved.settlesAt) } : null,
    speedingUp: Boolean(found.speedingUp),
    jump: jump
      ? { at: toIso(jump.day.at), size: figure(jump.size), isSudden: jump.isSudden, isRepeated: jump.day.count > 1 }
      : null,
    cycle: cycle && {
      kind: cycle.kind,
      highAt: toIso(cycle.high.at),
      lowAt: toIso(cycle.low.at),
      restAt: model.varyingSwing > 0 ? toIso(cycle.rest.at) : null,
      lagDays: cycle.lag === null ? null : Math.round(cycle.lag / DAY) + 0,
      highSeason: cycle.highSeason,
    },
    driftPerYear: figure(drift?.perYear),
    driftInterval: drift ? [figure(drift.perYear - drift.margin), figure(drift.perYear + drift.margin)] : null,
    totalDrift: figure(drift && drift.perYear * drift.years),
    recent:
      drift?.from > kept[0]?.at
        ? { since: toIso(drift.from), earlierMovement: figure(fit.movedBetween(kept[0].at, drift.from).value) }
        : null,
    perDegree: figure(perDegree),
    basis:
      perDegree !== null ? 'temperature' : isFitted && thermal.length + calendar.length > 0 ? 'annual-cycle' : 'none',
    lagDays: calendar.length > 0 && thermal.length > 0 ? null : lagDays,
    scatter: figure(fit?.scatter),
    seasonalSwing: figure(fit?.cycle?.swing),
    resolution: resolution || null,
    needs: {
      days: Math.max(0, Math.ceil((FULL_YEAR - spanOf(kept)) / DAY)),
      readings: Math.max(0, ENOUGH_READINGS - kept.length),
    },
    daysWithoutTemperature: found.unused ?? 0,
    slips: slips.map(({ at }) => toIso(at)),
    expected: (isFitted ? expectedBand(kept, model, found, resolution) : []).map(({ at, low, high }) => ({
      at: toIso(at),
      low: figure(low),
      high: figure(high),
    })),
    points: dailyPoints(days, isFitted ? kept : [], fit, Boolean(cycle)),
  };
}

/** Until the model `isTrusted` to date it, the readings themselves say best what happened. */
function observedIn({ verdict, episode, drift, kept }, isTrusted, cycle) {
  const described = ({ from, to, size }, isEpisode) => ({
    from: toIso(from),
    to: toIso(to),
    size: figure(size),
    isEpisode,
  });
  if (episode && isTrusted) return described(episode, true);
  if (kept.length < 2) return null;
  if (verdict === 'progressive') {
    const since = (from) => ({ from, to: drift.to, size: drift.fit.movedBetween(from, drift.to).value });
    const hasTurned = since(kept[0].at).size * drift.perYear < 0;
    if (cycle || hasTurned) return described(since(hasTurned ? drift.from : kept[0].at), false);
  }
  const [start, latest] = [verdict === 'moving' && !drift ? turningPoint(kept) : kept[0], kept.at(-1)];
  return described({ from: start.at, to: latest.at, size: latest.value - start.value }, false);
}

/** The first day, or the furthest one if the gauge has come back a good way from there. */
function turningPoint(days) {
  const distanceOf = ({ value }) => Math.abs(days.at(-1).value - value);
  const furthest = least(days, (day) => -distanceOf(day));
  return distanceOf(days[0]) >= distanceOf(furthest) / 2 ? days[0] : furthest;
}

function perDegreeOf({ seasons, seasonCoefficients, seasonOn }, days) {
  if (seasons.calendar.length > 0) return regress(days, [LEVEL, AIR], seasonOn).coefficients[1];
  return seasonCoefficients.slice(0, seasons.thermal.length).reduce((sum, coefficient) => sum + coefficient);
}

/** `corrected` is a day's value in an average season, and `trend` the lasting movement at that level. */
function dailyPoints(days, fitted, fit, hasSeasons) {
  const effects = new Map(fitted.map((day) => [day, fit.seasonOn(day)]));
  const average = mean([...effects.values()]);
  return days.map((day) => ({
    at: toIso(day.at),
    value: figure(day.value),
    tempC: figure(day.tempC),
    corrected: hasSeasons && effects.has(day) ? figure(day.value - effects.get(day) + average) : null,
    trend: effects.has(day) ? figure(fit.trendOn(day) + average) : null,
  }));
}
