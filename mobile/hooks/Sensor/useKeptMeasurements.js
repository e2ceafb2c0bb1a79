import { useCallback } from 'react';
import { useReconnections, useServer } from '../Sync/useServer.js';
import { useTask } from '../ui/useTask.js';

const sumOf = (replies, name) => replies.reduce((sum, reply) => sum + reply[name], 0);

/** `ids` has commas between them, so that it stays the same from one render to the next. */
async function callEach(call, ids, method, body, options) {
  const replies = [];
  for (const id of ids.split(',')) replies.push(await call(method, `/sensors/${id}/kept`, body, options));
  return replies;
}

function useOffer(ids, from, settings) {
  const { call } = useServer();
  const count = useCallback(async () => {
    const offers = await callEach(call, ids, 'GET', undefined, { params: { from: from ?? undefined } });
    const times = offers.flatMap((offer) => (offer.count > 0 ? [offer.from, offer.to] : [])).sort();
    return { count: sumOf(offers, 'count'), replacing: sumOf(offers, 'replacing'), from: times[0], to: times.at(-1) };
  }, [call, ids, from]);
  return useTask(ids ? count : null, `${settings} ${useReconnections()}`).data;
}

/**
 * What the server has kept that a device's gauges lack, measured at `from` or later. `offer` is `{count, from, to}`, with
 * how many of them are `replacing` a reading that came through another field.
 */
export function useKeptMeasurements(channels, from = null) {
  const { call } = useServer();
  const lacking = channels.filter(({ sensor, gauge }) => gauge && sensor.missedSince).map(({ sensor }) => sensor);
  const ids = lacking.map(({ id }) => id).join();
  const settings = lacking.map(({ valueField, tempField, offset, scale }) => [valueField, tempField, offset, scale]);
  return {
    offer: useOffer(ids, from, JSON.stringify(settings)),
    add: async () => sumOf(await callEach(call, ids, 'POST', { from }), 'stored'),
    decline: () => callEach(call, ids, 'DELETE'),
  };
}
