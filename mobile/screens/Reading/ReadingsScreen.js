import { GaugeGate } from '../../components/Gauge/GaugeGate.js';
import { ReadingRow } from '../../components/Reading/ReadingRow.js';
import { Banner, EmptyState, List, Loading, Screen } from '../../components/ui/index.js';
import { useHeader } from '../../navigation/useHeader.js';
import { useReadings } from '../../hooks/Reading/useReadings.js';
import { formatMonth } from '../../utils/format.js';

const monthOf = (reading) => formatMonth(reading.takenAt);

export function ReadingsScreen({ route }) {
  return <GaugeGate gaugeId={route.params.gaugeId}>{(gauge) => <Readings gauge={gauge} />}</GaugeGate>;
}

function Readings({ gauge }) {
  const { readings, loading, error, hasMore, loadMore } = useReadings(gauge.id);
  useHeader(`Readings of ${gauge.label}`);
  const failure = error && (
    <Banner
      tone="warning"
      title="More readings could not be loaded"
      message={error.message}
      action={{ title: 'Try again', onPress: loadMore }}
    />
  );
  return (
    <Screen scroll={false}>
      <List
        items={readings}
        renderItem={(reading) => <ReadingRow gauge={gauge} reading={reading} />}
        sectionOf={monthOf}
        onEndReached={hasMore && !error ? loadMore : undefined}
        empty={
          !loading &&
          !error && <EmptyState icon="list-outline" title="No readings yet" message="Go back and add the first." />
        }
        footer={failure || ((loading || hasMore) && <Loading />)}
      />
    </Screen>
  );
}
