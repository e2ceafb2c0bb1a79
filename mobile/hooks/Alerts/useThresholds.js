import { useRecords } from '../Sync/useRecords.js';

const createdAt = (rule) => (rule.createdAt ? Date.parse(rule.createdAt) : Number.MAX_SAFE_INTEGER);

/** A gauge's rules, oldest first. */
export function useThresholds(gaugeId) {
  return [...useRecords('threshold', { gaugeId })].sort((a, b) => createdAt(a) - createdAt(b));
}

/** Who a site's alerts can be mailed to: its `members`, its `owners`, and the addresses that have `optedOut`. */
export function useAudience(siteId) {
  const members = useRecords('member', { siteId }).filter(({ email }) => email);
  const optedOut = new Set(useRecords('threshold', { siteId }).flatMap((rule) => rule.optedOut ?? []));
  return { members, owners: members.filter(({ role }) => role === 'owner'), optedOut };
}
