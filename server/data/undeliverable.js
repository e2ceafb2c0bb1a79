import { createHash } from 'node:crypto';
import { defineTable } from './table.js';

/** The addresses that the mail server refused for good the last time that it was tried. Only their hashes are kept. */
export const undeliverable = defineTable('undeliverable', { id: 'plain', refusedAt: 'time' });

export const addressId = (email) => createHash('sha256').update(email).digest('base64url');

/** The set of those of these addresses that are undeliverable. */
export async function undeliverableAmong(db, emails) {
  const emailsById = new Map([...new Set(emails)].map((email) => [addressId(email), email]));
  const rows = await undeliverable.byIds(db, [...emailsById.keys()]);
  return new Set(rows.map(({ id }) => emailsById.get(id)));
}
