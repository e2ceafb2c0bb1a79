import { LEVEL, sumOf } from './regression.js';

// Chooses among models, each an account of the seasons plus some of the ramps of ramps.js. Every term has to pay for
// itself by fitting better, in units of deviance. `fitter` is one of noise.js, with the series' `shapes` from createRamps.

const TERM_COST = 3;
/** A ramp's dates are picked from many, so chance alone would find one that helps a little. */
const dateCost = (count) => 2 * Math.log(count);
const MOST_RAMPS = 4;

export const isSteady = ({ dates }) => dates === 0;
const steadyRamp = ({ shapes, days }) => shapes.driftSince(days[0].at);
const termsOf = (seasons, ramps) => [LEVEL, ...ramps.map(({ share }) => share), ...seasons.terms];
const nameOf = (ramps) => String(ramps.map(({ from, to, dates }) => [from, to, dates]).sort());

/** A fit of these seasons and ramps. The lower its `score`, the better it earns its keep. */
function fitModel(fitter, seasons, ramps) {
  const fit = fitter.fit(termsOf(seasons, ramps));
  const count = fitter.days.length;
  const dates = ramps.reduce((sum, ramp) => sum + ramp.dates, 0);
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
  const hasOne = ramps.some((ramp) => ramp.from <= from && ramp.to === fitter.days.at(-1).at);
  return fitModel(fitter, seasons, hasOne ? ramps : [...ramps, fitter.shapes.driftSince(from)]);
}

/** The model with a change of pace at this time, whether or not it pays for itself. */
export const withBendAt = (fitter, { seasons, ramps }, time) =>
  fitModel(fitter, seasons, [...ramps, fitter.shapes.driftSince(time)]);

/** Of the `accounts` of the seasons, the model that fits best with a drift, one ramp, both, neither, or two steps. */
export function chooseSeasons(fitter, accounts, counts) {
  const models = accounts.flatMap((seasons) =>
    [[], [steadyRamp(fitter)]]
      .flatMap((ramps) => [ramps, [...ramps, fitter.shapes.best(fitter.plainest, termsOf(seasons, ramps))]])
      .map((ramps) => fitModel(fitter, seasons, ramps)),
  );
  const best = bestOf(models, counts);
  if (best.ramps.length === 0) return best;
  // Two steps look much like a drift with a cycle, and no single change leads from that model to them.
  const andStep = (ramps) => [...ramps, fitter.shapes.bestStep(fitter.plainest, termsOf(accounts[0], ramps))];
  return bestOf([best, fitModel(fitter, accounts[0], andStep(andStep([])))], counts);
}

/** Starts from `ramps`, and adds, drops or moves one for as long as that improves the score. */
export function chooseRamps(fitter, { seasons, ramps: start }, counts) {
  const steady = steadyRamp(fitter);
  const tried = new Set();
  const fitUntried = (lists) =>
    lists
      .filter((ramps) => ramps.length <= MOST_RAMPS && !tried.has(nameOf(ramps)) && tried.add(nameOf(ramps)))
      .map((ramps) => fitModel(fitter, seasons, ramps));

  let best = bestOf(fitUntried([[], [steady], start]), counts);
  for (let round = 0; round <= MOST_RAMPS; round++) {
    const { ramps, filter } = best;
    const fewer = ramps.map((dropped) => ramps.filter((ramp) => ramp !== dropped));
    const bases = [ramps, ...fewer, ...(ramps.some(isSteady) ? [] : [[steady, ...ramps]])];
    const grown = bases.flatMap((base) =>
      [...new Set([fitter.plainest, filter])].map((one) => [...base, fitter.shapes.best(one, termsOf(seasons, base))]),
    );
    const next = bestOf([best, ...fitUntried([...bases, ...grown])], counts);
    if (!(next.score < best.score - 1)) break;
    best = next;
  }
  return best;
}

/** By how much one sudden step would fit better than all the model's ramps do. */
export function leadOfStep(fitter, { seasons, ramps }) {
  const devianceOf = (some) => fitter.fit(termsOf(seasons, some)).deviance;
  return devianceOf(ramps) - devianceOf([fitter.shapes.bestStep(fitter.plainest, termsOf(seasons, []))]);
}

/** Movement that does not `count` is left to the noise. */
function bestOf(models, counts) {
  return [...models].sort((a, b) => a.score - b.score || 0).find(counts) ?? models[0];
}
