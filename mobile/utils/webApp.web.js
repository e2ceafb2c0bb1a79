const listeners = new Set();

let state = {
  /** On HTTPS or localhost. Elsewhere there is no service worker, camera, position, Web Lock or persistence. */
  secure: window.isSecureContext,
  /** Started from the home screen, or just added to it. */
  installed: matchMedia('(display-mode: standalone)').matches,
  /** The browser has promised not to evict what is stored. */
  persistent: false,
  /** Opens the browser's own dialog for installing, where it has one. */
  install: null,
  /** A newer build is stored, and a reload starts it. */
  outdated: false,
  /** A newer tab is now the only one that may write: see database/indexedDb.js. */
  displaced: false,
};

function change(patch) {
  state = { ...state, ...patch };
  listeners.forEach((listener) => listener());
}

const requestPersistence = async () => change({ persistent: Boolean(await navigator.storage?.persist()) });

function followInstalling() {
  window.addEventListener('beforeinstallprompt', (offer) => {
    offer.preventDefault();
    // An offer works once.
    change({ install: () => offer.prompt().finally(() => change({ install: null })) });
  });
  window.addEventListener('appinstalled', () => {
    change({ installed: true });
    requestPersistence();
  });
}

/** The service worker starts the app with no network. A new one takes over by itself, but never reloads the page. */
function followServiceWorker(workers) {
  let running = workers.controller;
  workers.addEventListener('controllerchange', () => {
    if (running) change({ outdated: true });
    running = workers.controller;
  });

  // An installed app can stay open for weeks. With no signal this fails, and is tried again the next time.
  const refresh = () =>
    workers
      .register(`${process.env.EXPO_BASE_URL}/serviceWorker.js`)
      .then((registration) => registration.active && registration.update())
      .catch(console.warn);
  refresh();
  window.addEventListener('online', refresh);
  document.addEventListener('visibilitychange', () => document.hidden || refresh());
}

function followNewerTabs() {
  const tabs = new BroadcastChannel('hairline-opened');
  tabs.onmessage = () => change({ displaced: true });
  tabs.postMessage(null);
}

export const isPhoneBrowser = () => matchMedia('(pointer: coarse)').matches;

/** What this browser grants the app, as a store. */
export const webApp = {
  start() {
    followInstalling();
    if (!__DEV__ && navigator.serviceWorker) followServiceWorker(navigator.serviceWorker);
    if (!state.secure) followNewerTabs();
  },
  requestPersistence,
  getState: () => state,
  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
