import { users } from '../../data/users.js';
import { throttleMail } from '../throttle.js';
import { transact } from '../work.js';
import { holdUser, presentUser } from './profile.js';
import { redeemProof, scheduleProof } from './proofs.js';

export async function requestConfirmation(app, userId, address) {
  const { email } = await users.byId(app.db, userId);
  await throttleMail(app, email, address);
  await transact(app, (work) => scheduleProof(work, 'confirm', email));
  return { message: 'Check your mail for a link and code' };
}

/** Needs both the session and the mail, so that a click by the address's real owner confirms no squatter. */
export async function confirmAddress(app, userId, proof) {
  const { email } = await users.byId(app.db, userId);
  return redeemProof(app, 'confirm', { ...proof, email }, async (work) => {
    const user = await holdUser(work, userId);
    user.emailConfirmedAt ??= work.now;
    await users.upsert(work.db, [user]);
    return { user: presentUser(user) };
  });
}
