import fc from 'fast-check';

const nested = (depth) => JSON.parse('['.repeat(depth) + ']'.repeat(depth));

/** Values that a careless client, a broken sensor or a slip of the thumb might put in any field. */
const badValue = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.constantFrom(
      ...[undefined, null, true, [], [null], [[]], {}, { toString: 1, length: 1 }, nested(500)],
      ...[0, -1, 0.5, 1e-320, 2 ** 31, 2 ** 53, 1e308, -1e308],
      ...['', ' ', '\0', 'a\0b', '\ud800', '%', "'", '"\\', '1,2.3', 'NaN', 'Infinity', '1e999', '-1', '😀'],
      ...['constructor', '__proto__', 'x'.repeat(3000), '9'.repeat(400), '00000000-0000-0000-0000-000000000000'],
      ...['0000-01-01T00:00:00Z', '1900-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59', '2024-02-30T00:00:00Z'],
    ),
  },
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
);

const isBranch = (value) => typeof value === 'object' && value !== null && !(value instanceof Uint8Array);

const pathsIn = (value) =>
  isBranch(value)
    ? Object.keys(value).flatMap((key) => [[key], ...pathsIn(value[key]).map((rest) => [key, ...rest])])
    : [];

function replaced(whole, [key, ...rest], value) {
  if (!isBranch(whole)) return whole;
  const part = rest.length > 0 ? replaced(whole[key], rest, value) : value;
  return Object.assign(Array.isArray(whole) ? [...whole] : { ...whole }, { [key]: part });
}

/** `example` with one or two of its parts, at least `depth` levels down, replaced by bad values. */
export function spoiled(example, depth = 1) {
  const path = fc.constantFrom(...pathsIn(example).filter(({ length }) => length >= depth));
  return fc
    .array(fc.tuple(path, badValue), { minLength: 1, maxLength: 2 })
    .map((edits) => edits.reduce((whole, [at, value]) => replaced(whole, at, value), example));
}

/** Bytes of a file, cut short or with a stretch overwritten. */
export const damaged = (file) =>
  fc
    .tuple(fc.nat(file.length), fc.uint8Array({ maxLength: 40 }), fc.boolean())
    .map(([at, noise, cut]) => Buffer.concat([file.subarray(0, at), noise, file.subarray(cut ? file.length : at)]));
