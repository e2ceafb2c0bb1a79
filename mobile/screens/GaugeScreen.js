import { useMemo } from 'react';
import { GAUGE_KINDS, GAUGE_TYPES, supportsCameraRead } from '../../domain/gauges.js';
import { GaugeAlerts } from '../components/Alerts/GaugeAlerts.js';
import { GaugeActions } from '../components/Gauge/GaugeActions.js';
import { GaugeDetails } from '../components/Gauge/GaugeDetails.js';
import { GaugeGate } from '../components/Gauge/GaugeGate.js';
import { LatestCard } from '../components/Gauge/LatestCard.js';
import { ApprovalBanner } from '../components/Sharing/ApprovalBanner.js';
import { RefusalBanner } from '../components/Sync/RefusalBanner.js';
import { Banner, Card, EmptyState, Screen, Text } from '../components/ui/index.js';
import { PacedUpdates } from '../context/PacedUpdates.js';
import { useAfterPaint } from '../hooks/useAfterPaint.js';
import { useHeader } from '../navigation/useHeader.js';
import { useRecord } from '../hooks/useRecords.js';
import { useSite } from '../hooks/useSites.js';
import { afterPaint } from '../utils/afterPaint.js';

export function GaugeScreen({ route }) {
  return <GaugeGate gaugeId={route.params.gaugeId}>{(gauge) => <Gauge key={gauge.id} gauge={gauge} />}</GaugeGate>;
}

function Gauge({ gauge }) {
  const site = useSite(gauge.siteId);
  const zone = useRecord('zone', gauge.zoneId);
  const ids = useMemo(() => ({ siteId: gauge.siteId, gaugeId: gauge.id }), [gauge.siteId, gauge.id]);
  useHeader(gauge.label, 'Edit gauge', site?.role === 'owner' && 'GaugeForm', ids);
  // The latest value is drawn at once, and the chart and the rest a moment later.
  const settled = useAfterPaint(gauge);

  const archived = gauge.status === 'archived';
  const instrument = `${GAUGE_KINDS[gauge.kind]} ${GAUGE_TYPES[gauge.type].name.toLowerCase()} ${gauge.model}`;
  return (
    <Screen wide footer={!archived && <GaugeActions gaugeId={gauge.id} withCamera={supportsCameraRead(gauge)} />}>
      <Text variant="caption">{[site?.name, zone?.name, instrument].filter(Boolean).join(' · ')}</Text>
      <RefusalBanner record={gauge} />
      {archived && <Banner tone="neutral" icon="archive" message="This gauge is archived. Its history is kept." />}
      <GaugeAlerts gauge={gauge} />
      {gauge.pendingCount > 0 && <ApprovalBanner gauge={gauge} />}
      {gauge.latest ? (
        <LatestCard gauge={gauge} />
      ) : (
        <Card>
          <EmptyState
            title="No readings yet"
            message="The first reading becomes the baseline, from which movement is measured."
          />
        </Card>
      )}
      <PacedUpdates schedule={afterPaint}>{settled && <GaugeDetails gauge={settled} />}</PacedUpdates>
    </Screen>
  );
}
