import { isOpenAlert } from '../../../domain/alerts.js';
import { distinct, indexById } from '../../../domain/collections.js';
import { alertRecipients } from '../../data/alertRecipients.js';
import { alerts } from '../../data/alerts.js';
import { gauges } from '../../data/gauges.js';
import { heldAlerts, someHeldAlerts } from '../../data/heldAlerts.js';
import { accountsOfSites } from '../../data/siteAccounts.js';
import { sites } from '../../data/sites.js';
import { spendMail } from '../mail/allowance.js';
import { deliver } from '../mail/deliver.js';
import { hashSecret } from '../secrets.js';
import { transact } from '../transaction.js';
import { alertMailText } from './mailText.js';
import { OPT_OUT_PATH } from './optOut.js';
import { holdForDigests } from './outbox.js';

const ALERTS_PER_DIGEST = 5000;

/** The items with their rows, less those that have been opted out of, deleted or, for a reminder, dealt with since. */
async function stillWanted({ db, config }, items) {
  const load = async (table, rows, field) => indexById(await table.byIds(db, distinct(rows, field)));
  const recipients = await load(alertRecipients, items, 'recipientId');
  const alertsById = await load(alerts, items, 'alertId');
  const gaugesById = await load(gauges, [...alertsById.values()], 'gaugeId');
  const sitesById = await load(sites, [...alertsById.values()], 'siteId');
  const neverMailed = new Set(items.flatMap(({ alertId, reminder }) => (reminder ? [] : alertId)));

  return items.flatMap(({ alertId, recipientId, reminder }) => {
    const [alert, recipient] = [alertsById.get(alertId), recipients.get(recipientId)];
    const [gauge, site] = [gaugesById.get(alert?.gaugeId), sitesById.get(alert?.siteId)];
    if (![recipient?.optedOutAt, gauge?.deletedAt, site?.deletedAt].every((time) => time === null)) return [];
    if (reminder && (!isOpenAlert(alert) || neverMailed.has(alertId))) return [];
    const optOutUrl = `${config.publicUrl}${OPT_OUT_PATH}/${recipientId}`;
    return { alertId, recipientId, reminder, siteId: site.id, alert, gauge, site, to: recipient.email, optOutUrl };
  });
}

/** Sends items that share an address as one mail. If their account may send no more now, gives `{account, until}`. */
async function sendIfAllowed(app, id, items) {
  if (items.length === 0) return null;
  const [{ to, siteId, optOutUrl }] = items;
  const { publicUrl } = app.config;
  const account = (await accountsOfSites(app.db, [siteId])).get(siteId);
  const { takeBack, refusedUntil } = account ? await spendMail(app, account, to) : {};
  if (refusedUntil) return { account: account.id, until: refusedUntil };
  try {
    await deliver(app, {
      to,
      ...alertMailText(items, `${publicUrl}/app/alerts`),
      // The same on every try, so that a mail whose acceptance was lost on the way back shows once.
      messageId: `<${id}@${new URL(publicUrl).hostname}>`,
      headers: { 'Auto-Submitted': 'auto-generated' },
      list: { unsubscribe: optOutUrl },
    });
    return null;
  } catch (error) {
    await takeBack?.();
    throw error;
  }
}

/** Sends one address the alerts of one transaction. Past the account's allowance, they join that address's digest. */
export async function sendAlertMail(app, { id, items }) {
  const wanted = await stillWanted(app, items);
  const wait = await sendIfAllowed(app, id, wanted);
  if (!wait) return;
  const held = wanted.map((item) => ({ ...item, ...wait, digest: `${wait.account} ${item.to}` }));
  await transact(app, (transaction) => holdForDigests(transaction, held));
}

export async function sendAlertDigest(app, { digestId }) {
  const held = await someHeldAlerts(app.db, digestId, ALERTS_PER_DIGEST);
  const ids = distinct(held, 'id').sort();
  const wait = await sendIfAllowed(app, hashSecret(ids.join()), await stillWanted(app, held));
  if (wait) return { againAt: wait.until };
  await heldAlerts.deleteWhere(app.db, 'id', ids);
  return { againAt: held.length === ALERTS_PER_DIGEST ? app.now() : null };
}
