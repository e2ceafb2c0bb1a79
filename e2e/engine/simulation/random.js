import { createHash } from 'node:crypto';

/** The same choices and ids for the same seed. From a hash: seeds share a server, and a 32-bit state could repeat ids. */
export function createRandom(seed) {
  let count = 0;
  const digest = () => createHash('md5').update(`${seed} ${count++}`).digest();
  const below = (limit) => digest().readUInt32BE() % limit;
  const pick = (items) => items[below(items.length || 1)];
  return {
    below,
    pick,
    chance: (percent) => below(100) < percent,
    /** One of `[weight, item]`. */
    weighted: (choices) => pick(choices.flatMap(([weight, item]) => Array(weight).fill(item))),
    uuid: () =>
      digest()
        .toString('hex')
        .replace(/(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-4$3-8$4-'),
  };
}
