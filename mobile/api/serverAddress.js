import ipaddr from 'ipaddr.js';
import { invalidError } from './errors.js';
import localNetworks from './localNetworks.cjs';

const RANGES = { local: localNetworks.ranges.map((range) => ipaddr.parseCIDR(range)) };

function isLocal(hostname) {
  const host = hostname.replace(/^\[|\]$/g, '');
  if (ipaddr.isValid(host)) return ipaddr.subnetMatch(ipaddr.process(host), RANGES) === 'local';
  return !host.includes('.') || localNetworks.domains.some((domain) => host.endsWith(`.${domain}`));
}

const refuse = (server) => invalidError({ server });

// `URL.parse`, which Safari before 18 lacks.
function parseUrl(text) {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

/** The one spelling of a typed server address. Plain HTTP is for a server on the local network only. */
export function normaliseServer(address) {
  const typed = address.trim();
  const hasScheme = typed.includes('://');
  const url = parseUrl(hasScheme ? typed : `https://${typed}`);
  if (!url || !['http:', 'https:'].includes(url.protocol) || url.username) {
    throw refuse('Enter an address, such as https://gauges.example.com');
  }
  const local = isLocal(url.hostname);
  if (url.protocol === 'http:' && !local) {
    throw refuse('Use https:// for a server on the internet. Plain http:// would expose your password.');
  }
  // People paste the address of the web app, which is served under /app/.
  const path = url.pathname.replace(/\/app(\/.*)?$/, '').replace(/\/+$/, '');
  return `${!hasScheme && local && url.port ? 'http:' : url.protocol}//${url.host}${path}`;
}
