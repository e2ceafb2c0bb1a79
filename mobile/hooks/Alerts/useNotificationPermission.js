import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { notifications } from '../../api/push/notifications.js';

/** Several screens show the permission at once, and any of them may ask for it. */
const watchers = new Set();

async function ask() {
  const permission = await notifications.ask();
  watchers.forEach((watcher) => watcher(permission));
}

/** `permission` is null until known, and is read again on coming back from the system's settings. */
export function useNotificationPermission() {
  const [permission, setPermission] = useState(null);
  useEffect(() => {
    const read = () => notifications.permission().then(setPermission, console.warn);
    const subscription = AppState.addEventListener('change', read);
    watchers.add(setPermission);
    read();
    return () => {
      subscription.remove();
      watchers.delete(setPermission);
    };
  }, []);
  return { permission, ask, openSettings: notifications.openSettings };
}
