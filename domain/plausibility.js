import { figureAsRead } from './calibration.js';
import { continuousValue, opensReplacement } from './movement.js';

const SURPRISING_STEP = { mm: 2, deg: 1, pctRH: 30 };

// Below this, ten times a value is within reading error of it.
const SMALLEST_SLIP = { mm: 0.4, deg: 0.2, pctRH: 25 };

/** Whether a typed reading is so far from the last that it may be a slipped decimal point, or the wrong gauge. */
export function isSurprising(gauge, reading, last) {
  if (!last || opensReplacement(gauge, reading, last)) return false;
  const step = Math.abs(continuousValue(gauge, reading) - continuousValue(gauge, last));
  const [smaller, larger] = [reading, last].map((one) => Math.abs(figureAsRead(one))).sort((a, b) => a - b);
  const slipped = smaller > 0 && larger >= 5 * smaller && step >= SMALLEST_SLIP[gauge.unit];
  return slipped || step >= SURPRISING_STEP[gauge.unit];
}
