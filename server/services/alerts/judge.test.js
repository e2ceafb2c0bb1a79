import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { startTestServer } from '../../testing/server.js';
import { dayToIso, watchedGauge } from './fixtures/watchedGauge.js';

let server;
let owner;
before(async () => {
  server = await startTestServer();
  owner = await server.signUp();
});
after(() => server.close());

/** A watched gauge that has had these values, one a day from day 1. */
async function gaugeWith(values, rule) {
  const watched = await watchedGauge(owner, rule);
  await watched.add(...values.map((value, index) => [index + 1, value]));
  return watched;
}

describe('readings in order', () => {
  test('a run outside the limit has one alert, which is in the reply to the write that causes it', async () => {
    const g = await gaugeWith([0.5, 1]);
    const { records } = await g.addTogether([3, 1.2]);
    const alert = records.find(({ entity }) => entity === 'alert');
    assert.equal(alert.message, 'Raw value is 1.20 mm, beyond ±1.00 mm.');
    assert.deepEqual([alert.kind, alert.thresholdId, alert.readingId], ['threshold', g.ruleId, g.idOf(3)]);
    await g.add([4, 1.3], [5, -1.4]);
    assert.deepEqual(g.standing(), [1.2]);
  });

  test('a value back inside re-arms the rule', async () => {
    assert.deepEqual((await gaugeWith([1.2, 1, -1.5])).standing(), [1.2, -1.5]);
    assert.deepEqual((await gaugeWith([-3, 2, 0, 3], { op: 'gt' })).standing(), [2, 3]);
    assert.deepEqual((await gaugeWith([3, 0.5, 2, -1], { op: 'lt' })).standing(), [0.5, -1]);
  });

  test('one sync is judged in the order of measurement', async () => {
    const g = await watchedGauge(owner);
    await g.addTogether([4, 1.4], [2, 1.3], [3, 0], [1, 1.2], [5, 0]);
    assert.deepEqual(g.standing(), [1.2, 1.4]);
  });

  test('a reset margin keeps a hovering value from alerting again', async () => {
    const g = await gaugeWith([0.9, 1.1, 0.9, 1.2, 0.8, 0.9, 1.3], { resetMargin: 0.2 });
    assert.deepEqual(g.standing(), [1.1, 1.3]);
  });

  test('movement counts from the baseline, exactly', async () => {
    assert.deepEqual((await gaugeWith([13.4, 14.4, 14.6], { series: 'movement' })).standing(), [1.2]);
  });
});

describe('late readings', () => {
  test('one that falls in a run with an alert raises none, at either end or within', async () => {
    const g = await gaugeWith([0, 1.2, 1.3, 0]);
    await g.add([2.5, 2], [1.5, 3], [3.5, 4]);
    assert.deepEqual(g.standing(), [1.2]);
  });

  test('one that makes a run of its own raises one, and leaves the rule armed', async () => {
    const g = await gaugeWith([0, 0, 0]);
    await g.add([1.5, 2], [1.6, 3], [4, 4]);
    assert.deepEqual(g.standing(), [2, 4]);
  });

  test('one inside the limit re-arms nothing, and splits no run', async () => {
    const g = await gaugeWith([1.2, 1.3]);
    await g.add([1.5, 0], [3, 1.4], [1.7, 1.5], [4, 0], [1.6, 1.6]);
    assert.deepEqual(g.standing(), [1.2]);
  });

  test('one beyond the end of a run, with a reading inside between, has its own alert', async () => {
    const g = await gaugeWith([1.2, 0]);
    await g.add([1.3, 0], [1.6, 2]);
    assert.deepEqual(g.standing(), [1.2, 2]);
  });

  test('one in the part of a run that is older than the rule raises none', async () => {
    const g = await gaugeWith([1.1, 1.2, 1.3], null);
    await g.addRule();
    await g.add([1.5, 2]);
    assert.deepEqual(g.standing(), [1.3]);
  });
});

