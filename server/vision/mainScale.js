import { combStrength, findComb } from './comb.js';
import { rms, steps, trimmedLeastSquares } from './fitting.js';
import { MAIN_SCALE } from './geometry.js';
import { bandOf, halvesOf, linesIn, linesInProfile } from './lines.js';
import { PROFILE_STEP, alongLine, corrected, profile } from './view.js';

const MIN_LINES = 10;
/** Above this, in pitches, a comb is only the grain of a wall. */
const MAX_SCATTER = 0.07;
const MIN_BAND_HEIGHT = 0.3;
const PASSES = 3;

// The stripes may be at either end of the scale, or on the vernier. A tilt shears the scale against its lines.
const REACH = 38;
const SLOPES = steps(-0.45, 0.45, 0.045);
const INTERCEPTS = steps(-4.5, 4.5, 0.75);
const ROW_HEIGHT = 0.35;
const HALF_HEIGHT = 22;

/**
 * Follows the stripes at the origin of `view` to both ends, and corrects rotation and perspective.
 * Gives the corrected `view`, the `lines` found and the band (`top`, `bottom`) that they all cross, or null.
 * The lines are whatever is there: the caller checks that they make a whole scale.
 */
export function traceMainScale(stripesView) {
  let { view, lines } = bestCrossing(stripesView);
  let band;
  for (let pass = 0; pass < PASSES && lines.length >= MIN_LINES; pass++) {
    ({ view, band } = centredOnBand(view, lines));
    if (!(band.bottom - band.top >= MIN_BAND_HEIGHT)) return null;
    const points = halvesOf(view, lines, band);
    if (points.length < 1.5 * lines.length) return null;
    view = corrected(view, straightening(points));
    const found = linesIn(view, { from: -MAIN_SCALE.length, to: 2 * MAIN_SCALE.length, ...band });
    lines = findComb(found, { pitch: MAIN_SCALE.pitch, from: 0, to: lines.at(-1).index });
  }
  const isRegular = rms(lines.map(({ x }) => x - Math.round(x))) < MAX_SCATTER;
  return lines.length >= MIN_LINES && isRegular ? { view, lines, ...band } : null;
}

/** Tries straight paths across the stripes, and keeps the one that meets the strongest comb. */
function bestCrossing(view) {
  const rows = steps(-HALF_HEIGHT, HALF_HEIGHT, ROW_HEIGHT).map((top) =>
    profile(view, { from: -REACH, to: REACH, top }),
  );
  const values = new Float32Array(rows[0].length);
  let best = { view, lines: [] };
  for (const slope of SLOPES) {
    for (const intercept of INTERCEPTS) {
      fillAlongPath(values, rows, slope, intercept);
      const lines = findComb(linesInProfile(values, -REACH), { pitch: MAIN_SCALE.pitch, from: -2, to: 2 });
      if (combStrength(lines) > combStrength(best.lines)) best = { view: alongLine(view, { slope, intercept }), lines };
    }
  }
  return best;
}

function fillAlongPath(values, rows, slope, intercept) {
  for (let at = 0; at < values.length; at++) {
    const row = ((intercept + slope * (at * PROFILE_STEP - REACH) + HALF_HEIGHT) / ROW_HEIGHT) | 0;
    values[at] = (rows[row][at] + rows[row + 1][at]) / 2;
  }
}

/** Moves the x axis to the middle of the lines, and gives the band that stays clear of their ends. */
function centredOnBand(view, lines) {
  const { top, bottom } = bandOf(view, lines, 0);
  const middle = { slope: (top.slope + bottom.slope) / 2, intercept: (top.intercept + bottom.intercept) / 2 };
  const centre = (lines[0].x + lines.at(-1).x) / 2;
  const height = bottom.intercept - top.intercept + (bottom.slope - top.slope) * centre;
  return { view: alongLine(view, middle), band: { top: -0.38 * height, bottom: 0.38 * height, edge: height / 2 } };
}

/** The homography that stands each line upright at x = its index: x = (a·index + b·y + c) / (1 + d·index + e·y). */
function straightening(points) {
  const [a, b, c, d, e] = trimmedLeastSquares(
    points.map(({ index, x, y }) => ({ terms: [index, y, 1, -x * index, -x * y], target: x })),
  );
  return [a, b, c, 0, 1, 0, d, e, 1];
}
