import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { startTestServer } from '../testing/server.js';
import { createJobRunner } from './jobRunner.js';
import { writeSites } from './transaction.js';

let server, busy, quiet;
before(async () => {
  server = await startTestServer();
  [busy, quiet] = [await (await server.signUp()).createSite(), await (await server.signUp()).createSite()];
});
after(() => server.close());

const schedule = (site, kind, count, name) =>
  writeSites(server.app, [site.id], (transaction) => {
    for (let index = 0; index < count; index++) transaction.schedule(kind, { name });
  });

test('accounts take turns, however much one of them has waiting', async () => {
  const done = [];
  await schedule(busy, 'step', 30, 'busy');
  await schedule(quiet, 'step', 2, 'quiet');
  await createJobRunner(server.app, { step: { run: (app, { name }) => done.push(name) } }).runDue();
  assert.equal(done.length, 32);
  assert.ok(done.lastIndexOf('quiet') < 4);
});

test('other due work stands back for an urgent job, but not for one that hangs', async () => {
  await schedule(busy, 'step', 10);
  await schedule(quiet, 'letter', 1);
  const stepTimes = [];
  let letterAt;
  await createJobRunner(server.app, {
    letter: {
      urgent: true,
      async run() {
        letterAt = performance.now();
        while (stepTimes.length < 10) await nextTurn();
      },
    },
    step: {
      async run() {
        while (!letterAt) await nextTurn();
        stepTimes.push(performance.now());
      },
    },
  }).runDue();
  assert.ok(stepTimes[1] - letterAt > 900);
});
