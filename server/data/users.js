import { locking } from './dialect.js';
import { defineTable } from './table.js';

export const users = defineTable('users', {
  id: 'plain',
  email: 'plain',
  displayName: 'plain',
  passwordHash: 'plain',
  emailConfirmedAt: 'time',
  createdAt: 'time',
});

export const userByEmail = (db, email) => users.first(users.select(db).where('email', '=', email));

/** Take this before any site's lock. */
export const lockUser = (db, id) => users.first(locking(db, users.select(db).where('id', '=', id)));
