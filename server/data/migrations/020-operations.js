import { createIndex, createTable } from '../schemaKit.js';

export async function up(db) {
  await createTable(db, 'facts', { id: 'text!', value: 'text!' });
  await createTable(db, 'throttles', { id: 'text!', used: 'integer!', resetAt: 'time!' });
  await createTable(db, 'jobs', {
    id: 'text!',
    kind: 'text!',
    payload: 'json!',
    version: 'text!',
    dueAt: 'time!',
    failures: 'integer!',
    heldUntil: 'time',
  });
  await createIndex(db, 'jobs', ['kind', 'dueAt']);
}
