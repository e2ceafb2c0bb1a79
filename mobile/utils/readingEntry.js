import { toMs } from '../../domain/time.js';
import { blankToNull } from './records.js';

export const BLANK_READING = { value: null, tempC: null, humidityPct: null, takenAt: null, comment: null };

const ORIGIN_FIELDS = { tempC: 'tempOrigin', humidityPct: 'humidityOrigin' };

/** What a reading form's values give to the domain's check. With no time, the reading is taken when it is saved. */
export function readingFields({ value, tempC, humidityPct, takenAt, comment }) {
  return { value, tempC, humidityPct, comment: blankToNull(comment), ...(takenAt && { takenAt }) };
}

/** Marks the temperature and humidity among `fields` as typed, or else as coming from `origin`. */
export function withOrigins(fields, typed, origin) {
  const origins = Object.entries(ORIGIN_FIELDS)
    .filter(([name]) => fields[name] != null)
    .map(([name, originField]) => [originField, name in typed ? 'typed' : origin]);
  return { ...fields, ...Object.fromEntries(origins) };
}

/** The approved reading, other than this one, that is nearest to it in time. `readings` are newest first. */
export function nearestReading(readings, { id, takenAt }) {
  const time = toMs(takenAt);
  let [nearest, least] = [null, Infinity];
  for (const other of readings) {
    if (!other || other.id === id || other.approval !== 'approved') continue;
    const lead = toMs(other.takenAt) - time;
    if (Math.abs(lead) < least) [nearest, least] = [other, Math.abs(lead)];
    if (lead <= 0) break;
  }
  return nearest;
}
