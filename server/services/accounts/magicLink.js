import { userByEmail, users } from '../../data/users.js';
import { releaseHeldMail } from '../mail/allowance.js';
import { throttleMail } from '../throttle.js';
import { transact } from '../transaction.js';
import { holdUser } from '../access.js';
import { admit, requireAdmission } from './admission.js';
import { redeemMailedCode, scheduleMailedCode } from './mailedCodes.js';
import { newUser } from './profile.js';
import { endSessions, startSession } from './sessions.js';

export async function requestMagicLink(app, { email, invite }, caller) {
  await throttleMail(app, email, caller.address);
  await transact(app, async (transaction) => {
    const maySignIn = (await userByEmail(transaction.db, email)) || (await admit(transaction, email, invite));
    if (maySignIn) scheduleMailedCode(transaction, 'magic', email, { invite });
  });
  return { message: 'Check your mail for a sign-in link and code' };
}

/** Signs in whoever can read the mailbox, with a new account if there is none. */
export function signInByMagic(app, linkOrCode, caller) {
  return redeemMailedCode(app, 'magic', linkOrCode, async (transaction, email) => {
    const known = await userByEmail(transaction.db, email);
    if (!known) await requireAdmission(transaction, email);
    const user = known ? await holdUser(transaction, known.id) : newUser(email, transaction.now);

    // Until now nobody had proved the address, so the password and sessions may be a squatter's.
    const passwordCleared = user.emailConfirmedAt === null && user.passwordHash !== null;
    if (user.emailConfirmedAt === null) {
      Object.assign(user, { emailConfirmedAt: transaction.now, passwordHash: null });
      await releaseHeldMail(transaction, user.id);
      await users.upsert(transaction.db, [user]);
      await endSessions(transaction, user.id);
    }
    return { ...(await startSession(transaction, user, caller, { proved: true })), passwordCleared };
  });
}
