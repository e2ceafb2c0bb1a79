import { sql } from 'kysely';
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

/** Reads every rule, which the rare deletion of an account can afford. `ruleTables` keep `recipients` as a JSON list. */
export async function sitesNamingAddress(db, ruleTables, email) {
  const lists = sql`replace(recipients, ${JSON.stringify(email)}, '') <> recipients`;
  const mailed = db.selectFrom('alert_recipients').select('siteId').where('email', '=', email);
  const all = ruleTables.reduce(
    (query, { name }) => query.union(db.selectFrom(name).select('siteId').where(lists)),
    mailed,
  );
  return (await all.execute()).map(({ siteId }) => siteId);
}
