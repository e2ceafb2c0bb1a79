import { randomUUID } from 'node:crypto';
import { siteEvents } from '../../data/siteEvents.js';

/** Adds a line to a site's activity. */
export const noteEvent = (work, event) =>
  siteEvents.insert(work.db, [siteEvents.build({ id: randomUUID(), at: work.now, ...event })]);
