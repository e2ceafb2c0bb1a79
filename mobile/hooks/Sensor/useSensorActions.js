import { holdSensorKey } from './useSensorKey.js';
import { useServer } from '../Sync/useServer.js';

/** What an owner can do to a sensor. Each needs a connection. */
export function useSensorActions(sensor) {
  const { call } = useServer();
  const path = `/sensors/${sensor.id}`;
  return {
    setIntervals: (intervals) => call('PUT', `${path}/config`, intervals),
    changeSettings: (settings) => call('PATCH', path, settings),
    // Naming the date on screen makes any repeat of this request harmless.
    renew: () => call('POST', `${path}/renew`, { from: sensor.subscriptionEnd }),
    reassign: (move) => call('POST', `${path}/reassign`, move),
    replaceKey: async () => holdSensorKey(await call('POST', `${path}/key`)),
    unlink: () => call('DELETE', path),
  };
}
