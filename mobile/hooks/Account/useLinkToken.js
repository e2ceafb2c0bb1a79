import { useLinkingURL } from 'expo-linking';

/** The secret of the mailed link that opened the app. It follows a "#", so that it reaches no server's log. */
export function useLinkToken() {
  return new URLSearchParams(useLinkingURL()?.split('#')[1]).get('token');
}
