import { DAY } from '../time.js';
import { columnOf, combine, dot, solve, studentT95, weightedSum } from './regression.js';

// What a fit leaves over is reading error, which is independent, plus a wander (damp, ground water) that fades with
// time. Neither the wander's share nor its memory can be pinned down from a short series, so every pair is weighted by
// its restricted likelihood. Working in days, not in steps, lets monthly, daily and uneven readings share one model.
// A faint wander with a long memory is left out: it is the drift that is being measured.
const WANDERS = [
  { memoryDays: 1, shares: [0.5, 1] },
  { memoryDays: 3, shares: [0.5, 1] },
  { memoryDays: 7, shares: [0.5, 0.8, 1] },
  { memoryDays: 15, shares: [0.5, 0.8, 1] },
  { memoryDays: 30, shares: [0.8, 0.95, 1] },
  { memoryDays: 60, shares: [0.95, 1] },
  { memoryDays: 120, shares: [0.95, 1] },
];

/**
 * Returns a function that gives the 95% half-width of a weighted sum of the fit's coefficients, allowing for
 * autocorrelation. `floor` is the least scatter to believe in, since a coarse gauge can show the very same value for years.
 */
export function marginsOf(fit, times, floor) {
  const models = WANDERS.flatMap(({ memoryDays, shares }) => {
    const fades = columnOf(times, (at, i) => (i === 0 ? 0 : Math.exp((times[i - 1] - at) / DAY / memoryDays)));
    return shares.map((share) => weigh(fit, { fades, share }, floor));
  });
  const best = Math.max(...models.map(({ logLikelihood }) => logLikelihood));
  const odds = models.map(({ logLikelihood }) => Math.exp(logLikelihood - best));
  const totalOdds = odds.reduce((sum, odd) => sum + odd);
  // The noise is judged from the same few independent readings as the drift, which costs about half of them.
  const t = studentT95(Math.max(Math.min(fit.freedom, 5), effectiveCount(fit) / 2));

  return (contrast) => {
    const influence = combine(
      fit.columns,
      fit.inverse.map((row) => weightedSum(row, contrast)),
    );
    const errors = models.map((model) => Math.sqrt(model.variance * varianceOfSum(influence, model)));
    return (t * weightedSum(errors, odds)) / totalOdds;
  };
}

function weigh(fit, noise, floor) {
  const filter = kalmanFilter(noise);
  const { squaredError, logDeterminant } = solve(fit.columns.map(filter.whiten), filter.whiten(fit.residuals));
  const variance = Math.max(squaredError / fit.freedom, floor ** 2);
  const logLikelihood = -(fit.freedom * Math.log(variance) + filter.logDeterminant + logDeterminant) / 2;
  return { ...noise, variance, logLikelihood };
}

/** `whiten` turns a series with this noise into one with independent errors of equal size. */
function kalmanFilter({ fades, share }) {
  const gains = new Float64Array(fades.length);
  const scales = new Float64Array(fades.length);
  let logDeterminant = 0;
  let doubt = 0;
  for (let i = 0; i < fades.length; i++) {
    doubt = fades[i] * fades[i] * (doubt - share) + share;
    const variance = doubt + 1 - share;
    gains[i] = doubt / variance;
    scales[i] = 1 / Math.sqrt(variance);
    logDeterminant += Math.log(variance);
    doubt *= 1 - gains[i];
  }
  return { logDeterminant, whiten: (series) => innovations(series, fades, gains, scales) };
}

function innovations(series, fades, gains, scales) {
  const white = new Float64Array(series.length);
  let wander = 0;
  for (let i = 0; i < series.length; i++) {
    wander *= fades[i];
    const surprise = series[i] - wander;
    white[i] = surprise * scales[i];
    wander += gains[i] * surprise;
  }
  return white;
}

function varianceOfSum(weights, { fades, share }) {
  let variance = 0;
  let earlier = 0;
  for (let i = 0; i < weights.length; i++) {
    earlier *= fades[i];
    variance += weights[i] * (weights[i] + 2 * share * earlier);
    earlier += weights[i];
  }
  return variance;
}

/** How many independent readings the fit's residuals are worth. */
export function effectiveCount({ residuals, freedom }) {
  const squares = dot(residuals, residuals);
  const correlation = squares > 0 ? Math.max(0, dot(residuals.subarray(1), residuals) / squares) : 0;
  return (freedom * (1 - correlation)) / (1 + correlation);
}
