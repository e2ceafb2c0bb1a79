import { useMemo, useState } from 'react';
import { useRevision } from '../Sync/useRevision.js';
import { useServer } from '../Sync/useServer.js';
import { useServerQuery } from '../Sync/useServerQuery.js';

const NOTHING = { items: [], next: null };

/** The first page, which keeps being refreshed, continued by what was loaded before if the two still meet. */
function joined(first, loaded) {
  const meetsAt = first.next && loaded ? loaded.items.findIndex(({ id }) => id === first.items.at(-1).id) : -1;
  return meetsAt < 0 ? first : { items: [...first.items, ...loaded.items.slice(meetsAt + 1)], next: loaded.next };
}

/** One of a site's paged lists on the server. It follows the site's changes, and `loadMore` rejects on failure. */
function useSiteLog(siteId, name, { params, cache, enabled = true } = {}) {
  const { call } = useServer();
  const path = `/sites/${siteId}/${name}`;
  const refreshKey = useRevision({ siteId });
  const { data, ...query } = useServerQuery(enabled ? path : null, { params, cache, refreshKey });
  const subject = JSON.stringify([path, params]);
  const [loaded, setLoaded] = useState(null);
  const { items, next } = useMemo(
    () => joined(data ?? NOTHING, loaded?.subject === subject ? loaded : null),
    [data, loaded, subject],
  );

  async function loadMore() {
    const older = await call('GET', path, undefined, { params: { ...params, after: next } });
    setLoaded({ subject, items: [...items, ...older.items], next: older.next });
  }
  const forget = (item) => setLoaded((old) => old && { ...old, items: old.items.filter(({ id }) => id !== item.id) });

  return { ...query, data, items, hasMore: Boolean(next), loadMore, forget };
}

export const useActivity = (siteId) => useSiteLog(siteId, 'activity');

export function useSiteSearch(siteId, q) {
  const log = useSiteLog(siteId, 'search', { params: { q }, cache: false, enabled: q !== '' });
  const { data, items } = log;
  const found = useMemo(
    () => [...(data?.gauges ?? []).map((gauge) => ({ ...gauge, kind: 'gauge', gaugeId: gauge.id })), ...items],
    [data, items],
  );
  return { ...log, items: found };
}

export function useDeleted(siteId) {
  const { call } = useServer();
  const log = useSiteLog(siteId, 'deleted', { cache: false });
  async function restore(item) {
    await call('POST', `/sites/${siteId}/${item.entity}s/${item.readingId ?? item.gaugeId}/restore`);
    log.forget(item);
    log.refresh();
  }
  return { ...log, restore };
}

/** The server's history of a reading, oldest first. One that it has not received yet has none. */
export function useReadingHistory({ id, gaugeId, isNew }) {
  const refreshKey = useRevision({ gaugeId });
  const { data, ...query } = useServerQuery(isNew ? null : `/readings/${id}/history`, { refreshKey });
  return { ...query, history: data?.history ?? [] };
}
