import { createClient } from '../api/client.js';
import { openDevice } from '../database/device.js';
import { createAccount, loadAccount, loadGaugesWithUnsent } from './account.js';
import { sessionOperations } from './session.js';
import { accountClosed, sessionChanged, UNKNOWN_CONFIG } from '../context/store/slices/session.js';
import { syncChanged } from '../context/store/slices/sync.js';
import { createStore } from '../context/store/store.js';
import { startSyncLoop } from './sync/loop.js';

/**
 * One run of the app's data layer. `platform` gives it all that it touches: `{storage, files, secret, network, clock,
 * newId, report, defaultServer}`. It syncs only when asked, until `goLive` starts the loop.
 */
export function createEngine(platform) {
  const store = createStore();
  const device = openDevice(platform);
  const { storage, clock, report } = platform;
  const run = platform.newId();
  const alertHandlers = new Set();
  let account = null;
  let loop = null;
  let live = null;
  let stopFollowingTabs = null;

  const accountContext = {
    platform,
    store,
    now: () => ({ wall: clock.wall(), mono: clock.monotonic(), run }),
    onChange: () => loop?.request(),
    onAlerts: (alerts) => alertHandlers.forEach((handler) => handler(alerts)),
    async onExpired(token) {
      await storage.exclusive('session', async () => {
        const stored = await device.readSession();
        if (stored?.user && (await device.readToken(stored)) === token) await device.removeToken();
      });
      await follow();
      // Not awaited: an erasure waits for the sync that is waiting here.
      quietly(session.catchUp());
    },
  };

  async function refreshConfig() {
    const { server } = store.getState().session;
    const fetched = await createClient({ server, network: platform.network }).call('GET', '/config');
    const config = { ...fetched, known: true };
    if (server !== store.getState().session.server) return;
    store.dispatch(sessionChanged({ config }));
    await device.writeConfig(server, config);
  }

  // Being offline is no news: the stored copy serves until the next reconnection.
  const quietly = (work) =>
    work.catch((error) => ['offline', 'expired', 'cancelled'].includes(error.code) || report(error));

  function restartLoop() {
    loop?.stop();
    loop = null;
    if (!live) return;
    if (store.getState().session.server) quietly(refreshConfig());
    if (!account?.token) return;
    storage.requestPersistence().catch(report);
    loop = startSyncLoop(account, {
      onReconnect: () => quietly(Promise.all([refreshConfig(), session.refreshUser(), session.catchUp()])),
    });
    loop.setLive(live.foreground);
    loop.reconnect();
  }

  async function switchAccount(stored) {
    account?.close();
    account = null;
    store.dispatch(sessionChanged({ status: 'signedOut', user: null }));
    store.dispatch(accountClosed());
    if (!stored.user) return;
    const opened = createAccount(accountContext, stored);
    const queue = await loadAccount(opened);
    account = opened;
    loadGaugesWithUnsent(account, queue).catch(report);
  }

  /** Makes the app match the stored session, which another tab may have changed. */
  const follow = () =>
    storage.exclusive('session', async () => {
      const stored = (await device.readSession()) ?? { server: platform.defaultServer, user: null };
      const { server, user, accountDeleted = false } = stored;
      const [token, config] = await Promise.all([user && device.readToken(stored), device.readConfig(server)]);
      const shown = store.getState().session;
      const moved = server !== shown.server || user?.id !== shown.user?.id;
      if (moved) await switchAccount(stored);

      const renewed = account && account.token !== token;
      account?.setToken(token);
      const status = (token && 'signedIn') || (user ? 'expired' : 'signedOut');
      store.dispatch(
        sessionChanged({ status, server, user, accountDeleted, ...(moved && { config: config ?? UNKNOWN_CONFIG }) }),
      );
      if (moved || renewed) restartLoop();
    });

  function onOtherTab(message) {
    if (message.session) follow().catch(report);
    if (!account || message.account !== account.db.name) return;
    if (message.action) store.dispatch(message.action);
    if (message.queue) account.queue.read().catch(report);
  }

  const session = sessionOperations({ platform, device, store, follow, currentAccount: () => account });

  return {
    store,
    session,
    get account() {
      return account;
    },

    /** Opens storage. If that fails it may be called again. */
    async start() {
      await device.checkFormat();
      await follow();
      stopFollowingTabs ??= storage.onBroadcast(onOtherTab);
    },

    /** Syncs by itself from now on. Call it again whenever the network or the app's place on screen changes. */
    goLive({ connected, foreground }) {
      const before = live;
      live = { connected, foreground };
      store.dispatch(syncChanged({ connected }));
      quietly(session.catchUp());
      if (!before) return restartLoop();
      loop?.setLive(foreground);
      if (connected && (foreground || !before.connected)) loop?.reconnect();
    },

    hasAlertHandlers: () => alertHandlers.size > 0,
    onNewAlerts(handler) {
      alertHandlers.add(handler);
      return () => alertHandlers.delete(handler);
    },

    stop() {
      live = null;
      restartLoop();
      account?.close();
      stopFollowingTabs?.();
    },
  };
}
