import { inviteByHash, openInvites, readdressInvite } from '../../data/invites.js';
import { userByEmail } from '../../data/users.js';
import { Refusal } from '../../errors.js';
import { hashSecret } from '../secrets.js';

/**
 * Whether this address may have a new account. With SIGN_UP=invited an open invitation must name it. Whoever holds an
 * invitation's `token` may put their own address on it, until it has admitted one account.
 */
export async function admit({ app, db, now }, email, token) {
  if (app.config.signUp === 'open' || (await openInvites(db, { email }, now)).length > 0) return true;
  const invite = token && (await inviteByHash(db, hashSecret(token)));
  if (!invite || invite.expiresAt <= now) return false;
  if (invite.email && (await userByEmail(db, invite.email))) return false;
  return readdressInvite(db, invite, email);
}

export async function requireAdmission(transaction, email, token) {
  if (await admit(transaction, email, token)) return;
  throw new Refusal(
    403,
    'not_invited',
    'New accounts on this server are by invitation. Ask a colleague to invite you.',
  );
}
