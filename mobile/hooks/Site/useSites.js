import { shallowEqual, useSelector } from 'react-redux';
import { selectSite, selectSites } from '../../context/store/selectors/sites.js';

/** Closed ones too. */
export const useSites = () => useSelector(selectSites, shallowEqual);

export const useOpenSites = () =>
  useSelector((state) => selectSites(state).filter(({ closed }) => !closed), shallowEqual);

export const useSite = (siteId) => useSelector((state) => selectSite(state, siteId));
