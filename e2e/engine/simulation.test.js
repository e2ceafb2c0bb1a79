import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestServer } from '../../server/testing/server.js';
import { simulate } from './simulation/simulate.js';

async function simulateSeeds(t, seeds, options) {
  const server = await startTestServer();
  t.after(() => server.close());
  for (const seed of seeds) {
    await simulate(server, seed, options).catch((cause) => {
      throw new Error(`Seed ${seed}: ${cause.message}`, { cause });
    });
  }
}

const SEEDS = Array.from({ length: 16 }, (_, index) => index + 1);

/** Breaks the queue from below: storage says that it has written keys of this kind, and has not. */
const forgetting = (part) => ({
  sabotage({ storage }) {
    const { setMany } = storage;
    storage.setMany = (entries) => setMany(entries.filter(([key]) => !key.includes(`:${part}:`)));
  },
});

test('three devices lose nothing, whatever goes wrong', (t) => simulateSeeds(t, SEEDS));

test('the simulation fails if the queue is held only in memory', (t) =>
  assert.rejects(simulateSeeds(t, SEEDS, forgetting('queue')), /is lost/));

test('the simulation fails if acknowledged changes are not kept for a restore', (t) =>
  assert.rejects(simulateSeeds(t, [4, 8, 12, 16], forgetting('kept')), /is lost/));
