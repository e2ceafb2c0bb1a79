import { randomUUID } from 'node:crypto';
import { siteEvents } from '../data/siteEvents.js';

/** Adds a line to a site's activity. */
export const noteEvent = (transaction, event) =>
  siteEvents.insert(transaction.db, [siteEvents.build({ id: randomUUID(), at: transaction.now, ...event })]);
