import { createFairQueue } from '../fairQueue.js';

// Each kind of work has threads of its own, so that a slow import never holds up someone on a ladder.
const POOLS = {
  camera: { capacity: 2 },
  imports: { capacity: 2, perSender: 1 },
  documents: { capacity: 1 },
};

// Left to itself, a thread's heap grows by hundreds of megabytes before it is collected. Pixels lie outside it.
const HEAP = { maxYoungGenerationSizeMb: 8, maxOldGenerationSizeMb: 256 };

async function openPool(limits) {
  const { Piscina } = await import('piscina');
  return {
    inTurn: createFairQueue(limits),
    threads: new Piscina({ minThreads: 0, maxThreads: limits.capacity, idleTimeout: 30_000, resourceLimits: HEAP }),
  };
}

/** Threads for work that would hold up requests. They start on first use and end when idle, to give memory back. */
export function createWorkers() {
  const opened = {};
  return {
    /** Calls the export `name` of the module at `moduleUrl` with `input`, in one of POOLS, in `sender`'s turn. */
    async run(pool, moduleUrl, name, input, { sender, ...options } = {}) {
      const { inTurn, threads } = await (opened[pool] ??= openPool(POOLS[pool]));
      return inTurn({ sender }, () => threads.run(input, { ...options, filename: String(moduleUrl), name }));
    },
    close: () => Promise.all(Object.values(opened).map(async (pool) => (await pool).threads.destroy())),
  };
}
