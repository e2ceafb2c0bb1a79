import { queueStored } from '../../context/store/slices/queue.js';
import { supersession } from './entries.js';

const FIRST_MARK = { version: null, nextSeq: 1 };

function applied(queue, { put, remove }) {
  const bySeq = new Map([...queue, ...put].map((entry) => [entry.seq, entry]));
  for (const { seq } of remove) bySeq.delete(seq);
  return [...bySeq.values()].sort((a, b) => a.seq - b.seq);
}

/**
 * The only way to the stored queue. Storage is the truth: memory follows once a write is done, and is read again
 * when the stored mark shows that another tab has written, or after a write that failed.
 */
export function openQueue({ db, dispatch, newId, broadcast }) {
  let entries = [];
  let seenVersion;

  async function catchUp() {
    const mark = (await db.queue.readMark()) ?? FIRST_MARK;
    if (mark.version !== seenVersion) {
      entries = await db.queue.readAll();
      seenVersion = mark.version;
      dispatch(queueStored(entries));
    }
    return mark;
  }

  async function store({ add, put, remove }, nextSeq) {
    const version = newId();
    seenVersion = undefined;
    try {
      await db.queue.add({ version, nextSeq }, add);
      await db.queue.put(put);
    } catch (error) {
      // The user is told that nothing was saved, so no part of it may be sent.
      await db.queue.remove(add);
      throw error;
    }
    await db.queue.remove(remove);
    seenVersion = version;
  }

  /** `decide(queue)` runs under the lock, and returns entries to `add`, to `put` in place of theirs, or to `remove`. */
  function update(decide) {
    return db.lock('queue', async () => {
      let { nextSeq } = await catchUp();
      const { add = [], put = [], remove = [] } = (await decide(entries)) ?? {};
      const firstNew = nextSeq;
      const changed = [...put, ...add.map((entry) => ({ ...entry, seq: nextSeq++ }))];
      const superseded = supersession(applied(entries, { put: changed, remove: [] }));
      const unwanted = [...remove, ...superseded.remove];
      const writes = applied(changed, { put: superseded.put, remove: unwanted });
      if (writes.length + unwanted.length === 0) return entries;

      const isNew = ({ seq }) => seq >= firstNew;
      await store(
        { add: writes.filter(isNew), put: writes.filter((entry) => !isNew(entry)), remove: unwanted },
        nextSeq,
      );
      entries = applied(entries, { put: writes, remove: unwanted });
      dispatch(queueStored(entries));
      broadcast({ queue: true });
      return entries;
    });
  }

  return { update, read: () => db.lock('queue', () => catchUp().then(() => entries)) };
}
