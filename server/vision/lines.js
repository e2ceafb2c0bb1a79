import { robustLine, steps } from './fitting.js';
import { PROFILE_STEP, profile } from './view.js';

/** Samples from a line to the bare plate beside it: about half a pitch. */
const FLANK = 4;
const MIN_CONTRAST = 1.5;
const END_STEP = 0.125;
const LONGEST_LINE = 7;

function smoothed(values) {
  const result = values.slice();
  for (let at = 2; at < values.length - 2; at++) {
    result[at] = (values[at - 2] + values[at + 2] + 3 * (values[at - 1] + values[at + 1]) + 4 * values[at]) / 12;
  }
  return result;
}

/** Thin dark lines in a profile that starts at `from`: `{x, contrast}`, from left to right. */
export function linesInProfile(values, from) {
  const light = smoothed(values);
  const ridge = (at) => light[at - FLANK] + light[at + FLANK] - 2 * light[at];
  const lines = [];
  for (let at = FLANK + 1; at < light.length - FLANK - 1; at++) {
    // The darker flank sets the contrast, so that the edge of a shadow or of the plate is no line.
    const contrast = Math.min(light[at - FLANK], light[at + FLANK]) - light[at];
    if (contrast < MIN_CONTRAST) continue;
    const before = ridge(at - 1);
    const peak = ridge(at);
    const after = ridge(at + 1);
    if (peak <= before || peak < after) continue;
    const between = (after - before) / (2 * (2 * peak - before - after));
    lines.push({ x: from + (at + between) * PROFILE_STEP, contrast });
  }
  return lines;
}

export const linesIn = (view, area) => linesInProfile(profile(view, area), area.from);

/** The strongest line within `tolerance` of `x`, if there is one. */
export function lineNear(lines, x, tolerance) {
  let best;
  for (const line of lines) {
    if (Math.abs(line.x - x) <= tolerance && !(best?.contrast > line.contrast)) best = line;
  }
  return best;
}

/**
 * The band that `lines`, seen at height `y`, all cross: a straight line through their top ends and one through their
 * bottom ends. Longer lines, and lines that run on into the other scale, are outvoted.
 */
export function bandOf(view, lines, y) {
  const endOf = ({ x, contrast }, direction) => {
    const fades = (distance) => {
      const row = linesIn(view, { from: x - 0.8, to: x + 0.8, top: y + direction * distance });
      return !(lineNear(row, x, 0.25)?.contrast > 0.4 * contrast);
    };
    const end = steps(END_STEP, LONGEST_LINE, END_STEP).find((far) => fades(far) && fades(far + END_STEP));
    return [x, y + direction * ((end ?? LONGEST_LINE) - END_STEP / 2)];
  };
  const [top, bottom] = [-1, 1].map((direction) => robustLine(lines.map((line) => endOf(line, direction))));
  return { top, bottom };
}

/** Where each of `lines` is in the upper and in the lower half of a band: `{index, x, y}`, to tell how they lean. */
export function halvesOf(view, lines, { top, bottom }) {
  const middle = (top + bottom) / 2;
  const span = { from: lines[0].x - 1, to: lines.at(-1).x + 1 };
  return [
    { top, bottom: middle },
    { top: middle, bottom },
  ].flatMap((half) => {
    const found = linesIn(view, { ...span, ...half });
    const y = (half.top + half.bottom) / 2;
    return lines.map(({ index, x }) => ({ index, y, x: lineNear(found, x, 0.25)?.x })).filter(({ x }) => x != null);
  });
}
