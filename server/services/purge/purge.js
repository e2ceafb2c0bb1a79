import { RETENTION_DAYS } from '../../../domain/limits.js';
import { DAY } from '../../../domain/time.js';
import { deleteMatching, deleteSome, listTables } from '../../data/anyTable.js';
import { someRowsOfSite } from '../../data/feed.js';
import { FEED_TABLES } from '../../data/feedTables.js';
import { gauges } from '../../data/gauges.js';
import { photos, somePhotosOfGauge } from '../../data/photos.js';
import { readings } from '../../data/readings.js';
import { replies } from '../../data/replies.js';
import { writeSites } from '../transaction.js';

// What was deleted is kept for 30 days and then purged. Short of a whole site, an empty row stays behind: it tells a
// phone that comes back late of the deletion, and keeps that phone's edits from bringing the record back.

export const RETENTION = RETENTION_DAYS * DAY;
const ROWS_PER_STEP = 2000;
const GAUGES_PER_STEP = 20;
const KEPT_WITH_A_GAUGE = ['replies', 'reading_edits', 'thresholds', 'alerts', 'rollups', 'imports'];

export const isPastRetention = ({ deletedAt }, now) => deletedAt !== null && deletedAt + RETENTION <= now;

function removeFiles(transaction, rows) {
  for (const { id, storageKey } of rows)
    if (storageKey) transaction.schedule('removePhotoFiles', { photoId: id, storageKey });
}

async function erasePhotos(transaction, rows) {
  removeFiles(transaction, rows);
  const ids = rows.map(({ id }) => id);
  await photos.deleteWhere(transaction.db, 'id', ids);
}

/** Returns whether there is more to do, as do the purges below. */
async function emptyGauge(transaction, { id: gaugeId, siteId }) {
  const { db } = transaction;
  const somePhotos = await somePhotosOfGauge(db, gaugeId, ROWS_PER_STEP);
  await erasePhotos(transaction, somePhotos);
  if (somePhotos.length === ROWS_PER_STEP || (await deleteSome(db, 'readings', { gaugeId }, ROWS_PER_STEP)))
    return true;
  for (const { name, columns } of await listTables(db)) {
    if (!KEPT_WITH_A_GAUGE.includes(name)) continue;
    await deleteMatching(db, name, columns.includes('siteId') ? { siteId, gaugeId } : { gaugeId });
  }
  return false;
}

const PURGES = {
  async site(transaction, { id: siteId }) {
    const { db } = transaction;
    const someGauges = await someRowsOfSite(db, gauges, { siteId }, GAUGES_PER_STEP);
    for (const gauge of someGauges) {
      if (await emptyGauge(transaction, gauge)) return true;
      await gauges.deleteWhere(db, 'id', [gauge.id]);
    }
    if (someGauges.length > 0) return true;
    for (const { name, columns } of await listTables(db)) {
      if (name !== 'readings' && columns.includes('siteId')) await deleteMatching(db, name, { siteId });
    }
    await deleteMatching(db, 'feed_heads', { id: siteId });
    return false;
  },
  async gauge(transaction, gauge) {
    const blank = { label: '', latest: null, baseline: null, rate: null, stale: null, lat: null, lng: null };
    await gauges.upsert(transaction.db, [{ ...gauge, ...blank }]);
    return emptyGauge(transaction, gauge);
  },
  async reading(transaction, { id, siteId, gaugeId, takenAt, source, approval, authorId, changeId, seq, deletedAt }) {
    await erasePhotos(transaction, await photos.whereAny(transaction.db, 'readingId', [id]));
    for (const table of ['replies', 'reading_edits']) await deleteMatching(transaction.db, table, { readingId: id });
    await readings.upsert(transaction.db, [
      { id, siteId, gaugeId, takenAt, source, approval, authorId, changeId, seq, deletedAt, value: 0 },
    ]);
  },
  async reply(transaction, reply) {
    await replies.upsert(transaction.db, [{ ...reply, text: '' }]);
  },
  async photo(transaction, photo) {
    removeFiles(transaction, [photo]);
    await photos.upsert(transaction.db, [{ ...photo, storageKey: null }]);
  },
};

export const PURGED_ENTITIES = Object.keys(PURGES);

/** `deletedAt` names the deletion, so a record that was restored meanwhile is left alone. */
export function schedulePurge(transaction, entity, { id, siteId, deletedAt }, delay = RETENTION) {
  transaction.schedule('purge', { entity, id, siteId, deletedAt }, { delay });
}

export function purge(app, target) {
  return writeSites(app, [target.siteId], async (transaction) => {
    const row = await FEED_TABLES[target.entity].byId(transaction.db, target.id);
    if (row?.deletedAt !== target.deletedAt) return;
    if (await PURGES[target.entity](transaction, row)) transaction.schedule('purge', target);
  });
}
