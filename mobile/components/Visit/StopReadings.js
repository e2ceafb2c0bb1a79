import { useNavigation } from '@react-navigation/native';
import { mayEdit } from '../../../domain/permissions.js';
import { AXIS_NAMES } from '../../../domain/points.js';
import { useFigures } from '../../hooks/Gauge/useGauges.js';
import { useActor } from '../../hooks/Sharing/useActor.js';
import { useWho } from '../../hooks/Visit/useVisits.js';
import { formatDateTime } from '../../utils/format.js';
import { LimitNotices } from '../Reading/LimitNotices.js';
import { ReadingFacts } from '../Reading/ReadingFacts.js';
import { SyncChip } from '../Sync/SyncChip.js';
import { Beside, Button, Card, Text } from '../ui/index.js';

/** What has been read at a stop on this visit, and by whom. */
export function StopReadings({ stop }) {
  const who = useWho(stop.siteId);
  const [{ gauge, reading }] = stop.entries;
  return (
    <>
      <LimitNotices stop={stop} />
      <Card title={`Read by ${who([reading.authorId])}`} action={<SyncChip always record={reading} />}>
        {stop.entries.map((entry) => (
          <Figure key={entry.gauge.id} {...entry} axis={stop.entity === 'point' && AXIS_NAMES[entry.gauge.axis]} />
        ))}
        <Text variant="caption">{formatDateTime(reading.takenAt)}</Text>
        {reading.comment ? <Text>{reading.comment}</Text> : null}
        {stop.entity === 'gauge' && <ReadingFacts gauge={gauge} reading={reading} />}
      </Card>
    </>
  );
}

function Figure({ gauge, reading, axis }) {
  const navigation = useNavigation();
  const figure = useFigures(gauge).formatMain(reading);
  const correct = mayEdit(useActor(gauge.siteId), 'reading', reading) && (
    <Button
      variant="secondary"
      icon="create-outline"
      title={axis ? `Correct ${axis}` : 'Correct'}
      onPress={() => navigation.navigate('ReadingForm', { gaugeId: gauge.id, readingId: reading.id })}
    />
  );
  return (
    <Beside aside={correct}>
      <Text variant={axis ? 'heading' : 'figure'}>{axis ? `${axis} ${figure}` : figure}</Text>
    </Beside>
  );
}
