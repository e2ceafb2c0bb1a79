import { randomInt } from 'node:crypto';
import { DAY, MINUTE } from '../../../domain/time.js';
import { lockProof, proofs } from '../../data/proofs.js';
import { Refusal } from '../../errors.js';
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

const proofId = (purpose, email) => hashSecret(`${purpose} ${email}`);

export const scheduleProof = (transaction, purpose, email) => transaction.schedule('proofMail', { purpose, to: email });

/** The secrets are made only as the mail goes out, so the database never holds more than their hashes. */
export async function mailProof(app, { purpose, to }) {
  const { subject, action, lifetime, lasts } = PURPOSES[purpose];
  const token = newSecret();
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const proof = {
    id: proofId(purpose, to),
    email: to,
    purpose,
    tokenHash: hashSecret(token),
    codeHash: hashSecret(code),
    tries: 0,
    expiresAt: app.now() + lifetime,
  };
  await proofs.upsert(app.db, [proof]);
  const text = [
    `Open this link and press the button to ${action}:`,
    `${app.config.publicUrl}/app/${purpose}#token=${token}`,
    `Or type this code in the app: ${code}`,
    `They work once, for ${lasts}.\nIf you did not ask for this, ignore this mail.`,
  ].join('\n\n');
  await app.mailer.send({ to, subject, text });
}

/** Uses up the proof given as `{token}` or `{email, code}`, and runs `grant(transaction, email)` in the same transaction. */
export async function redeemProof(app, purpose, { token, email, code }, grant) {
  const takeBack = token ? null : await throttle(app, WRONG_CODES, email);
  const granted = await transact(app, async (transaction) => {
    const key = token ? ['tokenHash', hashSecret(token)] : ['id', proofId(purpose, email)];
    const proof = await lockProof(transaction.db, ...key);
    if (proof?.purpose !== purpose || proof.expiresAt <= transaction.now || (email && proof.email !== email))
      return null;
    if (!token && (proof.tries >= TRIES_PER_CODE || proof.codeHash !== hashSecret(code))) {
      await proofs.upsert(transaction.db, [{ ...proof, tries: proof.tries + 1 }]);
      return null;
    }
    await proofs.deleteWhere(transaction.db, 'id', [proof.id]);
    return grant(transaction, proof.email);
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
