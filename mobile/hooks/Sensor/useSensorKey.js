import { useSyncExternalStore } from 'react';

// A new key waits here, in memory only, until its owner has seen it. It is never stored or put in an address.
const keys = new Map();
const listeners = new Set();

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function publish() {
  for (const listener of listeners) listener();
}

export function holdSensorKey({ sensor, key }) {
  keys.set(sensor.gaugeId, { sensor, key });
  publish();
}

export function forgetSensorKey(gaugeId) {
  keys.delete(gaugeId);
  publish();
}

/** `{sensor, key}` while a gauge's sensor has a key that has yet to be shown. */
export const useSensorKey = (gaugeId) => useSyncExternalStore(subscribe, () => keys.get(gaugeId));
