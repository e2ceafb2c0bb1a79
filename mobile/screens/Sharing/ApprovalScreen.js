import { useMemo } from 'react';
import { GaugeGate } from '../../components/Sync/Gates.js';
import { PhotoStrip } from '../../components/Photo/PhotoStrip.js';
import { ApprovalButtons } from '../../components/Sharing/ApprovalButtons.js';
import { Card, EmptyState, List, Loading, Row, Screen, Text } from '../../components/ui/index.js';
import { useNames } from '../../hooks/Sharing/useNames.js';
import { useReadings } from '../../hooks/Reading/useReadings.js';
import { useUnits } from '../../hooks/Settings/useUnits.js';
import { formatDateTime } from '../../utils/format.js';

export function ApprovalScreen({ navigation, route }) {
  return (
    <GaugeGate gaugeId={route.params.gaugeId}>{(gauge) => <Queue gauge={gauge} navigation={navigation} />}</GaugeGate>
  );
}

function Queue({ gauge, navigation }) {
  const { readings, loading } = useReadings(gauge.id);
  const pending = useMemo(() => readings.filter(({ approval }) => approval === 'pending').reverse(), [readings]);
  const { authorOf } = useNames(gauge.siteId);
  const measure = useUnits().unit(gauge.unit);

  const renderReading = (reading) => (
    <Card key={reading.id} title={authorOf(reading)}>
      <Text variant="figure">{measure.format(reading.value)}</Text>
      <Row label="Sent" value={formatDateTime(reading.takenAt)} />
      {gauge.latest && <Row label="Latest approved" value={measure.format(gauge.latest.value)} />}
      {reading.comment ? <Text selectable>{reading.comment}</Text> : null}
      <PhotoStrip photos={reading.photos} />
      <ApprovalButtons gauge={gauge} reading={reading} />
    </Card>
  );
  const done = (
    <EmptyState
      icon="checkmark-circle-outline"
      title="Nothing to approve"
      message="Readings sent through a guest link wait here until they are approved."
      action={{ title: 'Back to the gauge', onPress: () => navigation.popTo('Gauge', { gaugeId: gauge.id }) }}
    />
  );
  return (
    <Screen scroll={false}>
      <List
        items={pending}
        renderItem={renderReading}
        header={<Text variant="caption">{gauge.label}</Text>}
        empty={loading ? <Loading message="Loading the readings" /> : done}
      />
    </Screen>
  );
}
