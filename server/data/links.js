import { defineFeedTable } from './table.js';

/** The token is kept whole, because the owner copies a link again long after making it. */
export const links = defineFeedTable(
  'link',
  'links',
  {
    kind: 'plain',
    gaugeId: 'plain',
    token: 'plain',
    note: 'plain',
    expiresAt: 'time',
    revokedAt: 'time',
    paused: 'flag',
    recentUses: 'json',
    createdAt: 'time',
  },
  { hidden: ['token', 'recentUses'] },
);

export const linkByToken = (db, token) => links.first(links.select(db).where('token', '=', token));
