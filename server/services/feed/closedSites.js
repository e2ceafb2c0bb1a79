import { isClosed } from '../../../domain/sites.js';

// Of a closed site a device holds only what lists it and what can still be done there. A device that held it whole is
// first told that it has lost the site, so it clears it out in the way that it clears any other. Its cursor then marks
// the site's role as closed, and so gets all of the site again when that is reopened.

const MARK = 'closed';

export const KEPT_WHEN_CLOSED = new Set(['site', 'member', 'link', 'report']);

/** The role that a cursor holds for a site of `viewsOf`. */
export const cursorRole = ({ role, closed }) => (closed ? MARK + role : role);

export const wasClosed = (position) => position.role.startsWith(MARK);

/** Marks sites as `closed`, and leaves out those that the device must clear first. Protocol 1 gets every site whole. */
export function viewsOf(sites, known, protocol) {
  for (const site of sites) site.closed = protocol > 1 && isClosed(site);
  return sites.filter(({ siteId, closed }) => !closed || !known.has(siteId) || wasClosed(known.get(siteId)));
}
