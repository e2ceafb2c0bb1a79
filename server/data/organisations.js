import { isAnyOf, locking } from './dialect.js';
import { defineTable } from './table.js';

/** `logo` is a small PNG as a `data:` address, which pages, reports and the app all take as it is. */
export const organisations = defineTable('organisations', {
  id: 'plain',
  name: 'plain',
  logo: 'plain',
  createdAt: 'time',
});

/** Someone who leaves loses their row. Their ended rows in `members` keep their name on their readings. */
export const staff = defineTable('staff', {
  id: 'plain',
  organisationId: 'plain',
  userId: 'user',
  role: 'plain',
  paused: 'flag',
  createdAt: 'time',
});

/** Guards the staff list, and which sites are the organisation's. Take it after a user's lock and before any site's. */
export function lockOrganisations(db, ids) {
  return locking(
    db,
    db
      .selectFrom('organisations')
      .select('id')
      .where(isAnyOf(db, 'id', ids))
      .orderBy('id'),
  ).execute();
}

export const staffMember = (db, organisationId, userId) =>
  staff.first(staff.select(db).where('userId', '=', userId).where('organisationId', '=', organisationId));

/** The staff with their `displayName` and `email`, longest serving first. */
export function staffOf(db, organisationId) {
  const query = staff.select(db).innerJoin('users', 'users.id', 'staff.userId').select(['displayName', 'email']);
  return staff.all(query.where('organisationId', '=', organisationId).orderBy('staff.createdAt'));
}

/** The user's rows of `staff`, each with its organisation's `name`. */
export function postsOf(db, userId) {
  const query = staff.select(db).innerJoin('organisations', 'organisations.id', 'staff.organisationId').select('name');
  return staff.all(query.where('userId', '=', userId).orderBy('staff.createdAt'));
}
