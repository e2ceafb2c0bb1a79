import { useCallback, useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { selectSiteOverview } from '../../context/store/selectors/siteOverview.js';
import { byText, selectSite, selectSites } from '../../context/store/selectors/sites.js';
import { useRecords } from '../Sync/useRecords.js';
import { useNow } from '../ui/useNow.js';

/** Closed ones too. */
export const useSites = () => useSelector(selectSites, shallowEqual);

export const useOpenSites = () =>
  useSelector((state) => selectSites(state).filter(({ closed }) => !closed), shallowEqual);

export const useSite = (siteId) => useSelector((state) => selectSite(state, siteId));

export function useZones(siteId) {
  const zones = useRecords('zone', { siteId });
  return useMemo(() => [...zones].sort(byText('name')), [zones]);
}

/** These sites with all that their table shows. */
export function useSiteOverviews(sites) {
  const now = useNow();
  const select = useCallback((state) => sites.map((site) => selectSiteOverview(state, site, now)), [sites, now]);
  return useSelector(select, shallowEqual);
}
