import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY, toIso } from '../time.js';
import { analyse } from './analyse.js';
import { simulatedCrack } from './fixtures/simulatedCrack.js';
import { scoreSimulation } from './fixtures/simulationScore.js';
import { verdictDetails, verdictSentence } from './wording.js';

const crack = { type: 'crack', unit: 'mm' };
const verdictOf = (options, change = (reading) => reading) => analyse(crack, simulatedCrack(options).map(change));
const withoutTemperature = (reading) => ({ ...reading, tempC: null });
const assertNear = (actual, expected, within) =>
  assert.ok(Math.abs(actual - expected) <= within, `${actual} is not within ${within} of ${expected}`);

for (const [name, everyDays] of Object.entries({ monthly: 30, weekly: 7, daily: 1 })) {
  test(`18 months of ${name} readings rarely cry wolf, find a real drift and hold the truth`, () => {
    const score = scoreSimulation({ everyDays, runs: 100 });
    assert.ok(score.falseAlarms <= 0.02 && score.found >= 0.95 && score.covered >= 0.9, JSON.stringify(score));
  });
}

test('a crack that only follows the temperature is seasonal, with its movement per degree', () => {
  const { verdict, perDegree, basis } = verdictOf({ perDegree: -0.1 });
  assert.deepEqual([verdict, basis], ['seasonal', 'temperature']);
  assertNear(perDegree, -0.1, 0.005);
});

test('a crack that does not move is stable, even when a coarse gauge always shows the same value', () => {
  assert.equal(verdictOf({ perDegree: 0 }).verdict, 'stable');
  const constant = verdictOf({ perDegree: 0, noise: 0 });
  assert.equal(constant.verdict, 'stable');
  assert.ok(constant.driftInterval[0] < 0 && constant.driftInterval[1] > 0);
});

test('readings too scattered to rule out a drift are inconclusive, not calm', () => {
  assert.equal(verdictOf({ everyDays: 30, noise: 0.4 }).verdict, 'inconclusive');
});

test('with under 12 months or 8 readings it is too early, and says what is needed', () => {
  const short = verdictOf({ days: 182, perDegree: -0.12 });
  assert.deepEqual([short.verdict, short.needs], ['too-early', { days: 182, readings: 0 }]);
  const sparse = verdictOf({ everyDays: 90 });
  assert.deepEqual([sparse.verdict, sparse.needs], ['too-early', { days: 0, readings: 1 }]);
  const empty = analyse(crack, []);
  assert.deepEqual([empty.verdict, empty.driftPerYear, empty.driftInterval], ['too-early', null, null]);
});

test('a sure millimetre does not wait for the year, unless the temperature explains it', () => {
  assert.equal(verdictOf({ days: 120, movement: (years) => 6 * years }).verdict, 'moving');
  assert.equal(verdictOf({ days: 120, movement: (years) => 12 * years }, withoutTemperature).verdict, 'moving');
  for (let seed = 0; seed < 20; seed++) {
    assert.equal(verdictOf({ seed, days: 180, perDegree: -0.1 }).verdict, 'too-early');
  }
});

test('a slipped reading among the others decides nothing', () => {
  for (const position of [0, 9, 17]) {
    for (const [drift, expected] of [
      [0, 'seasonal'],
      [0.3, 'progressive'],
    ]) {
      const readings = simulatedCrack({ everyDays: 30, movement: (years) => drift * years });
      readings[position].value /= 10;
      const { verdict, slips } = analyse(crack, readings);
      assert.deepEqual([verdict, slips], [expected, [toIso(readings[position].takenAt)]]);
    }
  }
});

test('recent movement after years of rest is not averaged away', () => {
  const slow = verdictOf({ days: 1826, movement: (years) => 0.4 * Math.max(0, years - 3.5) });
  assert.equal(slow.verdict, 'progressive');
  assertNear(slow.driftPerYear, 0.4, 0.1);
  assert.match(slow.recent.since, /^202[34]/);
  assert.equal(verdictOf({ days: 1460, movement: (years) => (years > 3.7 ? 2 : 0) }).verdict, 'moving');
});

