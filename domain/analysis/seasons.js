import { DAY, YEAR } from '../time.js';
import { isLongEnough, spanOf } from './limits.js';
import { columnOf, combine, dot, mean } from './regression.js';

const LAGS_IN_DAYS = [2, 5, 10, 20, 40];

// Over a single year, a long lag cannot be told from a drift.
const SPAN_FOR_LONG_LAG = 1.25 * YEAR;
const SHORT_LAG_DAYS = 10;

const FEWEST_TEMPERATURES = 5;
const LEAST_TEMPERATURE_SHARE = 0.5;
const LEAST_TEMPERATURE_RANGE = 1;

export const withTemperature = (days) => days.filter(({ tempC }) => tempC !== null);

/** Whether the days with a temperature can speak for the whole series. */
export function canUseTemperature(days) {
  const known = withTemperature(days);
  if (known.length < Math.max(FEWEST_TEMPERATURES, LEAST_TEMPERATURE_SHARE * days.length)) return false;
  if (isLongEnough(days) && !isLongEnough(known)) return false;
  const temperatures = known.map(({ tempC }) => tempC);
  return Math.max(...temperatures) - Math.min(...temperatures) >= LEAST_TEMPERATURE_RANGE;
}

const cycleColumns = (days) =>
  [Math.sin, Math.cos].map((wave) => columnOf(days, ({ at }) => wave((2 * Math.PI * at) / YEAR)));

function airColumn(days) {
  const average = mean(days.map(({ tempC }) => tempC));
  return columnOf(days, ({ tempC }) => tempC - average);
}

/** The simplest account of the seasons under a basis: regression `columns`, and how to read the movement per °C. */
export function plainSeasons(days, basis) {
  if (basis === 'temperature') return { columns: [airColumn(days)], lagDays: 0, perDegree: ([air]) => air };
  return { columns: basis === 'annual-cycle' ? cycleColumns(days) : [], lagDays: 0, perDegree: () => null };
}

/** Accounts in which the movement lags the thermometer, to be taken only where the data supports one. */
export function laggedSeasons(days) {
  const air = airColumn(days);
  const slowWalls = LAGS_IN_DAYS.map((lagDays) => {
    // The wall's own temperature before the first reading is unknown, so its fading effect is fitted too.
    const start = columnOf(days, ({ at }) => Math.exp((days[0].at - at) / DAY / lagDays));
    const columns = [air, wallTemperature(days, air, lagDays), start];
    return { columns, lagDays, perDegree: ([quick, slow]) => quick + slow };
  });
  if (spanOf(days) < SPAN_FOR_LONG_LAG) return slowWalls.filter(({ lagDays }) => lagDays <= SHORT_LAG_DAYS);
  // Readings far apart cannot trace the wall's temperature, but an annual cycle of any phase takes up the lag.
  const columns = [air, ...cycleColumns(days)];
  const perDegree = (coefficients) => dot(combine(columns, coefficients), air) / dot(air, air);
  return [...slowWalls, { columns, lagDays: null, perDegree }];
}

/** A mass that follows the air with a time constant of `lagDays`, taking the air to change evenly between readings. */
function wallTemperature(days, air, lagDays) {
  const wall = air.slice();
  for (let i = 1; i < days.length; i++) {
    const elapsed = (days[i].at - days[i - 1].at) / DAY / lagDays;
    const behind = (air[i] - air[i - 1]) / elapsed;
    wall[i] = air[i] - behind + (wall[i - 1] - air[i - 1] + behind) * Math.exp(-elapsed);
  }
  return wall;
}
