import { CLOCK_TOLERANCE } from '../time.js';

/** What to add to a device's times to put them on the server's clock. */
export function clockShift(sentAt, now) {
  return Math.abs(now - sentAt) > CLOCK_TOLERANCE ? now - sentAt : 0;
}

/** A record's clocks map each edited field to `[time, writer]`; `*` stands for the fields that it was created with. */
export const creationClocks = ({ at, writer }) => ({ '*': [at, writer] });

/**
 * Last writer wins per field, by the time of the edit. A writer always beats its own earlier edit, whatever its clock
 * did between the two. Returns the fields that won, those that lost, and the record's new clocks.
 */
export function mergeFields(record, { fields, at, writer }) {
  const clocks = { ...record.clocks };
  const won = {};
  const lost = {};
  for (const [name, value] of Object.entries(fields)) {
    const [lastAt, lastWriter] = clocks[name] ?? (record[name] == null ? null : clocks['*']) ?? [-Infinity, ''];
    if (writer === lastWriter || at > lastAt || (at === lastAt && writer > lastWriter)) {
      won[name] = value;
      clocks[name] = [Math.max(at, lastAt), writer];
    } else {
      lost[name] = value;
    }
  }
  return { won, lost, clocks };
}
