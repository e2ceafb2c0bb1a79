import { useCallback } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { selectSiteOverview } from '../../context/store/selectors/siteOverview.js';
import { useNow } from '../ui/useNow.js';

/** These sites with all that their table shows. */
export function useSiteOverviews(sites) {
  const now = useNow();
  const select = useCallback((state) => sites.map((site) => selectSiteOverview(state, site, now)), [sites, now]);
  return useSelector(select, shallowEqual);
}
