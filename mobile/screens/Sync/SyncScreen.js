import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { BrowserNotices } from '../../components/Device/BrowserNotices.js';
import { StuckChange, WaitingChange } from '../../components/Sync/ChangeCard.js';
import { ConnectionBanner } from '../../components/Sync/ConnectionBanner.js';
import { CorrectionSheet } from '../../components/Sync/CorrectionSheet.js';
import { OtherGaugeSheet } from '../../components/Sync/OtherGaugeSheet.js';
import { FailedPhoto, WaitingPhoto } from '../../components/Sync/PhotoCard.js';
import { SpaceCard } from '../../components/Sync/SpaceCard.js';
import { StatusCard } from '../../components/Sync/StatusCard.js';
import { timeOf, TimeSheet } from '../../components/Sync/TimeSheet.js';
import { Button, List, Screen } from '../../components/ui/index.js';
import { useDialog } from '../../hooks/Modal/useFeedback.js';
import { useSyncStatus } from '../../hooks/Sync/useSyncStatus.js';
import { formatDateTime } from '../../utils/format.js';

const DISCARD = {
  title: 'Discard this for good?',
  message: 'The server does not have it. Whatever depends on it is discarded too.',
  confirmTitle: 'Discard',
  destructive: true,
};

const rowsOf = (section, items, render) =>
  items.map((item) => ({ id: `${section} ${item.id}`, section, render: () => render(item) }));
const sectionOf = (row) => row.section;

/** Listing the queue and measuring storage cost time, so they wait until this tab is in view. */
export function SyncScreen() {
  return useIsFocused() ? <Sync /> : null;
}

function Sync() {
  const status = useSyncStatus();
  const { confirm } = useDialog();
  const [sheet, setSheet] = useState(null);
  const discarding = (discard, id) => async () => (await confirm(DISCARD)) && discard(id);

  const refused = (item) => (
    <StuckChange
      item={item}
      problem={{ tone: 'danger', message: item.error.message }}
      actions={[
        { title: 'Correct', onPress: () => setSheet({ Sheet: CorrectionSheet, item }) },
        item.entity === 'reading' &&
          item.action === 'create' && {
            title: 'Save to another gauge',
            onPress: () => setSheet({ Sheet: OtherGaugeSheet, item }),
          },
        { title: 'Discard', variant: 'dangerText', onPress: discarding(status.discard, item.id) },
      ]}
    />
  );
  const doubtful = (item) => (
    <StuckChange
      item={item}
      problem={{
        tone: 'warning',
        message: `This device’s clock has changed. Was this done on ${formatDateTime(timeOf(item))}?`,
      }}
      actions={[
        { title: 'The time is right', onPress: () => status.confirmTime(item.id) },
        { title: 'Change the time', onPress: () => setSheet({ Sheet: TimeSheet, item }) },
      ]}
    />
  );
  const failed = (photo) => (
    <FailedPhoto
      photo={photo}
      onRetry={() => status.retryPhoto(photo.id)}
      onDiscard={discarding(status.discardPhoto, photo.id)}
    />
  );

  const rows = [
    ...rowsOf('Refused by the server', status.refused, refused),
    ...rowsOf('Times to confirm', status.timesToConfirm, doubtful),
    ...rowsOf('Photos that failed', status.photos.failed, failed),
    ...rowsOf('Waiting', status.waiting, (item) => <WaitingChange item={item} />),
    ...rowsOf('Waiting', status.photos.waiting, (photo) => <WaitingPhoto photo={photo} />),
  ];
  return (
    <Screen
      scroll={false}
      footer={<Button icon="sync" title="Sync now" busy={status.syncing} onPress={status.retry} />}
    >
      <List
        items={rows}
        renderItem={(row) => row.render()}
        sectionOf={sectionOf}
        header={
          <>
            <ConnectionBanner />
            <StatusCard status={status} />
            <BrowserNotices />
          </>
        }
        footer={<SpaceCard />}
      />
      {sheet && <sheet.Sheet {...status} item={sheet.item} onClose={() => setSheet(null)} />}
    </Screen>
  );
}
