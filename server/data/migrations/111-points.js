import { addColumns, createFeedTable, createIndex } from '../schemaKit.js';

export async function up(db) {
  await createFeedTable(db, 'points', { label: 'text!', layout: 'text!', directionNames: 'json', createdAt: 'time!' });
  await addColumns(db, 'gauges', { pointId: 'id', axis: 'text' });
  await createIndex(db, 'gauges', ['pointId'], { sparse: true });
}
