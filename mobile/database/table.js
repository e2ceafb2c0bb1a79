import { storageError } from '../api/errors.js';

/** Runs storage work, giving its failure a message fit to show. */
export async function guarded(verb, work) {
  try {
    return await work();
  } catch (cause) {
    throw cause.code === 'offline' ? cause : storageError(verb, cause);
  }
}

const SIZE_BATCH = 200;

/**
 * JSON values under one prefix of the storage. A missing key reads as null. A value that cannot be read or parsed is
 * an error and never passes for a missing one, which the next write would then replace.
 */
export function openTable(storage, prefix) {
  const full = (key) => prefix + key;
  const texts = async (keys) => (keys.length > 0 ? storage.getMany(keys.map(full)) : []);

  const keys = (start = '') =>
    guarded('read what is stored', async () =>
      (await storage.keys(full(start))).map((key) => key.slice(prefix.length)),
    );
  const readMany = (wanted) =>
    guarded('read what is stored', async () => (await texts(wanted)).map((text) => JSON.parse(text ?? 'null')));

  const encoded = (entries) => entries.map(([key, value]) => [full(key), JSON.stringify(value)]);

  async function writeMany(entries) {
    if (entries.length > 0) await guarded('save', () => storage.setMany(encoded(entries)));
  }

  async function removeMany(unwanted) {
    if (unwanted.length > 0) await guarded('save', () => storage.removeMany(unwanted.map(full)));
  }

  async function size() {
    const all = await keys();
    let total = 0;
    for (let start = 0; start < all.length; start += SIZE_BATCH) {
      const batch = await guarded('read what is stored', () => texts(all.slice(start, start + SIZE_BATCH)));
      for (const text of batch) total += text?.length ?? 0;
    }
    return total;
  }

  return {
    keys,
    readMany,
    writeMany,
    removeMany,
    size,
    read: async (key) => (await readMany([key]))[0],
    readAll: async (start) => (await readMany(await keys(start))).filter((value) => value !== null),
    write: (key, value) => writeMany([[key, value]]),
    writeInOrder: (entries) => guarded('save', () => storage.setInOrder(encoded(entries))),
    clear: async (start) => removeMany(await keys(start)),
  };
}
