import { SitePlans } from '../../components/Plan/SitePlans.js';
import { SiteGate } from '../../components/Sync/Gates.js';
import { Screen } from '../../components/ui/index.js';

export function PlansScreen({ route }) {
  const { siteId, selectedId } = route.params;
  return (
    <SiteGate siteId={siteId}>
      {(site) => (
        <Screen scroll={false}>
          <SitePlans site={site} selectedId={selectedId} />
        </Screen>
      )}
    </SiteGate>
  );
}
