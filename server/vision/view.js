import { steps } from './fitting.js';
import { brightnessAt } from './greyImage.js';

/**
 * A view is a picture seen through a homography (`matrix`, 3 × 3 by rows). Its x runs along the scale and its y down
 * the lines, both in about millimetres. The reader corrects the view until main line k stands upright at x = k.
 */
export function viewOfStripes(image, { x, y, angle, pitch }) {
  const cos = pitch * Math.cos(angle);
  const sin = pitch * Math.sin(angle);
  return { image, matrix: [cos, -sin, x, sin, cos, y, 0, 0, 1] };
}

/** `correction` takes the new view's coordinates to the old view's. */
export function corrected({ image, matrix }, correction) {
  const product = (_, at) => {
    const column = at % 3;
    const row = at - column;
    return [0, 1, 2].reduce((total, k) => total + matrix[row + k] * correction[3 * k + column], 0);
  };
  return { image, matrix: matrix.map(product) };
}

/** The view whose x axis is the line `y = intercept + slope · x` of this one. */
export const alongLine = (view, { slope, intercept }) => corrected(view, [1, 0, 0, slope, 1, intercept, 0, 0, 1]);

function toPixel({ matrix: m }, x, y) {
  const depth = m[6] * x + m[7] * y + m[8];
  return [(m[0] * x + m[1] * y + m[2]) / depth, (m[3] * x + m[4] * y + m[5]) / depth];
}

/** Where a point of the view lies in the picture, as shares of its width and height. */
export function toShare(view, x, y) {
  const [column, row] = toPixel(view, x, y);
  return [column / view.image.width, row / view.image.height];
}

export const isInPicture = (view, x, y) => toShare(view, x, y).every((share) => share > 0 && share < 1);

export function pixelsPerMm(view, x) {
  const [x0, y0] = toPixel(view, x, 0);
  const [x1, y1] = toPixel(view, x + 1, 0);
  return Math.hypot(x1 - x0, y1 - y0);
}

export const PROFILE_STEP = 0.1;
const ROW_STEP = 0.125;

/** Brightness every PROFILE_STEP from x = `from` to `to`, averaged from y = `top` to `bottom`. */
export function profile({ image, matrix: m }, { from, to, top, bottom = top }) {
  const values = new Float32Array(Math.round((to - from) / PROFILE_STEP) + 1);
  const rows = steps(top, bottom, ROW_STEP);
  for (const y of rows) {
    for (let index = 0; index < values.length; index++) {
      const x = from + index * PROFILE_STEP;
      const depth = m[6] * x + m[7] * y + m[8];
      const brightness = brightnessAt(
        image,
        (m[0] * x + m[1] * y + m[2]) / depth,
        (m[3] * x + m[4] * y + m[5]) / depth,
      );
      values[index] += brightness / rows.length;
    }
  }
  return values;
}
