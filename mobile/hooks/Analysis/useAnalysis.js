import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { analyse } from '../../../domain/analysis/analyse.js';
import { hasVerdict } from '../../../domain/analysis/limits.js';
import { counts } from '../../context/store/selectors/details.js';
import { selectReadings } from '../../context/store/selectors/readings.js';
import { useIsLogged, useLoadedGauge } from '../Reading/useReadings.js';
import { useHistoryRevision } from '../Sync/useRevision.js';
import { useServerQuery } from '../Sync/useServerQuery.js';

/**
 * A gauge's verdict. For typed readings it is worked out here, unsent ones included. The phone does not hold all of a
 * sensor's or an import's, so theirs comes from the server, and is kept for offline use.
 */
export function useAnalysis(gauge) {
  const isLogged = useIsLogged(gauge.id);
  const stored = useLoadedGauge(gauge.id);
  const readings = useSelector((state) => selectReadings(state, gauge.id), shallowEqual);
  const fetched = useServerQuery(hasVerdict(gauge) && isLogged ? `/gauges/${gauge.id}/analysis` : null, {
    refreshKey: useHistoryRevision(gauge.id),
  });
  const isLocal = hasVerdict(gauge) && !isLogged && !stored.loading && !stored.error;
  const local = useMemo(
    () => (isLocal ? analyse(gauge, readings.filter(counts)) : undefined),
    [isLocal, gauge, readings],
  );
  return isLogged ? { analysis: fetched.data, error: fetched.error } : { analysis: local, error: stored.error };
}
