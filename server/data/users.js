import { builtOnce } from './builtOnce.js';
import { locking } from './dialect.js';
import { defineTable } from './table.js';

export const users = defineTable('users', {
  id: 'plain',
  email: 'plain',
  displayName: 'plain',
  passwordHash: 'plain',
  emailConfirmedAt: 'time',
  disabledAt: 'time',
  // Both are set while the weekly mail is on.
  weeklyMailZone: 'plain',
  weeklyMailAt: 'time',
  createdAt: 'time',
});

export const userByEmail = (db, email) => users.first(users.select(db).where('email', '=', email));

const lockUsers = builtOnce((db, id) => locking(db, users.select(db).where('id', '=', id)), users.decode);

/** Take this before any site's lock. */
export const lockUser = async (db, id) => (await lockUsers(db, id))[0] ?? null;

export const usersDueWeeklyMail = (db, now, limit) =>
  users.all(users.select(db).where('weeklyMailAt', '<=', now).limit(limit));

export function usersWithActivity(db) {
  const own = (query, table) => query.selectFrom(table).whereRef('userId', '=', 'users.id');
  const withActivity = users
    .select(db)
    .select((query) => [
      own(query, 'members').where('deletedAt', 'is', null).select(db.fn.countAll().as('count')).as('siteCount'),
      own(query, 'sessions').select(db.fn.max('lastUsedAt').as('latest')).as('lastUsedAt'),
    ]);
  return users.all(withActivity.orderBy('email'));
}

/** Holds only a hash of each deleted account's random id, by which its devices learn that they should erase it. */
export const deletedAccounts = defineTable('deleted_accounts', { id: 'plain' });
