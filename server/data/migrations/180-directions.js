import { addColumns } from '../schemaKit.js';

export async function up(db) {
  await addColumns(db, 'gauges', { directions: 'text' });
  await addColumns(db, 'plans', { page: 'integer' });
}
