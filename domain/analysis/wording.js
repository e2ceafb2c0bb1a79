import { displayUnit } from '../units.js';
import { VERDICT_LIMITS } from './limits.js';

// These words describe movement. None of them may say or suggest that a structure is safe.

export const VERDICT_NAMES = {
  'too-early': 'Too early to tell',
  inconclusive: 'Inconclusive',
  stable: 'Stable',
  seasonal: 'Seasonal',
  progressive: 'Progressive',
};

export const VERDICT_CAUTION = 'This describes movement at the gauge. It is not an assessment of the structure.';

const DIRECTIONS = {
  crack: ['Opening', 'Closing'],
  extenso: ['Lengthening', 'Shortening'],
  tilt: ['Tilt rising', 'Tilt falling'],
};

const ALLOWANCES = {
  temperature: 'after allowing for temperature',
  'annual-cycle': 'after allowing for an annual cycle, for lack of usable temperatures',
  none: 'with no usable temperatures to allow for',
};

const DAYS_PER_MONTH = 30.44;
const count = (number, noun) => `${number} ${noun}${number === 1 ? '' : 's'}`;
const dateText = (at, parts) =>
  new Date(at).toLocaleDateString('en-GB', { ...parts, year: 'numeric', timeZone: 'UTC' });

/** Sizes of movement in the user's unit, rounded to what a fit can claim. */
function sizeWriter(gauge, units) {
  const { symbol, showChange } = displayUnit(gauge.unit, units);
  const decimals = symbol === 'in' || symbol === '°' ? 3 : 2;
  const digits = (change, places = decimals) => Math.abs(showChange(change)).toFixed(places);
  const suffix = symbol === '°' ? symbol : ` ${symbol}`;
  return {
    size: (change) => digits(change) + suffix,
    range(change, margin) {
      // A margin never reads as zero, which would claim certainty.
      const shownMargin = Math.max(Number(digits(margin)), 10 ** -decimals).toFixed(decimals);
      return `${digits(change)} ± ${shownMargin}${suffix}`;
    },
    signed: (change, extraPlaces = 0) => {
      const text = digits(change, decimals + extraPlaces);
      return `${Number(text) === 0 ? '' : change < 0 ? '−' : '+'}${text}${suffix}`;
    },
  };
}

/** The verdict in one sentence. `units` are the user's display units, metric by default. */
export function verdictSentence(gauge, analysis, units) {
  const { verdict, driftPerYear, driftInterval, basis, recent, needs } = analysis;
  if (verdict === 'too-early') return `Too early to tell: it needs ${stillNeeded(needs)}.`;

  const { size, range, signed } = sizeWriter(gauge, units);
  const [low, high] = driftInterval;
  const since = recent ? ` since about ${dateText(recent.since, { month: 'long' })}` : '';
  const ending = `a year${since} ${ALLOWANCES[basis]}.`;
  if (verdict === 'progressive') {
    return `${DIRECTIONS[gauge.type][Number(driftPerYear < 0)]} by ${range(driftPerYear, (high - low) / 2)} ${ending}`;
  }
  const between = `between ${signed(low)} and ${signed(high)} ${ending}`;
  if (verdict === 'inconclusive') return `The readings cannot settle it: the drift could be anywhere ${between}`;
  if (verdict === 'stable') return `Little movement: any drift is ${between}`;
  return `Moving back and forth by ${size(analysis.seasonalSwing)} with the seasons; any drift is ${between}`;
}

function stillNeeded({ days, readings }) {
  const time = days > 45 ? count(Math.round(days / DAYS_PER_MONTH), 'more month') : count(days, 'more day');
  if (readings === 0) return `${time} of readings`;
  const more = `${count(readings, 'more reading')}${readings > 1 ? ' on different days' : ''}`;
  return days === 0 ? more : `${time} and ${more}`;
}

/** What else a reader should know about the fit, as `[{label, value}]`. The `essential` ones belong even in a summary. */
export function verdictDetails(gauge, analysis, units) {
  const { verdict, perDegree, lagDays, scatter, totalDrift, recent, slips, basis, points } = analysis;
  const { size, signed } = sizeWriter(gauge, units);
  const degree = displayUnit('C', units);
  const fitted = verdict !== 'too-early';
  const unused = basis === 'temperature' ? points.filter(({ tempC }) => tempC === null).length : 0;
  const movedBefore = recent && Math.abs(recent.earlierMovement) >= VERDICT_LIMITS[gauge.unit].slowestDrift;
  return [
    fitted &&
      perDegree !== null && {
        essential: true,
        label: `Movement per ${degree.symbol}`,
        value: signed(perDegree / degree.showChange(1), 1),
      },
    fitted && lagDays > 0 && { label: 'Lags the temperature by', value: `about ${lagDays} days` },
    verdict === 'progressive' && { label: recent ? 'Drift since then' : 'Total drift', value: signed(totalDrift) },
    movedBefore && { essential: true, label: 'Drift before then', value: signed(recent.earlierMovement) },
    fitted && { label: 'Scatter about the fit', value: size(scatter) },
    fitted && unused > 0 && { label: 'Left out for lack of a temperature', value: count(unused, 'day') },
    slips.length > 0 && {
      essential: true,
      label: 'Left out as far from the rest',
      value: slips.map((at) => dateText(at, { day: 'numeric', month: 'short' })).join(', '),
    },
  ].filter(Boolean);
}
