import { createClient } from '../api/client.js';
import { AppError, expiredError } from '../api/errors.js';
import { openAccountDatabase } from '../database/account.js';
import { createLocks } from '../database/locks.js';
import { forgetCachedWhere } from './cache.js';
import { loadGauges } from './details.js';
import { readPreferences } from './preferences.js';
import { openQueue } from './queue/queue.js';
import { preferencesChanged } from '../context/store/slices/preferences.js';
import { recordsArrived } from '../context/store/slices/records.js';
import { syncChanged } from '../context/store/slices/sync.js';
import { NOWHERE, bookmarkShown, removeUncoveredSites, writeBookmark } from './sync/bookmark.js';
import { createLink } from './sync/link.js';

/**
 * One user on one server: the storage, queue and client that every operation of the store works with. Once closed it
 * can neither call the server nor change the state, so work still under way cannot reach the next account.
 */
export function createAccount({ platform, store, now, onExpired, onAlerts, onChange }, session) {
  const db = openAccountDatabase(platform, session);
  let client = null;

  const dispatch = (action) => account.closed || store.dispatch(action);
  const broadcast = (message) => platform.storage.broadcast({ account: db.name, ...message });
  const closedError = () => new AppError('cancelled', 'You have been signed out.');

  const account = {
    db,
    closed: false,
    routineNews: null,
    token: null,
    anchor: null,
    rounds: 0,
    now,
    newId: platform.newId,
    files: platform.files,
    report: platform.report,
    link: createLink(),
    getState: store.getState,
    subscribe: store.subscribe,
    dispatch,
    queue: openQueue({ db, dispatch, broadcast, newId: platform.newId }),
    inTurn: createLocks(),
    announce: (alerts) => account.closed || onAlerts(alerts),
    requestSync: () => onChange(),
    lock: (name, work) => db.lock(name, async () => (account.closed ? Promise.reject(closedError()) : work())),

    /** Changes the state of every tab. */
    publish(action) {
      dispatch(action);
      broadcast({ action });
    },

    client() {
      if (account.closed) throw closedError();
      if (!client) throw expiredError();
      return client;
    },

    setToken(token) {
      if (token === account.token) return;
      account.token = token;
      const onReach = (reachable) => dispatch(syncChanged({ reachable }));
      const { server } = session;
      client =
        token && createClient({ server, token, network: platform.network, onReach, onExpired: () => onExpired(token) });
    },

    close() {
      account.closed = true;
      client?.close();
    },
  };
  return account;
}

/** Reads what the first screen needs: a page or two per site, the queue, and no readings. */
export async function loadAccount(account) {
  const { db } = account;
  const loadSites = () =>
    db.lock('records', async () => account.dispatch(recordsArrived(await db.records.readSites())));
  const [bookmark, preferences, queue] = await Promise.all([
    db.meta.read('place'),
    readPreferences(account),
    account.queue.read(),
    loadSites(),
  ]);
  account.dispatch(preferencesChanged(preferences));
  if (bookmark) account.dispatch(bookmarkShown(bookmark));
  account.anchor = bookmark?.anchor ?? null;
  return queue;
}

/** The rate of a gauge with unsent readings is worked out from its others. */
export function loadGaugesWithUnsent(account, queue) {
  const readings = queue.filter(({ entity }) => entity === 'reading');
  return loadGauges(account, [...new Set(readings.map(({ gaugeId }) => gaugeId))]);
}

/** Removes what the server can send again. The queue, drafts and the changes kept for a restore stay. */
export function removeServerCopy(account) {
  return account.db.lock('sync', async () => {
    const bookmark = await account.db.meta.read('place');
    if (bookmark) await writeBookmark(account, { ...bookmark, ...NOWHERE });
    await removeUncoveredSites(account, NOWHERE);
    await forgetCachedWhere(account, () => true);
  });
}
