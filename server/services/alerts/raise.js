import { randomUUID } from 'node:crypto';
import { alerts } from '../../data/alerts.js';
import { recipientsOf } from './recipients.js';

/** For each transaction, the mail that each address is to get. */
const outboxes = new WeakMap();

function addToMail(work, recipient, alert) {
  if (!outboxes.has(work)) outboxes.set(work, new Map());
  const outbox = outboxes.get(work);
  if (!outbox.has(recipient.email)) {
    const mail = { id: randomUUID(), items: [] };
    outbox.set(recipient.email, mail);
    // The payload is written at the commit, with all that has been added by then.
    work.schedule('alertMail', mail);
  }
  outbox.get(recipient.email).items.push({ alertId: alert.id, recipientId: recipient.id });
}

/**
 * Records alerts and their mail in the caller's transaction, with the gauges' sites locked. Each is `{gauge, kind,
 * value, message}`, where `message` is one sentence that does not name the gauge. It may have `recipients` (else the
 * site's owner is mailed) and other columns of an alert. A transaction's alerts share one mail per address.
 */
export async function raiseAlerts(work, raised) {
  if (raised.length === 0) return;
  const rows = raised.map(({ gauge, recipients, ...fields }) =>
    alerts.build({ id: randomUUID(), siteId: gauge.siteId, gaugeId: gauge.id, createdAt: work.now, ...fields }),
  );
  await work.insert(alerts, rows);

  const audiences = raised.map(({ gauge, recipients = [] }) => ({ siteId: gauge.siteId, emails: recipients }));
  for (const [index, recipients] of (await recipientsOf(work, audiences)).entries()) {
    for (const recipient of recipients) if (recipient.optedOutAt === null) addToMail(work, recipient, rows[index]);
  }
}
