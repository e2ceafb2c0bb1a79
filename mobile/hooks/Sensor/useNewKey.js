import { useSyncExternalStore } from 'react';

// A new key waits here, in memory only, until its owner has seen it. It is never stored or put in an address. It is held
// under the id of its sensor's gauge, or of its integration.
const keys = new Map();
const listeners = new Set();

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function publish() {
  for (const listener of listeners) listener();
}

export function holdKey(id, reply) {
  if (reply.key) keys.set(id, reply);
  publish();
}

export function forgetKey(id) {
  keys.delete(id);
  publish();
}

/** The reply that brought a key, for as long as that has yet to be shown. */
export const useNewKey = (id) => useSyncExternalStore(subscribe, () => keys.get(id));
