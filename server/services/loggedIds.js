import { MEASUREMENT_ID_VERSION, VERSION_INDEX } from '../../domain/sync/ids.js';
import { EARLIEST_TIME } from '../../domain/time.js';

// A sensor's or an imported reading has an id made of its source's id and its time. The same measurement always gets
// the same id, and one source's ids lie together in the index.

const prefixOf = (sourceId) =>
  sourceId.slice(0, VERSION_INDEX) + MEASUREMENT_ID_VERSION + sourceId.slice(VERSION_INDEX + 1, 24);

// In two halves, because numbers of more than 32 bits are slow to write in hexadecimal.
const HALF = 2 ** 24;
const sixDigits = (number) => (number | 0).toString(16).padStart(6, '0');

export function loggedId(sourceId, takenAt) {
  const time = takenAt - EARLIEST_TIME;
  return prefixOf(sourceId) + sixDigits(time / HALF) + sixDigits(time % HALF);
}

/** The lowest and highest id that a source's readings can have. */
export const loggedIdRange = (sourceId) => ['0', 'f'].map((digit) => prefixOf(sourceId) + digit.repeat(12));
