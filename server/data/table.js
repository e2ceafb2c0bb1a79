import { toIso } from '../../domain/time.js';
import { builtOnce } from './builtOnce.js';
import { isAnyOf, updateRows, writeRows } from './dialect.js';
import { generate, objectText } from './rowFunctions.js';

// What becomes of each kind of value on its way to the database, back from it, and to a client. Others stay as they are.
const TO_STORED = {
  flag: (value) => (value == null ? null : Number(value)),
  json: (value) => (value == null ? null : JSON.stringify(value)),
};
const FROM_STORED = { flag: Boolean, json: (text) => (text == null ? text : JSON.parse(text)) };
const TO_WIRE = { time: toIso };

/** Every table that a query file has defined. */
export const DEFINED_TABLES = [];

/**
 * The queries that every table with an `id` needs. `columns` maps each name to how it is kept: `plain`, `time`
 * (epoch milliseconds), `flag` (0 or 1), `json` (text) or `user` (an account's id, which is taken off a site when the
 * account is deleted). The `hidden` ones never go to a client, and `toWire` adds `labels` to every record.
 */
export function defineTable(name, columns, { hidden = [], labels = {} } = {}) {
  const names = Object.keys(columns);
  const ofKind = (kind) => names.filter((column) => columns[column] === kind);
  const times = ofKind('time');
  const shown = names.filter((column) => !hidden.includes(column));

  const valueText = (column, ways) => (ways[columns[column]] ? `${columns[column]}(row.${column})` : `row.${column}`);
  const decodings = [...ofKind('flag'), ...ofKind('json')].map((one) => `row.${one} = ${valueText(one, FROM_STORED)}`);
  const decode = generate('row', [...decodings, 'row'].join(), FROM_STORED);
  const wireText = (key) => (key in labels ? JSON.stringify(labels[key]) : valueText(key, TO_WIRE));

  const encoders = {};
  function encode(rows, used) {
    const text = () => `[${used.map((column) => `${valueText(column, TO_STORED)} ?? null`)}]`;
    return rows.length === 0 ? rows : rows.map((encoders[used] ??= generate('row', text(), TO_STORED)));
  }

  // Columns that no row fills are left out, which halves the cost of a sensor's narrow readings.
  const filledIn = generate(
    'rows',
    objectText(names, (column) => `rows.some((row) => row.${column} != null)`),
  );
  async function insert(db, rows) {
    if (rows.length === 0) return;
    const filled = filledIn(rows);
    const used = names.filter((column) => filled[column]);
    await writeRows(db, name, used, encode(rows, used));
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
    build: generate(
      'given',
      objectText(names, (column) => `given.${column} ?? null`),
    ),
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
    toWire: generate('row', objectText([...Object.keys(labels), ...shown], wireText), TO_WIRE),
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
