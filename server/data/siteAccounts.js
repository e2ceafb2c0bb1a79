import { distinct, indexById } from '../../domain/collections.js';
import { ownersOf } from './members.js';
import { users } from './users.js';

const confirmedThenOldest = (a, b) =>
  Boolean(b.emailConfirmedAt) - Boolean(a.emailConfirmedAt) || a.createdAt - b.createdAt;

/** Site id → the user against whom the site's mail and due work count. Of several owners, a confirmed one is taken. */
export async function accountsOfSites(db, siteIds) {
  if (siteIds.length === 0) return new Map();
  const owners = await ownersOf(db, [...new Set(siteIds)]);
  const usersById = indexById(await users.byIds(db, distinct(owners, 'userId')));
  const accounts = new Map();
  for (const { siteId, userId } of owners) {
    const [user, other] = [usersById.get(userId), accounts.get(siteId)];
    if (user && (!other || confirmedThenOldest(user, other) < 0)) accounts.set(siteId, user);
  }
  return accounts;
}
