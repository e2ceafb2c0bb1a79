import { useDeferredValue } from 'react';
import { useGauge } from '../../hooks/Gauge/useGauges.js';
import { useLoadedGauge } from '../../hooks/Reading/useReadings.js';
import { GaugeAlerts } from '../Alerts/GaugeAlerts.js';
import { ApprovalBanner } from '../Sharing/ApprovalBanner.js';
import { Card, EmptyState } from '../ui/index.js';
import { OlderReadingsOffer } from './BaselineActions.js';
import { GaugeDetails } from './GaugeDetails.js';
import { LatestCard } from './LatestCard.js';

/** The part of a gauge's screen that a new reading changes: the latest value at once, and the rest a moment later. */
export function GaugeState({ gaugeId }) {
  const gauge = useGauge(gaugeId);
  // The rest waits for the stored readings, so that it is drawn once.
  const deferred = useDeferredValue(useLoadedGauge(gaugeId).loading ? null : gauge, null);
  if (!gauge) return null;
  return (
    <>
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
      {deferred?.baseline && <OlderReadingsOffer gauge={deferred} />}
      {deferred && <GaugeDetails gauge={deferred} />}
    </>
  );
}
