import { isDeepStrictEqual } from 'node:util';
import { alertRecipients } from '../../data/alertRecipients.js';
import { sites } from '../../data/sites.js';
import { thresholds, thresholdsOnSite } from '../../data/thresholds.js';
import { writeSites } from '../work.js';

/** Puts the addresses that have stopped a site's mail on its rules, where the owner sees them. */
export async function showOptOuts(work, siteId) {
  const recipients = await alertRecipients.whereAny(work.db, 'siteId', [siteId]);
  const optedOut = recipients.flatMap(({ email, optedOutAt }) => (optedOutAt === null ? [] : email)).sort();
  const behind = (await thresholdsOnSite(work.db, siteId))
    .filter((rule) => rule.deletedAt === null && !isDeepStrictEqual(rule.optedOut ?? [], optedOut))
    .map((rule) => ({ ...rule, optedOut }));
  await work.save(thresholds, behind);
}

/** `{siteId, siteName, email, stopped}` for the secret of an opt-out link, or null if it leads nowhere. */
export async function findSubscription(db, token) {
  const recipient = await alertRecipients.byId(db, token);
  const site = recipient && (await sites.byId(db, recipient.siteId));
  if (site?.deletedAt !== null) return null;
  return { siteId: site.id, siteName: site.name, email: recipient.email, stopped: recipient.optedOutAt !== null };
}

/** Stops or resumes a site's alert mail to the holder of the link. Gives the subscription as it then is. */
export async function setMailStopped(app, token, stopped) {
  const found = await findSubscription(app.db, token);
  if (!found) return null;
  return writeSites(app, [found.siteId], async (work) => {
    const recipient = await alertRecipients.byId(work.db, token);
    if (!recipient) return null;
    await alertRecipients.upsert(work.db, [{ ...recipient, optedOutAt: stopped ? work.now : null }]);
    await showOptOuts(work, found.siteId);
    return { ...found, stopped };
  });
}
