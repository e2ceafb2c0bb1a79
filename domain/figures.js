import { calibrationAt, calibrationOf, figureAsRead, figuresOf, uncalibrate } from './calibration.js';
import { GAUGE_TYPES } from './gauges.js';
import { RATE_PERIOD } from './rate.js';
import { outOfRange } from './schemas/fieldError.js';
import { number } from './schemas/fields.js';
import { LARGEST_FIGURE, valueError } from './schemas/gauges.js';
import { DAY } from './time.js';
import { displayUnit } from './units.js';

const same = (figure) => figure;

/** The display unit of an instrument that counts in divisions or digits of its own. */
const OWN_UNITS = { symbol: 'units', decimals: 6, show: same, store: same, editable: same };

export const isReadByEye = ({ source }) => source !== 'sensor' && source !== 'derived';

const readsInGaugeUnit = ({ factor }) => Math.abs(factor) === 1;

/** How a gauge's figures are typed, as data that can be stored with work that may outlive the gauge. */
export const unitsOf = (gauge) => gauge && { unit: gauge.unit, ownUnits: !readsInGaugeUnit(calibrationOf(gauge)) };

/** The decimals that one step of the instrument needs: one for 0.5, two for 0.25, and two for 0.0197 in. */
function decimalsFor(step, most) {
  let decimals = 0;
  while (decimals < most && Math.abs(Number(step.toFixed(decimals)) - step) > 0.1 * step) decimals++;
  return decimals;
}

function written(shown, decimals, { symbol }, plus = '') {
  const digits = Math.abs(shown).toFixed(decimals);
  const sign = Number(digits) === 0 ? '' : shown < 0 ? '−' : plus;
  return `${sign}${digits}${symbol === '°' ? '' : ' '}${symbol}`;
}

/**
 * The gauge's display unit, writing no more decimals than its resolution supports: +1.6 mm from a gauge read to 0.5.
 * A gauge with no resolution keeps the unit's own. A figure as read is never rounded to it.
 */
export function gaugeFigures(gauge, choices) {
  const unit = displayUnit(gauge.unit, choices);
  const step = gauge.resolution && unit.showChange(gauge.resolution);
  const decimals = step && decimalsFor(step, unit.decimals);
  const formatChangeTo = (places, change) =>
    step && change != null ? written(unit.showChange(change), places, unit, '+') : unit.formatChange(change);
  const readUnit = (reading = {}) => (readsInGaugeUnit(calibrationAt(gauge, reading)) ? unit : OWN_UNITS);
  const format = (value) => (step && value != null ? written(unit.show(value), decimals, unit) : unit.format(value));

  function formatRead(reading) {
    if (!reading) return '–';
    const read = readUnit(reading);
    if ((read === unit && !step) || reading.value === null) return unit.format(figureAsRead(reading));
    const shown = Number(read.show(figureAsRead(reading)).toFixed(read.decimals));
    const typedDecimals = String(shown).split('.')[1]?.length ?? 0;
    return written(shown, Math.max(typedDecimals, read === unit ? decimals : 0), read);
  }

  return {
    ...unit,
    format,
    formatChange: (change) => formatChangeTo(decimals, change),
    /** A change spread over a year is known twelve times as finely per month. */
    formatRate(rate) {
      const share = Math.min(1, RATE_PERIOD / (rate?.spanDays * DAY));
      return formatChangeTo(rate && step && decimalsFor(step * share, unit.decimals), rate?.per30Days);
    },
    formatCompensated: unit.format,
    /** The display unit in which this reading, or one taken now, is typed. */
    readUnit,
    formatRead,
    /** The figure that a reading is known by: as read, unless nobody read it. */
    formatMain: (reading) => (isReadByEye(reading) ? formatRead(reading) : format(reading.value)),
  };
}

/** What is wrong with `asRead` as typed for a reading, with any range in the instrument's own figures; or null. */
export function figureError(gauge, reading) {
  const { error } = number.safeParse(reading.asRead);
  if (error) return error.issues[0].message;
  if (!valueError(gauge, figuresOf(gauge, reading).value)) return null;
  const { min, max, unit } = GAUGE_TYPES[gauge.type];
  const calibration = calibrationAt(gauge, reading);
  const [from, to] = [min, max].map((limit) => uncalibrate(calibration, limit)).sort((a, b) => a - b);
  return readsInGaugeUnit(calibration)
    ? outOfRange(from, to, unit)
    : `Must be between ${from.toPrecision(6) * 1} and ${to.toPrecision(6) * 1}`;
}

/** Whether this figure is out of range only because the gauge, which has no reading yet, lacks a zero near it. */
export const mayBecomeZero = (gauge, asRead) =>
  !gauge.latest &&
  gauge.type !== 'hygro' &&
  Math.abs(asRead ?? NaN) <= LARGEST_FIGURE &&
  figureError(gauge, { asRead }) !== null;
