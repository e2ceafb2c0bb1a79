import Database from 'better-sqlite3';
import { CompiledQuery, SqliteDialect, SqliteDriver } from 'kysely';

const CACHED_STATEMENTS = 500;

/** As a query's only parameter, runs its statement once per row, which is SQLite's fastest way to write many. */
export class RowBatch {
  constructor(rows) {
    this.rows = rows;
  }
}

function wrapStatement(statement) {
  const { reader } = statement;
  const names = reader ? statement.raw().columns() : [];
  // Rows of one fixed shape are built twice as fast here as by the binding.
  const template = Object.fromEntries(names.map(({ name }) => [name, null]));
  const keys = names.map(({ name }) => name);
  const toObject = (values) => {
    const row = { ...template };
    for (let index = 0; index < keys.length; index++) row[keys[index]] = values[index];
    return row;
  };
  return {
    reader,
    all: (parameters) => statement.all(parameters).map(toObject),
    run(parameters) {
      if (!(parameters[0] instanceof RowBatch)) return statement.run(parameters);
      let changes = 0;
      for (const row of parameters[0].rows) changes += statement.run(row).changes;
      return { changes };
    },
  };
}

function open(file) {
  const database = new Database(file, { timeout: 10_000 });
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  // What an account deletion removes must not linger in free pages.
  database.pragma('secure_delete = ON');
  database.pragma('cache_size = -32000');
  // The same pages are written again and again, so fewer checkpoints copy far fewer pages. This log is about 40 MB.
  database.pragma('wal_autocheckpoint = 10000');
  database.pragma('journal_size_limit = 64000000');

  const statements = new Map();
  return {
    get inTransaction() {
      return database.inTransaction;
    },
    close: () => database.close(),
    prepare(text) {
      if (statements.has(text)) return statements.get(text);
      if (/^\s*(alter|create|drop)/i.test(text) || statements.size >= CACHED_STATEMENTS) statements.clear();
      statements.set(text, wrapStatement(database.prepare(text)));
      return statements.get(text);
    },
  };
}

class WriteFirstDriver extends SqliteDriver {
  #database;

  constructor(config) {
    super(config);
    this.#database = config.database;
  }

  // A transaction that reads before it writes fails at once if another process wrote in between; this one waits.
  async beginTransaction(connection, { accessMode }) {
    await connection.executeQuery(CompiledQuery.raw(accessMode === 'read only' ? 'begin' : 'begin immediate'));
  }

  // On a full disk SQLite has rolled back already, and a second try would hide the cause behind its own error.
  async rollbackTransaction(connection) {
    if (this.#database.inTransaction) await super.rollbackTransaction(connection);
  }
}

export function sqliteDialect(file) {
  const config = { database: open(file) };
  return Object.assign(new SqliteDialect(config), { createDriver: () => new WriteFirstDriver(config) });
}
