import { builtOnce } from './builtOnce.js';

// Single values that describe the whole server, such as its epoch.

const factCalled = builtOnce((db, id) => db.selectFrom('facts').select('value').where('id', '=', id));

export const readFact = async (db, id) => (await factCalled(db, id))[0]?.value ?? null;

export function writeFact(db, id, value, { keepExisting = false } = {}) {
  return db
    .insertInto('facts')
    .values({ id, value })
    .onConflict((conflict) => (keepExisting ? conflict.doNothing() : conflict.column('id').doUpdateSet({ value })))
    .execute();
}
