import { useCallback } from 'react';
import { useStore } from 'react-redux';
import { selectRecord, selectRecords } from '../../context/store/selectors/records.js';
import { byText } from '../../context/store/selectors/sites.js';
import { matcher } from '../../utils/search.js';
import { siteText } from '../../utils/siteWords.js';

/**
 * Gives `find(query)`: the gauges of any site, as `{id, label, siteName}`. Words may name the site too, as in "mill
 * cellar", but one must be the gauge's own, or a site's name would list all its gauges.
 */
export function useGaugeFinder() {
  const store = useStore();
  return useCallback(
    (query) => {
      const state = store.getState();
      const words = query.split(/\s+/).map(matcher);
      const sites = selectRecords(state, 'site');
      const inSite = new Map([...sites].map(([id, site]) => [id, words.map((holds) => holds(siteText(site)))]));
      const found = [...selectRecords(state, 'gauge').values()].filter(({ label, zoneId, siteId }) => {
        const own = words.map((holds) => holds(`${label} ${selectRecord(state, 'zone', zoneId)?.name ?? ''}`));
        return own.includes(true) && own.every((isOwn, index) => isOwn || inSite.get(siteId)[index]);
      });
      return found
        .map(({ entity, id, label, siteId }) => ({ entity, id, label, siteName: sites.get(siteId).name }))
        .sort((a, b) => byText('siteName')(a, b) || byText('label')(a, b));
    },
    [store],
  );
}
