import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { proposeOtherFields, proposeValueField } from '../../../domain/sensorFields.js';
import { HOUR, MINUTE } from '../../../domain/time.js';
import { DEVICES } from '../../testing/payloads.js';
import { addIntegration, alertsOn, allReadings, linkTestSensor, newEui, webhookOf } from '../../testing/sensors.js';
import { startTestServer } from '../../testing/server.js';
import { figuresIn } from './payload.js';

let server, owner, siteId;

before(async () => {
  server = await startTestServer();
  owner = await server.signUp();
  siteId = (await owner.createSite()).id;
});
after(() => server.close());

const wholeSecond = () => Math.floor(server.now() / 1000) * 1000;

async function linked(protocol, fields) {
  const integration = await addIntegration(owner, { protocol });
  const sensor = await linkTestSensor(server, owner, { integrationId: integration.id, serial: newEui(), ...fields });
  const uplink = (payload, options) => webhookOf(server, integration)(sensor.serial, payload, options);
  const times = async () => (await allReadings(owner, sensor.gauge)).map(({ takenAt }) => Date.parse(takenAt));
  return { ...sensor, uplink, times, record: () => owner.fresh(sensor.id) };
}

for (const protocol of ['chirpstack', 'things-stack']) {
  for (const [name, { payload, channels, battery }] of Object.entries(DEVICES)) {
    test(`${protocol}: ${name} is linked by the fields proposed for it`, async () => {
      const [integration, serial, at] = [await addIntegration(owner, { protocol }), newEui(), wholeSecond()];
      const uplink = () => webhookOf(server, integration)(serial, payload(at), { at });
      await uplink();
      const [{ fields }] = (await owner.get(`/integrations/${integration.id}/devices`)).body.devices;

      const sensors = [];
      for (const {
        gauge: { axis, ...kind },
        valueField,
        scale,
      } of channels) {
        assert.equal(proposeValueField(fields, { ...kind, axis }), valueField);
        const settings = { integrationId: integration.id, valueField, scale, ...proposeOtherFields(fields) };
        const gauge = await owner.createGauge({ siteId, ...kind });
        sensors.push(await linkTestSensor(server, owner, { gauge, serial, ...settings }));
      }
      const { stored, refused } = await uplink();
      assert.deepEqual([refused, (await uplink()).duplicates], [[], stored]);

      for (const [index, { gauge, id }] of sensors.entries()) {
        const readings = (await allReadings(owner, gauge)).map((one) => [
          (at - Date.parse(one.takenAt)) / MINUTE,
          one.value,
          one.tempC,
        ]);
        const { batteryPct, batteryVolts } = await owner.fresh(id);
        assert.deepEqual([readings, [batteryPct, batteryVolts]], [channels[index].readings, battery]);
      }
    });
  }

  test(`${protocol}: a gateway's wrong clock costs neither the measurement nor its alert`, async () => {
    const { uplink, gauge, times } = await linked(protocol);
    await owner.create('threshold', { gaugeId: gauge.id, series: 'raw', op: 'gt', value: 1, recipients: [] });
    const at = server.now();
    await uplink({ value: 0 }, { at: at - 2 * HOUR, gatewayAt: Date.UTC(1980, 0, 6) });
    await uplink({ value: 0 }, { at: at - HOUR, gatewayAt: at - 9 * HOUR });
    await uplink({ value: 2 }, { at, gatewayAt: at + 30 * MINUTE });
    assert.deepEqual(await times(), [at - 2 * HOUR, at - HOUR, at]);
    assert.equal((await alertsOn(owner, gauge, 'threshold')).length, 1);
  });
}

test('an uplink with no time that can be true is dated by its arrival, and is known when it comes again', async () => {
  const { uplink, times } = await linked('chirpstack');
  const start = server.now();
  for (const clocks of [{ at: null, gatewayAt: Date.UTC(1980, 0, 6) }, { at: start + HOUR }]) {
    assert.deepEqual(
      [(await uplink({ value: 1 }, clocks)).stored, (await uplink({ value: 1 }, clocks)).stored],
      [1, 0],
    );
  }
  assert.deepEqual(
    (await times()).map((time) => time >= start && time <= server.now()),
    [true, true],
  );
});

test("samples from a device's wrong clock end at the uplink, and one wild time among sound ones is refused", async () => {
  const at = wholeSecond();
  const series = (...stamps) => ({ log: stamps.map((timestamp) => ({ timestamp: timestamp / 1000, value: 1 })) });
  for (const last of [at + 30 * MINUTE, 5 * HOUR]) {
    const { uplink, times } = await linked('chirpstack');
    await uplink(series(last - HOUR, last), { at });
    assert.deepEqual(await times(), [at - HOUR, at]);
  }
  const { uplink, times } = await linked('chirpstack');
  assert.equal((await uplink(series(0, at - HOUR, 2 ** 32 * 1000), { at })).refused.length, 2);
  assert.deepEqual(await times(), [at - HOUR]);
});

test('a battery in volts alerts by its own levels, and an uplink that holds nothing else is no refusal', async () => {
  const { uplink, gauge, path, record } = await linked('things-stack', { valueField: 'mm', batteryField: 'supply' });
  const report = (value) => uplink({ supply: { value, unit: 'V' }, device_id: 7, protocol_version: 2 });
  const alerted = async () => (await alertsOn(owner, gauge)).map(({ value }) => value);
  assert.deepEqual([(await report(3.156)).refused, (await record()).refusals, await alerted()], [[], [], []]);

  assert.equal((await owner.patch(path, { batteryFullV: 2 })).status, 400);
  assert.equal((await owner.patch(path, { batteryFullV: 3.6, batteryEmptyV: 2.6 })).body.sensor.batteryPct, 56);
  await report(2.75);
  assert.deepEqual(await alerted(), [15]);
});

test('a frame of another kind is no refusal while measurements come, and is one once they have stopped', async () => {
  const { uplink } = await linked('chirpstack', { valueField: 'mm' });
  await uplink({ mm: 1 });
  assert.deepEqual((await uplink({ MinTime: 900 })).refused, []);
  server.skip(4 * HOUR);
  // The first frame after a silence is often about the device's restart.
  assert.deepEqual((await uplink({ uptime: 1 })).refused, []);
  assert.match((await uplink({ distance: 1 })).refused[0].error.message, /"mm".*distance/);
});

test('a path to the number itself takes it without its unit, as a scale given for it expects', async () => {
  const { uplink, gauge } = await linked('chirpstack', { valueField: 'position.value', scale: 0.001 });
  await uplink({ position: { value: 1500, unit: 'µm' } });
  assert.equal((await owner.fresh(gauge.id)).latest.value, 1.5);
});

test('channels that share a time keep their places, and a payload of any depth or length is cut short', () => {
  const time = '2026-01-01T00:00:00Z';
  const paths = figuresIn({
    frames: [
      { time, mV: 1 },
      { time, mV: 2 },
    ],
    id: '0xFF',
    on: true,
  }).map(({ path }) => path);
  assert.deepEqual(paths, ['frames.0.mV', 'frames.1.mV']);
  assert.deepEqual(figuresIn(JSON.parse(`${'{"a":'.repeat(50_000)}1${'}'.repeat(50_000)}`)), []);
  assert.equal(figuresIn({ bytes: Array(100_000).fill(1) }).length, 1000);
});
