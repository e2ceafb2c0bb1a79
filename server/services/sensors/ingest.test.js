import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { DAY, HOUR, MINUTE, toIso } from '../../../domain/time.js';
import { startWeatherStandIn } from '../../../standins/weather.js';
import { createCaller } from '../../testing/client.js';
import { allReadings, linkTestSensor, measurement } from '../../testing/sensors.js';
import { startTestServer } from '../../testing/server.js';
import { senderReader } from './callers.js';
import { takeInMessage } from './intake.js';

const START = Math.floor((Date.now() - 10 * DAY) / HOUR) * HOUR;
let server, owner, weather;

before(async () => {
  weather = await startWeatherStandIn({ weatherAt: () => ({ tempC: 10, humidityPct: 60 }) });
  server = await startTestServer({ env: { WEATHER_URL: weather.url } });
  owner = await server.signUp();
});
after(() => Promise.all([weather.close(), server.close()]));

test("a message is stored, compensated with the sensor's temperature, and shown on the gauge and the sensor", async () => {
  const { send, gauge, id, key } = await linkTestSensor(server, owner);
  const reply = await send({ batteryPct: 80, signalDbm: -97, measurements: [measurement(START, 0.5, { tempC: 30 })] });
  assert.deepEqual(reply, { stored: 1, duplicates: 0, refused: [] });

  const { latest, sensorId } = await owner.fresh(gauge.id);
  assert.equal(sensorId, id);
  assert.deepEqual([latest.compensatedValue, latest.source, latest.tempOrigin], [0.488, 'sensor', 'sensor']);
  const sensor = owner.records.get(id);
  assert.deepEqual([sensor.batteryPct, sensor.signalDbm, sensor.transmitIntervalMin], [80, -97, 60]);
  assert.ok(Date.parse(sensor.lastSeenAt) > START);
  assert.doesNotMatch(JSON.stringify(sensor), new RegExp(`keyHash|${key}`));
});

test('a repeat is harmless: in one message, in the next, in another time zone, and twenty times at once', async () => {
  const { send, gauge } = await linkTestSensor(server, owner);
  const first = measurement(START, 1);
  assert.deepEqual(await send({ measurements: [first, first] }), { stored: 1, duplicates: 1, refused: [] });
  const elsewhere = { takenAt: toIso(START + 2 * HOUR).replace('Z', '+02:00'), value: 9 };
  assert.equal((await send({ measurements: [elsewhere] })).duplicates, 1);

  const copies = Array.from({ length: 20 }, () => send({ measurements: [measurement(START + HOUR, 2)] }));
  assert.equal((await Promise.all(copies)).filter(({ stored }) => stored).length, 1);
  assert.deepEqual(
    (await allReadings(owner, gauge)).map(({ value }) => value),
    [1, 2],
  );
});

test('a repeat does not bring back a reading that the owner deleted', async () => {
  const { send, gauge } = await linkTestSensor(server, owner);
  await send({ measurements: [measurement(START, 1)] });
  await owner.remove('reading', (await owner.fresh(gauge.id)).latest.id);
  assert.equal((await send({ measurements: [measurement(START, 1)] })).duplicates, 1);
  assert.deepEqual(await allReadings(owner, gauge), []);
});

test("latest follows measurement time, and the baseline is the first message's oldest", async () => {
  const { send, gauge } = await linkTestSensor(server, owner);
  await send({ measurements: [measurement(START + 2 * HOUR, 3), measurement(START + HOUR, 2)] });
  await send({ measurements: [measurement(START, 1)] });
  const { latest, baseline } = await owner.fresh(gauge.id);
  assert.deepEqual([latest.value, baseline.value], [3, 2]);
});

test('a bad measurement costs nothing else, and its reason is kept for the panel', async () => {
  const { send, gauge, id } = await linkTestSensor(server, owner);
  const { stored, refused } = await send({
    batteryPct: 255,
    measurements: [
      measurement(START, 78),
      measurement(START + MINUTE, 0, { tempC: -185, humidityPct: 140 }),
      { takenAt: 'yesterday', value: 1 },
      measurement(server.now() + HOUR, 1),
      measurement(START + 2 * MINUTE, '1'),
      null,
      measurement(START + 3 * MINUTE, 1, { tempC: 0 }),
    ],
  });
  assert.equal(stored, 2);
  assert.deepEqual(
    refused.map(({ index }) => index),
    [0, 2, 3, 4, 5],
  );
  assert.deepEqual(
    (await allReadings(owner, gauge)).map(({ value, tempC }) => [value, tempC]),
    [
      [0, null],
      [1, 0],
    ],
  );

  const { refusals, batteryPct } = await owner.fresh(id);
  assert.equal(batteryPct, null);
  assert.match(refusals[0].reason, /78 is out of range/);
  assert.equal(refusals[0].count, 5);
  assert.match(refusals[1].reason, /batteryPct was ignored/);
});

