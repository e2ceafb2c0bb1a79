// A loop over column names that all tables share is five to ten times slower than code written for one table, and
// every row passes through several such loops. So that code is generated, from our own column names and nothing else.

/** A function of one parameter, from the source text of its result. That text may use the names in `helpers`. */
export const generate = (parameter, result, helpers = {}) =>
  new Function(...Object.keys(helpers), `return (${parameter}) => (${result})`)(...Object.values(helpers));

/** The source text of an object with these keys. `valueOf(key, index)` gives that of each value. */
export const objectText = (keys, valueOf) =>
  `{ ${keys.map((key, index) => `${JSON.stringify(key)}: ${valueOf(key, index)}`).join(', ')} }`;

const objectMakers = {};

/** Gives the function that turns a list of values into an object with these keys. */
export const objectMaker = (keys) =>
  (objectMakers[JSON.stringify(keys)] ??= generate('values', objectText(keys, (key, index) => `values[${index}]`)));
