import { median, quantile } from './fitting.js';
import { MAIN_SCALE } from './geometry.js';
import { pixelsPerMm, profile } from './view.js';

const FAR_PIXELS_PER_MM = 4.2;
const GLARE_GAIN = 1.12;
const BURNT_OUT = 250;
const GLARE_PATCH = { least: 0.002, most: 0.1 };
const MIN_EDGE = 8;
const SHARPNESS_LEVEL_SIDE = 1100;
const MIN_SHARPNESS = 0.45;

/** Why a traced scale gave no value: distance or glare if either shows, otherwise the `fallback`. */
export function whyUnreadable(scale, fallback) {
  const { view, lines, shrink } = scale;
  if (pixelsPerMm(view, median(lines.map(({ x }) => x))) * shrink < FAR_PIXELS_PER_MM) return 'too-far';
  return hasGlare(scale) ? 'glare' : fallback;
}

/** Glare lightens the plate as it washes the lines out, which a shadow or a finger does not. */
function hasGlare({ view, lines, top, bottom }) {
  const plateAt = (x) => quantile(profile(view, { from: x - 1, to: x + 1, top, bottom }), 0.9);
  const byContrast = lines.toSorted((a, b) => a.contrast - b.contrast);
  const [faintest, clearest] = [byContrast[0], byContrast.at(-1)];
  if (faintest.contrast > clearest.contrast / 2) return false;
  const plate = plateAt(faintest.x + MAIN_SCALE.pitch / 2);
  return plate > Math.min(BURNT_OUT, GLARE_GAIN * plateAt(clearest.x));
}

/** With no scale in sight, a burnt-out patch is the likely cause. A picture that is white all over is just a wall. */
export function whyNoScale(levels) {
  const { data } = levels.at(-1);
  const burntShare = data.filter((brightness) => brightness >= BURNT_OUT).length / data.length;
  return burntShare > GLARE_PATCH.least && burntShare < GLARE_PATCH.most ? 'glare' : 'no-gauge';
}

/** A sharp edge is as steep from pixel to pixel at any size, while a blurred one steepens as the picture shrinks. */
export function isBlurred(levels) {
  const fine = levels.findIndex(({ width, height }) => Math.max(width, height) <= SHARPNESS_LEVEL_SIDE);
  if (fine < 0 || !levels[fine + 2]) return false;
  const coarseEdges = steepestEdges(levels[fine + 2]);
  return coarseEdges >= MIN_EDGE && steepestEdges(levels[fine]) < MIN_SHARPNESS * coarseEdges;
}

/** How far the steepest steps between neighbouring pixels stand above the noise. */
function steepestEdges({ data, width }) {
  const counts = new Uint32Array(256);
  for (let at = width; at < data.length; at++) {
    if (at % width) counts[Math.max(Math.abs(data[at] - data[at - 1]), Math.abs(data[at] - data[at - width]))]++;
  }
  const reachedBy = (pixels) => {
    let steeper = 0;
    return counts.findLastIndex((count) => (steeper += count) >= pixels);
  };
  return reachedBy(width / 2) - 2 * reachedBy(data.length / 2);
}
