import Database from 'better-sqlite3';
import { SqliteDialect } from 'kysely';
import { acquire, createWriteLock, release } from './writeLock.js';

const CACHED_STATEMENTS = 500;

/** As a query's only parameter, runs its statement once per row, which is SQLite's fastest way to write many. */
export class RowBatch {
  constructor(rows) {
    this.rows = rows;
  }
}

/** Gives the function that makes an object of a list of values. With one fixed shape, it is twice as fast as the binding. */
export function objectMaker(keys) {
  const template = Object.fromEntries(keys.map((key) => [key, null]));
  return (values) => {
    const row = { ...template };
    for (let index = 0; index < keys.length; index++) if (values[index] !== null) row[keys[index]] = values[index];
    return row;
  };
}

function rowReader(statement) {
  const toObject = objectMaker(statement.columns().map(({ name }) => name));
  statement.raw();
  return (parameters) => ({ rows: statement.all(parameters).map(toObject) });
}

const rowWriter = (statement) => (parameters) => {
  let changes = 0;
  for (const row of parameters[0] instanceof RowBatch ? parameters[0].rows : [parameters]) {
    changes += statement.run(...row).changes;
  }
  return { rows: [], numAffectedRows: BigInt(changes) };
};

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
  return database;
}

/** One thread's connection. A write waits for the write lock, and a read only for this thread's own open transaction. */
class SqliteDriver {
  #database;
  #writeLock;
  #statements = new Map();
  #transaction = null;

  constructor(database, writeLock) {
    this.#database = database;
    this.#writeLock = writeLock;
  }

  #prepare(text) {
    const statements = this.#statements;
    if (!statements.has(text)) {
      if (/^\s*(alter|create|drop)/i.test(text) || statements.size >= CACHED_STATEMENTS) statements.clear();
      const statement = this.#database.prepare(text);
      statements.set(text, {
        readonly: statement.readonly,
        run: (statement.reader ? rowReader : rowWriter)(statement),
      });
    }
    return statements.get(text);
  }

  async #execute(connection, { sql, parameters }) {
    while (this.#transaction && this.#transaction.connection !== connection) await this.#transaction.ended;
    const { readonly, run } = this.#prepare(sql);
    if (readonly || this.#transaction) return run(parameters);
    await acquire(this.#writeLock);
    try {
      return run(parameters);
    } finally {
      release(this.#writeLock);
    }
  }

  async init() {}

  async acquireConnection() {
    const connection = { executeQuery: (query) => this.#execute(connection, query) };
    return connection;
  }

  async beginTransaction(connection, { accessMode }) {
    await acquire(this.#writeLock);
    const transaction = (this.#transaction = { connection });
    transaction.ended = new Promise((end) => (transaction.end = end));
    // A transaction that reads before it writes fails at once if another process wrote in between; this one waits.
    this.#prepare(accessMode === 'read only' ? 'begin' : 'begin immediate').run([]);
  }

  async commitTransaction() {
    this.#prepare('commit').run([]);
  }

  // On a full disk SQLite has rolled back already, and a second try would hide the cause behind its own error.
  async rollbackTransaction() {
    if (this.#database.inTransaction) this.#prepare('rollback').run([]);
  }

  async releaseConnection(connection) {
    if (this.#transaction?.connection !== connection) return;
    this.#transaction.end();
    this.#transaction = null;
    release(this.#writeLock);
  }

  async destroy() {
    this.#database.close();
  }
}

export function sqliteDialect(file, writeLock = createWriteLock()) {
  const driver = new SqliteDriver(open(file), writeLock);
  return Object.assign(new SqliteDialect({}), { createDriver: () => driver });
}
