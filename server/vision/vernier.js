import { combLength, combStrength, findComb } from './comb.js';
import { steps } from './fitting.js';
import { MAIN_SCALE, VERNIER } from './geometry.js';
import { bandOf, linesIn } from './lines.js';
import { corrected } from './view.js';

const SEARCH = { from: -4, to: MAIN_SCALE.length + VERNIER.length + 2 };
const DISTANCES = steps(0.2, 2.6, 0.3);
const SLICE_HEIGHT = 0.6;
const MIN_LINES = 5;
const HALF_TURN = [-1, 0, MAIN_SCALE.length, 0, -1, 0, 0, 0, 1];

/**
 * Looks for the vernier on both sides of a whole main scale. It lies below the scale, which tells which way up the
 * gauge is. Gives the upright `view`, the vernier's `lines` and their band (`top`, `bottom`), or null.
 */
export function findVernier(scale) {
  const [best] = [scale.view, corrected(scale.view, HALF_TURN)]
    .flatMap((view) => DISTANCES.map((far) => combIn(view, scale.edge + far, scale.edge + far + SLICE_HEIGHT)))
    .filter(({ lines }) => lines.length >= MIN_LINES && hasVernierPitch(lines))
    .sort((a, b) => combStrength(b.lines) - combStrength(a.lines));
  if (!best) return null;

  const ends = bandOf(best.view, best.lines, (best.top + best.bottom) / 2);
  const centre = (best.lines[0].x + best.lines.at(-1).x) / 2;
  const top = Math.max(scale.edge, ends.top.intercept + ends.top.slope * centre);
  const edge = ends.bottom.intercept + ends.bottom.slope * centre;
  const margin = 0.12 * (edge - top);
  const whole = combIn(best.view, top + margin, edge - margin);
  // A pointer that widens between the lines spoils the whole band, and leaves the slice beside the main scale.
  return { ...(whole.lines.length >= best.lines.length ? whole : best), edge };
}

function combIn(view, top, bottom) {
  const lines = findComb(linesIn(view, { ...SEARCH, top, bottom }), { ...SEARCH, pitch: VERNIER.pitch });
  return { view, lines, top, bottom };
}

function hasVernierPitch(lines) {
  const pitch = (lines.at(-1).x - lines[0].x) / (combLength(lines) - 1);
  return Math.abs(pitch - VERNIER.pitch) < (MAIN_SCALE.pitch - VERNIER.pitch) / 2;
}
