import { useMemo, useState } from 'react';
import { byTakenAt } from '../../../domain/time.js';
import { isWithin } from '../../engine/loggedReadings.js';
import { useIsLogged, useReadings } from '../Reading/useReadings.js';
import { useHistoryRevision } from '../Sync/useRevision.js';
import { useServer } from '../Sync/useServer.js';
import { useServerQuery } from '../Sync/useServerQuery.js';

const PAGE_SIZE = 100;

/** The server's pages of a gauge's readings, backwards from `to`. */
function usePagesUpTo(gaugeId, to) {
  const { call } = useServer();
  const [path, params] = [`/gauges/${gaugeId}/readings`, { to, limit: PAGE_SIZE }];
  const first = useServerQuery(to && path, { params, cache: false, refreshKey: useHistoryRevision(gaugeId) });
  const [longer, setLonger] = useState(null);
  const pages = longer && longer.first === first.data ? longer : first.data;

  function loadMore() {
    if (first.error) return first.refresh();
    const keep = (fields) => setLonger({ ...pages, first: first.data, error: null, ...fields });
    return call('GET', path, undefined, { params: { ...params, after: pages.next } }).then(
      ({ readings, next }) => keep({ readings: [...pages.readings, ...readings], next }),
      (error) => keep({ error }),
    );
  }
  return {
    readings: pages?.readings,
    loading: first.loading,
    error: first.error ?? pages?.error,
    hasMore: Boolean(pages?.next),
    loadMore,
  };
}

/** As `useReadings`, from the time `to` backwards if that is given. A sensor's years in between are not fetched. */
export function useReadingsUpTo(gaugeId, to) {
  const held = useReadings(gaugeId);
  const isLogged = useIsLogged(gaugeId);
  const fetched = usePagesUpTo(gaugeId, isLogged ? to : null);
  const readings = useMemo(() => {
    if (!to) return held.readings;
    const own = held.readings.filter(({ takenAt }) => isWithin(takenAt, { to }));
    if (!fetched.readings) return fetched.loading ? [] : own;
    // A typed reading from before the pages at hand waits for its turn.
    const from = fetched.hasMore && fetched.readings.at(-1).takenAt;
    const all = [...fetched.readings, ...own.filter(({ takenAt }) => isWithin(takenAt, { from }))];
    return [...new Map(all.map((reading) => [reading.id, reading])).values()].sort((a, b) => byTakenAt(b, a));
  }, [held.readings, fetched.readings, fetched.loading, fetched.hasMore, to]);
  return { ...(to && isLogged ? fetched : held), readings };
}
