import { distinct, indexById } from '../../../domain/collections.js';
import { toIso } from '../../../domain/time.js';
import { gauges } from '../../data/gauges.js';

const descending = (a, b) => (a > b ? -1 : Number(a < b));
const newestFirst = (a, b) => b.at - a.at || descending(a.id, b.id) || descending(a.kind, b.kind);

function readPlace(text) {
  const [at, id, kind] = text.split('_');
  return { at: Number(at), id, kind };
}

/**
 * One page of several sources (data/siteLog.js) merged, newest first, as `{items, next}`. `presenters` has a function
 * for each source, from its row to the fields of an item. An item that names a gauge gets that gauge's label and unit.
 */
export async function mergedPage(db, sources, presenters, { after, limit }) {
  const upTo = after && readPlace(after);
  const found = [];
  for (const [kind, read] of Object.entries(sources)) {
    // One more for the row at the place itself, and one to learn whether another page follows.
    for (const row of await read({ upTo, limit: limit + 2 })) found.push({ kind, at: row.listedAt, id: row.id, row });
  }
  const ahead = found.filter((entry) => !upTo || newestFirst(upTo, entry) < 0).sort(newestFirst);
  const items = ahead
    .slice(0, limit)
    .map(({ kind, at, id, row }) => ({ id: `${at}_${id}_${kind}`, at: toIso(at), ...presenters[kind](row) }));

  const named = indexById(await gauges.byIds(db, distinct(items, 'gaugeId')));
  for (const item of items) {
    const gauge = named.get(item.gaugeId);
    if (gauge) Object.assign(item, { gaugeLabel: gauge.label, unit: gauge.unit });
  }
  return { items, next: ahead.length > limit ? items.at(-1).id : null };
}
