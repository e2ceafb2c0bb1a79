import net from 'node:net';
import os from 'node:os';
import { openApp } from './app.js';
import { OperatorError } from './errors.js';
import { buildHttp } from './http/server.js';

// How long requests under way may take to finish when the server stops.
const SHUTDOWN_GRACE_MS = 8000;

/** A server that listens on every interface is reached at its address on the local network. */
function reachableHost(host) {
  if (host !== '0.0.0.0' && host !== '::') return net.isIPv6(host) ? `[${host}]` : host;
  const interfaces = Object.values(os.networkInterfaces()).flat();
  return interfaces.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? '127.0.0.1';
}

/** Starts the server. With `runJobs` off, due work runs only when `app.jobs.runDue()` is called. */
export async function serve(config, { now, runJobs = true } = {}) {
  const app = await openApp({ ...config }, { now });
  let http;
  try {
    http = await buildHttp(app);
    await http.listen({ port: config.port, host: config.host });
  } catch (cause) {
    await app.close();
    if (!cause.syscall) throw cause;
    throw new OperatorError(`Cannot listen on HOST ${config.host}, PORT ${config.port}: ${cause.code}`, { cause });
  }
  const url = `http://${reachableHost(config.host)}:${http.server.address().port}`;
  app.config.publicUrl ??= url;
  await app.jobs.start({ poll: runJobs });

  async function close() {
    const cutOff = setTimeout(() => http.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
    await http.close();
    clearTimeout(cutOff);
    await app.close();
  }
  return { app, http, url, close };
}
