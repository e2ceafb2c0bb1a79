/** Lets the web build start with no network. Browsers offer service workers only over HTTPS and on localhost. */
export function keepAppOffline() {
  if (!__DEV__) navigator.serviceWorker?.register(`${process.env.EXPO_BASE_URL}/serviceWorker.js`);
}
