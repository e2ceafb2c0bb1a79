import { PostgresDialect } from 'kysely';
import pg from 'pg';

// Times and counts are 64-bit columns, and all fit in a JavaScript number.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

export function postgresDialect(connectionString, onError) {
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 30_000, options: '-c jit=off' });
  pool.on('error', onError);
  // A connection that breaks while lent out fails its query, and would also throw from its event emitter.
  pool.on('connect', (client) => client.on('error', onError));
  return new PostgresDialect({ pool });
}
