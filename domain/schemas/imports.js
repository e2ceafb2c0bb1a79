import { z } from 'zod';
import { parseDecimal } from '../numbers.js';
import * as field from './fields.js';

// The options of an import arrive as the text fields of a form, where a blank stands for "not given".
const optional = (schema) =>
  z.preprocess((text) => (text === '' || text === null ? undefined : text), schema.optional());
const decimal = (schema) => z.preprocess((text) => (typeof text === 'string' ? parseDecimal(text) : text), schema);
const name = field.requiredText(300);

/** What may be said about a file before its columns are chosen. */
export const inspectOptions = z.object({ sheet: optional(name) });

export const importOptions = inspectOptions.extend({
  timeColumn: name,
  valueColumn: name,
  tempColumn: optional(name),
  timeZone: optional(name),
  dateOrder: optional(field.oneOf(['dmy', 'mdy', 'ymd'])),
  decimalMark: optional(field.oneOf(['point', 'comma'])),
  fileGauge: optional(name),
  offset: optional(decimal(field.number)),
  scale: optional(decimal(field.scale)),
  dryRun: optional(z.stringbool('Must be true or false')),
});
