import { useNavigation } from '@react-navigation/native';
import { RETENTION_DAYS } from '../../../domain/limits.js';
import { useDialog } from '../../hooks/Modal/useFeedback.js';
import { useSave } from '../../hooks/Sync/useSave.js';
import { goHome } from '../../navigation/goHome.js';
import { plural } from '../../utils/format.js';
import { Card, ListItem } from '../ui/index.js';

/** `onStatus(status)` saves the form that this stands in, so that nothing typed there is dropped. */
export function ArchiveItem({ noun, status, onStatus }) {
  const archived = status === 'archived';
  return (
    <ListItem
      icon="archive-outline"
      title={archived ? 'Put back in use' : `Archive ${noun}`}
      subtitle={archived ? 'It joins the round again.' : 'It keeps its history and leaves the round.'}
      chevron={false}
      onPress={() => onStatus(archived ? 'active' : 'archived')}
    />
  );
}

export function RetireGauge({ gauge, onStatus }) {
  const navigation = useNavigation();
  const { remove } = useSave();
  const { confirm } = useDialog();

  async function deleteGauge() {
    const message = `Its ${plural(gauge.readingCount, 'reading')} and photos go with it. What has been synced can be restored for ${RETENTION_DAYS} days.`;
    if (!(await confirm({ title: `Delete ${gauge.label}?`, message, confirmTitle: 'Delete', destructive: true })))
      return;
    await remove('gauge', gauge);
    goHome(navigation, { name: 'Site', params: { siteId: gauge.siteId } });
  }

  return (
    <Card>
      <ArchiveItem noun="gauge" status={gauge.status} onStatus={onStatus} />
      <ListItem icon="trash-outline" tone="danger" title="Delete gauge" chevron={false} onPress={deleteGauge} />
    </Card>
  );
}
