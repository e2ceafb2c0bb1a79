import { useMemo } from 'react';
import { byText } from '../../context/store/selectors/sites.js';
import { useRecords } from '../Sync/useRecords.js';

export function useZones(siteId) {
  const zones = useRecords('zone', { siteId });
  return useMemo(() => [...zones].sort(byText('name')), [zones]);
}
