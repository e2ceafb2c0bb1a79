import AsyncStorage from '@react-native-async-storage/async-storage';
import { createLocks } from './locks.js';

// AsyncStorage can only list all of its keys, so it is asked once. Only this process writes to it.
let knownKeys = null;

const exclusive = createLocks();

function changing(work) {
  return exclusive('keys', async () => {
    knownKeys ??= new Set(await AsyncStorage.getAllKeys());
    try {
      return await work();
    } catch (error) {
      // A write that failed may have been done in part.
      knownKeys = null;
      throw error;
    }
  });
}

/** Text by key. A write of several keys is not assumed to be atomic. */
export const storage = {
  getMany: async (keys) => (await AsyncStorage.multiGet(keys)).map(([, text]) => text),
  setMany: (entries) =>
    changing(async () => {
      await AsyncStorage.multiSet(entries);
      for (const [key] of entries) knownKeys.add(key);
    }),
  /** A kill leaves no entry stored without those before it. */
  async setInOrder(entries) {
    for (const entry of entries) await storage.setMany([entry]);
  },
  removeMany: (keys) =>
    changing(async () => {
      await AsyncStorage.multiRemove(keys);
      for (const key of keys) knownKeys.delete(key);
    }),
  keys: (prefix) => changing(() => [...knownKeys].filter((key) => key.startsWith(prefix))),
  exclusive,

  // A phone has no other tabs, and never evicts an app's data.
  broadcast() {},
  onBroadcast: () => () => {},
  async requestPersistence() {},
};
