import { users } from '../../data/users.js';
import { holdUser } from '../access.js';
import { releaseHeldMail } from '../mail/allowance.js';
import { throttleMail } from '../throttle.js';
import { transact } from '../transaction.js';
import { presentUser } from './profile.js';
import { redeemMailedCode, scheduleMailedCode } from './mailedCodes.js';

export async function requestConfirmation(app, userId, address) {
  const { email } = await users.byId(app.db, userId);
  await throttleMail(app, email, address);
  await transact(app, (transaction) => scheduleMailedCode(transaction, 'confirm', email));
  return { message: 'Check your mail for a link and code' };
}

/** Needs both the session and the mail, so that a click by the address's real owner confirms no squatter. */
export async function confirmAddress(app, userId, linkOrCode) {
  const { email } = await users.byId(app.db, userId);
  return redeemMailedCode(app, 'confirm', { ...linkOrCode, email }, async (transaction) => {
    const user = await holdUser(transaction, userId);
    user.emailConfirmedAt ??= transaction.now;
    await users.upsert(transaction.db, [user]);
    await releaseHeldMail(transaction, userId);
    return { user: presentUser(user) };
  });
}
