import { mayOwn } from '../../../domain/roles.js';
import { members, membership, peopleOf } from '../../data/members.js';
import { sites } from '../../data/sites.js';
import { lockUser } from '../../data/users.js';
import { conflict, notFound } from '../../errors.js';
import { requireRole, writeAs } from '../access.js';
import { letterheadOf } from '../letterhead.js';
import { noteEvent } from '../siteEvents.js';
import { transact } from '../transaction.js';
import { endMemberships, grantRoles } from './memberships.js';

/** A present member who is here by the site's own invitation. Staff come and go by their organisation's list. */
async function requireOwnMember(db, siteId, userId) {
  const member = await membership(db, siteId, userId);
  if (member?.deletedAt !== null) throw notFound('member');
  if (member.staff) throw conflict("Staff are on all of an organisation's sites. Change this in its staff list.");
  return member;
}

/** Former members are included, so that their readings stay attributed. */
export const listPeople = async ({ db }, site) => ({
  people: await peopleOf(db, site.id),
  organisationName: (await letterheadOf(db, site))?.name ?? null,
});

/** An owner removes anyone else, and others only themselves. */
export function removeMember(app, actorId, { id: siteId }, userId) {
  const needed = actorId === userId ? 'member' : 'owner';
  return writeAs(app, { userId: actorId, siteId, needed }, async (transaction) => {
    const member = await requireOwnMember(transaction.db, siteId, userId);
    if (mayOwn(member.role)) throw conflict('Hand the site over to a member before you leave it');
    await endMemberships(transaction, [member], { doneBy: actorId });
    return {};
  });
}

export function setMemberRole(app, actorId, { id: siteId }, userId, { role }) {
  return writeAs(app, { userId: actorId, siteId, needed: 'owner' }, async (transaction) => {
    const former = await requireOwnMember(transaction.db, siteId, userId);
    if (mayOwn(former.role)) throw conflict('Hand the site over to a member first');
    await grantRoles(transaction, [{ ...former, former, role }], actorId);
    return {};
  });
}

/** Gives access back to a member whom a restore of the server paused. */
export function confirmMember(app, actorId, { id: siteId }, userId) {
  return writeAs(app, { userId: actorId, siteId, needed: 'owner' }, async (transaction) => {
    await transaction.save(members, [{ ...(await requireOwnMember(transaction.db, siteId, userId)), paused: false }]);
    return {};
  });
}

/** Makes a member the owner. The former owner stays as a member. */
export function handOver(app, actorId, { id: siteId }, userId) {
  return transact(app, async (transaction) => {
    const { db } = transaction;
    // Held so that the site cannot pass to an account that is being deleted.
    await lockUser(db, userId);
    await transaction.lockSites([siteId]);
    await requireRole(db, actorId, siteId, 'owner');
    const site = await sites.byId(db, siteId);
    if (site.organisationId) throw conflict('This site belongs to an organisation. Take it out of that first.');
    const heir = await requireOwnMember(db, siteId, userId);
    if (userId === actorId) throw conflict('You already own this site');
    if (heir.paused) throw conflict('Confirm this member first');
    await grantRoles(transaction, [
      { siteId, userId: actorId, role: 'member', former: await membership(db, siteId, actorId) },
      { siteId, userId, role: 'owner', former: heir },
    ]);
    await transaction.save(sites, [{ ...site, ownerId: userId }]);
    await noteEvent(transaction, { siteId, action: 'handed-over', userId, doneBy: actorId });
    return {};
  });
}
