import { useNavigation } from '@react-navigation/native';
import { useReadings } from '../../hooks/Reading/useReadings.js';
import { plural } from '../../utils/format.js';
import { ReadingRow } from '../Reading/ReadingRow.js';
import { Banner, Button, Stack, Text } from '../ui/index.js';

const SHOWN = 5;

export function RecentReadings({ gauge }) {
  const navigation = useNavigation();
  const { readings, hasMore, error } = useReadings(gauge.id);
  const shown = readings.slice(0, SHOWN);
  if (shown.length === 0 && !error) return null;
  return (
    <Stack gap="sm">
      <Text variant="label" tone="secondary" role="heading" aria-level={2}>
        Readings
      </Text>
      {error ? <Banner tone="warning" title="Some readings could not be loaded" message={error.message} /> : null}
      {shown.map((reading) => (
        <ReadingRow key={reading.id} gauge={gauge} reading={reading} />
      ))}
      {(hasMore || readings.length > SHOWN) && (
        <Button
          variant="secondary"
          title={`All ${plural(Math.max(gauge.readingCount, readings.length), 'reading')}`}
          onPress={() => navigation.navigate('Readings', { gaugeId: gauge.id })}
        />
      )}
    </Stack>
  );
}
