import { defineTable } from './table.js';

/** An address that is or was to get a site's alerts. The id is the secret in its opt-out link. */
export const alertRecipients = defineTable('alert_recipients', {
  id: 'plain',
  siteId: 'plain',
  email: 'plain',
  optedOutAt: 'time',
});

export const deleteRecipient = (db, siteId, email) =>
  db.deleteFrom('alert_recipients').where('siteId', '=', siteId).where('email', '=', email).execute();
