import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { plural } from '../../utils/format.js';
import { SyncChip } from '../Sync/SyncChip.js';
import { Chip, SummaryCard } from '../ui/index.js';
import { AttentionChips } from './AttentionChips.js';

export const SiteRow = memo(function SiteRow({ site }) {
  const navigation = useNavigation();
  return (
    <SummaryCard
      title={site.name}
      caption={site.address}
      onPress={() => navigation.navigate('Site', { siteId: site.id })}
    >
      <Chip icon="speedometer-outline" label={plural(site.gaugeCount, 'gauge')} />
      <AttentionChips record={site} />
      {!site.mayOwn && !site.organisationId && <Chip tone="accent" icon="people-outline" label="Shared with you" />}
      <SyncChip record={site} />
    </SummaryCard>
  );
});
