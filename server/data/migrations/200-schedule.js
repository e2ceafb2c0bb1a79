import { addColumns, createIndex } from '../schemaKit.js';

export async function up(db) {
  await addColumns(db, 'sites', { status: 'text' });
  await db.updateTable('sites').set({ status: 'active' }).execute();
  await addColumns(db, 'users', { weeklyMailZone: 'text', weeklyMailAt: 'time' });
  await createIndex(db, 'users', ['weeklyMailAt'], { sparse: true });
}
