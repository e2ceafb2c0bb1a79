export const indexById = (rows) => new Map(rows.map((row) => [row.id, row]));

/** The values that the rows have in one field, each once, without null. */
export const distinct = (rows, field) => [...new Set(rows.map((row) => row[field]))].filter((value) => value != null);

/** `Map.groupBy`, which neither Hermes nor Node 20 has. */
export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** At most `most` of the items, evenly spread from the first to the last. */
export function spreadOut(items, most) {
  if (items.length <= most) return items;
  const stride = (items.length - 1) / Math.max(most - 1, 1);
  return Array.from({ length: most }, (_, index) => items.at(-1 - Math.round((most - 1 - index) * stride)));
}

/** A function of one argument that works each result out once. */
export function remembered(work) {
  const results = new Map();
  return (key) => results.get(key) ?? results.set(key, work(key)).get(key);
}
