import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, toIso } from '../time.js';
import { analyse } from './analyse.js';
import { expectedRange, rangeMissed } from './expected.js';
import { buildingReadings } from './fixtures/buildings.js';
import { UNMOVED_FAMILIES } from './fixtures/families.js';

const crack = { type: 'crack', unit: 'mm' };

function beforeLastVisit(traits) {
  const readings = buildingReadings({ seed: 1, months: 24, everyDays: 42, ...traits });
  const next = readings.pop();
  return { analysis: analyse(crack, readings), next, last: readings.at(-1) };
}

test('ordinary readings are seldom questioned', () => {
  const visits = Object.values(UNMOVED_FAMILIES).flatMap((traits, index) =>
    [0, 1, 2, 3, 4].map((run) => beforeLastVisit({ ...traits, seed: 5 * index + run })),
  );
  const questioned = visits.filter(({ analysis, next, last }) => rangeMissed(crack, analysis, next, last));
  assert.ok(questioned.length <= 0.03 * visits.length, `${questioned.length} of ${visits.length}`);
});

test('a reading outside the band is questioned, unless it repeats the last', () => {
  const { analysis, next, last } = beforeLastVisit({ perDegree: -0.03 });
  const misread = { ...next, value: next.value + 0.7 };
  const [low, high] = rangeMissed(crack, analysis, misread, last);
  assert.ok(low < next.value && next.value < high);
  assert.equal(rangeMissed(crack, analysis, misread, misread), null);
});

test('the band needs a year, reaches a year ahead, and follows a replacement', () => {
  assert.deepEqual(beforeLastVisit({ months: 11 }).analysis.expected, []);
  const { analysis, next, last } = beforeLastVisit();
  assert.equal(expectedRange(crack, analysis, last.takenAt + 400 * DAY), null);
  const replaced = { ...crack, replacements: [{ at: toIso(last.takenAt + DAY), closing: 10, opening: 3 }] };
  const [[before], [after]] = [crack, replaced].map((gauge) => expectedRange(gauge, analysis, next.takenAt));
  assert.equal((before - after).toFixed(6), '7.000000');
});
