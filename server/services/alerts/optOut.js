import { alertRecipients } from '../../data/alertRecipients.js';
import { sites } from '../../data/sites.js';
import { gone } from '../../errors.js';
import { writeSites } from '../transaction.js';
import { showOptOuts } from './recipients.js';

export const OPT_OUT_PATH = '/stop';

async function requireRecipient(db, token) {
  const recipient = await alertRecipients.byId(db, token);
  const site = recipient && (await sites.byId(db, recipient.siteId));
  if (site?.deletedAt !== null) throw gone('This link is incomplete, or its address is no longer on the site.');
  return { recipient, site };
}

/** What the page behind an opt-out link shows. */
export async function requireSubscription(db, token) {
  const { recipient, site } = await requireRecipient(db, token);
  return { siteName: site.name, email: recipient.email, stopped: recipient.optedOutAt !== null };
}

/** Stops or resumes a site's alert mail to the holder of the link. Gives the subscription as it then is. */
export async function setMailStopped(app, token, stopped) {
  const { site } = await requireRecipient(app.db, token);
  return writeSites(app, [site.id], async (transaction) => {
    const { recipient } = await requireRecipient(transaction.db, token);
    await alertRecipients.upsert(transaction.db, [{ ...recipient, optedOutAt: stopped ? transaction.now : null }]);
    await showOptOuts(transaction, site.id);
    return requireSubscription(transaction.db, token);
  });
}
