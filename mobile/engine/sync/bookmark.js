import { sitesRemoved } from '../../context/store/slices/records.js';
import { syncChanged } from '../../context/store/slices/sync.js';
import { forgetCached } from '../cache.js';

/**
 * A bookmark says how far this phone has synced. `siteIds` are the sites that the cursor covers, and `arriving` those
 * whose history is still coming.
 */
export const NOWHERE = { cursor: null, siteIds: [], arriving: [], progress: null, synced: false };

export const storedBookmark = ({ db }) => db.meta.read('place');

export async function readBookmark({ db, newId }) {
  const stored = await storedBookmark({ db });
  if (stored) return stored;
  const bookmark = { ...NOWHERE, deviceId: newId(), epoch: null, anchor: null, lastSyncAt: null };
  await db.meta.write('place', bookmark);
  return bookmark;
}

export const bookmarkShown = ({ progress, synced, lastSyncAt }) => syncChanged({ progress, synced, lastSyncAt });

export async function writeBookmark(account, bookmark) {
  await account.db.meta.write('place', { ...bookmark, anchor: account.anchor });
  account.publish(bookmarkShown(bookmark));
}

/**
 * Removes the sites that the cursor does not cover: lost ones, and those stored just before a kill. The feed will
 * either bring them whole or never mention them again.
 */
export function removeUncoveredSites(account, bookmark) {
  return account.db.lock('records', async () => {
    const covered = new Set(bookmark.siteIds);
    const shown = Object.keys(account.getState().records.entities.site ?? {});
    const uncovered = [...new Set([...(await account.db.records.storedSiteIds()), ...shown])].filter(
      (id) => !covered.has(id),
    );
    if (uncovered.length === 0) return;
    await forgetCached(account, uncovered);
    for (const siteId of uncovered) await account.db.records.removeSite(siteId);
    account.publish(sitesRemoved(uncovered));
  });
}
