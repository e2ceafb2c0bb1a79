import { randomInt } from 'node:crypto';
import { DAY, MINUTE } from '../../../domain/time.js';
import { lockMailedCode, mailedCodes } from '../../data/mailedCodes.js';
import { Refusal } from '../../errors.js';
import { deliver } from '../mail/deliver.js';
import { hashSecret, newSecret } from '../secrets.js';
import { throttle } from '../throttle.js';
import { transact } from '../transaction.js';

const TRIES_PER_CODE = 5;
// Without this, asking for code after code would give unlimited guesses. The link still works.
const WRONG_CODES = { what: 'wrong codes', max: 25, windowMs: DAY };

const PURPOSES = {
  magic: { subject: 'Sign in to Hairline', action: 'sign in', lifetime: 15 * MINUTE, lasts: '15 minutes' },
  confirm: { subject: 'Confirm your address for Hairline', action: 'confirm it', lifetime: 7 * DAY, lasts: '7 days' },
};

const idOf = (purpose, email) => hashSecret(`${purpose} ${email}`);

/** The link will carry `invite`, so that a waiting invitation survives a change of tab, browser or device. */
export const scheduleMailedCode = (transaction, purpose, email, { invite } = {}) =>
  transaction.schedule('proofMail', { purpose, to: email, invite });

export const revokeMailedCode = ({ db }, purpose, email) => mailedCodes.deleteWhere(db, 'id', [idOf(purpose, email)]);

/** The secrets are made only as the mail goes out, so the database never holds more than their hashes. */
export async function sendMailedCode(app, { purpose, to, invite }) {
  const { subject, action, lifetime, lasts } = PURPOSES[purpose];
  const token = newSecret();
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const mailed = {
    id: idOf(purpose, to),
    email: to,
    purpose,
    tokenHash: hashSecret(token),
    codeHash: hashSecret(code),
    tries: 0,
    expiresAt: app.now() + lifetime,
  };
  await mailedCodes.upsert(app.db, [mailed]);
  const text = [
    `Open this link and press the button to ${action}:`,
    `${app.config.publicUrl}/app/${purpose}#token=${token}${invite ? `&invite=${invite}` : ''}`,
    `Or type this code in the app: ${code}`,
    `They work once, for ${lasts}.\nIf you did not ask for this, ignore this mail.`,
  ].join('\n\n');
  await deliver(app, { to, subject, text });
}

/** Uses up the link or code given as `{token}` or `{email, code}`, and runs `grant(transaction, email)` in the same transaction. */
export async function redeemMailedCode(app, purpose, { token, email, code }, grant) {
  const takeBack = token ? null : await throttle(app, WRONG_CODES, email);
  const granted = await transact(app, async (transaction) => {
    const key = token ? ['tokenHash', hashSecret(token)] : ['id', idOf(purpose, email)];
    const mailed = await lockMailedCode(transaction.db, ...key);
    if (mailed?.purpose !== purpose || mailed.expiresAt <= transaction.now) return null;
    if (email && mailed.email !== email) {
      throw new Refusal(
        400,
        'invalid_proof',
        `This link is not for ${email}. Sign in with the address that it was sent to.`,
      );
    }
    if (!token && (mailed.tries >= TRIES_PER_CODE || mailed.codeHash !== hashSecret(code))) {
      await mailedCodes.upsert(transaction.db, [{ ...mailed, tries: mailed.tries + 1 }]);
      return null;
    }
    await mailedCodes.deleteWhere(transaction.db, 'id', [mailed.id]);
    return grant(transaction, mailed.email);
  });
  if (!granted) {
    const message = `This ${token ? 'link' : 'code'} is wrong, used or out of date. Ask for a new one.`;
    // A signed-in user who mistypes a code has not lost their session.
    throw new Refusal(purpose === 'magic' ? 401 : 400, 'invalid_proof', message, {
      fields: token ? undefined : { code: message },
    });
  }
  await takeBack?.();
  return granted;
}
