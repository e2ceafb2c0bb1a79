import { View } from 'react-native';
import { formatDateTime, plural } from '../../utils/format.js';
import { Card, Text } from '../ui/index.js';

const REFUSALS_SHOWN = 10;

/** Newest first. A message that could not be read at all is noted on every channel, and shown once. */
function refusalsOf(channels) {
  const all = channels.flatMap(({ sensor }) =>
    sensor.refusals.map((refusal) => [refusal.at + refusal.reason, refusal]),
  );
  return [...new Map(all).values()].sort((a, b) => b.at.localeCompare(a.at)).slice(0, REFUSALS_SHOWN);
}

export function RefusalsCard({ channels }) {
  const refusals = refusalsOf(channels);
  if (refusals.length === 0) return null;
  return (
    <Card title="Refused messages">
      {refusals.map(({ at, reason, count }, index) => (
        <View key={index}>
          <Text variant="caption">
            {formatDateTime(at)}
            {count > 1 && ` · the first of ${plural(count, 'refused measurement')}`}
          </Text>
          <Text>{reason}</Text>
        </View>
      ))}
    </Card>
  );
}
