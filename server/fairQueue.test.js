import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as tick } from 'node:timers/promises';
import { createFairQueue } from './fairQueue.js';

/** Queues tasks named by sender and number, such as `a1`. Gives the names that were running as each one started. */
async function startsOf(limits, names, weights = {}) {
  const inTurn = createFairQueue(limits);
  const [running, starts] = [new Set(), []];
  const run = async (name) => {
    starts.push([...running.add(name)].join('+'));
    await tick();
    running.delete(name);
  };
  await Promise.all(names.map((name) => inTurn({ sender: name[0], weight: weights[name] }, () => run(name))));
  return starts;
}

test('senders take turns, whoever queued first', async () => {
  const starts = await startsOf({ capacity: 1 }, ['a1', 'a2', 'a3', 'b1', 'b2', 'c1']);
  assert.deepEqual(starts, ['a1', 'b1', 'c1', 'a2', 'b2', 'a3']);
});

test('a heavy task runs alone, and is not overtaken', async () => {
  assert.deepEqual(await startsOf({ capacity: 2 }, ['a1', 'b1', 'c1', 'd1'], { b1: 2 }), ['a1', 'b1', 'c1', 'c1+d1']);
});

test("a sender's limit leaves room for others", async () => {
  assert.deepEqual(await startsOf({ capacity: 2, perSender: 1 }, ['a1', 'a2', 'b1']), ['a1', 'a1+b1', 'b1+a2']);
});

test('a task that fails gives its room back', async () => {
  const inTurn = createFairQueue({ capacity: 1 });
  await assert.rejects(inTurn({}, () => Promise.reject(new Error('broken'))));
  assert.equal(await inTurn({}, () => 'next'), 'next');
});
