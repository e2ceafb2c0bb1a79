import { sql } from 'kysely';
import { isSqlite } from './dialect.js';

// Migrations depend on what these produce, so add to them but never change them.

const TYPES = {
  id: ['text', 'uuid'],
  text: ['text', 'text'],
  json: ['text', 'text'],
  time: ['integer', 'bigint'],
  integer: ['integer', 'bigint'],
  flag: ['integer', 'smallint'],
  real: ['real', 'double precision'],
};

/**
 * `columns` maps names to a key of TYPES, with `!` after it for "not null". A `clustered` table keeps its rows in the
 * order of its key, where the database can.
 */
export async function createTable(db, name, columns, { key = ['id'], clustered = false } = {}) {
  let table = db.schema.createTable(name).addPrimaryKeyConstraint(`${name}_pkey`, key);
  for (const [column, type] of Object.entries(columns)) {
    const sqlType = TYPES[type.replace('!', '')][isSqlite(db) ? 0 : 1];
    table = table.addColumn(column, sqlType, (definition) => (type.endsWith('!') ? definition.notNull() : definition));
  }
  await (clustered && isSqlite(db) ? table.modifyEnd(sql`without rowid`) : table).execute();
}

/** Adds columns that may be null, named and typed as for `createTable`. */
export async function addColumns(db, table, columns) {
  for (const [column, type] of Object.entries(columns)) {
    await db.schema
      .alterTable(table)
      .addColumn(column, TYPES[type][isSqlite(db) ? 0 : 1])
      .execute();
  }
}

/** A `sparse` index leaves out the rows whose last column is null. */
export async function createIndex(db, table, columns, { unique = false, sparse = false } = {}) {
  let index = db.schema
    .createIndex([table, ...columns].join('_'))
    .on(table)
    .columns(columns);
  if (unique) index = index.unique();
  if (sparse) index = index.where(sql.ref(columns.at(-1)), 'is not', null);
  await index.execute();
}

export async function createFeedTable(db, name, columns, options) {
  const feedColumns = { seq: 'integer', clocks: 'json', deletedAt: 'time', deletedBy: 'id' };
  await createTable(db, name, { id: 'id!', siteId: 'id', ...columns, ...feedColumns }, options);
  await createIndex(db, name, ['siteId', 'seq'], { sparse: true });
}
