import { randomUUID } from 'node:crypto';
import { distinct } from '../../../domain/collections.js';
import { siteRoleOf } from '../../../domain/roles.js';
import { deleteInvitesOf } from '../../data/invites.js';
import { members } from '../../data/members.js';
import { lockOrganisations, staff, staffMember, staffOf } from '../../data/organisations.js';
import { sites } from '../../data/sites.js';
import { users } from '../../data/users.js';
import { invalidFields, notFound, Refusal } from '../../errors.js';
import { organisationRole, requireOrganisation } from '../access.js';
import { transact } from '../transaction.js';
import { endMemberships, grantRoles } from './memberships.js';
import { lockSitesOf } from './organisationSites.js';

/** Runs `task(transaction, organisation)` with the organisation locked, if the user still has the role `needed` on its sites. */
export const writeOrganisation = (app, { userId, organisationId, needed = 'owner' }, task) =>
  transact(app, async (transaction) => {
    await lockOrganisations(transaction.db, [organisationId]);
    const { record } = await requireOrganisation(transaction.db, userId, organisationId, needed);
    return task(transaction, record);
  });

async function requireStaffMember(db, organisationId, userId) {
  const person = await staffMember(db, organisationId, userId);
  if (!person) throw notFound('colleague');
  return person;
}

const membershipsBySite = async (db, userId) =>
  new Map((await members.whereAny(db, 'userId', [userId])).map((row) => [row.siteId, row]));

/** Writes a row of `staff`, and its copy on each of the organisation's sites. */
async function saveStaffMember(transaction, person, doneBy) {
  const { organisationId, userId, role, paused } = person;
  await staff.upsert(transaction.db, [person]);
  const siteIds = distinct(await lockSitesOf(transaction, organisationId), 'id');
  const former = await membershipsBySite(transaction.db, userId);
  const grant = { userId, role: siteRoleOf(role), staff: true, paused };
  await grantRoles(
    transaction,
    siteIds.map((siteId) => ({ ...grant, siteId, former: former.get(siteId) })),
    doneBy,
  );
}

/** Adds someone to a locked organisation. `former` is their row, if they have one. */
export function addToStaff(transaction, { organisationId, userId, role, former }, doneBy) {
  const { id = randomUUID(), createdAt = transaction.now } = former ?? {};
  return saveStaffMember(transaction, { id, organisationId, userId, role, paused: false, createdAt }, doneBy);
}

/**
 * Before someone leaves or takes a role other than admin: another admin must remain, who is named on the sites in their
 * place, and no open invitation may give them their old role back.
 */
async function stepDown(transaction, organisation, userId) {
  const { db } = transaction;
  const heir = (await staffOf(db, organisation.id)).find((other) => other.role === 'admin' && other.userId !== userId);
  if (!heir) {
    const message = `${organisation.name} would have no admin. Make a colleague an admin first, or close the organisation.`;
    throw new Refusal(409, 'last_admin', message);
  }
  const rows = await lockSitesOf(transaction, organisation.id);
  const named = rows.filter(({ ownerId }) => ownerId === userId);
  await transaction.save(
    sites,
    named.map((site) => ({ ...site, ownerId: heir.userId })),
  );
  const user = await users.byId(db, userId);
  await deleteInvitesOf(db, user, 'organisationId', [organisation.id]);
  await deleteInvitesOf(db, user, 'siteId', distinct(rows, 'id'));
}

/** Takes someone off a locked organisation and all its sites. */
export async function removeFromStaff(transaction, organisation, userId, { doneBy, successorId }) {
  const { db } = transaction;
  const person = await requireStaffMember(db, organisation.id, userId);
  await stepDown(transaction, organisation, userId);
  await staff.deleteWhere(db, 'id', [person.id]);
  const rows = await lockSitesOf(transaction, organisation.id);
  const memberships = await membershipsBySite(db, userId);
  const ending = rows.map(({ id }) => memberships.get(id)).filter((row) => row?.deletedAt === null);
  await endMemberships(transaction, ending, { doneBy, successorId });
}

/** An admin removes anyone, and others only themselves. Their sites are assigned to `assignTo`, or else to an admin. */
export function removeStaffMember(app, actorId, { id: organisationId }, userId, { assignTo }) {
  const needed = actorId === userId ? 'member' : 'owner';
  return writeOrganisation(app, { userId: actorId, organisationId, needed }, async (transaction, organisation) => {
    if (assignTo && (assignTo === userId || !(await organisationRole(transaction.db, assignTo, organisationId)))) {
      throw invalidFields({ assignTo: 'Must be a colleague who stays' });
    }
    await removeFromStaff(transaction, organisation, userId, { doneBy: actorId, successorId: assignTo });
    return {};
  });
}

export function setStaffRole(app, actorId, { id: organisationId }, userId, { role }) {
  return writeOrganisation(app, { userId: actorId, organisationId }, async (transaction, organisation) => {
    const person = await requireStaffMember(transaction.db, organisationId, userId);
    if (role === person.role) return {};
    if (role !== 'admin') await stepDown(transaction, organisation, userId);
    await saveStaffMember(transaction, { ...person, role }, actorId);
    return {};
  });
}

/** Gives access back to a colleague whom a restore of the server paused. */
export function confirmStaffMember(app, actorId, { id: organisationId }, userId) {
  return writeOrganisation(app, { userId: actorId, organisationId }, async (transaction) => {
    const person = await requireStaffMember(transaction.db, organisationId, userId);
    await saveStaffMember(transaction, { ...person, paused: false }, actorId);
    return {};
  });
}
