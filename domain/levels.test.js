import assert from 'node:assert/strict';
import { test } from 'node:test';
import { levelReached, shownLevel, worstLevel } from './levels.js';
import { DAY } from './time.js';

const baseline = { value: 10, takenAt: 0 };
const gaugeAt = (value, fields) => ({
  ...{ id: 'gauge', siteId: 'site', type: 'crack', status: 'active', baseline, latest: { value, takenAt: DAY } },
  ...fields,
});
const amber = {
  siteId: 'site',
  type: 'crack',
  level: 'amber',
  series: 'movement',
  op: 'absGt',
  value: 1,
  enabled: true,
};
const red = { ...amber, level: 'red', value: 2 };
const shown = (gauge, more) =>
  shownLevel(gauge, { rules: [amber, red], site: { visitEveryDays: 7, timeZone: 'UTC' }, now: DAY, ...more });

test('a value that is not saved yet reaches the worst level that it passes', () => {
  const reached = (value) => levelReached(gaugeAt(10), [amber, red], { value, takenAt: 2 * DAY });
  assert.deepEqual([reached(11).level, reached(8.5).level], ['green', 'amber']);
  assert.deepEqual(reached(12.1), { level: 'red', passed: [red, amber], unjudged: [] });
});

test('a gauge that is overdue, silent or not judged by every rule is never green', () => {
  assert.equal(shown(gaugeAt(10), { now: 8.5 * DAY }), 'green');
  assert.equal(shown(gaugeAt(10), { now: 9 * DAY }), 'overdue');
  assert.equal(shown(gaugeAt(10), { sensor: { offline: true } }), 'silent');
  assert.equal(
    shown(gaugeAt(10, { latest: { ...baseline, source: 'sensor' } })),
    'silent',
    'its sensor was taken away',
  );
  assert.equal(shown(gaugeAt(10), { rules: [amber, { ...red, series: 'rate' }] }), 'unjudged');
  assert.equal(shown(gaugeAt(10, { latest: null })), 'unjudged');
});

test('a breach shows however old it is, and a gauge with no rule or in the archive shows nothing', () => {
  assert.equal(shown(gaugeAt(13), { now: 99 * DAY, sensor: { offline: true } }), 'red');
  assert.equal(shown(gaugeAt(13), { rules: [], now: 99 * DAY }), null);
  assert.equal(shown(gaugeAt(13, { status: 'archived' }), { rules: [{ ...red, gaugeId: 'gauge' }] }), null);
});

test('a site shows its worst', () => {
  assert.equal(worstLevel(['green', null, 'overdue']), 'overdue');
  assert.equal(worstLevel(['silent', 'red', 'amber']), 'red');
  assert.equal(worstLevel([null]), null);
});
