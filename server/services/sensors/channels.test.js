import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { deviceHealth } from '../../../domain/sensors.js';
import { HOUR, MINUTE, toIso } from '../../../domain/time.js';
import { createCaller } from '../../testing/client.js';
import { allReadings, linkTestSensor, measurement } from '../../testing/sensors.js';
import { startTestServer } from '../../testing/server.js';

let server, owner;

before(async () => {
  server = await startTestServer();
  owner = await server.signUp();
});
after(() => server.close());

/** A direct sensor with two channels, each on a site of its own. */
async function twoAxes({ between } = {}) {
  const x = await linkTestSensor(server, owner, { valueField: 'x' });
  await between?.();
  const y = await linkTestSensor(server, owner, { serial: x.serial, valueField: 'y' });
  const report = (fields, status) => x.send({ ...status, measurements: [{ takenAt: toIso(server.now()), ...fields }] });
  const records = async () => [await owner.fresh(x.id), await owner.fresh(y.id)];
  async function alerts() {
    await owner.sync();
    return owner.all('alert').filter(({ params }) => params?.serial === x.serial);
  }
  return { x, y, report, records, alerts };
}
const readingsOn = async ({ gauge }) => (await allReadings(owner, gauge)).map(({ value, tempC }) => [value, tempC]);

test('one key feeds every channel, and a bad figure costs only its own', async () => {
  const { x, y, report } = await twoAxes();
  assert.equal(y.key, null);
  assert.equal((await report({ x: 1, y: { value: 2000, unit: 'µm' }, tempC: 9 })).stored, 2);
  assert.deepEqual((await report({ y: 3 })).refused, []);
  const { stored, refused } = await report({ x: 4, y: 78 });
  assert.deepEqual([stored, refused.map(({ index, field }) => [index, field])], [1, [[0, 'y']]]);
  assert.deepEqual(
    [await readingsOn(x), await readingsOn(y)],
    [
      [
        [1, 9],
        [4, null],
      ],
      [
        [2, 9],
        [3, null],
      ],
    ],
  );
});

test('a device has one battery alert and one offline alert, though its channels were linked hours apart', async () => {
  const { report, records, alerts } = await twoAxes({ between: () => server.advance(2 * HOUR) });
  for (let hour = 0; hour < 4; hour++) await server.advance(61 * MINUTE);
  assert.deepEqual(deviceHealth(await records(), server.now()).problems, ['offline']);
  await report({ x: 1, y: 1 }, { batteryPct: 19 });
  assert.deepEqual((await alerts()).map(({ kind, endedAt }) => [kind, Boolean(endedAt)]).sort(), [
    ['battery', false],
    ['offline', true],
  ]);
  assert.deepEqual(
    (await records()).map(({ batteryPct }) => batteryPct),
    [19, 19],
  );
});

test('a channel that stops while the other goes on is noticed', async () => {
  const { y, report, alerts } = await twoAxes();
  for (let step = 0; step < 14; step++) {
    await report({ x: 1 });
    await server.advance(2 * HOUR);
  }
  assert.deepEqual(
    (await alerts()).map(({ code, gaugeId }) => [code, gaugeId]),
    [['sensor_idle', y.gauge.id]],
  );
});

test('intervals and the key are set through any channel, and outlast the first one', async () => {
  const { x, y, records } = await twoAxes();
  await owner.put(`${y.path}/config`, { measureIntervalMin: 30, transmitIntervalMin: 30 });
  await x.send({ ack: (await x.send({})).config.id });
  assert.deepEqual(
    (await records()).map((one) => [one.transmitIntervalMin, one.pendingConfig]),
    [
      [30, null],
      [30, null],
    ],
  );

  const { key } = (await owner.post(`${x.path}/key`)).body;
  await owner.delete(x.path);
  const message = { serial: x.serial, measurements: [{ takenAt: toIso(server.now()), x: 1, y: 2 }] };
  assert.equal((await x.post(message)).status, 401);
  assert.equal((await createCaller(server.url, key).post('/sensor/messages', message)).body.stored, 1);
});

test('a further channel needs another field, and someone who manages the first', async () => {
  const { x } = await twoAxes();
  const gauge = await owner.createGauge();
  const engineer = await server.addMember(gauge.siteId, { role: 'engineer' });
  const statusOf = async (user, valueField) =>
    (await user.post('/sensors', { serial: x.serial, gaugeId: gauge.id, valueField })).status;
  assert.deepEqual(
    [await statusOf(owner, 'y'), await statusOf(engineer, 'z'), await statusOf(owner, 'z')],
    [409, 409, 200],
  );
});

test("one deleted gauge does not stop the device's others", async () => {
  const { y, report } = await twoAxes();
  await owner.remove('gauge', y.gauge.id);
  assert.equal((await report({ x: 1, y: 2 })).stored, 1);
  await owner.post(`/sites/${y.gauge.siteId}/gauges/${y.gauge.id}/restore`);
  await owner.post(`${y.path}/kept`);
  assert.deepEqual(await readingsOn(y), [[2, null]]);
});

test("a direct sensor's refused measurements are offered once its offset is set", async () => {
  const sensor = await linkTestSensor(server, owner);
  await sensor.send({
    measurements: [measurement(server.now(), 78.5, { tempC: 4 }), measurement(server.now() + HOUR, 78)],
  });
  server.skip(2 * HOUR);
  await owner.patch(sensor.path, { offset: 78 });
  await owner.post(`${sensor.path}/kept`);
  assert.deepEqual(await readingsOn(sensor), [[0.5, 4]]);
});

test('a value at the top of a message is stored if it has a time, and is refused if not', async () => {
  const { send, post, id } = await linkTestSensor(server, owner);
  assert.equal((await send(measurement(server.now(), 0.5))).stored, 1);
  assert.equal((await post({ value: 0.5 })).status, 400);
  assert.match((await owner.fresh(id)).refusals[0].reason, /needs its time/);
});
