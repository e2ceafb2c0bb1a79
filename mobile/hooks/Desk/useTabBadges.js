import { useOpenSites } from '../Site/useSites.js';
import { useSyncSummary } from '../Sync/useSyncStatus.js';

function badge(count, meaning, fill, ink) {
  if (count === 0) return null;
  const shown = count > 99 ? '99+' : count;
  // The label starts with the words on the screen, in their order, for those who steer by voice.
  return { shown, label: `${shown} ${meaning}`, fill, ink };
}

/** By tab, what waits there, as `{shown, label, fill, ink}`. The last two name colours. */
export function useTabBadges() {
  const openAlerts = useOpenSites().reduce((sum, site) => sum + site.openAlerts, 0);
  const { unsentCount, problemCount } = useSyncSummary();
  return {
    Alerts: badge(openAlerts, 'alerts open', 'dangerFill', 'onFill'),
    Sync:
      badge(problemCount, 'sync items to look at', 'dangerFill', 'onFill') ??
      badge(unsentCount, 'sync items waiting', 'warning', 'card'),
  };
}
