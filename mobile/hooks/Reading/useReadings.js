import { useCallback, useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { loadOlderLogged, refreshLogged } from '../../engine/loggedReadings.js';
import { loadGauges } from '../../engine/details.js';
import { selectReadings } from '../../context/store/selectors/readings.js';
import { selectRecord } from '../../context/store/selectors/records.js';
import { useOpenAccount } from '../Sync/useEngine.js';
import { useReconnections } from '../Sync/useOnline.js';
import { usePacedRevision } from '../Sync/useRevision.js';
import { useTask } from '../ui/useTask.js';

export const useIsLogged = (gaugeId) => useSelector((state) => selectRecord(state, 'gauge', gaugeId)?.denseCount > 0);

/** Reads a gauge's typed readings from storage, the first time that they are wanted. */
export function useLoadedGauge(gaugeId) {
  const account = useOpenAccount();
  const missing = useSelector(
    (state) => Boolean(selectRecord(state, 'gauge', gaugeId)) && !state.records.details[gaugeId],
  );
  const load = useCallback(() => loadGauges(account, [gaugeId]), [account, gaugeId]);
  const { error } = useTask(missing ? load : null);
  return { loading: missing && !error, error };
}

function useLoggedPages(gaugeId, wanted) {
  const account = useOpenAccount();
  const isLogged = useIsLogged(gaugeId);
  const hasPages = useSelector(({ records }) => Boolean(records.logged[gaugeId]));
  const refresh = useCallback(() => refreshLogged(account, gaugeId), [account, gaugeId]);
  const again = `${usePacedRevision({ gaugeId })}:${useReconnections()}`;
  const { running, error } = useTask(isLogged && wanted ? refresh : null, again);
  return { loading: running && !hasPages, error };
}

export function useReadings(gaugeId) {
  const account = useOpenAccount();
  const local = useLoadedGauge(gaugeId);
  const logged = useLoggedPages(gaugeId, true);
  const readings = useSelector((state) => selectReadings(state, gaugeId), shallowEqual);
  const isLogged = useIsLogged(gaugeId);
  const hasMore = useSelector(({ records }) => isLogged && Boolean(records.logged[gaugeId]?.next));
  const [olderError, setOlderError] = useState(null);
  const loadMore = useCallback(
    () => loadOlderLogged(account, gaugeId).then(() => setOlderError(null), setOlderError),
    [account, gaugeId],
  );
  return {
    readings,
    loading: local.loading || logged.loading,
    error: local.error ?? logged.error ?? olderError,
    hasMore,
    loadMore,
  };
}

export function useReading(gaugeId, readingId) {
  const local = useLoadedGauge(gaugeId);
  const reading = useSelector(
    (state) => readingId && selectReadings(state, gaugeId).find(({ id }) => id === readingId),
  );
  const logged = useLoggedPages(gaugeId, Boolean(readingId) && !reading && !local.loading);
  return { reading: reading || undefined, loading: local.loading || logged.loading };
}
