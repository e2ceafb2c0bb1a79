import { sql } from 'kysely';
import { writeFact } from './facts.js';
import { isAnyOf } from './dialect.js';
import { defineFeedTable } from './table.js';

// What every message changes.
const CONTACT_COLUMNS = {
  batteryPct: 'plain',
  signalDbm: 'plain',
  lastSeenAt: 'time',
  // When the present silence began, moved ahead by any time that the server was down.
  quietSince: 'time',
  // No stored measurement is newer, so a newer one cannot be a repeat.
  lastTakenAt: 'time',
  receivedCount: 'plain',
};

const SHOWN_COLUMNS = {
  gaugeId: 'plain',
  serial: 'plain',
  protocol: 'plain',
  offset: 'plain',
  scale: 'plain',
  valueField: 'plain',
  tempField: 'plain',
  batteryField: 'plain',
  measureIntervalMin: 'plain',
  transmitIntervalMin: 'plain',
  pendingConfig: 'json',
  // Set exactly when the sensor network vouched for the serial.
  subscriptionEnd: 'plain',
  installedAt: 'time',
  moved: 'flag',
  expected: 'json',
  refusals: 'json',
  refusing: 'flag',
  offline: 'flag',
  createdAt: 'time',
};

const HIDDEN_COLUMNS = {
  serialKey: 'plain',
  keyHash: 'plain',
  // The longest transmission interval that the sensor has been sent and may be using without having said so.
  offeredIntervalMin: 'plain',
  // The stages of domain/sensors.js that have had their alert.
  subscriptionAlerted: 'plain',
  batteryAlerted: 'plain',
  // A renewal whose outcome is not known: `{key, startedAt}`.
  renewal: 'json',
  renewedAt: 'time',
  // Oldest first, each `{siteId, gaugeId, removedAt, until}`, where `until` is the next installation.
  formerPlaces: 'json',
  // No health alert can be due before this.
  checkAt: 'time',
};

export const sensors = defineFeedTable(
  'sensor',
  'sensors',
  { ...SHOWN_COLUMNS, ...CONTACT_COLUMNS, ...HIDDEN_COLUMNS },
  { hidden: [...Object.keys(HIDDEN_COLUMNS), 'quietSince', 'lastTakenAt'] },
);

export const CONTACT_FIELDS = Object.keys(CONTACT_COLUMNS);

export const serialKeyOf = (serial) => serial.toUpperCase();

const calledBy = (db, query, { keyHashes, serialKeys }) =>
  query
    .where((is) => is.or([isAnyOf(db, 'keyHash', keyHashes), isAnyOf(db, 'serialKey', serialKeys)]))
    .where('deletedAt', 'is', null);

/** The linked sensors that have one of these keys or serials. */
export const sensorsCalled = (db, callers) => sensors.all(calledBy(db, sensors.select(db), callers));

/** The sites on which those sensors are, or have been. */
export async function sitesOfSensorsCalled(db, callers) {
  const rows = await calledBy(db, db.selectFrom('sensors').select(['siteId', 'formerPlaces']), callers).execute();
  return rows.flatMap(({ siteId, formerPlaces }) => [siteId, ...JSON.parse(formerPlaces).map((place) => place.siteId)]);
}

/** Every sensor with a serial, unlinked ones too, each with `gaugeDeletedAt` and what `accountOf` needs. */
export function sensorsWithSerial(db, serial) {
  const query = sensors
    .select(db)
    .innerJoin('sites', 'sites.id', 'sensors.siteId')
    .innerJoin('gauges', 'gauges.id', 'sensors.gaugeId')
    .select(['sites.ownerId', 'sites.organisationId', 'gauges.deletedAt as gaugeDeletedAt']);
  return sensors.all(query.where('serialKey', '=', serialKeyOf(serial)).orderBy('sensors.installedAt', 'desc'));
}

/** Makes transactions that link a sensor take turns, so that two cannot claim one serial. Call it before locking sites. */
export const lockSerials = (db) => writeFact(db, 'sensorSerials', 'lock');

export const sensorsToCheck = (db, now, limit) =>
  db.selectFrom('sensors').select(['id', 'siteId']).where('checkAt', '<=', now).limit(limit).execute();

/** Moves the start of every silence ahead by `duration`, but not past `now`. */
export function excuseSilence(db, duration, now) {
  const excused = sql`"quietSince" + ${duration}`;
  return db
    .updateTable('sensors')
    .set({ quietSince: sql`case when ${excused} < ${now} then ${excused} else ${now} end` })
    .where('deletedAt', 'is', null)
    .execute();
}

export async function storedReadingIds(db, ids) {
  if (ids.length === 0) return [];
  const query = db.selectFrom('readings').select('id');
  return (await query.where(isAnyOf(db, 'id', ids)).execute()).map(({ id }) => id);
}
