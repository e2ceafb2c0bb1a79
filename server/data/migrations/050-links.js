import { createFeedTable } from '../schemaKit.js';

export async function up(db) {
  await createFeedTable(db, 'links', { kind: 'text!', gaugeId: 'id', paused: 'flag', createdAt: 'time!' });
}
