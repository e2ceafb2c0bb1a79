import { groupBy } from '../../domain/collections.js';
import { ENTITIES, siteIdOf } from '../../domain/sync/entities.js';
import { changedPages, groupOfKey } from './pages.js';

/** Readings, replies and photos are stored per gauge and read when it opens. The rest is read at the start. */
export const isGaugeDetail = (entity) => ENTITIES[entity]?.storage === 'gauge';

/** The copy of what the server holds. `sites` has pages per site, and `details` pages per gauge. */
export function openRecords({ sites, details }) {
  async function planFor(table, records, groupOf) {
    const groups = groupBy(records, groupOf);
    const siteIds = [...new Set(records.map(siteIdOf))];
    const keys = (await Promise.all(siteIds.map((siteId) => table.keys(`${siteId}:`))))
      .flat()
      .filter((key) => groups.has(groupOfKey(key)));
    const pages = await table.readMany(keys);
    return changedPages(
      keys.map((key, index) => [key, pages[index]]),
      groups,
    );
  }

  return {
    readSites: async () => (await sites.readAll()).flat(),
    readGauge: async (siteId, gaugeId) => (await details.readAll(`${siteId}:${gaugeId}:`)).flat(),
    readSiteDetails: async (siteId) => (await details.readAll(`${siteId}:`)).flat(),
    storedSiteIds: async () => [...new Set((await sites.keys()).map(groupOfKey))],

    /** Says which of these records are new to the phone. `write` stores them, and is safe to repeat after a kill. */
    async plan(records) {
      const kinds = groupBy(records, ({ entity }) => isGaugeDetail(entity));
      const ofSites = await planFor(sites, kinds.get(false) ?? [], siteIdOf);
      const ofGauges = await planFor(details, kinds.get(true) ?? [], (record) => `${record.siteId}:${record.gaugeId}`);
      return {
        addedIds: new Set([...ofSites.added, ...ofGauges.added]),
        async write() {
          await sites.writeMany(ofSites.pages);
          await details.writeMany(ofGauges.pages);
          for (const { entity, deleted, siteId, id } of records) {
            if (deleted && entity === 'gauge') await details.clear(`${siteId}:${id}:`);
          }
        },
      };
    },

    // The site's own pages go last: while they exist, an interrupted removal is found and finished.
    async removeSite(siteId) {
      await details.clear(`${siteId}:`);
      await sites.clear(`${siteId}:`);
    },

    size: async () => (await sites.size()) + (await details.size()),
  };
}
