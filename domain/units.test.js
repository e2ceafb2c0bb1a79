import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseDecimal } from './numbers.js';
import { mailedCode } from './schemas/accounts.js';
import { errorsOf, plainErrors } from './schemas/fieldError.js';
import { checkFields } from './schemas/records.js';
import { displayUnit } from './units.js';

const [inches, fahrenheit] = ['mm', 'C'].map((unit) => displayUnit(unit, { mm: 'in', C: 'F' }));
const errorsFor = (fields, type = 'crack') =>
  checkFields('reading', { gaugeId: crypto.randomUUID(), value: 1, ...fields }, { gauge: { type } }).errors;

test('a range is worded in the unit that the user types in', () => {
  const { value } = errorsFor({ value: 51 });
  assert.equal(value.wordedIn(inches), 'Must be between -1.9685 and 1.9685 in');
  assert.equal(String(value), 'Must be between -50 and 50 mm');
  assert.equal(errorsFor({ tempC: 101 }).tempC.wordedIn(fahrenheit), 'Must be between -76 and 212 °F');
});

test('a refusal carries its message as text, and beside it the code and figures to word it anew', () => {
  const sent = JSON.parse(JSON.stringify(plainErrors({ ...errorsFor({ value: 51 }), label: 'Required' })));
  assert.deepEqual(sent, {
    fields: { value: 'Must be between -50 and 50 mm', label: 'Required' },
    details: { value: { code: 'out_of_range', params: { min: -50, max: 50, unit: 'mm' } } },
  });
  assert.equal(errorsOf(sent).value.wordedIn(inches), 'Must be between -1.9685 and 1.9685 in');
  assert.deepEqual(errorsOf({ fields: { value: 'Too odd' }, details: { value: { code: 'odd' } } }), {
    value: 'Too odd',
  });
});

test('a field shows a converted figure rounded, and a typed one whole', () => {
  assert.equal(inches.editable(13.47), 0.5303);
  assert.equal(inches.editable(inches.store(0.53125)), 0.53125);
  assert.equal(fahrenheit.editable(fahrenheit.store(70.25)), 70.25);
  assert.equal(displayUnit('deg', { deg: 'mmPerM' }).editable(0.5), 8.73);
  assert.equal(displayUnit('mm').editable(1.2345), 1.2345);
});

test('numbers and mailed codes are read in the digits of any keyboard', () => {
  for (const typed of ['١٩٫٠٥', '١٩،٠٥', '۱۹٫۰۵', '１９．０５', '１９，０５', '१९.०५', '\u200f١٩.٠٥\u3000']) {
    assert.equal(parseDecimal(typed), 19.05, typed);
  }
  assert.deepEqual(['－０．５', '\u061c-٠٫٥'].map(parseDecimal), [-0.5, -0.5]);
  assert.deepEqual(['1²', '1½', '١٬٠٠٠', '١٫٢٫٣'].map(parseDecimal), [NaN, NaN, NaN, NaN]);
  assert.equal(mailedCode.parse('۱۲۳ ۴۵۶'), '123456');
});
