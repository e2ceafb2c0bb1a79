import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE, YEAR } from '../time.js';
import { analyse } from './analyse.js';
import { buildingReadings } from './fixtures/buildings.js';
import { CLAY_FAMILIES, QUIET_FAMILIES, driftOf, lateStart, shareCalled, stepAgo } from './fixtures/families.js';

// The commonest jobs, on a few cracks each. bench/verdict.js measures the same on thousands.

const crack = { type: 'crack', unit: 'mm' };
const { thermal } = QUIET_FAMILIES;
const readingsOf = (traits) => buildingReadings({ seed: 1, months: 30, everyDays: 30, ...traits });
const verdictOf = (traits) => analyse(crack, readingsOf(traits));

const TRIALS = [
  ['a clay cycle is seldom progressive', CLAY_FAMILIES, { months: 18 }, ['progressive'], [0, 0.05]],
  [
    'a clay cycle that drifts is progressive',
    CLAY_FAMILIES,
    { months: 26, lasting: driftOf(1.5) },
    ['progressive'],
    [0.8, 1],
  ],
  ['a clay cycle that returns is seasonal', CLAY_FAMILIES, { months: 26 }, ['seasonal'], [0.7, 1]],
  ['a step a year ago has settled', QUIET_FAMILIES, { months: 24, lasting: stepAgo(365) }, ['settled'], [0.8, 1]],
  ['a late start is not calm', QUIET_FAMILIES, { months: 39, lasting: lateStart }, ['stable', 'seasonal'], [0, 0.02]],
];

for (const [name, families, job, verdicts, [low, high]] of TRIALS) {
  test(`read every six weeks, ${name}`, () => {
    const shares = Object.values(families).map((traits, index) =>
      shareCalled(verdicts, { ...traits, ...job, everyDays: 42, runs: 12, firstSeed: 12 * index }),
    );
    const share = shares.reduce((sum, one) => sum + one) / shares.length;
    assert.ok(share >= low && share <= high, String(shares));
  });
}

test('a six-week excavation is moving, with no drift per year', () => {
  const { verdict, driftPerYear, driftInterval, speedingUp } = verdictOf({
    ...thermal,
    months: 1.4,
    everyDays: 7,
    lasting: driftOf(8),
  });
  assert.deepEqual([verdict, driftPerYear, driftInterval, speedingUp], ['moving', null, null, false]);
});

test('a month of movement that the temperature explains is too early', () => {
  assert.equal(verdictOf({ months: 1, everyDays: 1, perDegree: -0.1 }).verdict, 'too-early');
});

test('movement that speeds up says so, within weeks or over years', () => {
  const dig = verdictOf({ months: 2, everyDays: 7, lasting: (days) => 3 * (days / 61) ** 3 });
  const creep = verdictOf({ ...thermal, months: 36, lasting: (days) => 3 * (days / 1095) ** 2 });
  assert.deepEqual(
    [dig.verdict, dig.speedingUp, creep.verdict, creep.speedingUp],
    ['moving', true, 'progressive', true],
  );
});

test('settlement that died away, and two old steps, have settled', () => {
  assert.equal(
    verdictOf({ ...thermal, months: 48, lasting: (days) => 3 * (1 - Math.exp(-days / 200)) }).verdict,
    'settled',
  );
  assert.equal(verdictOf({ lasting: (days, daysLeft) => 0.6 * ((days > 150) + (daysLeft < 420)) }).verdict, 'settled');
});

test('a jump waits for a second reading, which may come minutes later and go either way', () => {
  const readings = readingsOf(thermal);
  const last = readings.pop();
  const after = (...changes) =>
    analyse(crack, [
      ...readings,
      ...changes.map((change, index) => ({
        ...last,
        takenAt: last.takenAt + index * MINUTE,
        value: last.value + change,
      })),
    ]);
  const told = ({ verdict, jump }) => [verdict, jump && Math.round(jump.size), jump?.isRepeated];
  assert.deepEqual(told(after(3)), ['moving', 3, false]);
  assert.deepEqual(told(after(3, 3)), ['moving', 3, true]);
  assert.deepEqual(told(after(3, 0)), ['seasonal', null, undefined]);
  assert.deepEqual(told(after(...Array(23).fill(0), 3)), ['moving', 3, false]);
});

/** Monthly readings of an even cycle that peaks `lagDays` after a temperature with no weather in it. */
function evenCycle({ swing, lagDays, months }) {
  return Array.from({ length: months + 1 }, (_, month) => {
    const takenAt = Math.round((month * YEAR) / 12 / HOUR) * HOUR;
    const wave = (lag) => Math.sin((2 * Math.PI * (takenAt - lag * DAY)) / YEAR);
    return {
      takenAt,
      tempC: 12 + 8 * wave(0) + 0.05 * Math.cos(5 * month),
      value: (swing / 2) * wave(lagDays) + 0.03 * Math.cos(5 * month),
    };
  });
}

test('a cycle that lags by months or opens in the warm is told from a thermal one', () => {
  const told = (options) => {
    const { verdict, cycle, perDegree } = analyse(crack, evenCycle({ months: 14, ...options }));
    return [verdict, cycle.kind, perDegree && Math.sign(perDegree)];
  };
  assert.deepEqual(told({ swing: 5.7, lagDays: 70 }), ['seasonal', 'lagging', null]);
  assert.deepEqual(told({ swing: 3, lagDays: 0 }), ['seasonal', 'opens-warm', null]);
  assert.deepEqual(told({ swing: -1, lagDays: 0 }), ['seasonal', 'thermal', -1]);
});

test('a cellar’s temperature, as smooth as the calendar, leaves the interval narrow', () => {
  const [low, high] = analyse(crack, evenCycle({ swing: -0.4, lagDays: 0, months: 20 })).driftInterval;
  assert.ok(high - low < 0.4, `${low} to ${high}`);
});

test('one division of a coarse gauge is not yet movement, and two are', () => {
  const read = (...values) =>
    analyse(
      { ...crack, resolution: 0.5 },
      values.map((value, week) => ({ takenAt: week * 7 * DAY, value })),
    ).verdict;
  assert.equal(read(2, 2, 2, 2.5, 2.5, 2.5), 'too-early');
  assert.equal(read(2, 2, 2.5, 2.5, 3, 3), 'moving');
  assert.equal(
    analyse(
      { ...crack, resolution: 1 },
      [2, 2, 2, 3].map((value, week) => ({ takenAt: week * 7 * DAY, value })),
    ).verdict,
    'too-early',
  );
});
