import { webApp } from '../utils/webApp.js';
import { openObjectStore, startingWith } from './indexedDb.js';
import { createLocks } from './locks.js';

// IndexedDB, because localStorage stops at 5 MB.
const { read, write } = openObjectStore('data');
const tabs = new BroadcastChannel('hairline');

export const storage = {
  getMany: (keys) => read((store) => keys.map((key) => store.get(key))),
  setMany: (entries) => write((store) => entries.forEach(([key, text]) => store.put(text, key))),
  // A transaction is all or nothing, so one wait for the disk keeps any order.
  setInOrder: (entries) => storage.setMany(entries),
  removeMany: (keys) => write((store) => keys.forEach((key) => store.delete(key))),
  keys: async (prefix) => (await read((store) => [store.getAllKeys(startingWith(prefix))]))[0],

  // Browsers offer Web Locks and persistence only on HTTPS and localhost. Elsewhere, only one tab writes.
  exclusive: window.isSecureContext ? (name, work) => navigator.locks.request(name, work) : createLocks(),
  requestPersistence: webApp.requestPersistence,

  broadcast: (message) => tabs.postMessage(message),
  onBroadcast(handler) {
    const listener = ({ data }) => handler(data);
    tabs.addEventListener('message', listener);
    return () => tabs.removeEventListener('message', listener);
  },
};
