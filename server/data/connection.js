import fs from 'node:fs/promises';
import path from 'node:path';
import { Kysely, Migrator } from 'kysely';
import { importFolder } from '../importFolder.js';
import { postgresDialect } from './postgres.js';
import { sqliteDialect } from './sqlite.js';

export const sqliteFile = (dataDir) => path.join(dataDir, 'hairline.db');

/** Opens PostgreSQL if it is set, else SQLite, as it is. */
export async function connect({ databaseUrl, dataDir }, log) {
  if (databaseUrl) {
    const onError = (error) => log.warn({ err: error }, 'a database connection broke');
    return new Kysely({ dialect: postgresDialect(databaseUrl, onError) });
  }
  await fs.mkdir(dataDir, { recursive: true, mode: 0o700 });
  return new Kysely({ dialect: sqliteDialect(sqliteFile(dataDir)) });
}

/** Brings the schema up to date, or up to the migration named. */
export async function migrate(db, upTo) {
  const provider = { getMigrations: () => importFolder(new URL('./migrations/', import.meta.url)) };
  const migrator = new Migrator({ db, provider });
  const { error } = await (upTo ? migrator.migrateTo(upTo) : migrator.migrateToLatest());
  if (error) throw error;
}
