import { checkFields } from './schemas/records.js';
import { toIso, toMs } from './time.js';

// A replacement counts from its opening reading, so the closing one must come before that.
const CLOSING_LEAD = 1000;

/** Checks `{closing, opening, tempC, comment, takenAt}`, where a blank time is now. Gives `{fields}` or `{errors}`. */
export function checkReplacement(gauge, { closing, opening, ...shared }, now) {
  const takenAt = shared.takenAt ?? toIso(now);
  const errors = {};
  for (const [name, value] of Object.entries({ closing, opening })) {
    const checked = checkFields('reading', { ...shared, gaugeId: gauge.id, value, takenAt }, { gauge, now });
    const { value: valueError, ...others } = checked.errors ?? {};
    Object.assign(errors, others, valueError && { [name]: valueError });
  }
  return Object.keys(errors).length > 0 ? { errors } : { fields: { ...shared, closing, opening, takenAt } };
}

/** The two readings and the edit of the gauge that record a replacement, as `{entity, id, fields}`. */
export function replacementWrites(gauge, { closing, opening, tempC, comment, takenAt }, [closingId, openingId]) {
  const reading = (id, value, at, note) => ({
    entity: 'reading',
    id,
    fields: { gaugeId: gauge.id, value, takenAt: toIso(at), comment: note, ...(tempC != null && { tempC }) },
  });
  const step = { at: takenAt, closingId, openingId, closing, opening };
  return [
    reading(closingId, closing, toMs(takenAt) - CLOSING_LEAD, 'Last reading before the gauge was replaced.'),
    reading(openingId, opening, toMs(takenAt), comment?.trim() || 'First reading after the gauge was replaced.'),
    { entity: 'gauge', id: gauge.id, fields: { replacements: [...(gauge.replacements ?? []), step] } },
  ];
}
