import { DAY, YEAR } from '../time.js';
import { FULL_YEAR, isLongEnough, spanOf } from './limits.js';
import { effectiveCount, marginsOf } from './noise.js';
import { columnOf, combine, mean, regress } from './regression.js';
import { laggedSeasons, plainSeasons } from './seasons.js';
import { withoutSlips } from './slips.js';

const FREEDOM_FOR_LAG = 8;

// A likelihood ratio that chance passes less than once in a hundred series.
const EVIDENCE_FOR_LAG = 11;

// A change of pace must be this many margins, since its date is picked from many.
const CLEAR_BEND = 1.5;

/**
 * Fits value against time and the seasons. `whole` has one drift for all the days. `recent` lists the fits in which the
 * drift clearly changed at some date, with the drift since then: the best one, then the best that spans a year.
 */
export function fitTrends(allDays, basis, limits) {
  const fitTo = (some) => regress([...lineColumns(some), ...plainSeasons(some, basis).columns], valuesOf(some));
  const days = withoutSlips(allDays, fitTo, limits.smallestSlip);
  const [line, values] = [lineColumns(days), valuesOf(days)];
  const fitWith = (seasons, bend) => regress([...line, ...(bend ? [bend.column] : []), ...seasons.columns], values);
  const ranked = (seasons, bends) =>
    bends
      .map((bend) => ({ bend, fit: fitWith(seasons, bend) }))
      .sort((a, b) => a.fit.squaredError - b.fit.squaredError);

  const bends = possibleBends(days);
  const plain = plainSeasons(days, basis);
  const plainlyBent = ranked(plain, bends);
  const mayLag = basis === 'temperature' && isLongEnough(days);
  const seasons = chooseSeasons(
    plain,
    mayLag ? laggedSeasons(days) : [],
    (one) => fitWith(one, plainlyBent[0]?.bend),
    limits,
  );
  const describe = (fit, bend) => describeFit({ days, basis, seasons, limits }, fit, bend);

  const bent = (seasons === plain ? plainlyBent : ranked(seasons, bends)).filter(({ fit }) => fit.freedom >= 2);
  const overAYear = bent.find(({ bend }) => days.at(-1).at - bend.at >= FULL_YEAR);
  return {
    slips: days.length === allDays.length ? [] : allDays.filter((day) => !days.includes(day)),
    whole: describe(fitWith(seasons)),
    recent: [...new Set([bent[0], overAYear])]
      .filter(Boolean)
      .map(({ fit, bend }) => describe(fit, bend))
      .filter(({ bendIsClear }) => bendIsClear),
  };
}

const valuesOf = (days) => columnOf(days, ({ value }) => value);
const lineColumns = (days) => [
  new Float64Array(days.length).fill(1),
  columnOf(days, ({ at }) => (at - days[0].at) / YEAR),
];

/** Dates from a week to many years back, each with a good stretch before it and two readings or more after it. */
function possibleBends(days) {
  const span = spanOf(days);
  const longest = span - Math.min(span / 2, FULL_YEAR / 2);
  const bends = [];
  for (let window = (FULL_YEAR + DAY) / 1.35 ** 13; window <= longest; window *= 1.35) {
    const at = days.at(-1).at - window;
    if (days.length < 6 || at < days[2].at || at >= days.at(-2).at) continue;
    bends.push({ at, column: columnOf(days, (day) => Math.max(0, day.at - at) / YEAR) });
  }
  return bends;
}

function chooseSeasons(plain, lagged, fitWith, { leastScatter }) {
  const plainFit = fitWith(plain);
  if (lagged.length === 0 || plainFit.freedom < FREEDOM_FOR_LAG) return plain;
  const [best] = lagged
    .map((seasons) => ({ seasons, fit: fitWith(seasons) }))
    .sort((a, b) => a.fit.squaredError - b.fit.squaredError);
  const error = ({ squaredError, freedom }) => squaredError + freedom * leastScatter ** 2;
  const evidence = effectiveCount(best.fit) * Math.log(error(plainFit) / error(best.fit));
  return evidence > EVIDENCE_FOR_LAG ? best.seasons : plain;
}

function describeFit({ days, basis, seasons, limits }, fit, bend) {
  const { columns, coefficients } = fit;
  const firstSeason = bend ? 3 : 2;
  const times = days.map(({ at }) => at);
  const marginOf = marginsOf(fit, times, limits.leastScatter);
  const margin = (...indices) => marginOf(columns.map((column, c) => Number(indices.includes(c))));
  const seasonal = combine(columns.slice(firstSeason), coefficients.slice(firstSeason), days.length);
  const level = mean(seasonal);
  const since = bend?.at ?? days[0].at;
  return {
    days,
    basis,
    lagDays: seasons.lagDays,
    since,
    years: (days.at(-1).at - since) / YEAR,
    drift: coefficients[1] + (bend ? coefficients[2] : 0),
    margin: bend ? margin(1, 2) : margin(1),
    earlierMovement: bend ? (coefficients[1] * (since - days[0].at)) / YEAR : null,
    bendIsClear: Boolean(bend) && Math.abs(coefficients[2]) > CLEAR_BEND * margin(2),
    perDegree: seasons.perDegree(coefficients.slice(firstSeason)),
    scatter: Math.sqrt(fit.squaredError / fit.freedom),
    swing: Math.max(...seasonal) - Math.min(...seasonal),
    corrected: seasonal.map((effect, i) => days[i].value - effect + level),
    trend: combine(columns.slice(0, firstSeason), coefficients).map((value) => value + level),
  };
}
