import { AppError } from '../api/errors.js';
import { guarded, openTable } from './table.js';

/** Raise this, and convert older stores in `checkFormat`, whenever the layout or meaning of what is stored changes. */
export const STORE_FORMAT = 2;

/** What belongs to the device and not to an account: the format, the chosen server and who is signed in. */
export function openDevice({ storage, secret }) {
  const table = openTable(storage, 'device:');
  return {
    async checkFormat() {
      const format = await table.read('format');
      // Format 1 is read as it is. The new number keeps its app from misreading what is written from now on.
      if (format === null || format < STORE_FORMAT) await table.write('format', STORE_FORMAT);
      if (format > STORE_FORMAT) {
        throw new AppError('storage', 'The data on this device is from a newer Hairline. Update the app to open it.');
      }
    },

    readSession: () => table.read('session'),
    writeSession: (session) => table.write('session', session),

    /** Sessions that were left here, and that their server has yet to hear of. Each is `{server, sessionId}`. */
    signOuts: openTable(storage, 'device:signOut:'),
    /** Accounts whose data is being erased, so that a kill cannot leave half of it. Each is `{server, user: {id}}`. */
    erasures: openTable(storage, 'device:erasure:'),

    readConfig: (server) => table.read(`config:${server}`),
    writeConfig: (server, config) => table.write(`config:${server}`, config),

    // The token is stored with its server and user, so no order of interrupted writes can pair it with another.
    async readToken({ server, user }) {
      const held = await guarded('read the session', async () => JSON.parse((await secret.get()) ?? 'null'));
      return held?.server === server && held.userId === user.id ? held.token : null;
    },
    writeToken: ({ server, user }, token) =>
      guarded('save the session', () => secret.set(JSON.stringify({ server, userId: user.id, token }))),
    removeToken: () => guarded('end the session', () => secret.remove()),
  };
}
