export const NONE = Object.freeze([]);

const sameItems = (a, b) => a.length === b.length && a.every((item, index) => item === b[index]);

/**
 * Makes `remember(key, inputs, compute)`, which gives the same result for a key object until one of its inputs
 * changes. A sync then leaves every untouched record identical, and React skips its row.
 */
export function createMemo() {
  const cache = new WeakMap();
  return function remember(key, inputs, compute) {
    const known = cache.get(key);
    if (known && sameItems(known.inputs, inputs)) return known.result;
    const result = compute();
    cache.set(key, { inputs, result });
    return result;
  };
}

/** Makes a function that hands back its previous list for a name while the items are the same. */
export function createSteadyLists() {
  const previous = new Map();
  return function steady(name, list) {
    if (!previous.has(name) || !sameItems(previous.get(name), list)) previous.set(name, list);
    return previous.get(name);
  };
}
