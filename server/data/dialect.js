import { CompiledQuery, sql, SqliteAdapter } from 'kysely';
import { converted } from './builtOnce.js';
import { objectMaker, RowBatch } from './sqlite.js';

// The few things that SQLite and PostgreSQL spell differently. Each keeps its SQL text the same for any number of
// values, so that statements are reused and no limit on parameters is met.

export const isSqlite = (db) => db.getExecutor().adapter instanceof SqliteAdapter;

export function isAnyOf(db, column, values) {
  return isSqlite(db)
    ? sql`${sql.ref(column)} in (select value from json_each(${converted(values, JSON.stringify)}))`
    : sql`${sql.ref(column)} = any(${values})`;
}

/** Objects as a table to select from. `types` maps each column to its PostgreSQL type. */
export function tableOf(db, alias, types, rows) {
  const columns = Object.entries(types);
  const asLists = (objects) => JSON.stringify(objects.map((row) => columns.map(([name]) => row[name])));
  const json = converted(rows, asLists);
  const list = (format) => sql.raw(columns.map(format).join(', '));
  const select = isSqlite(db)
    ? sql`(select ${list(([name], index) => `value->>${index} as "${name}"`)} from json_each(${json}))`
    : sql`(select ${list(([name, type], index) => `(value->>${index})::${type} as "${name}"`)} from jsonb_array_elements(${json}))`;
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

const ROWS_PER_STATEMENT = 25;

/**
 * Handing SQLite the values costs as much as storing them. So this inserts 25 rows a statement, and gives a value that
 * all rows share only once. Returns the few rows that are left over.
 */
async function insertInGroups(db, table, columns, rows) {
  const [first] = rows;
  const isShared = columns.map((name, index) => rows.every((row) => row[index] === first[index]));
  const shared = Object.fromEntries(columns.map((name, index) => [name, first[index]]));
  const varying = [...columns.keys()].filter((index) => !isShared[index]);
  const groups = [];
  for (let end = ROWS_PER_STATEMENT; end <= rows.length; end += ROWS_PER_STATEMENT) {
    const values = [shared];
    for (const row of rows.slice(end - ROWS_PER_STATEMENT, end)) for (const index of varying) values.push(row[index]);
    groups.push(values);
  }
  const oneRow = `(${columns.map((name, index) => (isShared[index] ? `@${name}` : '?'))})`;
  // With "or fail", SQLite keeps nothing to undo this one statement. The whole transaction is undone anyway.
  const text = `insert or fail into "${table}" (${quoted(columns)}) values ${Array(ROWS_PER_STATEMENT).fill(oneRow)}`;
  await db.executeQuery(CompiledQuery.raw(text, [new RowBatch(groups)]));
  return rows.slice(groups.length * ROWS_PER_STATEMENT);
}

/** SQLite runs its statement once per row. PostgreSQL gets all the rows as one JSON parameter. */
async function runOnRows(db, columns, rows, { sqlite, postgres }) {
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
 * columns replaced, unless `onConflict` says in SQL what to do. Call it in a transaction.
 */
export async function writeRows(db, table, columns, rows, { key, onConflict } = {}) {
  if (rows.length === 0) return;
  const insert = `insert into "${table}" (${quoted(columns)})`;
  const others = columns.filter((name) => !key?.includes(name));
  const action = onConflict ?? `do update set ${setFrom('excluded', others)}`;
  const conflict = key ? `on conflict (${quoted(key)}) ${action}` : '';
  const inGroups = isSqlite(db) && !key && rows.length >= 4 * ROWS_PER_STATEMENT;
  return runOnRows(db, columns, inGroups ? await insertInGroups(db, table, columns, rows) : rows, {
    sqlite: `${insert} values (${columns.map(() => '?').join(', ')}) ${conflict}`,
    postgres: `${insert} select ${quoted(columns)} from ${recordsOf(table)} ${conflict}`,
  });
}

/** Sets `columns` of existing rows. Each row is an array of those values followed by its id. */
export async function updateRows(db, table, columns, rows) {
  if (rows.length === 0) return;
  return runOnRows(db, [...columns, 'id'], rows, {
    sqlite: `update "${table}" set ${columns.map((name) => `"${name}" = ?`).join(', ')} where id = ?`,
    postgres: `update "${table}" set ${setFrom('given', columns)} from ${recordsOf(table)} given where "${table}".id = given.id`,
  });
}

/** Several columns as one value: the JSON text of their list. */
export const jsonListOf = (db, columns) =>
  sql.raw(isSqlite(db) ? `json_array(${quoted(columns)})` : `json_build_array(${quoted(columns)})::text`);

/** The rows of a query that selects these columns. Thousands leave SQLite faster as one JSON text than value by value. */
export async function manyRows(db, query, columns) {
  if (!isSqlite(db)) return query.execute();
  const asJson = sql`select json_group_array(${jsonListOf(db, columns)}) as json from ${query}`;
  const [{ json }] = (await asJson.execute(db)).rows;
  return JSON.parse(json).map(objectMaker(columns));
}

/** Whether the transaction lost a race with another, and would pass or be refused properly if run again. */
export const isRace = (error) => ['23505', '40001', '40P01'].includes(error.code);
