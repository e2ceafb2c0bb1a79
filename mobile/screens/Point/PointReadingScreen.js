import { PointGate } from '../../components/Sync/Gates.js';
import { AddReading } from '../../components/Reading/AddReading.js';
import { EmptyState, Screen } from '../../components/ui/index.js';

export function PointReadingScreen({ route }) {
  return (
    <PointGate pointId={route.params.pointId}>
      {(point) =>
        point.status === 'active' ? (
          <AddReading key={point.id} stop={point} />
        ) : (
          <Screen>
            <EmptyState
              icon="archive-outline"
              title="This point is not in use"
              message="Its gauges have been archived or deleted."
            />
          </Screen>
        )
      }
    </PointGate>
  );
}
