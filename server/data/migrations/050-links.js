import { sql } from 'kysely';
import { createFeedTable, createIndex, createTable } from '../schemaKit.js';

/** An index of the few readings that have `column`, which costs a sensor's measurements nothing. */
const indexReadingsWith = (db, column, columns) =>
  db.schema
    .createIndex(`readings_with_${column}`)
    .on('readings')
    .columns(columns)
    .where(sql.ref(column), 'is not', null)
    .execute();

export async function up(db) {
  await createFeedTable(db, 'links', {
    kind: 'text!',
    gaugeId: 'id',
    token: 'text!',
    note: 'text',
    expiresAt: 'time',
    revokedAt: 'time',
    paused: 'flag',
    recentUses: 'json',
    createdAt: 'time!',
  });
  await createIndex(db, 'links', ['token'], { unique: true });

  await createTable(db, 'invites', {
    id: 'id!',
    siteId: 'id!',
    tokenHash: 'text!',
    email: 'text',
    createdBy: 'id',
    createdAt: 'time!',
    expiresAt: 'time!',
  });
  await createIndex(db, 'invites', ['tokenHash'], { unique: true });
  await createIndex(db, 'invites', ['siteId']);

  await createTable(db, 'site_events', {
    id: 'id!',
    siteId: 'id!',
    gaugeId: 'id',
    action: 'text!',
    userId: 'id',
    doneBy: 'id',
    at: 'time!',
  });
  await createIndex(db, 'site_events', ['siteId', 'at']);

  await createIndex(db, 'replies', ['siteId', 'createdAt']);
  await indexReadingsWith(db, 'siteId', ['siteId', 'createdAt']);
  await indexReadingsWith(db, 'deletedAt', ['siteId', 'deletedAt']);
  await indexReadingsWith(db, 'comment', ['gaugeId', 'takenAt']);
}
