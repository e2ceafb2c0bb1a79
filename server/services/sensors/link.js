import { randomUUID } from 'node:crypto';
import { mayManage } from '../../../domain/roles.js';
import { DEFAULT_SETTINGS } from '../../../domain/schemas/sensors.js';
import { usesWebhook } from '../../../domain/sensors.js';
import { gauges } from '../../data/gauges.js';
import { lockSerials, sensors, sensorsWithSerial, serialKeyOf } from '../../data/sensors.js';
import { accountOf, sites } from '../../data/sites.js';
import { invalidFields, Refusal } from '../../errors.js';
import { lookUpDevice } from '../../gateways/sensorNetwork.js';
import { requireRecord, rolesBySite } from '../access.js';
import { hashSecret, newSecret } from '../secrets.js';
import { transact } from '../transaction.js';
import { calibrateGauge } from './configure.js';
import { networkRefusal } from './network.js';
import { releaseGauge, requireFreeGauge, saveSensor, withOwnSensor } from './ownSensor.js';
import { installedOn, removedFrom, withSensor } from './places.js';

async function subscriptionOf(app, given) {
  const network = app.config.sensorNetwork;
  if (!network || usesWebhook(given)) return null;
  try {
    return await lookUpDevice(network, given.serial);
  } catch (error) {
    if (error.status === 404) throw invalidFields({ serial: 'The sensor network does not know this serial' });
    throw networkRefusal(app, error, 'The serial could not be checked, so try again later.');
  }
}

/**
 * The sensors, linked or not, that compete for a serial; refuses if one is on a live gauge. The network vouches for one
 * device with a serial. Without its word, a serial means something only within an account.
 */
async function rivalsFor(db, accountId, serial, subscriptionEnd) {
  const rivals = (await sensorsWithSerial(db, serial)).filter(
    (other) => accountOf(other) === accountId || (subscriptionEnd && other.subscriptionEnd),
  );
  const holder = rivals.find(({ deletedAt, gaugeDeletedAt }) => deletedAt === null && gaugeDeletedAt === null);
  if (!holder) return rivals;
  const message = `This serial is already linked to ${accountOf(holder) === accountId ? 'one of your gauges' : 'another account'}`;
  throw new Refusal(409, 'conflict', message, { fields: { serial: message } });
}

/** Refuses a serial as linking would, so that a form can say so before it saves its gauge. */
export async function checkSerial(app, userId, { serial, siteId }) {
  const site = siteId && (await requireRecord(app.db, userId, 'site', siteId, 'engineer')).record;
  const subscriptionEnd = await subscriptionOf(app, { serial, protocol: 'direct' });
  await rivalsFor(app.db, site ? accountOf(site) : userId, serial, subscriptionEnd);
  return { serial, subscriptionEnd };
}

async function takeOff(transaction, sensor, deletedAt) {
  await releaseGauge(transaction, sensor);
  await transaction.save(sensors, [Object.assign(sensor, { deletedAt, keyHash: null, checkAt: null })]);
}

/** A sensor that is linked again keeps its identity and past, so that what it repeats is still known as a repeat. */
function pastOf(earlier, gauge, now) {
  if (!earlier) return { id: randomUUID(), formerPlaces: [], moved: false, createdAt: now };
  const { id, formerPlaces, moved, lastTakenAt, createdAt } = earlier;
  const move = earlier.gaugeId !== gauge.id && removedFrom(earlier, earlier.deletedAt, now);
  return { id, formerPlaces, moved, lastTakenAt, createdAt, ...move };
}

export async function linkSensor(app, userId, given) {
  const { record: target } = await requireRecord(app.db, userId, 'gauge', given.gaugeId, 'engineer');
  const subscriptionEnd = await subscriptionOf(app, given);
  const key = newSecret();
  const accountId = accountOf(await sites.byId(app.db, target.siteId));
  const rivalsIn = (db) => rivalsFor(db, accountId, given.serial, subscriptionEnd);

  const record = await transact(app, async (transaction) => {
    await lockSerials(transaction.db);
    await transaction.lockSites([target, ...(await rivalsIn(transaction.db))].map(({ siteId }) => siteId));
    const rivals = await rivalsIn(transaction.db);
    // One that is still linked is on a deleted gauge, and gives way.
    for (const rival of rivals) if (rival.deletedAt === null) await takeOff(transaction, rival, rival.gaugeDeletedAt);
    const gauge = await requireFreeGauge(transaction.db, userId, given.gaugeId);
    // Its past lets the new key write to its former gauges, so that is only for someone who manages them.
    const roles = await rolesBySite(
      transaction.db,
      userId,
      rivals.map(({ siteId }) => siteId),
    );
    const earlier = rivals.find((rival) => accountOf(rival) === accountId && mayManage(roles.get(rival.siteId)));
    const sensor = sensors.build({
      ...DEFAULT_SETTINGS,
      ...given,
      ...(await calibrateGauge(transaction, gauge, given, 'converted')),
      ...pastOf(earlier, gauge, transaction.now),
      ...installedOn(gauge, transaction.now, transaction.now),
      serialKey: serialKeyOf(given.serial),
      keyHash: hashSecret(key),
      subscriptionEnd,
      subscriptionAlerted: 0,
      batteryAlerted: 0,
    });
    await transaction.save(gauges, [withSensor(gauge, sensor)]);
    return saveSensor(transaction, sensor);
  });
  return { sensor: record, key };
}

/** The gauge keeps its readings, the key stops working, and the serial is free. */
export const unlinkSensor = (app, caller) =>
  withOwnSensor(app, caller, async (transaction, sensor) => {
    await takeOff(transaction, sensor, transaction.now);
    return {};
  });

export const replaceKey = (app, caller) =>
  withOwnSensor(app, caller, async (transaction, sensor) => {
    const key = newSecret();
    return { sensor: await saveSensor(transaction, { ...sensor, keyHash: hashSecret(key) }), key };
  });
