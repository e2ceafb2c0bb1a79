import { useSite } from '../../hooks/Site/useSites.js';
import { Missing } from '../Sync/Missing.js';

/** Renders `children(site)` for as long as the site is on this device. */
export function SiteGate({ siteId, children }) {
  const site = useSite(siteId);
  return site ? children(site) : <Missing noun="site" />;
}
