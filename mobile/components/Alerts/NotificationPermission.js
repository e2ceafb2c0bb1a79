import { useNotificationPermission } from '../../hooks/Alerts/useNotificationPermission.js';
import { Banner } from '../ui/index.js';

const STILL_LISTED = 'The Alerts tab still lists every alert.';

/** Asks for the system's permission to notify, or says why there will be no notifications. */
export function NotificationPermission() {
  const { permission, ask, openSettings } = useNotificationPermission();
  if (permission === null || permission === 'granted') return null;
  if (permission === 'askable') {
    return (
      <Banner
        icon="notifications"
        message="Get a notification on this device when an alert is raised."
        action={{ title: 'Allow', label: 'Allow notifications', onPress: ask }}
      />
    );
  }
  const cause = permission === 'denied' ? 'Notifications are blocked on this device.' : 'This browser cannot notify.';
  return (
    <Banner
      tone="neutral"
      icon="notifications-off"
      message={`${cause} ${STILL_LISTED}`}
      action={openSettings && { title: 'Settings', label: 'Open system settings', onPress: openSettings }}
    />
  );
}
