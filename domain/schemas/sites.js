import { MAX_COMMENT_LENGTH } from '../limits.js';
import * as field from './fields.js';

const { requiredText, text } = field;

function isTimeZone(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

export const timeZone = text(80).refine(isTimeZone, 'Must be a time zone, such as Europe/Paris');

export const SITE_SCHEMA = field.writable(
  { name: requiredText(80), lat: field.latitude, lng: field.longitude },
  {
    address: text(300).nullable(),
    reference: text(80).nullable(),
    client: text(200).nullable(),
    accessNotes: text(MAX_COMMENT_LENGTH).nullable(),
    timeZone: timeZone.nullable(),
    units: field.oneOf(['metric', 'imperial']).nullable(),
    visitEveryDays: field.numberBetween(1, 3660).int('Must be a whole number').nullable(),
    assigneeId: field.id.nullable(),
    status: field.oneOf(['active', 'closed']),
    // Only a new site can name it. A site is moved by a call of its own.
    organisationId: field.id.nullable(),
  },
  { status: 'active' },
);
