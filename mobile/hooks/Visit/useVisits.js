import isEqual from 'fast-deep-equal';
import { useCallback, useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { groupBy } from '../../../domain/collections.js';
import { gaugesAt, inWalkingOrder, isReadByHand } from '../../../domain/stops.js';
import { toMs } from '../../../domain/time.js';
import { isUnderWay, whySkipped } from '../../../domain/visits.js';
import { withDerived } from '../../context/store/selectors/gauges.js';
import { selectChanges, selectVisitReadings, selectVisits } from '../../context/store/selectors/visits.js';
import { fetchLastPhotos } from '../../engine/sitePictures.js';
import { useRound } from '../Reading/useRound.js';
import { useActor } from '../Sharing/useActor.js';
import { useNames } from '../Sharing/useNames.js';
import { useClock } from '../Sync/useClock.js';
import { useOpenAccount } from '../Sync/useEngine.js';
import { useReconnections } from '../Sync/useServer.js';
import { useNow } from '../ui/useNow.js';
import { useTask } from '../ui/useTask.js';
import { loadSiteGauges } from './useVisitActions.js';

const CHANGES_SHOWN = 5;

export const useVisits = (siteId) => useSelector((state) => selectVisits(state, siteId));

/** The user's unfinished `part` on a site, with its `visit`; or neither. */
export function useOwnVisit(siteId) {
  const { userId } = useActor(siteId);
  const isOwn = ({ authorId, endedAt }) => authorId === userId && !endedAt;
  const visit = useVisits(siteId).find(({ parts }) => parts.some(isOwn));
  return { visit, part: visit?.parts.find(isOwn) };
}

/** Gives a test of whether a part is under way, which keeps up with the time. */
export function useIsUnderWay() {
  const clock = useClock();
  useNow();
  return (part) => isUnderWay(part, clock.now());
}

/** Gives a function that names people by their ids, and the user as "you". */
export function useWho(siteId) {
  const { userId } = useActor(siteId);
  const { nameOf } = useNames(siteId);
  return (ids) => (ids.length > 0 ? ids : [null]).map((id) => (id === userId ? 'you' : nameOf(id))).join(' and ');
}

function stopOn(visit, row, readingOf) {
  const gauges = gaugesAt(row);
  const entries = gauges.filter(readingOf).map((gauge) => ({ gauge, reading: withDerived(gauge, readingOf(gauge)) }));
  const isRead = entries.length > 0 && gauges.every((gauge) => readingOf(gauge) || gauge.status !== 'active');
  const reason = gauges.map(({ id }) => whySkipped(visit, id)).find(Boolean);
  return { ...row, entries, reason, state: isRead ? 'read' : reason ? 'skipped' : 'due' };
}

/** A gauge that was fitted after a visit was not missed on it. */
const wasThere = ({ endedAt }, { createdAt, firstTakenAt }) =>
  !endedAt || [createdAt, firstTakenAt].some((time) => time && toMs(time) <= toMs(endedAt));

/** A visit's `stops` in walking order. Until the site's readings are `loaded`, only each gauge's latest is counted. */
export function useVisitStops(visit) {
  const account = useOpenAccount();
  const { siteId } = visit;
  const { rows, zoneOf } = useRound(siteId);
  const gauges = useMemo(() => rows.flatMap(gaugesAt), [rows]);
  const load = useCallback(() => loadSiteGauges(account, siteId), [account, siteId]);
  const { data, error } = useTask(load, gauges.length);
  const readings = useSelector(
    (state) => gauges.map(({ id }) => selectVisitReadings(state, visit, id)[0]),
    shallowEqual,
  );
  const stops = useMemo(() => {
    const byGauge = new Map(gauges.map((gauge, index) => [gauge, readings[index]]));
    return inWalkingOrder(rows)
      .map((row) => ({ ...stopOn(visit, row, (gauge) => byGauge.get(gauge)), zone: zoneOf(row) }))
      .filter((stop) => stop.state !== 'due' || (isReadByHand(stop) && wasThere(visit, gaugesAt(stop)[0])));
  }, [visit, rows, zoneOf, gauges, readings]);
  return { stops, loaded: Boolean(data), error };
}

/** While there is a signal, as at the front door, brings the photos that the stops will show in the cellar. */
export function useLastPhotosAhead(siteId) {
  const account = useOpenAccount();
  const fetchAll = useCallback(
    async () => fetchLastPhotos(account, await loadSiteGauges(account, siteId)),
    [account, siteId],
  );
  useTask(fetchAll, useReconnections());
}

/** The largest changes that a visit found, a few in each unit, as `{stopId, gauge, change, since}`. */
export function useLargestChanges(visit, stops) {
  return useSelector((state) => {
    const changes = stops
      .flatMap((stop) => selectChanges(state, visit, stop).map((found) => ({ ...found, stopId: stop.id })))
      .filter(({ change }) => change !== 0)
      .sort((a, b) => (b.gauge.unit === 'mm') - (a.gauge.unit === 'mm') || Math.abs(b.change) - Math.abs(a.change));
    return [...groupBy(changes, ({ gauge }) => gauge.unit).values()].flatMap((same) => same.slice(0, CHANGES_SHOWN));
  }, isEqual);
}
