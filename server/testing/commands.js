import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { CLI } from './process.js';

/** Starts a `hairline` command with only these settings. `ended` gives `{status, stdout, stderr}`. */
export function startCommand(args, env) {
  const child = spawn(process.execPath, [CLI, ...args], { env });
  const ended = Promise.all([once(child, 'exit'), text(child.stdout), text(child.stderr)]).then(
    ([[status], stdout, stderr]) => ({ status, stdout, stderr }),
  );
  return { child, ended };
}

export const hairline = (args, env) => startCommand(args, env).ended;
