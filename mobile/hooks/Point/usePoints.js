import { useMemo } from 'react';
import { groupBy } from '../../../domain/collections.js';
import { gaugesOfPoint, hasAllAxes, LAYOUTS, movementOfSet, readingSets, SET_SPAN } from '../../../domain/points.js';
import { toMs } from '../../../domain/time.js';
import { useSeries } from '../Chart/useSeries.js';
import { useGauges } from '../Gauge/useGauges.js';
import { useRecord, useRecords } from '../Sync/useRecords.js';

/**
 * A point as screens use it, with `gauges` by axis and as `read` those of them that are read, in order. It stands in
 * lists as a gauge does, so it has its first gauge's zone, model, kind and place in the walk.
 */
function withGauges(point, members) {
  const gauges = gaugesOfPoint(point, members);
  const read = LAYOUTS[point.layout].axes.flatMap((axis) => gauges[axis] ?? []);
  const total = (name) => Object.values(gauges).reduce((sum, gauge) => sum + gauge[name], 0);
  const { zoneId = null, model = '', kind, unit = 'mm', indoor, order } = read[0] ?? {};
  const status = read.some((gauge) => gauge.status === 'active') ? 'active' : 'archived';
  return {
    ...point,
    gauges,
    read,
    zoneId,
    model,
    kind,
    unit,
    indoor,
    order,
    status,
    openAlerts: total('openAlerts'),
    pendingCount: total('pendingCount'),
  };
}

export function usePoints(siteId) {
  const points = useRecords('point', { siteId });
  const gauges = useGauges(siteId);
  return useMemo(() => {
    const members = groupBy(gauges, ({ pointId }) => pointId);
    return points.map((point) => withGauges(point, members.get(point.id) ?? []));
  }, [points, gauges]);
}

export const usePoint = (pointId) => usePoints(useRecord('point', pointId)?.siteId).find(({ id }) => id === pointId);

/** A point's movement at its last visit, from its gauges' own records; or null if the axes were last read apart. */
export function latestMovement(point) {
  if (!hasAllAxes(point, point.gauges)) return null;
  const latest = Object.fromEntries(point.read.map((gauge) => [gauge.axis, gauge.latest ? [gauge.latest] : []]));
  const [set] = readingSets(LAYOUTS[point.layout].axes, latest);
  return set ? movementOfSet(point, point.gauges, set) : null;
}

/** The movements of a point that has all its axes, oldest first, worked out on the phone from its gauges' charts. */
export function usePointMovements(point) {
  const { axes } = LAYOUTS[point.layout];
  const [a, b, c] = [useSeries(point.read[0].id), useSeries(point.read[1].id), useSeries(point.read[2]?.id)];
  const movements = useMemo(() => {
    const series = [a.buckets, b.buckets, c.buckets];
    const readings = Object.fromEntries(
      axes.map((axis, index) => [axis, series[index].map(({ at, mean }) => ({ takenAt: at, value: mean }))]),
    );
    // Where a bucket stands for many readings, the axes' buckets can be half their width apart.
    const isBucketed = a.buckets.some(({ count }) => count > 1);
    const width = isBucketed ? (toMs(a.buckets.at(-1).at) - toMs(a.buckets[0].at)) / a.buckets.length : 0;
    return readingSets(axes, readings, Math.max(SET_SPAN, width / 2)).map((set) =>
      movementOfSet(point, point.gauges, set),
    );
  }, [point, axes, a.buckets, b.buckets, c.buckets]);
  return { movements, loading: a.loading || b.loading || c.loading, error: a.error ?? b.error ?? c.error };
}
