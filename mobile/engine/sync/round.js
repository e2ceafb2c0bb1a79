import { syncChanged } from '../../context/store/slices/sync.js';
import { sendChanges } from './exchange.js';
import { uploadNextFile } from './photos.js';

/** Runs part of a sync, and shows that it is under way and how it ended. */
export async function shownAsSyncing(account, task) {
  account.rounds += 1;
  account.dispatch(syncChanged({ syncing: true }));
  try {
    await task();
    account.dispatch(syncChanged({ error: null }));
  } catch (error) {
    account.dispatch(syncChanged({ error: error.message }));
    throw error;
  } finally {
    account.rounds -= 1;
    account.dispatch(syncChanged({ syncing: account.rounds > 0 }));
  }
}

/** A full sync, one call at a time. Changes go again after each file, and neither waits for the last page to come down. */
export const syncRound = (account) =>
  shownAsSyncing(account, async () => {
    for (;;) {
      const more = await sendChanges(account);
      if (!(await uploadNextFile(account)) && !more) return;
    }
  });
