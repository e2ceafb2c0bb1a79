import { median, sum } from './fitting.js';
import { lineNear } from './lines.js';

const PLACE_TOLERANCE = 0.2;
const MIN_CONTRAST_SHARE = 0.3;
const LONGEST_GAP = 3;
const LINES_AFTER_GAP = 3;
const PITCH_MEMORY = 6;

export const combStrength = (comb) => sum(comb.map(({ contrast }) => contrast));

/** How many lines a comb would have without its gaps. */
export const combLength = (comb) => (comb.length ? comb.at(-1).index + 1 : 0);

/**
 * The strongest run of evenly spaced `lines` that passes between x = `from` and `to`, each with its `index` from 0.
 * The spacing may drift from `pitch`, as it does in perspective, and a scratch or a crack may hide a few inner lines.
 */
export function findComb(lines, { pitch, from, to }) {
  let best = [];
  for (const line of lines) {
    if (line.x < from || line.x > to || best.some(({ x }) => x === line.x)) continue;
    const next = lineNear(lines, line.x + pitch, 0.25 * pitch);
    if (!next || !isAlike(next, [line])) continue;
    const pair = [line, next].map(({ x, contrast }, index) => ({ x, contrast, index }));
    const comb = extended(extended(pair, lines, 1).reverse(), lines, -1).reverse();
    if (combStrength(comb) > combStrength(best)) best = comb;
  }
  return best.map(({ x, contrast, index }) => ({ x, contrast, index: index - best[0].index }));
}

function extended(start, lines, direction) {
  const comb = [...start];
  let certain = comb.length;
  let unbroken = LINES_AFTER_GAP;
  for (let distance = 1; distance <= LONGEST_GAP + 1; distance++) {
    const last = comb.at(-1);
    const earlier = comb[Math.max(0, comb.length - PITCH_MEMORY)];
    const pitch = (last.x - earlier.x) / (last.index - earlier.index);
    const line = lineNear(lines, last.x + direction * distance * pitch, PLACE_TOLERANCE * pitch);
    if (!line || !isAlike(line, comb.slice(-3))) continue;
    comb.push({ x: line.x, contrast: line.contrast, index: last.index + direction * distance });
    // Beyond a gap one line proves nothing: it may be lettering, or the edge of the slider.
    unbroken = distance === 1 ? unbroken + 1 : 1;
    if (unbroken >= LINES_AFTER_GAP) certain = comb.length;
    distance = 0;
  }
  return comb.slice(0, certain);
}

function isAlike(line, neighbours) {
  const share = line.contrast / median(neighbours.map(({ contrast }) => contrast));
  return share > MIN_CONTRAST_SHARE && share < 1 / MIN_CONTRAST_SHARE;
}
