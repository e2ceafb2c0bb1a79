import { distinct } from '../../../domain/collections.js';
import { deleteMatching, updateMatching } from '../../data/anyTable.js';
import { dropMailTo } from '../../data/jobs.js';
import { members } from '../../data/members.js';
import { sites } from '../../data/sites.js';
import { dropRecipient } from '../alerts/recipients.js';
import { schedulePurge } from '../purge/purge.js';
import { withdrawInvitesOf } from '../team/invites.js';
import { transact } from '../work.js';
import { holdUser } from './profile.js';
import { endSessions } from './sessions.js';

async function closeSite(work, site) {
  const closed = { ...site, ownerId: null, deletedAt: work.now, deletedBy: null };
  await work.save(sites, [closed]);
  await updateMatching(work.db, 'links', { siteId: site.id }, { revokedAt: work.now });
  await deleteMatching(work.db, 'sensors', { siteId: site.id });
  schedulePurge(work, 'site', closed, 0);
}

async function leaveSite(work, user, membership, withReadings) {
  const { siteId } = membership;
  await work.save(members, [{ ...membership, userId: null, deletedAt: membership.deletedAt ?? work.now }]);
  await dropRecipient(work, siteId, user.email);
  await withdrawInvitesOf(work, siteId, user);
  work.schedule('forgetUser', { siteId, userId: user.id, withReadings });
}

/**
 * Ends the account, its sessions and its sites' links now. Its sites are purged, and its name taken off other owners'
 * sites, as due work that starts at once. With `withReadings`, what it recorded on those sites is deleted too.
 */
export function deleteAccount(app, userId, { withReadings }) {
  return transact(app, async (work) => {
    const { db } = work;
    const user = await holdUser(work, userId);
    // Ended memberships count too: those sites still hold the user's readings.
    const siteIds = distinct(await members.whereAny(db, 'userId', [userId]), 'siteId');
    await work.lockSites(siteIds);
    for (const membership of await members.whereAny(db, 'userId', [userId])) {
      const site = await sites.byId(db, membership.siteId);
      if (site.ownerId === userId) await closeSite(work, site);
      else await leaveSite(work, user, membership, withReadings);
    }

    await endSessions(work, userId);
    await dropMailTo(db, user.email);
    for (const table of ['users', 'proofs', 'invites']) await deleteMatching(db, table, { email: user.email });
    return {};
  });
}
