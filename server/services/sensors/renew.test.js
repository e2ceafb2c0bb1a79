import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { DAY } from '../../../domain/time.js';
import { startSensorNetworkStandIn } from '../../../standins/sensorNetwork.js';
import { linkTestSensor, newSerial } from '../../testing/sensors.js';
import { startTestServer } from '../../testing/server.js';

let server, owner, network, linked;
const renew = (body) => owner.post(`${linked.path}/renew`, body);
const shownEnd = async () => (await owner.fresh(linked.id)).subscriptionEnd;

before(async () => {
  network = await startSensorNetworkStandIn();
  server = await startTestServer({ env: network.env });
  owner = await server.signUp();
});
after(() => Promise.all([network.close(), server.close()]));

beforeEach(async () => {
  const serial = newSerial();
  Object.assign(network, { failWith: null, loseReplies: false, purchases: [] }).devices.set(serial, '2090-06-30');
  linked = await linkTestSensor(server, owner, { serial });
});

test('a double tap buys one year, whether the taps overlap or not', async () => {
  const replies = [...(await Promise.all([renew(), renew(), renew()])), await renew()];
  for (const { body } of replies) assert.equal(body.sensor.subscriptionEnd, '2091-06-30');
  assert.equal(network.purchases.length, 1);
});

test('naming the date renews from it once, however late the repeat, and allows a deliberate second year', async () => {
  await renew({ from: '2090-06-30' });
  await renew({ from: '2091-06-30' });
  server.skip(DAY);
  await renew({ from: '2091-06-30' });
  assert.equal(await shownEnd(), '2092-06-30');
  assert.equal(network.purchases.length, 2);
});

for (const status of [402, 500]) {
  test(`a failure with ${status} leaves the date, and the next try can pass`, async () => {
    network.failWith = status;
    assert.match((await renew()).body.error.message, new RegExp(`error ${status}`));
    assert.equal(await shownEnd(), '2090-06-30');
    network.failWith = null;
    assert.equal((await renew()).body.sensor.subscriptionEnd, '2091-06-30');
  });
}

test('a retry after a lost reply buys no second year, across a restart and a refusal', async () => {
  network.loseReplies = true;
  assert.deepEqual([(await renew()).body.error.details, network.purchases.length], [{ undecided: true }, 1]);
  assert.equal(await shownEnd(), '2090-06-30');
  Object.assign(network, { loseReplies: false, failWith: 403 });
  await server.restart();
  assert.equal((await renew()).status, 502);
  network.failWith = null;
  assert.equal((await renew()).body.sensor.subscriptionEnd, '2091-06-30');
  assert.equal(network.purchases.length, 1);
});

test('nor does a retry so late that the network has forgotten the first', async () => {
  network.loseReplies = true;
  await renew();
  network.loseReplies = false;
  network.answered.clear();
  server.skip(3 * DAY);
  assert.equal((await renew()).body.sensor.subscriptionEnd, '2091-06-30');
  assert.equal(network.purchases.length, 1);
});

test('a year that was bought from the network itself is found, and is not bought again', async () => {
  network.devices.set(linked.serial, '2091-06-30');
  assert.equal((await renew({ from: '2090-06-30' })).body.sensor.subscriptionEnd, '2091-06-30');
  network.devices.set(linked.serial, '2092-06-30');
  await owner.post(`${linked.path}/subscription`);
  assert.deepEqual([await shownEnd(), network.purchases], ['2092-06-30', []]);
});
