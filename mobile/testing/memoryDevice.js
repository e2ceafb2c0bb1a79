import { createLocks } from '../database/locks.js';

const under = (map, prefix) => [...map.keys()].filter((key) => key.startsWith(prefix));

/** What outlives a run of the app. `camera` holds the bytes behind the addresses that a test hands to the app. */
export const createDisk = () => ({ values: new Map(), files: new Map(), secret: null, camera: new Map() });

/** What the tabs of one browser share. A restarted app gets a new one. */
export const createBrowser = () => ({ exclusive: createLocks(), listeners: new Set() });

async function bytesOf({ read }) {
  const chunks = [];
  await read((chunk) => chunks.push(chunk));
  return new Uint8Array(await new Blob(chunks).arrayBuffer());
}

/**
 * The storage, files and secret of a device, in memory. `before(operation, key)` runs ahead of each single read,
 * write and removal, and may throw: a write of several keys is never atomic here.
 */
export function memoryDevice({ disk = createDisk(), browser = createBrowser(), before = () => {} } = {}) {
  const own = new Set();
  const contentOf = (uri) => disk.camera.get(uri) ?? disk.files.get(uri.replace('memory:', ''));

  async function step(operation, key, work) {
    await before(operation, key);
    return work();
  }

  async function each(operation, items, keyOf, work) {
    const results = [];
    for (const item of items) results.push(await step(operation, keyOf(item), () => work(item)));
    return results;
  }

  const storage = {
    getMany: (keys) => each('read', keys, String, (key) => disk.values.get(key)),
    setMany: (entries) =>
      each(
        'write',
        entries,
        ([key]) => key,
        ([key, text]) => disk.values.set(key, text),
      ),
    setInOrder: (entries) => storage.setMany(entries),
    removeMany: (keys) => each('remove', keys, String, (key) => disk.values.delete(key)),
    keys: (prefix) => step('list', prefix, () => under(disk.values, prefix)),
    exclusive: browser.exclusive,
    async requestPersistence() {},
    broadcast(message) {
      for (const listener of browser.listeners) if (!own.has(listener)) setTimeout(listener, 0, message);
    },
    onBroadcast(listener) {
      own.add(listener);
      browser.listeners.add(listener);
      return () => browser.listeners.delete(listener);
    },
  };

  const files = {
    copyIn: (uri, path) => step('write', path, () => disk.files.set(path, contentOf(uri).slice())),
    receive: async (path, response) => {
      const bytes = await bytesOf(response);
      await step('write', path, () => disk.files.set(path, bytes));
    },
    uriOf: (path) => step('read', path, () => (disk.files.has(path) ? `memory:${path}` : null)),
    list: (folder) =>
      step('list', folder, () =>
        under(disk.files, `${folder}/`).map((path) => ({ path, size: disk.files.get(path).length })),
      ),
    removeMany: (paths) => each('remove', paths, String, (path) => disk.files.delete(path)),
    async receiveTemporary(name, response) {
      disk.camera.set(`download:${name}`, await bytesOf(response));
      return `download:${name}`;
    },
    formPart: async ({ uri, type }) => new Blob([contentOf(uri)], { type }),
  };

  const secret = {
    get: () => step('read', 'secret', () => disk.secret),
    set: (text) => step('write', 'secret', () => (disk.secret = text)),
    remove: () => step('remove', 'secret', () => (disk.secret = null)),
  };

  return { storage, files, secret };
}
