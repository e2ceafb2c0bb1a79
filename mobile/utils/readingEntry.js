import { figuresOf } from '../../domain/calibration.js';
import { checkFields } from '../../domain/schemas/records.js';
import { toMs } from '../../domain/time.js';
import { blankToNull } from './records.js';

export const BLANK_DETAILS = { tempC: null, humidityPct: null, takenAt: null, comment: null };

const ORIGIN_FIELDS = { tempC: 'tempOrigin', humidityPct: 'humidityOrigin' };

/** Checks all of a reading's form but its figures. With no `takenAt`, the reading is dated by its change. */
export function checkDetails({ tempC, humidityPct, takenAt, comment }, now) {
  const details = { tempC, humidityPct, comment: blankToNull(comment), ...(takenAt && { takenAt }) };
  return checkFields('reading', details, { current: {}, now });
}

/** The fields for a figure as typed. The server goes by `asRead`, and refuses it if the gauge's unit has changed. */
export const typedFigures = (gauge, reading) => ({ ...figuresOf(gauge, reading), unit: gauge.unit });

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

export const COMMENT_HINT = 'Shown on share links and in reports. Put what only the team should read in a reply.';

/** `{errors}` with those of these errors that hold, or null if none does. */
export function refusing(errors) {
  const held = Object.entries(errors).filter(([, error]) => error);
  return held.length > 0 ? { errors: Object.fromEntries(held) } : null;
}

export const STUD_WARNINGS = {
  'ab-changed': {
    title: 'AB has changed',
    message:
      'A and B are on the same side of the crack, so it should not. Check the figure, and that neither stud is loose.',
  },
  'no-triangle': {
    title: 'Not a triangle',
    message:
      'One distance is at least as long as the other two together, here or in the baseline, so they give no opening or shear.',
  },
};
