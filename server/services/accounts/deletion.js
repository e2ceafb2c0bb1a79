import { distinct } from '../../../domain/collections.js';
import { deleteMatching, updateMatching } from '../../data/anyTable.js';
import { dropMailTo } from '../../data/jobs.js';
import { members } from '../../data/members.js';
import { sites } from '../../data/sites.js';
import { dropRecipient } from '../alerts/recipients.js';
import { schedulePurge } from '../purge/purge.js';
import { withdrawInvitesOf } from '../team/invites.js';
import { transact } from '../transaction.js';
import { holdUser } from '../access.js';
import { endSessions } from './sessions.js';

async function closeSite(transaction, site) {
  const closed = { ...site, ownerId: null, deletedAt: transaction.now, deletedBy: null };
  await transaction.save(sites, [closed]);
  await updateMatching(transaction.db, 'links', { siteId: site.id }, { revokedAt: transaction.now });
  await deleteMatching(transaction.db, 'sensors', { siteId: site.id });
  schedulePurge(transaction, 'site', closed, 0);
}

async function leaveSite(transaction, user, membership, withReadings) {
  const { siteId } = membership;
  await transaction.save(members, [
    { ...membership, userId: null, deletedAt: membership.deletedAt ?? transaction.now },
  ]);
  await dropRecipient(transaction, siteId, user.email);
  await withdrawInvitesOf(transaction, siteId, user);
  transaction.schedule('forgetUser', { siteId, userId: user.id, withReadings });
}

/**
 * Ends the account, its sessions and its sites' links now. Its sites are purged, and its name taken off other owners'
 * sites, as due work that starts at once. With `withReadings`, what it recorded on those sites is deleted too.
 */
export function deleteAccount(app, userId, { withReadings }) {
  return transact(app, async (transaction) => {
    const { db } = transaction;
    const user = await holdUser(transaction, userId);
    // Ended memberships count too: those sites still hold the user's readings.
    const siteIds = distinct(await members.whereAny(db, 'userId', [userId]), 'siteId');
    await transaction.lockSites(siteIds);
    for (const membership of await members.whereAny(db, 'userId', [userId])) {
      const site = await sites.byId(db, membership.siteId);
      if (membership.role === 'owner') await closeSite(transaction, site);
      else await leaveSite(transaction, user, membership, withReadings);
    }

    await endSessions(transaction, userId);
    await dropMailTo(db, user.email);
    for (const table of ['users', 'proofs', 'invites']) await deleteMatching(db, table, { email: user.email });
    return {};
  });
}
