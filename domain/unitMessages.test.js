import assert from 'node:assert/strict';
import { test } from 'node:test';
import { numberBetween, temperature } from './schemas/fields.js';
import { displayUnit } from './units.js';

const refusal = (schema) => schema.safeParse(1000).error.issues[0].message;

test('a range is restated in the unit that the user types in', () => {
  const choices = { mm: 'in', C: 'F' };
  const length = refusal(numberBetween(-50, 50, 'mm'));
  assert.equal(displayUnit('mm', choices).restate(length), 'Must be between -1.9685 and 1.9685 in');
  assert.equal(displayUnit('C', choices).restate(refusal(temperature)), 'Must be between -76 and 212 °F');
  assert.equal(displayUnit('mm').restate(length), length);
  assert.equal(displayUnit('mm', choices).restate('Required'), 'Required');
});
