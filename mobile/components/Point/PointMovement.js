import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { axesChart, pathChart } from '../../../domain/chart/pointCharts.js';
import { usePointMovements } from '../../hooks/Point/usePoints.js';
import { useUnits } from '../../hooks/Settings/useUnits.js';
import { formatDateTime } from '../../utils/format.js';
import { Chart } from '../Chart/Chart.js';
import { Figure } from '../Reading/ReadingFigures.js';
import { SyncChip } from '../Sync/SyncChip.js';
import { Banner, Card, EmptyState, Inline, Loading, Text } from '../ui/index.js';
import { StudWarning, usePointFigures } from './PointFigures.js';

/** How a point that has all its axes has moved: by its last visit, against time, and in the plane. */
export function PointMovement({ point }) {
  const { movements, loading, error } = usePointMovements(point);
  const unit = useUnits().unit(point.unit);
  const [latest, previous] = [movements.at(-1), movements.at(-2)];
  const results = usePointFigures(point, latest);
  const charts = useMemo(
    () => [axesChart, pathChart].map((chartOf) => chartOf(point, movements, unit)),
    [point, movements, unit],
  );

  if (loading) return <Loading />;
  if (!latest && error)
    return <Banner tone="warning" title="The readings could not be loaded" message={error.message} />;
  if (!latest) {
    return (
      <Card>
        <EmptyState
          title="No readings yet"
          message="Movement shows once all its axes have been read within an hour of each other."
        />
      </Card>
    );
  }

  function noteOn({ axis, direction, format }) {
    const hasChange = latest[axis] !== null && previous?.[axis] != null;
    return [direction, hasChange && `${format(latest[axis] - previous[axis])} since last`].filter(Boolean).join('\n');
  }
  return (
    <>
      <StudWarning movement={latest} />
      <Card title="Movement" action={<SyncChip always record={point.read[0].latest ?? point} />}>
        <Inline gap="md" style={styles.figures}>
          {results.map((result) => (
            <Figure large key={result.axis} label={result.name} value={result.moved} note={noteOn(result)} />
          ))}
        </Inline>
        <Text variant="caption">Read {formatDateTime(latest.at)}</Text>
      </Card>
      {previous && (
        <>
          <Card title="Trend">
            <Chart siteId={point.siteId} label={`Chart of ${point.label}`} chart={charts[0]} />
          </Card>
          <Card title="Path">
            <Chart siteId={point.siteId} label={`Path of ${point.label}`} chart={charts[1]} />
          </Card>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ figures: { alignItems: 'flex-start' } });
