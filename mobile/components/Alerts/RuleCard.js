import { levelOfRule, LEVELS } from '../../../domain/levels.js';
import { describeRule, formatSeriesValue, judgeLatest, whyUnjudged } from '../../../domain/thresholds.js';
import { SyncChip } from '../Sync/SyncChip.js';
import { Card, Chip, Icon, Inline, Row, Text } from '../ui/index.js';

const STATES = {
  inside: { label: 'Inside the limit', tone: 'success', icon: 'checkmark' },
  near: { label: 'Near the limit', icon: 'ellipse-outline' },
};
const UNJUDGED = { label: 'Cannot be checked', icon: 'help-circle' };

/**
 * A threshold or a trigger. With a `gauge`, it says how that gauge stands against it. `audience` is that of
 * `useAudience`, and `children` are further rows.
 */
export function RuleCard({ rule, unit, gauge, audience, onPress, children }) {
  const { name, tone, icon } = LEVELS[levelOfRule(rule)];
  const { value, state } = gauge ? judgeLatest(rule, gauge) : {};
  const standing = state === 'outside' ? { label: 'Outside the limit', tone, icon } : (STATES[state] ?? UNJUDGED);
  const addresses = rule.recipients.length > 0 ? rule.recipients : audience.owners.map(({ email }) => email);
  const listedIn = (set) => addresses.filter((address) => set.has(address)).join('\n');
  const [optedOut, undeliverable] = [listedIn(audience.optedOut), listedIn(audience.undeliverable)];
  return (
    <Card
      title={describeRule(rule, unit)}
      action={onPress && <Icon name="chevron-forward" tone="placeholder" size={18} />}
      onPress={onPress}
    >
      <Inline>
        <Chip label={`${name} limit`} tone={tone} icon="flag" />
        {rule.enabled ? gauge && <Chip {...standing} /> : <Chip label="Switched off" icon="pause" />}
        <SyncChip record={rule} />
      </Inline>
      {state && <Row label="Now" value={formatSeriesValue(rule.series, value, unit)} />}
      {gauge && !state && <Text variant="caption">No value, because {whyUnjudged(rule.series, gauge)}.</Text>}
      {children}
      {rule.resetMargin > 0 && <Row label="Reset margin" value={unit.format(rule.resetMargin)} />}
      <Row label="Mail to" value={rule.recipients.join('\n') || 'The site’s owner'} />
      {optedOut ? <Row label="Opted out" tone="warning" value={optedOut} /> : null}
      {undeliverable ? <Row label="Undeliverable" tone="danger" value={undeliverable} /> : null}
      {rule.action ? <Text>Action agreed: {rule.action}</Text> : null}
    </Card>
  );
}
