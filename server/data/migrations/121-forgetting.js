import { addColumns, createTable } from '../schemaKit.js';

export async function up(db) {
  await createTable(db, 'deleted_accounts', { id: 'text!' }, { clustered: true });
  await addColumns(db, 'site_events', { count: 'integer', role: 'text' });
  // Nobody was asked about the guests' comments that are already stored, so they start as not shared.
  await addColumns(db, 'readings', { commentShared: 'flag' });
}
