import { mean, median, steps } from './fitting.js';
import { VERNIER } from './geometry.js';
import { PROFILE_STEP, profile } from './view.js';

const HALF_WIDTH = 2;
const DEPTH = 6;
const LINE_HALF_WIDTH = 0.3;
const CLEARLY_SYMMETRIC = 0.75;
const CLEAR_LEAD = 0.15;

/**
 * Whether the pointer is plainly somewhere other than at `zero`: a line away, when the lines were miscounted, or at
 * the far end, in a mirrored picture. The pointer's shape is unknown, so it counts only as a mark that is symmetric
 * about its line, and a pointer that is not gives no evidence either way.
 */
export function isPointerElsewhere(vernier, zero) {
  const elsewhere = [-VERNIER.pitch, VERNIER.pitch, VERNIER.length].map((far) => symmetryAt(vernier, zero + far));
  return Math.max(...elsewhere) > Math.max(CLEARLY_SYMMETRIC, symmetryAt(vernier, zero) + CLEAR_LEAD);
}

/** From 1, for a bold mark below the vernier that mirrors itself about `x`, to 0 or less for none. */
function symmetryAt({ view, lines, edge }, x) {
  const sideLength = Math.round((HALF_WIDTH - LINE_HALF_WIDTH) / PROFILE_STEP);
  const faint = 0.04 * median(lines.map(({ contrast }) => contrast));
  let shared = 0;
  let total = 0;
  for (const top of steps(edge + 0.3, edge + DEPTH, 0.2)) {
    const row = profile(view, { from: x - HALF_WIDTH, to: x + HALF_WIDTH, top });
    const left = row.slice(0, sideLength);
    const right = row.slice(-sideLength).reverse();
    const [leftMean, rightMean] = [mean(left), mean(right)];
    left.forEach((_, at) => {
      const [a, b] = [left[at] - leftMean, right[at] - rightMean];
      shared += a * b;
      total += (a * a + b * b) / 2 + faint * faint;
    });
  }
  return shared / total;
}
