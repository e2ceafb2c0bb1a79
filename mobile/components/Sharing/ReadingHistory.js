import { View } from 'react-native';
import { useReadingHistory } from '../../hooks/Sharing/useSiteLog.js';
import { useUnits } from '../../hooks/Settings/useUnits.js';
import { formatDateTime } from '../../utils/format.js';
import { describeEdit } from '../../utils/historyWords.js';
import { Card, Text } from '../ui/index.js';

export function ReadingHistory({ gauge, reading, nameOf }) {
  const { unit } = useUnits();
  const { history, loading, error } = useReadingHistory(reading);
  const unsent = reading.syncState !== 'synced';
  return (
    <Card title="History">
      {history.map((entry) => {
        const { verb, lines } = describeEdit(entry, gauge.unit, unit);
        return (
          <View key={entry.id}>
            <Text variant="label">{`${nameOf(entry.doneBy)} ${verb} this reading`}</Text>
            {lines.map((line) => (
              <Text key={line} selectable>
                {line}
              </Text>
            ))}
            <Text variant="caption">{formatDateTime(entry.at)}</Text>
          </View>
        );
      })}
      {loading && <Text variant="caption">Loading the history…</Text>}
      {error && <Text variant="caption">{`The history could not be brought up to date. ${error.message}`}</Text>}
      {unsent && <Text variant="caption">What you did on this device joins the record when it syncs.</Text>}
      {history.length === 0 && !loading && !error && !unsent && (
        <Text tone="secondary">Unchanged since it was taken.</Text>
      )}
    </Card>
  );
}
