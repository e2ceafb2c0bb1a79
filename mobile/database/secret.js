import * as SecureStore from 'expo-secure-store';

const KEY = 'hairline.session';

// Readable while the phone is locked, for the background sync, and never copied to another phone by a backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Holds the session token. */
export const secret = {
  get: () => SecureStore.getItemAsync(KEY, OPTIONS),
  set: (text) => SecureStore.setItemAsync(KEY, text, OPTIONS),
  remove: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
