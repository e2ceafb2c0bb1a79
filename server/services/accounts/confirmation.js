import { users } from '../../data/users.js';
import { throttleMail } from '../throttle.js';
import { transact } from '../transaction.js';
import { holdUser, presentUser } from './profile.js';
import { redeemProof, scheduleProof } from './proofs.js';

export async function requestConfirmation(app, userId, address) {
  const { email } = await users.byId(app.db, userId);
  await throttleMail(app, email, address);
  await transact(app, (transaction) => scheduleProof(transaction, 'confirm', email));
  return { message: 'Check your mail for a link and code' };
}

/** Needs both the session and the mail, so that a click by the address's real owner confirms no squatter. */
export async function confirmAddress(app, userId, proof) {
  const { email } = await users.byId(app.db, userId);
  return redeemProof(app, 'confirm', { ...proof, email }, async (transaction) => {
    const user = await holdUser(transaction, userId);
    user.emailConfirmedAt ??= transaction.now;
    await users.upsert(transaction.db, [user]);
    return { user: presentUser(user) };
  });
}
