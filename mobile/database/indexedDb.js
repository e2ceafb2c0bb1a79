import { createStore, promisifyRequest } from 'idb-keyval';
import { v4 as newId } from 'uuid';

const WRITER = 'writing tab';
const THIS_TAB = newId();

export const startingWith = (prefix) => IDBKeyRange.bound(prefix, `${prefix}\uffff`);

/** Left to commit by itself, a transaction can stay open for good in WebKit, and every save then waits behind it. */
function requestAndCommit(store, request) {
  const requests = request(store);
  store.transaction.commit();
  return requests;
}

/**
 * Without Web Locks, two tabs would overwrite each other's queue. So a tab puts its name in the store as it opens, and
 * each write checks that name in its own transaction: even a tab that slept through being replaced can change nothing.
 */
function asOnlyWriter(inTransaction, write) {
  let claimed = false;
  const claim = () => write((store) => store.put(THIS_TAB, WRITER)).then(() => (claimed = true));
  // If this fails, as on a full disk, the first write tries again and reports why.
  const opening = Promise.allSettled([claim()]);

  return async (change) => {
    await opening;
    if (!claimed) await claim();
    let writer = THIS_TAB;
    await inTransaction((store) => {
      store.get(WRITER).onsuccess = ({ target }) => {
        writer = target.result;
        if (writer === THIS_TAB) requestAndCommit(store, change);
        else store.transaction.abort();
      };
    }).catch((error) => {
      throw writer === THIS_TAB ? error : new Error('Hairline is open in a newer tab. Reload this one to use it.');
    });
  };
}

/** One IndexedDB object store, for the web twins of the storage and the file store. */
export function openObjectStore(name) {
  const withStore = createStore(`hairline-${name}`, name);
  const read = (ask) =>
    withStore('readonly', (store) => Promise.all(requestAndCommit(store, ask).map(promisifyRequest)));

  // By default a browser reports a commit before it has reached the disk.
  const inTransaction = (work) =>
    withStore('readonly', ({ transaction: { db } }) => {
      const transaction = db.transaction(name, 'readwrite', { durability: 'strict' });
      work(transaction.objectStore(name));
      // Not on `error`, which comes before the transaction knows its cause.
      return new Promise((resolve, reject) => {
        transaction.oncomplete = () => resolve();
        transaction.onabort = () => reject(transaction.error);
      });
    });

  const write = (change) => inTransaction((store) => requestAndCommit(store, change));

  return { read, write: window.isSecureContext ? write : asOnlyWriter(inTransaction, write) };
}
