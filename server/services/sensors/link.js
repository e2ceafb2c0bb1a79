import { randomUUID } from 'node:crypto';
import { distinct } from '../../../domain/collections.js';
import { mayManage } from '../../../domain/roles.js';
import { serialKeyOf, usesWebhook } from '../../../domain/sensors.js';
import { gauges } from '../../data/gauges.js';
import { heardDevices } from '../../data/heardDevices.js';
import { deviceFieldsOf, lockSerials, sensors, sensorsWithSerial } from '../../data/sensors.js';
import { accountOf, sites } from '../../data/sites.js';
import { invalidFields, Refusal } from '../../errors.js';
import { lookUpDevice } from '../../gateways/sensorNetwork.js';
import { requireRecord, rolesBySite } from '../access.js';
import { hashSecret, newSecret } from '../secrets.js';
import { transact } from '../transaction.js';
import { calibrateGauge, withSettings } from './configure.js';
import { noteUplinkStatus } from './contact.js';
import { heardIdOf } from './heard.js';
import { networkRefusal } from './network.js';
import { releaseGauge, requireFreeGauge, saveSensor, withOwnSensor } from './ownSensor.js';
import { installedOn, removedFrom, withSensor } from './places.js';

async function subscriptionOf(app, given) {
  const network = app.config.sensorNetwork;
  if (!network || usesWebhook(given) || given.ownKey) return null;
  try {
    return await lookUpDevice(network, given.serial);
  } catch (error) {
    if (error.status === 404) throw invalidFields({ serial: 'The sensor network does not know this serial' });
    throw networkRefusal(app, error, 'The serial could not be checked, so try again later.');
  }
}

const isOnLiveGauge = ({ deletedAt, gaugeDeletedAt }) => deletedAt === null && gaugeDeletedAt === null;

/**
 * The channels, linked or not, of the device that a claim names. The network or an integration vouches for one device
 * with a serial. Without such a word, a serial means something only within an account.
 */
async function channelsClaimed(db, { accountId, serial, subscriptionEnd, integrationId }) {
  const isSameDevice = (other) =>
    integrationId && other.integrationId
      ? other.integrationId === integrationId
      : accountOf(other) === accountId || (subscriptionEnd && other.subscriptionEnd);
  return (await sensorsWithSerial(db, serial)).filter(isSameDevice);
}

/**
 * As `channelsClaimed`, each with `isMine` if the user manages it in this account. Refuses unless those on live gauges
 * are all theirs, and read other fields.
 */
async function claimDevice(db, userId, claim) {
  const found = await channelsClaimed(db, claim);
  const roles = await rolesBySite(db, userId, distinct(found, 'siteId'));
  const isOurs = (other) => accountOf(other) === claim.accountId;
  const channels = found.map((other) => ({ ...other, isMine: isOurs(other) && mayManage(roles.get(other.siteId)) }));
  const mayShare = (other) =>
    other.isMine && other.valueField !== claim.valueField && (usesWebhook(other) || !claim.integrationId);
  const holder = channels.find((other) => isOnLiveGauge(other) && !mayShare(other));
  if (!holder) return channels;
  const advice =
    holder.isMine && holder.valueField === claim.valueField ? '. To feed a second gauge, it needs another field.' : '';
  const message = `This serial is already linked to ${isOurs(holder) ? 'one of your gauges' : 'another account'}${advice}`;
  throw new Refusal(409, 'conflict', message, { fields: { serial: message } });
}

/** Refuses a serial as linking would, so that a form can say so before it saves its gauge. */
export async function checkSerial(app, userId, { serial, siteId }) {
  const site = siteId && (await requireRecord(app.db, userId, 'site', siteId, 'engineer')).record;
  const subscriptionEnd = await subscriptionOf(app, { serial, protocol: 'direct' });
  const accountId = site ? accountOf(site) : userId;
  await claimDevice(app.db, userId, { accountId, serial, subscriptionEnd, valueField: 'value' });
  return { serial, subscriptionEnd };
}

async function takeOff(transaction, sensor, deletedAt) {
  await releaseGauge(transaction, sensor);
  await saveSensor(transaction, Object.assign(sensor, { deletedAt, keyHash: null, checkAt: null }));
}

/**
 * A channel that is linked again keeps its identity and past, so that what it repeats is still known as a repeat. That
 * past lets it write to its former gauges, so it is only for someone who manages them.
 */
