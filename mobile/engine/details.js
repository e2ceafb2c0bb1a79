import { selectRecord } from '../context/store/selectors/records.js';
import { gaugesLoaded } from '../context/store/slices/records.js';

// The lock keeps a sync from storing records between the read and the moment that memory starts to follow them.

const isLoaded = (account, gaugeId) => Boolean(account.getState().records.details[gaugeId]);

/** Reads these gauges' readings, replies and photos into memory, unless they are there already. */
export async function loadGauges(account, gaugeIds) {
  const missing = () =>
    gaugeIds
      .map((id) => selectRecord(account.getState(), 'gauge', id))
      .filter((gauge) => gauge && !isLoaded(account, gauge.id));
  if (missing().length === 0) return;
  await account.db.lock('records', async () => {
    const read = async ({ id, siteId }) => [id, await account.db.records.readGauge(siteId, id)];
    const loaded = await Promise.all(missing().map(read));
    if (loaded.length > 0) account.dispatch(gaugesLoaded(loaded));
  });
}
