// Moves the exported web build to where the server looks for it, with a service worker that lists its files.
import { createHash } from 'node:crypto';
import { cpSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

const QUICK_BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

const here = (relative) => fileURLToPath(new URL(relative, import.meta.url));
const exported = here('../dist/web');
const served = here('../../web');

const files = readdirSync(exported, { recursive: true })
  .filter((file) => statSync(path.join(exported, file)).isFile())
  .sort();
const hash = createHash('sha256');
for (const file of files) hash.update(readFileSync(path.join(exported, file)));
const build = { version: hash.digest('hex').slice(0, 16), files: files.map((file) => file.replaceAll(path.sep, '/')) };

rmSync(served, { recursive: true, force: true });
cpSync(exported, served, { recursive: true });
for (const file of files.filter((name) => /\.(js|css|ttf)$/.test(name))) {
  const bytes = readFileSync(path.join(served, file));
  writeFileSync(path.join(served, `${file}.gz`), gzipSync(bytes));
  writeFileSync(path.join(served, `${file}.br`), brotliCompressSync(bytes, QUICK_BROTLI));
}
writeFileSync(
  path.join(served, 'serviceWorker.js'),
  `const BUILD = ${JSON.stringify(build)};\n${readFileSync(here('serviceWorker.js'), 'utf8')}`,
);
