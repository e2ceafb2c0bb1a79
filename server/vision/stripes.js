import { steps } from './fitting.js';
import { brightnessAt } from './greyImage.js';

const CELL = 8;
const MIN_COHERENCE = 0.5;
const MIN_GRADIENT = 8;
const MIN_REGULARITY = 0.45;
const MAX_CELLS_TRIED = 2500;
const REACH = 32;

// A level of the pyramid looks for a little more than an octave of pitches, in pixels, so that the levels overlap.
const PITCHES = steps(0, 26, 1).map((step) => 3 * 1.05 ** step);
const OFFSETS = steps(-REACH, REACH, 1);
const TAPER = OFFSETS.map((offset) => Math.cos((Math.PI * offset) / (2 * REACH + 2)));
const WAVES = PITCHES.map((pitch) => ({
  pitch,
  cos: Float32Array.from(OFFSETS, (offset, at) => TAPER[at] * Math.cos((2 * Math.PI * offset) / pitch)),
  sin: Float32Array.from(OFFSETS, (offset, at) => TAPER[at] * Math.sin((2 * Math.PI * offset) / pitch)),
}));
const TAPER_SUM = TAPER.reduce((total, weight) => total + weight);

/** Places with evenly spaced parallel lines, clearest first: `{x, y, angle, pitch}`, the angle across the lines. */
export function findStripes(image) {
  return orientedCells(image)
    .sort((a, b) => b.coherence - a.coherence)
    .slice(0, MAX_CELLS_TRIED)
    .map((cell) => ({ ...cell, ...strongestWave(image, cell) }))
    .filter(({ regularity }) => regularity >= MIN_REGULARITY)
    .sort((a, b) => b.regularity * b.coherence - a.regularity * a.coherence);
}

/** Squares of 2 × 2 cells whose gradients mostly share one direction, by the structure tensor. */
function orientedCells(image) {
  const { columns, rows, xx, xy, yy } = gradientSums(image);
  const cells = [];
  for (let row = 1; row < rows; row++) {
    for (let column = 1; column < columns; column++) {
      const at = row * columns + column;
      const [a, b, c] = [around(xx, at, columns), around(xy, at, columns), around(yy, at, columns)];
      const directed = Math.sqrt((a - c) ** 2 + 4 * b * b);
      if (directed < MIN_COHERENCE * (a + c) || directed < 2 * (CELL * MIN_GRADIENT) ** 2) continue;
      const angle = Math.atan2(2 * b, a - c) / 2;
      cells.push({ x: column * CELL, y: row * CELL, angle, coherence: directed / (a + c) });
    }
  }
  return cells;
}

const around = (sums, at, columns) => sums[at] + sums[at - 1] + sums[at - columns] + sums[at - columns - 1];

/** Products of Scharr gradients, summed per cell. Every other row is enough. */
function gradientSums({ data, width, height }) {
  const columns = Math.ceil(width / CELL);
  const rows = Math.ceil(height / CELL);
  const [xx, xy, yy] = [0, 1, 2].map(() => new Float32Array(columns * rows));
  for (let y = 1; y < height - 1; y += 2) {
    const firstCell = Math.floor(y / CELL) * columns;
    for (let x = 1, at = y * width + 1; x < width - 1; x++, at++) {
      const falling = data[at + width + 1] - data[at - width - 1];
      const rising = data[at - width + 1] - data[at + width - 1];
      const dx = (3 * (falling + rising) + 10 * (data[at + 1] - data[at - 1])) / 4;
      const dy = (3 * (falling - rising) + 10 * (data[at + width] - data[at - width])) / 4;
      const cell = firstCell + ((x / CELL) | 0);
      xx[cell] += dx * dx;
      xy[cell] += dx * dy;
      yy[cell] += dy * dy;
    }
  }
  return { columns, rows, xx, xy, yy };
}

/** The pitch that explains most of the changes in brightness across a cell, and the share that it explains. */
function strongestWave(image, { x, y, angle }) {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  const across = (offset) =>
    brightnessAt(image, x + offset * cos - 1.5 * sin, y + offset * sin + 1.5 * cos) +
    brightnessAt(image, x + offset * cos + 1.5 * sin, y + offset * sin - 1.5 * cos);
  const changes = OFFSETS.map((offset) => across(offset + 1) - across(offset - 1));
  const energy = changes.reduce((total, change, at) => total + TAPER[at] * change * change, 1);
  let best = { regularity: 0 };
  for (const wave of WAVES) {
    let real = 0;
    let imaginary = 0;
    for (let at = 0; at < changes.length; at++) {
      real += changes[at] * wave.cos[at];
      imaginary += changes[at] * wave.sin[at];
    }
    const regularity = (2 * (real * real + imaginary * imaginary)) / (TAPER_SUM * energy);
    if (regularity > best.regularity) best = { regularity, pitch: wave.pitch };
  }
  return best;
}
