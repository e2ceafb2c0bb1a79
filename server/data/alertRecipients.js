import { defineTable } from './table.js';

/** An address that has had a site's alerts mailed to it. The id is the secret in its opt-out link. */
export const alertRecipients = defineTable('alert_recipients', {
  id: 'plain',
  siteId: 'plain',
  email: 'plain',
  optedOutAt: 'time',
});

export const deleteRecipient = (db, siteId, email) =>
  db.deleteFrom('alert_recipients').where('siteId', '=', siteId).where('email', '=', email).execute();
