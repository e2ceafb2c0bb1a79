import { openChanges } from './changes.js';

/** The unsent changes, and a mark that tells one state of them from the next. `table(prefix)` opens part of an account. */
export function openStoredQueue(table) {
  const account = table('');
  const changes = openChanges(table('queue:'));
  const readMark = () => account.read('meta:queue');
  return {
    ...changes,
    readMark,

    async readAll() {
      const { unfinishedFrom = Infinity } = (await readMark()) ?? {};
      const stored = await changes.readAll();
      await changes.remove(stored.filter(({ seq }) => seq >= unfinishedFrom));
      return stored.filter(({ seq }) => seq < unfinishedFrom);
    },

    /**
     * The mark and then each change in turn, so that a kill never leaves a photo without its reading. Changes with a
     * group count only once the mark has been written again after them.
     */
    add(mark, added) {
      const writes = added.map((change) => [`queue:${change.seq}`, change]);
      if (!added.some(({ group }) => group)) return account.writeInOrder([['meta:queue', mark], ...writes]);
      const unfinished = { ...mark, unfinishedFrom: added[0].seq };
      return account.writeInOrder([['meta:queue', unfinished], ...writes, ['meta:queue', mark]]);
    },
  };
}
