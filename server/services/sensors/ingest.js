import { indexById } from '../../../domain/collections.js';
import { gauges } from '../../data/gauges.js';
import { CONTACT_FIELDS, sensors, sensorsCalled, sitesOfSensorsCalled, storedReadingIds } from '../../data/sensors.js';
import { accountOf, sites } from '../../data/sites.js';
import { raiseAlerts } from '../alerts/raise.js';
import { recordReadings } from '../readings/record.js';
import { writeSites } from '../transaction.js';
import { admit } from './admit.js';
import { callersOf, matchCallers, refuseStranger } from './callers.js';
import { noteContact, noteRefusal } from './contact.js';
import { checkBattery, nextCheck } from './health.js';
import { readMeasurement } from './measurements.js';
import { sitesOf } from './places.js';

// All else that a message can change. While these stay as they are, the narrow write is enough.
const RARELY_CHANGED = ['pendingConfig', 'offeredIntervalMin', 'refusals', 'refusing', 'offline', 'batteryAlerted'];

/** The gauges that these sensors are or were on, and `gaugeFor(sensor, id)`, which gives one that it may write to. */
async function loadGauges(db, rows) {
  const ids = rows.flatMap(({ gaugeId, formerPlaces }) => [gaugeId, ...formerPlaces.map((place) => place.gaugeId)]);
  const gaugesById = indexById(await gauges.byIds(db, ids));
  const sitesById = indexById(await sites.byIds(db, rows.filter(({ moved }) => moved).flatMap(sitesOf)));
  const accountAt = ({ siteId }) => accountOf(sitesById.get(siteId) ?? {});
  function gaugeFor(sensor, id) {
    const gauge = gaugesById.get(id);
    return gauge?.deletedAt === null && accountAt(gauge) === accountAt(sensor) ? gauge : null;
  }
  return { gaugesById, gaugeFor };
}

function readDelivery(message, sensor, gaugeFor, now) {
  const body = message.bodyFor(sensor);
  const delivery = { sensor, body, readings: [], refused: [] };
  if (body.problem) delivery.refused.push({ index: 0, error: { code: 'invalid', message: body.problem } });
  if (body.note) noteRefusal(sensor, now, body.note);
  const gaugeOfSensor = (id) => gaugeFor(sensor, id);
  body.measurements?.forEach((measurement, index) => {
    const { reading, error } = readMeasurement(sensor, measurement, gaugeOfSensor, now);
    if (error) delivery.refused.push({ index, error });
    else delivery.readings.push(reading);
  });
  // A gauge's first reading sets its baseline, which must be the message's oldest.
  delivery.readings.sort((a, b) => a.takenAt - b.takenAt);
  return delivery;
}

function knownIds(db, deliveries) {
  const mayRepeat = ({ sensor: { lastTakenAt }, readings }) =>
    lastTakenAt === null ? [] : readings.filter(({ takenAt }) => takenAt <= lastTakenAt).map(({ id }) => id);
  return storedReadingIds(db, deliveries.flatMap(mayRepeat));
}

/** Adds a delivery's new readings to `changes`, and gives its counts. */
function keepNew({ sensor, readings, refused }, known, changes) {
  let stored = 0;
  for (const reading of readings) {
    if (known.has(reading.id)) continue;
    known.add(reading.id);
    changes.push({ before: null, after: reading });
    stored++;
    sensor.lastTakenAt = Math.max(sensor.lastTakenAt ?? -Infinity, reading.takenAt);
    if (reading.takenAt >= sensor.installedAt) sensor.receivedCount++;
  }
  return { stored, duplicates: readings.length - stored, refused };
}

async function saveSensors(transaction, rows, originals, heard) {
  const changed = new Set(
    rows.filter((row, index) => RARELY_CHANGED.some((name) => row[name] !== originals[index][name])),
  );
  for (const sensor of changed) sensor.checkAt = nextCheck(sensor);
  await transaction.save(sensors, [...changed]);
  const onlyHeard = [...heard].filter((sensor) => !changed.has(sensor));
  await transaction.update(sensors, onlyHeard, CONTACT_FIELDS);
}

async function ingestLocked(transaction, messages, rows) {
  const { db, now } = transaction;
  const originals = rows.map((sensor) => ({ ...sensor }));
  const { gaugesById, gaugeFor } = await loadGauges(db, rows);
  const candidatesFor = matchCallers(rows);

  const answers = [];
  const deliveries = [];
  for (const [index, message] of messages.entries()) {
    const { sensor, answer } = admit(message, candidatesFor(message), gaugesById, now);
    if (sensor) deliveries.push({ index, ...readDelivery(message, sensor, gaugeFor, now) });
    else answers[index] = answer;
  }

  const known = new Set(await knownIds(db, deliveries));
  const [changes, alerts] = [[], []];
  for (const delivery of deliveries) {
    const { index, sensor, body } = delivery;
    answers[index] = noteContact(sensor, body, keepNew(delivery, known, changes), now);
    const alert = checkBattery(sensor);
    if (alert) alerts.push({ gauge: gaugesById.get(sensor.gaugeId), ...alert });
  }

  await recordReadings(transaction, gaugesById, changes);
  await raiseAlerts(transaction, alerts);
  await saveSensors(transaction, rows, originals, new Set(deliveries.map(({ sensor }) => sensor)));
  return answers;
}

/**
 * Takes in any number of messages in one transaction, with a fixed number of queries. A message has its sender (see
 * callers.js), `serial`, and either `refusal` or `bodyFor(sensor)`. Gives each one's reply, or its Refusal.
 */
export async function ingest(app, messages) {
  const callers = callersOf(messages);
  const siteIds = new Set(await sitesOfSensorsCalled(app.db, callers));
  if (siteIds.size === 0) return messages.map(refuseStranger);

  const answers = await writeSites(app, [...siteIds], async (transaction) => {
    const rows = await sensorsCalled(transaction.db, callers);
    const allLocked = rows.every((sensor) => sitesOf(sensor).every((siteId) => siteIds.has(siteId)));
    return allLocked && ingestLocked(transaction, messages, rows);
  });
  // A sensor moved to another site between the look-up and the lock.
  return answers || ingest(app, messages);
}
