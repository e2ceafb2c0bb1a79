// Runs every check, or those that the arguments name, and goes on past a failure so that one run shows them all.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { ensureChromium } from './chromium.js';
import { MOBILE, ROOT, run } from './commands.js';

const testsIn = (folder) =>
  fs
    .readdirSync(path.join(ROOT, folder), { recursive: true })
    .filter((file) => file.endsWith('.test.js'))
    .map((file) => path.join(folder, file));

function nodeTests(files, { postgresUrl = '', atOnce = os.availableParallelism() } = {}) {
  const args = ['--test', '--test-reporter=spec', `--test-concurrency=${atOnce}`, ...files];
  return run(process.execPath, args, { env: { TEST_DATABASE_URL: postgresUrl } });
}

const ENGINE_TESTS = testsIn('e2e/engine');
const BROWSER_TESTS = testsIn('e2e').filter((file) => !ENGINE_TESTS.includes(file));

const CHECKS = {
  lint: () => run('npm', ['run', 'lint']),
  server: () => nodeTests(['domain', 'server', 'standins'].flatMap(testsIn)),
  postgres() {
    const postgresUrl = process.env.TEST_DATABASE_URL;
    if (postgresUrl) return nodeTests(testsIn('server'), { postgresUrl });
    console.log('Skipped: set TEST_DATABASE_URL to run the server tests on PostgreSQL too.');
    return true;
  },
  engine: () => nodeTests(ENGINE_TESTS),
  app: () => run('npm', ['test'], { cwd: MOBILE }),
  // A browser and its server keep about two cores busy.
  browser: () => ensureChromium() && nodeTests(BROWSER_TESTS, { atOnce: Math.ceil(os.availableParallelism() / 2) }),
};

// A sample of `server`, for running after each edit.
const PARTS = { ...CHECKS, quick: () => nodeTests(['domain', 'server/services/sync'].flatMap(testsIn)) };

const chosen = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(CHECKS);
const failed = chosen.filter((name) => {
  console.log(`\n=== ${name} ===`);
  if (!(name in PARTS)) throw new Error(`Choose from ${Object.keys(PARTS).join(', ')}`);
  return !PARTS[name]();
});
console.log(failed.length > 0 ? `\nFailed: ${failed.join(', ')}` : `\nAll passed: ${chosen.join(', ')}`);
process.exitCode = failed.length > 0 ? 1 : 0;
