import { useCallback, useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { bucketOfReading } from '../../../domain/series.js';
import { toMs } from '../../../domain/time.js';
import { loadGauges } from '../../engine/details.js';
import { fetchSeries, isWithin, storedSeries } from '../../engine/loggedReadings.js';
import { counts } from '../../context/store/selectors/details.js';
import { selectGauge } from '../../context/store/selectors/gauges.js';
import { NONE } from '../../context/store/selectors/memo.js';
import { selectReadings } from '../../context/store/selectors/readings.js';
import { useOpenAccount } from '../Sync/useEngine.js';
import { useReconnections } from '../Sync/useServer.js';
import { useHistoryRevision } from '../Sync/useRevision.js';
import { useTask } from '../ui/useTask.js';

const isLogged = ({ denseCount }) => denseCount > 0;

/** The gauges' ids as one text, which stays the same from one render to the next. */
const keyOf = (gauges) => gauges.map(({ id }) => id).join();

function bucketsOf(gauge, readings, fetched, range) {
  const isMissing = (reading) => !isLogged(gauge) || reading.isNew || toMs(reading.takenAt) > toMs(fetched?.until);
  const own = readings.filter((reading) => counts(reading) && isMissing(reading) && isWithin(reading.takenAt, range));
  const all = [...(fetched?.buckets ?? []), ...own.reverse().map((reading) => bucketOfReading(gauge, reading))];
  return fetched ? all.sort((a, b) => toMs(a.at) - toMs(b.at)) : all;
}

/** What the server has of these logged gauges, by id. Their stored copies show meanwhile, and when there is no connection. */
function useFetchedSeries(gauges, { from, to, points }) {
  const account = useOpenAccount();
  const key = keyOf(gauges);
  const load = useCallback(
    async (show) => {
      const byId = async (work) =>
        Object.fromEntries(await Promise.all(key.split(',').map(async (id) => [id, await work(id)])));
      const stored = await byId(async (id) => ({ buckets: await storedSeries(account, id, { from, to }) }));
      if (Object.values(stored).some(({ buckets }) => buckets)) show(stored);
      return byId(async (id) => {
        const { keep, ...fetched } = await fetchSeries(account, id, { from, to, points });
        // A coarse series does not take the place of a stored one.
        if (!points || !stored[id].buckets) keep().catch(account.report);
        return fetched;
      });
    },
    [account, key, from, to, points],
  );
  return useTask(key ? load : null, `${useHistoryRevision(...key.split(','))}:${useReconnections()}`);
}

/**
 * `each` of these gauges as `{gauge, buckets}`: a typed gauge's from the phone, and a logged one's from the server plus
 * the readings since.
 */
export function useSeriesOfEach(gaugeIds, { from, to, points } = {}) {
  const account = useOpenAccount();
  const gauges = useSelector((state) => gaugeIds.flatMap((id) => selectGauge(state, id) ?? []), shallowEqual);
  const readings = useSelector((state) => gauges.map(({ id }) => selectReadings(state, id)), shallowEqual);
  const unread = useSelector(({ records }) => keyOf(gauges.filter(({ id }) => !records.details[id])));
  const read = useCallback(() => loadGauges(account, unread.split(',')), [account, unread]);
  const local = useTask(unread ? read : null);
  const { data, error, running } = useFetchedSeries(gauges.filter(isLogged), { from, to, points });

  const each = useMemo(
    () =>
      gauges.map((gauge, index) => ({
        gauge,
        buckets: bucketsOf(gauge, readings[index], data?.[gauge.id], { from, to }),
      })),
    [gauges, readings, data, from, to],
  );
  return { each, loading: (Boolean(unread) && !local.error) || (running && !data), error: local.error ?? error };
}

/** The `buckets` of one gauge. */
export function useSeries(gaugeId, range) {
  const { each, ...state } = useSeriesOfEach([gaugeId], range);
  return { ...state, buckets: each[0]?.buckets ?? NONE };
}
