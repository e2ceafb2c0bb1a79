import { describeRule, formatSeriesValue, judgeLatest, whyUnjudged } from '../../../domain/thresholds.js';
import { useUnits } from '../../hooks/Settings/useUnits.js';
import { SyncChip } from '../Sync/SyncChip.js';
import { Card, Chip, Icon, Inline, Row, Text } from '../ui/index.js';

const STATES = {
  inside: { label: 'Inside the limit', tone: 'success', icon: 'checkmark' },
  near: { label: 'Near the limit', tone: 'warning', icon: 'warning' },
  outside: { label: 'Outside the limit', tone: 'danger', icon: 'alert-circle' },
};
const UNJUDGED = { label: 'Cannot be checked', tone: 'warning', icon: 'help-circle' };
const OFF = { label: 'Switched off', icon: 'pause' };

/** `audience` is that of `useAudience`. Only the owner gets an `onPress`. */
export function ThresholdCard({ rule, gauge, audience, onPress }) {
  const unit = useUnits().unit(gauge.unit);
  const { value, state } = judgeLatest(rule, gauge);
  const addresses = rule.recipients.length > 0 ? rule.recipients : audience.owners.map(({ email }) => email);
  const optedOut = addresses.filter((address) => audience.optedOut.has(address));
  return (
    <Card
      title={describeRule(rule, unit)}
      action={onPress && <Icon name="chevron-forward" tone="placeholder" size={18} />}
      onPress={onPress}
    >
      <Inline>
        <Chip {...(rule.enabled ? (STATES[state] ?? UNJUDGED) : OFF)} />
        <SyncChip record={rule} />
      </Inline>
      {state ? (
        <Row label="Now" value={formatSeriesValue(rule.series, value, unit)} />
      ) : (
        <Text variant="caption">No value, because {whyUnjudged(rule.series, gauge)}.</Text>
      )}
      {rule.resetMargin > 0 && <Row label="Reset margin" value={unit.format(rule.resetMargin)} />}
      <Row label="Mail to" value={rule.recipients.join('\n') || 'The site’s owner'} />
      {optedOut.length > 0 && <Row label="Opted out" tone="warning" value={optedOut.join('\n')} />}
    </Card>
  );
}
