// Evenly spaced lines look the same in a mirror, and the same again when a scratch beyond one end stands in for a
// hidden line at the other. Only what is printed beside them tells which line is which: the numbers and the
// pointer. Their shapes are not published, so no lettering is read, and either the numbers or the pointer will do.
import { mean, median, quantile, steps, sum } from './fitting.js';
import { MAIN_SCALE, VERNIER } from './geometry.js';
import { PROFILE_STEP, profile } from './view.js';

const WIDER_NUMBER = 1.25;
const NUMBER_OFFSET = 0.6;
// As shares of a line's contrast.
const FAINT = 0.08;
const CLEARLY_INKED = 0.6;
const CLEARLY_SYMMETRIC = 0.75;
const CLEAR_LEAD = 0.15;

/** Null if the numbers and the pointer bear out that the vernier starts at `zero`, or else a reason to refuse. */
export function landmarkFault(scale, vernier, zero) {
  const numbers = numbersOver(scale, vernier.view);
  const shiftedTo = (side) => numbers.filter(({ offset }) => side * offset > NUMBER_OFFSET).length >= 2;
  if (shiftedTo(-1) || shiftedTo(1)) return 'miscounted';

  const direction = directionOfNumbers(numbers) || directionOfPointer(vernier, zero);
  if (direction < 0) return 'mirrored';

  const neighbours = [zero - VERNIER.pitch, zero + VERNIER.pitch];
  if (markBelow(vernier, zero) === 'beside' || neighbours.some((x) => isPointerAt(vernier, x, zero)))
    return 'miscounted';
  return direction > 0 ? null : 'unclear';
}

// A direction is 1 if the scales run as they were read, -1 if they run the other way, and 0 if nothing shows which.

/** "30" is wider than "0". */
function directionOfNumbers(numbers) {
  const [first, last] = [numbers[0].width, numbers.at(-1).width];
  return (last > WIDER_NUMBER * first) - (first > WIDER_NUMBER * last);
}

/** The pointer is at the only end of the vernier that has a mark on its line, or else at the more symmetric one. */
function directionOfPointer(vernier, zero) {
  const far = zero + VERNIER.length;
  const isMarked = (x) => markBelow(vernier, x) === 'centred';
  return isMarked(zero) - isMarked(far) || isPointerAt(vernier, zero, far) - isPointerAt(vernier, far, zero);
}

const lineContrast = ({ lines }) => median(lines.map(({ contrast }) => contrast));

const INK_REACH = 2.8;

/** The depth of each dip in brightness within INK_REACH of `x`. A shadow's edge is a step, and so is no ink. */
function inkAround(view, x, top, height) {
  const light = profile(view, { from: x - INK_REACH, to: x + INK_REACH, top, bottom: top + height });
  const brightest = (from, to) => Math.max(...light.subarray(from, to));
  return light.map((value, at) => Math.min(brightest(0, at + 1), brightest(at)) - value);
}

const NUMBER = { height: 1.5, highest: 6 };

/** For main lines 0, 10, 20 and 30, the `width` of the number over each and its `offset`. NaN on a bare plate. */
function numbersOver(scale, view) {
  const faint = FAINT * lineContrast(scale);
  const levels = steps(NUMBER.height + 0.5, NUMBER.highest, 0.5).map((above) =>
    steps(0, MAIN_SCALE.length, 10).map((x) => extentOf(inkAround(view, x, -scale.edge - above, NUMBER.height), faint)),
  );
  // Numbers are bulkier than the long lines under them, and stand level with each other, unlike a stain over one.
  const bulkAt = (level) =>
    quantile(
      level.map(({ bulk }) => bulk),
      0.25,
    );
  return levels.sort((a, b) => bulkAt(b) - bulkAt(a))[0];
}

function extentOf(ink, faint) {
  const edge = Math.max(0.4 * Math.max(...ink), faint);
  const [first, last] = [ink.findIndex((dark) => dark > edge), ink.findLastIndex((dark) => dark > edge)];
  if (first < 0) return { offset: NaN, width: NaN, bulk: 0 };
  const width = (last - first + 1) * PROFILE_STEP;
  return { offset: ((first + last) / 2) * PROFILE_STEP - INK_REACH, width, bulk: width * sum(ink) };
}

/** Going down from the vernier's line at `x`, whether the first ink is `centred` on it or lies `beside` it, if any. */
function markBelow(vernier, x) {
  for (const top of steps(vernier.edge + 0.4, vernier.edge + 3, 0.5)) {
    const ink = inkAround(vernier.view, x, top, 0.5);
    const [left, centre, right] = [-1, 0, 1].map(
      (lines) => ink[Math.round((INK_REACH + lines * VERNIER.pitch) / PROFILE_STEP)],
    );
    if (Math.max(left, centre, right) < CLEARLY_INKED * lineContrast(vernier)) continue;
    return Math.max(left, right) < centre / 2 ? 'centred' : 'beside';
  }
  return null;
}

const POINTER = { halfWidth: 2, depth: 6, lineHalfWidth: 0.3 };

const isPointerAt = (vernier, x, ratherThan) =>
  symmetryAt(vernier, x) > Math.max(CLEARLY_SYMMETRIC, symmetryAt(vernier, ratherThan) + CLEAR_LEAD);

/** From 1, for a bold mark below the vernier that mirrors itself about `x`, to 0 or less for none. */
function symmetryAt(vernier, x) {
  const { view, edge } = vernier;
  const sideLength = Math.round((POINTER.halfWidth - POINTER.lineHalfWidth) / PROFILE_STEP);
  const faint = 0.04 * lineContrast(vernier);
  let shared = 0;
  let total = 0;
  for (const top of steps(edge + 0.3, edge + POINTER.depth, 0.2)) {
    const row = profile(view, { from: x - POINTER.halfWidth, to: x + POINTER.halfWidth, top });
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
