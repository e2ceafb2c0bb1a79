import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { isSqlite } from './dialect.js';

/** Throws unless the database can commit a write. Leaves it as it was. */
export function tryWriting(db) {
  return db.transaction().execute(async (transaction) => {
    if (await isNew(transaction)) return sql`create table trial (id text); drop table trial`.execute(transaction);
    const id = randomUUID();
    await transaction.insertInto('throttles').values({ id, used: 0, resetAt: 0 }).execute();
    await transaction.deleteFrom('throttles').where('id', '=', id).execute();
  });
}

/** A PostgreSQL database has no tables until the first start. */
const isNew = async (db) => !isSqlite(db) && !(await sql`select to_regclass('throttles') as id`.execute(db)).rows[0].id;
