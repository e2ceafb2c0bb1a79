import { randomUUID } from 'node:crypto';
import pg from 'pg';

/** With this set, every test server gets a new database on that PostgreSQL. Without it, they use SQLite. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export async function administer(serverUrl, statement) {
  const client = new pg.Client({ connectionString: serverUrl });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function createPostgresDatabase(serverUrl = POSTGRES_URL) {
  const name = `hairline_${randomUUID().replaceAll('-', '')}`;
  await administer(serverUrl, `create database ${name} template template0 encoding 'UTF8'`);
  const url = Object.assign(new URL(serverUrl), { pathname: name }).href;
  return { url, drop: () => administer(serverUrl, `drop database ${name}`) };
}
