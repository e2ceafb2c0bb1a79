import { useSession } from '../../hooks/Account/useSession.js';
import { useNames } from '../../hooks/Sharing/useNames.js';
import { formatDateTime } from '../../utils/format.js';
import { SyncChip } from '../Sync/SyncChip.js';
import { Button, Card, Chip, Inline, ListItem, Text } from '../ui/index.js';
import { LevelChip } from './LevelChip.js';

const ICONS = {
  threshold: 'alert-circle',
  battery: 'battery-dead',
  subscription: 'calendar',
  offline: 'cloud-offline',
};

const Acknowledged = ({ by }) => <Chip icon="checkmark" label={`Acknowledged by ${by}`} />;

/** Only the server knows the name of someone who has left the site. */
const ByFormerMember = ({ alert }) => <Acknowledged by={useNames(alert.siteId).nameOf(alert.acknowledgedBy)} />;

/** An alert of `useInbox`. */
export function AlertCard({ alert, onOpen, onAcknowledge, onNote }) {
  const { user } = useSession();
  const { open, level, action, note, acknowledger, acknowledgedBy, acknowledgedAt } = alert;
  return (
    <Card>
      <ListItem
        icon={ICONS[alert.kind]}
        tone={open ? alert.tone : 'secondary'}
        title={`${alert.title}: ${alert.gaugeLabel}`}
        subtitle={[alert.siteName, formatDateTime(alert.at)].filter(Boolean).join(' · ')}
        onPress={onOpen}
      />
      <Text>{alert.description}</Text>
      {action ? <Text>Action agreed: {action}</Text> : null}
      {(level || !open) && (
        <Inline>
          <LevelChip level={level} />
          {alert.withdrawnAt && <Chip icon="arrow-undo" label="Withdrawn: reading corrected or deleted" />}
          {alert.endedAt && (
            <Chip tone="success" icon="checkmark-circle" label={`Over since ${formatDateTime(alert.endedAt)}`} />
          )}
          {acknowledgedBy && (acknowledger ? <Acknowledged by={acknowledger} /> : <ByFormerMember alert={alert} />)}
          {acknowledgedAt && <Text variant="caption">{formatDateTime(acknowledgedAt)}</Text>}
          <SyncChip record={alert} />
        </Inline>
      )}
      {note ? <Text>Note: {note}</Text> : null}
      {(open || acknowledgedBy === user.id) && (
        <Inline>
          {open && <Button variant="secondary" icon="checkmark" title="Acknowledge" onPress={onAcknowledge} />}
          <Button variant="text" icon="create-outline" title={note ? 'Edit note' : 'Add a note'} onPress={onNote} />
        </Inline>
      )}
    </Card>
  );
}
