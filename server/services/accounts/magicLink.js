import { randomUUID } from 'node:crypto';
import { userByEmail, users } from '../../data/users.js';
import { throttleMail } from '../throttle.js';
import { transact } from '../work.js';
import { holdUser } from './profile.js';
import { redeemProof, scheduleProof } from './proofs.js';
import { endSessions, startSession } from './sessions.js';

export async function requestMagicLink(app, { email }, caller) {
  await throttleMail(app, email, caller.address);
  await transact(app, (work) => scheduleProof(work, 'magic', email));
  return { message: 'Check your mail for a sign-in link and code' };
}

/** Signs in whoever can read the mailbox, with a new account if there is none. */
export function signInByMagic(app, proof, caller) {
  return redeemProof(app, 'magic', proof, async (work, email) => {
    const known = await userByEmail(work.db, email);
    const user = known
      ? await holdUser(work, known.id)
      : users.build({ id: randomUUID(), email, displayName: email.split('@')[0].slice(0, 80), createdAt: work.now });

    // Until now nobody had proved the address, so the password and sessions may be a squatter's.
    const passwordCleared = user.emailConfirmedAt === null && user.passwordHash !== null;
    if (user.emailConfirmedAt === null) {
      Object.assign(user, { emailConfirmedAt: work.now, passwordHash: null });
      await users.upsert(work.db, [user]);
      await endSessions(work, user.id);
    }
    return { ...(await startSession(work, user, caller, { proved: true })), passwordCleared };
  });
}
