import { remembered } from '../collections.js';
import { DAY } from '../time.js';
import { kalmanFilter } from './kalman.js';
import { columnOf, least, solve, studentT95, varianceOf, weightedSum } from './regression.js';

// What a fit leaves over is reading error, which is independent, plus a wander (damp, ground water) that fades with
// time. Neither the wander's share nor its memory can be pinned down from a short series, so every pair is weighted by
// its restricted likelihood. Working in days, not in steps, lets monthly, daily and uneven readings share one model.
// A faint wander with a long memory is left out: it is the drift that is being measured.
const WANDERS = [
  { memoryDays: 1, shares: [0.5] },
  { memoryDays: 5, shares: [0.5, 1] },
  { memoryDays: 15, shares: [0.5, 0.8, 1] },
  { memoryDays: 40, shares: [0.8, 0.95, 1] },
  { memoryDays: 120, shares: [0.95, 1] },
];

/** For how long a season stays drier or wetter than usual. */
const SEASON_MEMORY_DAYS = 180;

/**
 * Fits terms to these days by generalised least squares. `floor` is the least scatter to believe in, since a coarse
 * gauge can show the very same value for years. Each of `variations` is one account of how far a year may differ from
 * the usual one: a standard deviation for each day.
 */
export function createFitter(days, { floor, closeEnough = 0, variations = [() => 0] }) {
  const column = remembered((term) => columnOf(days, term));
  const fades = remembered((memoryDays) =>
    columnOf(days, ({ at }, i) => (i === 0 ? 0 : Math.exp((days[i - 1].at - at) / DAY / memoryDays))),
  );
  const filters = variations.flatMap((variation) => {
    const season = { loads: columnOf(days, (day) => variation(day) / floor), seasonFades: fades(SEASON_MEMORY_DAYS) };
    return WANDERS.flatMap(({ memoryDays, shares }) =>
      shares.map((share) => kalmanFilter(column, { ...season, share, wanderFades: fades(memoryDays) })),
    );
  });
  return {
    days,
    plainest: filters[0],
    fit: (terms) => averageFits(filters.map((filter) => fitThrough(filter, terms, { floor, closeEnough }))),
  };
}

const valueOf = ({ value }) => value;
const solveThrough = ({ whitened, product, count }, terms) => solve([...terms, valueOf].map(whitened), product, count);

function fitThrough(filter, terms, { floor, closeEnough }) {
  const solution = solveThrough(filter, terms);
  const { squaredError, freedom, logDeterminant } = solution;
  function misfit(count, leastScatter) {
    const variance = Math.max(squaredError / count, leastScatter ** 2);
    return { variance, deviance: count * Math.log(variance) + squaredError / variance + filter.logDeterminant };
  }
  const restricted = misfit(Math.max(freedom, 1), floor);
  return {
    ...solution,
    filter,
    variance: restricted.variance,
    logLikelihood: -(restricted.deviance + logDeterminant) / 2,
    deviance: misfit(filter.count, Math.max(floor, closeEnough)).deviance,
  };
}

/** `estimate(weights)` gives a weighted sum of the coefficients, with the half-width of its 95% interval. */
function averageFits(fits) {
  const top = Math.max(...fits.map(({ logLikelihood }) => logLikelihood));
  const odds = fits.map(({ logLikelihood }) => Math.exp(logLikelihood - top));
  const totalOdds = odds.reduce((sum, odd) => sum + odd);
  const average = (figureOf) => weightedSum(fits.map(figureOf), odds) / totalOdds;
  const { deviance, freedom, filter } = least(fits, (fit) => fit.deviance);
  const coefficients = fits[0].coefficients.map((_, index) => average((fit) => fit.coefficients[index]));
  function estimate(weights) {
    const value = weightedSum(coefficients, weights);
    const varianceIn = (fit) =>
      fit.variance * varianceOf(fit, weights) + (weightedSum(fit.coefficients, weights) - value) ** 2;
    return { value, margin: studentT95(Math.max(freedom, 1)) * Math.sqrt(Math.max(average(varianceIn), 0)) };
  }
  return { coefficients, deviance, freedom, filter, estimate };
}

/** Gives a function that says by how much the difference of two more terms would lower the squared error of a fit of `terms`. */
export function gainOfDifference(filter, terms) {
  const { whitened, product } = filter;
  const [columns, values] = [terms.map(whitened), whitened(valueOf)];
  const { coefficients, inverse } = solveThrough(filter, terms);
  const partOf = remembered((term) => {
    const column = whitened(term);
    const overlaps = columns.map((other) => product(column, other));
    const weights = inverse.map((row) => weightedSum(row, overlaps));
    const squares = product(column, column);
    const pull = product(column, values) - weightedSum(coefficients, overlaps);
    return { column, overlaps, weights, squares, pull, unexplained: squares - weightedSum(weights, overlaps) };
  });
  return (term, otherTerm) => {
    const one = partOf(term);
    const other = partOf(otherTerm);
    const shared = product(one.column, other.column) - weightedSum(one.weights, other.overlaps);
    const unexplained = one.unexplained + other.unexplained - 2 * shared;
    return unexplained > 1e-10 * one.squares ? (one.pull - other.pull) ** 2 / unexplained : 0;
  };
}
