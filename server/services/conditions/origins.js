import { isLoggedSource } from '../../../domain/readings.js';

export const CONDITIONS = [
  { value: 'tempC', origin: 'tempOrigin' },
  { value: 'humidityPct', origin: 'humidityOrigin' },
];

/** Whether a look-up has anything to add. A sensor that measures temperature but no humidity is left as it is. */
export const lacksConditions = (reading) =>
  reading.deletedAt == null &&
  (reading.tempC == null || (reading.humidityPct == null && !isLoggedSource(reading.source)));

/** The fields that fill a reading's blanks from `found`. What it already has is never overwritten. */
export function blanksFilled(reading, found, foundOrigin) {
  const fields = {};
  for (const { value, origin } of CONDITIONS) {
    if (reading[value] == null && found[value] != null)
      Object.assign(fields, { [value]: found[value], [origin]: foundOrigin });
  }
  return fields;
}

function cleared(reading, origins) {
  const matching = CONDITIONS.filter(({ origin }) => origins.includes(reading[origin]));
  return Object.fromEntries(matching.flatMap(({ value, origin }) => [value, origin].map((name) => [name, null])));
}

export const weatherCleared = (reading) => cleared(reading, ['weather']);

/** The fields that clear what was looked up for a reading, as opposed to typed or measured with it. */
export const borrowedConditionsCleared = (reading) =>
  cleared(reading, reading.source === 'sensor' ? ['weather'] : ['weather', 'sensor']);

/** `{before, after}` for each reading to which `fieldsFor` gives any field. */
export function changesOf(readings, fieldsFor) {
  return readings.flatMap((before) => {
    const fields = fieldsFor(before);
    return Object.keys(fields).length > 0 ? [{ before, after: { ...before, ...fields } }] : [];
  });
}
