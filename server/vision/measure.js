import { MIN_CAMERA_CONFIDENCE } from '../../domain/cameraRead.js';
import { leastSquares, mean, median, rms } from './fitting.js';
import { MAIN_SCALE, VERNIER } from './geometry.js';
import { halvesOf } from './lines.js';
import { pixelsPerMm } from './view.js';

/** For each doubt, the size at which the confidence falls to the least that is accepted. Millimetres unless noted. */
const LIMITS = {
  mainScatter: 0.06,
  vernierScatter: 0.06,
  vernierLength: 0.15,
  pointerOffset: 0.09,
  endOffset: 0.15,
  endFaintness: 1.2, // a share
  lean: 0.08,
  missingLines: 4.5, // lines, a vernier line counting as three
  pixelSize: 0.29,
  overhang: 1,
};

/** Measures a whole vernier against a whole main scale: `{value, confidence}`. The worst doubt sets the confidence. */
export function measure(scale, vernier) {
  // Each vernier line says where the zero is, and together they say it more finely than the pointer's own line.
  const zeros = vernier.lines.map(({ x, index }) => x - index * VERNIER.pitch);
  const value = mean(zeros);
  const mainErrors = scale.lines.map(({ x, index }) => x - index * MAIN_SCALE.pitch);
  const [stretch] = leastSquares(vernier.lines.map(({ index }, at) => ({ terms: [index, 1], target: zeros[at] })));
  const doubts = {
    mainScatter: rms(mainErrors),
    vernierScatter: rms(zeros.map((zero) => zero - value)),
    vernierLength: stretch * (VERNIER.lines - 1),
    pointerOffset: zeros[0] - value,
    // A stray mark taken for an end line would put the value out by a whole division.
    endOffset: Math.max(...[mainErrors[0], mainErrors.at(-1), zeros.at(-1) - value].map(Math.abs)),
    endFaintness: Math.max(...[scale.lines, vernier.lines].flatMap(endFaintness)),
    lean: leanError(vernier),
    missingLines: MAIN_SCALE.lines - scale.lines.length + 3 * (VERNIER.lines - vernier.lines.length),
    pixelSize: 1 / pixelsPerMm(scale.view, MAIN_SCALE.length / 2) / scale.shrink,
    overhang: Math.max(0, -value, value - MAIN_SCALE.length),
  };
  const worst = Math.max(...Object.entries(doubts).map(([name, size]) => Math.abs(size) / LIMITS[name]));
  // A fit that had too little to go on gives NaN, which is no confidence at all.
  return { value, confidence: Math.max(0, 1 - (1 - MIN_CAMERA_CONFIDENCE) * worst ** 2) || 0 };
}

/** For each end line, by what share of its own contrast its neighbours exceed it. */
function endFaintness(lines) {
  return [lines, lines.toReversed()].map(([end, ...rest]) =>
    Math.max(0, median(rest.slice(0, 3).map(({ contrast }) => contrast)) / end.contrast - 1),
  );
}

/** The vernier's lines must be parallel to the main scale's: this is the error if they, and not those, are right. */
function leanError(vernier) {
  const points = halvesOf(vernier.view, vernier.lines, vernier);
  if (points.length < VERNIER.lines) return Infinity;
  const [lean] = leastSquares(points.map(({ index, x, y }) => ({ terms: [y, index, 1], target: x })));
  return (lean * (vernier.top + vernier.bottom)) / 2;
}
