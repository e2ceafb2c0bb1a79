import { useRevision } from '../Sync/useRevision.js';
import { useServerQuery } from '../Sync/useServerQuery.js';

/** The server's history of a reading, oldest first. One that it has not received yet has none. */
export function useReadingHistory({ id, gaugeId, isNew }) {
  const refreshKey = useRevision({ gaugeId });
  const { data, ...query } = useServerQuery(isNew ? null : `/readings/${id}/history`, { refreshKey });
  return { ...query, history: data?.history ?? [] };
}
