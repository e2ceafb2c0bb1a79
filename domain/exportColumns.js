import { displayUnit } from './units.js';

/**
 * The columns of an export, in order, for gauges of these `units`. The importer knows our own files by these headers.
 * Where units are mixed, as in the csv of a whole site, the headers name none and the Unit column tells them apart.
 */
export function exportColumns(units, timeZone = 'UTC', choices) {
  const [unit, ...others] = new Set(units);
  const measured = (name) => (unit && others.length === 0 ? `${name} (${displayUnit(unit, choices).symbol})` : name);
  return [
    { key: 'takenAt', header: `Time (${timeZone})` },
    { key: 'gauge', header: 'Gauge' },
    { key: 'value', header: measured('Raw') },
    { key: 'compensatedValue', header: measured('Compensated') },
    { key: 'movement', header: measured('Movement') },
    { key: 'unit', header: 'Unit' },
    { key: 'tempC', header: `Temperature (${displayUnit('C', choices).symbol})` },
    { key: 'tempOrigin', header: 'Temperature origin' },
    { key: 'humidityPct', header: 'Humidity (%RH)' },
    { key: 'source', header: 'Source' },
    { key: 'comment', header: 'Comment' },
    { key: 'photos', header: 'Photos' },
    // Labels need not be unique, so only this can keep two gauges of one name apart.
    { key: 'gaugeId', header: 'Gauge id' },
    // In the instrument's own units, before the gauge's zero and factor.
    { key: 'asRead', header: 'As read' },
    { key: 'asReadUnit', header: 'Unit as read' },
  ];
}

// An apostrophe already in front is guarded too, so that taking one off always gives back what was written.
const FORMULA_START = /^'*[=+\-@\t\r]/;

/** Keeps a spreadsheet from running a csv text cell as a formula. Numbers are not text, and are never guarded. */
export const guardText = (text) => (FORMULA_START.test(text) ? `'${text}` : text);
export const unguardText = (text) => (text.startsWith("'") && FORMULA_START.test(text) ? text.slice(1) : text);
