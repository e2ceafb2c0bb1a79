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

  const statusMb = (field) => {
    const status = fs.readFileSync(`/proc/${child.pid}/status`, 'utf8');
    return Math.round(new RegExp(`${field}:\\s+(\\d+)`).exec(status)[1] / 1024);
  };
  return { url: ready().url, logs, stop, memoryMb: () => statusMb('VmRSS'), peakMemoryMb: () => statusMb('VmHWM') };
}
