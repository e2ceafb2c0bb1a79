import { v4 as newId } from 'uuid';
import { createLocalPushChannel } from '../api/push/localChannel.js';
import { notifications } from '../api/push/notifications.js';
import { defineSchedule } from '../api/push/schedule.js';
import { pushMessages } from '../utils/pushMessages.js';
import { syncInBackground } from './backgroundSync.js';

async function checkForAlerts() {
  const { alerts, preferences } = await syncInBackground();
  await pushChannel.deliver(pushMessages(alerts, preferences));
}

/** The app's PushChannel. */
export const pushChannel = createLocalPushChannel({ notifications, schedule: defineSchedule(checkForAlerts), newId });
