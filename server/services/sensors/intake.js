import { setImmediate as letRequestsIn } from 'node:timers/promises';
import { ingest } from './ingest.js';

// Bounds the time for which one batch holds its sites.
const MESSAGES_PER_BATCH = 500;
const MEASUREMENTS_PER_BATCH = 10_000;
const MAX_GATHER_MS = 8;
const MAX_ADMIT_MS = 25;
// A connection is accepted in one turn, and read in the next.
const QUIET_TURNS = 2;
// With more measurements than this, a message's own rows cost more than its commit.
const LIGHT_MESSAGE = 100;

/** Gives `submit(message, measurementCount)`, which resolves after the commit. Messages that arrive during one commit share the next. */
export function createIntake(app) {
  const waiting = [];
  let running = false;
  let onArrival = null;

  function takeBatch() {
    let [count, measurements] = [0, 0];
    while (count < Math.min(waiting.length, MESSAGES_PER_BATCH) && measurements < MEASUREMENTS_PER_BATCH) {
      measurements += waiting[count++].size;
    }
    return waiting.splice(0, count);
  }

  async function commit(batch) {
    try {
      const messages = batch.map(({ message }) => message);
      for (const [index, answer] of (await ingest(app, messages)).entries()) {
        batch[index][answer instanceof Error ? 'reject' : 'resolve'](answer);
      }
    } catch (error) {
      if (batch.length === 1) return batch[0].reject(error);
      // Halving finds the message at fault, and the others go through.
      const secondHalf = batch.splice(batch.length >> 1);
      await commit(batch);
      await commit(secondHalf);
    }
  }

  /** Resolves once `count` messages are waiting, or after `patienceMs`. */
  async function gather(count, patienceMs) {
    if (waiting.length >= count) return;
    await new Promise((resolve) => {
      const timer = setTimeout(resolve, patienceMs);
      onArrival = () => waiting.length >= count && resolve(clearTimeout(timer));
    });
    onArrival = null;
  }

  /** Node accepts one new connection per turn of its loop, so a queue of them needs turns in which nothing commits. */
  async function admitBacklog() {
    const deadline = performance.now() + MAX_ADMIT_MS;
    for (let quietTurns = 0; quietTurns < QUIET_TURNS && performance.now() < deadline;) {
      const before = waiting.length;
      await letRequestsIn();
      quietTurns = waiting.length > before ? 0 : quietTurns + 1;
    }
  }

  async function run() {
    running = true;
    while (waiting.length > 0) {
      await admitBacklog();
      const batch = takeBatch();
      const [answered, startedAt] = [batch.length, performance.now()];
      const isLight = batch.every(({ size }) => size <= LIGHT_MESSAGE);
      await commit(batch);
      // A commit costs much the same for few messages as for many, and busy senders come straight back with their
      // next. Without this pause they split into two crowds that take turns, at twice the commits.
      if (isLight) await gather(answered + waiting.length, Math.min(performance.now() - startedAt, MAX_GATHER_MS));
    }
    running = false;
  }

  return (message, size = 1) =>
    new Promise((resolve, reject) => {
      waiting.push({ message, size, resolve, reject });
      onArrival?.();
      if (!running) run();
    });
}
