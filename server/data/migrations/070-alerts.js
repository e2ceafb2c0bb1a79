import { createFeedTable, createIndex } from '../schemaKit.js';

export async function up(db) {
  await createFeedTable(db, 'thresholds', {
    gaugeId: 'id!',
    series: 'text!',
    op: 'text!',
    value: 'real!',
    recipients: 'json!',
    enabled: 'flag!',
    resetMargin: 'real!',
    createdAt: 'time!',
  });
  await createIndex(db, 'thresholds', ['gaugeId']);

  await createFeedTable(db, 'alerts', {
    gaugeId: 'id!',
    thresholdId: 'id',
    kind: 'text!',
    value: 'real',
    acknowledgedBy: 'id',
    withdrawnAt: 'time',
    createdAt: 'time!',
  });
}
