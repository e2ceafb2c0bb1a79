import { z } from 'zod';
import { GAUGE_TYPES } from '../gauges.js';
import { MAX_COMMENT_LENGTH, MAX_RECIPIENTS } from '../limits.js';
import { seriesOfType } from '../thresholds.js';
import * as field from './fields.js';

const { id, numberBetween, oneOf, text, writable } = field;

const level = oneOf(['amber', 'red']);
const CONDITION = {
  series: oneOf(['raw', 'compensated', 'movement', 'rate']),
  op: oneOf(['gt', 'lt', 'absGt']),
  value: numberBetween(-10_000, 10_000),
  recipients: z.array(field.email, 'Must be a list').max(MAX_RECIPIENTS, `Maximum ${MAX_RECIPIENTS} recipients`),
};
const OPTIONS = {
  enabled: field.flag.nullable(),
  resetMargin: numberBetween(0, 10_000).nullable(),
  action: text(500).nullable(),
};
const DEFAULTS = { enabled: true, resetMargin: 0 };

function checkLimit(fields, { current }) {
  const { op, value, resetMargin } = { ...current, ...fields };
  // Either would leave a rule that fires once and can never re-arm.
  if (op !== 'absGt') return {};
  if (value < 0) return { value: 'A limit in both directions cannot be negative' };
  return { resetMargin: resetMargin > value && 'Cannot be more than the limit' };
}

export const THRESHOLD_SCHEMA = {
  ...writable({ gaugeId: id, ...CONDITION }, { level: level.nullable(), ...OPTIONS }, { level: 'red', ...DEFAULTS }),
  check: checkLimit,
};

export const TRIGGER_SCHEMA = {
  ...writable(
    { siteId: id, level, type: oneOf(Object.keys(GAUGE_TYPES)), ...CONDITION },
    { zoneId: id.nullable(), ...OPTIONS },
    DEFAULTS,
  ),
  check(fields, context) {
    const { type, series } = { ...context.current, ...fields };
    return {
      ...checkLimit(fields, context),
      series: !seriesOfType(type).includes(series) && 'This type of gauge is not compensated',
    };
  },
};

export const ALERT_SCHEMA = writable({}, { acknowledgedBy: id, note: text(MAX_COMMENT_LENGTH).nullable() });
