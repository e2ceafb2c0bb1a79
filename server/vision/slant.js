// A phone's main camera is about 28 mm in 35 mm terms: 0.8 of the picture's long side.
const LENS = 0.8;

/** A slider 0.5 mm above its plate is then out by 0.17 mm, which leaves 0.03 of the 0.2 allowed. It is 19°. */
export const MAX_SLANT = 0.34;

const dot = (a, b) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
const cross = (a, b) => [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]];

/**
 * How far a mark seems to slide along the scale, at `x`, for each millimetre that it stands above the plate.
 *
 * Seen from one side, the far lines of the scale crowd together, and the view's homography has measured by how much.
 * With the lens known, its columns are the directions in space of the scale, of its lines and of its zero. The slant
 * is how far the line of sight runs along the scale while it drops 1 mm towards the plate: 0.58 from 30° to the left,
 * and 0 from 30° above, which moves the vernier only along its own lines.
 */
export function slantAt({ image: { width, height }, matrix: m }, x) {
  const focal = LENS * Math.max(width, height);
  const [along, down, zero] = [0, 1, 2].map((column) => [
    m[column] - (m[6 + column] * width) / 2,
    m[3 + column] - (m[6 + column] * height) / 2,
    m[6 + column] * focal,
  ]);
  const sight = zero.map((part, axis) => part + x * along[axis]);
  const runAlong = (direction) => dot(sight, direction) / Math.hypot(...direction);
  return Math.abs(runAlong(along) / runAlong(cross(along, down)));
}
