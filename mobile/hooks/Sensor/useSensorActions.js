import { useServer } from '../Sync/useServer.js';
import { holdKey } from './useNewKey.js';

/** What an engineer can do to a sensor. Each needs a connection. */
export function useSensorActions(sensor) {
  const { call } = useServer();
  const path = `/sensors/${sensor.id}`;

  /** A sensor's key is its integration's, unless that is someone else's, as after a hand-over. Then it gets its own. */
  async function newKey() {
    try {
      if (sensor.integrationId) return await call('POST', `/integrations/${sensor.integrationId}/key`);
    } catch (error) {
      if (error.status !== 404) throw error;
    }
    return call('POST', `${path}/key`);
  }

  return {
    setIntervals: (intervals) => call('PUT', `${path}/config`, intervals),
    changeSettings: (settings) => call('PATCH', path, settings),
    replaceKey: async () => holdKey(sensor.gaugeId, await newKey()),
    unlink: () => call('DELETE', path),
  };
}
