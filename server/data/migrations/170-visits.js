import { addColumns, createFeedTable } from '../schemaKit.js';

export async function up(db) {
  await createFeedTable(db, 'visits', {
    authorId: 'id',
    startedAt: 'time!',
    endedAt: 'time',
    note: 'text',
    skipped: 'json!',
    createdAt: 'time!',
  });
  await addColumns(db, 'readings', { visitId: 'id' });
  await addColumns(db, 'gauges', { order: 'real' });
}
