import { DAY, YEAR } from '../time.js';
import { isLongEnough, spanOf } from './limits.js';
import { mean, rangeOf } from './regression.js';

const LAGS_IN_DAYS = [2, 5, 10, 20, 40];

// Over a single year, a long lag cannot be told from a drift.
const SPAN_FOR_LONG_LAG = 1.25 * YEAR;
const SHORT_LAG_DAYS = 10;

const FEWEST_TEMPERATURES = 5;
const LEAST_TEMPERATURE_SHARE = 0.5;
const LEAST_TEMPERATURE_RANGE = 1;

/** An account of the seasons leaves at least this many readings over, or it would fit anything. */
const SPARE_READINGS = 6;

export const withTemperature = (days) => days.filter(({ tempC }) => tempC !== null);

/** Whether the days with a temperature can speak for the whole series. */
export function canUseTemperature(days) {
  const known = withTemperature(days);
  if (known.length < Math.max(FEWEST_TEMPERATURES, LEAST_TEMPERATURE_SHARE * days.length)) return false;
  if (isLongEnough(days) && !isLongEnough(known)) return false;
  return rangeOf(known.map(({ tempC }) => tempC)) >= LEAST_TEMPERATURE_RANGE;
}

const waves = (perYear) =>
  [Math.sin, Math.cos].map(
    (wave) =>
      ({ at }) =>
        wave((2 * Math.PI * perYear * at) / YEAR),
  );

export const AIR = ({ tempC }) => tempC;
export const EVEN_CYCLE = waves(1);
/** A second wave lets a crack open slowly and close fast. */
export const SKEWED_CYCLE = [...EVEN_CYCLE, ...waves(2)];

/**
 * The ways in which the seasons might move this gauge, simplest first. Each has terms that are `thermal`, whose
 * coefficients add up to the movement per °C, terms that follow the `calendar`, and `others`.
 */
export function seasonAccounts(days, usesTemperature) {
  const account = (parts) => ({ thermal: [], calendar: [], others: [], lagDays: 0, ...parts });
  const cycles = isLongEnough(days) ? [EVEN_CYCLE, SKEWED_CYCLE] : [];
  const byCalendar = [account(), ...cycles.map((calendar) => account({ calendar }))];
  const byTemperature = () => [
    account({ thermal: [AIR] }),
    ...LAGS_IN_DAYS.filter((lag) => lag <= SHORT_LAG_DAYS || spanOf(days) >= SPAN_FOR_LONG_LAG).map((lagDays) =>
      account(slowWall(days, lagDays)),
    ),
    ...byCalendar.slice(1),
    ...cycles.map((calendar) => account({ thermal: [AIR], calendar })),
  ];
  return (usesTemperature ? byTemperature() : byCalendar)
    .map((one) => ({ ...one, terms: [...one.thermal, ...one.calendar, ...one.others] }))
    .filter(({ terms }, index) => index === 0 || days.length - terms.length >= SPARE_READINGS);
}

/** A mass that follows the air with a time constant of `lagDays`, taking the air to change evenly between readings. */
function slowWall(days, lagDays) {
  let wall = mean(days.map(AIR));
  const walls = new Map([[days[0], wall]]);
  for (let i = 1; i < days.length; i++) {
    const elapsed = (days[i].at - days[i - 1].at) / DAY / lagDays;
    const behind = (days[i].tempC - days[i - 1].tempC) / elapsed;
    wall = days[i].tempC - behind + (wall - days[i - 1].tempC + behind) * Math.exp(-elapsed);
    walls.set(days[i], wall);
  }
  // The wall's own temperature before the first reading is unknown, so its fading effect is fitted too.
  const start = ({ at }) => Math.exp((days[0].at - at) / DAY / lagDays);
  return { thermal: [AIR, (day) => walls.get(day)], others: [start], lagDays };
}
