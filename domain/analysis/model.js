import { DAY, YEAR } from '../time.js';
import { SPAN_TO_PROVE, describeCycle, variationsByPivot } from './cycle.js';
import { thinned } from './days.js';
import { isLongEnough, spanOf } from './limits.js';
import { createFitter } from './noise.js';
import { createRamps } from './ramps.js';
import { LEVEL, rangeOf, regress, roughness } from './regression.js';
import { seasonAccounts } from './seasons.js';
import { chooseRamps, chooseSeasons, isSteady, leadOfStep, withBendAt, withDriftSince } from './trend.js';

/** A dry winter leaves a crack ajar, so even at rest it differs between years, by this share of its swing as a rule. */
const REST_VARIATION = 0.08;

/** Given this long, a dry or an early season may move a crack by this share of a swing that varies; a storm, by less. */
const ODD_SEASON = { time: 120 * DAY, share: 0.95 };
const WOBBLE_IN_SWINGS = [0.2, 1.5];

/** The least scatter of a gauge, as a share of its resolution. */
const ROUNDING_SCATTER = 0.2;

/**
 * Splits a gauge's days into what the seasons do, lasting movement and scatter. It first chooses how the seasons work,
 * and then looks for movement again, allowing for one year's swing to differ from another's.
 */
export function modelDays(gauge, allDays, { usesTemperature, limits, resolution }) {
  const days = thinned(allDays);
  const floor = Math.max(limits.leastScatter, ROUNDING_SCATTER * resolution);
  const smallest = Math.max(limits.clearMovement, 0.8 * resolution);
  const shapes = createRamps(days);
  const fitterWith = (noise) => ({ ...createFitter(days, noise), shapes });
  const alikeYears = fitterWith({ floor, closeEnough: limits.closeEnough });
  const first = chooseSeasons(alikeYears, seasonAccounts(allDays, usesTemperature), movementTest(days, smallest, 0));

  const cycleIn = (model) => (isLongEnough(days) ? describeCycle(gauge, days, model, usesTemperature) : null);
  const cycle = cycleIn(first);
  const varyingSwing = cycle?.varying.swing ?? 0;
  const pivots = varyingSwing >= limits.seasonalSwing ? variationsByPivot(days, cycle) : [];
  const readingError = Math.max(floor, limits.closeEnough, roughness(residualsOf(days, first)));
  const [fitter = alikeYears, ...otherFitters] = pivots.map((variations) =>
    fitterWith({ floor: readingError, variations }),
  );
  const model = chooseRamps(fitter, first, movementTest(days, smallest, varyingSwing));

  const describe = (fitted) => ({
    ...fitted,
    cycle: cycleIn(fitted),
    scatter: Math.max(floor, Math.hypot(...residualsOf(days, fitted)) / Math.sqrt(Math.max(fitted.freedom, 1))),
  });
  return {
    ...describe(model),
    readingError,
    varyingSwing: pivots.length > 0 ? varyingSwing : 0,
    variationOn: (day) => Math.hypot(pivots[0]?.[0](day) ?? 0, REST_VARIATION * varyingSwing),

    /** The lasting movement since a time, free to differ in pace from a drift that began at `from`. */
    movedSince: (time, from) =>
      withBendAt(fitter, withDriftSince(fitter, model, from), time).movedBetween(time, days.at(-1).at),

    /** The drift per year between two times with its margin, and the same by the `others` of the pivots. */
    driftBetween(from, to) {
      const years = (to - from) / YEAR;
      const restMargin = (2 * Math.SQRT2 * REST_VARIATION * varyingSwing) / Math.max(1, years - 1);
      function driftBy(one) {
        const fitted = withDriftSince(one, model, from);
        const { value, margin } = fitted.movedBetween(from, to);
        return { fitted, perYear: value / years, margin: Math.hypot(margin / years, restMargin) };
      }
      const { fitted, ...drift } = driftBy(fitter);
      return {
        ...drift,
        from,
        to,
        years,
        fit: describe(fitted),
        others: () => otherFitters.map(driftBy),
        leadOfStep: () => leadOfStep(fitter, fitted),
      };
    },
  };
}

/** Tests whether each dated ramp of a model is more than a season may do, and is not merely undone by a steady drift. */
function movementTest(days, smallest, varyingSwing) {
  const bySeason = ({ from, to }) =>
    varyingSwing * ODD_SEASON.share * Math.min(1, 0.33 + (0.67 * (to - from)) / ODD_SEASON.time);
  return ({ ramps, trendOn }) => {
    const dated = ramps.filter((ramp) => !isSteady(ramp));
    if (dated.some((ramp) => Math.abs(ramp.size) < Math.max(smallest, bySeason(ramp)))) return false;
    if (dated.length === 0 || varyingSwing === 0) return true;
    if (spanOf(days) < SPAN_TO_PROVE && isWobble(days.map(trendOn), varyingSwing)) return false;
    const line = regress(days, [LEVEL, ({ at }) => (at - days[0].at) / YEAR], trendOn).predict;
    return rangeOf(days.map((day) => trendOn(day) - line(day))) >= Math.min(...dated.map(bySeason));
  };
}

/** A trend that goes out and comes back again, by no more than a swing or so, is a dry year beside a wet one. */
function isWobble(trend, swing) {
  const travelled = trend.slice(1).reduce((sum, value, i) => sum + Math.abs(value - trend[i]), 0);
  const cameBack = (travelled - Math.abs(trend.at(-1) - trend[0])) / 2;
  return cameBack > WOBBLE_IN_SWINGS[0] * swing && cameBack < WOBBLE_IN_SWINGS[1] * swing;
}

const residualsOf = (days, { trendOn, seasonOn }) => days.map((day) => day.value - trendOn(day) - seasonOn(day));
