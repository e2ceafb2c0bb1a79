import { HOUR } from '../../domain/time.js';
import { countUse, uncountUse } from '../data/throttles.js';
import { tooOften } from '../errors.js';
import { hashSecret } from './secrets.js';

/**
 * Counts one use of `{what, max, windowMs}` by whatever `subjects` name, and refuses past the limit. Counts are in the
 * database, so all processes share them. Returns a function that takes the use back.
 */
export async function throttle({ db, now }, { what, max, windowMs }, ...subjects) {
  const key = hashSecret(JSON.stringify([what, ...subjects]));
  const { used, resetAt } = await countUse(db, key, now(), windowMs);
  if (used > max) {
    await uncountUse(db, key);
    throw tooOften(what, resetAt - now());
  }
  return () => uncountUse(db, key);
}

/** For any mail that a request sends to an address of the caller's choice. */
export async function throttleMail(app, recipient, sender) {
  await throttle(app, { what: 'mails requested', max: 200, windowMs: HOUR }, sender);
  await throttle(app, { what: 'mails to this address', max: 10, windowMs: HOUR }, recipient);
}
