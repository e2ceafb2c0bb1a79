import { useCallback, useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { loadOlderDense, refreshDense } from '../context/store/dense.js';
import { loadGauges } from '../context/store/details.js';
import { selectReadings } from '../context/store/selectors/readings.js';
import { selectRecord } from '../context/store/selectors/records.js';
import { useOpenAccount } from './useEngine.js';
import { useReconnections } from './useOnline.js';
import { usePacedRevision } from './useRevision.js';
import { useTask } from './useTask.js';

export const useIsDense = (gaugeId) => useSelector((state) => selectRecord(state, 'gauge', gaugeId)?.denseCount > 0);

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

function useDensePages(gaugeId, wanted) {
  const account = useOpenAccount();
  const isDense = useIsDense(gaugeId);
  const hasPages = useSelector(({ records }) => Boolean(records.dense[gaugeId]));
  const refresh = useCallback(() => refreshDense(account, gaugeId), [account, gaugeId]);
  const again = `${usePacedRevision({ gaugeId })}:${useReconnections()}`;
  const { running, error } = useTask(isDense && wanted ? refresh : null, again);
  return { loading: running && !hasPages, error };
}

export function useReadings(gaugeId) {
  const account = useOpenAccount();
  const local = useLoadedGauge(gaugeId);
  const dense = useDensePages(gaugeId, true);
  const readings = useSelector((state) => selectReadings(state, gaugeId), shallowEqual);
  const isDense = useIsDense(gaugeId);
  const hasMore = useSelector(({ records }) => isDense && Boolean(records.dense[gaugeId]?.next));
  const [olderError, setOlderError] = useState(null);
  const loadMore = useCallback(
    () => loadOlderDense(account, gaugeId).then(() => setOlderError(null), setOlderError),
    [account, gaugeId],
  );
  return {
    readings,
    loading: local.loading || dense.loading,
    error: local.error ?? dense.error ?? olderError,
    hasMore,
    loadMore,
  };
}

export function useReading(gaugeId, readingId) {
  const local = useLoadedGauge(gaugeId);
  const reading = useSelector(
    (state) => readingId && selectReadings(state, gaugeId).find(({ id }) => id === readingId),
  );
  const dense = useDensePages(gaugeId, Boolean(readingId) && !reading && !local.loading);
  return { reading: reading || undefined, loading: local.loading || dense.loading };
}
