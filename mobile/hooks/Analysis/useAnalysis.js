import { useDeferredValue } from 'react';
import { useSelector } from 'react-redux';
import { hasVerdict } from '../../../domain/analysis/limits.js';
import { analysisOf } from '../../context/store/selectors/analysis.js';
import { selectReadings } from '../../context/store/selectors/readings.js';
import { ANALYSIS_PARAMS, analysisPath } from '../../engine/verdicts.js';
import { useIsLogged, useLoadedGauge } from '../Reading/useReadings.js';
import { useHistoryRevision } from '../Sync/useRevision.js';
import { useServerQuery } from '../Sync/useServerQuery.js';

/** A gauge's verdict: worked out here for typed readings, unsent ones included, and fetched for logged ones. */
export function useAnalysis(gauge) {
  const isLogged = useIsLogged(gauge.id);
  const stored = useLoadedGauge(gauge.id);
  const fetched = useServerQuery(hasVerdict(gauge) && isLogged ? analysisPath(gauge.id) : null, {
    params: ANALYSIS_PARAMS,
    refreshKey: useHistoryRevision(gauge.id),
  });
  const isLocal = hasVerdict(gauge) && !isLogged && !stored.loading && !stored.error;
  const latest = useSelector((state) => (isLocal ? selectReadings(state, gauge.id) : null));
  // The rest of the screen is drawn first, and does not wait for the fit.
  const readings = useDeferredValue(latest, null);
  if (isLogged) return { analysis: fetched.data, error: fetched.error };
  const isOwn = readings && (readings === latest || readings[0]?.gaugeId === gauge.id);
  return { analysis: isOwn ? analysisOf(gauge, readings) : undefined, error: stored.error };
}
