import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';
import { notifications } from '../../api/push/notifications.js';
import { pushChannel } from '../../context/pushChannel.js';
import { placeAlerts } from '../../context/store/selectors/alerts.js';
import { NOTIFICATIONS_KEY } from '../../utils/notificationChoices.js';
import { pushMessages } from '../../utils/pushMessages.js';
import { usePreference } from '../Settings/usePreference.js';
import { useEngine } from '../Sync/useEngine.js';

/** Keeps the push channel registered and fed while someone is signed in. `onOpen` is for a tap on a notification. */
export function usePush(onOpen) {
  const { store } = useEngine();
  const opened = useEffectEvent(onOpen);

  useEffect(() => {
    pushChannel.register().catch(console.warn);
    const stopOpening = notifications.onOpen(() => opened());
    const stopAnnouncing = pushChannel.onMessage(({ title }) => AccessibilityInfo.announceForAccessibility(title));
    return () => {
      stopOpening();
      stopAnnouncing();
      // Android also unmounts the screens when the app is closed, which is when the channel is needed most.
      if (store.getState().session.status === 'signedOut') pushChannel.unregister().catch(console.warn);
    };
  }, [store]);

  useNewAlerts((alerts) => {
    const state = store.getState();
    pushChannel.deliver(pushMessages(placeAlerts(state, alerts), state.preferences)).catch(console.warn);
  });
}

/** Calls `handler(alerts)` with the open alerts that a sync has just brought, but not with a site's history. */
export function useNewAlerts(handler) {
  const engine = useEngine();
  const onAlerts = useEffectEvent(handler);
  useEffect(() => engine.onNewAlerts((alerts) => onAlerts(alerts)), [engine]);
}

const NONE_MADE = {};

export function useNotificationChoices() {
  const [choices, setChoices] = usePreference(NOTIFICATIONS_KEY, NONE_MADE);
  return [choices, (patch) => setChoices({ ...choices, ...patch })];
}
