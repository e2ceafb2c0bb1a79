import { useCallback, useState } from 'react';
import { cacheSlot } from '../../engine/cache.js';
import { useOpenAccount } from './useEngine.js';
import { useReconnections } from './useServer.js';
import { useTask } from '../ui/useTask.js';

const underWay = new Map();

/** Components that ask for the same thing, for the same reason, share one call. */
function sharedGet(account, path, query, reason) {
  const key = [account.db.name, path, query, reason].join(' ');
  if (!underWay.has(key)) {
    const reply = account.client().call('GET', path, undefined, { params: JSON.parse(query) });
    underWay.set(
      key,
      reply.finally(() => underWay.delete(key)),
    );
  }
  return underWay.get(key);
}

/** A `GET` that shows its stored copy at once. It is fetched again on reconnection and when `refreshKey` changes. */
export function useServerQuery(path, { params = {}, cache = true, refreshKey } = {}) {
  const account = useOpenAccount();
  const query = JSON.stringify(params);
  const [refreshes, setRefreshes] = useState(0);

  const load = useCallback(
    async (show, reason) => {
      const slot = cache ? cacheSlot(account, path, query) : null;
      const stored = await slot?.read();
      if (stored) show(stored);
      const body = await sharedGet(account, path, query, reason);
      slot?.write(body).catch(account.report);
      return body;
    },
    [account, path, query, cache],
  );
  const again = JSON.stringify([refreshKey, refreshes, useReconnections()]);
  const { data, error, running } = useTask(path && account ? load : null, again);

  const refresh = useCallback(() => setRefreshes((count) => count + 1), []);
  return {
    data,
    loading: running && !data,
    error,
    refresh,
  };
}
