import assert from 'node:assert/strict';
import { test } from 'node:test';
import { compensate } from './compensation.js';
import { movementOf } from './movement.js';
import { parseDecimal } from './numbers.js';
import { isSurprising } from './plausibility.js';
import { rateAt } from './rate.js';
import { checkFields } from './schemas/records.js';
import { DAY, HOUR, toIso } from './time.js';
import { displayUnit } from './units.js';

const gauge = { type: 'crack', unit: 'mm', baseLengthMm: 100, alphaPerC: 1.2e-5, refTempC: 20 };
const onDay = (day, value) => ({ id: `day ${day}`, takenAt: day * DAY, value });

test('compensation follows the formula, and zero is not missing', () => {
  assert.equal(compensate(gauge, { value: 0.5, tempC: 30 }), 0.488);
  assert.equal(compensate(gauge, { value: 0, tempC: 0 }), 0.024);
  assert.equal(compensate({ ...gauge, type: 'extenso' }, { value: 0.5, tempC: 30 }), 0.488);
});

test('there is no compensated value without a temperature or base length, or for other gauge types', () => {
  assert.equal(compensate(gauge, { value: 0.5, tempC: null }), null);
  for (const other of [{ baseLengthMm: null }, { type: 'tilt' }, { type: 'hygro' }]) {
    assert.equal(compensate({ ...gauge, ...other }, { value: 0.5, tempC: 30 }), null);
  }
});

test('a typed number takes a comma or a point, but not both', () => {
  assert.deepEqual(['1,5', '1.5', ' −0,2 ', ',5', '', '1,2.3', '1 5', '0x10'].map(parseDecimal), [
    1.5,
    1.5,
    -0.2,
    0.5,
    null,
    NaN,
    NaN,
    NaN,
  ]);
});

test('movement is measured from the baseline, across a replaced gauge', () => {
  const replacements = [{ at: toIso(10 * DAY), closingId: 'c', openingId: 'o', closing: 14, opening: 5 }];
  const replaced = { ...gauge, baseline: { value: 13.4, takenAt: toIso(0) }, replacements };
  assert.equal(movementOf(replaced, onDay(5, 13.7)), 0.3);
  assert.equal(movementOf(replaced, onDay(20, 5.1)), 0.7);
});

test('rate uses the reading closest to 30 days earlier, and none under a day older', () => {
  const latest = onDay(100, 2);
  assert.deepEqual(rateAt(gauge, latest, [onDay(10, 0), onDay(60, 1), onDay(99, 1.9)]), {
    per30Days: 0.75,
    change: 1,
    spanDays: 40,
  });
  assert.equal(rateAt(gauge, latest, [onDay(10, 1.1)]).per30Days, 0.3);
  assert.equal(rateAt(gauge, latest, [{ takenAt: latest.takenAt - 23 * HOUR, value: 1 }]), null);
});

test('a slipped decimal point or the wrong gauge is surprising, and a small step is not', () => {
  const surprises = (last, value) => isSurprising(gauge, onDay(1, value), onDay(0, last));
  assert.deepEqual([surprises(0.12, 1.2), surprises(13.4, 1.34), surprises(13.4, 8.2)], [true, true, true]);
  assert.deepEqual([surprises(13.4, 13.9), surprises(0.01, 0.1), surprises(0, 0.5)], [false, false, false]);
});

test('a reading is checked against its gauge, with a message per field', () => {
  const errorsOf = (type, fields) =>
    checkFields('reading', { gaugeId: crypto.randomUUID(), value: 1, ...fields }, { gauge: { type }, now: 0 }).errors;
  assert.equal(errorsOf('crack', { value: -50 }), undefined);
  assert.equal(String(errorsOf('crack', { value: 50.1 }).value), 'Must be between -50 and 50 mm');
  assert.equal(errorsOf('tilt', { value: 89 }), undefined);
  assert.deepEqual(Object.keys(errorsOf('hygro', { value: -1 })), ['value']);
  assert.equal(String(errorsOf('crack', { tempC: 101 }).tempC), 'Must be between -60 and 100 °C');
  assert.deepEqual(errorsOf('crack', { takenAt: toIso(HOUR) }), { takenAt: 'Cannot be in the future' });
});

test('display units convert both ways, and a change of temperature takes no offset', () => {
  const choices = { mm: 'in', C: 'F', deg: 'mmPerM' };
  assert.deepEqual([0.5, 0.488, -0.0001].map(displayUnit('mm').format), ['0.50 mm', '0.488 mm', '0.00 mm']);
  assert.equal(displayUnit('mm', choices).store(0.5), 12.7);
  assert.equal(displayUnit('C', choices).format(30), '86.0 °F');
  assert.equal(displayUnit('C', choices).formatChange(10), '+18.0 °F');
  assert.equal(displayUnit('deg', choices).format(1), '17.46 mm/m');
});
