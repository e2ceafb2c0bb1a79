import { UNIT_SYMBOLS } from './gauges.js';
import { tidy } from './numbers.js';

// Storage is always metric. A display unit converts at the last moment before showing and the first after typing.

const same = (value) => value;
const MOST_TYPED_DECIMALS = 6;
const RADIANS_PER_DEGREE = Math.PI / 180;

const DISPLAY_UNITS = {
  mm: { symbol: UNIT_SYMBOLS.mm, decimals: 3, show: same, store: same },
  in: { symbol: 'in', decimals: 4, show: (mm) => mm / 25.4, store: (inches) => inches * 25.4 },
  deg: { symbol: UNIT_SYMBOLS.deg, decimals: 3, show: same, store: same },
  mmPerM: {
    symbol: 'mm/m',
    decimals: 2,
    show: (degrees) => Math.tan(degrees * RADIANS_PER_DEGREE) * 1000,
    store: (slope) => Math.atan(slope / 1000) / RADIANS_PER_DEGREE,
  },
  pctRH: { symbol: UNIT_SYMBOLS.pctRH, decimals: 1, show: same, store: same },
  C: { symbol: '°C', decimals: 1, show: same, store: same },
  F: { symbol: '°F', decimals: 1, show: (celsius) => celsius * 1.8 + 32, store: (degrees) => (degrees - 32) / 1.8 },
};

/** A user's choice of display unit for each stored unit. */
export const METRIC_UNITS = { mm: 'mm', deg: 'deg', C: 'C' };

/** How to show and read back a quantity that is stored in `storedUnit`: `mm`, `deg`, `pctRH` or `C`. */
export function displayUnit(storedUnit, choices = METRIC_UNITS) {
  const { symbol, decimals, show, store } = DISPLAY_UNITS[choices[storedUnit] ?? storedUnit];
  const withSymbol = (figure) => (symbol === '°' ? `${figure}°` : `${figure} ${symbol}`);
  const showChange = (change) => show(change) - show(0);
  const figure = (shown) => {
    // The third decimal appears only when it says something: 0.50 and 0.488.
    const digits = Math.abs(shown)
      .toFixed(decimals)
      .replace(/(\.\d\d+?)0+$/, '$1');
    return shown < 0 && Number(digits) !== 0 ? `−${digits}` : digits;
  };
  return {
    stored: storedUnit,
    symbol,
    decimals,
    /** The number for a field: whole if it could have been typed so, as 0.53125 in, and else rounded as elsewhere. */
    editable(value) {
      const exact = Number(show(value).toFixed(MOST_TYPED_DECIMALS));
      return tidy(store(exact)) === tidy(value) ? exact : Number(show(value).toFixed(decimals));
    },
    show: (value) => tidy(show(value)),
    showChange: (change) => tidy(showChange(change)),
    store: (typed) => tidy(store(typed)),
    figure: (value) => (value == null ? '–' : figure(show(value))),
    format: (value) => (value == null ? '–' : withSymbol(figure(show(value)))),
    formatChange(change) {
      if (change == null) return '–';
      const text = figure(showChange(change));
      return withSymbol(Number(text) > 0 ? `+${text}` : text);
    },
  };
}
