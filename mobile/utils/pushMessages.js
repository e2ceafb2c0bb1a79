import { ALERT_TITLES, describeAlert } from '../../domain/alerts.js';
import { levelTag } from '../../domain/levels.js';
import { plural } from './format.js';
import { NOTIFICATIONS_KEY, wantsNotification } from './notificationChoices.js';

/** More than this from one sync would bury the tray, so they become one message. */
const MOST_SEPARATE = 3;

/** The notifications for new alerts, each with its `gauge` and `site`, as this device's preferences want them. */
export function pushMessages(alerts, preferences) {
  const wanted = alerts.filter((alert) => alert.gauge && wantsNotification(preferences[NOTIFICATIONS_KEY], alert));
  if (wanted.length > MOST_SEPARATE) {
    const labels = new Set(wanted.map(({ gauge }) => gauge.label));
    const body = labels.size > MOST_SEPARATE ? `On ${plural(labels.size, 'gauge')}` : [...labels].join(', ');
    return [{ id: wanted[0].id, title: levelTag(wanted) + plural(wanted.length, 'new alert'), body }];
  }
  return wanted.map(({ gauge, site, ...alert }) => ({
    id: alert.id,
    title: `${levelTag([alert])}${ALERT_TITLES[alert.kind]}: ${gauge.label}`,
    body: [describeAlert(alert, gauge, preferences.units ?? undefined), site?.name].filter(Boolean).join('\n'),
  }));
}