describe('corrections', () => {
  test('correcting the cause withdraws the alert and re-arms the rule', async () => {
    const g = await gaugeWith([0.5, 12]);
    await g.correct(2, { value: 0.6 });
    await g.add([3, 1.2]);
    assert.deepEqual([g.withdrawn(), g.standing()], [[12], [1.2]]);
  });

  test('deleting the cause withdraws the alert, also when it was the only reading', async () => {
    const g = await gaugeWith([12]);
    await g.remove(1);
    await g.add([2, 1.2]);
    assert.deepEqual([g.withdrawn(), g.standing()], [[12], [1.2]]);
  });

  test('an alert stands while its run has a reading outside, and names that reading', async () => {
    const g = await gaugeWith([12, 1.3]);
    await g.correct(1, { value: 1.2 });
    assert.deepEqual(g.standing(), [1.2]);
    await g.remove(1);
    assert.deepEqual([g.withdrawn(), g.standing(), g.alerts()[0].readingId], [[], [1.3], g.idOf(2)]);
  });

  test('correcting the latest reading to inside re-arms the rule, and keeps the alert', async () => {
    const g = await gaugeWith([1.2, 1.3]);
    await g.correct(2, { value: 0.3 });
    await g.add([3, 1.4]);
    assert.deepEqual(g.standing(), [1.2, 1.4]);
  });

  test('deleting or correcting the reading that re-armed the rule disarms it', async () => {
    for (const undo of [(g) => g.remove(2), (g) => g.correct(2, { value: 1.3 })]) {
      const g = await gaugeWith([1.2, 0]);
      await undo(g);
      await g.add([3, 1.4]);
      assert.deepEqual(g.standing(), [1.2]);
    }
  });

  test('correcting a reading to outside raises an alert', async () => {
    const g = await gaugeWith([0, 0.2, 0]);
    await g.correct(2, { value: 2 });
    assert.deepEqual(g.standing(), [2]);
  });

  test('a comment or a new time for the cause leaves its one alert', async () => {
    const g = await gaugeWith([0, 0, 1.2]);
    await g.correct(3, { comment: 'Checked twice' });
    await g.correct(3, { takenAt: dayToIso(1.5) });
    assert.deepEqual([g.withdrawn(), g.standing(), g.alerts()[0].takenAt], [[], [1.2], dayToIso(1.5)]);
    await g.add([4, 1.4]);
    assert.deepEqual(g.standing(), [1.2, 1.4]);
  });

  test('correcting a mistyped baseline withdraws the alert that it caused', async () => {
    const g = await gaugeWith([1.34, 13.5, 13.6], { series: 'movement' });
    await g.correct(1, { value: 13.4 });
    await g.add([4, 14.6]);
    assert.deepEqual([g.withdrawn(), g.standing()], [[12.16], [1.2]]);
  });
});

describe('only the latest reading is judged', () => {
  test('by a new rule', async () => {
    const [outside, inside] = [await gaugeWith([2, 0, 3, 4], null), await gaugeWith([2, 0], null)];
    await outside.addRule();
    await inside.addRule();
    assert.deepEqual([outside.standing(), inside.standing()], [[4], []]);
  });

  test('by an edited rule, which does not repeat or withdraw an alert', async () => {
    const g = await gaugeWith([2, 0, 3], { value: 5 });
    await g.editRule({ value: 1 });
    await g.editRule({ value: 1.5, recipients: ['a@example.org'] });
    assert.deepEqual(g.standing(), [3]);
    await g.editRule({ value: 4 });
    await g.add([4, 4.5]);
    assert.deepEqual(g.standing(), [3, 4.5]);
    await g.editRule({ series: 'movement', value: 2 });
    assert.deepEqual(g.standing().sort(), [2.5, 3, 4.5]);
  });

  test('by a rule made offline, which then judges every reading taken after it', async () => {
    const g = await watchedGauge(owner, null);
    const readings = (...entries) => entries.map((entry) => g.readingChange(...entry));
    await owner.sync([...readings([1, 2], [2, 0], [3, 3]), g.ruleChange(), ...readings([4, 0], [5, 5], [6, 0])]);
    assert.deepEqual(g.standing(), [3, 5]);
  });

  test('by a rule that is switched on again; while off or deleted it judges nothing', async () => {
    const g = await gaugeWith([1.2]);
    await g.editRule({ enabled: false });
    await g.editRule({ enabled: true });
    await g.editRule({ enabled: false });
    await g.add([2, 0], [3, 2], [4, 0], [5, 3]);
    assert.deepEqual(g.standing(), [1.2]);
    await g.editRule({ enabled: true });
    await owner.remove('threshold', g.ruleId);
    await g.add([6, 0], [7, 4]);
    assert.deepEqual(g.standing(), [1.2, 3]);
  });

  test('after a new baseline, which leaves past alerts standing', async () => {
    const g = await gaugeWith([10, 10.9, 10, 10.8], { series: 'movement' });
    const setBaseline = (value) => owner.edit('gauge', g.gauge.id, { baseline: { value, takenAt: dayToIso(1) } });
    await setBaseline(9.5);
    assert.deepEqual(g.standing(), [1.3]);
    await setBaseline(10.8);
    await g.add([5, 12]);
    assert.deepEqual(g.standing(), [1.3, 1.2]);
  });

  test('after a new base length', async () => {
    const g = await watchedGauge(owner, { series: 'compensated' });
    await g.add([1, 0.9, { tempC: 0 }], [2, 0, { tempC: 0 }], [3, 0.8, { tempC: 0 }]);
    await owner.edit('gauge', g.gauge.id, { baseLengthMm: 1000 });
    assert.deepEqual(g.standing(), [1.04]);
  });
});

