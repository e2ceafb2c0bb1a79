import { shallowEqual, useSelector } from 'react-redux';
import { selectSite, selectSites } from '../../context/store/selectors/sites.js';

export const useSites = () => useSelector(selectSites, shallowEqual);

export const useSite = (siteId) => useSelector((state) => selectSite(state, siteId));
