import { DAY, YEAR } from '../time.js';
import { displayUnit } from '../units.js';
import { VERDICT_LIMITS } from './limits.js';

// How a verdict writes its numbers.

export const MONTH = YEAR / 12;

export const count = (number, noun) => `${number} ${noun}${number === 1 ? '' : 's'}`;

export function duration(time, more = '') {
  if (time <= 45 * DAY) return count(Math.round(time / DAY), `${more}day`);
  return time < 2 * YEAR
    ? count(Math.round(time / MONTH), `${more}month`)
    : count(Math.floor(time / YEAR), `${more}year`);
}

/** Writes sizes of movement in the reader's unit, rounded to what the gauge or the fit can claim. */
export function sizeWriter(gauge, { resolution }, units) {
  const { symbol, showChange } = displayUnit(gauge.unit, units);
  const { sureMovement } = VERDICT_LIMITS[gauge.unit];
  const decimals = symbol === 'in' || symbol === '°' ? 3 : 2;
  const digits = (change, places = decimals) => Math.abs(showChange(change)).toFixed(places);
  const suffix = symbol === '°' ? symbol : ` ${symbol}`;
  const isRough = (change) =>
    Math.abs(change) >= sureMovement / 2 || (resolution >= sureMovement / 10 && symbol !== 'in');
  return {
    size: (change) => digits(change, decimals - Number(isRough(change))) + suffix,
    fine: (change) => digits(change) + suffix,
    range(change, margin) {
      // A margin never reads as zero, which would claim certainty.
      const shownMargin = Math.max(Number(digits(margin)), 10 ** -decimals).toFixed(decimals);
      return `${digits(change)} ± ${shownMargin}${suffix}`;
    },
    signed(change, extraPlaces = 0) {
      const text = digits(change, decimals + extraPlaces);
      return `${Number(text) === 0 ? '' : change < 0 ? '−' : '+'}${text}${suffix}`;
    },
  };
}
