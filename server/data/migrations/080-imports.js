import { createIndex, createTable } from '../schemaKit.js';

export async function up(db) {
  await createTable(db, 'imports', {
    id: 'id!',
    siteId: 'id!',
    gaugeId: 'id!',
    fileName: 'text!',
    options: 'json!',
    status: 'text!',
    total: 'integer!',
    processed: 'integer!',
    imported: 'integer!',
    skippedCount: 'integer!',
    createdAt: 'time!',
    updatedAt: 'time!',
  });
  await createIndex(db, 'imports', ['gaugeId']);
}
