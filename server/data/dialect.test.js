import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import { readConfig } from '../config.js';
import { createStorage } from '../testing/server.js';
import { openDatabase } from './connection.js';
import { manyRows, updateRows, writeRows } from './dialect.js';
import { createTable } from './schemaKit.js';

const COLUMNS = ['id', 'value', 'note'];

let storage, db;
before(async () => {
  storage = await createStorage();
  db = await openDatabase(readConfig(storage.env), console, 'untouched');
  await createTable(db, 'things', { id: 'integer!', value: 'real', note: 'text' });
});
after(() => db.destroy().then(storage.remove));

const inTransaction = (task) => db.transaction().execute(task);
const allThings = () => db.selectFrom('things').select(COLUMNS).orderBy('id');

test('any number of rows come back exactly as written, whichever values they share', () => {
  const value = fc.double({ noNaN: true, noDefaultInfinity: true }).map((number) => number + 0);
  const column = (values) => fc.array(fc.option(values), { minLength: 1, maxLength: 3 });
  const given = [fc.integer({ min: 0, max: 260 }), column(value), column(fc.constantFrom('', '[1]', 'é"\\\n', '@id'))];
  return fc.assert(
    fc.asyncProperty(...given, async (length, values, notes) => {
      const rows = Array.from({ length }, (_, id) => [id, values[id % values.length], notes[id % notes.length]]);
      await inTransaction(async (transaction) => {
        await transaction.deleteFrom('things').execute();
        await writeRows(transaction, 'things', COLUMNS, rows);
      });
      assert.deepEqual((await allThings().execute()).map(Object.values), rows);
      assert.deepEqual((await manyRows(db, allThings(), COLUMNS)).map(Object.values), rows);
    }),
  );
});

test('a write that fails undoes its transaction with its own error, also just before the commit', async () => {
  await db.deleteFrom('things').execute();
  const ids = Array.from({ length: 125 }, (_, id) => [id]);
  const write = (rows, andUpdate) =>
    inTransaction(async (transaction) => {
      await writeRows(transaction, 'things', ['id'], rows);
      if (andUpdate) await updateRows(transaction, 'things', ['note'], [['kept', 0]]);
    });
  for (const andUpdate of [true, false]) {
    await assert.rejects(write(ids.with(60, [0]), andUpdate), /unique constraint/i);
    assert.deepEqual(await allThings().execute(), []);
  }
  await write([[0]], true);
  assert.deepEqual(await allThings().execute(), [{ id: 0, value: null, note: 'kept' }]);
});
