import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

// Uses nothing but Node itself: it runs before anything is installed.

export const ROOT = fileURLToPath(new URL('..', import.meta.url));
export const MOBILE = path.join(ROOT, 'mobile');

// An outer npm passes its own settings down. These would send an inner one's work elsewhere, or skip it.
const OUTER_NPM_SETTINGS = /^npm_config_(global|location|prefix|local_prefix|omit|dry_run|json|force|package_lock.*)$/i;
const inherited = Object.fromEntries(Object.entries(process.env).filter(([name]) => !OUTER_NPM_SETTINGS.test(name)));

/** Runs a command and says whether it passed. With `aside`, its output goes to stderr. */
export function run(command, args, { cwd = ROOT, env, aside = false } = {}) {
  const { status } = spawnSync(command, args, {
    cwd,
    env: { ...inherited, ...env },
    stdio: ['ignore', aside ? 2 : 'inherit', 'inherit'],
    shell: process.platform === 'win32' && command === 'npm',
  });
  return status === 0;
}
