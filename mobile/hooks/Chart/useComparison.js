import { useMemo, useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { MOST_COMPARED, comparisonChart, hasMovement } from '../../../domain/chart/charts.js';
import { isStud } from '../../../domain/points.js';
import { selectRules } from '../../context/store/selectors/levels.js';
import { useGauges } from '../Gauge/useGauges.js';
import { usePreference } from '../Settings/usePreference.js';
import { useUnits } from '../Settings/useUnits.js';
import { useZones } from '../Site/useSites.js';
import { useOpenAccount } from '../Sync/useEngine.js';
import { useChartPeriod } from './useChartSettings.js';
import { useSeriesOfEach } from './useSeries.js';

export const ALL = 'all';
export const CHOSEN = 'chosen';

/** `group` is ALL, a zone's id, or CHOSEN for those in `gaugeIds`. */
const DEFAULT_CHOICE = { group: ALL, gaugeIds: [], withTemperature: false, range: 'all' };

/** Buckets for the whole chart, so that thirty sensors still load on a weak link. */
const POINTS_IN_ALL = 1500;
const FEW = 5;

const distanceMoved = ({ latest }) => Math.abs(latest?.movement ?? 0);
const sameLists = (a, b) => a.length === b.length && a.every((list, index) => shallowEqual(list, b[index]));

/** Which of a site's gauges to compare. It starts from `zoneId` if given, and else as it was left on this device. */
export function useComparedGauges(siteId, zoneId) {
  const { report } = useOpenAccount();
  const [stored, store] = usePreference(`compare:${siteId}`, DEFAULT_CHOICE);
  const [choice, setChoice] = useState({ ...stored, ...(zoneId && { group: zoneId }) });
  const candidates = useGauges(siteId).filter((gauge) => hasMovement(gauge) && !isStud(gauge));
  const active = candidates.filter(({ status }) => status === 'active');
  const usual = active.length > 0 ? active : candidates;
  const zones = useZones(siteId).filter(({ id }) => usual.some((gauge) => gauge.zoneId === id));

  const group = choice.group === CHOSEN || zones.some(({ id }) => id === choice.group) ? choice.group : ALL;
  const wanted =
    group === CHOSEN
      ? candidates.filter(({ id }) => choice.gaugeIds.includes(id))
      : usual.filter((gauge) => group === ALL || gauge.zoneId === group);
  // Among many, those that have moved most get the boldest lines, and are never the ones left out.
  if (wanted.length > FEW) wanted.sort((a, b) => distanceMoved(b) - distanceMoved(a));
  function choose(changes) {
    setChoice({ ...choice, ...changes });
    store({ ...choice, ...changes }).catch(report);
  }
  return {
    choice: { ...choice, group },
    choose,
    candidates,
    zones,
    gaugeIds: wanted.slice(0, MOST_COMPARED).map(({ id }) => id),
    leftOut: Math.max(0, wanted.length - MOST_COMPARED),
  };
}

export function useComparisonChart(gaugeIds, { range, withTemperature }) {
  const { unit } = useUnits();
  const { period, zoom, setZoom } = useChartPeriod({ range });
  const points = gaugeIds.length > FEW ? Math.round(POINTS_IN_ALL / gaugeIds.length) : undefined;
  const { each, loading, error } = useSeriesOfEach(gaugeIds, { ...period, points });
  const rules = useSelector((state) => each.map(({ gauge }) => selectRules(state, gauge)), sameLists);
  const chart = useMemo(() => {
    const compared = each.map((one, index) => ({ ...one, rules: rules[index] }));
    return comparisonChart(compared, { unit, withTemperature, period });
  }, [each, rules, unit, withTemperature, period]);
  return { chart, loading, error, zoom, setZoom };
}
