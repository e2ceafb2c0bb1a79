import { View } from 'react-native';
import { useFigures } from '../../hooks/Gauge/useGauges.js';
import { plural } from '../../utils/format.js';
import { Icon, Text } from '../ui/index.js';

/** A cell's text, on one line. */
export const CellText = (props) => <Text variant="caption" tone="ink" numberOfLines={1} {...props} />;

export function MovementCell({ gauge }) {
  return <CellText>{useFigures(gauge).formatChange(gauge.movement)}</CellText>;
}

function marksOf({ openAlerts, pendingCount, syncState, unsentCount }) {
  const isUnsent = syncState === 'local' || unsentCount > 0;
  return [
    openAlerts > 0 && { icon: 'notifications', tone: 'danger', label: plural(openAlerts, 'open alert') },
    pendingCount > 0 && { icon: 'hourglass-outline', tone: 'warning', label: `${pendingCount} to approve` },
    syncState === 'refused' && { icon: 'alert-circle', tone: 'danger', label: 'sync failed' },
    isUnsent && { icon: 'cloud-upload-outline', tone: 'warning', label: 'not synced' },
  ].filter(Boolean);
}

/** The name of a site or a gauge in a table, with an icon for each thing that waits on it. */
export function NameCell({ name, record }) {
  return (
    <>
      <CellText variant="label" tone="accent">
        {name}
      </CellText>
      {marksOf(record).map(({ icon, tone, label }) => (
        <View key={icon} accessible role="img" aria-label={label}>
          <Icon name={icon} tone={tone} size={15} />
        </View>
      ))}
    </>
  );
}
