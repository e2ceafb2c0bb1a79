import { createFeedTable, createIndex, createTable } from '../schemaKit.js';

export async function up(db) {
  await createTable(db, 'feed_heads', { id: 'id!', head: 'integer!' }, { clustered: true });
  await createTable(db, 'applied_changes', { id: 'id!' }, { clustered: true });

  await createFeedTable(db, 'sites', {
    ownerId: 'id',
    name: 'text!',
    address: 'text',
    lat: 'real!',
    lng: 'real!',
    createdAt: 'time!',
  });

  await createFeedTable(db, 'members', { userId: 'id', role: 'text!', paused: 'flag', createdAt: 'time!' });
  await createIndex(db, 'members', ['userId', 'siteId'], { unique: true });

  await createFeedTable(db, 'zones', { name: 'text!', createdAt: 'time!' });

  await createFeedTable(db, 'gauges', {
    zoneId: 'id',
    type: 'text!',
    kind: 'text!',
    model: 'text!',
    label: 'text!',
    unit: 'text!',
    baseLengthMm: 'real',
    alphaPerC: 'real!',
    refTempC: 'real!',
    indoor: 'flag',
    lat: 'real',
    lng: 'real',
    status: 'text!',
    sensorId: 'id',
    baseline: 'json',
    baselineReadingId: 'id',
    replacements: 'json!',
    latest: 'json',
    firstTakenAt: 'time',
    rate: 'json',
    readingCount: 'integer!',
    pendingCount: 'integer!',
    denseCount: 'integer!',
    stale: 'json',
    verdict: 'text',
    createdAt: 'time!',
  });
  await createIndex(db, 'gauges', ['zoneId'], { sparse: true });
}
