import { z } from 'zod';
import { oneOf, time } from '../../domain/schemas/fields.js';
import { DAY } from '../../domain/time.js';

// In a query string, an offset's unescaped + arrives as a space.
const instant = z.string().overwrite((text) => text.replace(/ (?=\d\d:\d\d$)/, '+'));

/** Left as text, for a caller that knows the zone of a date. */
export const timeOrDateText = instant.pipe(
  z.union([time, z.iso.date()], 'Must be an ISO 8601 date, or a time with a zone'),
);

const timeOrDate = (offsetInDay) =>
  timeOrDateText.transform((text) => Date.parse(text) + (text.includes('T') ? 0 : offsetInDay));

/** A time, as epoch milliseconds. */
export const queryTime = timeOrDate(0);

/** `from` and `to`, both inclusive. A date alone covers its whole day in UTC. */
export const timeRange = z
  .object({ from: queryTime.optional(), to: timeOrDate(DAY - 1).optional() })
  .refine(({ from, to }) => !(from > to), { path: ['to'], error: 'Must not be before from' });

export function queryCount(max, fallback) {
  const message = `Must be a whole number from 1 to ${max}`;
  return z.coerce.number(message).int(message).min(1, message).max(max, message).default(fallback);
}

const TIME_AND_ID = /-?\d{1,14}_[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/.source;
const pageKey = (ending) =>
  z.string().regex(new RegExp(`^${TIME_AND_ID}${ending}$`), 'Must be the next of an earlier page');

/** The `next` of a page of readings. */
export const readingKey = pageKey('');

/** The `next` of a list that merges several kinds of item. */
export const itemKey = pageKey('_\\w+');

export const photoQuery = z.object({ size: oneOf(['thumb', 'full']).optional() });
