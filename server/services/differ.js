import { isDeepStrictEqual } from 'node:util';

/** Whether two versions of a row differ in any of these fields. */
export const differ = (a, b, fields) =>
  fields.some((field) => a[field] !== b[field] && !isDeepStrictEqual(a[field], b[field]));
