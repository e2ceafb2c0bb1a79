import { changeBetween, continuousValue, opensReplacement } from '../movement.js';
import { tidy } from '../numbers.js';
import { DAY, YEAR, toMs } from '../time.js';
import { thinned } from './days.js';
import { VERDICT_LIMITS } from './limits.js';
import { LEVEL, mean, regress, roughness, studentT95, varianceOf } from './regression.js';
import { EVEN_CYCLE } from './seasons.js';

const STEP = 14 * DAY;
const STEPS = 27;
/** Nobody can say where a new movement will be in a year. */
const STEPS_WHILE_MOVING = 7;

/** Widens a 95% interval to about 99%, so that a round of ordinary readings is seldom questioned. */
const WIDENING = 1.3;

/**
 * Where readings should fall in the coming year, as `[{at, low, high}]`. Their temperatures are not known yet, so the
 * calendar stands in for them, and the weather counts as scatter. A movement that is under way may stop or carry on.
 */
export function expectedBand(allDays, model, { drift, episode }, resolution) {
  const days = thinned(allDays);
  const latest = days.at(-1);
  const { trendOn, seasons } = drift?.fit ?? model;
  const waves = seasons.calendar.length > 0 ? seasons.calendar : EVEN_CYCLE;
  const terms = [LEVEL, ...waves];
  const usual = regress(days, terms, (day) => day.value - trendOn(day));
  // Years that differ are added below, season by season, and so are taken out of the scatter.
  const unseasonal = usual.squaredError / usual.freedom - mean(days.map((day) => model.variationOn(day) ** 2));
  const residuals = days.map((day) => day.value - trendOn(day) - usual.predict(day));
  const scatter = Math.max(model.readingError, roughness(residuals), Math.sqrt(Math.max(unseasonal, 0)));
  const isMoving = episode?.to === latest.at;
  const paceUnderWay = isMoving ? (episode.size * YEAR) / Math.max(episode.to - episode.from, 3 * STEP) : null;

  return Array.from({ length: isMoving ? STEPS_WHILE_MOVING : STEPS }, (_, step) => {
    const day = { at: latest.at + step * STEP };
    const years = (step * STEP) / YEAR;
    // The usual year is least sure in a season that has few readings.
    const leverage = varianceOf(
      usual,
      terms.map((term) => term(day)),
    );
    const spread = Math.hypot(
      studentT95(usual.freedom) * scatter * Math.sqrt(1 + Math.max(leverage, 0)),
      2 * model.variationOn(day),
    );
    const reach = WIDENING * Math.hypot(spread, drift ? drift.margin * (years + drift.years / 2) : 0) + resolution / 2;
    const level = trendOn(latest) + usual.predict(day);
    const onward = [drift?.perYear ?? 0, paceUnderWay ?? drift?.perYear ?? 0].map((pace) => level + pace * years);
    return { at: day.at, low: Math.min(...onward) - reach, high: Math.max(...onward) + reach };
  });
}

/** The `[low, high]` expected of a reading at this time, on the scale of the instrument then fitted, or null. */
export function expectedRange(gauge, analysis, takenAt) {
  const [band, time] = [analysis.expected ?? [], toMs(takenAt)];
  const next = band.findIndex(({ at }) => toMs(at) > time);
  if (next < 1) return null;
  const [before, after] = [band[next - 1], band[next]];
  const share = (time - toMs(before.at)) / STEP;
  const shift = continuousValue(gauge, { value: 0, takenAt });
  return ['low', 'high'].map((end) => before[end] + share * (after[end] - before[end]) - shift);
}

/**
 * The expected range, in whole steps of the gauge, if a new reading lies outside it; else null. One that repeats the
 * `last` reading confirms it, and is not questioned.
 */
export function rangeMissed(gauge, analysis, reading, last) {
  const range = !opensReplacement(gauge, reading, last) && expectedRange(gauge, analysis, reading.takenAt);
  const { slowestDrift, leastScatter } = VERDICT_LIMITS[gauge.unit];
  if (!range || Math.abs(changeBetween(gauge, last, reading)) <= slowestDrift) return null;
  const step = Math.max(analysis.resolution, 2 * leastScatter);
  const inSteps = (value, round) => tidy(last.value + step * round((value - last.value) / step));
  const [low, high] = [inSteps(range[0], Math.floor), inSteps(range[1], Math.ceil)];
  return reading.value < low || reading.value > high ? [low, high] : null;
}
