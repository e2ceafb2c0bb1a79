import { RETENTION_DAYS } from '../../domain/limits.js';
import { DAY } from '../../domain/time.js';
import { photoFile } from '../database/folder.js';
import { forgetCachedWhere } from './cache.js';
import { serverTimeOf } from './clock.js';
import { selectKeptAt } from './offline.js';
import { isUpload, uploadedFileId } from './queue/entries.js';
import { copiesAhead } from './sitePictures.js';

const bytesOf = (files) => files.reduce((sum, { size }) => sum + size, 0);
const filesOf = (entries) => new Set(entries.filter(isUpload).map((entry) => photoFile(uploadedFileId(entry))));

export async function measureSpace(account) {
  const { db } = account;
  const queued = filesOf(await account.queue.read());
  const own = await db.ownPhotos.list();
  const unsentPhotos = bytesOf(own.filter(({ name }) => queued.has(name)));
  const usage = {
    records: (await db.records.size()) + (await db.kept.size()),
    photos: bytesOf(own) - unsentPhotos,
    cache: (await db.cache.size()) + bytesOf(await db.cachedPhotos.list()),
    unsent: (await db.queue.size()) + (await db.drafts.size()) + bytesOf(await db.draftPhotos.list()) + unsentPhotos,
  };
  return { ...usage, total: usage.records + usage.photos + usage.cache + usage.unsent };
}

/**
 * Drops the changes and photos that the server confirmed over 30 days ago. Their age is counted up to the last sync
 * and by the server's clock, so neither a wrong clock nor weeks offline can drop what a restore would need.
 */
export function forgetOldChanges(account) {
  const { db } = account;
  return account.queue.update(async (queue) => {
    const bookmark = await db.meta.read('place');
    const cutoff = bookmark?.anchor ? serverTimeOf(bookmark.anchor) - RETENTION_DAYS * DAY : -Infinity;
    const kept = await db.kept.readAll();
    await db.kept.remove(kept.filter(({ confirmedAt }) => confirmedAt < cutoff));
    const needed = filesOf([...queue, ...kept.filter(({ confirmedAt }) => confirmedAt >= cutoff)]);
    await db.ownPhotos.removeWhere((name) => !needed.has(name));
  });
}

export async function freeSpace(account) {
  await forgetCachedWhere(
    account,
    (siteId) => !selectKeptAt(account.getState(), siteId),
    copiesAhead(account.getState()),
  );
  await forgetOldChanges(account);
}
