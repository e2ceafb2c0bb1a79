import { sql } from 'kysely';
import { serialKeyOf } from '../../domain/sensors.js';
import { builtOnce } from './builtOnce.js';
import { writeFact } from './facts.js';
import { isAnyOf } from './dialect.js';
import { defineFeedTable } from './table.js';

// A row is one channel: one field of a device, feeding one gauge. The channels of a device share a `deviceId`. They may
// be on different sites, each with its own feed, so every one carries a copy of what belongs to the device.

const DEVICE_COLUMNS = {
  deviceId: 'plain',
  serial: 'plain',
  serialKey: 'plain',
  protocol: 'plain',
  integrationId: 'plain',
  keyHash: 'plain',
  lastSeenAt: 'time',
  signalDbm: 'plain',
  batteryField: 'plain',
  batteryPct: 'plain',
  batteryVolts: 'plain',
  batteryFullV: 'plain',
  batteryEmptyV: 'plain',
  // What the figures of a battery field with no unit have shown it to be in.
  batteryUnit: 'plain',
  measureIntervalMin: 'plain',
  transmitIntervalMin: 'plain',
  pendingConfig: 'json',
  // The longest transmission interval that the sensor has been sent and may be using without having said so.
  offeredIntervalMin: 'plain',
  // Set exactly when the sensor network vouched for the serial.
  subscriptionEnd: 'plain',
  // A renewal whose outcome is not known: `{key, startedAt}`.
  renewal: 'json',
  renewedAt: 'time',
  // The stages of domain/sensors.js that have had their alert.
  subscriptionAlerted: 'plain',
  batteryAlerted: 'plain',
};

const CHANNEL_COLUMNS = {
  gaugeId: 'plain',
  valueField: 'plain',
  tempField: 'plain',
  humidityField: 'plain',
  offset: 'plain',
  scale: 'plain',
  installedAt: 'time',
  moved: 'flag',
  // Oldest first, each `{siteId, gaugeId, removedAt, until}`, where `until` is the next installation.
  formerPlaces: 'json',
  expected: 'json',
  receivedCount: 'plain',
  // No stored measurement is newer, so a newer one cannot be a repeat. `lastFigure` is that one, before calibration.
  lastTakenAt: 'time',
  lastFigure: 'plain',
  // When the present silence began, moved ahead by any time that the server was down.
  quietSince: 'time',
  refusals: 'json',
  refusing: 'flag',
  offline: 'flag',
  // It has had an alert for making contact without measuring.
  idle: 'flag',
  // Uplinks kept since then may hold measurements that the gauge lacks.
  missedSince: 'time',
  // No health alert can be due before this.
  checkAt: 'time',
  createdAt: 'time',
};

export const sensors = defineFeedTable(
  'sensor',
  'sensors',
  { ...DEVICE_COLUMNS, ...CHANNEL_COLUMNS },
  {
    hidden: [
      ...['serialKey', 'keyHash', 'batteryUnit', 'renewal', 'subscriptionAlerted', 'batteryAlerted'],
      ...['formerPlaces', 'quietSince', 'checkAt'],
    ],
  },
);

/** What every message changes. */
export const CONTACT_FIELDS = [
  ...['batteryPct', 'batteryVolts', 'signalDbm', 'lastSeenAt'],
  ...['quietSince', 'lastTakenAt', 'lastFigure', 'receivedCount'],
];

export const deviceFieldsOf = (sensor) =>
  Object.fromEntries(Object.keys(DEVICE_COLUMNS).map((name) => [name, sensor[name]]));

/** The linked channels of these devices, in the order in which they were linked. */
export function channelsOf(db, deviceIds) {
  const query = sensors.select(db).where(isAnyOf(db, 'deviceId', deviceIds));
  return sensors.all(query.where('deletedAt', 'is', null).orderBy('createdAt'));
}

const calledBy = (db, query, keyHashes, serialKeys) =>
  query
    .where((is) => is.or([isAnyOf(db, 'keyHash', keyHashes), isAnyOf(db, 'serialKey', serialKeys)]))
    .where('deletedAt', 'is', null);

const wholeRowsCalled = builtOnce(
  (db, keys, serials) => calledBy(db, sensors.select(db), keys, serials),
  sensors.decode,
);
const placesCalled = builtOnce((db, keys, serials) =>
  calledBy(db, db.selectFrom('sensors').select(['siteId', 'formerPlaces']), keys, serials),
);

/** The linked sensors that have one of these keys or serials. */
export const sensorsCalled = (db, { keyHashes, serialKeys }) => wholeRowsCalled(db, keyHashes, serialKeys);

/** The sites on which those sensors are, or have been. */
export async function sitesOfSensorsCalled(db, { keyHashes, serialKeys }) {
  const rows = await placesCalled(db, keyHashes, serialKeys);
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
  db.selectFrom('sensors').select(['deviceId', 'siteId']).where('checkAt', '<=', now).limit(limit).execute();

/** The sensors whose subscription ends before `day`, or has a renewal whose outcome is not known. */
export function sensorsWithSubscriptionInDoubt(db, day) {
  const inDoubt = (is) => is.or([is('subscriptionEnd', '<', day), is('renewal', 'is not', null)]);
  return sensors.all(sensors.select(db).where(inDoubt).where('deletedAt', 'is', null));
}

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

/** A gauge's measurements that were taken at these times, rejected and deleted ones too. */
export const measurementsAt = (db, gaugeId, times) =>
  db
    .selectFrom('readings')
    .select(['id', 'takenAt', 'source'])
    .where('gaugeId', '=', gaugeId)
    .where(isAnyOf(db, 'takenAt', times))
    .execute();

/** How many measurements with this approval a gauge has, taken `from` a time and, if given, before `until`. */
export async function countMeasurements(db, { gaugeId, approval }, { from, until = Number.MAX_SAFE_INTEGER }) {
  const { count } = await db
    .selectFrom('readings')
    .select(({ fn }) => fn.countAll().as('count'))
    .where((is) => is.and({ gaugeId, approval, source: 'sensor', deletedAt: null }))
    .where('takenAt', '>=', from)
    .where('takenAt', '<', until)
    .executeTakeFirstOrThrow();
  return count;
}
