import { distinct, groupBy, indexById } from '../../../domain/collections.js';
import { serialKeyOf, usesWebhook } from '../../../domain/sensors.js';
import { integrations } from '../../data/integrations.js';
import { accountOf, sites } from '../../data/sites.js';
import { unauthorized } from '../../errors.js';
import { hashSecret } from '../secrets.js';

export const unknownKey = () =>
  unauthorized('Send the key of the sensor, its integration or the network as a bearer token');

/**
 * Gives the function that tells who sent a message with a token. A webhook with no integration has one header for all
 * its devices, so a token may be several keys with commas between them.
 */
export function senderReader({ sensorNetwork }) {
  const networkKeyHash = sensorNetwork && hashSecret(sensorNetwork.key);
  return (token) =>
    networkKeyHash && hashSecret(token) === networkKeyHash
      ? { fromNetwork: true, keyHashes: [] }
      : { fromNetwork: false, keyHashes: [...new Set(token.split(/[\s,]+/))].map(hashSecret) };
}

const keysOf = (messages) => [...new Set(messages.flatMap(({ keyHashes }) => keyHashes))];

export const integrationsCalled = (db, messages) =>
  integrations.whereAny(db, 'keyHash', keysOf(messages.filter(({ isWebhook }) => isWebhook)));

/** The one among these integrations whose key came with a message. */
export const integrationOf = ({ isWebhook, keyHashes }, rows) =>
  isWebhook ? rows.find(({ keyHash }) => keyHashes.includes(keyHash)) : undefined;

/** The keys and serials by which the sensors of these messages are found. */
export const callersOf = (messages, called) => ({
  keyHashes: keysOf(messages),
  serialKeys: messages
    .filter((message) => message.serial && (message.fromNetwork || integrationOf(message, called)))
    .map(({ serial }) => serialKeyOf(serial)),
});

/**
 * An integration takes over the LoRaWAN sensors of its account that it hears, unless another of that account has them.
 * So a webhook that listed its devices' keys needs only its header changed, and a new owner only their own integration.
 */
export async function adoptSensors(db, messages, called, rows) {
  if (called.length === 0) return;
  const bySerial = groupBy(rows.filter(usesWebhook), ({ serialKey }) => serialKey);
  const strays = messages.flatMap((message) => {
    const integration = message.uplink && integrationOf(message, called);
    const namesakes = (integration && bySerial.get(serialKeyOf(message.serial))) ?? [];
    return namesakes.flatMap((sensor) => (sensor.integrationId === integration.id ? [] : { sensor, integration }));
  });
  const straySensors = distinct(strays, 'sensor');
  const sitesById = indexById(await sites.byIds(db, distinct(straySensors, 'siteId')));
  const holders = indexById(await integrations.byIds(db, distinct(straySensors, 'integrationId')));
  for (const { sensor, integration } of strays) {
    const isOurs = (held) => held !== undefined && accountOf(held) === accountOf(integration);
    if (!isOurs(sitesById.get(sensor.siteId)) || isOurs(holders.get(sensor.integrationId))) continue;
    Object.assign(sensor, { integrationId: integration.id, protocol: integration.protocol });
  }
}

/** Gives the function that finds the sensors for which a message's token speaks. */
export function matchCallers(rows) {
  const byKey = groupBy(rows, ({ keyHash }) => keyHash);
  const bySerial = groupBy(rows, ({ serialKey }) => serialKey);
  return ({ fromNetwork, keyHashes, serial }, integration) => {
    const keyed = keyHashes.flatMap((hash) => byKey.get(hash) ?? []);
    if (!fromNetwork && !integration) return keyed;
    const isVouchedFor = (sensor) => (fromNetwork ? sensor.subscriptionEnd : sensor.integrationId === integration.id);
    return [...new Set([...keyed, ...(bySerial.get(serialKeyOf(serial ?? '')) ?? []).filter(isVouchedFor)])];
  };
}
