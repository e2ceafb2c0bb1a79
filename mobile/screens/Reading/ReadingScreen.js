import { useMemo } from 'react';
import { View } from 'react-native';
import { mayEdit } from '../../../domain/permissions.js';
import { isDerived } from '../../../domain/points.js';
import { ReadingAsBaseline } from '../../components/Gauge/BaselineActions.js';
import { ReadingGate } from '../../components/Reading/ReadingGate.js';
import { ReadingFacts } from '../../components/Reading/ReadingFacts.js';
import { ApprovalButtons } from '../../components/Sharing/ApprovalButtons.js';
import { ReadingHistory } from '../../components/Sharing/ReadingHistory.js';
import { ReadingPhotos } from '../../components/Photo/ReadingPhotos.js';
import { Replies } from '../../components/Sharing/Replies.js';
import { RefusalBanner } from '../../components/Sync/RefusalBanner.js';
import { SyncChip } from '../../components/Sync/SyncChip.js';
import { Banner, Card, Row, Screen, Text } from '../../components/ui/index.js';
import { useActor } from '../../hooks/Sharing/useActor.js';
import { useHeader } from '../../navigation/useHeader.js';
import { useNames } from '../../hooks/Sharing/useNames.js';
import { useFigures } from '../../hooks/Gauge/useGauges.js';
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
  return (
    <ReadingGate gaugeId={gaugeId} readingId={readingId}>
      {(gauge, reading) => <Reading gauge={gauge} reading={reading} />}
    </ReadingGate>
  );
}

function Reading({ gauge, reading }) {
  const { nameOf, authorOf } = useNames(gauge.siteId);
  const { formatMain } = useFigures(gauge);
  const actor = useActor(gauge.siteId);
  const ids = useMemo(() => ({ gaugeId: gauge.id, readingId: reading.id }), [gauge.id, reading.id]);
  const erased = reading.source === 'erased';
  const editable = !erased && !isDerived(gauge) && mayEdit(actor, 'reading', reading);
  useHeader('Reading', 'Edit reading', editable && 'ReadingForm', ids);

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
          <Text variant="figure">{formatMain(reading)}</Text>
          <Text variant="caption">{`${formatDateTime(reading.takenAt)}${reading.edited ? ' · edited' : ''}`}</Text>
        </View>
        {reading.comment ? <Text selectable>{reading.comment}</Text> : null}
        <ReadingFacts gauge={gauge} reading={reading} />
        <Row label="Taken by" value={authorOf(reading)} note={cameraNote} />
        <ReadingAsBaseline gauge={gauge} reading={reading} />
        <ApprovalButtons gauge={gauge} reading={reading} />
      </Card>
      <ReadingPhotos gauge={gauge} reading={reading} />
      <Replies gauge={gauge} reading={reading} nameOf={nameOf} />
      <ReadingHistory gauge={gauge} reading={reading} nameOf={nameOf} />
    </Screen>
  );
}
