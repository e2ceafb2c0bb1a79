import { CompiledQuery, sql, SqliteAdapter } from 'kysely';
import { RowBatch } from './sqlite.js';

// The few things that SQLite and PostgreSQL spell differently. Each keeps its SQL text the same for any number of
// values, so that statements are reused and no limit on parameters is met.

export const isSqlite = (db) => db.getExecutor().adapter instanceof SqliteAdapter;

export function isAnyOf(db, column, values) {
  return isSqlite(db)
    ? sql`${sql.ref(column)} in (select value from json_each(${JSON.stringify(values)}))`
    : sql`${sql.ref(column)} = any(${values})`;
}

/** Objects as a table to select from. `types` maps each column to its PostgreSQL type. */
export function tableOf(db, alias, types, rows) {
  const columns = Object.entries(types);
  const json = JSON.stringify(rows, Object.keys(types));
  const list = (format) => sql.raw(columns.map(format).join(', '));
  const select = isSqlite(db)
    ? sql`(select ${list(([name]) => `value->>'${name}' as "${name}"`)} from json_each(${json}))`
    : sql`(select * from json_to_recordset(${json}) as given(${list(([name, type]) => `"${name}" ${type}`)}))`;
  return select.as(alias);
}

/** Holds the selected rows until the transaction ends. SQLite has one writer, which holds everything. */
export function locking(db, query, { skipLocked = false } = {}) {
  if (isSqlite(db)) return query;
  return skipLocked ? query.forUpdate().skipLocked() : query.forNoKeyUpdate();
}

const quoted = (names) => names.map((name) => `"${name}"`).join(', ');
const setFrom = (source, names) => names.map((name) => `"${name}" = ${source}."${name}"`).join(', ');
const recordsOf = (table) => `json_populate_recordset(null::"${table}", $1)`;

/** SQLite runs its statement once per row. PostgreSQL gets all the rows as one JSON parameter. */
async function runOnRows(db, columns, rows, { sqlite, postgres }) {
  if (rows.length === 0) return;
  if (isSqlite(db)) {
    await db.executeQuery(CompiledQuery.raw(sqlite, [new RowBatch(rows)]));
    return;
  }
  const objects = rows.map((values) => {
    const object = {};
    for (let index = 0; index < columns.length; index++) {
      if (values[index] !== null) object[columns[index]] = values[index];
    }
    return object;
  });
  await db.executeQuery(CompiledQuery.raw(postgres, [JSON.stringify(objects)]));
}

/**
 * Inserts any number of rows, each an array in the order of `columns`. With `key`, a row that exists has its other
 * columns replaced. Call it in a transaction.
 */
export function writeRows(db, table, columns, rows, { key } = {}) {
  const insert = `insert into "${table}" (${quoted(columns)})`;
  const others = columns.filter((name) => !key?.includes(name));
  const conflict = key ? `on conflict (${quoted(key)}) do update set ${setFrom('excluded', others)}` : '';
  return runOnRows(db, columns, rows, {
    sqlite: `${insert} values (${columns.map(() => '?').join(', ')}) ${conflict}`,
    postgres: `${insert} select ${quoted(columns)} from ${recordsOf(table)} ${conflict}`,
  });
}

/** Sets `columns` of existing rows. Each row is an array of those values followed by its id. */
export function updateRows(db, table, columns, rows) {
  return runOnRows(db, [...columns, 'id'], rows, {
    sqlite: `update "${table}" set ${columns.map((name) => `"${name}" = ?`).join(', ')} where id = ?`,
    postgres: `update "${table}" set ${setFrom('given', columns)} from ${recordsOf(table)} given where "${table}".id = given.id`,
  });
}

/** Whether the transaction lost a race with another, and would pass or be refused properly if run again. */
export const isRace = (error) => ['23505', '40001', '40P01'].includes(error.code);
