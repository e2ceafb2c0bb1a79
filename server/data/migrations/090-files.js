import { addColumns, createFeedTable, createIndex } from '../schemaKit.js';

export async function up(db) {
  const picture = { authorId: 'id', storageKey: 'text', width: 'integer', height: 'integer', createdAt: 'time!' };
  await createFeedTable(db, 'plans', { name: 'text!', fileId: 'id', ...picture });
  await addColumns(db, 'gauges', { pin: 'json' });
  await createFeedTable(db, 'location_photos', { gaugeId: 'id!', ...picture });
  await createIndex(db, 'location_photos', ['gaugeId']);
}
