// Installs and builds whatever is missing or out of date. The arguments name the parts: server, app, web.
import fs from 'node:fs';
import path from 'node:path';
import { MOBILE, ROOT, run } from './commands.js';

const NOT_SOURCE = /^(node_modules|dist|android|ios|\..*|.*\.test\.js)$/;

const changedAt = (file) => fs.statSync(file, { throwIfNoEntry: false })?.mtimeMs ?? 0;

function newestIn(folder) {
  const entries = fs.readdirSync(folder, { withFileTypes: true }).filter(({ name }) => !NOT_SOURCE.test(name));
  const times = entries.map((entry) => (entry.isDirectory() ? newestIn : changedAt)(path.join(folder, entry.name)));
  return Math.max(0, ...times);
}

// `npm pack` prints the file's name on stdout, so all this goes aside.
function npm(message, args, options) {
  console.error(message);
  if (!run('npm', args, { ...options, aside: true })) process.exit(1);
}

function install(name, cwd) {
  if (changedAt(path.join(cwd, 'node_modules/.package-lock.json')) >= changedAt(path.join(cwd, 'package-lock.json')))
    return;
  npm(`Installing the ${name}'s packages…`, ['ci', '--include=dev'], { cwd });
}

const PARTS = {
  server: () => install('server', ROOT),
  app: () => install('app', MOBILE),
  web() {
    const sourceChangedAt = Math.max(newestIn(MOBILE), newestIn(path.join(ROOT, 'domain')));
    if (changedAt(path.join(ROOT, 'web/index.html')) > sourceChangedAt) return;
    PARTS.app();
    npm('Building the web app…', ['run', 'build:web'], { cwd: MOBILE });
  },
};

for (const part of process.argv.slice(2)) PARTS[part]();
