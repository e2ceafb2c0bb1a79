import { SwitchField } from '../../components/Form/index.js';
import { Banner, Card, EmptyState, List, ProgressBar, Screen, Text } from '../../components/ui/index.js';
import { useAction } from '../../hooks/ui/useAction.js';
import { useOfflineSite } from '../../hooks/Sync/useOfflineSite.js';
import { useOpenSites } from '../../hooks/Site/useSites.js';
import { formatAgo, plural } from '../../utils/format.js';

const SEARCH = { label: 'Search sites', textOf: (site) => site.name };

export function OfflineSitesScreen() {
  return (
    <Screen scroll={false}>
      <List
        items={useOpenSites()}
        renderItem={(site) => <OfflineSite key={site.id} site={site} />}
        search={SEARCH}
        header={
          <Text variant="caption">
            Every site, gauge and typed reading is already on this device, with up to 50 MB of plans and location
            photos. Keeping a site offline adds the rest of those, its sensor charts, recent sensor readings and
            thumbnails.
          </Text>
        }
        empty={<EmptyState icon="business-outline" title="No sites yet" message="Create one on the Sites tab." />}
      />
    </Screen>
  );
}

function OfflineSite({ site }) {
  const { kept, keptAt, progress, error, keep, release } = useOfflineSite(site.id);
  const [toggle] = useAction(kept ? release : keep);
  const hint = progress
    ? 'Downloading…'
    : kept && keptAt
      ? `Downloaded ${formatAgo(keptAt)}`
      : plural(site.gaugeCount, 'gauge');
  return (
    <Card>
      <SwitchField label={site.name} hint={hint} value={kept || progress !== null} onChange={toggle} />
      {progress && <ProgressBar label={`Downloading ${site.name}`} value={progress.done / progress.total} />}
      {error ? <Banner tone="warning" message={error.message} action={{ title: 'Try again', onPress: keep }} /> : null}
    </Card>
  );
}
