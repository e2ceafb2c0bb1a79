import { randomUUID } from 'node:crypto';
import { alerts } from '../../data/alerts.js';
import { recipientsOf } from './recipients.js';

/** For each transaction, the mail that each address is to get. */
const outboxes = new WeakMap();

function addToMail(transaction, recipient, alert) {
  if (!outboxes.has(transaction)) outboxes.set(transaction, new Map());
  const outbox = outboxes.get(transaction);
  if (!outbox.has(recipient.email)) {
    const mail = { id: randomUUID(), items: [] };
    outbox.set(recipient.email, mail);
    // The payload is written at the commit, with all that has been added by then.
    transaction.schedule('alertMail', mail);
  }
  outbox.get(recipient.email).items.push({ alertId: alert.id, recipientId: recipient.id });
}

/**
 * Records alerts and their mail in the caller's transaction, with the gauges' sites locked. Each is `{gauge, kind,
 * value, message}`, where `message` is one sentence that does not name the gauge. It may have `recipients` (else the
 * site's owner is mailed) and other columns of an alert. A transaction's alerts share one mail per address.
 */
export async function raiseAlerts(transaction, raised) {
  if (raised.length === 0) return;
  const rows = raised.map(({ gauge, recipients, ...fields }) =>
    alerts.build({ id: randomUUID(), siteId: gauge.siteId, gaugeId: gauge.id, createdAt: transaction.now, ...fields }),
  );
  await transaction.insert(alerts, rows);

  const audiences = raised.map(({ gauge, recipients = [] }) => ({ siteId: gauge.siteId, emails: recipients }));
  for (const [index, recipients] of (await recipientsOf(transaction, audiences)).entries()) {
    for (const recipient of recipients)
      if (recipient.optedOutAt === null) addToMail(transaction, recipient, rows[index]);
  }
}
