import { sql } from 'kysely';
import { builtOnce } from './builtOnce.js';
import { isAnyOf } from './dialect.js';
import { defineFeedTable } from './table.js';

export const members = defineFeedTable('member', 'members', {
  userId: 'user',
  role: 'plain',
  // What they may have seen: only an owner is sent the links.
  highestRole: 'plain',
  // They are here because they are on the staff of the site's organisation.
  staff: 'flag',
  paused: 'flag',
  createdAt: 'time',
});

/** Memberships that grant access: neither ended nor paused by a restore. */
const activeMembers = (db) =>
  db
    .selectFrom('members')
    .where('members.deletedAt', 'is', null)
    .where((is) => is.or([is('members.paused', 'is', null), is('members.paused', '=', 0)]));

const rolesQuery = (db, userId) =>
  activeMembers(db)
    .innerJoin('sites', 'sites.id', 'members.siteId')
    .innerJoin('feed_heads', 'feed_heads.id', 'members.siteId')
    .select(['members.siteId', 'members.role', 'sites.deletedAt', 'sites.status', 'feed_heads.head'])
    .where('members.userId', '=', userId);
const allRoles = builtOnce(rolesQuery);
const someRoles = builtOnce((db, userId, ids) => rolesQuery(db, userId).where(isAnyOf(db, 'members.siteId', ids)));

/** The user's role on each of these sites, or on all of theirs, with the site's deletion and status, and its feed's head. */
export const rolesOf = (db, userId, siteIds) => (siteIds ? someRoles(db, userId, siteIds) : allRoles(db, userId));

const headsAsText = builtOnce((db, userId) =>
  activeMembers(db)
    .innerJoin('feed_heads', 'feed_heads.id', 'members.siteId')
    .select(sql`string_agg(cast(feed_heads.id as text) || head, '')`.as('text'))
    .where('members.userId', '=', userId),
);

/** One text that changes whenever anything on one of the user's sites does, or they join or leave one. */
export const feedHeadsOf = async (db, userId) => (await headsAsText(db, userId))[0].text;

export function usersOnSites(db, userIds, siteIds) {
  return activeMembers(db)
    .select(['userId', 'siteId'])
    .where(isAnyOf(db, 'userId', userIds))
    .where(isAnyOf(db, 'siteId', siteIds))
    .execute();
}

/** The owners of these sites, as `{siteId, userId, email}`. */
export const ownersOf = builtOnce((db, siteIds) =>
  activeMembers(db)
    .innerJoin('users', 'users.id', 'members.userId')
    .select(['members.siteId', 'members.userId', 'users.email'])
    .where(isAnyOf(db, 'members.siteId', siteIds))
    .where('members.seq', 'is not', null)
    .where('members.role', '=', 'owner'),
);

/** The user's row for a site, also if they have left it. */
export const membership = (db, siteId, userId) =>
  members.first(members.select(db).where('userId', '=', userId).where('siteId', '=', siteId));

/** Ended ones too. */
export const membershipsOn = (db, siteIds) =>
  members.all(
    members
      .select(db)
      .where(isAnyOf(db, 'siteId', siteIds))
      .where('seq', 'is not', null),
  );

/** The name of everyone who is or was on a site, and still has an account. */
export function peopleOf(db, siteId) {
  return db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .select(['users.id', 'users.displayName'])
    .where('members.siteId', '=', siteId)
    .where('members.seq', 'is not', null)
    .execute();
}
