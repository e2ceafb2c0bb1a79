import { useReading } from '../../hooks/Reading/useReadings.js';
import { GaugeGate } from '../Sync/Gates.js';
import { Missing } from '../Sync/Missing.js';
import { EmptyState, Loading, Screen } from '../ui/index.js';

/** Renders `children(gauge, reading)` once the reading is on this device, and fetches it if it has to. */
export function ReadingGate({ gaugeId, readingId, children }) {
  const { reading, loading, error } = useReading(gaugeId, readingId);
  function content(gauge) {
    if (reading) return children(gauge, reading);
    if (loading) return <Loading message="Loading the reading" />;
    if (!error) return <Missing noun="reading" />;
    return (
      <Screen>
        <EmptyState icon="cloud-offline-outline" title="This reading could not be loaded" message={error.message} />
      </Screen>
    );
  }
  return <GaugeGate gaugeId={gaugeId}>{content}</GaugeGate>;
}
