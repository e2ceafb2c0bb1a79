import { View } from 'react-native';
import { formatDateTime, plural } from '../../utils/format.js';
import { Card, Text } from '../ui/index.js';

export function RefusalsCard({ sensor: { refusals } }) {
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
