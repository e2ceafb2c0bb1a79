import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAUGE_TYPES } from '../../../domain/gauges.js';
import { useUnits } from '../../hooks/useUnits.js';
import { SPACE } from '../../styles/theme.js';
import { formatAgo } from '../../utils/format.js';
import { VerdictChip } from '../Analysis/VerdictChip.js';
import { AttentionChips } from '../Site/AttentionChips.js';
import { SyncChip } from '../Sync/SyncChip.js';
import { Card, Chip, Icon, Inline, Text } from '../ui/index.js';

export const GaugeRow = memo(function GaugeRow({ gauge }) {
  const navigation = useNavigation();
  const unit = useUnits().unit(gauge.unit);
  const { latest } = gauge;
  const unsent = gauge.syncState === 'synced' && gauge.unsentCount > 0 ? { syncState: 'local' } : gauge;
  return (
    <Card onPress={() => navigation.navigate('Gauge', { gaugeId: gauge.id })} style={styles.card}>
      <View style={styles.top}>
        <View style={styles.names}>
          <Text variant="strong" tone="accent">
            {gauge.label}
          </Text>
          <Text variant="caption">
            {GAUGE_TYPES[gauge.type].name} · {gauge.model}
          </Text>
        </View>
        {latest && (
          <View style={styles.figures}>
            <Text variant="heading">{unit.format(latest.value)}</Text>
            <Text variant="caption">moved {unit.formatChange(latest.movement)}</Text>
          </View>
        )}
        <Icon name="chevron-forward" tone="placeholder" size={18} />
      </View>
      <Inline>
        <Chip
          icon={gauge.kind === 'connected' ? 'radio-outline' : 'time-outline'}
          label={latest ? formatAgo(latest.takenAt) : 'No reading yet'}
        />
        <AttentionChips record={gauge} />
        <VerdictChip gauge={gauge} />
        <SyncChip record={unsent} />
      </Inline>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACE.sm },
  top: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  names: { flex: 1 },
  figures: { alignItems: 'flex-end', maxWidth: '50%' },
});
