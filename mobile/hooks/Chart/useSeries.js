import { useCallback, useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { bucketOfReading } from '../../../domain/series.js';
import { toMs } from '../../../domain/time.js';
import { fetchSeries, isWithin, storedSeries } from '../../engine/loggedReadings.js';
import { counts } from '../../context/store/selectors/details.js';
import { selectReadings } from '../../context/store/selectors/readings.js';
import { useOpenAccount } from '../Sync/useEngine.js';
import { useGauge } from '../Gauge/useGauges.js';
import { useReconnections } from '../Sync/useOnline.js';
import { useIsLogged, useLoadedGauge } from '../Reading/useReadings.js';
import { useHistoryRevision } from '../Sync/useRevision.js';
import { useTask } from '../ui/useTask.js';

/** A chart's buckets: a typed gauge's from the phone, and a logged one's from the server plus the readings since. */
export function useSeries(gaugeId, { from, to, points } = {}) {
  const account = useOpenAccount();
  const gauge = useGauge(gaugeId);
  const isLogged = useIsLogged(gaugeId);
  const local = useLoadedGauge(gaugeId);
  const readings = useSelector((state) => selectReadings(state, gaugeId), shallowEqual);

  const load = useCallback(
    async (show) => {
      const stored = await storedSeries(account, gaugeId, { from, to });
      if (stored) show({ buckets: stored });
      const { keep, ...fetched } = await fetchSeries(account, gaugeId, { from, to, points });
      keep().catch(account.report);
      return fetched;
    },
    [account, gaugeId, from, to, points],
  );
  const again = `${useHistoryRevision(gaugeId)}:${useReconnections()}`;
  const { data, error, running } = useTask(isLogged ? load : null, again);

  const buckets = useMemo(() => {
    const isMissing = (reading) => !isLogged || reading.isNew || toMs(reading.takenAt) > toMs(data?.until);
    const own = readings.filter((reading) => counts(reading) && isMissing(reading));
    const inRange = own.filter(({ takenAt }) => isWithin(takenAt, { from, to }));
    const all = [...(data?.buckets ?? []), ...inRange.reverse().map((reading) => bucketOfReading(gauge, reading))];
    return data ? all.sort((a, b) => toMs(a.at) - toMs(b.at)) : all;
  }, [readings, isLogged, data, gauge, from, to]);

  return {
    buckets,
    loading: local.loading || (running && !data),
    error: local.error ?? error,
  };
}
