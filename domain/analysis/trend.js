import { gainOfColumn } from './noise.js';
import { LEVEL, least, sumOf } from './regression.js';

// Lasting movement is a sum of ramps. A ramp is still until one reading, moves evenly until another, and is still again.
// So a steady drift is a ramp from the first reading to the last, a step is one between two neighbours, and a late start
// is one that ends at the latest reading. Each has to pay for itself by fitting better, in units of deviance.

const TERM_COST = 3;
/** A ramp's dates are picked from many, so chance alone would find one that helps a little. */
const dateCost = (count) => 2 + 1.5 * Math.log(count);
const MOST_RAMPS = 4;
const FIRST_SEARCH_PARTS = 10;

function rampBetween(from, to) {
  const share = ({ at }) => Math.min(Math.max((at - from) / (to - from), 0), 1);
  return { from, to, share };
}

const steadyRamp = (days) => ({ ...rampBetween(days[0].at, days.at(-1).at), isSteady: true });
const termsOf = (seasons, ramps) => [LEVEL, ...ramps.map(({ share }) => share), ...seasons.terms];

/** A fit of these seasons and ramps. The lower its `score`, the better it earns its keep. */
export function fitModel(fitter, seasons, ramps) {
  const fit = fitter.fit(termsOf(seasons, ramps));
  const count = fitter.days.length;
  const dates = ramps.reduce((sum, ramp) => sum + (ramp.dates ?? 0), 0);
  const cost = TERM_COST * (seasons.terms.length + ramps.length) + dateCost(count) * dates;
  // With few readings to spare, any term helps a lot.
  const spare = fit.freedom - dates;
  const seasonCoefficients = fit.coefficients.slice(1 + ramps.length);
  return {
    seasons,
    seasonCoefficients,
    ramps: ramps.map((ramp, index) => ({ ...ramp, size: fit.coefficients[1 + index] })),
    filter: fit.filter,
    freedom: fit.freedom,
    score: spare > dates ? fit.deviance + cost * Math.sqrt(count / spare) : Infinity,
    trendOn: sumOf(termsOf({ terms: [] }, ramps), fit.coefficients),
    seasonOn: sumOf(seasons.terms, seasonCoefficients),
    /** The lasting movement between two times, as `{value, margin}`. */
    movedBetween: (from, to) =>
      fit.estimate([
        0,
        ...ramps.map(({ share }) => share({ at: to }) - share({ at: from })),
        ...seasons.terms.map(() => 0),
      ]),
  };
}

/** The model with a drift of its own from this time on, so that the drift can be measured even where it is slight. */
export function withDriftSince(fitter, { seasons, ramps }, from) {
  const latest = fitter.days.at(-1).at;
  const hasOne = ramps.some((ramp) => ramp.from <= from && ramp.to === latest);
  return fitModel(fitter, seasons, hasOne ? ramps : [...ramps, { ...rampBetween(from, latest), isSteady: true }]);
}

/** Of the `accounts` of the seasons, the model that fits best with a drift, one ramp, both or neither. */
export function chooseSeasons(fitter, accounts, smallest) {
  const steady = steadyRamp(fitter.days);
  const models = accounts.flatMap((seasons) =>
    [[], [steady]]
      .flatMap((ramps) => [ramps, [...ramps, bestRamp(fitter.days, fitter.plainest, termsOf(seasons, ramps))]])
      .map((ramps) => fitModel(fitter, seasons, ramps)),
  );
  return bestOf(models, smallest);
}

/** Starts from `ramps`, and adds, drops or moves one for as long as that improves the score. */
export function chooseRamps(fitter, { seasons, ramps: start }, smallest) {
  const steady = steadyRamp(fitter.days);
  let best = bestOf(
    [[], [steady], start].map((ramps) => fitModel(fitter, seasons, ramps)),
    smallest,
  );
  for (let round = 0; round <= MOST_RAMPS; round++) {
    const { ramps, filter } = best;
    const fewer = ramps.map((dropped) => ramps.filter((ramp) => ramp !== dropped));
    const bases = [ramps, ...fewer, ...(ramps.some(({ isSteady }) => isSteady) ? [] : [[steady, ...ramps]])];
    const grown = bases.flatMap((base) =>
      [...new Set([fitter.plainest, filter])].map((one) => [
        ...base,
        bestRamp(fitter.days, one, termsOf(seasons, base)),
      ]),
    );
    const tried = [...bases, ...grown].filter(({ length }) => length <= MOST_RAMPS);
    const next = bestOf(
      tried.map((some) => fitModel(fitter, seasons, some)),
      smallest,
    );
    if (!(next.score < best.score - 1)) break;
    best = next;
  }
  return best;
}

/** Whether one sudden step would fit as well as all the model's ramps do. */
export function stepFitsAsWell(fitter, { seasons, ramps }) {
  const { days, plainest } = fitter;
  const gainOf = rampGains(days, plainest, termsOf(seasons, []));
  const index = least([...days.keys()].slice(1), (i) => -gainOf([i - 1, i]));
  const devianceOf = (some) => fitter.fit(termsOf(seasons, some)).deviance;
  return devianceOf([rampBetween(days[index - 1].at, days[index].at)]) <= devianceOf(ramps);
}

/** A ramp under the `smallest` movement that counts is left to the noise. */
function bestOf(models, smallest) {
  const counts = ({ isSteady, size }) => isSteady || Math.abs(size) >= smallest;
  return least(models, ({ ramps, score }) => (ramps.every(counts) ? score : Infinity));
}

function rampGains(days, filter, terms) {
  const gainOf = gainOfColumn(filter, terms);
  const column = new Float64Array(days.length);
  return ([first, last]) => {
    column.fill(0, 0, first).fill(1, last);
    for (let i = first; i < last; i++) column[i] = (days[i].at - days[first].at) / (days[last].at - days[first].at);
    return gainOf(column);
  };
}

/** The ramp that adds most to `terms`: the best on a coarse grid, whose ends then move in ever smaller strides. */
function bestRamp(days, filter, terms) {
  const gainOf = rampGains(days, filter, terms);
  const end = days.length - 1;
  const bestAmong = (pairs) =>
    least(
      pairs.filter(([first, last]) => first >= 0 && first < last && last <= end),
      (pair) => -gainOf(pair),
    );

  let stride = Math.ceil(end / FIRST_SEARCH_PARTS);
  const grid = [...days.keys()].filter((index) => index % stride === 0 || index >= end - 1);
  let best = bestAmong(grid.flatMap((first) => grid.map((last) => [first, last])));
  while (stride >= 1) {
    const [first, last] = best;
    const moves = [0, -stride, stride];
    best = bestAmong(moves.flatMap((early) => moves.map((late) => [first + early, last + late])));
    if (best[0] === first && best[1] === last) stride = Math.floor(stride / 2);
  }
  const [first, last] = best;
  const dates = first === 0 || last === end || last === first + 1 ? 1 : 2;
  return { ...rampBetween(days[first].at, days[last].at), dates };
}
