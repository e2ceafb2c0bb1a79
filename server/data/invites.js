import { isAnyOf } from './dialect.js';
import { defineTable } from './table.js';

/** An invitation that is used or withdrawn loses its row. */
export const invites = defineTable(
  'invites',
  {
    id: 'plain',
    siteId: 'plain',
    organisationId: 'plain',
    role: 'plain',
    tokenHash: 'plain',
    email: 'plain',
    createdBy: 'user',
    createdAt: 'time',
    expiresAt: 'time',
  },
  { hidden: ['tokenHash', 'createdBy'] },
);

export const inviteByHash = (db, tokenHash) => invites.first(invites.select(db).where('tokenHash', '=', tokenHash));

/** Those that have these `values`, such as a `siteId`. */
export function openInvites(db, values, now) {
  const query = invites.select(db).where((is) => is.and(values));
  return invites.all(query.where('expiresAt', '>', now).orderBy('createdAt'));
}

/** Ends the invitations that would let a user back onto these sites or organisations: those sent to them or by them. */
export const deleteInvitesOf = (db, user, column, ids) =>
  db
    .deleteFrom('invites')
    .where(isAnyOf(db, column, ids))
    .where((is) => is.or([is('email', '=', user.email), is('createdBy', '=', user.id)]))
    .execute();

/** Returns false if someone else has changed or used the invitation meanwhile. */
export async function readdressInvite(db, { id, email: former }, email) {
  const unchanged = db
    .updateTable('invites')
    .set({ email })
    .where((is) => is.and({ id, email: former }));
  return (await unchanged.executeTakeFirst()).numUpdatedRows > 0;
}
