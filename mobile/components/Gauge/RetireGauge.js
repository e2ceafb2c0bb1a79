import { useNavigation } from '@react-navigation/native';
import { RETENTION_DAYS } from '../../../domain/limits.js';
import { useDialog, useToast } from '../../hooks/Modal/useFeedback.js';
import { useSave } from '../../hooks/Sync/useSave.js';
import { goHome } from '../../navigation/goHome.js';
import { plural } from '../../utils/format.js';
import { Card, ListItem } from '../ui/index.js';

export function RetireGauge({ gauge }) {
  const navigation = useNavigation();
  const { save, remove } = useSave();
  const { confirm } = useDialog();
  const toast = useToast();
  const archived = gauge.status === 'archived';

  async function toggleArchived() {
    await save('gauge', { status: archived ? 'active' : 'archived' }, gauge.id);
    toast(archived ? 'Gauge back in use' : 'Gauge archived');
    navigation.popTo('Gauge', { gaugeId: gauge.id });
  }

  async function deleteGauge() {
    const message = `Its ${plural(gauge.readingCount, 'reading')} and photos go with it. What has been synced can be restored for ${RETENTION_DAYS} days.`;
    if (!(await confirm({ title: `Delete ${gauge.label}?`, message, confirmTitle: 'Delete', destructive: true })))
      return;
    await remove('gauge', gauge);
    goHome(navigation, { name: 'Site', params: { siteId: gauge.siteId } });
  }

  return (
    <Card>
      <ListItem
        icon="archive-outline"
        title={archived ? 'Put back in use' : 'Archive gauge'}
        subtitle={archived ? 'It joins the round again.' : 'It keeps its history and leaves the round.'}
        chevron={false}
        onPress={toggleArchived}
      />
      <ListItem icon="trash-outline" tone="danger" title="Delete gauge" chevron={false} onPress={deleteGauge} />
    </Card>
  );
}
