import { atLeast, ONLY_FOR, siteRoleOf } from '../../domain/roles.js';
import { FEED_TABLES, UNDER_A_GAUGE } from '../data/feedTables.js';
import { gauges } from '../data/gauges.js';
import { integrations } from '../data/integrations.js';
import { rolesOf } from '../data/members.js';
import { organisations, staffMember } from '../data/organisations.js';
import { readings } from '../data/readings.js';
import { lockUser } from '../data/users.js';
import { forbidden, notFound, Refusal, unauthorized } from '../errors.js';
import { writeSites } from './transaction.js';

// The one place that decides who may reach a site. What each role may write is in domain/permissions.js.

/** Holds the account for this transaction. It may have been deleted since the request was let in. */
export async function holdUser(transaction, userId) {
  const user = await lockUser(transaction.db, userId);
  if (!user) throw unauthorized();
  return user;
}

/** The user's role on each of these sites that they are on, deleted ones included. */
export async function rolesBySite(db, userId, siteIds) {
  return new Map((await rolesOf(db, userId, siteIds)).map(({ siteId, role }) => [siteId, role]));
}

export async function visibleSites(db, userId, siteIds) {
  return (await rolesOf(db, userId, siteIds)).filter(({ deletedAt }) => deletedAt === null);
}

/** Returns the user's role. A stranger learns nothing: for them, the `thing` asked for does not exist. */
export async function requireRole(db, userId, siteId, needed = 'member', thing = 'site') {
  const [site] = await visibleSites(db, userId, [siteId]);
  if (!site) throw notFound(thing);
  if (!atLeast(site.role, needed)) throw forbidden(ONLY_FOR[needed]);
  return site.role;
}

/** As `writeSites`, for a job that needs a role. The role is read again under the lock, as it may just have changed. */
export const writeAs = (app, { userId, siteId, needed }, task) =>
  writeSites(app, [siteId], async (transaction) => {
    await requireRole(transaction.db, userId, siteId, needed);
    return task(transaction);
  });

/** The role that the user has on all of an organisation's sites, so `owner` for an admin, or null for an outsider. */
export async function organisationRole(db, userId, organisationId) {
  const person = await staffMember(db, organisationId, userId);
  return person && !person.paused ? siteRoleOf(person.role) : null;
}

const ONLY_FOR_STAFF = {
  engineer: "Only the organisation's admins and engineers can do this",
  owner: "Only the organisation's admins can do this",
};

/** Returns `{record, role}` for an organisation in which the user has the role `needed`. */
export async function requireOrganisation(db, userId, id, needed = 'member') {
  const role = await organisationRole(db, userId, id);
  const record = role && (await organisations.byId(db, id));
  if (!record) throw new Refusal(404, 'not_found', 'This organisation does not exist, or you are not on its staff');
  if (!atLeast(role, needed)) throw forbidden(ONLY_FOR_STAFF[needed]);
  return { record, role };
}

/** Returns `{record, role}` for an integration that is the user's own, or their organisation's. */
async function requireIntegration(db, userId, id, needed) {
  const record = await integrations.byId(db, id);
  if (record?.ownerId === userId) return { record, role: 'owner' };
  const role = record?.organisationId && (await organisationRole(db, userId, record.organisationId));
  if (!role) throw new Refusal(404, 'not_found', 'This integration does not exist, or is not yours');
  if (!atLeast(role, needed)) throw forbidden(ONLY_FOR_STAFF[needed]);
  return { record, role };
}

const isLive = (row) => row?.deletedAt === null;

/** Returns `{record, role}` for a record that the user may reach, and that is not deleted or under a deleted one. */
export async function requireRecord(db, userId, entity, id, needed = 'member') {
  if (entity === 'organisation') return requireOrganisation(db, userId, id, needed);
  if (entity === 'integration') return requireIntegration(db, userId, id, needed);
  const record = await FEED_TABLES[entity].byId(db, id);
  if (!isLive(record)) throw notFound(entity);
  if (UNDER_A_GAUGE.has(entity)) {
    const gauge = await gauges.byId(db, record.gaugeId);
    if (!isLive(gauge)) throw notFound(entity);
    record.siteId = gauge.siteId;
  }
  if ((entity === 'reply' || entity === 'photo') && !isLive(await readings.byId(db, record.readingId))) {
    throw notFound(entity);
  }
  return { record, role: await requireRole(db, userId, record.siteId, needed, entity) };
}
