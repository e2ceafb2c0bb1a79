import { setImmediate as letRequestsIn } from 'node:timers/promises';
import { ingest } from './ingest.js';

// Bounds the time for which one batch holds its sites.
const MESSAGES_PER_BATCH = 500;
const MEASUREMENTS_PER_BATCH = 10_000;

/** Gives `submit(message)`, which resolves after the commit. Messages that arrive during one commit share the next. */
export function createIntake(app) {
  const waiting = [];
  let running = false;

  function takeBatch() {
    let [count, measurements] = [0, 0];
    while (count < Math.min(waiting.length, MESSAGES_PER_BATCH) && measurements < MEASUREMENTS_PER_BATCH) {
      measurements += waiting[count++].message.size ?? 1;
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

  async function run() {
    running = true;
    while (waiting.length > 0) {
      await letRequestsIn();
      await commit(takeBatch());
    }
    running = false;
  }

  return (message) =>
    new Promise((resolve, reject) => {
      waiting.push({ message, resolve, reject });
      if (!running) run();
    });
}
