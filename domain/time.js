export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const YEAR = 365.25 * DAY;

/** How far a device's clock may be from the server's before it counts as wrong. */
export const CLOCK_TOLERANCE = 5 * MINUTE;
export const EARLIEST_TIME = Date.UTC(1900, 0, 1);

/** Times are ISO 8601 on the wire and epoch milliseconds in the database; the rules take either. */
export const toMs = (time) => (typeof time === 'string' ? Date.parse(time) : time);
export const toIso = (ms) => (ms == null ? null : new Date(ms).toISOString());

/** Oldest first. The id breaks ties, so that every device agrees on the order. */
export const byTakenAt = (a, b) => toMs(a.takenAt) - toMs(b.takenAt) || (a.id < b.id ? -1 : Number(a.id > b.id));
