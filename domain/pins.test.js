import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LEVELS } from './levels.js';
import { pinsOnPlan, pinState } from './pins.js';

test('each level has an icon of its own, and only green is green', () => {
  const states = Object.keys(LEVELS).map((level) => pinState({ level }));
  assert.equal(new Set(states.map(({ icon }) => icon)).size, states.length);
  assert.equal(states.filter(({ fill }) => fill === pinState({ level: 'green' }).fill).length, 1);
});

test('a breach outranks work that waits, which is never amber', () => {
  const waiting = { pendingCount: 1, unsentCount: 1 };
  assert.equal(pinState({ ...waiting, level: 'amber' }).name, 'amber');
  assert.notEqual(pinState({ ...waiting, level: 'green' }).fill, pinState({ level: 'amber' }).fill);
});

test('a point is one pin with the worst of its gauges, and archived gauges and other plans are left out', () => {
  const pin = { planId: 'cellar', x: 0, y: 1 };
  const gauges = [
    { id: 'opening', pointId: 'gable', pin: null, level: 'red' },
    { id: 'ab', pointId: 'gable', pin, level: null },
    { id: 'alone', label: 'Sill', pointId: 'ungrouped', pin, level: 'green' },
    { id: 'old', pin, status: 'archived' },
    { id: 'upstairs', pin: { ...pin, planId: 'attic' } },
  ];
  const pins = pinsOnPlan({ id: 'cellar' }, gauges, [{ id: 'gable', label: 'Gable' }]);
  assert.deepEqual(
    pins.map(({ entity, label, x, y, state }) => [entity, label, x, y, state.name]),
    [
      ['point', 'Gable', 0, 1, 'red'],
      ['gauge', 'Sill', 0, 1, 'green'],
    ],
  );
});