function pastOf(channels, { valueField }, gauge, now) {
  const unlinked = channels.filter(({ deletedAt, isMine, lastTakenAt }) => deletedAt && isMine && lastTakenAt);
  const earlier =
    unlinked.find(({ gaugeId }) => gaugeId === gauge.id) ?? unlinked.find((other) => other.valueField === valueField);
  if (!earlier) return { id: randomUUID(), formerPlaces: [], moved: false, createdAt: now };
  const { id, formerPlaces, moved, lastTakenAt, createdAt } = earlier;
  const move = earlier.gaugeId !== gauge.id && removedFrom(earlier, earlier.deletedAt, now);
  return { id, formerPlaces, moved, lastTakenAt, createdAt, ...move };
}

const newDevice = (
  { serial, protocol, integrationId, measureIntervalMin, transmitIntervalMin, subscriptionEnd },
  key,
) => ({
  ...{ serial, protocol, integrationId, measureIntervalMin, transmitIntervalMin, subscriptionEnd },
  deviceId: randomUUID(),
  serialKey: serialKeyOf(serial),
  keyHash: key && hashSecret(key),
  subscriptionAlerted: 0,
  batteryAlerted: 0,
});

/** A further channel shares its device's silence, so that the two do not alert one after the other. */
const sameDeviceAs = (sibling, { integrationId }) => ({
  ...deviceFieldsOf(sibling),
  integrationId: usesWebhook(sibling) ? (integrationId ?? sibling.integrationId) : null,
  ...(!sibling.refusing && { quietSince: sibling.quietSince, offline: sibling.offline }),
});

/** What was heard of a device before it was linked shows at once, and its kept uplinks are on offer. */
async function catchUp({ db, now }, sensor) {
  const heard = await heardDevices.byId(db, heardIdOf(sensor));
  if (!heard) return;
  sensor.missedSince = 0;
  if (!usesWebhook(sensor)) return;
  sensor.lastSeenAt = heard.lastSeenAt;
  noteUplinkStatus(sensor, { figures: heard.fields, signalDbm: heard.signalDbm }, now);
}

async function addChannel(transaction, userId, claim, settings) {
  const { db, now } = transaction;
  await lockSerials(db);
  await transaction.lockSites([claim.siteId, ...distinct(await channelsClaimed(db, claim), 'siteId')]);
  const channels = await claimDevice(db, userId, claim);
  const sibling = channels.find(isOnLiveGauge);
  // One that is on a deleted gauge gives way.
  const givesWay = (other) => other.deletedAt === null && (!sibling || other.valueField === claim.valueField);
  for (const other of channels.filter(givesWay)) await takeOff(transaction, other, other.gaugeDeletedAt);

  const gauge = await requireFreeGauge(db, userId, claim.gaugeId);
  const key = sibling || claim.integrationId ? null : newSecret();
  const blank = sensors.build({
    ...pastOf(channels, claim, gauge, now),
    ...installedOn(gauge, now, now),
    ...(sibling ? sameDeviceAs(sibling, claim) : newDevice(claim, key)),
  });
  const sensor = withSettings(blank, {
    ...settings,
    ...(await calibrateGauge(transaction, gauge, settings, 'converted')),
  });
  await catchUp(transaction, sensor);
  await transaction.save(gauges, [withSensor(gauge, sensor)]);
  return { sensor: await saveSensor(transaction, sensor), key };
}

/** Links a device to a gauge, or another of its fields to a further gauge. Only a new device with no integration gets a key. */
export async function linkSensor(app, userId, given) {
  const { serial, gaugeId, protocol, ownKey, measureIntervalMin, transmitIntervalMin, ...rest } = given;
  const { integrationId = null, ...settings } = rest;
  const managed = async (entity, id) => (await requireRecord(app.db, userId, entity, id, 'engineer')).record;
  const { siteId } = await managed('gauge', gaugeId);
  const claim = {
    ...{ serial, gaugeId, siteId, integrationId, measureIntervalMin, transmitIntervalMin },
    protocol: integrationId ? (await managed('integration', integrationId)).protocol : protocol,
    accountId: accountOf(await sites.byId(app.db, siteId)),
    valueField: settings.valueField,
  };
  const sibling = (await channelsClaimed(app.db, claim)).find(isOnLiveGauge);
  claim.subscriptionEnd = sibling ? sibling.subscriptionEnd : await subscriptionOf(app, { ...claim, ownKey });
  return transact(app, (transaction) => addChannel(transaction, userId, claim, settings));
}

/** The gauge keeps its readings. With the device's last channel, its key stops working and its serial is free. */
export const unlinkSensor = (app, caller) =>
  withOwnSensor(app, caller, async (transaction, sensor) => {
    await takeOff(transaction, sensor, transaction.now);
    return {};
  });
