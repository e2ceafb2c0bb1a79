import { useCallback } from 'react';
import { useReconnections } from '../Sync/useOnline.js';
import { useServer } from '../Sync/useServer.js';
import { useTask } from '../ui/useTask.js';

/** What the server has kept that a device's gauges lack, measured at `from` or later: `offer` is `{count, from, to}`. */
export function useKeptMeasurements(channels, from = null) {
  const { call } = useServer();
  const lacking = channels.filter(({ sensor, gauge }) => gauge && sensor.missedSince).map(({ sensor }) => sensor);
  const ids = lacking.map(({ id }) => id).join();

  const onEach = useCallback(
    async (method, body, options) => {
      const replies = [];
      for (const id of ids.split(',')) replies.push(await call(method, `/sensors/${id}/kept`, body, options));
      return replies;
    },
    [call, ids],
  );
  const count = useCallback(async () => {
    const offers = await onEach('GET', undefined, { params: { from: from ?? undefined } });
    const times = offers.flatMap((offer) => (offer.count > 0 ? [offer.from, offer.to] : [])).sort();
    return { count: offers.reduce((sum, offer) => sum + offer.count, 0), from: times[0], to: times.at(-1) };
  }, [onEach, from]);
  const settings = lacking.map(({ valueField, offset, scale }) => [valueField, offset, scale]);
  const { data } = useTask(ids ? count : null, JSON.stringify([settings, useReconnections()]));

  return {
    offer: data,
    add: async () => (await onEach('POST', { from })).reduce((sum, { stored }) => sum + stored, 0),
    decline: () => onEach('DELETE'),
  };
}
