import { members, membership, peopleOf } from '../../data/members.js';
import { sites } from '../../data/sites.js';
import { lockUser, users } from '../../data/users.js';
import { conflict, notFound } from '../../errors.js';
import { requireRole } from '../access.js';
import { dropRecipient } from '../alerts/recipients.js';
import { noteEvent } from '../record/events.js';
import { transact, writeSites } from '../work.js';
import { writeAsOwner } from './asOwner.js';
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
  return writeSites(app, [siteId], async (work) => {
    await requireRole(work.db, actorId, siteId, leaving ? 'member' : 'owner');
    const member = await requireMember(work.db, siteId, userId);
    if (member.role === 'owner') throw conflict('Hand the site over to a member before you leave it');
    const user = await users.byId(work.db, userId);
    await work.save(members, [{ ...member, deletedAt: work.now, deletedBy: actorId }]);
    await dropRecipient(work, siteId, user.email);
    await withdrawInvitesOf(work, siteId, user);
    await noteEvent(work, { siteId, action: leaving ? 'left' : 'removed', userId, doneBy: actorId });
    work.endStreams(userId, siteId);
    return {};
  });
}

/** Gives access back to a member whom a restore of the server paused. */
export function confirmMember(app, ownerId, { id: siteId }, userId) {
  return writeAsOwner(app, ownerId, siteId, async (work) => {
    await work.save(members, [{ ...(await requireMember(work.db, siteId, userId)), paused: false }]);
    return {};
  });
}

/** Makes a member the owner. The former owner stays as a member. */
export function handOver(app, ownerId, { id: siteId }, userId) {
  return transact(app, async (work) => {
    // Held so that the site cannot pass to an account that is being deleted.
    await lockUser(work.db, userId);
    await work.lockSites([siteId]);
    await requireRole(work.db, ownerId, siteId, 'owner');
    const heir = await requireMember(work.db, siteId, userId);
    if (userId === ownerId) throw conflict('You already own this site');
    if (heir.paused) throw conflict('Confirm this member first');
    const former = await requireMember(work.db, siteId, ownerId);
    await work.save(members, [
      { ...former, role: 'member' },
      { ...heir, role: 'owner' },
    ]);
    await work.save(sites, [{ ...(await sites.byId(work.db, siteId)), ownerId: userId }]);
    await noteEvent(work, { siteId, action: 'handed-over', userId, doneBy: ownerId });
    return {};
  });
}
