import os from 'node:os';

// Left to itself, a thread's heap grows by hundreds of megabytes before it is collected. Pixels lie outside it.
const HEAP = { maxYoungGenerationSizeMb: 8, maxOldGenerationSizeMb: 256 };

/** Threads for work that would hold up requests. They start on first use and end when idle, to give memory back. */
export function createWorkers() {
  let pool;
  const open = async () => {
    const { Piscina } = await import('piscina');
    return new Piscina({
      minThreads: 0,
      maxThreads: Math.min(2, os.availableParallelism()),
      idleTimeout: 30_000,
      resourceLimits: HEAP,
    });
  };
  return {
    /** Calls the export `name` of the module at `moduleUrl` with `input`. */
    async run(moduleUrl, name, input, options) {
      pool ??= open();
      return (await pool).run(input, { ...options, filename: String(moduleUrl), name });
    },
    close: async () => (await pool)?.destroy(),
  };
}
