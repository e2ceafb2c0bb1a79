import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { describeAlert, isOpenAlert } from '../../../domain/alerts.js';
import { deviceHealth } from '../../../domain/sensors.js';
import { DAY, HOUR, MINUTE, toIso } from '../../../domain/time.js';
import { startSensorNetworkStandIn } from '../../../standins/sensorNetwork.js';
import { alertsOn, linkTestSensor, measurement, newSerial } from '../../testing/sensors.js';
import { startTestServer } from '../../testing/server.js';

let server, owner, network;

before(async () => {
  network = await startSensorNetworkStandIn();
  server = await startTestServer({ env: network.env });
  owner = await server.signUp();
});
after(() => Promise.all([network.close(), server.close()]));

async function linked({ subscriptionEnd = '2099-01-01', ...fields } = {}) {
  const serial = newSerial();
  network.devices.set(serial, subscriptionEnd);
  const sensor = await linkTestSensor(server, owner, { serial, ...fields });
  const alerts = (kind) => alertsOn(owner, sensor.gauge, kind);
  async function countAfter(ms, kind = 'offline') {
    await server.advance(ms);
    return (await alerts(kind)).length;
  }
  return { ...sensor, alerts, countAfter };
}

for (const [levels, expected] of [
  [
    [25, 21, 20, 19, 6, 5, 4],
    [20, 5],
  ],
  [[25, 4, 3, 15], [4]],
  [
    [19, 30, 19, 31, 18],
    [19, 18],
  ],
  [[0], [0]],
]) {
  test(`a battery that reads ${levels} alerts at ${expected}`, async () => {
    const { send, alerts } = await linked();
    for (const batteryPct of levels) await send({ batteryPct });
    assert.deepEqual(
      (await alerts('battery')).map(({ value }) => value),
      expected,
    );
  });
}

test('a silent sensor alerts once per silence, counted from linking, and the owner is mailed', async () => {
  const { send, countAfter, id, serial } = await linked();
  assert.equal(await countAfter(179 * MINUTE), 0);
  assert.equal(await countAfter(2 * MINUTE), 1);
  assert.equal(await countAfter(12 * HOUR), 1);
  assert.deepEqual(deviceHealth([await owner.fresh(id)], server.now()).problems, ['offline']);
  assert.equal((await server.mails(owner.user.email)).filter(({ text }) => text.includes(serial)).length, 1);

  await send({});
  assert.equal((await owner.fresh(id)).offline, false);
  assert.equal(await countAfter(2 * HOUR), 1);
  await send({});
  assert.equal(await countAfter(2 * HOUR), 1);
  assert.equal(await countAfter(61 * MINUTE), 2);
});

test('a sensor whose measurements are all refused for three intervals alerts once', async () => {
  const { send, countAfter, alerts, id } = await linked();
  const counts = [];
  for (let message = 0; message < 5; message++) {
    await send(message === 1 ? {} : { measurements: [measurement(server.now(), 78)] });
    counts.push(await countAfter(61 * MINUTE));
  }
  assert.deepEqual(counts, [0, 0, 1, 1, 1]);
  assert.match((await alerts())[0].message, /refused/);
  await send({ measurements: [measurement(server.now(), 1)] });
  assert.deepEqual(deviceHealth([await owner.fresh(id)], server.now()).problems, []);
});

test('time when the server was down is not silence', async () => {
  const { countAfter } = await linked();
  assert.equal(await countAfter(2 * HOUR), 0);
  await server.restart({ whileDown: () => server.skip(2 * DAY) });
  assert.equal(await countAfter(55 * MINUTE), 0);
  assert.equal(await countAfter(10 * MINUTE), 1);
});

