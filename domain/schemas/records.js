import { ENTITIES, WRITABLE_ENTITIES } from '../sync/entities.js';
import { fieldErrors } from './fields.js';

export const RECORD_SCHEMAS = Object.fromEntries(WRITABLE_ENTITIES.map((entity) => [entity, ENTITIES[entity].schema]));

/**
 * Checks the fields of a change, for a form and for the server alike. `context` holds `current` (the record, when
 * editing) and, for a reading, `gauge` and `now`. Returns `{fields}`, or `{errors}` with a message per field.
 * A new record gets its defaults, and clearing a field that has a default puts the default back.
 */
export function checkFields(entity, given, context = {}) {
  const { create, edit, defaults, check } = ENTITIES[entity].schema;
  const parsed = (context.current ? edit : create).safeParse(given);
  if (!parsed.success) return { errors: fieldErrors(parsed.error) };

  const fields = parsed.data;
  for (const name in defaults) {
    if (context.current ? fields[name] === null : fields[name] == null) fields[name] = defaults[name];
  }
  const errors = Object.entries(check?.(fields, context) ?? {}).filter(([, message]) => message);
  return errors.length > 0 ? { errors: Object.fromEntries(errors) } : { fields };
}
