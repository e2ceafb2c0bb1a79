import { createFeedTable, createIndex, createTable } from '../schemaKit.js';

export async function up(db) {
  await createFeedTable(
    db,
    'readings',
    {
      gaugeId: 'id!',
      takenAt: 'time!',
      value: 'real!',
      tempC: 'real',
      tempOrigin: 'text',
      humidityPct: 'real',
      humidityOrigin: 'text',
      source: 'text!',
      approval: 'text!',
      confidence: 'real',
      comment: 'text',
      authorId: 'id',
      guestName: 'text',
      edited: 'flag',
      changeId: 'text',
      createdAt: 'time',
    },
    { key: ['gaugeId', 'takenAt', 'id'], clustered: true },
  );
  await createIndex(db, 'readings', ['id'], { unique: true });

  await createTable(db, 'reading_edits', {
    id: 'id!',
    siteId: 'id!',
    gaugeId: 'id!',
    readingId: 'id!',
    userId: 'id',
    action: 'text!',
    changes: 'json!',
    at: 'time!',
    receivedAt: 'time!',
  });
  await createIndex(db, 'reading_edits', ['readingId']);
  await createIndex(db, 'reading_edits', ['siteId', 'receivedAt']);

  const onReading = { gaugeId: 'id!', readingId: 'id!', authorId: 'id', createdAt: 'time!' };
  await createFeedTable(db, 'replies', { ...onReading, text: 'text!' });
  await createIndex(db, 'replies', ['readingId']);
  await createFeedTable(db, 'photos', {
    ...onReading,
    storageKey: 'text',
    takenAt: 'time!',
    width: 'integer',
    height: 'integer',
  });
  await createIndex(db, 'photos', ['readingId']);
  await createIndex(db, 'photos', ['gaugeId', 'takenAt']);

  const totals = ['value', 'compensated', 'tempC', 'humidityPct'].flatMap((series) =>
    ['Count', 'Min', 'Max', 'Sum'].map((part) => [series + part, 'real']),
  );
  await createTable(
    db,
    'rollups',
    { gaugeId: 'id!', width: 'integer!', start: 'time!', timeSum: 'real!', ...Object.fromEntries(totals) },
    { key: ['gaugeId', 'width', 'start'], clustered: true },
  );

  await createTable(db, 'weather', { id: 'text!', tempC: 'real', humidityPct: 'real', fetchedAt: 'time!' });
}
