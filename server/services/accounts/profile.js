import { randomUUID } from 'node:crypto';
import { toIso } from '../../../domain/time.js';
import { members } from '../../data/members.js';
import { users } from '../../data/users.js';
import { holdUser } from '../access.js';
import { transact } from '../transaction.js';

/** The row of a new account, named after its address unless `fields` say otherwise. */
export const newUser = (email, createdAt, fields) =>
  users.build({ id: randomUUID(), email, displayName: email.split('@')[0].slice(0, 80), createdAt, ...fields });

export const presentUser = ({ id, email, displayName, createdAt, emailConfirmedAt, passwordHash, weeklyMailAt }) => ({
  id,
  email,
  displayName,
  createdAt: toIso(createdAt),
  emailConfirmed: emailConfirmedAt != null,
  hasPassword: passwordHash != null,
  weeklyMail: weeklyMailAt != null,
});

export const readProfile = async ({ db }, session) => ({
  user: presentUser(await users.byId(db, session.userId)),
  sessionId: session.id,
});

export function rename(app, userId, { displayName }) {
  return transact(app, async (transaction) => {
    const user = { ...(await holdUser(transaction, userId)), displayName };
    await users.upsert(transaction.db, [user]);
    // Colleagues see the name on the member records.
    const memberships = () => members.whereAny(transaction.db, 'userId', [userId]);
    await transaction.lockSites((await memberships()).map(({ siteId }) => siteId));
    await transaction.save(members, await memberships());
    return { user: presentUser(user) };
  });
}
