import { MAILS_AN_HOUR, UNCONFIRMED_MAILS_A_DAY } from '../../../domain/limits.js';
import { DAY, HOUR } from '../../../domain/time.js';
import { hastenJobs } from '../../data/jobs.js';
import { spend } from '../throttle.js';
import { transact } from '../transaction.js';

const UNCONFIRMED = { what: 'mails before confirmation', max: UNCONFIRMED_MAILS_A_DAY, windowMs: DAY };
const HOURLY = { what: 'mails', max: MAILS_AN_HOUR, windowMs: HOUR };
const NOTICE = { what: 'notices of held mail', max: 1, windowMs: DAY };

async function tellOfLimit(app, account) {
  if ((await spend(app, NOTICE, account.id)).refusedUntil) return;
  const text = [
    `Until you confirm your address, Hairline sends other people at most ${UNCONFIRMED_MAILS_A_DAY} mails a day for you. You have reached that number.`,
    'No alert is lost. Each is in the Alerts inbox, and its mail waits until tomorrow or until you confirm.',
    `To confirm your address, open Settings:\n${app.config.publicUrl}/app/settings`,
  ].join('\n\n');
  const mail = { to: account.email, subject: 'Your Hairline mail to others is waiting', text };
  await transact(app, (transaction) => transaction.schedule('mail', mail, { account: account.id }));
}

/**
 * Counts one mail that an account causes, as `spend` does. Mail to its own address is counted apart, so that it still
 * hears of an alert when mail to others has to wait.
 */
export async function spendMail(app, account, to) {
  const toSelf = to === account.email;
  if (toSelf || account.emailConfirmedAt !== null) return spend(app, HOURLY, account.id, toSelf);
  const spent = await spend(app, UNCONFIRMED, account.id);
  if (spent.refusedUntil) await tellOfLimit(app, account);
  return spent;
}

/** Called in the transaction that confirms an account's address. */
export const releaseHeldMail = ({ db, now }, userId) => hastenJobs(db, 'alertDigest', userId, now);
