import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { GAUGE_TYPES } from '../../../domain/gauges.js';
import { formatAgo } from '../../utils/format.js';
import { VerdictChip } from '../Analysis/VerdictChip.js';
import { ReadingFigures } from '../Reading/ReadingFigures.js';
import { AttentionChips } from '../Site/SiteChips.js';
import { SyncChip } from '../Sync/SyncChip.js';
import { Chip, SummaryCard } from '../ui/index.js';

export const GaugeRow = memo(function GaugeRow({ gauge }) {
  const navigation = useNavigation();
  const { latest } = gauge;
  return (
    <SummaryCard
      title={gauge.label}
      caption={`${GAUGE_TYPES[gauge.type].name} · ${gauge.model}`}
      figures={latest && <ReadingFigures gauge={gauge} reading={latest} change={gauge.lastChange?.change} />}
      onPress={() => navigation.navigate('Gauge', { gaugeId: gauge.id })}
    >
      <Chip
        icon={gauge.kind === 'connected' ? 'radio-outline' : 'time-outline'}
        label={latest ? formatAgo(latest.takenAt) : 'No reading yet'}
      />
      <AttentionChips record={gauge} />
      <VerdictChip gauge={gauge} />
      <SyncChip record={gauge} />
    </SummaryCard>
  );
});
