import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useSchedule } from '../../hooks/Site/useSchedule.js';
import { formatAgo, plural } from '../../utils/format.js';
import { siteCaption } from '../../utils/siteWords.js';
import { SyncChip } from '../Sync/SyncChip.js';
import { Chip, SummaryCard } from '../ui/index.js';
import { AttentionChips, DueChip } from './SiteChips.js';

export const SiteRow = memo(function SiteRow({ site }) {
  const navigation = useNavigation();
  const { lastVisit, nextVisit } = useSchedule(site.id);
  return (
    <SummaryCard
      title={site.name}
      caption={siteCaption(site)}
      onPress={() => navigation.navigate('Site', { siteId: site.id })}
    >
      {site.closed ? (
        <Chip icon="archive-outline" label="Closed" />
      ) : (
        <>
          <Chip icon="speedometer-outline" label={plural(site.gaugeCount, 'gauge')} />
          <AttentionChips record={site} />
          {lastVisit != null && <Chip icon="time-outline" label={`Visited ${formatAgo(lastVisit)}`} />}
          <DueChip nextVisit={nextVisit} />
        </>
      )}
      {!site.mayOwn && !site.organisationId && <Chip tone="accent" icon="people-outline" label="Shared with you" />}
      <SyncChip record={site} />
    </SummaryCard>
  );
});
