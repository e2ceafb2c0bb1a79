import { DAY } from '../time.js';
import { columnOf, combine, dot, least, solve, studentT95, weightedSum } from './regression.js';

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
  const filters = variations.flatMap((variation) => {
    const loads = columnOf(days, (day) => variation(day) / floor);
    return WANDERS.flatMap(({ memoryDays, shares }) =>
      shares.map((share) => kalmanFilter(days, { memoryDays, share, loads })),
    );
  });
  return {
    days,
    plainest: filters[0],
    fit: (terms) => averageFits(filters.map((filter) => fitThrough(filter, terms, { floor, closeEnough }))),
  };
}

const valueOf = ({ value }) => value;

function fitThrough(filter, terms, { floor, closeEnough }) {
  const values = filter.whitened(valueOf);
  const solution = solve(terms.map(filter.whitened), values);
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
    deviance: misfit(values.length, Math.max(floor, closeEnough)).deviance,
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
      fit.variance *
        weightedSum(
          fit.inverse.map((row) => weightedSum(row, weights)),
          weights,
        ) +
      (weightedSum(fit.coefficients, weights) - value) ** 2;
    return { value, margin: studentT95(Math.max(freedom, 1)) * Math.sqrt(Math.max(average(varianceIn), 0)) };
  }
  return { coefficients, deviance, freedom, filter, estimate };
}

/** Gives a function that says by how much one more column would lower the squared error of a fit of `terms`. */
export function gainOfColumn(filter, terms) {
  const [columns, values] = [terms.map(filter.whitened), filter.whitened(valueOf)];
  const { coefficients, inverse } = solve(columns, values);
  const residuals = combine([values, combine(columns, coefficients)], [1, -1]);
  return (column) => {
    const white = filter.whiten(column);
    const overlaps = columns.map((other) => dot(other, white));
    const squares = dot(white, white);
    const unexplained =
      squares -
      weightedSum(
        inverse.map((row) => weightedSum(row, overlaps)),
        overlaps,
      );
    return unexplained > 1e-9 * squares ? dot(white, residuals) ** 2 / unexplained : 0;
  };
}

const fadesOver = (days, memoryDays) =>
  columnOf(days, ({ at }, i) => (i === 0 ? 0 : Math.exp((days[i - 1].at - at) / DAY / memoryDays)));

/**
 * Tracks two hidden quantities from day to day: the wander, and how unusual the season is, which moves a reading by its
 * `load`. `whiten` keeps only what each reading adds to them, so that its errors are independent and of equal size.
 */
function kalmanFilter(days, { memoryDays, share, loads }) {
  const [wanderFades, seasonFades] = [fadesOver(days, memoryDays), fadesOver(days, SEASON_MEMORY_DAYS)];
  const [wanderGains, seasonGains, scales] = [0, 1, 2].map(() => new Float64Array(days.length));
  let [wanderDoubt, seasonDoubt, sharedDoubt, logDeterminant] = [0, 0, 0, 0];
  for (let i = 0; i < days.length; i++) {
    wanderDoubt = wanderFades[i] ** 2 * (wanderDoubt - share) + share;
    seasonDoubt = seasonFades[i] ** 2 * (seasonDoubt - 1) + 1;
    sharedDoubt *= wanderFades[i] * seasonFades[i];
    const withWander = wanderDoubt + loads[i] * sharedDoubt;
    const withSeason = sharedDoubt + loads[i] * seasonDoubt;
    const variance = Math.max(withWander + loads[i] * withSeason + 1 - share, 1e-6);
    wanderGains[i] = withWander / variance;
    seasonGains[i] = withSeason / variance;
    scales[i] = 1 / Math.sqrt(variance);
    logDeterminant += Math.log(variance);
    wanderDoubt -= wanderGains[i] * withWander;
    seasonDoubt -= seasonGains[i] * withSeason;
    sharedDoubt -= wanderGains[i] * withSeason;
  }

  /** Overwrites the column. */
  function whiten(column) {
    let wander = 0;
    let season = 0;
    for (let i = 0; i < column.length; i++) {
      wander *= wanderFades[i];
      season *= seasonFades[i];
      const surprise = column[i] - wander - loads[i] * season;
      column[i] = surprise * scales[i];
      wander += wanderGains[i] * surprise;
      season += seasonGains[i] * surprise;
    }
    return column;
  }
  const byTerm = new Map();
  function whitened(term) {
    if (!byTerm.has(term)) byTerm.set(term, whiten(columnOf(days, term)));
    return byTerm.get(term);
  }
  return { logDeterminant, whiten, whitened };
}
