// Notifications go through the service worker, which is the only way that a phone's browser shows them. A page that is
// not served over HTTPS has neither.
const worker = 'Notification' in window ? navigator.serviceWorker : undefined;

const PERMISSIONS = { granted: 'granted', default: 'askable', denied: 'denied' };

export const notifications = {
  permission: async () => (worker ? PERMISSIONS[Notification.permission] : 'unavailable'),
  ask: async () => PERMISSIONS[await Notification.requestPermission()],
  async show({ id, title, body }) {
    const registration = await worker.ready;
    await registration.showNotification(title, { body, tag: id, icon: `${registration.scope}icon.png` });
  },
  async clear() {
    const registration = await worker?.getRegistration();
    for (const shown of (await registration?.getNotifications()) ?? []) shown.close();
  },
  onOpen(handler) {
    const listener = ({ data }) => data === 'notification opened' && handler();
    worker?.addEventListener('message', listener);
    return () => worker?.removeEventListener('message', listener);
  },
};
