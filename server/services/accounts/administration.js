import { invites } from '../../data/invites.js';
import { userByEmail, users, usersWithActivity } from '../../data/users.js';
import { OperatorError } from '../../errors.js';
import { holdUser } from '../access.js';
import { newSecret } from '../secrets.js';
import { transact } from '../transaction.js';
import { deleteAccount } from './deletion.js';
import { hashPassword } from './passwords.js';
import { newUser } from './profile.js';
import { endSessions } from './sessions.js';

// What the operator can do to accounts, from the command line.

export const listUsers = (app) => usersWithActivity(app.db);

async function idOf(db, email) {
  const user = await userByEmail(db, email);
  if (!user) throw new OperatorError(`There is no account for ${email}.`);
  return user.id;
}

/** Returns the new account's password. The operator vouches for the address, since the server may send no mail yet. */
export async function addUser(app, email) {
  const password = newSecret();
  const passwordHash = await hashPassword(password);
  await transact(app, async ({ db, now }) => {
    if (await userByEmail(db, email)) throw new OperatorError(`${email} has an account already.`);
    await users.insert(db, [newUser(email, now, { passwordHash, emailConfirmedAt: now })]);
  });
  return password;
}

export function setDisabled(app, email, disabled) {
  return transact(app, async (transaction) => {
    const { db, now } = transaction;
    const user = await holdUser(transaction, await idOf(db, email));
    await users.upsert(db, [{ ...user, disabledAt: disabled ? now : null }]);
    if (!disabled) return;
    await endSessions(transaction, user.id);
    // Their own invitations would let them back in under another address.
    await invites.deleteWhere(db, 'createdBy', [user.id]);
  });
}

export const deleteUser = async (app, email) => deleteAccount(app, await idOf(app.db, email), { withReadings: false });
