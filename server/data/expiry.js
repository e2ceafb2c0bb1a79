/** Deletes the rows of a table whose time in `column` is before `time`. */
export const deleteOlderThan = (db, table, column, time) => db.deleteFrom(table).where(column, '<', time).execute();
