/* global BUILD */
// Keeps the web app's own files, so that it starts with no network. It never sees the API, which is outside its scope
// of paths. publishWeb.js puts BUILD, `{version, files}`, above this.

const PREFIX = 'hairline-app-';
const CACHE = PREFIX + BUILD.version;
const { scope } = self.registration;

self.addEventListener('install', (event) => {
  const fresh = BUILD.files.map((file) => new Request(scope + file, { cache: 'no-cache' }));
  event.waitUntil(
    caches
      .open(CACHE)
      .then((cache) => cache.addAll(fresh))
      .then(() => self.skipWaiting()),
  );
});

// A tab that is still open may yet ask for a part of the build before this one, so that one stays too.
async function dropOldBuilds() {
  const older = (await caches.keys()).filter((name) => name.startsWith(PREFIX) && name !== CACHE);
  await Promise.all(older.slice(0, -1).map((name) => caches.delete(name)));
}

self.addEventListener('activate', (event) => event.waitUntil(dropOldBuilds().then(() => self.clients.claim())));

async function answer(request) {
  const kept = await (request.mode === 'navigate'
    ? caches.match(`${scope}index.html`, { cacheName: CACHE, ignoreVary: true })
    : caches.match(request, { ignoreVary: true }));
  return kept ?? fetch(request);
}

self.addEventListener('fetch', (event) => {
  if (event.request.url.startsWith(scope)) event.respondWith(answer(event.request));
});

// A tap on an alert's notification brings up the Alerts inbox.
async function openAlerts() {
  const [tab] = await self.clients.matchAll({ type: 'window' });
  if (!tab) return self.clients.openWindow(`${scope}alerts`);
  tab.postMessage('notification opened');
  return tab.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openAlerts());
});
