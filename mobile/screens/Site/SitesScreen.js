import { useLayoutEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ConfirmEmailPrompt } from '../../components/Account/MailNotices.js';
import { BrowserNotices } from '../../components/Device/BrowserNotices.js';
import { InstallBanner } from '../../components/Device/Install.js';
import { ChoiceField } from '../../components/Form/index.js';
import { SitesMap } from '../../components/Map/SitesMap.js';
import { FoundRow } from '../../components/Site/FoundRow.js';
import { SitesTable } from '../../components/Site/SitesTable.js';
import { ConnectionBanner } from '../../components/Sync/ConnectionBanner.js';
import { Button, EmptyState, Fab, Inline, List, Loading, Screen, Stack } from '../../components/ui/index.js';
import { ScanButton } from '../../components/Visit/ScanButton.js';
import { VisitsUnderWay } from '../../components/Visit/VisitsUnderWay.js';
import { useIsDesk } from '../../hooks/Desk/useIsDesk.js';
import { useOrganisations } from '../../hooks/Organisation/useOrganisations.js';
import { useGaugeFinder } from '../../hooks/Site/useGaugeFinder.js';
import { useSiteFilter } from '../../hooks/Site/useSiteFilter.js';
import { useDeferredSensorNews } from '../../hooks/Sync/useDeferredSensorNews.js';
import { useSyncSummary } from '../../hooks/Sync/useSyncStatus.js';
import { HAS_MOUSE, SPACE } from '../../styles/theme.js';
import { siteText } from '../../utils/siteWords.js';

const TOGGLES = { list: { title: 'Map', icon: 'map-outline' }, map: { title: 'List', icon: 'list' } };

const NONE_LEFT = {
  all: { icon: 'archive-outline', title: 'All your sites are closed', message: 'Reopen one, or make a new site.' },
  mine: {
    icon: 'calendar-outline',
    title: 'Nothing of yours is due',
    message: 'A site that is assigned to you appears here in the week that its visit is due.',
  },
  overdue: { icon: 'checkmark-circle-outline', title: 'No visit is overdue' },
};

export function SitesScreen({ navigation }) {
  const isDesk = useIsDesk();
  const { sites, choice } = useSiteFilter();
  const findGauges = useGaugeFinder();
  const [view, setView] = useState('list');
  // Fetched here, so that a site made later with no signal can still be given to the user's organisation.
  useOrganisations();
  // Only the desk's table shows sensors' figures.
  useDeferredSensorNews(!isDesk);

  useLayoutEffect(() => {
    const toggle = () => setView(view === 'list' ? 'map' : 'list');
    navigation.setOptions({
      headerRight: () => (
        <Inline gap="xs">
          {!(isDesk && HAS_MOUSE) && <ScanButton />}
          <Button variant="text" {...TOGGLES[view]} onPress={toggle} />
        </Inline>
      ),
      headerRightContainerStyle: { paddingRight: SPACE.sm },
    });
  }, [navigation, view, isDesk]);

  const newSite = { title: 'New site', icon: 'add', onPress: () => navigation.navigate('SiteForm') };
  const filter = choice && <ChoiceField bare {...choice} />;
  const empty = choice ? <EmptyState {...NONE_LEFT[choice.value]} /> : <NoSites />;

  function sectionOf(row) {
    if (row.entity === 'gauge') return 'Gauges';
    return sites[0].attention && (row.attention ? 'Needs attention' : 'Other sites');
  }
  const list = isDesk ? (
    <Stack style={styles.desk}>
      <Notices />
      <SitesTable sites={sites} empty={empty}>
        {filter}
        <Button {...newSite} />
      </SitesTable>
    </Stack>
  ) : (
    <List
      items={sites}
      renderItem={(row) => <FoundRow found={row} />}
      search={{ label: 'Search sites', textOf: siteText, beyond: findGauges }}
      sectionOf={sectionOf}
      header={
        <>
          <Notices />
          {filter}
        </>
      }
      empty={empty}
    />
  );
  return (
    <Screen scroll={false} fab={!isDesk && <Fab {...newSite} />}>
      {view === 'map' ? <SitesMap fallback={list} /> : list}
    </Screen>
  );
}

function Notices() {
  return (
    <>
      <VisitsUnderWay />
      <ConnectionBanner />
      <BrowserNotices />
      <InstallBanner />
      <ConfirmEmailPrompt />
    </>
  );
}

function NoSites() {
  const { synced, syncing } = useSyncSummary();
  if (syncing && !synced) return <Loading message="Looking for your sites" />;
  return (
    <EmptyState
      icon="business-outline"
      title="Create your first site"
      message="A site is a building or structure that you watch. It holds your gauges, their readings and photos."
    />
  );
}

const styles = StyleSheet.create({ desk: { flex: 1, padding: SPACE.lg, paddingTop: SPACE.md } });
