import { MAX_COMMENT_LENGTH } from '../limits.js';
import { ALERT_SCHEMA, THRESHOLD_SCHEMA } from './alerts.js';
import * as field from './fields.js';
import { GAUGE_SCHEMA, READING_SCHEMA } from './gauges.js';
import { SITE_SCHEMA } from './sites.js';

const { id, requiredText, writable } = field;

/** The fields that a client may write for each entity. Any other field is ignored. */
export const RECORD_SCHEMAS = {
  site: SITE_SCHEMA,
  zone: writable({ siteId: id, name: requiredText(80) }),
  gauge: GAUGE_SCHEMA,
  reading: READING_SCHEMA,
  threshold: THRESHOLD_SCHEMA,
  reply: writable({ readingId: id, text: requiredText(MAX_COMMENT_LENGTH) }),
  photo: writable({}),
  alert: ALERT_SCHEMA,
};

/**
 * Checks the fields of a change, for a form and for the server alike. `context` holds `current` (the record, when
 * editing) and, for a reading, `gauge` and `now`. Returns `{fields}`, or `{errors}` with a message per field.
 * A new record gets its defaults, and clearing a field that has a default puts the default back.
 */
export function checkFields(entity, given, context = {}) {
  const { create, edit, defaults, check } = RECORD_SCHEMAS[entity];
  const parsed = (context.current ? edit : create).safeParse(given);
  if (!parsed.success) return { errors: field.fieldErrors(parsed.error) };

  const fields = parsed.data;
  for (const name in defaults) {
    if (context.current ? fields[name] === null : fields[name] == null) fields[name] = defaults[name];
  }
  const errors = Object.entries(check?.(fields, context) ?? {}).filter(([, message]) => message);
  return errors.length > 0 ? { errors: Object.fromEntries(errors) } : { fields };
}
