import { setImmediate as letMessagesIn } from 'node:timers/promises';
import { ingest } from './ingest.js';

// Bounds the time for which one batch holds its sites.
const MESSAGES_PER_BATCH = 500;
const MEASUREMENTS_PER_BATCH = 5000;
// A large message gains little by sharing a commit, and PostgreSQL can store it while it stores another site's.
const LARGE_MESSAGE = 500;
const BATCHES_AT_ONCE = 3;

const intakes = new WeakMap();

function createIntake(app) {
  const waiting = [];
  let running = 0;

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

  async function run() {
    running++;
    await letMessagesIn();
    while (waiting.length > 0) {
      await commit(takeBatch());
      await letMessagesIn();
    }
    running--;
  }

  return (message, size) =>
    new Promise((resolve, reject) => {
      waiting.push({ message, size, resolve, reject });
      if (running < (size >= LARGE_MESSAGE ? BATCHES_AT_ONCE : 1)) run();
    });
}

/** Gives a message's reply after its commit. Messages that arrive during one commit share the next. */
export function takeInMessage(app, message, measurementCount = 1) {
  if (!intakes.has(app)) intakes.set(app, createIntake(app));
  return intakes.get(app)(message, measurementCount);
}
