import { useMemo } from 'react';
import { inWalkingOrder, isReadByHand } from '../../../domain/stops.js';
import { byText } from '../../context/store/selectors/sites.js';
import { useGauges } from '../Gauge/useGauges.js';
import { usePoints } from '../Point/usePoints.js';
import { useZones } from '../Site/useSites.js';

/** The screen and params for reading a gauge or a point. */
export const readingRoute = ({ entity, id }) =>
  entity === 'point' ? ['PointReading', { pointId: id }] : ['ReadingForm', { gaugeId: id }];

/**
 * A site's `rows`, which are its points and its other gauges: zone by zone, then those with no zone, then the archived.
 * `stops` are those that a person reads, in their walking order, and `zoneOf(row)` is a zone's name or undefined.
 */
export function useRound(siteId) {
  const gauges = useGauges(siteId);
  const points = usePoints(siteId);
  const zones = useZones(siteId);
  return useMemo(() => {
    const inPoints = new Set(points.flatMap((point) => Object.values(point.gauges).map(({ id }) => id)));
    const ranks = new Map(zones.map((zone, rank) => [zone.id, rank]));
    const rankOf = (row) => (row.status === 'archived' ? zones.length + 1 : (ranks.get(row.zoneId) ?? zones.length));
    const byLabel = byText('label');
    const rows = [...gauges.filter(({ id }) => !inPoints.has(id)), ...points];
    rows.sort((a, b) => rankOf(a) - rankOf(b) || byLabel(a, b));
    const stops = inWalkingOrder(rows.filter(isReadByHand));
    return { rows, stops, zoneOf: (row) => zones[ranks.get(row.zoneId)]?.name };
  }, [gauges, points, zones]);
}
