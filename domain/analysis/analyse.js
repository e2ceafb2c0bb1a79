import { tidy } from '../numbers.js';
import { DAY, YEAR, toIso } from '../time.js';
import { dailyMeans } from './days.js';
import { CLEAR_OF_SCATTER, ENOUGH_READINGS, FULL_YEAR, VERDICT_LIMITS, isLongEnough, spanOf } from './limits.js';
import { canUseTemperature, withTemperature } from './seasons.js';
import { fitTrends } from './trend.js';

const FEWEST_FOR_A_LINE = 3;

/**
 * Is it moving, or only breathing with the seasons? `samples` are a gauge's approved readings in any order, or means
 * of them with a `count`. The gauge must be one that `hasVerdict`.
 */
export function analyse(gauge, samples) {
  const limits = VERDICT_LIMITS[gauge.unit];
  const days = dailyMeans(gauge, samples);
  if (days.length < FEWEST_FOR_A_LINE) return report(days, { verdict: 'too-early', slips: [] });

  const byCalendar = () => judge(days, isLongEnough(days) ? 'annual-cycle' : 'none', limits);
  if (!canUseTemperature(days)) return report(days, byCalendar());

  const byTemperature = judge(withTemperature(days), 'temperature', limits);
  // Movement must not go unseen just because the latest readings came without a temperature.
  if (byTemperature.verdict !== 'progressive' && days.at(-1).tempC === null) {
    const withLatest = byCalendar();
    const isLongGap = days.at(-1).at - byTemperature.fit.days.at(-1).at >= FULL_YEAR / 2;
    const hasMoved = withLatest.verdict === 'progressive' && (isLongGap || hasSurelyMoved(withLatest.fit, limits));
    if (hasMoved) return report(days, withLatest);
  }
  return report(days, byTemperature);
}

function judge(days, basis, limits) {
  const { whole, recent, slips } = fitTrends(days, basis, limits);
  const spansAYear = (fit) => isLongEnough(days) && fit.years * YEAR >= FULL_YEAR;
  const fit = recent.find((window) => spansAYear(window) || hasSurelyMoved(window, limits)) ?? whole;
  if (hasSurelyMoved(fit, limits) && Math.abs(fit.drift) >= limits.slowestDrift) {
    return { verdict: 'progressive', fit, slips };
  }
  return { verdict: isLongEnough(days) ? classify(fit, limits) : 'too-early', fit, slips };
}

function hasSurelyMoved(fit, limits) {
  return (Math.abs(fit.drift) - fit.margin) * fit.years > limits.sureMovement + unprovenSeasons(fit, limits);
}

/** What the seasons might still account for, until a whole year has shown what they do to this gauge. */
function unprovenSeasons({ basis, days, since, years, scatter }, limits) {
  if (Math.max(since - days[0].at, years * YEAR) >= FULL_YEAR && basis !== 'none') return 0;
  if (basis === 'temperature') return CLEAR_OF_SCATTER * scatter;
  return limits.unknownSeasons * Math.sin(Math.PI * Math.min(years, 0.5));
}

function classify({ drift, margin, years, scatter, swing }, limits) {
  const pace = Math.abs(drift);
  if (pace > margin && pace >= limits.slowestDrift && pace * years >= CLEAR_OF_SCATTER * scatter) return 'progressive';
  if (pace + margin >= limits.doubtfulDrift) return 'inconclusive';
  return swing >= limits.seasonalSwing ? 'seasonal' : 'stable';
}

const figure = (number) => (number == null ? null : tidy(number));

function report(days, { verdict, fit, slips }) {
  const placeInFit = new Map(fit?.days.map((day, i) => [day, i]));
  return {
    verdict,
    driftPerYear: figure(fit?.drift),
    driftInterval: fit ? [figure(fit.drift - fit.margin), figure(fit.drift + fit.margin)] : null,
    perDegree: figure(fit?.perDegree),
    basis: fit?.basis ?? 'none',
    lagDays: fit ? fit.lagDays : 0,
    scatter: figure(fit?.scatter),
    seasonalSwing: figure(fit?.swing),
    totalDrift: figure(fit && fit.drift * fit.years),
    recent:
      fit?.earlierMovement == null ? null : { since: toIso(fit.since), earlierMovement: figure(fit.earlierMovement) },
    needs: {
      days: Math.max(0, Math.ceil((FULL_YEAR - spanOf(days)) / DAY)),
      readings: Math.max(0, ENOUGH_READINGS - days.length),
    },
    slips: slips.map(({ at }) => toIso(at)),
    points: days.map((day) => ({
      at: toIso(day.at),
      value: figure(day.value),
      tempC: figure(day.tempC),
      corrected: figure(fit?.corrected[placeInFit.get(day)]),
      trend: figure(fit?.trend[placeInFit.get(day)]),
    })),
  };
}
