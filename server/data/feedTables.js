import { ENTITIES, entitiesUnder, entitiesWhere } from '../../domain/sync/entities.js';

/** Each entity's table, from the query file that its entry names. */
export const FEED_TABLES = {};
for (const [entity, { plural }] of Object.entries(ENTITIES)) {
  FEED_TABLES[entity] = (await import(`./${plural}.js`))[plural];
}

export const tablesWhere = (test) => entitiesWhere(test).map((entity) => FEED_TABLES[entity]);

/** What a site is made of. A phone gets these first, so that it is usable while the rest arrives. */
export const STRUCTURE_TABLES = tablesWhere(({ storage }) => storage === 'site');

/** What was recorded on a site. */
export const LOG_TABLES = tablesWhere(({ storage }) => storage === 'gauge');

/** The entities that go, and come back, with their gauge. */
export const UNDER_A_GAUGE = new Set(entitiesUnder('gauge'));
