import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { figuresOf } from './calibration.js';
import { readingSets, studMovement } from './points.js';
import { DAY, MINUTE } from './time.js';

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value, key)]));

function moved(first, then, zeroOf = Math.round) {
  const gauges = mapValues(first, (asRead) => {
    const gauge = { zero: zeroOf(asRead), factor: 1, resolution: 0.01 };
    return { ...gauge, baseline: { value: figuresOf(gauge, { asRead }).value, takenAt: 0 } };
  });
  return studMovement(
    gauges,
    mapValues(then, (asRead, axis) => ({ ...figuresOf(gauges[axis], { asRead }), takenAt: DAY })),
  );
}

const RIGHT_ANGLE = { ab: 60, ac: 80, bc: 100 };

test('three studs give opening and shear', () => {
  const { opening, shear, warning } = moved(RIGHT_ANGLE, { ab: 60, ac: 81.002, bc: 100.505 });
  assert.deepEqual([opening.toFixed(2), shear.toFixed(2), warning], ['1.00', '0.50', null]);
});

test('any opening and shear is recovered, whatever the triangle and the zeros', () => {
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  const studs = fc.record({ ab: between(30, 150), along: between(-60, 210), across: between(25, 150) });
  const distances = ({ ab, along, across }) => ({
    ab,
    ac: Math.hypot(along, across),
    bc: Math.hypot(along - ab, across),
  });
  const property = fc.property(
    studs,
    between(-15, 15),
    between(-15, 15),
    between(-20, 20),
    (from, opening, shear, off) => {
      const to = { ...from, along: from.along + shear, across: from.across + opening };
      const found = moved(distances(from), distances(to), (asRead) => asRead + off);
      assert.ok(Math.hypot(found.opening - opening, found.shear - shear) < 1e-6);
      assert.equal(found.warning, null);
    },
  );
  fc.assert(property, { numRuns: 2000 });
});

test('a changed AB and distances that form no triangle are warned of', () => {
  assert.equal(moved(RIGHT_ANGLE, { ...RIGHT_ANGLE, ab: 60.1 }).warning, null);
  assert.equal(moved(RIGHT_ANGLE, { ...RIGHT_ANGLE, ab: 60.6 }).warning, 'ab-changed');
  assert.deepEqual(moved(RIGHT_ANGLE, { ...RIGHT_ANGLE, bc: 141 }), {
    opening: null,
    shear: null,
    warning: 'no-triangle',
  });
});

test('a reading joins one set at most, and only with readings of the same visit', () => {
  const at = (...minutes) => minutes.map((minute) => ({ takenAt: minute * MINUTE }));
  const sets = (x, y) =>
    readingSets(['x', 'y'], { x, y }).map((set) => [set.x.takenAt / MINUTE, set.y.takenAt / MINUTE]);
  assert.deepEqual(sets(at(0, 30, 500, 1000), at(31, 700, 999)), [
    [30, 31],
    [1000, 999],
  ]);
  assert.deepEqual(sets(at(0), at()), []);
});
