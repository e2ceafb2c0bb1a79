import { useNavigation } from '@react-navigation/native';
import { LAYOUTS } from '../../../domain/points.js';
import { latestMovement } from '../../hooks/Point/usePoints.js';
import { formatAgo } from '../../utils/format.js';
import { STUD_WARNINGS } from '../../utils/readingEntry.js';
import { VerdictChip } from '../Analysis/VerdictChip.js';
import { AttentionChips } from '../Site/SiteChips.js';
import { SyncChip } from '../Sync/SyncChip.js';
import { Chip, SummaryCard, Text } from '../ui/index.js';
import { usePointFigures } from './PointFigures.js';

export function PointRow({ point }) {
  const navigation = useNavigation();
  const movement = latestMovement(point);
  const results = usePointFigures(point, movement);
  const latest = point.read.find((gauge) => gauge.latest)?.latest;
  const onePerVerdict = new Map(results.flatMap(({ gauge }) => (gauge ? [[gauge.verdict, gauge]] : [])));
  const figures = results.map(({ axis, name, moved }) => (
    <Text key={axis} variant="strong">
      <Text variant="caption">{name} </Text>
      {moved}
    </Text>
  ));
  return (
    <SummaryCard
      title={point.label}
      caption={[LAYOUTS[point.layout].name, ...results.map(({ direction }) => direction)].filter(Boolean).join(' · ')}
      figures={latest && figures}
      onPress={() => navigation.navigate('Point', { pointId: point.id })}
    >
      <Chip
        icon={point.kind === 'connected' ? 'radio-outline' : 'time-outline'}
        label={latest ? formatAgo(latest.takenAt) : 'No reading yet'}
      />
      {movement?.warning && <Chip tone="warning" icon="warning" label={STUD_WARNINGS[movement.warning].title} />}
      <AttentionChips record={point} />
      {[...onePerVerdict.values()].map((gauge) => (
        <VerdictChip key={gauge.id} gauge={gauge} />
      ))}
      <SyncChip record={point.read.find(({ unsentCount }) => unsentCount > 0) ?? point} />
    </SummaryCard>
  );
}
