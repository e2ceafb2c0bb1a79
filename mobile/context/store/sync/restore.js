import { isRefused, isUpload, waitingAgain } from '../queue/entries.js';
import { NOWHERE, removeUncoveredSites, writePlace } from './place.js';

/**
 * The server has been restored from a backup. Everything that it acknowledged lately goes back into the queue at its
 * old place, ahead of newer changes, and the phone's copy is fetched afresh. The new epoch is stored only after
 * that, so a kill at any point leads here again.
 */
export async function startOver(account, place, epoch) {
  await account.queue.update(async (queue) => {
    const queued = new Set(queue.map(({ seq }) => seq));
    const kept = (await account.db.kept.readAll()).filter(({ seq }) => !queued.has(seq));
    const acknowledged = [...kept, ...queue.filter(({ state }) => state === 'sent')];
    const ownPhotos = new Set([...kept, ...queue].filter(isUpload).map(({ recordId }) => recordId));
    const replayed = acknowledged.map((entry) => ({ ...entry, replayed: true }));
    const unsent = queue.filter((entry) => isRefused(entry) || entry.state === 'waiting');
    return {
      put: [...replayed, ...unsent].map((entry) => ({
        ...waitingAgain(entry),
        mayBeUnknown: entry.mayBeUnknown || (entry.action === 'delete' && ownPhotos.has(entry.recordId)),
      })),
    };
  });
  const next = { ...place, ...NOWHERE, epoch };
  await writePlace(account, next);
  await removeUncoveredSites(account, next);
}
