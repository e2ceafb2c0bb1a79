import { remembered } from '../collections.js';
import { dot } from './regression.js';

/**
 * Tracks two hidden quantities from day to day: the wander, and how unusual the season is, which moves a reading by its
 * `load`. A term is `whitened` by keeping only what each day of its `column` adds to them, so that errors are independent
 * and of equal size. Hundreds of fits share a few terms, so those and the `product` of any two are worked out once.
 */
export function kalmanFilter(column, { share, loads, wanderFades, seasonFades }) {
  const count = loads.length;
  const [wanderGains, seasonGains, scales] = [0, 1, 2].map(() => new Float64Array(count));
  let [wanderDoubt, seasonDoubt, sharedDoubt, logDeterminant] = [0, 0, 0, 0];
  for (let i = 0; i < count; i++) {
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

  let made = 0;
  const whitened = remembered((term) => {
    const values = column(term).slice();
    let wander = 0;
    let season = 0;
    for (let i = 0; i < count; i++) {
      wander *= wanderFades[i];
      season *= seasonFades[i];
      const surprise = values[i] - wander - loads[i] * season;
      values[i] = surprise * scales[i];
      wander += wanderGains[i] * surprise;
      season += seasonGains[i] * surprise;
    }
    return { values, index: made++, products: [] };
  });
  return { count, logDeterminant, whitened, product };
}

const product = (a, b) => (a.index < b.index ? product(b, a) : (a.products[b.index] ??= dot(a.values, b.values)));
