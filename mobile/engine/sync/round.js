import { syncChanged } from '../../context/store/slices/sync.js';
import { exchangeAll } from './exchange.js';
import { uploadNextPhoto } from './photos.js';

/** A full sync. Changes go again after each photo, so that a new reading never waits behind a long line of them. */
export async function syncRound(account) {
  account.rounds += 1;
  account.dispatch(syncChanged({ syncing: true }));
  try {
    do await exchangeAll(account);
    while (await uploadNextPhoto(account));
    account.dispatch(syncChanged({ error: null }));
  } catch (error) {
    account.dispatch(syncChanged({ error: error.message }));
    throw error;
  } finally {
    account.rounds -= 1;
    account.dispatch(syncChanged({ syncing: account.rounds > 0 }));
  }
}
