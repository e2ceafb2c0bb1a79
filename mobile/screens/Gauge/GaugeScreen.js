import { useMemo } from 'react';
import { GAUGE_KINDS, GAUGE_TYPES } from '../../../domain/gauges.js';
import { CameraReadButton } from '../../components/Camera/CameraReadButton.js';
import { GaugeState } from '../../components/Gauge/GaugeState.js';
import { Missing } from '../../components/Sync/Missing.js';
import { RefusalBanner } from '../../components/Sync/RefusalBanner.js';
import { Banner, Button, Inline, Screen, Text } from '../../components/ui/index.js';
import { useActor } from '../../hooks/Sharing/useActor.js';
import { useRecord } from '../../hooks/Sync/useRecords.js';
import { useHeader } from '../../navigation/useHeader.js';

/** The frame follows the gauge's own record, which saving a reading leaves as it is. */
export function GaugeScreen({ navigation, route }) {
  const gauge = useRecord('gauge', route.params.gaugeId);
  return gauge ? <Gauge key={gauge.id} gauge={gauge} navigation={navigation} /> : <Missing noun="gauge" />;
}

function Gauge({ gauge, navigation }) {
  const site = useRecord('site', gauge.siteId);
  const zone = useRecord('zone', gauge.zoneId);
  const { mayManage } = useActor(gauge.siteId);
  const ids = useMemo(() => ({ siteId: gauge.siteId, gaugeId: gauge.id }), [gauge.siteId, gauge.id]);
  useHeader(gauge.label, 'Edit gauge', mayManage && 'GaugeForm', ids);

  const archived = gauge.status === 'archived';
  const instrument = `${GAUGE_KINDS[gauge.kind]} ${GAUGE_TYPES[gauge.type].name.toLowerCase()} ${gauge.model}`;
  const actions = !archived && (
    <Inline gap="md">
      <CameraReadButton gauge={gauge} />
      <Button
        grow
        icon="add"
        title="Add reading"
        onPress={() => navigation.navigate('ReadingForm', { gaugeId: gauge.id })}
      />
    </Inline>
  );
  return (
    <Screen wide footer={actions}>
      <Text variant="caption">{[site?.name, zone?.name, instrument].filter(Boolean).join(' · ')}</Text>
      <RefusalBanner record={gauge} />
      {archived && <Banner tone="neutral" icon="archive" message="This gauge is archived. Its history is kept." />}
      <GaugeState gaugeId={gauge.id} />
    </Screen>
  );
}
