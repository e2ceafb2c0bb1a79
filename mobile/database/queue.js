import { openChanges } from './changes.js';

/** The unsent changes, and a mark that tells one state of them from the next. `table(prefix)` opens part of an account. */
export function openStoredQueue(table) {
  const account = table('');
  return {
    ...openChanges(table('queue:')),
    readMark: () => account.read('meta:queue'),
    /** The mark and then each change in turn, so that a kill never leaves a photo without its reading. */
    add: (mark, changes) =>
      account.writeInOrder([['meta:queue', mark], ...changes.map((change) => [`queue:${change.seq}`, change])]),
  };
}
