import { createFeedTable, createIndex } from '../schemaKit.js';

export async function up(db) {
  await createFeedTable(db, 'sensors', {
    gaugeId: 'id!',
    serial: 'text!',
    serialKey: 'text!',
    keyHash: 'text',
    protocol: 'text!',
    offset: 'real!',
    scale: 'real!',
    valueField: 'text!',
    tempField: 'text',
    batteryField: 'text',
    measureIntervalMin: 'integer!',
    transmitIntervalMin: 'integer!',
    pendingConfig: 'json',
    offeredIntervalMin: 'integer',
    subscriptionEnd: 'text',
    subscriptionAlerted: 'integer!',
    renewal: 'json',
    renewedAt: 'time',
    installedAt: 'time!',
    moved: 'flag',
    formerPlaces: 'json!',
    expected: 'json!',
    refusals: 'json!',
    refusing: 'flag',
    offline: 'flag',
    batteryAlerted: 'integer!',
    checkAt: 'time',
    batteryPct: 'integer',
    signalDbm: 'integer',
    lastSeenAt: 'time',
    quietSince: 'time!',
    lastTakenAt: 'time',
    receivedCount: 'integer!',
    createdAt: 'time!',
  });
  await createIndex(db, 'sensors', ['keyHash'], { unique: true, sparse: true });
  await createIndex(db, 'sensors', ['serialKey']);
}
