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

// AsyncStorage takes time in the square of a read's keys, and older Android's SQLite takes 999 in one statement.
const KEYS_PER_CALL = 500;

async function inBatches(items, call) {
  const results = [];
  for (let start = 0; start < items.length; start += KEYS_PER_CALL) {
    results.push(await call(items.slice(start, start + KEYS_PER_CALL)));
  }
  return results.flat();
}

// Android stores a larger value without complaint, and then fails every read that includes it.
const LARGEST_VALUE = 2_000_000;

// A UTF-16 unit takes at most 3 bytes, so few texts need counting.
const isTooLarge = (text) => text.length * 3 > LARGEST_VALUE && new TextEncoder().encode(text).length > LARGEST_VALUE;

/** Text by key. A write of several keys is not assumed to be atomic. */
export const storage = {
  getMany: async (keys) => (await inBatches(keys, (batch) => AsyncStorage.multiGet(batch))).map(([, text]) => text),
  setMany: (entries) =>
    changing(async () => {
      if (entries.some(([, text]) => isTooLarge(text))) throw new Error('One entry is larger than 2 MB.');
      await AsyncStorage.multiSet(entries);
      for (const [key] of entries) knownKeys.add(key);
    }),
  /** A kill leaves no entry stored without those before it. */
  async setInOrder(entries) {
    for (const entry of entries) await storage.setMany([entry]);
  },
  removeMany: (keys) =>
    changing(async () => {
      await inBatches(keys, (batch) => AsyncStorage.multiRemove(batch));
      for (const key of keys) knownKeys.delete(key);
    }),
  keys: (prefix) => changing(() => [...knownKeys].filter((key) => key.startsWith(prefix))),
  exclusive,

  // A phone has no other tabs, and never evicts an app's data.
  broadcast() {},
  onBroadcast: () => () => {},
  async requestPersistence() {},
};
