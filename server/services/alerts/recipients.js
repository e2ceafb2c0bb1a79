import { isDeepStrictEqual } from 'node:util';
import { distinct, groupBy } from '../../../domain/collections.js';
import { alertRecipients, deleteRecipient } from '../../data/alertRecipients.js';
import { members, ownersOf } from '../../data/members.js';
import { RULE_TABLES, rulesOnSites } from '../../data/triggers.js';
import { userByEmail } from '../../data/users.js';
import { newSecret } from '../secrets.js';
import { writeSites } from '../transaction.js';

/** For each `{siteId, emails}`, the rows of those addresses, made where missing. No address means the site's owners. */
export async function recipientsOf({ db }, audiences) {
  const ownersOnly = audiences.filter(({ emails }) => emails.length === 0);
  const ownerRows = ownersOnly.length > 0 ? await ownersOf(db, distinct(ownersOnly, 'siteId')) : [];
  const owners = groupBy(ownerRows, ({ siteId }) => siteId);
  const stored = await alertRecipients.whereAny(db, 'siteId', distinct(audiences, 'siteId'));
  const known = new Map(stored.map((row) => [row.siteId + row.email, row]));
  const added = [];

  function rowOf(siteId, email) {
    if (!known.has(siteId + email)) {
      added.push(alertRecipients.build({ id: newSecret(), siteId, email }));
      known.set(siteId + email, added.at(-1));
    }
    return known.get(siteId + email);
  }

  const found = audiences.map(({ siteId, emails }) => {
    const addresses = emails.length > 0 ? [...new Set(emails)] : distinct(owners.get(siteId) ?? [], 'email');
    return addresses.map((email) => rowOf(siteId, email));
  });
  await alertRecipients.insert(db, added);
  return found;
}

/** The sites that have had this address on a rule, or have mailed it. */
export const sitesMailing = async (db, email) =>
  distinct(await alertRecipients.whereAny(db, 'email', [email]), 'siteId');

/** Saves and sends to phones each of a locked site's rules, deleted ones included, for which `fieldsFor` gives fields. */
async function rewriteRules(transaction, siteId, fieldsFor) {
  for (const table of RULE_TABLES) {
    const rows = (await rulesOnSites(transaction.db, table, [siteId])).flatMap((rule) => {
      const fields = fieldsFor(rule);
      return fields ? { ...rule, ...fields } : [];
    });
    await transaction.save(table, rows);
  }
}

/** Puts the addresses that have stopped a site's mail on its rules, where the team sees them. */
export async function showOptOuts(transaction, siteId) {
  const recipients = await alertRecipients.whereAny(transaction.db, 'siteId', [siteId]);
  const optedOut = recipients.flatMap(({ email, optedOutAt }) => (optedOutAt === null ? [] : email)).sort();
  const isBehind = (rule) => !isDeepStrictEqual(rule.optedOut ?? [], optedOut);
  await rewriteRules(transaction, siteId, (rule) => rule.deletedAt === null && isBehind(rule) && { optedOut });
}

/** Called with the rules that a transaction wrote, so that their sites can be found by address. */
export async function enlistRecipients(transaction, rules) {
  const audiences = rules.map(({ siteId, recipients }) => ({ siteId, emails: recipients }));
  await recipientsOf(transaction, audiences);
  for (const siteId of distinct(rules, 'siteId')) await showOptOuts(transaction, siteId);
}

/**
 * Takes an address off a locked site's rules, and forgets its opt-out. Mail that is waiting names its recipient only by
 * the row that this deletes, so it is never sent.
 */
export async function dropRecipient(transaction, siteId, email) {
  const without = (addresses) => (addresses ?? []).filter((address) => address !== email);
  await rewriteRules(transaction, siteId, ({ recipients, optedOut }) => {
    const isListed = recipients.includes(email) || optedOut?.includes(email);
    return isListed && { recipients: without(recipients), optedOut: without(optedOut) };
  });
  await deleteRecipient(transaction.db, siteId, email);
}

/** Sends phones again the rules and members that list an address, once it has become undeliverable or been mended. */
export async function showDelivery(app, { to }) {
  for (const siteId of await sitesMailing(app.db, to)) {
    await writeSites(app, [siteId], (transaction) =>
      rewriteRules(transaction, siteId, ({ recipients }) => recipients.includes(to) && {}),
    );
  }
  const user = await userByEmail(app.db, to);
  for (const { id, siteId } of user ? await members.whereAny(app.db, 'userId', [user.id]) : []) {
    await writeSites(app, [siteId], async (transaction) =>
      transaction.save(members, await members.byIds(transaction.db, [id])),
    );
  }
}
