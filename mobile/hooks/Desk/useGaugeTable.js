import { useMemo } from 'react';
import { LAYOUTS } from '../../../domain/points.js';
import { useWithLevels } from '../Alerts/useRules.js';
import { useRound } from '../Reading/useRound.js';

/** A point is shown by what it charts and judges, as three studs are by their opening and shear. */
function gaugesOf(row) {
  if (row.entity !== 'point') return [row];
  const results = LAYOUTS[row.layout].results.flatMap((axis) => row.gauges[axis] ?? []);
  return results.length > 0 ? results : row.read;
}

/** A site's `gauges` zone by zone, each with its `level` and `zoneName`, and whether any is read by hand. */
export function useGaugeTable(siteId) {
  const { rows, stops, zoneOf } = useRound(siteId);
  const gauges = useMemo(
    () => rows.flatMap((row) => gaugesOf(row).map((gauge) => ({ ...gauge, zoneName: zoneOf(row) }))),
    [rows, zoneOf],
  );
  return { gauges: useWithLevels(gauges), hasStops: stops.length > 0 };
}
