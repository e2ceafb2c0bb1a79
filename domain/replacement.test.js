import assert from 'node:assert/strict';
import { test } from 'node:test';
import { movementOf } from './movement.js';
import { rateAt } from './rate.js';
import { checkReplacement, replacementWrites } from './replacement.js';
import { DAY, toIso } from './time.js';

const NOW = Date.UTC(2026, 5, 1);
const baseline = { value: 13, takenAt: toIso(NOW - 20 * DAY) };
const gauge = { id: '3f0c9a52-6f0e-4c55-9d0b-1f6f4a1c2b3d', type: 'crack', unit: 'mm', baseline, replacements: [] };

test('movement and rate carry on through a replacement', () => {
  const { fields } = checkReplacement(gauge, { closing: 13.4, opening: 5, takenAt: null }, NOW);
  const [closing, opening, edit] = replacementWrites(gauge, fields, ['old', 'new']).map((write) => write.fields);
  const replaced = { ...gauge, ...edit };
  const later = { value: 5.2, takenAt: toIso(NOW + 10 * DAY) };
  assert.deepEqual(
    [closing, opening, later].map((reading) => movementOf(replaced, reading)),
    [0.4, 0.4, 0.6],
  );
  assert.equal(rateAt(replaced, later, [baseline, closing, opening]).per30Days, 0.6);
});

test('each of its readings is checked as any reading is', () => {
  const { errors } = checkReplacement(gauge, { closing: null, opening: 91, takenAt: toIso(NOW + DAY) }, NOW);
  assert.deepEqual(JSON.parse(JSON.stringify(errors)), {
    closing: 'Required',
    opening: 'Must be between -50 and 50 mm',
    takenAt: 'Cannot be in the future',
  });
});
