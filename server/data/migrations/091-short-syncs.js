import { addColumns, createIndex, createTable } from '../schemaKit.js';

export async function up(db) {
  await addColumns(db, 'readings', { derivedSeq: 'integer' });
  await createIndex(db, 'readings', ['siteId', 'derivedSeq'], { sparse: true });

  await createTable(db, 'cursor_bases', {
    id: 'text!',
    userId: 'id!',
    deviceId: 'text!',
    positions: 'json!',
    createdAt: 'time!',
  });
  await createIndex(db, 'cursor_bases', ['userId']);
}