test('a sensor that was sent a longer interval is given time to acknowledge it, and a shorter one counts once applied', async () => {
  const { send, countAfter, path } = await linked();
  await owner.put(`${path}/config`, { measureIntervalMin: 60, transmitIntervalMin: 600 });
  await send({});
  assert.equal(await countAfter(10 * HOUR), 0);
  await owner.put(`${path}/config`, { measureIntervalMin: 10, transmitIntervalMin: 10 });
  await send({ ack: (await send({})).config.id });
  assert.equal(await countAfter(31 * MINUTE), 1);
});

test('an unlinked sensor, and one on a deleted or archived gauge, alert nobody', async () => {
  const [unlinked, orphan, archived] = [await linked(), await linked(), await linked()];
  await owner.edit('gauge', archived.gauge.id, { status: 'archived' });
  await owner.delete(unlinked.path);
  await owner.remove('gauge', orphan.gauge.id);
  assert.equal(await unlinked.countAfter(DAY), 0);
  assert.equal((await owner.fresh(orphan.id)).offline, false);
  assert.deepEqual(await archived.alerts(), []);
  await owner.edit('gauge', archived.gauge.id, { status: 'active' });
  assert.deepEqual([await archived.countAfter(2 * HOUR), await archived.countAfter(3 * HOUR)], [0, 1]);
});

test('a subscription alerts 30 days before its end and on the day, and again after a renewal', async () => {
  await server.advance(DAY - (server.now() % DAY) + HOUR);
  const { countAfter, path } = await linked({ subscriptionEnd: toIso(server.now() + 31 * DAY).slice(0, 10) });
  const counts = [];
  for (const step of [22 * HOUR, 2 * HOUR, 29 * DAY, DAY, 5 * DAY]) counts.push(await countAfter(step, 'subscription'));
  assert.deepEqual(counts, [0, 1, 1, 2, 2]);

  await owner.post(`${path}/renew`);
  const later = [];
  for (let step = 0; step < 17; step++) later.push(await countAfter(20 * DAY, 'subscription'));
  assert.deepEqual(later.slice(-2), [2, 3]);
});

test('a subscription that has already expired alerts once, on linking', async () => {
  const { alerts, countAfter } = await linked({ subscriptionEnd: '2020-01-01' });
  assert.equal((await alerts('subscription')).length, 1);
  assert.equal(await countAfter(HOUR, 'subscription'), 1);
});

test('a sensor that only makes contact is not healthy, and after a day it alerts once', async () => {
  const { send, alerts, id } = await linked();
  const problems = async () => deviceHealth([await owner.fresh(id)], server.now()).problems;
  await send({ measurements: [measurement(server.now(), 1)] });
  for (let step = 1; step <= 15; step++) {
    await server.advance(2 * HOUR);
    await send({ batteryPct: 90 });
    if (step === 2) assert.deepEqual([await problems(), await alerts()], [['idle'], []]);
  }
  assert.deepEqual(
    (await alerts()).map(({ code }) => code),
    ['sensor_idle'],
  );
  await send({ measurements: [measurement(server.now(), 1)] });
  assert.deepEqual([await problems(), (await alerts()).some(isOpenAlert)], [[], false]);
});

test('offline and subscription alerts say when they are over, also after a renewal with the network itself', async () => {
  const { send, alerts, serial, gauge, id } = await linked({ subscriptionEnd: '2020-01-01' });
  await server.advance(4 * HOUR);
  assert.equal((await alerts()).filter(isOpenAlert).length, 2);
  network.devices.set(serial, '2098-01-01');
  await send({});
  await server.advance(61 * MINUTE);

  assert.equal((await owner.fresh(id)).subscriptionEnd, '2098-01-01');
  const endings = (await alerts()).map((alert) => [isOpenAlert(alert), describeAlert(alert, gauge).split('. ')[1]]);
  assert.deepEqual(endings, [
    [false, 'It has since been renewed.'],
    [false, 'It is reporting again.'],
  ]);
  const mails = await server.mails(owner.user.email);
  assert.equal(mails.filter(({ text }) => new RegExp(`${serial}.*reporting again`).test(text)).length, 1);
});
