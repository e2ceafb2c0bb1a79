import { sql } from 'kysely';
import { isSqlite } from './dialect.js';

// Queries that work on every table by the names of its columns, so that a new table cannot be forgotten.

/** Hairline's tables, as `{name, columns}`. */
export async function listTables(db) {
  const tables = await db.introspection.getTables();
  const schema = isSqlite(db) ? undefined : (await sql`select current_schema() as name`.execute(db)).rows[0].name;
  return tables
    .filter((table) => table.schema === schema && !table.isView)
    .map(({ name, columns }) => ({ name, columns: columns.map((column) => column.name) }));
}

const matching = (query, values) => query.where((is) => is.and(values));

export const deleteMatching = (db, table, values) => matching(db.deleteFrom(table), values).execute();

export const updateMatching = (db, table, values, changes) =>
  matching(db.updateTable(table).set(changes), values).execute();

/** Deletes at most `limit` matching rows. Returns whether there may be more. */
export async function deleteSome(db, table, values, limit) {
  const some = matching(db.selectFrom(table).select('id'), values).limit(limit);
  const { numDeletedRows } = await db.deleteFrom(table).where('id', 'in', some).executeTakeFirst();
  return Number(numDeletedRows) === limit;
}

export const deleteOlderThan = (db, table, column, time) => db.deleteFrom(table).where(column, '<', time).execute();

export const hasRows = async (db, table) => (await db.selectFrom(table).selectAll().limit(1).execute()).length > 0;
