import { randomUUID } from 'node:crypto';
import { distinct, groupBy } from '../../../domain/collections.js';
import { DAY } from '../../../domain/time.js';
import { heldAlerts } from '../../data/heldAlerts.js';
import { accountsOfSites } from '../../data/siteAccounts.js';
import { hashSecret } from '../secrets.js';
import { spend } from '../throttle.js';
import { recipientsOf } from './recipients.js';

// An alert reaches a recipient in one of two ways. Usually it is an item, `{alertId, recipientId, reminder}`, of the one
// mail that its transaction sends to that address. Or it is held as a row, and goes later in a digest.

const MAILS_OF_ONE_RULE = { what: 'mails of one rule', max: 3, windowMs: DAY };

/** For each transaction, the mail that each account is to send to each address. */
const outboxes = new WeakMap();

/** Alerts with the same source are repeats: they come from one rule on one gauge. */
export const sourceOf = ({ gaugeId, thresholdId, kind, level }) => `${gaugeId} ${thresholdId ?? kind} ${level}`;

function addToMail(transaction, account, email, item) {
  if (!outboxes.has(transaction)) outboxes.set(transaction, new Map());
  const outbox = outboxes.get(transaction);
  if (!outbox.has(account + email)) {
    const mail = { id: randomUUID(), items: [] };
    outbox.set(account + email, mail);
    // The payload is written at the commit, with all that has been added by then.
    transaction.schedule('alertMail', mail, { account });
  }
  outbox.get(account + email).items.push(item);
}

/**
 * Keeps items for later. Each has its `siteId`, and a `digest` that names the one mail in which it goes, in the turn of
 * `account`, at the time `until`.
 */
export async function holdForDigests(transaction, items) {
  const rows = [];
  for (const [digest, held] of groupBy(items, (item) => item.digest)) {
    const [digestId, { account, until }] = [hashSecret(digest), held[0]];
    transaction.schedule('alertDigest', { digestId }, { key: digestId, delay: until - transaction.now, account });
    for (const item of held) {
      rows.push({ ...item, digestId, id: `${digestId} ${item.alertId} ${Boolean(item.reminder)}` });
    }
  }
  await heldAlerts.upsert(transaction.db, rows);
}

/** Counts a mail for each rule among these alerts. Gives source → the end of its day, for those that have had their three. */
async function sourcesToGather({ db, now }, rows) {
  const gathered = new Map();
  for (const source of new Set(rows.filter(({ thresholdId }) => thresholdId).map(sourceOf))) {
    const { refusedUntil } = await spend({ db, now: () => now }, MAILS_OF_ONE_RULE, source);
    if (refusedUntil) gathered.set(source, refusedUntil);
  }
  return gathered;
}

/** Has each `{alert, emails}` mailed to those addresses, or with none to the site's owners, once the transaction commits. */
export async function queueMail(transaction, notices, { reminder } = {}) {
  const rows = distinct(notices, 'alert');
  const accounts = await accountsOfSites(transaction.db, distinct(rows, 'siteId'));
  const gathered = await sourcesToGather(transaction, reminder ? [] : rows);
  const audiences = notices.map(({ alert, emails }) => ({ siteId: alert.siteId, emails }));

  const held = [];
  for (const [index, recipients] of (await recipientsOf(transaction, audiences)).entries()) {
    const { id: alertId, siteId } = rows[index];
    const [account, source] = [accounts.get(siteId)?.id, sourceOf(rows[index])];
    const until = gathered.get(source);
    for (const { id: recipientId, email } of recipients.filter(({ optedOutAt }) => optedOutAt === null)) {
      const item = { alertId, recipientId, reminder };
      if (until) held.push({ ...item, siteId, digest: `${source} ${email}`, account, until });
      else addToMail(transaction, account, email, item);
    }
  }
  await holdForDigests(transaction, held);
}
