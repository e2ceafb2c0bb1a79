import { randomUUID } from 'node:crypto';
import { distinct, groupBy, indexById } from '../../../domain/collections.js';
import { higherRole } from '../../../domain/roles.js';
import { deleteInvitesOf } from '../../data/invites.js';
import { members } from '../../data/members.js';
import { sites } from '../../data/sites.js';
import { users } from '../../data/users.js';
import { rolesBySite } from '../access.js';
import { dropRecipient } from '../alerts/recipients.js';
import { noteEvents } from '../siteEvents.js';

// Every way onto a site, and every way off one, goes through this file. The sites must be locked.

/**
 * Gives roles. Each grant is `{siteId, userId, role, staff, paused}`, with the person's `former` row if they have one.
 * With `doneBy`, each site's activity tells of it.
 */
export async function grantRoles(transaction, grants, doneBy) {
  const events = [];
  const rows = grants.map(({ former, siteId, userId, role, staff = false, paused = false }) => {
    const joins = former?.deletedAt !== null;
    if (joins) events.push({ siteId, action: 'joined', doneBy: userId });
    else if (former.role !== role) events.push({ siteId, action: 'role-changed', userId, role, doneBy });
    return members.build({
      ...{ id: former?.id ?? randomUUID(), siteId, userId, role, staff, paused },
      highestRole: [former?.highestRole, former?.role, role].reduce(higherRole),
      createdAt: joins ? transaction.now : former.createdAt,
    });
  });
  await transaction.save(members, rows);
  if (doneBy) await noteEvents(transaction, events);
}

/** What was assigned to the leaver passes to the successor where they are on the site, and else to an owner. */
async function handOnAssignments(transaction, siteIds, leaverId, successorId) {
  const assigned = (await sites.byIds(transaction.db, siteIds)).filter(({ assigneeId }) => assigneeId === leaverId);
  if (assigned.length === 0) return;
  const roles = successorId ? await rolesBySite(transaction.db, successorId, distinct(assigned, 'id')) : new Map();
  await transaction.save(
    sites,
    assigned.map((site) => ({ ...site, assigneeId: roles.has(site.id) ? successorId : site.ownerId })),
  );
}

/** Ends memberships, and with them their alert mail, invitations, assignments and event streams. Readings stay. */
export async function endMemberships(transaction, rows, { doneBy, successorId = doneBy }) {
  const { db, now } = transaction;
  await transaction.save(
    members,
    rows.map((row) => ({ ...row, deletedAt: now, deletedBy: doneBy })),
  );
  await noteEvents(
    transaction,
    rows.map(({ siteId, userId }) => ({ siteId, action: userId === doneBy ? 'left' : 'removed', userId, doneBy })),
  );
  const people = indexById(await users.byIds(db, distinct(rows, 'userId')));
  for (const [userId, ended] of groupBy(rows, (row) => row.userId)) {
    const siteIds = distinct(ended, 'siteId');
    for (const siteId of siteIds) await dropRecipient(transaction, siteId, people.get(userId).email);
    await deleteInvitesOf(db, people.get(userId), 'siteId', siteIds);
    await handOnAssignments(transaction, siteIds, userId, successorId);
    // One event is enough: the sync that it starts learns of every lost site.
    transaction.endStreams(userId, siteIds[0]);
  }
}
