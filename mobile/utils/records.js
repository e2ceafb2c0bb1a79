import { v5 as uuidFromName } from 'uuid';

export const pick = (record, names) =>
  Object.fromEntries(names.filter((name) => name in record).map((name) => [name, record[name]]));

/** A form's starting values: those of the record being edited, if any, over `blank`. */
export const startingValues = (blank, record = {}) => ({ ...blank, ...pick(record, Object.keys(blank)) });

/** Of checked `fields`, those that the user changed. */
export const changedFields = (fields, changes) => pick(fields, Object.keys(changes));

export const blankToNull = (text) => text?.trim() || null;

/** Gives ids by name for the records that one form saves, so that saving it twice makes each once. No name gives `id`. */
export const idsFrom = (id) => (name) => (name ? uuidFromName(`${id}#${name}`, uuidFromName.URL) : id);
