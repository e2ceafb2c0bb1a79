import { tidy } from '../numbers.js';
import { DAY, toIso } from '../time.js';
import { dailyMeans, resolutionShown } from './days.js';
import { expectedBand } from './expected.js';
import { hasSurelyMoved, judge } from './judge.js';
import { ENOUGH_READINGS, FULL_YEAR, VERDICT_LIMITS, isLongEnough, spanOf } from './limits.js';
import { modelDays } from './model.js';
import { LEVEL, least, mean, regress } from './regression.js';
import { AIR, canUseTemperature, withTemperature } from './seasons.js';
import { withoutLoneDays } from './slips.js';
import { isSteady } from './trend.js';

const FEWEST_FOR_A_LINE = 3;
const CALM = ['stable', 'seasonal', 'settled'];

/** Movement that has only just begun is looked for against the days before these. */
const LATELY = 100 * DAY;
const UNUSUAL_IN_SCATTERS = 2.5;

/**
 * Is it moving, or only breathing with the seasons? `samples` are a gauge's approved readings in any order, or means
 * of them with a `count`. The gauge must be one that `hasVerdict`. docs/verdict.md describes the result.
 */
export function analyse(gauge, samples) {
  const limits = VERDICT_LIMITS[gauge.unit];
  const days = dailyMeans(gauge, samples);
  const scale = { limits, resolution: resolutionShown(gauge, days, limits) };
  if (days.length < FEWEST_FOR_A_LINE) return report(days, examineFew(days, limits), scale);

  const byCalendar = () => examine(gauge, days, { ...scale, usesTemperature: false });
  if (!canUseTemperature(days)) return report(days, byCalendar(), scale);

  const byTemperature = examine(gauge, withTemperature(days), { ...scale, usesTemperature: true });
  // Movement must not go unseen just because the latest readings came without a temperature.
  if (days.at(-1).tempC === null) {
    const withLatest = byCalendar();
    const hasNews = withLatest.jump || withLatest.episode?.to > byTemperature.kept.at(-1).at;
    const isStale = days.at(-1).at - byTemperature.kept.at(-1).at >= FULL_YEAR / 2;
    if (hasNews || isStale) return report(days, withLatest, scale);
  }
  return report(days, byTemperature, scale);
}

/** Two readings make no pattern, but the second may be far enough from the first to ask for a third. */
function examineFew(days, limits) {
  const jump =
    days.length > 1 && hasSurelyMoved(days, limits) ? { at: days[1].at, size: days[1].value - days[0].value } : null;
  return { verdict: jump ? 'moving' : 'too-early', jump, kept: days, slips: [] };
}

/** A lone reading among the others is a slip. The latest has none after it to say so, and is a `jump` until one comes. */
function examine(gauge, days, options) {
  const { limits, resolution, usesTemperature } = options;
  const kept = withoutLoneDays(days, { usesTemperature, smallest: Math.max(limits.clearMovement, 1.5 * resolution) });
  const isKept = new Set(kept);
  const model = modelDays(gauge, kept, options);
  const found = {
    ...judge(kept, model, options),
    model,
    kept,
    slips: days.slice(0, -1).filter((day) => !isKept.has(day)),
  };

  const latest = days.at(-1);
  if (!isKept.has(latest)) {
    const jump = { at: latest.at, size: latest.value - kept.at(-1).value };
    return { ...found, jump, verdict: found.verdict === 'progressive' ? 'progressive' : 'moving' };
  }
  const size = CALM.includes(found.verdict) ? unusualLatest(kept, model, limits) : null;
  return size === null ? found : { ...found, jump: { at: latest.at, size }, verdict: 'inconclusive' };
}

/** How far the latest reading is from the gauge's pattern, if that is unusual for it. */
function unusualLatest(days, { trendOn, seasonOn, variationOn, ramps }, limits) {
  const latest = days.at(-1);
  // A slight drift in a calm gauge may be the very movement that is looked for.
  const steady = ramps.find(isSteady);
  const residualOf = (day) => day.value - seasonOn(day) - trendOn(day) + (steady ? steady.size * steady.share(day) : 0);
  const earlier = days.filter(({ at }) => at < latest.at - LATELY).map(residualOf);
  if (earlier.length < FEWEST_FOR_A_LINE) return null;
  const centre = mean(earlier);
  const size = residualOf(latest) - centre;
  const scatter = Math.sqrt(mean(earlier.map((residual) => (residual - centre) ** 2)));
  const isBeyondAll = earlier.every((residual) => (size + centre - residual) * Math.sign(size) >= limits.clearMovement);
  const isRare = isBeyondAll || Math.abs(size) >= UNUSUAL_IN_SCATTERS * scatter;
  return isRare && Math.abs(size) >= Math.max(limits.doubtfulDrift, UNUSUAL_IN_SCATTERS * variationOn(latest))
    ? size
    : null;
}

