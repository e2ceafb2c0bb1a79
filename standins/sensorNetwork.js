import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';

function yearsAfter(day, years) {
  const date = new Date(day);
  date.setUTCFullYear(date.getUTCFullYear() + years);
  return date.toISOString().slice(0, 10);
}

/**
 * A local sensor network. `devices` maps each serial to the end of its subscription, and `env` holds the settings that
 * point a server at it. It lists its `purchases`. While `failWith` is a status it answers with that and does nothing,
 * and while `loseReplies` is set it carries out a renewal and then drops the connection.
 */
export async function startSensorNetworkStandIn({ key = 'simulated-network-key' } = {}) {
  const standIn = { key, devices: new Map(), purchases: [], answered: new Map(), failWith: null, loseReplies: false };

  function renew(serial, idempotencyKey, { years }) {
    if (!idempotencyKey || years !== 1) return [400, { error: 'Send {years: 1} with an Idempotency-Key' }];
    if (!standIn.answered.has(idempotencyKey)) {
      standIn.devices.set(serial, yearsAfter(standIn.devices.get(serial), years));
      standIn.purchases.push(serial);
      standIn.answered.set(idempotencyKey, { subscriptionEnd: standIn.devices.get(serial) });
    }
    return [200, standIn.answered.get(idempotencyKey)];
  }

  async function answer(request) {
    if (request.headers.authorization !== `Bearer ${key}`) return [401, { error: 'Wrong key' }];
    if (standIn.failWith) return [standIn.failWith, { error: 'Simulated failure' }];
    const [, collection, serial, action] = request.url.split('/').map(decodeURIComponent);
    if (collection !== 'devices' || !standIn.devices.has(serial)) return [404, { error: 'No such device' }];
    if (action !== 'renewals') return [200, { serial, subscriptionEnd: standIn.devices.get(serial) }];
    return renew(serial, request.headers['idempotency-key'], await json(request));
  }

  const server = http.createServer(async (request, response) => {
    const [status, body] = await answer(request).catch((error) => [400, { error: error.message }]);
    if (standIn.loseReplies && request.method === 'POST') response.destroy();
    else response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  standIn.env = { SENSOR_NETWORK_URL: `http://127.0.0.1:${server.address().port}`, SENSOR_NETWORK_KEY: key };
  standIn.close = () => new Promise((resolve) => server.close(resolve));
  return standIn;
}
