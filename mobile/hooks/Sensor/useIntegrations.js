import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { groupBy } from '../../../domain/collections.js';
import { serialKeyOf } from '../../../domain/sensors.js';
import { useRecords } from '../Sync/useRecords.js';
import { useServer } from '../Sync/useServer.js';
import { useServerQuery } from '../Sync/useServerQuery.js';
import { holdKey } from './useNewKey.js';

const NONE = [];
// A long list is asked for less often, so that listening costs about the same for any number of devices.
const listeningPause = (deviceCount) => Math.max(3000, deviceCount * 250);

/** The LoRaWAN integrations that the user may use, as last seen, and what can be done to them with a connection. */
export function useIntegrations() {
  const { call } = useServer();
  const { data, error, loading, refresh } = useServerQuery('/integrations', { refreshKey: useIsFocused() });
  const change = (method, path, body) => call(method, `/integrations${path}`, body, { sync: false }).finally(refresh);
  const showKey = (reply) => holdKey(reply.id, reply);
  return {
    ...{ integrations: data?.integrations ?? NONE, error, loading, refresh },
    create: (fields) => change('POST', '', fields).then(showKey),
    edit: (id, fields) => change('PATCH', `/${id}`, fields),
    replaceKey: (id) => change('POST', `/${id}/key`).then(showKey),
    remove: (id) => change('DELETE', `/${id}`),
  };
}

/** The devices that an integration has heard, or the one with `serial`, kept current while the screen is in view. */
export function useHeardDevices(integrationId, serial) {
  const path = integrationId ? `/integrations/${integrationId}/devices` : null;
  const { data, error, loading, refresh } = useServerQuery(path, { params: { serial }, cache: false });
  const linked = useRecords('sensor', { integrationId: integrationId ?? '' });
  const focused = useIsFocused();

  useEffect(() => {
    if (!focused || !(data || error)) return;
    const timer = setTimeout(refresh, listeningPause(data?.devices.length ?? 0));
    return () => clearTimeout(timer);
  }, [data, error, focused, refresh]);

  const devices = useMemo(() => {
    const bySerial = groupBy(linked, (sensor) => serialKeyOf(sensor.serial));
    return (data?.devices ?? NONE).map((device) => {
      const id = serialKeyOf(device.serial);
      return { ...device, id, sensors: bySerial.get(id) ?? NONE };
    });
  }, [data, linked]);
  return { devices, linked, problem: data?.problem, error, loading };
}
