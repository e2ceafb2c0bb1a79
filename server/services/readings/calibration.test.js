import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { calibrationEdit } from '../../../domain/calibration.js';
import { HOUR, toIso } from '../../../domain/time.js';
import { createCaller } from '../../testing/client.js';
import { startTestServer } from '../../testing/server.js';
import { onDay, readGauge } from './fixtures/readGauge.js';

const server = await startTestServer();
after(() => server.close());
const owner = await server.signUp();

const figures = (...numbers) => numbers.map((asRead) => ({ asRead }));

async function linkSensor(gauge, settings) {
  const serial = crypto.randomUUID();
  const { sensor, key } = (await owner.post('/sensors', { serial, gaugeId: gauge.id, ...settings })).body;
  const send = async (measurements) =>
    (await createCaller(server.url, key).post('/sensor/messages', { serial, measurements })).body;
  return { id: sensor.id, send, measure: (day, value) => send([{ takenAt: onDay(day), value }]) };
}

test('a reading carries its figure as read and its value, and the range applies to the value', async () => {
  const gauge = await readGauge(owner, [{ asRead: 91.42 }, 0.5], { zero: 91 });
  assert.deepEqual(
    [await gauge.listed('asRead'), await gauge.listed('value')],
    [
      [91.42, 91.5],
      [0.42, 0.5],
    ],
  );
  assert.equal((await owner.edit('reading', gauge.readings[0].id, { asRead: 91.4 })).value, 0.4);
  assert.equal((await owner.edit('reading', gauge.readings[0].id, { value: 0.3 })).asRead, 91.3);
  for (const fields of [{ asRead: 9.142 }, { asRead: null }, {}]) {
    const { status } = await owner.attempt('reading', crypto.randomUUID(), { gaugeId: gauge.id, ...fields });
    assert.equal(status, 'refused');
  }
});

test('a mistaken calibration is recomputed through the history, with its baseline and replacements', async () => {
  const gauge = await readGauge(owner, [10, 10.4]);
  await gauge.replace(5, 10.4, 3);
  const deleted = await gauge.add(6, 3.2);
  await owner.remove('reading', deleted.id);
  await owner.edit('gauge', gauge.id, { baseline: { value: 9.8, takenAt: onDay(0) } });
  await owner.edit('gauge', gauge.id, { zero: 10, factor: 0.5 });
  await owner.post(`/sites/${gauge.siteId}/readings/${deleted.id}/restore`);
  assert.deepEqual(await gauge.listed('value'), [0, 0.2, 0.2, -3.5, -3.4]);
  assert.deepEqual(await gauge.movements(), [0.1, 0.3, 0.3, 0.3, 0.4]);
  await owner.edit('gauge', gauge.id, { zero: null, factor: null });
  assert.deepEqual(await gauge.listed('value'), [10, 10.4, 10.4, 3, 3.2]);
  assert.deepEqual(await gauge.standingAlerts(), []);
});

test('a calibration that would put the history out of range is refused', async () => {
  const gauge = await readGauge(owner, figures(91.42), { zero: 91 });
  assert.match((await owner.attempt('gauge', gauge.id, { zero: 9.1 })).error.message, /82.32 mm/);
});

test('another instrument starts a step, and a late reading takes the calibration of its time', async () => {
  const gauge = await readGauge(owner, figures(91.4, 91.6), { zero: 91 });
  await owner.edit(
    'gauge',
    gauge.id,
    calibrationEdit(await gauge.record(), { zero: 800, factor: 0.002 }, 'instrument', onDay(10)),
  );
  await gauge.add(11, { asRead: 850 });
  await gauge.add(12, { asRead: 900 });
  await gauge.add(5, { asRead: 91.7 });
  assert.deepEqual(await gauge.listed('value'), [0.4, 0.6, 0.7, 0.1, 0.2]);
  assert.deepEqual(await gauge.movements(), [0, 0.2, 0.3, 0.3, 0.4]);
});

test('readings that had the zero taken off by hand carry on into figures as read', async () => {
  const gauge = await readGauge(owner, [0.4]);
  await owner.edit(
    'gauge',
    gauge.id,
    calibrationEdit(await gauge.record(), { zero: 91, factor: 1 }, 'converted', onDay(2)),
  );
  assert.equal((await gauge.add(3, { asRead: 91.7 })).movement, 0.3);
});

test("a sensor's offset is its gauge's zero, and changing it makes no movement", async () => {
  for (const [recompute, values] of [
    [undefined, [10, 10, 0, 0.2]],
    [true, [0, 0, 0, 0.2]],
  ]) {
    const gauge = await readGauge(owner, []);
    const sensor = await linkSensor(gauge);
    for (const day of [1, 2]) await sensor.measure(day, 10);
    await owner.patch(`/sensors/${sensor.id}`, { offset: 10, recompute });
    await sensor.measure(3, 10);
    await gauge.add(4, { asRead: 10.2 });
    assert.deepEqual([await gauge.listed('value'), await gauge.movements()], [values, [0, 0, 0, 0.2]]);
    assert.equal(owner.all('alert').filter(({ gaugeId }) => gaugeId === gauge.id).length, 0);
  }
});

test('a sensor linked with an offset carries on from typed readings, its older measurements too', async () => {
  const gauge = await readGauge(owner, [0.5]);
  const sensor = await linkSensor(gauge, { offset: 78 });
  await sensor.measure(0, 78.4);
  await sensor.measure(2, 78.6);
  assert.deepEqual(await gauge.movements(), [-0.1, 0, 0.1]);
  await owner.edit('gauge', gauge.id, { zero: 78.1 });
  assert.equal(owner.records.get(sensor.id).offset, 78.1);
});

test('a long history shows no movement while it is recomputed in steps', async () => {
  const gauge = await readGauge(owner, []);
  const sensor = await linkSensor(gauge);
  const start = Date.parse(onDay(0));
  await sensor.send(
    Array.from({ length: 4500 }, (_, index) => ({ takenAt: toIso(start + (index * HOUR) / 4), value: 10 })),
  );
  const { latest, rate, baseline } = await owner.edit('gauge', gauge.id, { zero: 10 });
  assert.deepEqual([latest.movement, rate.change, baseline.value], [0, 0, 0]);
  await server.runJobs();
  const { buckets } = (await owner.get(`/gauges/${gauge.id}/series`)).body;
  assert.deepEqual([Math.max(...buckets.map(({ max }) => max)), await gauge.standingAlerts()], [0, []]);
});
