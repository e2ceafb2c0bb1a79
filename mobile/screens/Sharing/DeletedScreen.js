import { RETENTION_DAYS } from '../../../domain/limits.js';
import { LogList } from '../../components/Sharing/LogList.js';
import { SiteGate } from '../../components/Sync/Gates.js';
import { Button, Card, Text } from '../../components/ui/index.js';
import { useToast } from '../../hooks/Modal/useFeedback.js';
import { useNames } from '../../hooks/Sharing/useNames.js';
import { useDeleted } from '../../hooks/Sharing/useSiteLog.js';
import { useUnits } from '../../hooks/Settings/useUnits.js';
import { formatDate, formatDateTime, plural } from '../../utils/format.js';

const EMPTY = {
  icon: 'trash-outline',
  title: 'Nothing to restore',
  message: `Deleted readings and gauges are kept here for ${RETENTION_DAYS} days.`,
};

export function DeletedScreen({ route }) {
  return <SiteGate siteId={route.params.siteId}>{(site) => <Deleted siteId={site.id} />}</SiteGate>;
}

function Deleted({ siteId }) {
  const log = useDeleted(siteId);
  const { nameOf } = useNames(siteId);
  const { unit } = useUnits();
  const toast = useToast();

  function renderItem(item) {
    const what =
      item.entity === 'gauge'
        ? `The gauge, with ${plural(item.readingCount, 'reading')}`
        : `${unit(item.unit).format(item.value)}, read on ${formatDateTime(item.takenAt)}`;
    const restore = () => log.restore(item).then(() => toast('Restored'));
    return (
      <Card
        key={item.id}
        title={item.gaugeLabel}
        action={<Button variant="text" icon="arrow-undo-outline" title="Restore" onPress={restore} />}
      >
        <Text variant="strong">{what}</Text>
        {item.comment ? <Text numberOfLines={3}>{item.comment}</Text> : null}
        <Text variant="caption">
          {`${nameOf(item.deletedBy)} deleted it on ${formatDate(item.at)}. Kept until ${formatDate(item.restorableUntil)}.`}
        </Text>
      </Card>
    );
  }
  return <LogList log={log} empty={EMPTY} renderItem={renderItem} />;
}
