import { Worker } from 'node:worker_threads';
import { errorFrom } from '../errors.js';

// Far more than any write needs. Under a limit of this size V8 collects early, where it would let the heap quadruple.
const HEAP = { maxOldGenerationSizeMb: 1000 };

/**
 * The request thread's side of the writer thread. `run(name, ...args)` hands over one of useCases.js, and resolves when
 * it has committed. Meanwhile this thread goes on answering. The thread loads its code at once, and `start()` then
 * gives it the settings, of which the public address is known only once the server listens.
 */
export function createWriterThread(app) {
  // Nothing listens for its errors: a fault outside any use case ends the process, as one on this thread does.
  const thread = new Worker(new URL('./thread.js', import.meta.url), { resourceLimits: HEAP });
  const calls = new Map();
  let lastId = 0;
  let started, stopped;

  thread.on('message', ({ committed, id, result, error }) => {
    if (committed) return app.onCommit(committed);
    const { resolve, reject } = calls.get(id);
    calls.delete(id);
    if (error) reject(errorFrom(error));
    else resolve(result);
  });

  // A request that was cut off at shutdown may still have work under way, or ask for more.
  thread.on('exit', () => {
    stopped = new Error('The writer has stopped');
    for (const { reject } of calls.values()) reject(stopped);
  });

  const call = (name, ...args) =>
    new Promise((resolve, reject) => {
      if (stopped) throw stopped;
      thread.postMessage({ id: ++lastId, name, args, clockAhead: -Date.now() + app.now() });
      calls.set(lastId, { resolve, reject });
    });

  return {
    start: () => (started = call('open', app.config)),
    run: (name, ...args) => started.then(() => call(name, ...args)),
    close: () => call('close').finally(() => thread.terminate()),
  };
}

/** Runs the same use cases on the caller's thread, for a command that answers no requests meanwhile. */
export const createInlineWriter = (app) => ({
  run: async (name, ...args) => (await import('./useCases.js'))[name](app, ...args),
  start() {},
  close() {},
});
