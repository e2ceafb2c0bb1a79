export const isLive = (reading) => reading != null && reading.deletedAt == null;

/** Whether a reading counts: in charts, latest values, rates, alerts and exports. */
export const isCounted = (reading) => isLive(reading) && reading.approval === 'approved';

/** Sensors and imports bring readings by the thousand, so theirs stay out of the sync feed, as do any derived from them. */
export const isLoggedSource = (source) => source === 'sensor' || source === 'import' || source === 'derived';