test('recent movement is seen when the latest readings have no temperature', () => {
  const readings = simulatedCrack({ days: 1460, movement: (years) => 8 * Math.max(0, years - 3.7) });
  const late = readings.length - 20;
  const { verdict } = analyse(crack, [...readings.slice(0, late), ...readings.slice(late).map(withoutTemperature)]);
  assert.equal(verdict, 'moving');
});

test('a slow drift is seen when temperatures stopped coming long ago', () => {
  const readings = simulatedCrack({ days: 1826, perDegree: 0, movement: (years) => 0.3 * Math.max(0, years - 3) });
  const { verdict } = analyse(crack, [...readings.slice(0, 156), ...readings.slice(156).map(withoutTemperature)]);
  assert.equal(verdict, 'progressive');
});

test('any readings at all give finite figures, and whole sentences that call nothing safe', () => {
  const reading = fc.record({
    takenAt: fc.oneof(
      fc.nat(3000).map((day) => day * DAY),
      fc.integer({ min: DAY - 2, max: DAY + 2 }),
    ),
    value: fc.oneof(
      fc.constant(5),
      fc.integer({ min: -500, max: 500 }).map((tenths) => tenths / 10),
    ),
    tempC: fc.option(fc.integer({ min: -5, max: 5 })),
  });
  fc.assert(
    fc.property(fc.array(reading, { maxLength: 30, size: 'max' }), (readings) => {
      const analysis = analyse(crack, readings);
      const words = [verdictSentence(crack, analysis), ...verdictDetails(crack, analysis).map(({ value }) => value)];
      assert.doesNotMatch(words.join(' '), /NaN|null|undefined|false|Invalid|safe|sound|harmless/);
      JSON.stringify(analysis, (name, value) => {
        assert.ok(typeof value !== 'number' || Number.isFinite(value), name);
        return value;
      });
    }),
    { numRuns: 500 },
  );
});

test('a crack that has come to rest for over a year is judged on that rest, and its past is reported', () => {
  const { verdict, recent } = verdictOf({ days: 1460, movement: (years) => Math.min(years, 2) });
  assert.equal(verdict, 'settled');
  assertNear(recent.earlierMovement, 2, 0.3);
});

test('with no temperatures an annual cycle stands in', () => {
  const analysis = verdictOf({ movement: (years) => 0.5 * years }, withoutTemperature);
  assert.deepEqual([analysis.verdict, analysis.basis, analysis.perDegree], ['progressive', 'annual-cycle', null]);
});

test('the temperature lags only where the data supports it', () => {
  assert.equal(verdictOf({ everyDays: 1, perDegree: -0.1 }).lagDays, 0);
  const lagged = verdictOf({ everyDays: 1, perDegree: -0.1, lagDays: 20 });
  assert.deepEqual([lagged.verdict, lagged.lagDays], ['seasonal', 20]);
  assertNear(lagged.perDegree, -0.1, 0.01);
});

test('a replaced gauge makes no jump', () => {
  const readings = simulatedCrack();
  const at = readings[40].takenAt;
  const replaced = { ...crack, replacements: [{ at: toIso(at), closing: 10, opening: 3 }] };
  const rezeroed = readings.map((one) => (one.takenAt >= at ? { ...one, value: one.value - 7 } : one));
  assertNear(analyse(replaced, rezeroed).driftPerYear, analyse(crack, readings).driftPerYear, 1e-6);
});

test('a day counts once, as the mean of its readings', () => {
  const { points, needs } = analyse(crack, [
    { takenAt: DAY, value: 1, tempC: 0, count: 3 },
    { takenAt: DAY + 4000, value: 5, tempC: null },
  ]);
  assert.deepEqual(points, [{ at: toIso(DAY + 1000), value: 2, tempC: 0, corrected: null, trend: null }]);
  assert.equal(needs.readings, 7);
});

test('tilt has limits of its own', () => {
  const readings = simulatedCrack({ movement: (years) => 0.03 * years, perDegree: 0, noise: 0.004 });
  assert.equal(analyse({ type: 'tilt', unit: 'deg' }, readings).verdict, 'progressive');
  assert.equal(analyse(crack, readings).verdict, 'stable');
});
