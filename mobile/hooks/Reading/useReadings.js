import { useCallback, useMemo, useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { loadOlderLogged, loadOneLogged, refreshLogged } from '../../engine/loggedReadings.js';
import { loadGauges } from '../../engine/details.js';
import { counts } from '../../context/store/selectors/details.js';
import { selectLastPhoto, selectReadings } from '../../context/store/selectors/readings.js';
import { selectRecord } from '../../context/store/selectors/records.js';
import { useOpenAccount } from '../Sync/useEngine.js';
import { useReconnections } from '../Sync/useServer.js';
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

function useLoggedPages(gaugeId) {
  const account = useOpenAccount();
  const isLogged = useIsLogged(gaugeId);
  const hasPages = useSelector(({ records }) => Boolean(records.logged[gaugeId]));
  const refresh = useCallback(() => refreshLogged(account, gaugeId), [account, gaugeId]);
  const again = `${usePacedRevision({ gaugeId })}:${useReconnections()}`;
  const { running, error } = useTask(isLogged ? refresh : null, again);
  return { loading: running && !hasPages, error };
}

export function useReadings(gaugeId) {
  const account = useOpenAccount();
  const local = useLoadedGauge(gaugeId);
  const logged = useLoggedPages(gaugeId);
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

/** The readings that count in figures, newest first, as far as the phone has them. */
export function useCountedReadings(gaugeId) {
  const { readings } = useReadings(gaugeId);
  return useMemo(() => readings.filter(counts), [readings]);
}

export const useLastPhoto = (gaugeId) => useSelector((state) => selectLastPhoto(state, gaugeId));

/** Gives a function that resolves with any gauge's readings on this phone. */
export function useReadingsLookup() {
  const account = useOpenAccount();
  return async (gaugeId) => {
    await loadGauges(account, [gaugeId]);
    return selectReadings(account.getState(), gaugeId);
  };
}

export function useReading(gaugeId, readingId) {
  const local = useLoadedGauge(gaugeId);
  const reading = useSelector(
    (state) => readingId && selectReadings(state, gaugeId).find(({ id }) => id === readingId),
  );
  const account = useOpenAccount();
  const fetchIt = useCallback(async () => {
    await refreshLogged(account, gaugeId);
    await loadOneLogged(account, gaugeId, readingId);
  }, [account, gaugeId, readingId]);
  const mayBeLogged = useIsLogged(gaugeId) && Boolean(readingId) && !reading && !local.loading;
  const { running, error } = useTask(mayBeLogged ? fetchIt : null, useReconnections());
  return { reading: reading || undefined, loading: local.loading || running, error: local.error ?? error };
}
