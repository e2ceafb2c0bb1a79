import { createHash } from 'node:crypto';

/** Repeatable random numbers (mulberry32) from any text. */
export function seededRandom(seed) {
  let state = createHash('sha256').update(String(seed)).digest().readInt32LE();
  const next = () => {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), 1 | state);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), 61 | mixed);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  };
  return {
    next,
    between: (low, high) => low + (high - low) * next(),
    chance: (share) => next() < share,
    pick: (options) => options[Math.floor(next() * options.length)],
  };
}
