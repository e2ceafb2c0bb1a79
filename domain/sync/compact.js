import { groupBy } from '../collections.js';

// A compact reply holds its records as tables, and repeats nothing that its request said. Two readings that the
// request's changes 0 and 1 made, of which the server found the temperatures, are
//
//   { count: 2, changes: [0, 1], asSent: ['gaugeId', 'value'], same: { entity: 'reading', … }, columns: { tempC: [4, 6] } }
//
// Without `changes`, the ids are a column like any other.

/** The records all have the same fields, and none is undefined. */
function toTable(records, changes, indexOf) {
  const table = { count: records.length, same: {}, columns: {} };
  let names = Object.keys(records[0]);
  if (indexOf.has(records[0].id)) {
    table.changes = records.map(({ id }) => indexOf.get(id));
    const sent = table.changes.map((index) => changes[index].fields);
    table.asSent = names.filter((name) => records.every((record, row) => record[name] === sent[row][name]));
    names = names.filter((name) => name !== 'id' && !table.asSent.includes(name));
  }
  for (const name of names) {
    const first = records[0][name];
    if (records.every((record) => record[name] === first)) table.same[name] = first;
    else table.columns[name] = records.map((record) => record[name]);
  }
  return table;
}

/** `changes` are those of the request that these records answer. */
export function toTables(records, changes) {
  const indexOf = new Map(changes.flatMap(({ recordId, fields }, index) => (fields ? [[recordId, index]] : [])));
  const kindOf = ({ id, deleted }) => (deleted ? 2 : 0) + (indexOf.has(id) ? 1 : 0);
  return [...groupBy(records, ({ entity }) => entity).values()]
    .flatMap((ofEntity) => [...groupBy(ofEntity, kindOf).values()])
    .map((alike) => toTable(alike, changes, indexOf));
}

function fromTable({ count, same, columns, changes: indexes, asSent = [] }, changes) {
  const varying = Object.entries(columns);
  if (indexes) varying.push(['id', indexes.map((index) => changes[index].recordId)]);
  for (const name of asSent) varying.push([name, indexes.map((index) => changes[index].fields[name])]);

  // A copy of a whole shape is filled several times faster than one that grows.
  const blank = Object.fromEntries([...Object.entries(same), ...varying.map(([name]) => [name, null])]);
  return Array.from({ length: count }, (_, row) => {
    const record = { ...blank };
    for (const [name, values] of varying) record[name] = values[row];
    return record;
  });
}

/** The records of a reply to these changes, whether or not it is compact. */
export const recordsOf = ({ records, tables }, changes) =>
  records ?? [].concat(...tables.map((table) => fromTable(table, changes)));
