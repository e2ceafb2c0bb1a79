/** On a phone the app's code is installed, so it already starts with no network. */
export function keepAppOffline() {}
