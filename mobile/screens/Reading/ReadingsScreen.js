import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { EARLIEST_TIME, toMs } from '../../../domain/time.js';
import { DateField } from '../../components/Form/index.js';
import { GaugeGate } from '../../components/Sync/Gates.js';
import { ReadingRow } from '../../components/Reading/ReadingRow.js';
import { Banner, EmptyState, List, Loading, Screen } from '../../components/ui/index.js';
import { useHeader } from '../../navigation/useHeader.js';
import { useReadingsUpTo } from '../../hooks/Desk/useReadingsUpTo.js';
import { COLUMN, SPACE } from '../../styles/theme.js';
import { endOfDay } from '../../utils/days.js';
import { formatDate, formatMonth } from '../../utils/format.js';

const monthOf = (reading) => formatMonth(reading.takenAt);

export function ReadingsScreen({ route }) {
  return <GaugeGate gaugeId={route.params.gaugeId}>{(gauge) => <Readings gauge={gauge} />}</GaugeGate>;
}

function Readings({ gauge }) {
  const [day, setDay] = useState(null);
  // A year that is half typed is no date yet.
  const to = day && toMs(day) >= EARLIEST_TIME ? endOfDay(day) : null;
  const { readings, loading, error, hasMore, loadMore } = useReadingsUpTo(gauge.id, to);
  useHeader(`Readings of ${gauge.label}`);
  const failure = error && (
    <Banner
      tone="warning"
      title="More readings could not be loaded"
      message={error.message}
      action={{ title: 'Try again', onPress: loadMore }}
    />
  );
  const none =
    to && gauge.firstTakenAt
      ? { title: 'No readings that early', message: `The first was on ${formatDate(gauge.firstTakenAt)}.` }
      : { title: 'No readings yet', message: 'Go back and add the first.' };
  return (
    <Screen scroll={false}>
      <DateField label="Go to date" emptyText="Latest" value={day} onChange={setDay} style={styles.jump} />
      <List
        key={to}
        items={readings}
        renderItem={(reading) => <ReadingRow gauge={gauge} reading={reading} />}
        sectionOf={monthOf}
        onEndReached={hasMore && !error ? loadMore : undefined}
        empty={!loading && !error && <EmptyState icon="list-outline" {...none} />}
        footer={failure || ((loading || hasMore) && <Loading />)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ jump: { ...COLUMN, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm } });
