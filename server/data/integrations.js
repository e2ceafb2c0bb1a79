import { isAnyOf, locking } from './dialect.js';
import { defineTable } from './table.js';

/** It has an `ownerId` or an `organisationId`. `problem`, `{at, reason}`, is why its last post could not be read. */
export const integrations = defineTable(
  'integrations',
  {
    id: 'plain',
    ownerId: 'plain',
    organisationId: 'plain',
    protocol: 'plain',
    name: 'plain',
    keyHash: 'plain',
    problem: 'json',
    createdAt: 'time',
  },
  { hidden: ['keyHash'] },
);

/** Guards an integration and its heard devices, and gives the rows. Take it before any site's lock. */
export const lockIntegrations = (db, ids) =>
  ids.length === 0
    ? []
    : integrations.all(
        locking(
          db,
          integrations
            .select(db)
            .where(isAnyOf(db, 'id', ids))
            .orderBy('id'),
        ),
      );

export function integrationsOf(db, userId, organisationIds) {
  const held = (is) => is.or([is('ownerId', '=', userId), isAnyOf(db, 'organisationId', organisationIds)]);
  return integrations.all(integrations.select(db).where(held).orderBy('createdAt'));
}

/** Gives an organisation those of a user's integrations that feed its sites and no others. */
export function passIntegrationsWithSites(db, userId, organisationId) {
  const sitesFed = ({ selectFrom }) =>
    selectFrom('sensors')
      .innerJoin('sites', 'sites.id', 'sensors.siteId')
      .select('sites.id')
      .whereRef('sensors.integrationId', '=', 'integrations.id')
      .where('sensors.deletedAt', 'is', null);
  return db
    .updateTable('integrations')
    .set({ ownerId: null, organisationId })
    .where('ownerId', '=', userId)
    .where((is) => is.exists(sitesFed(is)))
    .where((is) => is.not(is.exists(sitesFed(is).where('sites.organisationId', 'is distinct from', organisationId))))
    .execute();
}
