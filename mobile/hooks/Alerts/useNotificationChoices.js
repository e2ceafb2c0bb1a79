import { NOTIFICATIONS_KEY } from '../../utils/notificationChoices.js';
import { usePreference } from '../Settings/usePreference.js';

const NONE_MADE = {};

export function useNotificationChoices() {
  const [choices, setChoices] = usePreference(NOTIFICATIONS_KEY, NONE_MADE);
  return [choices, (patch) => setChoices({ ...choices, ...patch })];
}
