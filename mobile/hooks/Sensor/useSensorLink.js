import { useState } from 'react';
import { useStore } from 'react-redux';
import { isRefusal } from '../../api/errors.js';
import { selectGroup } from '../../context/store/selectors/records.js';
import { useServer } from '../Sync/useServer.js';
import { holdKey } from './useNewKey.js';

export function useSensorLink() {
  const { call, sync } = useServer();
  const store = useStore();
  // The gauges for which a link may have been made without its reply arriving.
  const [inDoubt] = useState(() => new Set());

  /** The reply that was lost, with a new key in place of the one that nobody saw. Null if no link was made. */
  async function recover(gaugeId, serial) {
    await sync();
    const channels = selectGroup(store.getState(), 'sensor', 'serial', serial);
    const sensor = channels.find((channel) => channel.gaugeId === gaugeId);
    if (!sensor) return null;
    const hadKey = channels.length === 1 && !sensor.integrationId;
    return hadKey ? call('POST', `/sensors/${sensor.id}/key`) : { sensor };
  }

  async function request(gaugeId, serial, settings) {
    try {
      return await call('POST', '/sensors', { ...settings, serial, gaugeId });
    } catch (error) {
      if (!isRefusal(error)) inDoubt.add(gaugeId);
      const reply = inDoubt.has(gaugeId) && (await recover(gaugeId, serial));
      if (!reply) throw error;
      return reply;
    }
  }

  return {
    async check(serial, siteId) {
      try {
        await call('POST', '/sensors/check', { serial, siteId });
      } catch (error) {
        // Only a wrong serial holds up a form. With no connection the gauge is still saved, and linking says why not.
        if (error.fields) throw error;
      }
    },
    async link(gaugeId, serial, settings) {
      const reply = await request(gaugeId, serial, settings);
      holdKey(gaugeId, reply);
      return reply.sensor;
    },
  };
}
