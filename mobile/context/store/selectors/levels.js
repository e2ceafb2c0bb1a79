import { coversGauge, shownLevel, worstLevel } from '../../../../domain/levels.js';
import { selectGauge, selectGauges } from './gauges.js';
import { createMemo } from './memo.js';
import { selectGroup, selectRecord } from './records.js';

const rememberSiteLevel = createMemo();

/** The triggers and thresholds that cover a gauge, switched on or not. */
export const selectRules = (state, gauge) => [
  ...selectGroup(state, 'trigger', 'siteId', gauge.siteId).filter((trigger) => coversGauge(trigger, gauge)),
  ...selectGroup(state, 'threshold', 'gaugeId', gauge.id),
];

/** Worked out here and not taken from the record, so that it follows readings and rules that are not synced yet. */
export function selectGaugeLevel(state, gaugeId, now) {
  const gauge = selectGauge(state, gaugeId);
  if (!gauge) return null;
  const [site, sensor] = [selectRecord(state, 'site', gauge.siteId), selectRecord(state, 'sensor', gauge.sensorId)];
  return shownLevel(gauge, { rules: selectRules(state, gauge), site, sensor, now });
}

export function selectSiteLevel(state, siteId, now) {
  const hasRules = ['trigger', 'threshold'].some((entity) => selectGroup(state, entity, 'siteId', siteId).length > 0);
  if (!hasRules) return null;
  return rememberSiteLevel(selectRecord(state, 'site', siteId), [state.records, state.queue, now], () =>
    worstLevel(selectGauges(state, siteId).map(({ id }) => selectGaugeLevel(state, id, now))),
  );
}
