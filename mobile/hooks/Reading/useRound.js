import { useMemo } from 'react';
import { useGauges } from '../Gauge/useGauges.js';
import { useZones } from '../Site/useZones.js';

const isReadByHand = (gauge) => gauge.status === 'active' && gauge.kind !== 'connected';

/**
 * A site's `gauges` in the order of a walk round it: zone by zone, then those with no zone, then the archived.
 * `stops` are those that a person reads, and `zoneOf(gauge)` is a zone's name or undefined.
 */
export function useRound(siteId) {
  const byLabel = useGauges(siteId);
  const zones = useZones(siteId);
  return useMemo(() => {
    const places = new Map(zones.map((zone, place) => [zone.id, place]));
    const placeOf = (gauge) =>
      gauge.status === 'archived' ? zones.length + 1 : (places.get(gauge.zoneId) ?? zones.length);
    const gauges = [...byLabel].sort((a, b) => placeOf(a) - placeOf(b));
    return { gauges, stops: gauges.filter(isReadByHand), zoneOf: (gauge) => zones[places.get(gauge.zoneId)]?.name };
  }, [byLabel, zones]);
}
