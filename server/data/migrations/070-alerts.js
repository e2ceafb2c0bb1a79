import { createFeedTable, createIndex, createTable } from '../schemaKit.js';

export async function up(db) {
  await createFeedTable(db, 'thresholds', {
    gaugeId: 'id!',
    series: 'text!',
    op: 'text!',
    value: 'real!',
    recipients: 'json!',
    enabled: 'flag!',
    resetMargin: 'real!',
    optedOut: 'json',
    openSince: 'json',
    createdAt: 'time!',
  });
  await createIndex(db, 'thresholds', ['gaugeId']);

  await createFeedTable(db, 'alerts', {
    gaugeId: 'id!',
    thresholdId: 'id',
    kind: 'text!',
    value: 'real',
    message: 'text!',
    rule: 'json',
    readingId: 'id',
    takenAt: 'time',
    run: 'json',
    acknowledgedBy: 'id',
    withdrawnAt: 'time',
    createdAt: 'time!',
  });
  await createIndex(db, 'alerts', ['thresholdId'], { sparse: true });

  await createTable(db, 'alert_recipients', { id: 'text!', siteId: 'id!', email: 'text!', optedOutAt: 'time' });
  await createIndex(db, 'alert_recipients', ['siteId', 'email'], { unique: true });
}
