import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

const channelId = 'alerts';

// Without this, a notification that comes while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android needs a channel before it asks or shows. On iOS this does nothing. */
const openChannel = () =>
  Notifications.setNotificationChannelAsync(channelId, {
    name: 'Alerts',
    importance: Notifications.AndroidImportance.HIGH,
  });

function permissionOf({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'denied';
}

/** The system's notifications. A permission is `granted`, `askable`, `denied` or, in some browsers, `unavailable`. */
export const notifications = {
  permission: async () => permissionOf(await Notifications.getPermissionsAsync()),
  async ask() {
    await openChannel();
    return permissionOf(await Notifications.requestPermissionsAsync());
  },
  openSettings: () => Linking.openSettings(),
  async show({ id, title, body }) {
    await openChannel();
    const content = { title, body, sound: true };
    await Notifications.scheduleNotificationAsync({ identifier: id, content, trigger: { channelId } });
  },
  clear: () => Notifications.dismissAllNotificationsAsync(),
  /** Calls `handler` when a notification is tapped, or at once if a tap has started the app. */
  onOpen(handler) {
    function opened() {
      Notifications.clearLastNotificationResponse();
      handler();
    }
    if (Notifications.getLastNotificationResponse()) opened();
    const subscription = Notifications.addNotificationResponseReceivedListener(opened);
    return () => subscription.remove();
  },
};
