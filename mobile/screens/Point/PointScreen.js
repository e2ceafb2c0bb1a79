import { useMemo } from 'react';
import { gaugeFigures } from '../../../domain/figures.js';
import { AXIS_NAMES, hasAllAxes, isDerived, isStud, LAYOUTS } from '../../../domain/points.js';
import { GaugeAlerts } from '../../components/Alerts/GaugeAlerts.js';
import { VerdictChip } from '../../components/Analysis/VerdictChip.js';
import { Heading } from '../../components/Gauge/Heading.js';
import { PhotoTimelineLink } from '../../components/Photo/PhotoTimelineLink.js';
import { WhereaboutsCard } from '../../components/Plan/WhereaboutsCard.js';
import { PointGate } from '../../components/Sync/Gates.js';
import { PointMovement } from '../../components/Point/PointMovement.js';
import { ApprovalBanner } from '../../components/Sharing/ApprovalBanner.js';
import { RefusalBanner } from '../../components/Sync/RefusalBanner.js';
import { Banner, Button, Card, ListItem, Screen, Text } from '../../components/ui/index.js';
import { useUnits } from '../../hooks/Settings/useUnits.js';
import { useActor } from '../../hooks/Sharing/useActor.js';
import { useHeader } from '../../navigation/useHeader.js';

export function PointScreen({ navigation, route }) {
  return (
    <PointGate pointId={route.params.pointId}>{(point) => <Point point={point} navigation={navigation} />}</PointGate>
  );
}

function Point({ point, navigation }) {
  const { mayManage } = useActor(point.siteId);
  const { choices } = useUnits();
  const ids = useMemo(() => ({ siteId: point.siteId, pointId: point.id }), [point.siteId, point.id]);
  useHeader(point.label, 'Edit point', mayManage && 'PointForm', ids);

  const { name, axes, results } = LAYOUTS[point.layout];
  const gauges = [...new Set([...results, ...axes])].flatMap((axis) => point.gauges[axis] ?? []);
  const [first] = point.read;
  const add = point.status === 'active' && (
    <Button icon="add" title="Add reading" onPress={() => navigation.navigate('PointReading', { pointId: point.id })} />
  );
  function subtitleOf(gauge) {
    if (isDerived(gauge)) return 'Thresholds, verdict and export';
    const last = gauge.latest ? `Reads ${gaugeFigures(gauge, choices).formatMain(gauge.latest)}` : 'No reading yet';
    return isStud(gauge) ? last : `${last} · thresholds, verdict and export`;
  }
  return (
    <Screen wide footer={add}>
      <Heading record={point} instrument={point.model || name} />
      <RefusalBanner record={point} />
      {gauges.map((gauge) => (
        <GaugeAlerts key={gauge.id} gauge={gauge} />
      ))}
      {gauges.map((gauge) => gauge.pendingCount > 0 && <ApprovalBanner key={gauge.id} gauge={gauge} />)}
      {hasAllAxes(point, point.gauges) ? (
        <PointMovement point={point} />
      ) : (
        <Banner
          tone="warning"
          title="A gauge of this point is missing"
          message="Restore it, or choose another in Edit point."
        />
      )}
      {first?.latest?.comment ? (
        <Card title="Latest comment">
          <Text selectable>{first.latest.comment}</Text>
        </Card>
      ) : null}
      {first && <PhotoTimelineLink gauge={first} />}
      {first && <WhereaboutsCard of={point} />}
      {gauges.length > 0 && (
        <Card title="Its gauges">
          {gauges.map((gauge) => (
            <ListItem
              key={gauge.id}
              title={AXIS_NAMES[gauge.axis]}
              subtitle={subtitleOf(gauge)}
              right={!isStud(gauge) && <VerdictChip gauge={gauge} />}
              onPress={() => navigation.navigate('Gauge', { gaugeId: gauge.id })}
            />
          ))}
        </Card>
      )}
    </Screen>
  );
}
