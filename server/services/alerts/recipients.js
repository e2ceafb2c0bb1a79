import { distinct } from '../../../domain/collections.js';
import { alertRecipients, deleteRecipient, sitesNamingAddress } from '../../data/alertRecipients.js';
import { ownersOf } from '../../data/members.js';
import { thresholds, thresholdsOnSite } from '../../data/thresholds.js';
import { newSecret } from '../secrets.js';

async function ownerAddresses(db, siteIds) {
  const addresses = new Map(siteIds.map((siteId) => [siteId, []]));
  for (const { siteId, email } of await ownersOf(db, siteIds)) addresses.get(siteId).push(email);
  return addresses;
}

/** For each `{siteId, emails}`, the rows of those addresses, made where missing. No address means the site's owner. */
export async function recipientsOf(transaction, audiences) {
  const ownersOnly = audiences.filter(({ emails }) => emails.length === 0);
  const owners = await ownerAddresses(transaction.db, distinct(ownersOnly, 'siteId'));
  const stored = await alertRecipients.whereAny(transaction.db, 'siteId', distinct(audiences, 'siteId'));
  const known = new Map(stored.map((row) => [row.siteId + row.email, row]));
  const added = [];

  function rowOf(siteId, email) {
    if (!known.has(siteId + email)) {
      added.push(alertRecipients.build({ id: newSecret(), siteId, email }));
      known.set(siteId + email, added.at(-1));
    }
    return known.get(siteId + email);
  }

  const found = audiences.map(({ siteId, emails }) =>
    [...new Set(emails.length > 0 ? emails : owners.get(siteId))].map((email) => rowOf(siteId, email)),
  );
  await alertRecipients.insert(transaction.db, added);
  return found;
}

/**
 * Takes an address off a locked site's rules, deleted ones included, and forgets its opt-out. Mail that is waiting
 * names its recipient only by the row that this deletes, so it is never sent.
 */
export async function dropRecipient(transaction, siteId, email) {
  const without = (addresses) => (addresses ?? []).filter((address) => address !== email);
  const changed = (await thresholdsOnSite(transaction.db, siteId))
    .filter(({ recipients, optedOut }) => recipients.includes(email) || optedOut?.includes(email))
    .map((rule) => ({ ...rule, recipients: without(rule.recipients), optedOut: without(rule.optedOut) }));
  await transaction.save(thresholds, changed);
  await deleteRecipient(transaction.db, siteId, email);
}

/** The ids of the sites that hold an address, in a rule or from a mail that was sent. */
export const sitesMailing = (db, email) => sitesNamingAddress(db, [thresholds], email);
