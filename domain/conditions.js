import { isLoggedSource } from './readings.js';

// A reading's conditions are its temperature and humidity. Each has an origin: typed, sensor, weather or import.

export const ORIGIN_FIELDS = { tempC: 'tempOrigin', humidityPct: 'humidityOrigin' };

const CONDITIONS = Object.entries(ORIGIN_FIELDS);

/**
 * The conditions among the `written` fields as they are stored, each with its origin: the one written beside it, else
 * `usualOrigin`. A blank has no origin, and an indoor gauge takes nothing from the weather.
 */
export function withOrigins(gauge, written, usualOrigin = 'typed') {
  const fields = {};
  for (const [name, originField] of CONDITIONS) {
    if (written[name] === undefined) continue;
    const origin = written[originField] ?? usualOrigin;
    fields[name] = gauge?.indoor && origin === 'weather' ? null : written[name];
    fields[originField] = fields[name] === null ? null : origin;
  }
  return fields;
}

/** Whether a look-up has anything to add. A sensor that measures temperature but no humidity is left as it is. */
export const lacksConditions = (reading) =>
  reading.deletedAt == null &&
  (reading.tempC == null || (reading.humidityPct == null && !isLoggedSource(reading.source)));

export const tookWeather = (reading) => CONDITIONS.some(([, originField]) => reading[originField] === 'weather');

/** The fields that fill a reading's blanks from `found`. What it already has is never overwritten. */
export function blanksFilled(reading, found, origin) {
  const filled = CONDITIONS.filter(([name]) => reading[name] == null && found[name] != null);
  return withOrigins(null, Object.fromEntries(filled.map(([name]) => [name, found[name]])), origin);
}

function cleared(reading, origins) {
  const matching = CONDITIONS.filter(([, originField]) => origins.includes(reading[originField]));
  return Object.fromEntries(matching.flat().map((field) => [field, null]));
}

export const weatherCleared = (reading) => cleared(reading, ['weather']);

/** The fields that clear what was looked up for a reading, as opposed to typed or measured with it. */
export const borrowedConditionsCleared = (reading) =>
  cleared(reading, reading.source === 'sensor' ? ['weather'] : ['weather', 'sensor']);
