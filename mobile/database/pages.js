// A hundred readings with the longest comments stay well under the 2 MB that Android can read from one key.
const PAGE_SIZE = 100;

/**
 * Applies records and tombstones to groups of pages, stored as `<group>:<number>`, and returns the pages that differ.
 * `recordsByGroup` is a Map, and `stored` holds the present `[key, page]` of those groups.
 */
export function changedPages(stored, recordsByGroup) {
  const pagesByGroup = new Map([...recordsByGroup.keys()].map((group) => [group, []]));
  for (const [key, page] of stored) pagesByGroup.get(groupOfKey(key))[Number(key.split(':').at(-1))] = page;

  const changed = new Map();
  const added = [];
  for (const [group, records] of recordsByGroup) {
    const pages = Array.from(pagesByGroup.get(group), (page) => new Map(page?.map((record) => [record.id, record])));
    for (const record of records) {
      let number = pages.findIndex((page) => page.has(record.id));
      if (number < 0 && record.deleted) continue;
      if (number < 0) {
        added.push(record.id);
        number = pages.findIndex((page) => page.size < PAGE_SIZE);
        if (number < 0) number = pages.push(new Map()) - 1;
      }
      if (record.deleted) pages[number].delete(record.id);
      else pages[number].set(record.id, record);
      changed.set(`${group}:${number}`, pages[number]);
    }
  }
  return { added, pages: [...changed].map(([key, page]) => [key, [...page.values()]]) };
}

export const groupOfKey = (key) => key.slice(0, key.lastIndexOf(':'));
