import { distinct } from '../../../domain/collections.js';
import { integrations, lockIntegrations } from '../../data/integrations.js';
import { CONTACT_FIELDS, sensors, sensorsCalled, sitesOfSensorsCalled, storedReadingIds } from '../../data/sensors.js';
import { recordReadings } from '../readings/record.js';
import { transact } from '../transaction.js';
import { admit, answerUnlinked, refuseStranger } from './admit.js';
import { adoptSensors, callersOf, integrationOf, integrationsCalled, matchCallers } from './callers.js';
import { noteContact } from './contact.js';
import { keepNew, possibleRepeats, readDelivery, worthKeeping } from './deliveries.js';
import { checkOnContact, nextCheck, reportHealth } from './health.js';
import { HeardDevices } from './heard.js';
import { loadGauges, sitesOf } from './places.js';

// All else that a message can change. While these stay as they are, the narrow write is enough.
const RARELY_CHANGED = [
  ...['pendingConfig', 'offeredIntervalMin', 'refusals', 'refusing', 'offline', 'idle', 'missedSince'],
  ...['batteryAlerted', 'batteryUnit', 'batteryFullV', 'integrationId'],
];

/** Gives each message as `{message, answer}` if it is turned away, or else as `{message, channels, device}`. */
function admitAll(messages, { rows, called, gaugesById, now }) {
  const candidatesFor = matchCallers(rows);
  return messages.map((message) => {
    const integration = integrationOf(message, called);
    const candidates = candidatesFor(message, integration);
    const { channels, answer } = admit(message, { candidates, integration, gaugesById, now });
    if (answer) return { message, answer };
    return { message, channels, device: channels[0] ?? { integrationId: integration.id, serial: message.serial } };
  });
}

/** Dates and keeps the uplinks among these entries, and answers those that no gauge waits for. */
async function hearUplinks(heard, entries) {
  const uplinks = entries.filter(({ message, answer }) => message.uplink && !answer);
  await heard.open(uplinks.map(({ device }) => device));
  for (const entry of uplinks) {
    const { message, device, channels } = entry;
    if (heard.has(device)) entry.message = { uplink: heard.hear(device, message.uplink, message.arrivedAt) };
    if (channels.length === 0) entry.answer = answerUnlinked(heard.has(device));
  }
}

async function keepRefused(heard, entries, now) {
  const refusing = entries.filter(({ message, answer }) => message.body && answer.refused.length > 0);
  await heard.open(refusing.map(({ device }) => device));
  for (const { message, device, answer } of refusing) {
    for (const measurement of worthKeeping(message.body, answer.refused, now)) heard.keep(device, measurement);
  }
}

/** Adds a message's new readings to `changes`, notes it on its channels, and gives the reply. */
function deliver({ message, deliveries }, known, changes, now) {
  const reply = { stored: 0, duplicates: 0, refused: [], config: undefined };
  for (const delivery of deliveries) {
    const stored = keepNew(delivery, known, changes);
    const field = deliveries.length > 1 ? delivery.sensor.valueField : undefined;
    reply.stored += stored;
    reply.duplicates += delivery.taken.length - stored;
    for (const refusal of delivery.refused) reply.refused.push({ ...refusal, field });
    reply.config = noteContact(delivery, message, now);
  }
  return reply;
}

async function saveSensors(transaction, rows, originals, reached) {
  const changed = new Set(
    rows.filter((row, index) => RARELY_CHANGED.some((name) => row[name] !== originals[index][name])),
  );
  for (const sensor of changed) sensor.checkAt = nextCheck(sensor);
  await transaction.save(sensors, [...changed]);
  const onlyReached = [...reached].filter((sensor) => !changed.has(sensor));
  await transaction.update(sensors, onlyReached, CONTACT_FIELDS);
}

async function ingestLocked(transaction, messages, rows, called) {
  const { db, now } = transaction;
  const originals = rows.map((sensor) => ({ ...sensor }));
  const problems = called.map(({ problem }) => problem);
  await adoptSensors(db, messages, called, rows);
  const places = await loadGauges(db, rows);
  const { gaugesById } = places;
  const entries = admitAll(messages, { rows, called, gaugesById, now });
  const heard = new HeardDevices(transaction);
  await hearUplinks(heard, entries);

  const linked = entries.filter(({ answer }) => !answer);
  for (const entry of linked) {
    const { message, channels } = entry;
    entry.deliveries = channels.map((sensor) => readDelivery(message, sensor, { channels, places, now }));
  }
  const known = new Set(await storedReadingIds(db, possibleRepeats(linked.flatMap(({ deliveries }) => deliveries))));
  const [changes, alerts] = [[], []];
  for (const entry of linked) {
    entry.answer = deliver(entry, known, changes, now);
    alerts.push(...checkOnContact(entry.channels, gaugesById));
  }

  await recordReadings(transaction, gaugesById, changes);
  await reportHealth(transaction, alerts, { before: originals, after: rows });
  await saveSensors(transaction, rows, originals, new Set(linked.flatMap(({ channels }) => channels)));
  await keepRefused(heard, linked, now);
  await heard.save();
  const troubled = called.filter(({ problem }, index) => problem !== problems[index]);
  await integrations.update(db, troubled, ['problem']);
  return entries.map(({ answer }) => answer);
}

/**
 * Takes in any number of messages in one transaction, with a fixed number of queries. Gives each one's reply, or its
 * Refusal. A message is plain data: its sender (see callers.js), `serial`, `isWebhook`, and one of
 * - `body`, as a direct sensor sent it
 * - `uplink` (see webhooks.js), with `arrivedAt`
 * - `refusal`, as `{status, code, message, fields}`, if it could not be read.
 */
export async function ingest(app, messages) {
  const called = await integrationsCalled(app.db, messages);
  const callers = callersOf(messages, called);
  const siteIds = new Set(await sitesOfSensorsCalled(app.db, callers));
  if (siteIds.size === 0 && called.length === 0) return messages.map(refuseStranger);

  const answers = await transact(app, async (transaction) => {
    const locked = await lockIntegrations(transaction.db, distinct(called, 'id'));
    await transaction.lockSites([...siteIds]);
    const rows = (await sensorsCalled(transaction.db, callers)).sort((a, b) => a.createdAt - b.createdAt);
    const allLocked = rows.every((sensor) => sitesOf(sensor).every((siteId) => siteIds.has(siteId)));
    return allLocked && ingestLocked(transaction, messages, rows, locked);
  });
  // A sensor moved to another site between the look-up and the lock.
  return answers || ingest(app, messages);
}
