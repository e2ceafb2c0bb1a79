import { addColumns, createFeedTable, createIndex } from '../schemaKit.js';

export async function up(db) {
  await createFeedTable(db, 'reports', {
    number: 'integer!',
    status: 'text!',
    from: 'time',
    to: 'time!',
    visitId: 'id',
    commentary: 'text',
    paper: 'text!',
    withPhotos: 'flag',
    withReadings: 'flag',
    onLink: 'flag',
    level: 'text',
    storageKey: 'text',
    bytes: 'integer',
    authorId: 'id',
    withdrawnBy: 'id',
    withdrawnAt: 'time',
    createdAt: 'time!',
  });
  await createIndex(db, 'reports', ['siteId', 'number'], { unique: true });
  await addColumns(db, 'gauges', { verdictChoice: 'json' });
}
