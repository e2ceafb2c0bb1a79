import { createStore, promisifyRequest } from 'idb-keyval';

export const startingWith = (prefix) => IDBKeyRange.bound(prefix, `${prefix}\uffff`);

/** One IndexedDB object store, for the web twins of the storage and the file store. */
export function openObjectStore(name) {
  const withStore = createStore(`hairline-${name}`, name);
  return {
    read: (ask) => withStore('readonly', (store) => Promise.all(ask(store).map(promisifyRequest))),

    // By default a browser reports a commit before it has reached the disk.
    write: (change) =>
      withStore('readonly', ({ transaction: { db } }) => {
        const transaction = db.transaction(name, 'readwrite', { durability: 'strict' });
        change(transaction.objectStore(name));
        return promisifyRequest(transaction);
      }),
  };
}
