import { coversGauge, shownLevel, worstLevel } from '../../../../domain/levels.js';
import { gaugesOfPoint, hasAllAxes, isDerived, LAYOUTS, readingSets } from '../../../../domain/points.js';
import { withResults } from '../../../../domain/stops.js';
import { selectGauge, selectGauges } from './gauges.js';
import { createMemo } from './memo.js';
import { selectGroup, selectRecord } from './records.js';

const rememberSiteLevel = createMemo();

/** The triggers and thresholds that cover a gauge, switched on or not. */
export const selectRules = (state, gauge) => [
  ...selectGroup(state, 'trigger', 'siteId', gauge.siteId).filter((trigger) => coversGauge(trigger, gauge)),
  ...selectGroup(state, 'threshold', 'gaugeId', gauge.id),
];

/**
 * An opening or a shear, with the reading that the server will work out from its studs' unsent ones. Where those do not
 * make one, it has none, and so cannot look green. Nor is its rate known until then.
 */
function withUnsentStuds(state, gauge) {
  const point = selectRecord(state, 'point', gauge.pointId);
  if (!point) return gauge;
  const members = selectGroup(state, 'gauge', 'pointId', point.id).map(({ id }) => selectGauge(state, id));
  const gauges = gaugesOfPoint(point, members);
  const { axes } = LAYOUTS[point.layout];
  if (!hasAllAxes(point, gauges) || !axes.some((axis) => gauges[axis].latest?.syncState === 'local')) return gauge;

  const [set] = readingSets(axes, Object.fromEntries(axes.map((axis) => [axis, [gauges[axis].latest ?? []].flat()])));
  const studs = set ? axes.map((axis) => ({ gauge: gauges[axis], reading: set[axis] })) : [];
  const result = withResults({ ...point, gauges }, studs).find((entry) => entry.gauge.id === gauge.id);
  return { ...(result?.gauge ?? gauge), latest: result?.reading ?? null, rate: null };
}

/** Worked out here and not taken from the record, so that it follows readings and rules that are not synced yet. */
export function selectGaugeLevel(state, gaugeId, now) {
  const gauge = selectGauge(state, gaugeId);
  if (!gauge) return null;
  const [site, sensor] = [selectRecord(state, 'site', gauge.siteId), selectRecord(state, 'sensor', gauge.sensorId)];
  const judged = isDerived(gauge) ? withUnsentStuds(state, gauge) : gauge;
  return shownLevel(judged, { rules: selectRules(state, gauge), site, sensor, now });
}

export const selectPointLevel = (state, pointId, now) =>
  worstLevel(selectGroup(state, 'gauge', 'pointId', pointId).map(({ id }) => selectGaugeLevel(state, id, now)));

export function selectSiteLevel(state, siteId, now) {
  const own = (entity) => selectGroup(state, entity, 'siteId', siteId);
  const rules = [...own('trigger'), ...own('threshold')];
  if (rules.length === 0) return null;
  const gauges = selectGauges(state, siteId);
  const inputs = [now, ...rules, ...gauges, ...own('sensor')];
  return rememberSiteLevel(selectRecord(state, 'site', siteId), inputs, () =>
    worstLevel(gauges.map(({ id }) => selectGaugeLevel(state, id, now))),
  );
}
