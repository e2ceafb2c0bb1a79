import { addColumns, createIndex } from '../schemaKit.js';

export async function up(db) {
  await addColumns(db, 'jobs', { account: 'text' });
  await db.updateTable('jobs').set({ account: 'server' }).execute();
  await createIndex(db, 'jobs', ['kind', 'account', 'dueAt']);
}
