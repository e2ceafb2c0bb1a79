import { hash, verify } from '@node-rs/argon2';
import { HOUR, MINUTE } from '../../../domain/time.js';
import { userByEmail, users } from '../../data/users.js';
import { invalidFields, Refusal, unauthorized } from '../../errors.js';
import { holdUser } from '../access.js';
import { throttle } from '../throttle.js';
import { transact } from '../transaction.js';
import { requireAdmission } from './admission.js';
import { newUser, presentUser } from './profile.js';
import { revokeMailedCode, scheduleMailedCode } from './mailedCodes.js';
import { endSessions, startSession } from './sessions.js';

const SIGN_UPS = { what: 'sign-ups from this network', max: 60, windowMs: HOUR };
const WRONG_PASSWORDS = { what: 'wrong passwords', max: 10, windowMs: 15 * MINUTE };
const RESET_WINDOW = 30 * MINUTE;

// The library's defaults are argon2id with 19 MiB and two passes.
export const hashPassword = (password) => hash(password.normalize('NFKC'));

/** The try is counted before the check, so that guesses sent all at once are counted too. */
async function passwordMatches(app, { email, passwordHash }, password, address) {
  const takeBack = await throttle(app, WRONG_PASSWORDS, email, address);
  if (!passwordHash) {
    // Takes as long as a real check, so that timing does not tell which accounts exist.
    await hashPassword(password);
    return false;
  }
  const matches = await verify(passwordHash, password.normalize('NFKC'));
  if (matches) await takeBack();
  return matches;
}

export async function signUp(app, { email, password, displayName, invite }, caller) {
  await throttle(app, SIGN_UPS, caller.address);
  const passwordHash = await hashPassword(password);
  return transact(app, async (transaction) => {
    if (await userByEmail(transaction.db, email)) {
      const message = 'An account with this address exists. Sign in, or ask for a sign-in link.';
      throw new Refusal(400, 'email_taken', message, { fields: { email: message } });
    }
    await requireAdmission(transaction, email, invite);
    const user = newUser(email, transaction.now, { displayName, passwordHash });
    await users.insert(transaction.db, [user]);
    scheduleMailedCode(transaction, 'confirm', email);
    return startSession(transaction, user, caller);
  });
}

export async function signIn(app, { email, password }, caller) {
  const refusal = unauthorized('Wrong e-mail address or password');
  const checked = (await userByEmail(app.db, email)) ?? { email };
  if (!(await passwordMatches(app, checked, password, caller.address))) throw refusal;
  return transact(app, async (transaction) => {
    const user = await holdUser(transaction, checked.id);
    if (user.passwordHash !== checked.passwordHash) throw refusal;
    return startSession(transaction, user, caller);
  });
}

/** Ends the user's other sessions, and any sign-in link or code that is still open. */
export async function changePassword(app, session, { currentPassword, password }, address) {
  const checked = await users.byId(app.db, session.userId);
  const justProved = session.provedAt !== null && app.now() - session.provedAt < RESET_WINDOW;
  if (checked.passwordHash && !justProved) {
    if (!currentPassword) throw invalidFields({ currentPassword: 'Required' });
    const matches = await passwordMatches(app, checked, currentPassword, address);
    if (!matches) throw invalidFields({ currentPassword: 'Wrong password' });
  }
  const passwordHash = await hashPassword(password);
  return transact(app, async (transaction) => {
    const current = await holdUser(transaction, session.userId);
    if (current.passwordHash !== checked.passwordHash) throw unauthorized();
    const user = { ...current, passwordHash };
    await users.upsert(transaction.db, [user]);
    await endSessions(transaction, user.id, ({ id }) => id !== session.id);
    await revokeMailedCode(transaction, 'magic', user.email);
    return { user: presentUser(user) };
  });
}
