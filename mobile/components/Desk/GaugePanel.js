import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { isStud } from '../../../domain/points.js';
import { useFigures, useGauge } from '../../hooks/Gauge/useGauges.js';
import { readingRoute } from '../../hooks/Reading/useRound.js';
import { useRecord } from '../../hooks/Sync/useRecords.js';
import { formatAgo } from '../../utils/format.js';
import { VerdictCard } from '../Analysis/VerdictCard.js';
import { GaugeChart } from '../Chart/GaugeChart.js';
import { Button, Card, EmptyState, Inline, Text } from '../ui/index.js';

/** The gauge that is chosen beside a site's table: its chart and verdict, and the way to the rest. */
export const GaugePanel = memo(function GaugePanel({ gaugeId }) {
  const gauge = useGauge(gaugeId);
  if (!gauge) return null;
  return (
    <>
      <PanelHeading gauge={gauge} />
      {gauge.latest ? (
        <GaugeChart gauge={gauge} />
      ) : (
        <Card>
          <EmptyState title="No readings yet" message="Its chart and verdict appear here." />
        </Card>
      )}
      {!isStud(gauge) && <VerdictCard gauge={gauge} />}
    </>
  );
});

function PanelHeading({ gauge }) {
  const navigation = useNavigation();
  const { formatMain, formatChange } = useFigures(gauge);
  const [point, zone] = [useRecord('point', gauge.pointId), useRecord('zone', gauge.zoneId)];
  const { latest, movement } = gauge;
  const facts = [
    zone?.name,
    latest && `${formatMain(latest)}, ${formatAgo(latest.takenAt)}`,
    movement !== null && `moved ${formatChange(movement)}`,
  ];
  const open = () => navigation.navigate('Gauge', { gaugeId: gauge.id });
  const read = () => navigation.navigate(...readingRoute(point ?? gauge));
  return (
    <View>
      <Inline>
        <Text variant="heading" role="heading" aria-level={2} style={styles.title}>
          {gauge.label}
        </Text>
        {gauge.status === 'active' && <Button variant="text" icon="add" title="Add reading" onPress={read} />}
        <Button variant="text" icon="open-outline" title="Open" label={`Open ${gauge.label}`} onPress={open} />
      </Inline>
      <Text variant="caption">{facts.filter(Boolean).join(' · ')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ title: { flexGrow: 1, flexShrink: 1, flexBasis: 150 } });
