import { isAnyOf } from './dialect.js';
import { defineTable } from './table.js';

/**
 * What a device has lately sent, linked or not. `sourceId` is its integration or, if it has its own key, its `deviceId`.
 * `fields` holds the newest `{path, value, unit, takenAt}` of each field, and `lastUplink` is `{hash, takenAt}`.
 */
export const heardDevices = defineTable(
  'heard_devices',
  {
    id: 'plain',
    sourceId: 'plain',
    serial: 'plain',
    name: 'plain',
    fields: 'json',
    signalDbm: 'plain',
    problem: 'json',
    lastUplink: 'json',
    // Between its last two uplinks.
    intervalMin: 'plain',
    uplinkCount: 'plain',
    lastSeenAt: 'time',
  },
  { hidden: ['id', 'sourceId', 'lastUplink'] },
);

/** The `figures` of one uplink, or of one measurement that a direct sensor's gauge could not take. */
export const keptUplinks = defineTable('kept_uplinks', {
  id: 'plain',
  heardId: 'plain',
  figures: 'json',
  takenAt: 'time',
  receivedAt: 'time',
});

/** Source id → `{deviceCount}`, for those that have heard any. */
export async function devicesHeardBy(db, sourceIds) {
  if (sourceIds.length === 0) return new Map();
  const rows = await db
    .selectFrom('heard_devices')
    .select(({ fn }) => ['sourceId', fn.countAll().as('deviceCount')])
    .where(isAnyOf(db, 'sourceId', sourceIds))
    .groupBy('sourceId')
    .execute();
  return new Map(rows.map(({ sourceId, ...summary }) => [sourceId, summary]));
}

/** In the order in which they were measured. */
export async function keptUplinkIds(db, heardId, receivedFrom) {
  const query = db.selectFrom('kept_uplinks').select('id').where('heardId', '=', heardId);
  return (await query.where('receivedAt', '>=', receivedFrom).orderBy('takenAt').execute()).map(({ id }) => id);
}
