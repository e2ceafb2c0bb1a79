import { groupBy } from '../../../domain/collections.js';
import { serialKeyOf } from '../../data/sensors.js';
import { Refusal, unauthorized } from '../../errors.js';
import { hashSecret } from '../secrets.js';

export const unknownKey = () => unauthorized("Send the sensor's key, or the network's, as a bearer token");

/**
 * Gives the function that tells who sent a message with a token. A LoRaWAN application has one header for all its
 * devices, so a token may be several keys with commas between them.
 */
export function senderReader({ sensorNetwork }) {
  const networkKeyHash = sensorNetwork && hashSecret(sensorNetwork.key);
  return (token) =>
    networkKeyHash && hashSecret(token) === networkKeyHash
      ? { fromNetwork: true, keyHashes: [] }
      : { fromNetwork: false, keyHashes: token.split(',').map(hashSecret) };
}

/** The keys and serials by which the sensors of these messages are found. */
export const callersOf = (messages) => ({
  keyHashes: [...new Set(messages.flatMap(({ keyHashes }) => keyHashes))],
  serialKeys: messages
    .filter(({ fromNetwork, serial }) => fromNetwork && serial)
    .map(({ serial }) => serialKeyOf(serial)),
});

/** Gives the function that finds the sensors for which a message's token speaks. */
export function matchCallers(rows) {
  const byKey = new Map(rows.map((sensor) => [sensor.keyHash, sensor]));
  const onNetwork = rows.filter(({ subscriptionEnd }) => subscriptionEnd);
  const bySerial = groupBy(onNetwork, ({ serialKey }) => serialKey);
  return ({ fromNetwork, keyHashes, serial }) =>
    fromNetwork ? (bySerial.get(serialKeyOf(serial ?? '')) ?? []) : keyHashes.flatMap((hash) => byKey.get(hash) ?? []);
}

/** The answer to a message whose token speaks for no sensor. */
export function refuseStranger({ fromNetwork, refusal }) {
  if (!fromNetwork) return unknownKey();
  return refusal ?? new Refusal(404, 'not_found', 'No gauge is linked to a sensor with this serial');
}
