import { isOpenAlert } from '../../../domain/alerts.js';
import { siteIdOf } from '../../../domain/sync/entities.js';
import { isRefused, needsAnyOf, waitingAgain } from '../queue/entries.js';
import { recordsArrived } from '../../context/store/slices/records.js';
import { removeUncoveredSites, writeBookmark } from './bookmark.js';

/** A record that has moved to another site, as a sensor can, is taken off the pages of its old one. */
function departures(state, records) {
  return records.flatMap(({ entity, id, siteId, deleted }) => {
    const before = state.records.entities[entity]?.[id];
    return before && !deleted && before.siteId !== siteId ? [{ entity, id, siteId: before.siteId, deleted: true }] : [];
  });
}

/** A change that was refused for want of its gauge or site goes again when that turns up, as after a restore. */
const retryWhatNeeded = (account, addedIds) =>
  account.queue.update((queue) => ({
    put: queue.filter((entry) => isRefused(entry) && needsAnyOf(entry, addedIds)).map(waitingAgain),
  }));

/** Sites whose history is arriving, so that their alerts are old news. A site made on this phone has no history. */
function arrivingSites(account, bookmark, siteIds) {
  const made = account.getState().queue.filter(({ action, replayed }) => action === 'create' && !replayed);
  const known = new Set([...bookmark.siteIds, ...made.map(({ recordId }) => recordId)]);
  return [...bookmark.arriving, ...siteIds.filter((id) => !known.has(id))];
}

/** Stores a reply's records, and only then its cursor. Returns the ids of new records, and of the user's sites. */
export async function takePage(account, bookmark, reply) {
  await removeUncoveredSites(account, bookmark);

  const lost = new Set(reply.records.filter(({ entity, deleted }) => entity === 'site' && deleted).map(({ id }) => id));
  // A server that no longer knows the cursor cannot tell which sites were lost, and names those that remain.
  for (const id of reply.siteIds ? bookmark.siteIds : []) if (!reply.siteIds.includes(id)) lost.add(id);
  const records = reply.records.filter((record) => !lost.has(siteIdOf(record)));
  const changed = [...departures(account.getState(), records), ...records];

  const { addedIds, write } = await account.db.records.plan(changed);
  if (addedIds.size > 0) await retryWhatNeeded(account, addedIds);
  if (changed.length > 0) {
    await account.db.lock('records', async () => {
      await write();
      account.publish(recordsArrived(changed));
    });
  }

  const siteIds = [...new Set([...bookmark.siteIds, ...records.map(siteIdOf)])].filter((id) => !lost.has(id));
  const arriving = arrivingSites(account, bookmark, siteIds);
  const received = (bookmark.progress?.received ?? 0) + reply.records.length;
  const next = { ...bookmark, cursor: reply.cursor, epoch: reply.epoch, siteIds };
  if (reply.more) Object.assign(next, { arriving, progress: { received, remaining: reply.remaining } });
  else Object.assign(next, { arriving: [], progress: null, synced: true, lastSyncAt: reply.serverTime });
  await writeBookmark(account, next);
  if (lost.size > 0) await removeUncoveredSites(account, next);

  const isNews = (record) => record.entity === 'alert' && addedIds.has(record.id) && !arriving.includes(record.siteId);
  const alerts = records.filter((record) => isNews(record) && isOpenAlert(record));
  if (alerts.length > 0) account.announce(alerts);
  return { addedIds, siteIds };
}
