import { sql } from 'kysely';
import { OperatorError } from '../errors.js';
import { listTables } from './anyTable.js';
import { isSqlite, writeRows } from './dialect.js';

const ROWS_PER_PAGE = 5000;

async function keyOf(sqliteDb, table) {
  const { rows } = await sql`select name from pragma_table_info(${table}) where pk > 0 order by pk`.execute(sqliteDb);
  return rows.map(({ name }) => name);
}

async function countRows(db, table) {
  const { total } = await db.selectFrom(table).select(db.fn.countAll().as('total')).executeTakeFirstOrThrow();
  return total;
}

async function* pagesOf(db, table, key) {
  const firstPage = key.reduce((query, column) => query.orderBy(column), db.selectFrom(table).selectAll());
  const keyColumns = sql`(${sql.join(key.map(sql.ref))})`;
  let page = await firstPage.limit(ROWS_PER_PAGE).execute();
  while (page.length > 0) {
    yield page;
    const last = sql`(${sql.join(key.map((column) => page.at(-1)[column]))})`;
    page = await firstPage.where(keyColumns, '>', last).limit(ROWS_PER_PAGE).execute();
  }
}

/**
 * Replaces all the rows of `target` with those of `source`. Both are transactions on the same schema, and one of them
 * is SQLite. Values are kept alike on both databases, so they are copied as they are.
 */
export async function copyDatabase(source, target, onProgress) {
  const sqliteDb = isSqlite(source) ? source : target;
  for (const { name, columns } of await listTables(sqliteDb)) {
    await target.deleteFrom(name).execute();
    const total = await countRows(source, name);
    let done = 0;
    for await (const page of pagesOf(source, name, await keyOf(sqliteDb, name))) {
      const rows = page.map((row) => columns.map((column) => row[column]));
      await writeRows(target, name, columns, rows);
      await onProgress({ what: name, done: (done += page.length), total });
    }
    if ((await countRows(target, name)) !== total) throw new OperatorError(`Not every row of ${name} was copied.`);
  }
  if (!isSqlite(target)) await sql`analyze`.execute(target);
}

/** Runs `task(snapshot)` on the database as it is at one moment, while others go on writing. */
export const withSnapshot = (db, task) =>
  db.transaction().setAccessMode('read only').setIsolationLevel('repeatable read').execute(task);

export async function checkIntegrity(sqliteDb) {
  const [{ quick_check: outcome }] = (await sql`select * from pragma_quick_check limit 1`.execute(sqliteDb)).rows;
  if (outcome !== 'ok') throw new OperatorError(`The backup's database is damaged: ${outcome}`);
}
