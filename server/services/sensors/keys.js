import { randomUUID } from 'node:crypto';
import { distinct } from '../../../domain/collections.js';
import { mayManage } from '../../../domain/roles.js';
import { sensors } from '../../data/sensors.js';
import { rolesBySite } from '../access.js';
import { hashSecret, newSecret } from '../secrets.js';
import { lockChannels, withOwnSensor } from './ownSensor.js';

/**
 * Gives a device a new key of its own, and takes it off any integration. Channels on sites that the user does not
 * manage, as after a hand-over, keep the old key and become a device apart.
 */
export const replaceKey = (app, caller) =>
  withOwnSensor(app, caller, async (transaction, sensor) => {
    const channels = await lockChannels(transaction, [sensor.deviceId]);
    const roles = await rolesBySite(transaction.db, caller.userId, distinct(channels, 'siteId'));
    const own = channels.filter(({ siteId }) => mayManage(roles.get(siteId)));
    const key = newSecret();
    const deviceId = own.length < channels.length ? randomUUID() : sensor.deviceId;
    const fields = { deviceId, keyHash: hashSecret(key), integrationId: null };
    await transaction.save(
      sensors,
      own.map((channel) => ({ ...channel, ...fields })),
    );
    return { sensor: sensors.toWire({ ...sensor, ...fields }), key };
  });
