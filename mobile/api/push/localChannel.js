/**
 * A PushChannel is how alerts reach a device:
 *
 * - `register()` starts delivery, and resolves to a token that names this device to the sender.
 * - `onMessage(handler)` calls `handler({id, title, body})` for each message, and returns a function that stops this.
 * - `unregister()` ends delivery.
 *
 * This one has no vendor. Its sender is the device's own sync, which gives messages to `deliver`. `notifications` is
 * the system's tray, and `schedule` starts and stops the sync that runs while the app is closed.
 */
export function createLocalPushChannel({ notifications, schedule, newId }) {
  const handlers = new Set();
  let token = null;
  return {
    async register() {
      await schedule.start();
      return (token ??= `local:${newId()}`);
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    async unregister() {
      token = null;
      await schedule.stop();
      // The next user of this device must not read them.
      await notifications.clear();
    },
    async deliver(messages) {
      for (const message of messages) handlers.forEach((handler) => handler(message));
      if (messages.length === 0 || (await notifications.permission()) !== 'granted') return;
      for (const message of messages) await notifications.show(message);
    },
  };
}
