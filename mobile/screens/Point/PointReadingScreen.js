import { PointFields } from '../../components/Point/PointFields.js';
import { PointGate } from '../../components/Point/PointGate.js';
import { DetailFields } from '../../components/Reading/DetailFields.js';
import { EntryTime } from '../../components/Reading/EntryTime.js';
import { RoundForm } from '../../components/Reading/RoundForm.js';
import { EmptyState, Screen } from '../../components/ui/index.js';
import { usePointReading } from '../../hooks/Point/usePointReading.js';
import { useStop } from '../../hooks/Reading/useRound.js';

export function PointReadingScreen({ route }) {
  return (
    <PointGate pointId={route.params.pointId}>
      {(point) =>
        point.status === 'active' ? (
          <PointReading key={point.id} point={point} />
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

function PointReading({ point }) {
  const stop = useStop(point);
  const entry = usePointReading({ point, onSaved: (intent) => stop.leave(intent, `Saved ${point.label}`) });
  const { form } = entry;
  return (
    <RoundForm form={form} stop={stop}>
      <PointFields point={point} entry={entry} onDone={() => form.submit()} />
      <EntryTime form={form} />
      <DetailFields entry={entry} gauge={point.read[0]} />
    </RoundForm>
  );
}