/** The change since the first reading, or since a turning point if the gauge has come back a good way from there. */
function plainChange(days) {
  const latest = days.at(-1);
  const distanceOf = ({ value }) => Math.abs(latest.value - value);
  const furthest = least(days, (day) => -distanceOf(day));
  const start = distanceOf(days[0]) >= distanceOf(furthest) / 2 ? days[0] : furthest;
  return { from: start.at, to: latest.at, size: latest.value - start.value };
}

/** Movement per °C. It would mislead for a cycle that the temperature does not drive. */
function perDegreeOf({ seasons, seasonCoefficients, seasonOn, cycle }, days) {
  if (seasons.thermal.length === 0) return null;
  if (seasons.calendar.length > 0) {
    return cycle.kind === 'thermal' ? regress(days, [LEVEL, AIR], seasonOn).coefficients[1] : null;
  }
  if (seasons.lagDays > 0 && cycle && cycle.kind !== 'thermal') return null;
  return seasonCoefficients.slice(0, seasons.thermal.length).reduce((sum, coefficient) => sum + coefficient);
}

const basisOf = ({ thermal, calendar }) =>
  thermal.length > 0 ? 'temperature' : calendar.length > 0 ? 'annual-cycle' : 'none';
const figure = (number) => (number == null ? null : tidy(number));

function report(days, found, { limits, resolution }) {
  const { verdict, model, episode, kept, slips, jump } = found;
  const fit = found.drift?.fit ?? model;
  const drift = found.drift ?? (isLongEnough(kept) ? model.driftBetween(kept[0].at, kept.at(-1).at) : null);
  const cycle = fit?.cycle?.swing >= limits.seasonalSwing ? fit.cycle : null;
  const counted = days.filter((day) => !slips.includes(day) && (day.at !== jump?.at || kept.at(-1) === day));
  const whole = counted.length > 1 && {
    from: counted[0].at,
    to: counted.at(-1).at,
    size: counted.at(-1).value - counted[0].value,
  };
  const hasStopped = episode && episode.to < kept.at(-1).at - LATELY / 3;
  // Under a year the fit is only a test, and the readings themselves say best what happened.
  const observed =
    (isLongEnough(kept) || hasStopped ? episode : null) ??
    (verdict === 'moving' && !drift ? plainChange(counted) : whole);
  return {
    verdict,
    observed: observed
      ? {
          from: toIso(observed.from),
          to: toIso(observed.to),
          size: figure(observed.size),
          isEpisode: observed === episode,
        }
      : null,
    settlesAt: hasStopped ? toIso(episode.settlesAt) : null,
    speedingUp: Boolean(found.speedingUp),
    jump: jump ? { at: toIso(jump.at), size: figure(jump.size) } : null,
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
    perDegree: figure(fit && (verdict === 'moving' && !fit.cycle ? null : perDegreeOf(fit, kept))),
    basis: fit ? basisOf(fit.seasons) : 'none',
    lagDays: fit?.seasons.calendar.length > 0 && fit.seasons.thermal.length > 0 ? null : (fit?.seasons.lagDays ?? 0),
    scatter: figure(fit?.scatter),
    seasonalSwing: figure(fit?.cycle?.swing),
    resolution: resolution || null,
    needs: {
      days: Math.max(0, Math.ceil((FULL_YEAR - spanOf(kept)) / DAY)),
      readings: Math.max(0, ENOUGH_READINGS - kept.length),
    },
    daysWithoutTemperature: fit?.seasons.thermal.length > 0 ? days.length - withTemperature(days).length : 0,
    slips: slips.map(({ at }) => toIso(at)),
    expected: (isLongEnough(kept) ? expectedBand(kept, model, found, resolution) : []).map(({ at, low, high }) => ({
      at: toIso(at),
      low: figure(low),
      high: figure(high),
    })),
    points: dailyPoints(days, isLongEnough(kept) ? kept : [], fit, Boolean(cycle)),
  };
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
