/** Named locks within one process: `exclusive(name, work)` runs each name's work in turn. */
export function createLocks() {
  const tails = new Map();
  return function exclusive(name, work) {
    const previous = tails.get(name) ?? Promise.resolve();
    const result = previous.then(work);
    tails.set(name, Promise.allSettled([result]));
    return result;
  };
}