test('a time that does not exist, has no zone or is before 1900 is refused with a reason', async () => {
  const { send } = await linkTestSensor(server, owner);
  const times = ['2023-02-29T10:00:00Z', '2023-01-01T10:00:00', '1899-12-31T10:00:00Z', START, undefined];
  const { stored, refused } = await send({ measurements: times.map((takenAt) => ({ takenAt, value: 1 })) });
  assert.deepEqual([stored, refused.length], [0, times.length]);
  for (const { error } of refused) assert.match(error.message, /^takenAt: (Must be|Required)/);
});

test('offset and scale apply before validation, and a change applies from then on', async () => {
  const { send, gauge, path } = await linkTestSensor(server, owner, { offset: 78 });
  await send({ measurements: [measurement(START, 78.3)] });
  assert.equal((await owner.patch(path, { scale: 0 })).status, 400);
  assert.equal((await owner.patch(path, { scale: -2 })).body.sensor.offset, 78);
  await send({ measurements: [measurement(START + HOUR, 78.3)] });
  assert.deepEqual(
    (await allReadings(owner, gauge)).map(({ value }) => value),
    [0.3, -0.6],
  );
});

test('measurements with no temperature share one weather look-up per place and hour', async () => {
  await server.runJobs();
  weather.requests.length = 0;
  const { send, gauge } = await linkTestSensor(server, owner);
  const hour = START + DAY;
  await send({ measurements: [0, 10, 20, 30, 60].map((minute) => measurement(hour + minute * MINUTE, 0.5)) });
  await server.runJobs();
  assert.equal(weather.requests.length, 2);
  for (const reading of await allReadings(owner, gauge)) assert.equal(reading.compensatedValue, 0.512);
});

test("a message needs its own sensor's key", async () => {
  const [mine, other] = [await linkTestSensor(server, owner), await linkTestSensor(server, owner)];
  const message = { serial: mine.serial, measurements: [measurement(START, 1)] };
  for (const token of [undefined, 'wrong', other.key, owner.token]) {
    assert.equal((await createCaller(server.url, token).post('/sensor/messages', message)).status, 401);
  }
  assert.equal((await createCaller(server.url, 'wrong').post('/sensor/messages', {})).status, 401);
  assert.deepEqual(await allReadings(owner, mine.gauge), []);
  assert.match((await owner.fresh(other.id)).refusals[0].reason, /names the serial/);
  assert.equal((await mine.send({ ...message, serial: mine.serial.toLowerCase() })).stored, 1);
});

test('a malformed or oversized message is refused whole, and the panel keeps the last ten reasons', async () => {
  const { post, send, id, key } = await linkTestSensor(server, owner);
  const many = (length) => Array.from({ length }, (_, index) => measurement(START + index * 1000, 1, { tempC: 5 }));
  for (let count = 0; count < 9; count++) assert.equal((await post({ measurements: 'none' })).status, 400);
  assert.equal((await post({ measurements: many(5001) })).status, 413);
  const headers = { authorization: `Bearer ${key}`, 'content-type': 'application/json' };
  assert.equal((await fetch(`${server.url}/sensor/messages`, { method: 'POST', headers, body: '{"ser' })).status, 400);

  const { refusals, lastSeenAt } = await owner.fresh(id);
  assert.deepEqual([refusals.length, lastSeenAt], [10, null]);
  assert.match(refusals[0].reason, /JSON/);
  assert.match(refusals[1].reason, /at most 5000/);
  assert.equal((await send({ measurements: many(5000) })).stored, 5000);
});

test('messages that arrive together share a commit, and one that fails leaves the others whole', async (t) => {
  const { gauge, key, serial } = await linkTestSensor(server, owner);
  const deliver = (body) => takeInMessage(server.app, { ...senderReader({})(key), serial, body });
  const good = (minute) => deliver({ measurements: [measurement(START + minute * MINUTE, 1, { tempC: 5 })] });

  const transactions = t.mock.method(server.app.db, 'transaction');
  await Promise.all([0, 1, 2, 3, 4].map(good));
  assert.equal(transactions.mock.callCount(), 1);

  const outcomes = await Promise.allSettled([good(5), deliver({ measurements: 'no list' }), good(6), good(7)]);
  assert.deepEqual(
    outcomes.map(({ value }) => value?.stored),
    [1, undefined, 1, 1],
  );
  assert.equal((await owner.fresh(gauge.id)).readingCount, 8);
});
