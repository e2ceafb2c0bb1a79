import { sql } from 'kysely';
import { addColumns, createIndex, createTable } from '../schemaKit.js';

/** An EUI that was typed with spaces, dashes or colons never matched its device. */
async function closeUpEuis(db) {
  for (const { id, serialKey } of await db.selectFrom('sensors').select(['id', 'serialKey']).execute()) {
    const eui = serialKey.replace(/[\s:-]/g, '');
    if (eui === serialKey || !/^[\dA-F]{16}$/.test(eui)) continue;
    await db.updateTable('sensors').set({ serialKey: eui }).where('id', '=', id).execute();
  }
}

async function makeSensorsChannels(db) {
  await addColumns(db, 'sensors', {
    deviceId: 'id',
    integrationId: 'id',
    humidityField: 'text',
    batteryVolts: 'real',
    batteryFullV: 'real',
    batteryEmptyV: 'real',
    batteryUnit: 'text',
    lastFigure: 'real',
    idle: 'flag',
    missedSince: 'time',
  });
  await db
    .updateTable('sensors')
    .set({ deviceId: sql.ref('id') })
    .execute();
  // These could be set on a direct sensor, but had no effect.
  await db
    .updateTable('sensors')
    .set({ valueField: 'value', tempField: null, batteryField: null })
    .where('protocol', '=', 'direct')
    .execute();
  await db.schema.dropIndex('sensors_keyHash').execute();
  await createIndex(db, 'sensors', ['keyHash'], { sparse: true });
  await createIndex(db, 'sensors', ['deviceId']);
  await createIndex(db, 'sensors', ['integrationId'], { sparse: true });
  await closeUpEuis(db);
}

export async function up(db) {
  await makeSensorsChannels(db);
  await addColumns(db, 'alerts', { endedAt: 'time' });

  await createTable(db, 'integrations', {
    id: 'id!',
    ownerId: 'id',
    organisationId: 'id',
    protocol: 'text!',
    name: 'text!',
    keyHash: 'text!',
    problem: 'json',
    createdAt: 'time!',
  });
  await createIndex(db, 'integrations', ['keyHash'], { unique: true });
  await createIndex(db, 'integrations', ['ownerId'], { sparse: true });
  await createIndex(db, 'integrations', ['organisationId'], { sparse: true });

  await createTable(db, 'heard_devices', {
    id: 'text!',
    sourceId: 'id!',
    serial: 'text!',
    name: 'text',
    fields: 'json!',
    signalDbm: 'real',
    problem: 'json',
    lastUplink: 'json',
    intervalMin: 'integer',
    uplinkCount: 'integer!',
    lastSeenAt: 'time!',
  });
  await createIndex(db, 'heard_devices', ['sourceId']);

  await createTable(db, 'kept_uplinks', {
    id: 'text!',
    heardId: 'text!',
    figures: 'json!',
    takenAt: 'time!',
    receivedAt: 'time!',
  });
  await createIndex(db, 'kept_uplinks', ['heardId', 'receivedAt']);
  await createIndex(db, 'kept_uplinks', ['receivedAt']);
}
