import net from 'node:net';
import os from 'node:os';
import { openApp } from './app.js';
import { OperatorError } from './errors.js';
import { makeFolder } from './gateways/disk.js';
import { clearDebris } from './gateways/photoStore.js';
import { buildHttp } from './http/server.js';

// How long requests under way may take to finish when the server stops.
const SHUTDOWN_GRACE_MS = 8000;

/** A server that listens on every interface is reached at its address on the local network. */
function reachableHost(host) {
  if (host !== '0.0.0.0' && host !== '::') return net.isIPv6(host) ? `[${host}]` : host;
  const interfaces = Object.values(os.networkInterfaces()).flat();
  return interfaces.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? '127.0.0.1';
}

async function listen(http, { host, port }) {
  try {
    await http.listen({ port, host });
  } catch (cause) {
    if (!cause.syscall) throw cause;
    throw new OperatorError(`Cannot listen on HOST ${host}, PORT ${port}: ${cause.code}`, { cause });
  }
  return `http://${reachableHost(host)}:${http.server.address().port}`;
}

/**
 * Starts the server. With `runJobs` off, due work runs only when `app.jobs.runDue()` is called. With `writerThread`
 * off, every query goes through `app.db`, where a test can watch it.
 */
export async function serve(config, { now, runJobs = true, writerThread = true } = {}) {
  await makeFolder(config.dataDir);
  await clearDebris(config.dataDir);
  const app = await openApp(config, { now, writerThread });
  let http, url;
  try {
    http = await buildHttp(app);
    url = await listen(http, config);
    app.config.publicUrl ??= url;
    await app.writer.start();
    await app.jobs.start({ poll: runJobs });
  } catch (error) {
    await http?.close();
    await app.close();
    throw error;
  }

  async function close() {
    const cutOff = setTimeout(() => http.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
    await http.close();
    clearTimeout(cutOff);
    await app.close();
  }
  return { app, http, url, close };
}
