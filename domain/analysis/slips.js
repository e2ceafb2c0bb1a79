import { studentT95, weightedSum } from './regression.js';

const SLIP_IN_MARGINS = 2.5;
const MEDIAN_TO_DEVIATION = 1.4826;
const MOST_SLIPS = 10;

/**
 * The days without the slipped ones: single readings that lie far from the fit, and from both neighbours. Two in a row
 * are movement, and stay. `fitTo` fits the model to a list of days.
 */
export function withoutSlips(days, fitTo, smallestSlip) {
  let kept = days;
  let fit = fitTo(kept);
  const most = Math.min(MOST_SLIPS, Math.ceil(days.length / 8));
  while (days.length - kept.length < most && fit.freedom > 2) {
    const { index, distance } = furthest(fit);
    const rest = kept.filter((day, i) => i !== index);
    const restFit = fitTo(rest);
    const miss = fit.residuals[index] / (1 - leverage(fit, index));
    const neighbours = restFit.residuals.subarray(Math.max(index - 1, 0), index + 1);
    const isAlone = neighbours.every((residual) => residual / miss < 1 / 4);
    const isFar = distance > SLIP_IN_MARGINS * studentT95(restFit.freedom) * typicalScatter(restFit);
    if (!isAlone || !isFar || Math.abs(miss) < smallestSlip) break;
    [kept, fit] = [rest, restFit];
  }
  return kept;
}

function leverage({ columns, inverse }, index) {
  const row = columns.map((column) => column[index]);
  let sum = 0;
  for (let c = 0; c < row.length; c++) sum += row[c] * weightedSum(inverse[c], row);
  return Math.min(sum, 1 - 1e-6);
}

function furthest(fit) {
  let found = { index: 0, distance: 0 };
  fit.residuals.forEach((residual, index) => {
    const distance = Math.abs(residual) / Math.sqrt(1 - leverage(fit, index));
    if (distance > found.distance) found = { index, distance };
  });
  return found;
}

/** From the median, so that a second slip cannot hide the first. */
function typicalScatter({ residuals, freedom }) {
  const median = residuals.map(Math.abs).sort()[residuals.length >> 1];
  return MEDIAN_TO_DEVIATION * median * Math.sqrt(residuals.length / freedom);
}
