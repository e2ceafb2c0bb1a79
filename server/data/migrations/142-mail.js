import { randomBytes } from 'node:crypto';
import { createIndex, createTable } from '../schemaKit.js';

/** An address gets its row when it is put on a rule. Until now it got one with its first mail. */
async function listRecipientsOfRules(db) {
  const rules = await db.selectFrom('thresholds').select(['siteId', 'recipients']).distinct().execute();
  for (const { siteId, recipients } of rules) {
    for (const email of JSON.parse(recipients)) {
      await db
        .insertInto('alert_recipients')
        .values({ id: randomBytes(24).toString('hex'), siteId, email })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
  }
}

export async function up(db) {
  await createTable(db, 'held_alerts', {
    id: 'text!',
    siteId: 'id!',
    digestId: 'text!',
    alertId: 'id!',
    recipientId: 'text!',
    reminder: 'flag',
  });
  await createIndex(db, 'held_alerts', ['digestId']);
  await createIndex(db, 'held_alerts', ['siteId']);

  await createTable(db, 'undeliverable', { id: 'text!', refusedAt: 'time!' });
  await createIndex(db, 'alert_recipients', ['email']);
  await listRecipientsOfRules(db);
}
