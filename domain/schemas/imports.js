import { z } from 'zod';
import { GAUGE_TYPES } from '../gauges.js';
import { TEMPERATURE_UNITS } from '../importUnits.js';
import { MAX_IMPORT_SERIES } from '../limits.js';
import { parseDecimal } from '../numbers.js';
import * as field from './fields.js';

/** What a column of a file can be. */
export const COLUMN_ROLES = {
  time: 'Date',
  clock: 'Time of day',
  zone: 'Time zone',
  series: 'Gauge name',
  value: 'Value',
  unit: 'Unit',
  temperature: 'Temperature',
  humidity: 'Humidity',
  comment: 'Comment',
  none: 'Not imported',
};

export const DATE_ORDERS = {
  dmy: 'Day first (31/12/2024)',
  mdy: 'Month first (12/31/2024)',
  ymd: 'Year first (24-12-31)',
};

// The options of an import arrive as the text fields of a form, where a blank stands for "not given".
const optional = (schema) =>
  z.preprocess((text) => (text === '' || text === null ? undefined : text), schema.optional());
const decimal = (schema) => z.preprocess((text) => (typeof text === 'string' ? parseDecimal(text) : text), schema);
const name = field.requiredText(300);
const yesOrNo = optional(z.stringbool('Must be true or false'));

const json = (schema) =>
  z.preprocess((text, context) => {
    try {
      return text === undefined ? text : JSON.parse(text);
    } catch {
      context.addIssue('Must be JSON');
      return z.NEVER;
    }
  }, schema);

const spelling = {
  dateOrder: optional(field.oneOf(Object.keys(DATE_ORDERS))),
  decimalMark: optional(field.oneOf(['point', 'comma'])),
};

const units = { unit: optional(name), tempUnit: optional(field.oneOf(Object.keys(TEMPERATURE_UNITS))) };

const seriesColumns = {
  valueColumn: name,
  tempColumn: optional(name),
  humidityColumn: optional(name),
  ...units,
  offset: optional(decimal(field.number)),
  scale: optional(decimal(field.scale)),
};

/** What may be said about a file before its columns are chosen. */
export const inspectOptions = z.object({ sheet: optional(name) });

/** An import into one gauge. */
export const importOptions = inspectOptions.extend({
  timeColumn: name,
  clockColumn: optional(name),
  ...seriesColumns,
  commentColumn: optional(name),
  timeZone: optional(name),
  ...spelling,
  fileGauge: optional(name),
  correct: yesOrNo,
  dryRun: yesOrNo,
});

const table = z.object({
  headerRows: z.array(z.int()).max(5).optional(),
  roles: z.record(z.string(), field.oneOf(Object.keys(COLUMN_ROLES))).optional(),
  timeZone: optional(name),
});

export const mappedSeries = z.object({
  table: z.int().min(0),
  key: z.array(field.text(300)).max(10).default([]),
  name: optional(name),
  ...seriesColumns,
  gaugeId: optional(field.id),
  // Its other fields are checked as those of any new gauge.
  newGauge: optional(
    z.looseObject({
      id: optional(field.id),
      label: field.requiredText(120),
      type: field.oneOf(Object.keys(GAUGE_TYPES)),
    }),
  ),
});

/**
 * How a whole file is read. `tables` are in the file's order. A series is one value column of one table, in the rows whose
 * gauge-name cells are its `key`. It goes to `gaugeId` or to a `newGauge`, and with neither it is left out.
 */
export const importMapping = z.object({
  timeZone: optional(name),
  ...spelling,
  tables: z.array(table).default([]),
  series: z.array(mappedSeries).max(MAX_IMPORT_SERIES).default([]),
});

/** Its units and zone are the user's own, which are proposed where the file states none. */
export const siteInspectOptions = z.object({
  mapping: optional(json(importMapping)),
  gaugeId: optional(field.id),
  timeZone: optional(name),
  ...units,
  tiltUnit: optional(name),
});

export const siteImportOptions = z.object({ mapping: json(importMapping), correct: yesOrNo, dryRun: yesOrNo });

/** The fields of the gauge that a mapping's `newGauge` stands for. */
export const newGaugeFields = (newGauge) => ({
  kind: 'mechanical',
  model: 'Other',
  ...newGauge,
  unit: GAUGE_TYPES[newGauge.type].unit,
});
