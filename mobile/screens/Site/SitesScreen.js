import { useLayoutEffect, useState } from 'react';
import { ConfirmEmailPrompt } from '../../components/Account/ConfirmEmailPrompt.js';
import { BrowserNotices } from '../../components/Device/BrowserNotices.js';
import { InstallBanner } from '../../components/Device/Install.js';
import { SitesMap } from '../../components/Map/SitesMap.js';
import { SiteRow } from '../../components/Site/SiteRow.js';
import { ConnectionBanner } from '../../components/Sync/ConnectionBanner.js';
import { Button, EmptyState, Fab, List, Loading, Screen } from '../../components/ui/index.js';
import { useOrganisations } from '../../hooks/Organisation/useOrganisations.js';
import { useSites } from '../../hooks/Site/useSites.js';
import { useSyncSummary } from '../../hooks/Sync/useSyncStatus.js';
import { SPACE } from '../../styles/theme.js';

const SEARCH = { label: 'Search sites', textOf: (site) => `${site.name} ${site.address ?? ''}` };
const TOGGLES = { list: { title: 'Map', icon: 'map-outline' }, map: { title: 'List', icon: 'list' } };

const byAttention = (site) => (site.attention ? 'Needs attention' : 'Other sites');

export function SitesScreen({ navigation }) {
  const sites = useSites();
  const [view, setView] = useState('list');
  // Fetched here, so that a site made later with no signal can still be given to the user's organisation.
  useOrganisations();

  useLayoutEffect(() => {
    const toggle = () => setView(view === 'list' ? 'map' : 'list');
    navigation.setOptions({
      headerRight: () => <Button variant="text" {...TOGGLES[view]} onPress={toggle} />,
      headerRightContainerStyle: { paddingRight: SPACE.sm },
    });
  }, [navigation, view]);

  const list = (
    <List
      items={sites}
      renderItem={(site) => <SiteRow site={site} />}
      search={SEARCH}
      sectionOf={sites[0]?.attention ? byAttention : undefined}
      header={
        <>
          <ConnectionBanner />
          <BrowserNotices />
          <InstallBanner />
          <ConfirmEmailPrompt />
        </>
      }
      empty={<NoSites />}
    />
  );
  return (
    <Screen scroll={false} fab={<Fab title="New site" onPress={() => navigation.navigate('SiteForm')} />}>
      {view === 'map' ? <SitesMap fallback={list} /> : list}
    </Screen>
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
