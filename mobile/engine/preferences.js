import { preferencesChanged } from '../context/store/slices/preferences.js';

export async function readPreferences({ db }) {
  return Object.fromEntries((await db.preferences.readAll()).map(({ key, value }) => [key, value]));
}

/** Shows the new value at once, and takes it back if it cannot be stored. */
export async function setPreference(account, key, value) {
  const before = account.getState().preferences[key] ?? null;
  account.publish(preferencesChanged({ [key]: value }));
  try {
    await account.lock('preferences', () => account.db.preferences.write(key, { key, value }));
  } catch (error) {
    account.publish(preferencesChanged({ [key]: before }));
    throw error;
  }
}
