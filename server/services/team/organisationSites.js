import { distinct } from '../../../domain/collections.js';
import { mayManage, mayOwn, siteRoleOf } from '../../../domain/roles.js';
import { passIntegrationsWithSites } from '../../data/integrations.js';
import { membership, membershipsOn } from '../../data/members.js';
import { lockOrganisations, staffOf } from '../../data/organisations.js';
import { sites } from '../../data/sites.js';
import { conflict, forbidden, notFound } from '../../errors.js';
import { holdUser, organisationRole, requireOrganisation, visibleSites } from '../access.js';
import { noteEvents } from '../siteEvents.js';
import { transact } from '../transaction.js';
import { endMemberships, grantRoles } from './memberships.js';

// Staff reach their organisation's sites through ordinary rows of `members`, marked `staff`, which are written here and
// in staff.js. So access, the feed, events and alert mail know nothing of organisations.

/** Locks all the sites of a locked organisation, deleted ones too, and gives them. */
export async function lockSitesOf(transaction, organisationId) {
  const read = () => sites.whereAny(transaction.db, 'organisationId', [organisationId]);
  await transaction.lockSites(distinct(await read(), 'id'));
  return read();
}

/**
 * Gives locked sites to a locked organisation or, with null, to `userId` alone. The new holder's people join them, the
 * former organisation's staff leave them, and outsiders stay.
 */
export async function passSites(transaction, rows, organisationId, userId, { justMade = false } = {}) {
  const { db } = transaction;
  const people = organisationId ? await staffOf(db, organisationId) : [{ userId, role: 'admin' }];
  const adminIds = distinct(
    people.filter(({ role }) => role === 'admin'),
    'userId',
  );
  const ownerId = adminIds.includes(userId) ? userId : adminIds[0];
  await transaction.save(
    sites,
    rows.map((site) => ({ ...site, organisationId, ownerId })),
  );

  const present = await membershipsOn(db, distinct(rows, 'id'));
  // The maker of a new site has no past on it, so is not remembered as having owned it.
  const formerRows = new Map(present.map((row) => [row.siteId + row.userId, justMade ? { id: row.id } : row]));
  const grants = rows.flatMap(({ id: siteId }) =>
    people.map((person) => ({
      siteId,
      userId: person.userId,
      role: siteRoleOf(person.role),
      staff: Boolean(organisationId),
      paused: person.paused,
      former: formerRows.get(siteId + person.userId),
    })),
  );
  await grantRoles(transaction, grants, userId);

  const staying = new Set(distinct(people, 'userId'));
  const leaving = present.filter((row) => row.staff && row.deletedAt === null && !staying.has(row.userId));
  await endMemberships(transaction, leaving, { doneBy: userId });
}

/** Moves sites that the user owns into an organisation or, with null, out of one and to the user. All move or none. */
export function moveSites(app, userId, siteIds, organisationId) {
  return transact(app, async (transaction) => {
    const { db } = transaction;
    await holdUser(transaction, userId);
    const held = distinct([...(await sites.byIds(db, siteIds)), { organisationId }], 'organisationId');
    await lockOrganisations(db, held);
    if (organisationId) await requireOrganisation(db, userId, organisationId, 'engineer');
    await transaction.lockSites(siteIds);

    const visible = await visibleSites(db, userId, siteIds);
    if (visible.length < new Set(siteIds).size) throw notFound('site');
    if (!visible.every(({ role }) => mayOwn(role))) throw forbidden();
    const moving = (await sites.byIds(db, siteIds)).filter((site) => site.organisationId !== organisationId);
    if (distinct(moving, 'organisationId').some((id) => !held.includes(id))) {
      throw conflict('Someone else has just moved one of these sites. Try again.');
    }

    await passSites(transaction, moving, organisationId, userId);
    if (organisationId) await passIntegrationsWithSites(db, userId, organisationId);
    const action = organisationId ? 'moved-in' : 'moved-out';
    await noteEvents(
      transaction,
      moving.map(({ id }) => ({ siteId: id, action, doneBy: userId })),
    );
    return { moved: moving.length };
  });
}

/**
 * Puts the staff on sites that a sync has just made in their organisation. If their maker may not add sites to it, as
 * after a removal while offline, the sites stay the maker's own and no work is lost.
 */
async function staffNewSites(transaction, userId, made) {
  const organisationIds = distinct(made, 'organisationId');
  if (organisationIds.length === 0) return;
  // The sync already holds sites, so this can meet a change of staff head on. The loser of that runs again.
  await lockOrganisations(transaction.db, organisationIds);
  for (const id of organisationIds) {
    const allowed = mayManage(await organisationRole(transaction.db, userId, id));
    const rows = made.filter(({ organisationId }) => organisationId === id);
    await passSites(transaction, rows, allowed ? id : null, userId, { justMade: true });
  }
}

/** A site assigned to someone who is not on it, as when they left meanwhile, keeps the assignee that it had. */
async function undoStrayAssignment(transaction, { before, after }) {
  if ((await membership(transaction.db, after.id, after.assigneeId))?.deletedAt === null) return;
  const site = await sites.byId(transaction.db, after.id);
  await transaction.save(sites, [{ ...site, assigneeId: before?.assigneeId ?? null }]);
}

/** What follows for people when a sync has written these `{before, after}` changes of sites. */
export async function afterSitesChanged(transaction, userId, changes) {
  await staffNewSites(
    transaction,
    userId,
    changes.filter(({ before }) => !before).map(({ after }) => after),
  );
  const assigned = changes.filter(({ before, after }) => after.assigneeId && after.assigneeId !== before?.assigneeId);
  for (const change of assigned) await undoStrayAssignment(transaction, change);
}
