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
    createdBy: 'plain',
    createdAt: 'time',
    expiresAt: 'time',
  },
  { hidden: ['tokenHash', 'createdBy'] },
);

export const inviteByHash = (db, tokenHash) => invites.first(invites.select(db).where('tokenHash', '=', tokenHash));

export const openInvites = (db, siteId, now) =>
  invites.all(invites.select(db).where('siteId', '=', siteId).where('expiresAt', '>', now).orderBy('createdAt'));
