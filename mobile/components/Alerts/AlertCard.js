import { formatDateTime } from '../../utils/format.js';
import { SyncChip } from '../Sync/SyncChip.js';
import { Button, Card, Chip, Inline, ListItem, Text } from '../ui/index.js';

const ICONS = {
  threshold: 'alert-circle',
  battery: 'battery-dead',
  subscription: 'calendar',
  offline: 'cloud-offline',
};

function Outcome({ alert }) {
  const acknowledged = alert.acknowledger ? `Acknowledged by ${alert.acknowledger}` : 'Acknowledged';
  return (
    <Inline>
      {alert.withdrawnAt && <Chip icon="arrow-undo" label="Withdrawn: reading corrected or deleted" />}
      {alert.acknowledgedBy && <Chip icon="checkmark" label={acknowledged} />}
      <SyncChip record={alert} />
    </Inline>
  );
}

/** An alert of `useInbox`. */
export function AlertCard({ alert, onOpen, onAcknowledge }) {
  return (
    <Card>
      <ListItem
        icon={ICONS[alert.kind]}
        tone={alert.open ? 'danger' : 'secondary'}
        title={`${alert.title}: ${alert.gaugeLabel}`}
        subtitle={[alert.siteName, formatDateTime(alert.at)].filter(Boolean).join(' · ')}
        onPress={onOpen}
      />
      <Text>{alert.description}</Text>
      {alert.open ? (
        <Button variant="secondary" icon="checkmark" title="Acknowledge" onPress={onAcknowledge} />
      ) : (
        <Outcome alert={alert} />
      )}
    </Card>
  );
}
