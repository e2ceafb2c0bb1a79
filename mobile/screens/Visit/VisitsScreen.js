import { SiteGate } from '../../components/Sync/Gates.js';
import { EmptyState, List, Screen, SummaryCard, Text } from '../../components/ui/index.js';
import { VisitButton } from '../../components/Visit/VisitButton.js';
import { VisitState } from '../../components/Visit/VisitNotices.js';
import { useVisits, useWho } from '../../hooks/Visit/useVisits.js';
import { formatDate } from '../../utils/format.js';
import { visitHours } from '../../utils/siteWords.js';

export function VisitsScreen({ navigation, route }) {
  return <SiteGate siteId={route.params.siteId}>{(site) => <Visits site={site} navigation={navigation} />}</SiteGate>;
}

function Visits({ site, navigation }) {
  const who = useWho(site.id);
  const renderItem = (visit) => (
    <SummaryCard
      title={formatDate(visit.startedAt)}
      caption={`${visitHours(visit)}, by ${who(visit.authorIds)}`}
      figures={<VisitState visit={visit} />}
      onPress={() => navigation.navigate('VisitSummary', { visitId: visit.id })}
    >
      {visit.notes.length > 0 && <Text numberOfLines={2}>{visit.notes.join(' · ')}</Text>}
    </SummaryCard>
  );
  const empty = (
    <EmptyState
      icon="walk"
      title="No visits yet"
      message="A visit takes you from gauge to gauge, and records who came and what was skipped."
    />
  );
  return (
    <Screen scroll={false} footer={<VisitButton site={site} />}>
      <List items={useVisits(site.id)} renderItem={renderItem} empty={empty} />
    </Screen>
  );
}
