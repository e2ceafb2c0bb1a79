import { distinct } from '../../../domain/collections.js';
import { mayOwn } from '../../../domain/roles.js';
import { deleteMatching, updateMatching } from '../../data/anyTable.js';
import { dropMailTo } from '../../data/jobs.js';
import { mailedCodes } from '../../data/mailedCodes.js';
import { members } from '../../data/members.js';
import { lockOrganisations, organisations, postsOf } from '../../data/organisations.js';
import { sites } from '../../data/sites.js';
import { deletedAccounts } from '../../data/users.js';
import { holdUser } from '../access.js';
import { dropRecipient, sitesMailing } from '../alerts/recipients.js';
import { schedulePurge } from '../purge/purge.js';
import { hashSecret } from '../secrets.js';
import { noteEvent } from '../siteEvents.js';
import { endMemberships } from '../team/memberships.js';
import { removeFromStaff } from '../team/staff.js';
import { transact } from '../transaction.js';
import { endSessions } from './sessions.js';

async function closeSite(transaction, site) {
  const closed = { ...site, ownerId: null, deletedAt: transaction.now, deletedBy: null };
  await transaction.save(sites, [closed]);
  await updateMatching(transaction.db, 'links', { siteId: site.id }, { revokedAt: transaction.now });
  await deleteMatching(transaction.db, 'sensors', { siteId: site.id });
  schedulePurge(transaction, 'site', closed, 0);
}

async function leaveSite(transaction, membership, withReadings) {
  const { siteId, userId, deletedAt } = membership;
  if (deletedAt === null) await endMemberships(transaction, [membership], { doneBy: userId });
  await transaction.save(members, [{ ...membership, userId: null, deletedAt: deletedAt ?? transaction.now }]);
  transaction.schedule('forgetUser', { siteId, userId, withReadings });
}

/**
 * Ends the account, its sessions and its sites' links now. Its own sites are purged, and its name taken off all others,
 * as due work that starts at once. With `withReadings`, what it recorded on those is deleted too. The last admin of an
 * organisation is refused.
 */
export function deleteAccount(app, userId, { withReadings }) {
  return transact(app, async (transaction) => {
    const { db } = transaction;
    const user = await holdUser(transaction, userId);
    const employers = async () => distinct(await postsOf(db, userId), 'organisationId');
    // Ended memberships count too: those sites still hold the user's readings.
    const memberships = () => members.whereAny(db, 'userId', [userId]);
    // Anyone can sign up with an address that is not theirs, and must not be able to stop its alerts that way.
    const mailing = async () => (user.emailConfirmedAt === null ? [] : sitesMailing(db, user.email));
    await lockOrganisations(db, await employers());
    await transaction.lockSites([...distinct(await memberships(), 'siteId'), ...(await mailing())]);

    for (const organisation of await organisations.byIds(db, await employers())) {
      await removeFromStaff(transaction, organisation, userId, { doneBy: userId });
    }
    for (const membership of await memberships()) {
      const owns = membership.deletedAt === null && mayOwn(membership.role);
      if (owns) await closeSite(transaction, await sites.byId(db, membership.siteId));
      else await leaveSite(transaction, membership, withReadings);
    }
    const stillMailing = await mailing();
    await transaction.lockSites(stillMailing);
    for (const siteId of stillMailing) {
      await dropRecipient(transaction, siteId, user.email);
      await noteEvent(transaction, { siteId, action: 'recipient-deleted' });
    }

    await endSessions(transaction, userId);
    await deleteMatching(db, 'cursor_bases', { userId });
    await deleteMatching(db, 'integrations', { ownerId: userId });
    await dropMailTo(db, user.email);
    for (const table of ['users', mailedCodes.name, 'invites']) await deleteMatching(db, table, { email: user.email });
    await deletedAccounts.insert(db, [{ id: hashSecret(userId) }]);
    return {};
  });
}

/** True only for an account that was deleted here. One that a restored server has never heard of was not. */
export const wasDeleted = async ({ db }, { userId }) => ({
  deleted: (await deletedAccounts.byId(db, hashSecret(userId))) !== null,
});
