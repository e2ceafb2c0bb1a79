import { members, membership, peopleOf } from '../../data/members.js';
import { sites } from '../../data/sites.js';
import { lockUser, users } from '../../data/users.js';
import { conflict, notFound } from '../../errors.js';
import { requireRole, writeAs } from '../access.js';
import { dropRecipient } from '../alerts/recipients.js';
import { noteEvent } from '../siteEvents.js';
import { transact, writeSites } from '../transaction.js';
import { withdrawInvitesOf } from './invites.js';

async function requireMember(db, siteId, userId) {
  const member = await membership(db, siteId, userId);
  if (member?.deletedAt !== null) throw notFound('member');
  return member;
}

/** Former members are included, so that their readings stay attributed. */
export const listPeople = async ({ db }, site) => ({ people: await peopleOf(db, site.id) });

/** The owner removes anyone else, and a member only themselves. Their readings stay. */
export function removeMember(app, actorId, { id: siteId }, userId) {
  const leaving = actorId === userId;
  return writeSites(app, [siteId], async (transaction) => {
    await requireRole(transaction.db, actorId, siteId, leaving ? 'member' : 'owner');
    const member = await requireMember(transaction.db, siteId, userId);
    if (member.role === 'owner') throw conflict('Hand the site over to a member before you leave it');
    const user = await users.byId(transaction.db, userId);
    await transaction.save(members, [{ ...member, deletedAt: transaction.now, deletedBy: actorId }]);
    await dropRecipient(transaction, siteId, user.email);
    await withdrawInvitesOf(transaction, siteId, user);
    await noteEvent(transaction, { siteId, action: leaving ? 'left' : 'removed', userId, doneBy: actorId });
    transaction.endStreams(userId, siteId);
    return {};
  });
}

/** Gives access back to a member whom a restore of the server paused. */
export function confirmMember(app, ownerId, { id: siteId }, userId) {
  return writeAs(app, { userId: ownerId, siteId, needed: 'owner' }, async (transaction) => {
    await transaction.save(members, [{ ...(await requireMember(transaction.db, siteId, userId)), paused: false }]);
    return {};
  });
}

/** Makes a member the owner. The former owner stays as a member. */
export function handOver(app, ownerId, { id: siteId }, userId) {
  return transact(app, async (transaction) => {
    // Held so that the site cannot pass to an account that is being deleted.
    await lockUser(transaction.db, userId);
    await transaction.lockSites([siteId]);
    await requireRole(transaction.db, ownerId, siteId, 'owner');
    const heir = await requireMember(transaction.db, siteId, userId);
    if (userId === ownerId) throw conflict('You already own this site');
    if (heir.paused) throw conflict('Confirm this member first');
    const former = await requireMember(transaction.db, siteId, ownerId);
    await transaction.save(members, [
      { ...former, role: 'member' },
      { ...heir, role: 'owner' },
    ]);
    await transaction.save(sites, [{ ...(await sites.byId(transaction.db, siteId)), ownerId: userId }]);
    await noteEvent(transaction, { siteId, action: 'handed-over', userId, doneBy: ownerId });
    return {};
  });
}
