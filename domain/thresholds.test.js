import assert from 'node:assert/strict';
import { test } from 'node:test';
import { followLatest } from './runs.js';
import { judge, proposeResetMargin } from './thresholds.js';

const gauge = { type: 'crack' };
const rule = { series: 'raw', op: 'gt', value: 1 };
// Even from −0.02 to 0.02, which is a standard deviation of 0.0115, with no pattern from one to the next.
const noise = (index) => (((index * index * Math.SQRT2) % 1) - 0.5) * 0.04;
const measured = (count, valueAt) =>
  Array.from({ length: count }, (_, at) => ({
    id: at,
    takenAt: at,
    value: valueAt(at),
    source: 'sensor',
    approval: 'approved',
  }));

test("the proposed margin turns a sensor's noise at the limit into one alert", () => {
  const readings = measured(2000, (at) => 1 + noise(at));
  function alertCount(resetMargin) {
    const runs = [];
    for (const reading of readings)
      followLatest(runs, { ...reading, ...judge({ ...rule, resetMargin }, gauge, reading) });
    return runs.length;
  }
  assert.ok(alertCount(0) > 400);
  assert.equal(alertCount(proposeResetMargin(rule, gauge, readings.slice(0, 50))), 1);
});

test('drift and one step do not count as noise', () => {
  const readings = measured(200, (at) => at / 1000 + (at > 90 ? 3 : 0) + noise(at));
  assert.ok(Math.abs(proposeResetMargin(rule, gauge, readings) - 6 * 0.0115) < 0.01);
  assert.equal(proposeResetMargin({ ...rule, op: 'absGt', value: 0.05 }, gauge, readings), 0.025);
});

test('no margin is proposed from a few measurements, or from steady ones', () => {
  assert.equal(proposeResetMargin(rule, gauge, measured(5, noise)), null);
  assert.equal(
    proposeResetMargin(
      rule,
      gauge,
      measured(50, () => 1),
    ),
    null,
  );
});
