import { randomUUID } from 'node:crypto';
import { describeAlert } from '../../../domain/alerts.js';
import { alerts } from '../../data/alerts.js';
import { queueMail } from './outbox.js';
import { planReminders } from './reminders.js';

/**
 * Records alerts and their mail in the caller's transaction, with the gauges' sites locked. Each is `{gauge, kind,
 * code}`, with what its code needs in domain/alerts.js. It may have `recipients` (else the site's owners are mailed) and
 * other columns of an alert.
 */
export async function raiseAlerts(transaction, raised) {
  if (raised.length === 0) return;
  const notices = raised.map(({ gauge, recipients = [], ...fields }) => {
    const where = { id: randomUUID(), siteId: gauge.siteId, gaugeId: gauge.id };
    const message = describeAlert(fields, gauge);
    return { alert: alerts.build({ ...where, ...fields, message, createdAt: transaction.now }), emails: recipients };
  });
  const rows = notices.map(({ alert }) => alert);
  planReminders(transaction, rows);
  await transaction.insert(alerts, rows);
  await queueMail(transaction, notices);
}
