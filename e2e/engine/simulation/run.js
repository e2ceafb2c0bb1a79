// Usage: node e2e/engine/simulation/run.js FIRST_SEED [LAST_SEED]
// With one seed it prints every step. A TMPDIR in memory makes it faster.
import { startTestServer } from '../../../server/testing/server.js';
import { simulate } from './simulate.js';

// Seeds share a server, each with its own users, until its database is large enough to slow a backup.
const SEEDS_PER_SERVER = 12;

const [first, last = first] = process.argv.slice(2).map(Number);
if (!(first <= last)) throw new Error('Give a seed, or a first and a last');

const totals = {};
const failed = [];
let server;
for (let seed = first; seed <= last; seed++) {
  if ((seed - first) % SEEDS_PER_SERVER === 0) {
    await server?.close();
    server = await startTestServer();
  }
  try {
    const tally = await simulate(server, seed, first === last ? { log: console.log } : {});
    for (const [what, count] of Object.entries(tally)) totals[what] = (totals[what] ?? 0) + count;
  } catch (error) {
    failed.push(seed);
    console.log(`Seed ${seed} failed:`, first === last ? error : error.message.split('\n')[0]);
  }
  if (seed % 250 === 0) console.log(`Reached seed ${seed} after ${Math.round(process.uptime())} s`);
}
await server.close();

if (first < last) console.table(Object.fromEntries(Object.entries(totals).sort()));
console.log(`${last - first + 1} seeds, ${failed.length} failed`, ...failed);
process.exitCode = failed.length > 0 ? 1 : 0;
