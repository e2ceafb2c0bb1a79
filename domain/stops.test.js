import assert from 'node:assert/strict';
import { test } from 'node:test';
import { labelAddress, readLabel } from './labels.js';
import { inWalkingOrder, nextDue, withResults } from './stops.js';

test('the walk takes stops with no order last, and comes round again for those that are still due', () => {
  const stops = inWalkingOrder([
    { id: 'new', order: null, state: 'due' },
    { id: 'hall', order: 2, state: 'due' },
    { id: 'porch', order: 0, state: 'skipped' },
  ]);
  assert.deepEqual(
    stops.map(({ id }) => id),
    ['porch', 'hall', 'new'],
  );
  assert.equal(nextDue(stops, { id: 'new' }).id, 'hall');
  assert.equal(nextDue(stops.slice(0, 2), { id: 'hall' }), undefined);
});

test('three studs give the opening and shear that limits judge, before the server has them', () => {
  const takenAt = '2026-06-01T09:00:00.000Z';
  const stud = (axis, zero) => ({ axis, zero, factor: 1, baseline: { value: 0, takenAt } });
  const gauges = { ab: stud('ab', 50), ac: stud('ac', 37.5), bc: stud('bc', 62.5) };
  const point = { layout: 'three-stud', gauges: { ...gauges, opening: { axis: 'opening' }, shear: { axis: 'shear' } } };
  const moved = { ab: 0, ac: 2, bc: Math.hypot(50, 39.5) - 62.5 };
  const entries = Object.values(gauges).map((gauge) => ({ gauge, reading: { takenAt, value: moved[gauge.axis] } }));
  const results = withResults(point, entries).slice(3);
  assert.deepEqual(
    results.map(({ gauge, reading }) => `${gauge.axis} ${Math.round(reading.value * 1000)}`),
    ['opening 2000', 'shear 0'],
  );
  assert.equal(withResults(point, entries.slice(1)).length, 2);
});

test('a label names its gauge whatever the server was called, and no other code names anything', () => {
  const gauge = { entity: 'gauge', id: '0b1f6c1e-5d0a-4c58-9f59-0f1c2d3e4a5b' };
  assert.deepEqual(readLabel(labelAddress('https://old.example.org', gauge)), gauge);
  assert.equal(readLabel('https://example.org/menu'), null);
});
