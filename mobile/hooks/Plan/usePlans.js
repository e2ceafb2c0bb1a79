import { useMemo } from 'react';
import { sitePins } from '../../../domain/pins.js';
import { byText } from '../../context/store/selectors/sites.js';
import { useWithLevels } from '../Alerts/useRules.js';
import { useGauges } from '../Gauge/useGauges.js';
import { useRecords } from '../Sync/useRecords.js';

const ICONS = { gauge: 'speedometer', point: 'git-merge' };

export function usePlans(siteId) {
  const plans = useRecords('plan', { siteId });
  return useMemo(() => [...plans].sort(byText('name')), [plans]);
}

/** The `sitePins` of a site as they are now, by label. */
export function usePins(siteId) {
  const gauges = useWithLevels(useGauges(siteId));
  const points = useRecords('point', { siteId });
  const plans = useRecords('plan', { siteId });
  return useMemo(
    () =>
      sitePins(gauges, points).map((pin) => ({
        ...pin,
        icon: ICONS[pin.entity],
        // A gauge names a deleted plan until the server has heard of the deletion.
        planId: plans.find(({ id }) => id === pin.planId)?.id,
      })),
    [gauges, points, plans],
  );
}
