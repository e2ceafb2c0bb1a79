import { DEVICE_DATES, formatPeriod } from '../../../domain/dates.js';
import { SiteGate } from '../../components/Sync/Gates.js';
import { SyncChip } from '../../components/Sync/SyncChip.js';
import { Card, Chip, EmptyState, Fab, Inline, List, Screen, Text } from '../../components/ui/index.js';
import { useDiary } from '../../hooks/Diary/useDiary.js';

const SEARCH = { label: 'Search the diary', textOf: ({ text }) => text };

export function DiaryScreen({ navigation, route }) {
  return <SiteGate siteId={route.params.siteId}>{(site) => <Diary site={site} navigation={navigation} />}</SiteGate>;
}

function Diary({ site, navigation }) {
  const entries = useDiary(site.id);
  const open = (entryId) => navigation.navigate('DiaryEntry', { siteId: site.id, entryId });
  return (
    <Screen scroll={false} fab={site.mayManage && <Fab title="Add entry" onPress={() => open()} />}>
      <List
        items={entries}
        search={SEARCH}
        header={<Text variant="caption">{site.name} · Entries are drawn on every chart of the site.</Text>}
        empty={
          <EmptyState
            icon="calendar-outline"
            title="Nothing in the diary"
            message={`${site.mayManage ? 'Note' : 'The site’s engineers note here'} what could explain movement: piling, a felled tree, a burst drain.`}
          />
        }
        renderItem={(entry) => (
          <Card onPress={site.mayManage ? () => open(entry.id) : undefined}>
            <Text variant="strong">{entry.text}</Text>
            <Inline>
              <Text variant="caption">{formatPeriod(DEVICE_DATES, entry.at, entry.until)}</Text>
              {entry.shared ? (
                <Chip label="Shared" tone="accent" icon="link" />
              ) : (
                <Chip label="Team only" icon="lock-closed" />
              )}
              <SyncChip record={entry} />
            </Inline>
          </Card>
        )}
      />
    </Screen>
  );
}
