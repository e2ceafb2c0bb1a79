import { randomUUID } from 'node:crypto';
import { siteEvents } from '../data/siteEvents.js';

/** Adds lines to sites' activity. */
export function noteEvents(transaction, events) {
  const rows = events.map((event) => siteEvents.build({ id: randomUUID(), at: transaction.now, ...event }));
  return siteEvents.insert(transaction.db, rows);
}

export const noteEvent = (transaction, event) => noteEvents(transaction, [event]);
