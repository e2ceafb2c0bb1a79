import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import readline from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

export const CLI = fileURLToPath(new URL('../cli.js', import.meta.url));

/** Waits until `check` gives something truthy, and returns it. */
export async function eventually(check, { within = 30_000, every = 25 } = {}) {
  const deadline = Date.now() + within;
  for (;;) {
    const result = await check();
    if (result) return result;
    if (Date.now() > deadline) throw new Error(`Still not true after ${within} ms: ${check}`);
    await sleep(every);
  }
}

export async function freePorts(count) {
  const servers = Array.from({ length: count }, () => net.createServer().listen(0, '127.0.0.1'));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = servers.map((server) => server.address().port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

/** Gives a child process a `stop(signal)` that waits for its end and returns its exit code. */
export function stoppable(child) {
  const exited = once(child, 'exit');
  return async (signal = 'SIGTERM') => {
    child.kill(signal);
    return (await exited)[0];
  };
}

/** A process that has just ended counts as 0. */
function statusOf(pid, field) {
  try {
    const status = fs.readFileSync(`/proc/${pid}/status`, 'utf8');
    return Number(new RegExp(`${field}:\\s+(\\d+)`).exec(status)?.[1] ?? 0);
  } catch (error) {
    if (['ENOENT', 'ESRCH'].includes(error.code)) return 0;
    throw error;
  }
}

const statusMb = (pid, field) => Math.round(statusOf(pid, field) / 1024);

/** Runs `hairline serve` as a process of its own, with only these settings. */
export async function startServerProcess(env, { nodeOptions = [], logLevel = 'info' } = {}) {
  const child = spawn(process.execPath, [...nodeOptions, CLI, 'serve'], {
    env: { ...env, LOG_LEVEL: logLevel },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const stop = stoppable(child);
  const logs = [];
  readline.createInterface(child.stdout).on('line', (line) => logs.push(JSON.parse(line)));
  const ready = () => logs.find(({ url }) => url);
  await eventually(() => ready() || child.exitCode !== null, { within: 120_000 });
  if (!ready()) throw new Error(`The server ended with code ${child.exitCode}`);

  const parents = new Map();
  const parentOf = (pid) => parents.get(pid) ?? parents.set(pid, statusOf(pid, 'PPid')).get(pid);
  const family = () => [child.pid, ...fs.readdirSync('/proc').filter((pid) => pid > 0 && parentOf(pid) === child.pid)];
  return {
    url: ready().url,
    logs,
    stop,
    memoryMb: () => statusMb(child.pid, 'VmRSS'),
    peakMemoryMb: () => statusMb(child.pid, 'VmHWM'),
    memoryWithChildrenMb: () => family().reduce((sum, pid) => sum + statusMb(pid, 'VmRSS'), 0),
  };
}
