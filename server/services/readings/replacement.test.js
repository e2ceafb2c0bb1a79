import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { chosenBaseline } from '../../../domain/baseline.js';
import { stepsOf } from '../../../domain/movement.js';
import { redatedReplacement } from '../../../domain/replacementEntry.js';
import { startTestServer } from '../../testing/server.js';
import { onDay, readGauge } from './fixtures/readGauge.js';

const server = await startTestServer();
after(() => server.close());
const owner = await server.signUp();

async function replacedGauge() {
  const gauge = await readGauge(owner, [10, 10, 10]);
  return { gauge, step: await gauge.replace(10, 10, 3) };
}

async function assertStill(gauge) {
  assert.deepEqual([...new Set(await gauge.movements())], [0]);
  assert.deepEqual([(await gauge.record()).rate.change, await gauge.standingAlerts()], [0, []]);
}

test('no date given to the closing or the opening reading makes movement', async () => {
  const { gauge, step } = await replacedGauge();
  await gauge.add(12, 3);
  for (const id of [step.openingId, step.closingId]) {
    for (const day of [9, 1.5, 13]) {
      await owner.edit('reading', id, { takenAt: onDay(day) });
      await assertStill(gauge);
    }
  }
});

test('a replacement whose readings were deleted can be entered again', async () => {
  const { gauge, step } = await replacedGauge();
  for (const id of [step.openingId, step.closingId]) await owner.remove('reading', id);
  await gauge.replace(11, 10.2, 3, { known: (await gauge.record()).replacements });
  assert.deepEqual(await gauge.movements(), [0, 0, 0, 0.2, 0.2]);
  assert.equal(stepsOf(await gauge.record()).length, 1);
});

test('with its readings deleted, a replacement counts only if the new gauge goes on being read', async () => {
  for (const [next, movement] of [
    [3.1, 0],
    [10.5, 0.5],
  ]) {
    const { gauge, step } = await replacedGauge();
    for (const id of [step.openingId, step.closingId]) await owner.remove('reading', id);
    assert.equal((await gauge.add(20, next)).movement, movement);
  }
});

test('correcting either reading corrects the step', async () => {
  const { gauge, step } = await replacedGauge();
  await gauge.add(12, 3.5);
  await owner.edit('reading', step.closingId, { value: 10.1 });
  await owner.edit('reading', step.openingId, { value: 3.3 });
  assert.deepEqual(await gauge.movements(), [0, 0, 0, 0.1, 0.1, 0.3]);
});

test('one replacement entered on two devices counts once, whichever syncs first', async () => {
  for (const day of [9, 11]) {
    const { gauge } = await replacedGauge();
    await gauge.replace(day, 10, 3, { device: owner.another() });
    await assertStill(gauge);
    assert.deepEqual(await gauge.listed('value'), [10, 10, 10, 10, 10, 3, 3]);
  }
});

test('a second replacement from a device that has not heard of the first keeps both', async () => {
  const { gauge } = await replacedGauge();
  await gauge.replace(20, 3, 15, { device: owner.another() });
  await assertStill(gauge);
});

test('a repeated replacement that its device then re-dates still counts once', async () => {
  const { gauge } = await replacedGauge();
  const device = owner.another();
  const step = await gauge.replace(12, 10, 3, { device });
  const opening = { id: step.openingId, takenAt: onDay(13) };
  const { writes } = redatedReplacement({ id: gauge.id, replacements: [step] }, [{ id: step.closingId }], opening);
  await device.sync(writes.map(({ entity, id, fields }) => device.change(entity, id, fields)));
  await assertStill(gauge);
});

test('a replacement counts once where only one of two devices could read the old gauge', async () => {
  const gauge = await readGauge(owner, []);
  await gauge.replace(10, null, 3);
  await gauge.replace(12, 10, 3, { device: owner.another() });
  await assertStill(gauge);
});

test('re-dating or undoing a replacement leaves one that the device has not heard of', async () => {
  const { gauge, step } = await replacedGauge();
  const unseen = await gauge.replace(20, 3, 15, { device: owner.another(), known: [step] });
  const timesAfter = async (replacements) =>
    (await owner.edit('gauge', gauge.id, { replacements })).replacements.map(({ at }) => at);
  assert.deepEqual(await timesAfter([{ ...step, at: onDay(9) }]), [onDay(9), unseen.at]);
  for (const id of [step.openingId, step.closingId]) await owner.remove('reading', id);
  assert.deepEqual(await timesAfter([]), [unseen.at]);
});

test('a chosen baseline carries across a replacement when no reading of the old gauge is left', async () => {
  const { gauge, step } = await replacedGauge();
  await gauge.add(12, 3);
  await owner.edit('gauge', gauge.id, { baseline: chosenBaseline(gauge.readings[1]) });
  for (const { id } of [...gauge.readings, { id: step.closingId }]) await owner.remove('reading', id);
  await assertStill(gauge);
});

test('with no closing reading, the last before the replacement stands in and the rate keeps its span', async () => {
  const gauge = await readGauge(owner, [10]);
  const last = await gauge.add(21, 10.4);
  await gauge.add(31, 3);
  await owner.edit('gauge', gauge.id, { replacements: [{ at: onDay(30) }] });
  assert.deepEqual([await gauge.movements(), await gauge.standingAlerts()], [[0, 0.4, 0.4], []]);
  await owner.edit('reading', last.id, { value: 10.6 });
  assert.equal((await gauge.record()).rate.change, 0.6);
});
