import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeDue, isLate, isThisWeek, lastVisitOf, nextVisitOf, visitorOf } from './schedule.js';
import { toIso } from './time.js';

const site = { timeZone: 'Pacific/Auckland', visitEveryDays: 7, createdAt: '2026-03-01T00:00:00Z' };

test('a visit is due for the whole of its day in the site’s zone, also across a change of the clocks', () => {
  const dueAt = (now) => nextVisitOf(site, '2026-03-30T09:00:00+13:00', now);
  assert.equal(toIso(dueAt('2026-03-30T10:00:00+13:00').day), '2026-04-06T00:00:00.000Z');
  const times = [
    '03-30T23:59+13:00',
    '04-05T23:59+12:00',
    '04-06T00:00+12:00',
    '04-06T23:59+12:00',
    '04-07T00:00+12:00',
  ];
  const seen = times.map((time) => dueAt(`2026-${time}`));
  assert.deepEqual(seen.map(describeDue), ['Due in 7 days', 'Due tomorrow', 'Due today', 'Due today', '1 day overdue']);
  assert.deepEqual(seen.map(isThisWeek), [false, true, true, true, true]);
  assert.deepEqual(seen.map(isLate), [false, false, false, false, true]);
});

test('a site never visited counts from its making, and one that is closed or has no interval is never due', () => {
  const now = '2026-03-18T00:00:00Z';
  assert.equal(nextVisitOf(site, null, now).inDays, -10);
  assert.equal(nextVisitOf({ ...site, status: 'closed' }, null, now), null);
  assert.equal(nextVisitOf({ ...site, visitEveryDays: null }, null, now), null);
  assert.deepEqual([isLate(null), isThisWeek(null)], [false, false]);
});

test('neither a sensor nor an abandoned visit counts as a visit', () => {
  const gauges = [{ latest: { source: 'manual', takenAt: 10 } }, { latest: { source: 'sensor', takenAt: 90 } }, {}];
  assert.equal(lastVisitOf(gauges, [{ startedAt: 50 }]), 10);
  assert.equal(lastVisitOf(gauges, [{ startedAt: 50, endedAt: 60 }]), 50);
  assert.equal(lastVisitOf(gauges.slice(1)), null);
});

test('an unassigned site is its owner’s to visit, unless an organisation holds it', () => {
  assert.equal(visitorOf({ ownerId: 'ada' }), 'ada');
  assert.equal(visitorOf({ ownerId: 'ada', organisationId: 'firm' }), null);
  assert.equal(visitorOf({ ownerId: 'ada', assigneeId: 'ben' }), 'ben');
});
