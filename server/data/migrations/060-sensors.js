import { createFeedTable } from '../schemaKit.js';

export async function up(db) {
  await createFeedTable(db, 'sensors', { gaugeId: 'id', serial: 'text!', createdAt: 'time!' });
}
