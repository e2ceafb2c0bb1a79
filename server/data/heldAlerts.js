import { defineTable } from './table.js';

/** An alert that waits to be mailed to one recipient, together with the others of its `digestId`. */
export const heldAlerts = defineTable('held_alerts', {
  id: 'plain',
  siteId: 'plain',
  digestId: 'plain',
  alertId: 'plain',
  recipientId: 'plain',
  reminder: 'flag',
});

export const someHeldAlerts = (db, digestId, limit) =>
  heldAlerts.all(heldAlerts.select(db).where('digestId', '=', digestId).limit(limit));
