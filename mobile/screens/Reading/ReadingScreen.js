import { useMemo } from 'react';
import { View } from 'react-native';
import { mayEdit } from '../../../domain/permissions.js';
import { GaugeGate } from '../../components/Gauge/GaugeGate.js';
import { ReadingFacts } from '../../components/Reading/ReadingFacts.js';
import { ApprovalButtons } from '../../components/Sharing/ApprovalButtons.js';
import { ReadingHistory } from '../../components/Sharing/ReadingHistory.js';
import { ReadingPhotos } from '../../components/Photo/ReadingPhotos.js';
import { Replies } from '../../components/Sharing/Replies.js';
import { Missing } from '../../components/Sync/Missing.js';
import { RefusalBanner } from '../../components/Sync/RefusalBanner.js';
import { SyncChip } from '../../components/Sync/SyncChip.js';
import { Banner, Card, Loading, Row, Screen, Text } from '../../components/ui/index.js';
import { useActor } from '../../hooks/Sharing/useActor.js';
import { useHeader } from '../../navigation/useHeader.js';
import { useNames } from '../../hooks/Sharing/useNames.js';
import { useReading } from '../../hooks/Reading/useReadings.js';
import { useUnits } from '../../hooks/Settings/useUnits.js';
import { formatDateTime } from '../../utils/format.js';

const NOT_COUNTED = 'It is left out of charts, alerts, exports and share links.';
const ERASED = {
  tone: 'neutral',
  title: 'Erased',
  message: 'Its author deleted their account with their readings. What others added to it stays.',
};
const APPROVAL_BANNERS = {
  pending: { tone: 'warning', icon: 'hourglass-outline', title: 'Pending approval', message: NOT_COUNTED },
  rejected: { tone: 'neutral', icon: 'close-circle', title: 'Rejected', message: NOT_COUNTED },
};

export function ReadingScreen({ route }) {
  const { gaugeId, readingId } = route.params;
  return <GaugeGate gaugeId={gaugeId}>{(gauge) => <Reading gauge={gauge} readingId={readingId} />}</GaugeGate>;
}

function Reading({ gauge, readingId }) {
  const { reading, loading } = useReading(gauge.id, readingId);
  const { nameOf, authorOf } = useNames(gauge.siteId);
  const { unit } = useUnits();
  const actor = useActor(gauge.siteId);
  const ids = useMemo(() => ({ gaugeId: gauge.id, readingId }), [gauge.id, readingId]);
  const erased = reading?.source === 'erased';
  useHeader('Reading', 'Edit reading', reading && !erased && mayEdit(actor, 'reading', reading) && 'ReadingForm', ids);
  if (!reading) return loading ? <Loading message="Loading the reading" /> : <Missing noun="reading" />;

  const banner = erased ? ERASED : APPROVAL_BANNERS[reading.approval];
  const cameraNote =
    reading.source === 'camera' &&
    `with the camera${reading.confidence == null ? '' : `, ${Math.round(reading.confidence * 100)}% confidence`}`;
  return (
    <Screen>
      <RefusalBanner record={reading} />
      {banner && <Banner {...banner} />}
      <Card title={gauge.label} action={<SyncChip always record={reading} />}>
        <View>
          <Text variant="figure">{unit(gauge.unit).format(reading.value)}</Text>
          <Text variant="caption">{`${formatDateTime(reading.takenAt)}${reading.edited ? ' · edited' : ''}`}</Text>
        </View>
        {reading.comment ? <Text selectable>{reading.comment}</Text> : null}
        <ReadingFacts gauge={gauge} reading={reading} />
        <Row label="Taken by" value={authorOf(reading)} note={cameraNote} />
        <ApprovalButtons gauge={gauge} reading={reading} />
      </Card>
      <ReadingPhotos gauge={gauge} reading={reading} />
      <Replies gauge={gauge} reading={reading} nameOf={nameOf} />
      <ReadingHistory gauge={gauge} reading={reading} nameOf={nameOf} />
    </Screen>
  );
}
