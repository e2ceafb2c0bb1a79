import { once } from 'node:events';
import net from 'node:net';

const PACKET_BYTES = 1400;

/** Timers may fire out of order, and packets must not. A null one closes the connection. */
function deliver({ connection, target, inFlight }) {
  const packet = inFlight.shift();
  if (connection.hung) return;
  if (packet) target.write(packet);
  else target.end();
}

/** One direction of a link. Its connections take turns, a packet each, and a packet arrives `delay` after it left. */
function createDirection(link, delay) {
  const waiting = new Set();
  let freeAt = 0;
  let busy = false;

  function sendNext() {
    const [flow] = waiting;
    busy = Boolean(flow);
    if (!flow) return;
    const packet = flow.packets.shift();
    waiting.delete(flow);
    if (flow.packets.length > 0 && !flow.target.destroyed) waiting.add(flow);
    link.bytes += packet?.length ?? 0;
    freeAt += ((packet?.length ?? 0) * 8) / link.kbitPerSecond;
    const wait = freeAt - performance.now();
    flow.inFlight.push(packet);
    setTimeout(deliver, wait + delay, flow);
    if (wait > 0) setTimeout(sendNext, wait);
    else setImmediate(sendNext);
  }

  return function carry(connection, source, target) {
    const flow = { connection, target, packets: [], inFlight: [] };
    function offer(packet) {
      if (connection.hung) return;
      flow.packets.push(packet);
      waiting.add(flow);
      if (busy) return;
      freeAt = performance.now();
      sendNext();
    }
    source.on('data', (data) => {
      for (let start = 0; start < data.length; start += PACKET_BYTES) offer(data.subarray(start, start + PACKET_BYTES));
    });
    source.on('close', () => offer(null));
  };
}

/**
 * A TCP proxy to a test's server, over one weak link. Its `bytes` count both directions, its `kbitPerSecond` can be
 * changed, and `hang()` makes the connections that are open drop all that they are sent, without closing.
 */
export async function startSlowProxy(serverUrl, { kbitPerSecond, roundTrip }) {
  const link = { bytes: 0, kbitPerSecond };
  const [up, down] = [createDirection(link, roundTrip / 2), createDirection(link, roundTrip / 2)];
  const { hostname, port } = new URL(serverUrl);
  const connections = new Set();

  const proxy = net.createServer({ noDelay: true }, (client) => {
    const server = net.connect({ host: hostname, port, noDelay: true });
    const connection = { hung: false, sockets: [client, server] };
    connections.add(connection);
    // A reset is passed on as a close.
    for (const socket of connection.sockets) socket.on('error', () => {});
    down(connection, server, client);
    // Opening a connection takes a round trip.
    setTimeout(() => up(connection, client, server), roundTrip);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(link, {
    url: `http://127.0.0.1:${proxy.address().port}`,
    hang: () => connections.forEach((connection) => (connection.hung = true)),
    close() {
      link.hang();
      for (const { sockets } of connections) for (const socket of sockets) socket.destroy();
      return once(proxy.close(), 'close');
    },
  });
}
