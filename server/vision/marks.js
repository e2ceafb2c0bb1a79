import { steps } from './fitting.js';
import { MAIN_SCALE } from './geometry.js';
import { toShare } from './view.js';

const rounded = (share) => Number(share.toFixed(5));

/** What was found, as lines `[x1, y1, x2, y2]` in shares of the upright picture's width and height. */
export function marksOf(scale, vernier, value) {
  const mark = (x, top, bottom) => [top, bottom].flatMap((y) => toShare(vernier.view, x, y)).map(rounded);
  return {
    scale: steps(0, MAIN_SCALE.length, MAIN_SCALE.pitch).map((x) => mark(x, -scale.edge, scale.edge)),
    vernier: vernier.lines.map(({ x }) => mark(x, vernier.top, vernier.edge)),
    pointer: mark(value, -scale.edge, vernier.edge),
  };
}
