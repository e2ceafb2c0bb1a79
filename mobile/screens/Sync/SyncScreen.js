import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { ENTITIES } from '../../../domain/sync/entities.js';
import { BrowserNotices } from '../../components/Device/BrowserNotices.js';
import { StuckCard, WaitingChange } from '../../components/Sync/ChangeCard.js';
import { isCorrectable } from '../../components/Sync/changeFields.js';
import { ConnectionBanner } from '../../components/Sync/ConnectionBanner.js';
import { CorrectionSheet, TimeSheet } from '../../components/Sync/CorrectionSheets.js';
import { OtherGaugeSheet, OtherSiteSheet } from '../../components/Sync/MoveSheets.js';
import { SpaceCard } from '../../components/Sync/SpaceCard.js';
import { StatusCard } from '../../components/Sync/StatusCard.js';
import { StrandedDraft } from '../../components/Sync/StrandedDraft.js';
import { Button, List, Screen } from '../../components/ui/index.js';
import { useStrandedDrafts } from '../../hooks/Form/useStrandedDrafts.js';
import { useSyncStatus } from '../../hooks/Sync/useSyncStatus.js';
import { formatDateTime } from '../../utils/format.js';

const rowsOf = (section, items, render) =>
  items.map((item) => ({ id: `${section} ${item.id ?? item.key}`, section, render: () => render(item) }));
const sectionOf = (row) => row.section;

/** Listing the queue and measuring storage cost time, so they wait until this tab is in view. */
export function SyncScreen() {
  return useIsFocused() ? <Sync /> : null;
}

/** What can work for a refused change, the likeliest first. `open(Sheet, props)` shows a sheet. */
function waysOut(item, status, open) {
  const { id, entity, action, missing } = item;
  const isNew = action === 'create';
  const correctable = !missing && isCorrectable(item);
  return [
    correctable && { title: 'Correct', onPress: () => open(CorrectionSheet, { item, correct: status.correct }) },
    isNew &&
      entity === 'reading' && {
        title: 'Save to another gauge',
        onPress: () => open(OtherGaugeSheet, { item, onMove: (gaugeId) => status.moveToGauge(id, gaugeId) }),
      },
    isNew &&
      missing === 'site' &&
      ENTITIES[entity].parent === 'site' && {
        title: 'Save to another site',
        onPress: () => open(OtherSiteSheet, { item, onMove: (siteId) => status.moveToSite(id, siteId) }),
      },
    !missing && !item.error.fields && { title: 'Send again', onPress: () => status.correct(id, {}) },
  ];
}

function Sync() {
  const status = useSyncStatus();
  const stranded = useStrandedDrafts();
  const [sheet, setSheet] = useState(null);
  const open = (Sheet, props) => setSheet({ Sheet, props });

  const refused = (item) => (
    <StuckCard item={item} actions={waysOut(item, status, open)} onDiscard={() => status.discard(item.id)} />
  );
  const doubtful = (item) => (
    <StuckCard
      item={item}
      question={`This device’s clock has changed. Was this done on ${formatDateTime(item.at)}?`}
      actions={[
        { title: 'The time is right', onPress: () => status.confirmTime(item.id) },
        { title: 'Change the time', onPress: () => open(TimeSheet, { item, confirmTime: status.confirmTime }) },
      ]}
    />
  );
  const failed = (photo) => (
    <StuckCard
      item={{ ...photo, photos: [photo] }}
      actions={[!photo.missing && { title: 'Retry', onPress: () => status.retryPhoto(photo.id) }]}
      onDiscard={() => status.discardPhoto(photo.id)}
    />
  );

  const rows = [
    ...rowsOf('Refused by the server', status.refused, refused),
    ...rowsOf('Never saved', stranded.drafts ?? [], (draft) => <StrandedDraft draft={draft} stranded={stranded} />),
    ...rowsOf('Times to confirm', status.timesToConfirm, doubtful),
    ...rowsOf('Photos that failed', status.photos.failed, failed),
    ...rowsOf('Waiting', [...status.waiting, ...status.photos.waiting], (item) => <WaitingChange item={item} />),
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
            {stranded.drafts && <StatusCard status={{ ...status, drafts: stranded.drafts }} />}
            <BrowserNotices />
          </>
        }
        footer={<SpaceCard />}
      />
      {sheet && <sheet.Sheet {...sheet.props} onClose={() => setSheet(null)} />}
    </Screen>
  );
}
