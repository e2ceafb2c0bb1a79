import { randomUUID } from 'node:crypto';
import { distinct } from '../../../domain/collections.js';
import { mayManage, siteRoleOf } from '../../../domain/roles.js';
import { devicesHeardBy, heardDevices } from '../../data/heardDevices.js';
import { integrations, integrationsOf, lockIntegrations } from '../../data/integrations.js';
import { lockOrganisations, postsOf } from '../../data/organisations.js';
import { sensors } from '../../data/sensors.js';
import { holdUser, requireOrganisation, requireRecord } from '../access.js';
import { hashSecret, newSecret } from '../secrets.js';
import { transact } from '../transaction.js';
import { describeHeard, heardIdOf } from './heard.js';

/** The fields that make an integration an organisation's or, with none, the user's own. */
async function heldBy(transaction, userId, organisationId) {
  await holdUser(transaction, userId);
  if (!organisationId) return { ownerId: userId, organisationId: null };
  await lockOrganisations(transaction.db, [organisationId]);
  await requireOrganisation(transaction.db, userId, organisationId, 'engineer');
  return { ownerId: null, organisationId };
}

async function lockOwn({ db }, userId, id, needed) {
  await lockIntegrations(db, [id]);
  return (await requireRecord(db, userId, 'integration', id, needed)).record;
}

async function saveWithNewKey({ db }, integration) {
  const key = newSecret();
  await integrations.upsert(db, [{ ...integration, keyHash: hashSecret(key) }]);
  return { ...integrations.toWire(integration), key };
}

export const createIntegration = (app, userId, { id = randomUUID(), protocol, name, organisationId }) =>
  transact(app, async (transaction) => {
    const holder = await heldBy(transaction, userId, organisationId);
    // A repeat after a lost reply finds it made, with a key that nobody has seen.
    const made = (await integrations.byId(transaction.db, id)) && (await lockOwn(transaction, userId, id, 'engineer'));
    const integration = made ?? integrations.build({ id, ...holder, createdAt: transaction.now });
    return saveWithNewKey(transaction, { ...integration, protocol, name });
  });

/** Those that the user may use: their own, and those of organisations where they are an admin or an engineer. */
export async function listIntegrations({ db }, userId) {
  const posts = (await postsOf(db, userId)).filter(({ paused, role }) => !paused && mayManage(siteRoleOf(role)));
  const roles = new Map(posts.map(({ organisationId, role }) => [organisationId, siteRoleOf(role)]));
  const rows = await integrationsOf(db, userId, [...roles.keys()]);
  const heard = await devicesHeardBy(db, distinct(rows, 'id'));
  const describe = (row) => ({
    ...integrations.toWire(row),
    role: roles.get(row.organisationId) ?? 'owner',
    deviceCount: heard.get(row.id)?.deviceCount ?? 0,
  });
  return { integrations: rows.map(describe) };
}

/** The devices heard in the last 30 days, or the one with `serial`. */
export async function listDevices({ db }, { record }, { serial }) {
  const rows = serial
    ? await heardDevices.byIds(db, [heardIdOf({ integrationId: record.id, serial })])
    : await heardDevices.whereAny(db, 'sourceId', [record.id]);
  return { devices: rows.sort((a, b) => (a.id < b.id ? -1 : 1)).map(describeHeard), problem: record.problem };
}

export const changeIntegration = (app, { userId, record }, { name, organisationId }) =>
  transact(app, async (transaction) => {
    const isMoved = organisationId !== undefined && organisationId !== record.organisationId;
    const holder = isMoved && (await heldBy(transaction, userId, organisationId));
    const integration = await lockOwn(transaction, userId, record.id, isMoved ? 'owner' : 'engineer');
    const changed = { ...integration, ...holder, name: name ?? integration.name };
    await integrations.upsert(transaction.db, [changed]);
    return integrations.toWire(changed);
  });

/** Any keys that its sensors had before it took them over end too, so that nothing known earlier still works. */
export const replaceIntegrationKey = (app, { userId, record }) =>
  transact(app, async (transaction) => {
    const integration = await lockOwn(transaction, userId, record.id, 'engineer');
    const keyed = (await sensors.whereAny(transaction.db, 'integrationId', [record.id])).filter(
      ({ keyHash }) => keyHash,
    );
    await transaction.lockSites(distinct(keyed, 'siteId'));
    await sensors.update(
      transaction.db,
      keyed.map(({ id }) => ({ id, keyHash: null })),
      ['keyHash'],
    );
    return saveWithNewKey(transaction, integration);
  });

/** Its sensors stay linked, and go to the next integration of their account that hears them. */
export const deleteIntegration = (app, { userId, record }) =>
  transact(app, async (transaction) => {
    await lockOwn(transaction, userId, record.id, 'owner');
    await integrations.deleteWhere(transaction.db, 'id', [record.id]);
    return {};
  });
