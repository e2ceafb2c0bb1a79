import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { sql } from 'kysely';
import { readConfig } from '../config.js';
import { POSTGRES_URL } from '../testing/databases.js';
import { createStorage } from '../testing/server.js';
import { openDatabase } from './connection.js';
import { readings, readingsAround } from './readings.js';

const noPostgres = !POSTGRES_URL && 'Set TEST_DATABASE_URL';

let storage, db;
before(async () => {
  storage = await createStorage();
  db = await openDatabase(readConfig(storage.env), console);
});
after(() => db.destroy().then(storage.remove));

const readingAt = (gaugeId, takenAt, fields) =>
  readings.build({
    id: randomUUID(),
    gaugeId,
    takenAt,
    value: 0.1 + 0.2,
    source: 'sensor',
    approval: 'approved',
    ...fields,
  });

test('the readings around a time are the nearest that count, and the last of several taken at once', async () => {
  const gaugeId = randomUUID();
  const rows = [10, 10, 50, 50, 60].map((time) => readingAt(gaugeId, time));
  const passedOver = [readingAt(gaugeId, 20, { approval: 'pending' }), readingAt(gaugeId, 40, { deletedAt: 1 })];
  await readings.insert(db, [...rows, ...passedOver, readingAt(randomUUID(), 30)]);
  const lastAt = (time) => {
    const [id] = rows
      .flatMap(({ id, takenAt }) => (takenAt === time ? id : []))
      .sort()
      .reverse();
    return { id, gaugeId, takenAt: time, value: 0.1 + 0.2, asRead: null };
  };
  const around = async (...times) =>
    (
      await readingsAround(
        db,
        times.map((at) => ({ gaugeId, at })),
      )
    ).get(gaugeId);
  assert.deepEqual(await around(10, 30), [lastAt(10), lastAt(50)]);
  assert.deepEqual(await around(5, 70), [lastAt(10), lastAt(60)]);
});

test('a plan made while the table was empty still reads only a few rows', { skip: noPostgres }, () =>
  db.transaction().execute(async (transaction) => {
    const targets = [{ gaugeId: randomUUID(), at: 1000 }];
    await readingsAround(transaction, targets);
    await readings.insert(
      transaction,
      Array.from({ length: 2000 }, (_, time) => readingAt(targets[0].gaugeId, time)),
    );
    await readingsAround(transaction, targets);
    const counted = sql`select idx_tup_fetch + seq_tup_read as read from pg_stat_xact_user_tables where relname = 'readings'`;
    const [{ read }] = (await counted.execute(transaction)).rows;
    assert.ok(read > 0 && read < 50, `${read} rows`);
  }),
);
