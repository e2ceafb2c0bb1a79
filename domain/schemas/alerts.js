import { z } from 'zod';
import { MAX_RECIPIENTS } from '../limits.js';
import * as field from './fields.js';

const { id, numberBetween, oneOf, writable } = field;

export const THRESHOLD_SCHEMA = {
  ...writable(
    {
      gaugeId: id,
      series: oneOf(['raw', 'compensated', 'movement', 'rate']),
      op: oneOf(['gt', 'lt', 'absGt']),
      value: numberBetween(-10_000, 10_000),
      recipients: z.array(field.email, 'Must be a list').max(MAX_RECIPIENTS, `Maximum ${MAX_RECIPIENTS} recipients`),
    },
    { enabled: field.flag.nullable(), resetMargin: numberBetween(0, 10_000).nullable() },
    { enabled: true, resetMargin: 0 },
  ),
  check(fields, { current }) {
    const { op, value, resetMargin } = { ...current, ...fields };
    // Either would leave a rule that fires once and can never re-arm.
    if (op !== 'absGt') return {};
    if (value < 0) return { value: 'A limit in both directions cannot be negative' };
    return { resetMargin: resetMargin > value && 'Cannot be more than the limit' };
  },
};

export const ALERT_SCHEMA = writable({}, { acknowledgedBy: id });
