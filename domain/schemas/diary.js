import { toMs } from '../time.js';
import { flag, id, requiredText, time, writable } from './fields.js';

export const MAX_DIARY_TEXT_LENGTH = 500;

/** An event on a site, or with `until` a period. It may lie in the future, as planned work does. */
export const DIARY_ENTRY_SCHEMA = {
  ...writable(
    { siteId: id, at: time, text: requiredText(MAX_DIARY_TEXT_LENGTH) },
    { until: time.nullable(), shared: flag.nullable() },
    { shared: false },
  ),
  check(fields, { current }) {
    const { at, until } = { ...current, ...fields };
    const isRedated = 'at' in fields || 'until' in fields;
    return { until: isRedated && until != null && toMs(until) < toMs(at) && 'Is before the first day' };
  },
};