describe('the compensated series', () => {
  test('judges a reading when its temperature arrives', async () => {
    const g = await gaugeWith([1.2, 0], { series: 'compensated' });
    assert.deepEqual(g.standing(), []);
    await g.correct(1, { tempC: 30 });
    assert.deepEqual(g.standing(), [1.188]);
  });

  test('re-arms when the temperature of a reading inside arrives, though newer ones still wait for theirs', async () => {
    const g = await gaugeWith([1.2, 0, 1.4], { series: 'compensated' });
    for (const day of [1, 2, 3]) await g.correct(day, { tempC: 20 });
    assert.deepEqual(g.standing(), [1.2, 1.4]);
  });

  test('withdraws an alert whose temperature was wrong', async () => {
    const g = await watchedGauge(owner, { series: 'compensated' });
    await g.add([1, 0.99, { tempC: 0 }]);
    await g.correct(1, { tempC: 20 });
    assert.deepEqual([g.withdrawn(), g.standing()], [[1.014], []]);
  });
});

describe('the rate', () => {
  const rateRule = () => watchedGauge(owner, { series: 'rate' });

  test('is taken over quarterly rounds, and never within a day', async () => {
    const g = await rateRule();
    await g.add([0, 0], [0.9, 5]);
    assert.deepEqual(g.standing(), []);
    await g.addTogether([90.9, 11], [180.9, 11], [270.9, 2]);
    assert.deepEqual(g.standing(), [2, -3]);
  });

  test('fires over a span under 14 days only if the unscaled change passes the limit', async () => {
    const [small, large, longer] = [await rateRule(), await rateRule(), await rateRule()];
    await small.add([0, 0], [13.9, 0.7]);
    await large.add([0, 0], [3, 1.1]);
    await longer.add([0, 0], [14, 0.7]);
    assert.deepEqual([small.standing(), large.standing(), longer.standing()], [[], [11], [1.5]]);
  });

  test('follows a late or corrected reading that it is taken against', async () => {
    const g = await rateRule();
    await g.add([30, 2], [0, 0]);
    assert.deepEqual(g.standing(), [2]);
    await g.correct(0, { value: 1.9 });
    assert.deepEqual([g.withdrawn(), g.standing()], [[2], []]);
  });
});

test('a rule that could never re-arm, or has a sixth recipient, is refused', async () => {
  const g = await watchedGauge(owner, null);
  const refusalOf = async (fields) => (await owner.sync([g.ruleChange(fields)])).results[0].error.fields;
  assert.deepEqual(await refusalOf({ value: -1 }), { value: 'A limit in both directions cannot be negative' });
  assert.deepEqual(await refusalOf({ resetMargin: 2 }), { resetMargin: 'Cannot be more than the limit' });
  const recipients = [...'abcdef'].map((name) => `${name}@example.org`);
  assert.deepEqual(await refusalOf({ recipients }), { recipients: 'Maximum 5 recipients' });
});
