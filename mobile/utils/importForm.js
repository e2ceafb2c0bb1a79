import { FILE_UNITS } from '../../domain/importUnits.js';
import { parseDecimal } from '../../domain/numbers.js';
import { fieldErrors } from '../../domain/schemas/fields.js';
import { importOptions } from '../../domain/schemas/imports.js';

export const OTHER_UNIT = 'Logger digits or another unit';

// No caliper spans a crack with this many millimetres: such values are a logger's raw counts.
const SURELY_DIGITS = 500;

const deviceZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;

export function zoneOptions(chosen) {
  const offsets = Array.from({ length: 27 }, (unused, index) => index - 12)
    .filter(Boolean)
    .map((hours) => `UTC${hours > 0 ? '+' : ''}${hours}`);
  const note = (zone) => (zone === deviceZone() ? 'This device' : offsets.includes(zone) ? 'No summer time' : null);
  const zones = new Set([deviceZone(), 'UTC', chosen, ...offsets, ...(Intl.supportedValuesOf?.('timeZone') ?? [])]);
  return [...zones].map((zone) => ({ value: zone, label: zone, note: note(zone) }));
}

/** The unit and offset to propose for a column: as it was last imported, or else as the file states. */
export function conversionFor(gauge, column, imports) {
  const earlier = imports.find(({ options, status }) => status !== 'undone' && options.valueColumn === column?.name);
  const looksLikeDigits = Math.abs(parseDecimal(column?.examples[0] ?? '')) > SURELY_DIGITS;
  const scale = earlier?.options.scale ?? column?.scale ?? (looksLikeDigits ? null : 1);
  const unit = FILE_UNITS[gauge.unit].find((known) => known.scale === scale);
  return { unit: unit?.name ?? OTHER_UNIT, scale: unit ? null : scale, offset: earlier?.options.offset || null };
}

/** What the form starts with, in the order of its fields. A file like the last one is read as that one was. */
export function proposedValues(gauge, { columns, proposal }, imports) {
  const named = (name) => columns.find((column) => column.name === name);
  const { options: last } =
    imports.find(
      ({ status, options }) => status !== 'undone' && named(options.valueColumn) && named(options.timeColumn),
    ) ?? {};
  const { timeColumn, valueColumn, tempColumn, timeZone } = last ?? proposal;
  return {
    dateOrder: null,
    decimalMark: null,
    fileGauge: null,
    sheet: proposal.sheet,
    timeColumn,
    timeZone: timeZone ?? deviceZone(),
    valueColumn,
    ...conversionFor(gauge, named(valueColumn), imports),
    tempColumn: named(tempColumn)?.name ?? '',
  };
}

/** A form's check: its values as the options of the import call. */
export function checkImport(gauge, { unit, ...values }) {
  const scale = FILE_UNITS[gauge.unit].find(({ name }) => name === unit)?.scale ?? values.scale;
  const parsed = importOptions.safeParse({ ...values, scale });
  const errors = { ...(parsed.error && fieldErrors(parsed.error)), ...(scale === null && { scale: 'Required' }) };
  return Object.keys(errors).length > 0 ? { errors } : { fields: parsed.data };
}
