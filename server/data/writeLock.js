const [NEXT_TICKET, NOW_SERVING] = [0, 1];

/**
 * SQLite has one writer at a time, and makes any other sleep, thread and all. So the threads of a process share this
 * lock, wait for it without sleeping, and get it in the order in which they asked.
 */
export const createWriteLock = () => new Int32Array(new SharedArrayBuffer(2 * Int32Array.BYTES_PER_ELEMENT));

export async function acquire(lock) {
  const ticket = Atomics.add(lock, NEXT_TICKET, 1);
  for (;;) {
    const serving = Atomics.load(lock, NOW_SERVING);
    if (serving === ticket) return;
    await Atomics.waitAsync(lock, NOW_SERVING, serving).value;
  }
}

export function release(lock) {
  Atomics.add(lock, NOW_SERVING, 1);
  Atomics.notify(lock, NOW_SERVING);
}
