import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { photoNamer, sheetNamer } from './names.js';

const TIME = Date.parse('2027-01-06T09:30:00.250Z');
const AWKWARD = [...'aAßςσ\'"./\\:*?[]<>| \n😀é', 'History', 'CON', '..', 'x'.repeat(29), '漢'.repeat(40)];
const labels = fc.array(
  fc.string({ unit: fc.constantFrom(...AWKWARD), minLength: 1, maxLength: 6 }).filter((label) => label.trim()),
);
const assertUnique = (names) => assert.equal(new Set(names.map((name) => name.toUpperCase())).size, names.length);

test('photos of one label and second are numbered, in any letter case', () => {
  const name = photoNamer();
  assert.deepEqual(
    ['North crack', 'North crack', 'NORTH CRACK'].map((label) => name(label, TIME)),
    ['North crack_20270106T093000Z.jpg', 'North crack_20270106T093000Z_2.jpg', 'NORTH CRACK_20270106T093000Z_3.jpg'],
  );
});

test('no label puts a path, a forbidden character or a device in a photo name', () => {
  fc.assert(
    fc.property(labels, (all) => {
      const name = photoNamer();
      const names = all.map((label) => name(label, TIME));
      assertUnique(names);
      for (const file of names) {
        assert.doesNotMatch(file, /[<>:"/\\|?*\n]|\.\.|^\.|^con *\./i);
        assert.ok(file.isWellFormed() && Buffer.byteLength(file) <= 255, file);
      }
    }),
  );
});

test('sheet names are legal, short and unique, whatever the labels', () => {
  fc.assert(
    fc.property(labels, (all) => {
      const names = all.map(sheetNamer());
      assertUnique([...names, 'History']);
      for (const name of names) {
        assert.doesNotMatch(name, /[\\/?*:[\]\n]|^'|'$/);
        assert.ok(name.isWellFormed() && name.length >= 1 && name.length <= 31, name);
      }
    }),
  );
});

test('long labels that differ only at the end can still be told apart as sheets', () => {
  const names = ['A', 'B'].map((end) => `North façade, second floor, window ${end}`).map(sheetNamer());
  assert.deepEqual(names, ['North façade, second…, window A', 'North façade, second…, window B']);
});
