import { HOUR } from '../../domain/time.js';
import { countUse, uncountUse } from '../data/throttles.js';
import { tooOften } from '../errors.js';
import { hashSecret } from './secrets.js';

/**
 * Counts one use of `{what, max, windowMs}` by whatever `subjects` name. Gives `{takeBack()}`, or past the limit
 * `{refusedUntil}`. Counts are in the database, so all processes share them.
 */
export async function spend({ db, now }, { what, max, windowMs }, ...subjects) {
  const key = hashSecret(JSON.stringify([what, ...subjects]));
  const { used, resetAt } = await countUse(db, key, now(), windowMs);
  const takeBack = () => uncountUse(db, key);
  if (used <= max) return { takeBack };
  await takeBack();
  return { refusedUntil: resetAt };
}

/** As `spend`, and refuses the request past the limit. Returns a function that takes the use back. */
export async function throttle(app, limit, ...subjects) {
  const { takeBack, refusedUntil } = await spend(app, limit, ...subjects);
  if (refusedUntil) throw tooOften(limit.what, refusedUntil - app.now());
  return takeBack;
}

/** For any mail that a request sends to an address of the caller's choice. */
export async function throttleMail(app, recipient, sender) {
  await throttle(app, { what: 'mails requested', max: 200, windowMs: HOUR }, sender);
  await throttle(app, { what: 'mails to this address', max: 10, windowMs: HOUR }, recipient);
}
