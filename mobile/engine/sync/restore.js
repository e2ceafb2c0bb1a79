import { isRefused, waitingAgain } from '../queue/entries.js';
import { NOWHERE, removeUncoveredSites, writeBookmark } from './bookmark.js';

/**
 * The server has been restored from a backup. Everything that it acknowledged lately goes back into the queue at its
 * old place, ahead of newer changes, and the phone's copy is fetched afresh. The new epoch is stored only after
 * that, so a kill at any point leads here again.
 */
export async function startOver(account, bookmark, epoch) {
  const kept = await account.db.kept.readAll();
  await account.queue.update((queue) => {
    const queued = new Set(queue.map(({ seq }) => seq));
    const acknowledged = [
      ...kept.filter(({ seq }) => !queued.has(seq)),
      ...queue.filter(({ state }) => state === 'sent'),
    ];
    const replayed = acknowledged.map((entry) => ({ ...entry, replayed: true }));
    return { put: [...replayed, ...queue.filter(isRefused)].map(waitingAgain) };
  });
  // They are kept anew when acknowledged. One that the user now discards must not return at another restore.
  await account.db.kept.remove(kept);
  const next = { ...bookmark, ...NOWHERE, epoch };
  await writeBookmark(account, next);
  await removeUncoveredSites(account, next);
}
