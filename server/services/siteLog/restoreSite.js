import { distinct } from '../../../domain/collections.js';
import { mayOwn, ONLY_FOR } from '../../../domain/roles.js';
import { toIso } from '../../../domain/time.js';
import { rolesOf } from '../../data/members.js';
import { sites } from '../../data/sites.js';
import { forbidden, notFound } from '../../errors.js';
import { isPastRetention, RETENTION } from '../purge/purge.js';
import { writeSites } from '../transaction.js';
import { needsRestoring, UNDELETED } from './restore.js';

export async function listDeletedSites({ db, now }, userId) {
  const owned = (await rolesOf(db, userId)).filter(({ role }) => mayOwn(role));
  const restorable = owned.filter((site) => site.deletedAt !== null && !isPastRetention(site, now()));
  const rows = await sites.byIds(db, distinct(restorable, 'siteId'));
  return {
    sites: rows.map(({ id, name, deletedAt }) => ({ id, name, restorableUntil: toIso(deletedAt + RETENTION) })),
  };
}

/** Its people and links come back with it, and phones fetch it as they do a site that they have joined. */
export function restoreSite(app, userId, siteId) {
  return writeSites(app, [siteId], async (transaction) => {
    // Not `requireRole`, for which a deleted site does not exist.
    const [membership] = await rolesOf(transaction.db, userId, [siteId]);
    if (!membership) throw notFound('site');
    if (!mayOwn(membership.role)) throw forbidden(ONLY_FOR.owner);
    const site = await sites.byId(transaction.db, siteId);
    if (needsRestoring(site, siteId, transaction.now, 'site'))
      await transaction.save(sites, [{ ...site, ...UNDELETED }]);
    return {};
  });
}
