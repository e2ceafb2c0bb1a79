import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo } from 'react';
import { isDerived } from '../../../domain/points.js';
import { byText } from '../../context/store/selectors/sites.js';
import { buzzSaved } from '../../utils/haptics.js';
import { useGauges } from '../Gauge/useGauges.js';
import { useToast } from '../Modal/useFeedback.js';
import { usePoints } from '../Point/usePoints.js';
import { useZones } from '../Site/useZones.js';

const isReadByHand = (row) => row.status === 'active' && row.kind !== 'connected' && !isDerived(row);

/** The screen and params for reading a gauge or a point. */
export const readingRoute = ({ entity, id }) =>
  entity === 'point' ? ['PointReading', { pointId: id }] : ['ReadingForm', { gaugeId: id }];

/**
 * A site's `rows`, which are its points and its other gauges, in the order of a walk round it: zone by zone, then those
 * with no zone, then the archived. `stops` are those that a person reads, and `zoneOf(row)` is a zone's name or undefined.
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
    return { rows, stops: rows.filter(isReadByHand), zoneOf: (row) => zones[ranks.get(row.zoneId)]?.name };
  }, [gauges, points, zones]);
}

/** Where a gauge or a point comes in its site's round. `leave(intent, message)` goes on or back once it has been read. */
export function useStop(row) {
  const navigation = useNavigation();
  const route = useRoute();
  const toast = useToast();
  const { stops, zoneOf } = useRound(row.siteId);
  const index = stops.findIndex(({ id }) => id === row.id);
  const next = index >= 0 && stops[index + 1];
  const count = index >= 0 && stops.length > 1 && `gauge ${index + 1} of ${stops.length}`;

  function goOn() {
    const [screen, params] = readingRoute(next);
    if (screen === route.name) navigation.setParams(params);
    else navigation.replace(screen, params);
  }
  return {
    label: row.label,
    caption: [zoneOf(row), count, next && `next: ${next.label}`].filter(Boolean).join(' · '),
    next,
    leave(intent, message) {
      if (intent === 'next') goOn();
      else if (navigation.isFocused()) navigation.goBack();
      buzzSaved();
      toast(message);
    },
  };
}
