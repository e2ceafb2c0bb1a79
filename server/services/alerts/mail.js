import { distinct, indexById } from '../../../domain/collections.js';
import { alertRecipients } from '../../data/alertRecipients.js';
import { alerts } from '../../data/alerts.js';
import { gauges } from '../../data/gauges.js';
import { sites } from '../../data/sites.js';
import { alertMailText } from './mailText.js';
import { OPT_OUT_PATH } from './optOut.js';

/** Sends one address the alerts of one transaction, less those that it has opted out of or been dropped from since. */
export async function sendAlertMail({ db, config, mailer }, { id, items }) {
  const load = async (table, rows, field) => indexById(await table.byIds(db, distinct(rows, field)));
  const recipients = await load(alertRecipients, items, 'recipientId');
  const alertsById = await load(alerts, items, 'alertId');
  const gaugesById = await load(gauges, [...alertsById.values()], 'gaugeId');
  const sitesById = await load(sites, [...alertsById.values()], 'siteId');

  const wanted = items.flatMap(({ alertId, recipientId }) => {
    const [alert, recipient] = [alertsById.get(alertId), recipients.get(recipientId)];
    const [gauge, site] = [gaugesById.get(alert?.gaugeId), sitesById.get(alert?.siteId)];
    if (![recipient?.optedOutAt, gauge?.deletedAt, site?.deletedAt].every((time) => time === null)) return [];
    return { alert, gauge, site, to: recipient.email, optOutUrl: `${config.publicUrl}${OPT_OUT_PATH}/${recipient.id}` };
  });
  if (wanted.length === 0) return;

  await mailer.send({
    to: wanted[0].to,
    ...alertMailText(wanted, `${config.publicUrl}/app/alerts`),
    // The same on every try, so that a mail whose acceptance was lost on the way back shows once.
    messageId: `<${id}@${new URL(config.publicUrl).hostname}>`,
    headers: { 'Auto-Submitted': 'auto-generated' },
    list: { unsubscribe: wanted[0].optOutUrl },
  });
}
