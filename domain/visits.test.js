import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, toIso } from './time.js';
import { isOfVisit, isUnderWay, joinVisits, timesAtFinish, whySkipped } from './visits.js';

const at = (hours) => toIso(Date.UTC(2026, 5, 1) + hours * HOUR);
const part = (id, from, to, more) => ({
  ...{ id, siteId: 'mill', authorId: id, startedAt: at(from), endedAt: to == null ? null : at(to), skipped: [] },
  ...more,
});
const idsOf = (records) => joinVisits(records).map(({ parts }) => parts.map(({ id }) => id).join(''));

test("parts that overlap are one visit, with everybody's skips and notes", () => {
  const ann = part('a', 9, 10, { skipped: [{ gaugeId: 'attic', reason: 'No access' }], note: 'Damp' });
  const bob = part('b', 9.5, 11, { skipped: [{ gaugeId: 'porch', reason: 'Damaged' }], note: 'Scaffold up' });
  const [visit, ...others] = joinVisits([bob, ann]);
  assert.deepEqual(others, []);
  assert.deepEqual([visit.id, visit.startedAt, visit.endedAt], ['a', at(9), at(11)]);
  assert.deepEqual(visit.authorIds, ['a', 'b']);
  assert.deepEqual(visit.notes, ['Damp', 'Scaffold up']);
  assert.deepEqual([whySkipped(visit, 'attic'), whySkipped(visit, 'porch')], ['No access', 'Damaged']);
  assert.equal(joinVisits([ann, { ...bob, endedAt: null }])[0].endedAt, null);
});

test('a visit that was left open, or finished weeks later, does not take in the next', () => {
  assert.deepEqual(idsOf([part('a', 9), part('b', 33, 34)]), ['b', 'a']);
  assert.deepEqual(idsOf([part('a', 9, 500), part('b', 33, 34)]), ['b', 'a']);
  assert.deepEqual(idsOf([part('a', 9, 10), part('b', 10.1)]), ['b', 'a']);
  assert.deepEqual(
    [10, 33].map((hours) => isUnderWay(part('a', 9), Date.parse(at(hours)))),
    [true, false],
  );
});

test('a reading is of the visit that it names, or of the one during which it was read by hand', () => {
  const [visit] = joinVisits([part('a', 9, 10), part('b', 9.5, 11)]);
  const isOf = (hours, more) => isOfVisit(visit, { takenAt: at(hours), source: 'manual', ...more });
  assert.deepEqual([isOf(40, { visitId: 'b' }), isOf(10.5), isOf(9, { source: 'camera' })], [true, true, true]);
  assert.deepEqual(
    [isOf(10, { visitId: 'c' }), isOf(11.5), isOf(8), isOf(10, { source: 'guest' })].filter(Boolean),
    [],
  );
});

test('a part ends now, with its last reading if it was left open, or at the dates of its paper sheet', () => {
  function finished(readAt, now) {
    const readings = readAt.map((hours) => ({ takenAt: at(hours) }));
    return timesAtFinish(part('a', 9), readings, Date.parse(at(now)));
  }
  assert.deepEqual(finished([9.2, 9.5], 10), { endedAt: at(10) });
  assert.deepEqual(finished([-48, 9.5], 10), { endedAt: at(10) });
  assert.deepEqual(finished([9.2, 9.5], 500), { endedAt: at(9.5) });
  assert.deepEqual(finished([], 500), { endedAt: at(9) });
  assert.deepEqual(finished([-47, -48], 10), { startedAt: at(-48), endedAt: at(-47) });
});
