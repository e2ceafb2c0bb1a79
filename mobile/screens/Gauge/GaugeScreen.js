import { useMemo } from 'react';
import { GAUGE_KINDS, GAUGE_TYPES } from '../../../domain/gauges.js';
import { isDerived } from '../../../domain/points.js';
import { CameraReadButton } from '../../components/Camera/CameraReadButton.js';
import { GaugeState } from '../../components/Gauge/GaugeState.js';
import { Heading } from '../../components/Gauge/Heading.js';
import { Missing } from '../../components/Sync/Missing.js';
import { RefusalBanner } from '../../components/Sync/RefusalBanner.js';
import { Banner, Button, Inline, Screen } from '../../components/ui/index.js';
import { readingRoute } from '../../hooks/Reading/useRound.js';
import { useActor } from '../../hooks/Sharing/useActor.js';
import { useRecord } from '../../hooks/Sync/useRecords.js';
import { useHeader } from '../../navigation/useHeader.js';

/** The frame follows the gauge's own record, which saving a reading leaves as it is. */
export function GaugeScreen({ navigation, route }) {
  const gauge = useRecord('gauge', route.params.gaugeId);
  return gauge ? <Gauge key={gauge.id} gauge={gauge} navigation={navigation} /> : <Missing noun="gauge" />;
}

function instrumentName(gauge, point) {
  if (isDerived(gauge)) return `Worked out from the studs${point ? ` of ${point.label}` : ''}`;
  // A maker's code, such as G1, needs saying what it is.
  return /^[a-z -]{5,}$/i.test(gauge.model)
    ? gauge.model
    : `${GAUGE_KINDS[gauge.kind]} ${GAUGE_TYPES[gauge.type].name.toLowerCase()} ${gauge.model}`;
}

function Gauge({ gauge, navigation }) {
  const point = useRecord('point', gauge.pointId);
  const { mayManage } = useActor(gauge.siteId);
  const ids = useMemo(() => ({ siteId: gauge.siteId, gaugeId: gauge.id }), [gauge.siteId, gauge.id]);
  useHeader(gauge.label, 'Edit gauge', mayManage && 'GaugeForm', ids);

  const archived = gauge.status === 'archived';
  const actions = !archived && !isDerived(gauge) && (
    <Inline gap="md">
      <CameraReadButton gauge={gauge} />
      <Button
        grow
        icon="add"
        title="Add reading"
        onPress={() => navigation.navigate(...readingRoute(point ?? gauge))}
      />
    </Inline>
  );
  return (
    <Screen wide footer={actions}>
      <Heading record={gauge} instrument={instrumentName(gauge, point)} />
      <RefusalBanner record={gauge} />
      {archived && <Banner tone="neutral" icon="archive" message="This gauge is archived. Its history is kept." />}
      <GaugeState gaugeId={gauge.id} />
    </Screen>
  );
}
