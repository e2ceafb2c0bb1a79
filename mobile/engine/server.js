import { exchangeAll, sendChanges } from './sync/exchange.js';
import { syncRound } from './sync/round.js';

/** Calls that need the server at once, and are not queued. */
export function serverCalls(account) {
  /** The queue goes first, so that the server knows a gauge just made. The effects are pulled before resolving. */
  async function synced(wanted, work) {
    if (!wanted) return work();
    await sendChanges(account);
    const reply = await work();
    // The call has succeeded, and must not look as if it had failed. The loop brings its effects later.
    await exchangeAll(account).catch(account.requestSync);
    return reply;
  }

  return {
    call: (method, path, body, { sync = method !== 'GET', ...options } = {}) =>
      synced(sync, () => account.client().call(method, path, body, options)),

    upload: (path, { file, sync = true, ...options }) =>
      synced(sync, async () => {
        const part = await account.files.formPart(file);
        return account.client().upload(path, { ...options, file: { ...file, part } });
      }),

    async download(path, { params, name, onProgress, signal }) {
      const { type, read } = await account.client().open(path, { params, signal });
      let bytes = 0;
      const counting = (write) =>
        read((chunk) => {
          write(chunk);
          onProgress?.((bytes += chunk.length));
        });
      return { uri: await account.files.receiveTemporary(name, { type, read: counting }), name };
    },

    sync: () => syncRound(account),
  };
}
