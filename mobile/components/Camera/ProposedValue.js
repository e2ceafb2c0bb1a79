import { useFigures } from '../../hooks/Gauge/useGauges.js';
import { formatAgo } from '../../utils/format.js';
import { Card, Row, Text } from '../ui/index.js';
import { MarkedScale } from './MarkedScale.js';

export function ProposedValue({ gauge, photo, result }) {
  const { latest } = gauge;
  const { formatRead } = useFigures(gauge);
  return (
    <Card title="Proposed value">
      <Text variant="figure" role="status">
        {formatRead({ asRead: result.value })}
      </Text>
      <MarkedScale photo={photo} result={result} />
      <Text variant="caption">
        Check that the blue dots run from 0 to 30 and that the red line stands on the pointer.
      </Text>
      <Row label="Confidence" value={`${Math.round(result.confidence * 100)}%`} />
      {latest ? <Row label="Last reading" value={formatRead(latest)} note={formatAgo(latest.takenAt)} /> : null}
    </Card>
  );
}
