// Usage: TEST_DATABASE_URL=postgres://… node scripts/writeFixtures.js FORMAT
// Keeps what this release stores, as `format-FORMAT`, for later releases to open in their tests. Run it once for each
// release, with the web app built and pg_dump on PATH. Never run it for a format that is already released.
import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const format = process.argv[2];
if (!/^\d+$/.test(format)) throw new Error('Give the number of the format');
if (!process.env.TEST_DATABASE_URL) throw new Error('Set TEST_DATABASE_URL to a PostgreSQL server');

for (const folder of ['server/data', 'e2e', 'e2e/engine']) {
  const writer = fileURLToPath(new URL(`../${folder}/fixtures/write.js`, import.meta.url));
  execFileSync(process.execPath, [writer, format], { stdio: 'inherit' });
}
