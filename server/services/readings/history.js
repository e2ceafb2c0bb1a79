import { randomUUID } from 'node:crypto';
import { toIso } from '../../../domain/time.js';

/** `{from, to}` for each of `values` that the reading does not already have. */
export function differences(reading, values) {
  const changes = {};
  for (const [name, value] of Object.entries(values)) {
    const show = name === 'takenAt' ? toIso : (same) => same;
    if (value !== reading[name]) changes[name] = { from: show(reading[name]), to: show(value) };
  }
  return changes;
}

/** A row of a reading's history. `at` is when the user acted, which offline is earlier than `now`. */
export function historyEntry({ id, siteId, gaugeId }, { userId, action, changes = {}, now, at = now }) {
  return { id: randomUUID(), siteId, gaugeId, readingId: id, userId, action, changes, at, receivedAt: now };
}
