import { defineTable } from './table.js';

/** What happened on a site that no record keeps: `doneBy` did `action`, to the user `userId` or the gauge `gaugeId`. */
export const siteEvents = defineTable('site_events', {
  id: 'plain',
  siteId: 'plain',
  gaugeId: 'plain',
  action: 'plain',
  userId: 'user',
  doneBy: 'user',
  role: 'plain',
  count: 'plain',
  at: 'time',
});
