// Single values that describe the whole server, such as its epoch.

export async function readFact(db, id) {
  const row = await db.selectFrom('facts').select('value').where('id', '=', id).executeTakeFirst();
  return row?.value ?? null;
}

export function writeFact(db, id, value, { keepExisting = false } = {}) {
  return db
    .insertInto('facts')
    .values({ id, value })
    .onConflict((conflict) => (keepExisting ? conflict.doNothing() : conflict.column('id').doUpdateSet({ value })))
    .execute();
}
