import { addColumns, createIndex, createTable } from '../schemaKit.js';

export async function up(db) {
  await addColumns(db, 'imports', { uploadId: 'id', corrected: 'integer' });
  await db
    .updateTable('imports')
    .set(({ ref }) => ({ uploadId: ref('id'), corrected: 0 }))
    .execute();
  await createIndex(db, 'imports', ['siteId', 'uploadId']);

  await createTable(db, 'import_mappings', { id: 'id!', siteId: 'id!', mapping: 'json!', createdAt: 'time!' });
  await createIndex(db, 'import_mappings', ['siteId']);

  await createTable(
    db,
    'import_corrections',
    { gaugeId: 'id!', importId: 'id!', id: 'id!', siteId: 'id!', value: 'real!', asRead: 'real' },
    { key: ['gaugeId', 'importId', 'id'] },
  );
}
