import { toIso } from '../../domain/time.js';
import { builtOnce } from './builtOnce.js';
import { isAnyOf, updateRows, writeRows } from './dialect.js';

/** Every table that a query file has defined. */
export const DEFINED_TABLES = [];

/**
 * The queries that every table with an `id` needs. `columns` maps each name to how it is kept: `plain`, `time`
 * (epoch milliseconds), `flag` (0 or 1), `json` (text) or `user` (an account's id, which is taken off a site when the
 * account is deleted). The `hidden` ones never go to a client, and `toWire` adds `labels` to every record.
 */
export function defineTable(name, columns, { hidden = [], labels } = {}) {
  const names = Object.keys(columns);
  const ofKind = (kind) => names.filter((column) => columns[column] === kind);
  const [flags, documents, times] = ['flag', 'json', 'time'].map(ofKind);
  const shown = names.filter((column) => !hidden.includes(column));
  const blank = Object.fromEntries(names.map((column) => [column, null]));
  // A copy of a whole shape is filled several times faster than an empty object.
  const blankRecord = Object.fromEntries([...Object.entries(labels ?? {}), ...shown.map((column) => [column, null])]);

  function encodeValue(value, kind) {
    if (value == null) return null;
    if (kind === 'json') return JSON.stringify(value);
    return kind === 'flag' ? Number(value) : value;
  }

  function decode(row) {
    for (const column of flags) row[column] = Boolean(row[column]);
    for (const column of documents) if (row[column] != null) row[column] = JSON.parse(row[column]);
    return row;
  }

  function encode(rows, used) {
    const kinds = used.map((column) => columns[column]);
    return rows.map((row) => used.map((column, index) => encodeValue(row[column], kinds[index])));
  }

  function insert(db, rows) {
    // Columns that no row fills are left out, which halves the cost of a sensor's narrow readings.
    const used = names.filter((column) => rows.some((row) => row[column] != null));
    return writeRows(db, name, used, encode(rows, used));
  }

  const select = (db) => db.selectFrom(name).selectAll(name);
  const all = async (query) => (await query.execute()).map(decode);
  const first = async (query) => (await all(query.limit(1)))[0] ?? null;

  const searches = {};
  function whereAny(db, column, values) {
    searches[column] ??= builtOnce((db, wanted) => select(db).where(isAnyOf(db, column, wanted)), decode);
    return values.length > 0 ? searches[column](db, values) : [];
  }
  const withId = builtOnce((db, id) => select(db).where('id', '=', id), decode);

  const table = {
    name,
    columns,
    userColumns: ofKind('user'),
    select,
    decode,
    all,
    first,
    whereAny,
    /** A whole row, with null for whatever is not given. */
    build: (fields) => Object.assign({ ...blank }, fields),
    byId: async (db, id) => (await withId(db, id))[0] ?? null,
    byIds: (db, ids) => whereAny(db, 'id', ids),
    insert,
    upsert: (db, rows) => writeRows(db, name, names, encode(rows, names), { key: ['id'] }),
    update: (db, rows, changed) => updateRows(db, name, changed, encode(rows, [...changed, 'id'])),
    deleteWhere: (db, column, values) =>
      db
        .deleteFrom(name)
        .where(isAnyOf(db, column, values))
        .execute(),
    /** Turns the ISO times among these fields into what their columns hold, in place. */
    fromWire(fields) {
      for (const column of times) if (typeof fields[column] === 'string') fields[column] = Date.parse(fields[column]);
      return fields;
    },
    toWire(row) {
      const record = { ...blankRecord };
      for (const column of shown) record[column] = columns[column] === 'time' ? toIso(row[column]) : row[column];
      return record;
    },
  };
  DEFINED_TABLES.push(table);
  return table;
}

/** What an upload stores about its picture. */
export const PICTURE_COLUMNS = {
  authorId: 'user',
  storageKey: 'plain',
  width: 'plain',
  height: 'plain',
  createdAt: 'time',
};

const FEED_COLUMNS = { seq: 'plain', clocks: 'json', deletedAt: 'time', deletedBy: 'user' };

/** A table whose rows reach phones. `seq` is a row's place in its site's feed, and `clocks` is for merging edits. */
export function defineFeedTable(entity, name, columns, { hidden = [] } = {}) {
  const table = defineTable(
    name,
    { id: 'plain', siteId: 'plain', ...columns, ...FEED_COLUMNS },
    { hidden: [...hidden, ...Object.keys(FEED_COLUMNS)], labels: { entity } },
  );
  return Object.assign(table, { entity });
}
