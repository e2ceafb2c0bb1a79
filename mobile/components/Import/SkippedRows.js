import { useState } from 'react';
import { formatCount, plural } from '../../utils/format.js';
import { Button, Card, Text } from '../ui/index.js';

const AT_FIRST = 5;
const MORE = 50;

export function SkippedRows({ skipped, skippedCount }) {
  const [shown, setShown] = useState(AT_FIRST);
  if (skippedCount === 0) return null;
  const listed = skipped.slice(0, shown);
  return (
    <Card title={`${plural(skippedCount, 'row')} will be skipped`}>
      {listed.map(({ row, reason }) => (
        <Text key={row} variant="caption" tone="ink">
          <Text variant="label">Line {row}:</Text> {reason}
        </Text>
      ))}
      {shown < skipped.length ? (
        <Button variant="text" title="Show more" onPress={() => setShown(shown + MORE)} />
      ) : (
        listed.length < skippedCount && (
          <Text variant="caption">And {formatCount(skippedCount - listed.length)} more.</Text>
        )
      )}
    </Card>
  );
}
