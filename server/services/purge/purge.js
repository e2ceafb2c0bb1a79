import { distinct } from '../../../domain/collections.js';
import { RETENTION_DAYS } from '../../../domain/limits.js';
import { ENTITIES, entitiesUnder, entitiesWhere } from '../../../domain/sync/entities.js';
import { DAY } from '../../../domain/time.js';
import { deleteMatching, deleteSome, listTables } from '../../data/anyTable.js';
import { someRowsOfSite } from '../../data/feed.js';
import { FEED_TABLES } from '../../data/feedTables.js';
import { gauges } from '../../data/gauges.js';
import { writeSites } from '../transaction.js';

// What was deleted is kept for 30 days and then purged. Short of a whole site, an empty row stays behind: it tells a
// phone that comes back late of the deletion, and keeps that phone's edits from bringing the record back.

export const RETENTION = RETENTION_DAYS * DAY;
const ROWS_PER_STEP = 2000;
const GAUGES_PER_STEP = 20;

// The tables outside the feed that hold something of a record. All that have a `siteId` go with their site.
const KEPT_WITH = { gauge: ['reading_edits', 'rollups', 'imports', 'import_corrections'], reading: ['reading_edits'] };

export const isPastRetention = ({ deletedAt }, now) => deletedAt !== null && deletedAt + RETENTION <= now;

function removeFiles(transaction, rows) {
  for (const { id, storageKey } of rows) {
    if (storageKey) transaction.schedule('removePhotoFiles', { photoId: id, storageKey });
  }
}

/** Deletes some of an entity's rows that match, with their files. Returns whether there is more to do, as do the rest. */
async function deleteSomeOf(transaction, entity, { siteId, ...under }) {
  const { db } = transaction;
  const table = FEED_TABLES[entity];
  // A sensor's readings name only their gauge.
  if (entity === 'reading') return deleteSome(db, table.name, under, ROWS_PER_STEP);
  const rows = await someRowsOfSite(db, table, { siteId, ...under }, ROWS_PER_STEP);
  removeFiles(transaction, rows);
  await table.deleteWhere(db, 'id', distinct(rows, 'id'));
  return rows.length === ROWS_PER_STEP;
}

async function deleteAllUnder(transaction, entity, { id, siteId }) {
  const under = { [`${entity}Id`]: id };
  for (const child of entitiesUnder(entity).reverse()) {
    if (await deleteSomeOf(transaction, child, { siteId, ...under })) return true;
  }
  for (const { name, columns } of KEPT_WITH[entity] ? await listTables(transaction.db) : []) {
    if (!KEPT_WITH[entity].includes(name)) continue;
    await deleteMatching(transaction.db, name, columns.includes('siteId') ? { siteId, ...under } : under);
  }
  return false;
}

async function purgeSite(transaction, siteId) {
  const { db } = transaction;
  const someGauges = await someRowsOfSite(db, gauges, { siteId }, GAUGES_PER_STEP);
  for (const gauge of someGauges) {
    if (await deleteAllUnder(transaction, 'gauge', gauge)) return true;
    await gauges.deleteWhere(db, 'id', [gauge.id]);
  }
  if (someGauges.length > 0) return true;
  for (const entity of entitiesWhere(({ file }) => file)) {
    if (await deleteSomeOf(transaction, entity, { siteId })) return true;
  }
  for (const { name, columns } of await listTables(db)) {
    if (name !== 'readings' && columns.includes('siteId')) await deleteMatching(db, name, { siteId });
  }
  await deleteMatching(db, 'feed_heads', { id: siteId });
  return false;
}

async function purgeRecord(transaction, entity, row) {
  if (entity === 'site') return purgeSite(transaction, row.id);
  removeFiles(transaction, [row]);
  await FEED_TABLES[entity].upsert(transaction.db, [{ ...row, ...ENTITIES[entity].erased, storageKey: null }]);
  return deleteAllUnder(transaction, entity, row);
}

/** `deletedAt` names the deletion, so a record that was restored meanwhile is left alone. */
export function schedulePurge(transaction, entity, { id, siteId, deletedAt }, delay = RETENTION) {
  transaction.schedule('purge', { entity, id, siteId, deletedAt }, { delay });
}

export function purge(app, target) {
  return writeSites(app, [target.siteId], async (transaction) => {
    const row = await FEED_TABLES[target.entity].byId(transaction.db, target.id);
    if (row?.deletedAt !== target.deletedAt) return;
    if (await purgeRecord(transaction, target.entity, row)) transaction.schedule('purge', target);
  });
}
