import fs from 'node:fs/promises';
import path from 'node:path';
import { Kysely, Migrator } from 'kysely';
import { OperatorError } from '../errors.js';
import { importFolder } from '../importFolder.js';
import { postgresDialect } from './postgres.js';
import { sqliteDialect } from './sqlite.js';

export const sqliteFile = (dataDir) => path.join(dataDir, 'hairline.db');

async function connect({ databaseUrl, dataDir }, log) {
  if (databaseUrl) {
    const onError = (error) => log.warn({ err: error }, 'a database connection broke');
    return new Kysely({ dialect: postgresDialect(databaseUrl, onError) });
  }
  await fs.mkdir(dataDir, { recursive: true, mode: 0o700 });
  return new Kysely({ dialect: sqliteDialect(sqliteFile(dataDir)) });
}

async function migrate(db, upTo) {
  const provider = { getMigrations: () => importFolder(new URL('./migrations/', import.meta.url)) };
  const migrator = new Migrator({ db, provider });
  const { error } = await (upTo === 'latest' ? migrator.migrateToLatest() : migrator.migrateTo(upTo));
  if (error) throw error;
}

/**
 * Opens PostgreSQL if it is set, else SQLite. `schema` is `latest`, the name of the migration to stop at, or
 * `untouched`.
 */
export async function openDatabase(config, log, schema = 'latest') {
  let db;
  try {
    db = await connect(config, log);
    await (schema === 'untouched' ? lastMigration(db) : migrate(db, schema));
    return db;
  } catch (cause) {
    await db?.destroy();
    const place = config.databaseUrl ? 'at DATABASE_URL' : `in ${config.dataDir} (DATA_DIR)`;
    throw new OperatorError(`Cannot open the database ${place}: ${cause.message || cause.code}`, { cause });
  }
}

export async function lastMigration(db) {
  const { name } = await db
    .selectFrom('kysely_migration')
    .select('name')
    .orderBy('name', 'desc')
    .executeTakeFirstOrThrow();
  return name;
}

/** Opens a database for one task of a command. A connection that breaks fails the task, so it needs no log. */
export async function withDatabase(config, schema, task) {
  const db = await openDatabase(config, { warn() {} }, schema);
  return task(db).finally(() => db.destroy());
}
