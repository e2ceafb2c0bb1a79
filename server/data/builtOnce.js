/** Stands for an argument while a query is built. `read(args)` gives its value when the query is run. */
class Placeholder {
  constructor(read) {
    this.read = read;
  }
}

/** `convert(value)`, put off until the query is run if the value is one of `builtOnce`'s arguments. */
export const converted = (value, convert) =>
  value instanceof Placeholder ? new Placeholder((args) => convert(value.read(args))) : convert(value);

/**
 * For the queries that every request or write makes: building one costs several times more than running it.
 *
 *   const usersCalled = builtOnce((db, name) => users.select(db).where('displayName', '=', name), users.decode);
 *   const rows = await usersCalled(db, 'Ada');
 *
 * `build` is called once for each kind of database, with placeholders. So it may only pass its arguments on as values,
 * and never look at them.
 */
export function builtOnce(build, decode) {
  const byDialect = new Map();
  const placeholders = Array.from({ length: build.length - 1 }, (_, index) => new Placeholder((args) => args[index]));
  return async (db, ...args) => {
    const dialect = db.getExecutor().adapter.constructor;
    if (!byDialect.has(dialect)) byDialect.set(dialect, build(db, ...placeholders).compile());
    const query = byDialect.get(dialect);
    const parameters = query.parameters.map((value) => (value instanceof Placeholder ? value.read(args) : value));
    const { rows } = await db.executeQuery({ sql: query.sql, query: query.query, queryId: query.queryId, parameters });
    return decode ? rows.map(decode) : rows;
  };
}
