import { LogList } from '../../components/Sharing/LogList.js';
import { LogRow } from '../../components/Sharing/LogRow.js';
import { SiteGate } from '../../components/Sync/Gates.js';
import { useNames } from '../../hooks/Sharing/useNames.js';
import { useActivity } from '../../hooks/Sharing/useSiteLog.js';
import { useUnits } from '../../hooks/Settings/useUnits.js';
import { formatClock, formatDate } from '../../utils/format.js';
import { describeActivity } from '../../utils/historyWords.js';

const EMPTY = { icon: 'time-outline', title: 'Nothing yet', message: 'Readings, replies and changes are listed here.' };
const dayOf = ({ at }) => formatDate(at);

export function ActivityScreen({ route }) {
  return <SiteGate siteId={route.params.siteId}>{(site) => <Activity siteId={site.id} />}</SiteGate>;
}

function Activity({ siteId }) {
  const names = useNames(siteId);
  const { unit } = useUnits();
  return (
    <LogList
      log={useActivity(siteId)}
      empty={EMPTY}
      sectionOf={dayOf}
      renderItem={(item) => (
        <LogRow item={item} caption={formatClock(item.at)} {...describeActivity(item, names, unit)} />
      )}
    />
  );
}
