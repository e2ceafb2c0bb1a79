import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import {
  selectGaugeLevel,
  selectPointLevel,
  selectRules,
  selectSiteLevel,
} from '../../context/store/selectors/levels.js';
import { useRecords } from '../Sync/useRecords.js';
import { useNow } from '../ui/useNow.js';

const createdAt = (rule) => Date.parse(rule.createdAt);
const oldestFirst = (rules) => [...rules].sort((a, b) => createdAt(a) - createdAt(b));

/** The triggers and thresholds that cover a gauge, switched on or not, oldest first. */
export const useRules = (gauge) => useSelector((state) => oldestFirst(selectRules(state, gauge)), shallowEqual);

export const useTriggers = (siteId) => oldestFirst(useRecords('trigger', { siteId }));

const LEVEL_SELECTORS = { site: selectSiteLevel, point: selectPointLevel, gauge: selectGaugeLevel };

/** These gauges, points or sites, each with the `level` to show now: a key of `LEVELS`, or null. */
export function useWithLevels(records) {
  const now = useNow();
  const levelIn = (state, { entity, id }) => LEVEL_SELECTORS[entity](state, id, now);
  const levels = useSelector((state) => records.map((one) => levelIn(state, one)), shallowEqual);
  return useMemo(() => records.map((one, index) => ({ ...one, level: levels[index] })), [records, levels]);
}

/** Who a site's alerts can be mailed to: its `members` and `owners`, and the addresses `optedOut` or `undeliverable`. */
export function useAudience(siteId) {
  const members = useRecords('member', { siteId }).filter(({ email }) => email);
  const rules = [...useRecords('threshold', { siteId }), ...useRecords('trigger', { siteId })];
  const refusedMembers = members.flatMap(({ email, undeliverable }) => (undeliverable ? email : []));
  return {
    members,
    owners: members.filter(({ role }) => role === 'owner'),
    optedOut: new Set(rules.flatMap((rule) => rule.optedOut ?? [])),
    undeliverable: new Set([...refusedMembers, ...rules.flatMap((rule) => rule.undeliverable ?? [])]),
  };
}
