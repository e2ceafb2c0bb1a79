import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { Kysely, Migrator, sql } from 'kysely';
import { isCertificateError, isDiskFull, OperatorError } from '../errors.js';
import { importFolder } from '../importFolder.js';
import { sqliteDialect } from './sqlite.js';

export const sqliteFile = (dataDir) => path.join(dataDir, 'hairline.db');

export const hasDatabase = ({ databaseUrl, dataDir }) => Boolean(databaseUrl) || existsSync(sqliteFile(dataDir));

/** For commands that work on a server's data. Run with other settings, they would find a new, empty database. */
export function requireDatabase(config) {
  if (hasDatabase(config)) return;
  throw new OperatorError(`There is no database in ${config.dataDir}. Use the server's DATA_DIR or DATABASE_URL.`);
}

function adviceOn(error) {
  if (isDiskFull(error)) return 'The disk is full. Free some space, and try again.';
  if (error.code?.startsWith('SQLITE_IOERR')) return 'Check that the disk is not full.';
  if (['SQLITE_CORRUPT', 'SQLITE_NOTADB'].includes(error.code)) return 'Move hairline.db* aside, and restore a backup.';
  if (isCertificateError(error)) {
    return [
      "Its TLS certificate is not trusted. Save your provider's CA certificate on this machine, and end DATABASE_URL with",
      '?sslmode=verify-full&sslrootcert=/path/to/ca.crt',
      'With ?sslmode=no-verify instead, the connection is encrypted, but an impostor would not be noticed.',
    ].join('\n');
  }
  if (error.message.includes('bindings file')) {
    const folder = fileURLToPath(new URL('../..', import.meta.url));
    return `npm was not allowed to build SQLite. Run: cd "${folder}" && npm rebuild better-sqlite3`;
  }
}

async function connect({ databaseUrl, dataDir, writeLock }, log) {
  if (databaseUrl) {
    const { postgresDialect } = await import('./postgres.js');
    const onError = (error) => log.warn({ err: error }, 'a database connection broke');
    return new Kysely({ dialect: postgresDialect(databaseUrl, onError) });
  }
  await fs.mkdir(dataDir, { recursive: true, mode: 0o700 });
  return new Kysely({ dialect: sqliteDialect(sqliteFile(dataDir), writeLock) });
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
    await (schema === 'untouched' ? sql`select 1`.execute(db) : migrate(db, schema));
    return db;
  } catch (cause) {
    await db?.destroy();
    const where = config.databaseUrl ? 'at DATABASE_URL' : `in ${config.dataDir} (DATA_DIR)`;
    const [reason] = (cause.message || cause.code).split(/ Tried:|\n/);
    throw new OperatorError(`Cannot open the database ${where}: ${reason}\n${adviceOn(cause) ?? ''}`.trim(), { cause });
  }
}

export async function lastMigration(db) {
  const { name } = await db
    .selectFrom('kysely_migration')
    .select('name')
    .orderBy('name', 'desc')
    .executeTakeFirstOrThrow()
    .catch((cause) => {
      throw new OperatorError(`This is not a database of Hairline's: ${cause.message}`, { cause });
    });
  return name;
}

/** Opens a database for one task of a command. A connection that breaks fails the task, so it needs no log. */
export async function withDatabase(config, schema, task) {
  const db = await openDatabase(config, { warn() {} }, schema);
  return task(db).finally(() => db.destroy());
}
