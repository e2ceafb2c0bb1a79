import { isOpenAlert } from '../../../domain/alerts.js';
import { distinct, indexById } from '../../../domain/collections.js';
import { rulesFor } from '../../../domain/levels.js';
import { DAY } from '../../../domain/time.js';
import { alerts, alertsToRemindOf } from '../../data/alerts.js';
import { gauges } from '../../data/gauges.js';
import { loadRules } from '../../data/triggers.js';
import { writeSites } from '../transaction.js';
import { queueMail, sourceOf } from './outbox.js';

const MOST_REMINDERS = 3;
const ALERTS_PER_STEP = 2000;

/** Marks the red ones among alerts that are about to be written, so that they are mailed again in a day. */
export function planReminders(transaction, rows) {
  const red = rows.filter(({ level }) => level === 'red');
  for (const alert of red) Object.assign(alert, { remindAt: transaction.now + DAY, reminders: 0 });
  for (const siteId of distinct(red, 'siteId')) transaction.schedule('remind', { siteId }, { key: siteId, delay: DAY });
}

/** Those of these alerts that are open and whose rule is in force, as `{alert, emails}` with its recipients of today. */
async function stillWaiting(db, rows) {
  const live = (await gauges.byIds(db, distinct(rows, 'gaugeId'))).filter(({ deletedAt }) => deletedAt === null);
  const [gaugesById, rulesNear] = [indexById(live), await loadRules(db, live)];
  return rows.filter(isOpenAlert).flatMap((alert) => {
    const gauge = gaugesById.get(alert.gaugeId);
    const rule = gauge && rulesFor(gauge, rulesNear(gauge)).find(({ id }) => id === alert.thresholdId);
    return rule ? { alert, emails: rule.recipients } : [];
  });
}

/**
 * Mails again a site's red alerts that nobody has acknowledged for a day. When one is due, the later alerts of its rule
 * on its gauge go with it, so a gauge that crossed a limit thirty times gets one reminder a day.
 */
export const sendReminders = (app, { siteId }) =>
  writeSites(app, [siteId], async (transaction) => {
    const { db, now } = transaction;
    const rows = await alertsToRemindOf(db, siteId, ALERTS_PER_STEP);
    const waiting = await stillWaiting(db, rows);
    const dueSources = new Set(waiting.flatMap(({ alert }) => (alert.remindAt <= now ? sourceOf(alert) : [])));
    const due = waiting.filter(({ alert }) => dueSources.has(sourceOf(alert)));
    await queueMail(transaction, due, { reminder: true });

    const changed = new Set([...rows.filter(({ remindAt }) => remindAt <= now), ...distinct(due, 'alert')]);
    for (const alert of changed) alert.remindAt = null;
    for (const { alert } of due) if (++alert.reminders < MOST_REMINDERS) alert.remindAt = now + DAY;
    await alerts.update(db, [...changed], ['remindAt', 'reminders']);
    const [next] = await alertsToRemindOf(db, siteId, 1);
    return { againAt: next?.remindAt };
  });
