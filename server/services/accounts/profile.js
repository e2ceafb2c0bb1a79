import { toIso } from '../../../domain/time.js';
import { members } from '../../data/members.js';
import { lockUser, users } from '../../data/users.js';
import { unauthorized } from '../../errors.js';
import { transact } from '../work.js';

export const presentUser = ({ id, email, displayName, createdAt, emailConfirmedAt, passwordHash }) => ({
  id,
  email,
  displayName,
  createdAt: toIso(createdAt),
  emailConfirmed: emailConfirmedAt != null,
  hasPassword: passwordHash != null,
});

/** Holds the account for this transaction. It may have been deleted since the request was let in. */
export async function holdUser(work, userId) {
  const user = await lockUser(work.db, userId);
  if (!user) throw unauthorized();
  return user;
}

export const readProfile = async (app, userId) => ({ user: presentUser(await users.byId(app.db, userId)) });

export function rename(app, userId, { displayName }) {
  return transact(app, async (work) => {
    const user = { ...(await holdUser(work, userId)), displayName };
    await users.upsert(work.db, [user]);
    // Colleagues see the name on the member records.
    const memberships = () => members.whereAny(work.db, 'userId', [userId]);
    await work.lockSites((await memberships()).map(({ siteId }) => siteId));
    await work.save(members, await memberships());
    return { user: presentUser(user) };
  });
}
