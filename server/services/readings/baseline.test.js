import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { chosenBaseline } from '../../../domain/baseline.js';
import { startTestServer } from '../../testing/server.js';
import { onDay, readGauge } from './fixtures/readGauge.js';

const server = await startTestServer();
after(() => server.close());
const owner = await server.signUp();

const restore = (gauge, { id }) => owner.post(`/sites/${gauge.siteId}/readings/${id}/restore`);

test('a mistyped first reading that is deleted leaves no baseline behind', async () => {
  const gauge = await readGauge(owner, [13.4]);
  await owner.remove('reading', gauge.readings[0].id);
  assert.equal((await gauge.record()).baseline, null);
  assert.equal((await gauge.add(2, 1.34)).movement, 0);
  assert.deepEqual(await gauge.standingAlerts(), []);
});

test('the baseline passes to the earliest reading left, and returns with its reading', async () => {
  const gauge = await readGauge(owner, [1, 1.1, 1.2, 1.3]);
  const [first, second] = gauge.readings;
  await owner.remove('reading', first.id);
  assert.deepEqual(await gauge.movements(), [0, 0.1, 0.2]);
  await owner.remove('reading', second.id);
  await restore(gauge, first);
  await restore(gauge, second);
  assert.deepEqual(await gauge.movements(), [0, 0.1, 0.2, 0.3]);
});

test('an older reading that came later takes the baseline only while the first is deleted', async () => {
  const gauge = await readGauge(owner, [1, 1.1]);
  await gauge.add(0, 0.5);
  assert.deepEqual(await gauge.movements(), [-0.5, 0, 0.1]);
  await owner.remove('reading', gauge.readings[0].id);
  assert.deepEqual(await gauge.movements(), [0, 0.6]);
  await restore(gauge, gauge.readings[0]);
  assert.deepEqual(await gauge.movements(), [-0.5, 0, 0.1]);
});

test('deleting a mistyped first reading withdraws the alert that it caused', async () => {
  const gauge = await readGauge(owner, [13.4, 1.34]);
  assert.deepEqual(await gauge.standingAlerts(), [-12.06]);
  await owner.remove('reading', gauge.readings[0].id);
  assert.deepEqual(await gauge.standingAlerts(), []);
});

test('a chosen reading is the baseline with its date, follows its corrections and outlives it', async () => {
  const gauge = await readGauge(owner, [1, 1.1, 1.3]);
  const [first, second] = gauge.readings;
  await owner.edit('gauge', gauge.id, { baseline: chosenBaseline(second) });
  await owner.edit('reading', second.id, { value: 1.2 });
  await owner.remove('reading', second.id);
  assert.deepEqual((await gauge.record()).baseline, { value: 1.2, takenAt: onDay(2), readingId: second.id });
  await owner.edit('gauge', gauge.id, { baseline: null });
  assert.equal((await gauge.record()).baselineReadingId, first.id);
});

test('the change since the last reading follows late, corrected and deleted readings', async () => {
  const gauge = await readGauge(owner, [1]);
  const lastChange = async () => (await gauge.record()).lastChange;
  assert.equal(await lastChange(), null);
  await gauge.add(9, 1.5);
  const late = await gauge.add(5, 1.2);
  await gauge.add(3, 1.1);
  assert.deepEqual(await lastChange(), { change: 0.3, since: onDay(5) });
  await owner.edit('reading', late.id, { value: 1.3 });
  assert.equal((await lastChange()).change, 0.2);
  await owner.remove('reading', late.id);
  assert.deepEqual(await lastChange(), { change: 0.4, since: onDay(3) });
});

test('a value entered before another device changed what the gauge measures is refused', async () => {
  const { id: gaugeId } = await owner.createGauge();
  const offline = owner.another();
  const entered = [{}, { unit: 'mm' }].map((more) =>
    offline.change('reading', crypto.randomUUID(), { gaugeId, value: 12.5, ...more }),
  );
  await owner.edit('gauge', gaugeId, { type: 'tilt', unit: 'deg' });
  for (const { error } of (await offline.sync(entered)).results) assert.match(error.message, /made a tiltmeter/);
  assert.equal((await offline.create('reading', { gaugeId, value: 0.2, unit: 'deg' })).value, 0.2);
});
