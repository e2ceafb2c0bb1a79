import { holdSensorKey } from './useSensorKey.js';
import { useServer } from '../Sync/useServer.js';

export function useSensorLink() {
  const { call } = useServer();
  return {
    async check(serial) {
      try {
        await call('POST', '/sensors/check', { serial }, { sync: false });
      } catch (error) {
        // Only a wrong serial holds up a form. With no connection the gauge is still saved, and linking says why not.
        if (error.fields) throw error;
      }
    },
    link: async (gaugeId, serial, settings) =>
      holdSensorKey(await call('POST', '/sensors', { ...settings, serial, gaugeId })),
  };
}
